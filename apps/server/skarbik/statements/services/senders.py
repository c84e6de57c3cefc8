from django.db.models import Q

from skarbik.accounts.models import User
from skarbik.classes.models import ChildLink
from skarbik.classes.selectors import filter_current_and_former_classes
from skarbik.statements.models import ImportedTransfer
from skarbik.statements.text import split_words


def anonymize_senders(*, user: User) -> None:
    """Blank the imported sender names that may be `user`'s, in current and former classes.

    Call it before the user's name and memberships are removed. A bank may spell the name
    differently, so every sender who paid for one of the user's children is blanked too.
    """
    transfers = ImportedTransfer.objects.exclude(sender_name="").filter(
        school_class__in=filter_current_and_former_classes(user)
    )
    name_words = set(split_words(user.display_name))
    named_ids = [
        transfer_id
        for transfer_id, sender_name in transfers.values_list("id", "sender_name")
        if name_words and name_words <= set(split_words(sender_name))
    ]
    child_ids = ChildLink.objects.filter(membership__user=user, approved=True).values("child_id")
    transfers.filter(Q(id__in=named_ids) | Q(payments__child_id__in=child_ids)).update(
        sender_name=""
    )
