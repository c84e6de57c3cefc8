from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.events.models import EventType
from skarbik.events.selectors.events import get_event
from skarbik.events.services.events import check_not_cancelled
from skarbik.realtime.publisher import ClassEvent, publish_class_event


@transaction.atomic
def set_attendance(*, membership: Membership, event_id: UUID, answer: str) -> None:
    lock_class(membership.school_class_id)
    event = get_event(membership=membership, event_id=event_id)
    if event.type != EventType.MEETING:
        raise InvalidInputError("not_a_meeting", _("Attendance is confirmed only for meetings."))
    check_not_cancelled(event)
    if event.has_ended:
        raise ConflictError("meeting_ended", _("This meeting has already ended."))

    event.attendances.update_or_create(membership=membership, defaults={"answer": answer})
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)
