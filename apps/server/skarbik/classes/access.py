"""What a member may see. Views authorize with these predicates, and selectors filter by them."""

from skarbik.classes.models import Membership, Role


def is_member(membership: Membership) -> bool:
    return True


def is_treasurer(membership: Membership) -> bool:
    return membership.is_treasurer


def can_see_dues(membership: Membership) -> bool:
    """A teacher sees no money, except as the guardian of a child in the class."""
    return membership.role != Role.TEACHER or bool(membership.child_ids)


def can_see_expenses(membership: Membership) -> bool:
    """Covers the balance too."""
    if membership.role == Role.PARENT:
        return membership.school_class.parents_see_expenses
    return membership.is_treasurer


def can_see_all_statuses(membership: Membership) -> bool:
    if membership.role == Role.PARENT:
        return membership.school_class.parents_see_all_payments
    return membership.is_treasurer


def can_post(membership: Membership) -> bool:
    if membership.role == Role.TEACHER:
        return membership.school_class.teacher_can_post
    return membership.is_treasurer
