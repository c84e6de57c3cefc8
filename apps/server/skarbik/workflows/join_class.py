from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from skarbik.accounts.models import User
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import AuditEntry, Child, Invitation, Membership, Role
from skarbik.classes.selectors import (
    UnknownChildError,
    filter_members,
    get_valid_invitation,
    list_selectable_children,
)
from skarbik.realtime.publisher import disconnect_user
from skarbik.workflows.child_links import save_link
from skarbik.workflows.members import save_role

MAX_INSTANT_LINK_COUNT = 2


@transaction.atomic
def join_class(*, user: User, code: str, child_ids: Sequence[UUID] = ()) -> Membership:
    """Accept an invitation. A member may use one again, to ask for another child."""
    lock_class(get_valid_invitation(code=code).school_class_id)
    # Read again under the lock: a concurrent join may have taken the last use.
    invitation = get_valid_invitation(code=code)
    picked_children = get_picked_children(invitation, child_ids)

    # The audit log outlives a membership, so leaving and rejoining is not a first join.
    is_first_join = not AuditEntry.objects.filter(
        school_class_id=invitation.school_class_id,
        actor=user,
        action__in=[AuditAction.MEMBER_JOINED, AuditAction.CLASS_CREATED],
    ).exists()
    if grants_access(invitation, user=user):
        invitation.uses_left -= 1
        invitation.save(update_fields=["uses_left"])
    membership = grant_role(user, invitation)

    if invitation.child:
        save_link(actor=membership, guardian=membership, child=invitation.child, approved=True)
    instant_children = list_instant_children(picked_children) if is_first_join else []
    for child in picked_children:
        approved = membership.is_treasurer or child in instant_children
        save_link(actor=membership, guardian=membership, child=child, approved=approved)
    return membership


def get_picked_children(invitation: Invitation, child_ids: Sequence[UUID]) -> list[Child]:
    children_by_id = {child.id: child for child in list_selectable_children(invitation)}
    if not set(child_ids) <= children_by_id.keys():
        raise UnknownChildError(field="child_ids")
    return [children_by_id[child_id] for child_id in dict.fromkeys(child_ids)]


def grants_access(invitation: Invitation, *, user: User) -> bool:
    """Whether `invitation` gives `user` a membership, a role or a child that they lack."""
    member = filter_members(invitation.school_class_id).filter(user=user).first()
    if member is None or is_promotion(invitation, member):
        return True
    return invitation.child_id is not None and invitation.child_id not in member.child_ids


def is_promotion(invitation: Invitation, member: Membership) -> bool:
    return invitation.role == Role.TREASURER and not member.is_treasurer


def grant_role(user: User, invitation: Invitation) -> Membership:
    """Add or promote the user. An invitation never demotes a member."""
    membership, is_created = Membership.objects.get_or_create(
        school_class_id=invitation.school_class_id, user=user, defaults={"role": invitation.role}
    )
    if is_created:
        save_audit_entry(
            actor=membership,
            action=AuditAction.MEMBER_JOINED,
            record_id=membership.id,
            new_values={"role": invitation.role, "user_id": user.id},
        )
        # An open socket joins the class's group when it reconnects.
        disconnect_user(user.id)
    elif is_promotion(invitation, membership):
        save_role(membership, role=invitation.role, actor=membership)
    return membership


def list_instant_children(picked_children: Sequence[Child]) -> list[Child]:
    """Return the picks that link without approval: those with no guardian or private amount."""
    protected_children = Child.objects.filter(
        Q(links__approved=True) | Q(participations__private_amount__isnull=False),
        id__in=[child.id for child in picked_children],
    )
    protected_ids = set(protected_children.values_list("id", flat=True))
    unprotected_children = [child for child in picked_children if child.id not in protected_ids]
    return unprotected_children[:MAX_INSTANT_LINK_COUNT]
