from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from django.utils import timezone

from dev.seed.dates import call_at, get_day, get_instant
from dev.seed.people import People
from skarbik.billing.models import Due, DueMode, Installment, PaymentMethod
from skarbik.billing.services.claims import create_claim
from skarbik.billing.services.dues import close_due, create_due
from skarbik.billing.services.incomes import record_income
from skarbik.billing.services.participants import remove_participant, set_private_amount
from skarbik.billing.services.payments import PaymentInput, record_payments


def add_due(
    people: People,
    title: str,
    schedule: dict[int, int],
    opted_in: Collection[str] = (),
    *,
    day_offset: int,
) -> Due:
    """`schedule` maps each installment's day offset to its amount."""
    return call_at(
        get_instant(day_offset, 20, 5),
        create_due,
        membership=people.treasurer,
        id=uuid4(),
        title=title,
        amount_per_child=sum(schedule.values()),
        deadline=get_day(max(schedule)),
        mode=DueMode.OPT_IN if opted_in else DueMode.ALL,
        child_ids=[people.children[name].id for name in opted_in],
        installments=[
            {"id": uuid4(), "amount": amount, "due_date": get_day(due_offset)}
            for due_offset, amount in schedule.items()
        ],
    )


def build_payment(
    people: People, child_name: str, installment: Installment, amount: int | None = None
) -> PaymentInput:
    return {
        "id": uuid4(),
        "child_id": people.children[child_name].id,
        "installment_ids": [installment.id],
        "amount": amount or installment.amount,
    }


def add_payments(
    people: People,
    installment: Installment,
    child_names: Sequence[str],
    *,
    day_offset: int,
    amount: int | None = None,
) -> None:
    """Families with the app pay by transfer, and the others in cash two days later."""
    names_with_app = [name for name in child_names if name in people.guardians]
    names_without_app = [name for name in child_names if name not in people.guardians]
    for method, names, offset in [
        (PaymentMethod.TRANSFER, names_with_app, day_offset),
        (PaymentMethod.CASH, names_without_app, day_offset + 2),
    ]:
        payments = [build_payment(people, name, installment, amount) for name in names]
        call_at(
            get_instant(offset, 18, 20),
            record_payments,
            membership=people.treasurer,
            payments=payments,
            date=get_day(offset),
            method=method,
        )


def add_claim(
    people: People, child_name: str, installment: Installment, *, code: str, claimed_at: datetime
) -> None:
    call_at(
        claimed_at,
        create_claim,
        membership=people.guardians[child_name],
        id=uuid4(),
        payments=[build_payment(people, child_name, installment)],
        date=get_day(-1),
        transfer_title=f"{code} {people.children[child_name].transfer_label}",
    )


def seed_dues(people: People) -> None:
    def list_all_except(*excluded_names: str) -> list[str]:
        return sorted(people.children.keys() - set(excluded_names))

    fund = add_due(people, "Fundusz klasowy", {-100: 50_00}, day_offset=-108).installments.get()
    add_payments(people, fund, list_all_except(), day_offset=-105)

    gifts = add_due(people, "Prezenty klasowe", {-12: 30_00}, day_offset=-70).installments.get()
    add_payments(people, gifts, list_all_except("Łucja Górska", "Szymon Dudek"), day_offset=-20)

    absent_names = ["Leon Majewski", "Pola Jaworska", "Szymon Dudek", "Ignacy Król"]
    theatre = add_due(
        people, "Teatr Miniatura", {10: 35_00}, list_all_except(*absent_names), day_offset=-63
    )
    ticket = theatre.installments.get()
    add_payments(people, ticket, list_all_except(*absent_names)[:10], day_offset=-4)
    add_claim(
        people,
        "Julia Wieczorek",
        ticket,
        code=f"D{theatre.number}",
        claimed_at=get_instant(-1, 8, 14),
    )

    trip = add_due(people, "Zielona szkoła", {-25: 60_00, 5: 60_00}, day_offset=-60)
    first, second = trip.installments.all()
    add_payments(people, first, list_all_except("Łucja Górska"), day_offset=-28)
    owing_names = ["Antoni Bąk", "Jan Dąbrowski", "Łucja Górska", "Zofia Kowalska", "Maja Lis"]
    owing_names += ["Ola Lis", "Laura Wróbel", "Franciszek Nowak", "Szymon Dudek", "Żaneta Sikora"]
    add_payments(people, second, list_all_except(*owing_names), day_offset=-6)
    add_payments(people, second, ["Jan Dąbrowski"], day_offset=-3, amount=20_00)
    code = f"D{trip.number} R2"
    add_claim(people, "Antoni Bąk", second, code=code, claimed_at=get_instant(-1, 21, 3))
    add_claim(
        people, "Laura Wróbel", second, code=code, claimed_at=timezone.now() - timedelta(minutes=25)
    )

    seed_closed_due(people)
    call_at(
        get_instant(-33, 16, 40),
        record_income,
        membership=people.treasurer,
        id=uuid4(),
        title="Kiermasz ciast",
        amount=215_50,
        date=get_day(-33),
    )


def seed_closed_due(people: People) -> None:
    """A finished outing with a private amount, an overpayment and one child who stayed home."""
    due = add_due(people, "Wyjście do kina", {-45: 20_00}, day_offset=-56)
    ticket = due.installments.get()
    call_at(
        get_instant(-55, 9, 15),
        set_private_amount,
        membership=people.treasurer,
        due_id=due.id,
        child_id=people.children["Sofiia Kovalenko"].id,
        amount=10_00,
    )
    unusual_amounts = {"Sofiia Kovalenko": 10_00, "Kacper Jabłoński": 30_00}
    add_payments(people, ticket, sorted(people.children.keys() - unusual_amounts), day_offset=-50)
    for name, amount in unusual_amounts.items():
        add_payments(people, ticket, [name], day_offset=-48, amount=amount)
    call_at(
        get_instant(-44, 19, 30),
        remove_participant,
        membership=people.treasurer,
        due_id=due.id,
        child_id=people.children["Filip Pawłowski"].id,
        confirmed=True,
    )
    call_at(get_instant(-43, 19, 5), close_due, membership=people.treasurer, due_id=due.id)
