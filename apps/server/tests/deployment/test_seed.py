import pytest
from django.utils import timezone

from dev.seed import seed_once
from dev.seed.people import PARENT_INVITATION_CODE, seed_people
from skarbik.classes.models import AuditEntry
from skarbik.classes.selectors import get_valid_invitation
from skarbik.notifications.models import Notification


@pytest.mark.parametrize("model", [AuditEntry, Notification])
def test_seeded_entries_are_spread_over_past_days(db, model):
    seed_once()

    instants = model.objects.values_list("created_at", flat=True)
    assert len({timezone.localdate(instant) for instant in instants}) > 15
    assert max(instants) <= timezone.now()


def test_seeded_parent_invitation_is_still_valid(db):
    seed_people()

    assert get_valid_invitation(code=PARENT_INVITATION_CODE).role == "parent"
