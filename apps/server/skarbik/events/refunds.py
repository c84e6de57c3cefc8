"""How a cancelled event's expenses are shared among the children who paid for it."""

from collections.abc import Mapping, Sequence
from typing import TypedDict
from uuid import UUID

from django.utils.translation import gettext as _

from skarbik.common.errors import InvalidInputError
from skarbik.common.money import format_amount, split_equally


class ShareInput(TypedDict):
    child_id: UUID
    amount: int


def propose_shares(paid_amounts: Mapping[UUID, int], *, spent_amount: int) -> dict[UUID, int]:
    """Divide `spent_amount` equally, with no share above the child's entry in `paid_amounts`.

    What a child's payment cannot cover is divided among the others. Spare grosze go to the first.
    """
    shares = {}
    uncapped_ids = list(paid_amounts)
    remaining_amount = spent_amount
    for child_id in sorted(paid_amounts, key=lambda child_id: paid_amounts[child_id]):
        if paid_amounts[child_id] * len(uncapped_ids) > remaining_amount:
            break
        shares[child_id] = paid_amounts[child_id]
        remaining_amount -= paid_amounts[child_id]
        uncapped_ids.remove(child_id)

    return shares | split_equally(remaining_amount, uncapped_ids)


def check_shares(shares: Sequence[ShareInput], *, paid_amounts: Mapping[UUID, int]) -> None:
    for index, share in enumerate(shares):
        if share["child_id"] not in paid_amounts:
            message = _("This child is not a participant of the due.")
            raise InvalidInputError("not_a_participant", message, field=f"shares.{index}.child_id")
        paid_amount = paid_amounts[share["child_id"]]
        if share["amount"] > paid_amount:
            message = _("The share cannot exceed the amount paid (%(amount)s).") % {
                "amount": format_amount(paid_amount)
            }
            raise InvalidInputError("share_above_paid", message, field=f"shares.{index}.amount")
