from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.accounts.models import User
from skarbik.classes.models import (
    AuditEntry,
    Child,
    ChildLink,
    Invitation,
    Membership,
    Role,
    SchoolClass,
)
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import get_or_not_found


def get_membership(*, user: User, class_id: UUID) -> Membership:
    membership = get_or_not_found(
        Membership.objects.select_related("school_class"), user=user, school_class_id=class_id
    )
    membership.user = user
    return membership


def build_links_prefetch(to_attr: str | None = None) -> "Prefetch[Any]":
    links = ChildLink.objects.select_related("child").order_by("child__name")
    return Prefetch("child_links", links, to_attr=to_attr)


def list_members(*, membership: Membership) -> QuerySet[Membership]:
    """Return the class's members, each with its `sorted_links`."""
    members = filter_members(membership.school_class_id).select_related("user")
    return members.prefetch_related(build_links_prefetch("sorted_links")).order_by(
        "user__display_name", "created_at"
    )


def list_memberships(*, user: User) -> list[Membership]:
    """Return the user's memberships with their classes and child links loaded."""
    query = user.memberships.select_related("school_class").prefetch_related(build_links_prefetch())
    memberships = list(query.order_by("created_at"))
    for membership in memberships:
        membership.child_ids = [
            link.child_id for link in membership.child_links.all() if link.approved
        ]
    return memberships


def filter_current_and_former_classes(user: User) -> QuerySet[SchoolClass]:
    """The audit log outlives a membership, so it also finds the classes that `user` left."""
    return SchoolClass.objects.filter(
        Q(id__in=user.memberships.values("school_class_id"))
        | Q(id__in=AuditEntry.objects.filter(actor=user).values("school_class_id"))
    )


def list_sole_treasurer_classes(*, user: User) -> QuerySet[SchoolClass]:
    """Return the classes whose only treasurer is `user`, each with its `other_members`."""
    other_members = Membership.objects.exclude(user=user)
    candidates = other_members.select_related("user").order_by("user__display_name")
    return (
        SchoolClass.objects.filter(memberships__user=user, memberships__role=Role.TREASURER)
        .exclude(Exists(other_members.filter(school_class=OuterRef("id"), role=Role.TREASURER)))
        .prefetch_related(Prefetch("memberships", candidates, to_attr="other_members"))
        .order_by("created_at")
    )


def list_children_with_links(*, membership: Membership) -> QuerySet[Child]:
    """Return the class's children, each with its `sorted_links`."""
    links = ChildLink.objects.select_related("membership__user").order_by("created_at")
    return (
        Child.objects.filter(school_class_id=membership.school_class_id)
        .prefetch_related(Prefetch("links", links, to_attr="sorted_links"))
        .order_by("name", "transfer_label")
    )


def list_class_child_ids(class_id: UUID) -> list[UUID]:
    """Includes inactive children, who can still pay what they owe."""
    return list(Child.objects.filter(school_class_id=class_id).values_list("id", flat=True))


def filter_active_children(class_id: UUID) -> QuerySet[Child]:
    return Child.objects.filter(school_class_id=class_id, active=True).order_by("name")


def get_active_children(*, class_id: UUID, child_ids: Collection[UUID], field: str) -> list[Child]:
    """Resolve the input `child_ids`; an unknown, foreign or inactive id is an error on `field`."""
    children = list(filter_active_children(class_id).filter(id__in=child_ids))
    if len(children) != len(set(child_ids)):
        raise UnknownChildError(field=field)
    return children


class UnknownChildError(InvalidInputError):
    def __init__(self, *, field: str) -> None:
        super().__init__("unknown_child", _("This child is not on the class list."), field=field)


def filter_valid_invitations() -> QuerySet[Invitation]:
    return Invitation.objects.filter(
        Q(child=None) | Q(child__active=True),
        revoked=False,
        uses_left__gt=0,
        expires_at__gt=timezone.now(),
    ).select_related("child")


def list_invitations(*, membership: Membership) -> QuerySet[Invitation]:
    invitations = filter_valid_invitations().filter(school_class_id=membership.school_class_id)
    return invitations.order_by("-created_at")


def get_valid_invitation(*, code: str) -> Invitation:
    """Unknown, expired, revoked and used-up codes get one answer, so none can be told apart."""
    normalized_code = "".join(character for character in code.upper() if character.isalnum())
    invitations = filter_valid_invitations().select_related("school_class")
    invitation = invitations.filter(code=normalized_code).first()
    if invitation is None:
        raise InvalidInputError("invalid_invitation", _("Invite no longer valid"), field="code")
    return invitation


def list_selectable_children(invitation: Invitation) -> list[Child]:
    """Return the class list, for the invitations that may show it."""
    if invitation.child_id or invitation.role == Role.TEACHER:
        return []
    return list(filter_active_children(invitation.school_class_id))


def filter_members(class_id: UUID) -> QuerySet[Membership]:
    return Membership.objects.filter(school_class_id=class_id)


def filter_treasurers(class_id: UUID) -> QuerySet[Membership]:
    return filter_members(class_id).filter(role=Role.TREASURER)


def filter_guardians(child_ids: Collection[UUID]) -> QuerySet[Membership]:
    return Membership.objects.filter(
        child_links__child_id__in=child_ids, child_links__approved=True
    )
