from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.board.models import MAX_PINNED_COUNT, Announcement, Comment
from skarbik.board.selectors import (
    can_delete_post,
    can_edit_announcement,
    can_edit_comment,
    get_announcement,
    get_comment,
)
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members
from skarbik.common.errors import ConflictError, ForbiddenError
from skarbik.common.records import check_ids_unused, check_version
from skarbik.files.models import OwnerType
from skarbik.files.services import set_attachments
from skarbik.notifications.models import Notification, NotificationKind
from skarbik.notifications.services import notify_members
from skarbik.realtime.publisher import ClassEvent, publish_class_event


def check_can_pin(membership: Membership) -> None:
    if not membership.is_treasurer:
        raise ForbiddenError
    pinned = Announcement.objects.filter(school_class_id=membership.school_class_id, pinned=True)
    if pinned.count() >= MAX_PINNED_COUNT:
        message = _("You can pin up to %(limit)d announcements. Unpin one first.")
        raise ConflictError(
            "too_many_pinned", message % {"limit": MAX_PINNED_COUNT}, field="pinned"
        )


def set_announcement_files(
    membership: Membership, announcement_id: UUID, file_keys: Sequence[UUID]
) -> None:
    set_attachments(
        membership=membership,
        owner_type=OwnerType.ANNOUNCEMENT,
        owner_id=announcement_id,
        file_keys=file_keys,
    )


@transaction.atomic
def post_announcement(
    *,
    membership: Membership,
    id: UUID,
    title: str,
    body: str,
    pinned: bool = False,
    file_keys: Sequence[UUID] = (),
) -> Announcement:
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Announcement, [id])
    if pinned:
        check_can_pin(membership)

    announcement = Announcement.objects.create(
        id=id,
        school_class=school_class,
        author_id=membership.user_id,
        title=title,
        body=body,
        pinned=pinned,
    )
    set_announcement_files(membership, id, file_keys)
    notify_members(
        actor=membership,
        recipients=filter_members(school_class.id),
        kind=NotificationKind.ANNOUNCEMENT_POSTED,
        record_id=id,
        parameters={"title": title},
    )
    publish_class_event(school_class.id, ClassEvent.ANNOUNCEMENT_NEW)
    return announcement


@transaction.atomic
def update_announcement(
    *,
    membership: Membership,
    announcement_id: UUID,
    version: int,
    title: str,
    body: str,
    file_keys: Sequence[UUID],
) -> None:
    lock_class(membership.school_class_id)
    announcement = get_announcement(membership=membership, announcement_id=announcement_id)
    if not can_edit_announcement(membership, announcement):
        raise ForbiddenError
    check_version(stored_version=announcement.version, edited_version=version)

    announcement.title = title
    announcement.body = body
    announcement.edited_at = timezone.now()
    announcement.version += 1
    announcement.save()
    set_announcement_files(membership, announcement_id, file_keys)
    publish_class_event(membership.school_class_id, ClassEvent.ANNOUNCEMENT_NEW)


@transaction.atomic
def set_announcement_pinned(*, membership: Membership, announcement_id: UUID, pinned: bool) -> None:
    """Leaves `version` unchanged, so that pinning does not invalidate the author's open edit."""
    lock_class(membership.school_class_id)
    announcement = get_announcement(membership=membership, announcement_id=announcement_id)
    if pinned and not announcement.pinned:
        check_can_pin(membership)

    announcement.pinned = pinned
    announcement.save(update_fields=["pinned"])
    publish_class_event(membership.school_class_id, ClassEvent.ANNOUNCEMENT_NEW)


@transaction.atomic
def delete_announcement(*, membership: Membership, announcement_id: UUID) -> None:
    school_class = lock_class(membership.school_class_id)
    announcement = get_announcement(membership=membership, announcement_id=announcement_id)
    if not can_delete_post(membership, announcement):
        raise ForbiddenError

    set_announcement_files(membership, announcement_id, [])
    # The notifications quote the title, which may be the reason for the deletion.
    Notification.objects.filter(
        school_class=school_class,
        kind=NotificationKind.ANNOUNCEMENT_POSTED,
        record_id=announcement_id,
    ).delete()
    announcement.delete()
    publish_class_event(school_class.id, ClassEvent.ANNOUNCEMENT_NEW)


@transaction.atomic
def post_comment(*, membership: Membership, announcement_id: UUID, id: UUID, body: str) -> Comment:
    lock_class(membership.school_class_id)
    announcement = get_announcement(membership=membership, announcement_id=announcement_id)
    check_ids_unused(Comment, [id])

    comment = announcement.comments.create(id=id, author_id=membership.user_id, body=body)
    publish_class_event(membership.school_class_id, ClassEvent.COMMENT_NEW)
    return comment


@transaction.atomic
def update_comment(*, membership: Membership, comment_id: UUID, version: int, body: str) -> None:
    lock_class(membership.school_class_id)
    comment = get_comment(membership=membership, comment_id=comment_id)
    if not can_edit_comment(membership, comment):
        raise ForbiddenError
    check_version(stored_version=comment.version, edited_version=version)

    comment.body = body
    comment.edited_at = timezone.now()
    comment.version += 1
    comment.save()
    publish_class_event(membership.school_class_id, ClassEvent.COMMENT_NEW)


@transaction.atomic
def delete_comment(*, membership: Membership, comment_id: UUID) -> None:
    lock_class(membership.school_class_id)
    comment = get_comment(membership=membership, comment_id=comment_id)
    if not can_delete_post(membership, comment):
        raise ForbiddenError

    comment.delete()
    publish_class_event(membership.school_class_id, ClassEvent.COMMENT_NEW)
