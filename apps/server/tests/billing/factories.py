from uuid import uuid4

from skarbik.billing.models import Charge, PaymentMethod, RefundKind
from skarbik.billing.selectors.credit import list_class_totals
from skarbik.billing.services.incomes import record_income
from skarbik.billing.services.refunds import record_refund
from skarbik.expenses.services import record_expense
from skarbik.handovers.services import create_handover
from skarbik.reports.balance import get_balance
from tests.client import create_client
from tests.factories import build_payment_input, get_day


def make_refund(school, child, amount, *, kind=RefundKind.REFUND, date=None, note=""):
    return record_refund(
        membership=school.treasurer,
        id=uuid4(),
        child_id=child.id,
        kind=kind,
        amount=amount,
        date=date or get_day(),
        method=PaymentMethod.TRANSFER,
        note=note,
    )


def make_income(school, amount, *, date=None):
    return record_income(
        membership=school.treasurer, id=uuid4(), title="Fair", amount=amount, date=date or get_day()
    )


def make_expense(school, amount, *, date=None):
    return record_expense(
        membership=school.treasurer,
        id=uuid4(),
        title="Flowers",
        amount=amount,
        date=date or get_day(),
        category="gift",
    )


def make_handover(school, child, due, amount, *, date=None):
    return create_handover(
        membership=school.treasurer,
        id=uuid4(),
        payments=[build_payment_input(child, due, amount)],
        date=date or get_day(),
        giver_name="Ewa Bąk",
    )


def list_installment_ids(due):
    return [installment.id for installment in due.installments.all()]


def build_due_edit(due, amounts, *, ids=None, **values):
    """Return an edit that keeps the due's installment ids in order, and adds new ones after."""
    ids = ids or [*list_installment_ids(due), *(uuid4() for _ in amounts)]
    return {
        "version": due.version,
        "title": due.title,
        "amount_per_child": sum(amounts),
        "deadline": due.deadline,
        "installments": [
            {"id": id, "amount": amount, "due_date": due.deadline}
            for id, amount in zip(ids, amounts, strict=False)
        ],
        **values,
    }


def send_request(school, method, path, data=None, *, member=None, language="en"):
    """Call a route of the school's class, by default as its treasurer."""
    client = create_client(member or school.treasurer, language=language)
    return getattr(client, method)(f"{school.url}/{path}", data, format="json")


def fetch_json(school, path, *, member=None):
    response = send_request(school, "get", path, member=member)
    assert response.status_code == 200
    return response.json()


def get_total(school):
    return get_balance(school.load_class()).total


def get_credit_by_child(class_id):
    return {totals.child.id: totals.credit for totals in list_class_totals(class_id)}


def get_credit(child):
    return get_credit_by_child(child.school_class_id)[child.id]


def list_charge_amounts(child, due):
    charges = Charge.objects.filter(child=child, due=due).order_by("installment__index")
    return [charge.amount for charge in charges]


def list_credit_rows(school):
    rows = fetch_json(school, "credits")
    return [(row["childName"], row["credit"], row["toRefund"]) for row in rows]
