from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, QuerySet

from skarbik.board.models import Announcement, Comment
from skarbik.classes.access import can_post
from skarbik.classes.models import Membership
from skarbik.common.queries import build_count_subquery, build_once
from skarbik.common.records import get_or_not_found
from skarbik.files.models import OwnerType, StoredFile
from skarbik.files.selectors import get_attachments_by_owner


@dataclass(frozen=True, kw_only=True)
class AnnouncementDetail:
    announcement: Announcement
    attachments: list[StoredFile]
    can_edit: bool
    can_delete: bool


@dataclass(frozen=True, kw_only=True)
class CommentDetail:
    comment: Comment
    can_edit: bool
    can_delete: bool


def can_edit_announcement(membership: Membership, announcement: Announcement) -> bool:
    return announcement.author_id == membership.user_id and can_post(membership)


def can_edit_comment(membership: Membership, comment: Comment) -> bool:
    return comment.author_id == membership.user_id


def can_delete_post(membership: Membership, post: Announcement | Comment) -> bool:
    return post.author_id == membership.user_id or membership.is_treasurer


@build_once
def build_announcement_query() -> QuerySet[Announcement]:
    comment_count = build_count_subquery(Comment.objects.filter(announcement=OuterRef("pk")))
    return Announcement.objects.select_related("author").annotate(comment_count=comment_count)


def filter_announcements(membership: Membership) -> QuerySet[Announcement]:
    """Return the class's announcements with their authors and `comment_count`."""
    return build_announcement_query().filter(school_class_id=membership.school_class_id)


def get_announcement(*, membership: Membership, announcement_id: UUID) -> Announcement:
    return get_or_not_found(filter_announcements(membership), id=announcement_id)


def get_latest_announcement(*, membership: Membership) -> Announcement | None:
    return filter_announcements(membership).order_by("-created_at").first()


def list_pinned_announcements(*, membership: Membership) -> list[Announcement]:
    return list(filter_announcements(membership).filter(pinned=True).order_by("-created_at"))


def filter_unpinned_announcements(*, membership: Membership) -> QuerySet[Announcement]:
    return filter_announcements(membership).filter(pinned=False)


def describe_announcements(
    *, membership: Membership, announcements: list[Announcement]
) -> list[AnnouncementDetail]:
    attachments = get_attachments_by_owner(
        owner_type=OwnerType.ANNOUNCEMENT,
        owner_ids=[announcement.id for announcement in announcements],
    )
    return [
        AnnouncementDetail(
            announcement=announcement,
            attachments=attachments[announcement.id],
            can_edit=can_edit_announcement(membership, announcement),
            can_delete=can_delete_post(membership, announcement),
        )
        for announcement in announcements
    ]


def filter_comments(*, membership: Membership, announcement_id: UUID) -> QuerySet[Comment]:
    announcement = get_announcement(membership=membership, announcement_id=announcement_id)
    return announcement.comments.select_related("author")


def get_comment(*, membership: Membership, comment_id: UUID) -> Comment:
    comments = Comment.objects.filter(announcement__school_class_id=membership.school_class_id)
    return get_or_not_found(comments, id=comment_id)


def describe_comments(*, membership: Membership, comments: list[Comment]) -> list[CommentDetail]:
    return [
        CommentDetail(
            comment=comment,
            can_edit=can_edit_comment(membership, comment),
            can_delete=can_delete_post(membership, comment),
        )
        for comment in comments
    ]
