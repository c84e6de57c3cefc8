from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class, lock_class_as_treasurer
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members, filter_treasurers
from skarbik.classes.services.invitations import (
    revoke_child_invitations,
    revoke_treasurer_invitations,
)
from skarbik.common.errors import ConflictError
from skarbik.common.records import get_or_not_found
from skarbik.notifications.models import Notification
from skarbik.realtime.publisher import disconnect_user


@transaction.atomic
def change_role(*, membership: Membership, membership_id: UUID, role: str) -> None:
    member = get_or_not_found(
        lock_class_as_treasurer(membership).memberships.all(), id=membership_id
    )
    if member.role == role:
        return
    if member.is_treasurer:
        release_treasurer_role(member)
    save_role(member, role=role, actor=membership)


@transaction.atomic
def remove_member(*, membership: Membership, membership_id: UUID) -> None:
    member = get_or_not_found(
        lock_class_as_treasurer(membership).memberships.all(), id=membership_id
    )
    revoke_child_invitations(member.child_ids)
    delete_membership(member, actor=membership)


@transaction.atomic
def leave_class(*, membership: Membership) -> None:
    class_id = lock_class(membership.school_class_id).id
    # Read again under the lock: the role may have changed since the request was authorized.
    member = get_or_not_found(filter_members(class_id), id=membership.id)
    delete_membership(member, actor=member)


def save_role(member: Membership, *, role: str, actor: Membership) -> None:
    save_audit_entry(
        actor=actor,
        action=AuditAction.ROLE_CHANGED,
        record_id=member.id,
        old_values={"role": member.role},
        new_values={"role": role, "user_id": member.user_id},
    )
    member.role = role
    member.save(update_fields=["role"])
    disconnect_user(member.user_id)


def delete_membership(member: Membership, *, actor: Membership) -> None:
    """Open claims stay for a treasurer to decide, since the transfer may have been sent."""
    if member.is_treasurer:
        release_treasurer_role(member)
    save_audit_entry(
        actor=actor,
        action=AuditAction.MEMBER_REMOVED,
        record_id=member.id,
        old_values={"role": member.role, "user_id": member.user_id},
    )
    Notification.objects.filter(
        user_id=member.user_id, school_class_id=member.school_class_id
    ).delete()
    disconnect_user(member.user_id)
    member.delete()


def release_treasurer_role(treasurer: Membership) -> None:
    """Refuse if `treasurer` is the last one. The caller holds the class lock."""
    if not filter_treasurers(treasurer.school_class_id).exclude(id=treasurer.id).exists():
        message = _(
            "Class %(label)s needs a treasurer. Make someone else a treasurer or delete the class."
        )
        raise ConflictError("last_treasurer", message % {"label": treasurer.school_class.label})
    revoke_treasurer_invitations(treasurer.school_class_id)
