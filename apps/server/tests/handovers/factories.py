from uuid import uuid4

from skarbik.handovers.services import create_handover
from skarbik.handovers.tasks import generate_receipt
from tests.factories import build_payment_input, get_day, make_due


def make_handover(school, *, child=None, due=None, amount=60_00, date=None, giver=None, **values):
    """With neither `giver` nor `giver_name`, the giver is a typed name."""
    payment = build_payment_input(child or school.children[0], due or make_due(school), amount)
    giver_values = {"giver_membership_id": giver.id} if giver else {"giver_name": "Maria Bąk"}
    return create_handover(
        membership=school.treasurer,
        id=uuid4(),
        date=date or get_day(),
        **{"payments": [payment]} | giver_values | values,
    )


def make_receipt(school, **values):
    return issue_receipt(make_handover(school, **values))


def issue_receipt(handover):
    generate_receipt(handover.id)
    handover.refresh_from_db()
    return handover.receipt_file
