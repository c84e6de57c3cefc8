from django.db import transaction

from skarbik.accounts.models import User
from skarbik.accounts.services import erase_user
from skarbik.classes.models import SchoolClass
from skarbik.classes.selectors import filter_current_and_former_classes
from skarbik.realtime.publisher import disconnect_user, publish_class_change
from skarbik.statements.services.senders import anonymize_senders
from skarbik.workflows.anonymize_records import anonymize_records, cancel_invitation_mail
from skarbik.workflows.members import delete_membership


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Leave every class and anonymize the user. The last treasurer of a class is refused."""
    school_classes = lock_current_and_former_classes(user)
    # Reads the user's child links, so it precedes the deletion of the memberships.
    anonymize_senders(user=user)
    for membership in user.memberships.all():
        delete_membership(membership, actor=membership)
    for school_class in school_classes:
        anonymize_records(user=user, school_class=school_class)
        publish_class_change(school_class.id)
    cancel_invitation_mail(user=user)
    erase_user(user=user)
    disconnect_user(user.id)


def lock_current_and_former_classes(user: User) -> list[SchoolClass]:
    """Locks in id order, so that two deletions that share classes cannot deadlock."""
    school_classes = filter_current_and_former_classes(user)
    return list(school_classes.select_for_update(no_key=True).order_by("id"))
