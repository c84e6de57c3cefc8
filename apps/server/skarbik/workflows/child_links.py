from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Child, ChildLink, Membership, Role
from skarbik.classes.selectors import filter_members, filter_treasurers, get_active_children
from skarbik.classes.services.invitations import revoke_child_invitations
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import get_or_not_found
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import notify_members
from skarbik.realtime.publisher import disconnect_user, publish_class_change


def save_link(*, actor: Membership, guardian: Membership, child: Child, approved: bool) -> None:
    """Create or approve a link and tell the treasurers. An approved link stays approved."""
    link, is_created = ChildLink.objects.get_or_create(
        membership=guardian, child=child, defaults={"approved": False}
    )
    if link.approved or not (is_created or approved):
        return
    if approved:
        approve_link(link, actor=actor)
    notify_members(
        actor=actor,
        recipients=filter_treasurers(actor.school_class_id),
        kind=NotificationKind.CHILD_LINKED if approved else NotificationKind.CHILD_LINK_REQUESTED,
        record_id=child.id,
        parameters={"child_id": child.id},
    )


def approve_link(link: ChildLink, *, actor: Membership) -> None:
    link.approved = True
    link.save(update_fields=["approved"])
    refresh_socket_access(link.membership)
    save_audit_entry(
        actor=actor,
        action=AuditAction.CHILD_LINKED,
        record_id=link.id,
        new_values={"child_id": link.child_id, "user_id": link.membership.user_id},
    )
    notify_members(
        actor=actor,
        recipients=Membership.objects.filter(id=link.membership_id),
        kind=NotificationKind.CHILD_LINK_APPROVED,
        record_id=link.child_id,
        parameters={"child_id": link.child_id},
    )


@transaction.atomic
def link_child(*, membership: Membership, child_id: UUID, membership_id: UUID) -> None:
    """A treasurer makes the member `membership_id`, who may be themselves, a guardian."""
    class_id = lock_class_as_treasurer(membership).id
    [child] = get_active_children(class_id=class_id, child_ids=[child_id], field="child_id")
    guardian = filter_members(class_id).filter(id=membership_id).first()
    if guardian is None:
        message = _("This person is not in the class.")
        raise InvalidInputError("unknown_member", message, field="membership_id")
    save_link(actor=membership, guardian=guardian, child=child, approved=True)


@transaction.atomic
def approve_child_link(*, membership: Membership, link_id: UUID) -> None:
    link = lock_link(membership, link_id)
    if not link.approved:
        approve_link(link, actor=membership)


@transaction.atomic
def remove_child_link(*, membership: Membership, link_id: UUID) -> None:
    """Remove a guardian, or decline a link that waits for approval."""
    link = lock_link(membership, link_id)
    if link.approved:
        save_audit_entry(
            actor=membership,
            action=AuditAction.CHILD_UNLINKED,
            record_id=link.id,
            old_values={"child_id": link.child_id, "user_id": link.membership.user_id},
        )
        revoke_child_invitations([link.child_id])
        refresh_socket_access(link.membership)
    link.delete()
    publish_class_change(membership.school_class_id)


def refresh_socket_access(guardian: Membership) -> None:
    """A teacher's sockets receive due and payment events only while they are a guardian."""
    if guardian.role == Role.TEACHER:
        disconnect_user(guardian.user_id)


def lock_link(membership: Membership, link_id: UUID) -> ChildLink:
    school_class = lock_class_as_treasurer(membership)
    links = ChildLink.objects.filter(membership__school_class=school_class)
    return get_or_not_found(links.select_related("membership"), id=link_id)
