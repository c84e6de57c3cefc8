import secrets
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import (
    INVITATION_CODE_LENGTH,
    MAX_CHILD_COUNT,
    Invitation,
    Membership,
    Role,
)
from skarbik.classes.selectors import get_active_children
from skarbik.common.records import check_ids_unused, get_or_not_found

# No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V pairs.
CODE_ALPHABET = "ACDEFGHJKMNPQRTWXY34679"
DEFAULT_VALID_DAY_COUNT = 14
GUARDIANS_PER_CHILD = 2


def generate_code() -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(INVITATION_CODE_LENGTH))
        if not Invitation.objects.filter(code=code).exists():
            return code


def get_use_count(*, role: str, child_id: UUID | None) -> int:
    if role != Role.PARENT:
        return 1
    return GUARDIANS_PER_CHILD if child_id else GUARDIANS_PER_CHILD * MAX_CHILD_COUNT


@transaction.atomic
def create_invitation(
    *,
    membership: Membership,
    id: UUID,
    role: str,
    child_id: UUID | None = None,
    valid_day_count: int = DEFAULT_VALID_DAY_COUNT,
) -> Invitation:
    lock_class_as_treasurer(membership)
    check_ids_unused(Invitation, [id])
    if child_id:
        get_active_children(
            class_id=membership.school_class_id, child_ids=[child_id], field="child_id"
        )
    return Invitation.objects.create(
        id=id,
        school_class_id=membership.school_class_id,
        code=generate_code(),
        role=role,
        child_id=child_id,
        expires_at=timezone.now() + timedelta(days=valid_day_count),
        uses_left=get_use_count(role=role, child_id=child_id),
        created_by_id=membership.user_id,
    )


def revoke_invitation(*, membership: Membership, invitation_id: UUID) -> None:
    invitation = get_or_not_found(membership.school_class.invitations.all(), id=invitation_id)
    invitation.revoked = True
    invitation.save(update_fields=["revoked"])


def revoke_treasurer_invitations(class_id: UUID) -> None:
    """Covers the codes of every treasurer, because a former treasurer could read them all."""
    Invitation.objects.filter(school_class_id=class_id, role=Role.TREASURER).update(revoked=True)


def revoke_child_invitations(child_ids: Collection[UUID]) -> None:
    """A removed guardian may still hold such a code, and it links without approval."""
    Invitation.objects.filter(child_id__in=child_ids).update(revoked=True)
