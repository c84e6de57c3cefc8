from uuid import uuid4

from skarbik.billing.services.corrections import update_payment_note, void_payment
from skarbik.billing.services.credit import apply_credit
from skarbik.billing.services.due_edits import update_due
from skarbik.billing.services.dues import close_due, delete_due, reopen_due
from skarbik.billing.services.incomes import void_income
from skarbik.billing.services.participants import (
    add_participants,
    remove_participant,
    set_private_amount,
)
from skarbik.billing.services.refunds import void_refund
from skarbik.classes.audit import AuditAction, build_audit_entry
from skarbik.classes.services.classes import update_class
from tests.billing.factories import (
    build_due_edit,
    fetch_json,
    list_installment_ids,
    make_expense,
    make_handover,
    make_income,
    make_refund,
)
from tests.factories import (
    BANK_ACCOUNT,
    OTHER_BANK_ACCOUNT,
    create_school,
    get_day,
    make_children,
    make_due,
    make_payment,
)


def list_entries(school):
    return fetch_json(school, "history")["results"]


def list_actions(school):
    """Return the actions after the creation of the class, oldest first."""
    return [entry["action"] for entry in reversed(list_entries(school))][1:]


def test_every_change_of_due_is_listed(school):
    due = make_due(school, children=[])
    arguments = {"membership": school.treasurer, "due_id": due.id}
    child_id = school.children[0].id
    add_participants(**arguments, child_ids=[child_id])
    set_private_amount(**arguments, child_id=child_id, amount=0)
    remove_participant(**arguments, child_id=child_id)
    close_due(**arguments)
    reopen_due(**arguments)
    delete_due(**arguments)

    assert list_actions(school) == [
        "due_created",
        "participant_added",
        "participant_amount_changed",
        "participant_removed",
        "due_closed",
        "due_reopened",
        "due_deleted",
    ]


def test_every_change_of_money_is_listed(school):
    child, membership = school.children[0], school.treasurer
    due, next_due = make_due(school), make_due(school, amounts=[5_00])
    payment = make_payment(school, child, due, 150_00)
    apply_credit(
        membership=membership, child_id=child.id, installment_ids=list_installment_ids(next_due)
    )
    update_payment_note(membership=membership, payment_id=payment.id, version=1, note="Aunt")
    for kind in ["refund", "payout"]:
        refund = make_refund(school, child, 5_00, kind=kind)
        void_refund(membership=membership, refund_id=refund.id, reason="Typo")
    void_income(membership=membership, income_id=make_income(school, 5_00).id, reason="Typo")
    void_payment(membership=membership, payment_id=payment.id, reason="Typo")
    make_expense(school, 5_00)

    assert list_actions(school)[2:] == [
        "payment_recorded",
        "credit_applied",
        "payment_note_changed",
        "refund_recorded",
        "refund_voided",
        "payout_recorded",
        "payout_voided",
        "income_recorded",
        "income_voided",
        "payment_voided",
        "expense_recorded",
    ]


def test_voided_payment_names_actor_child_amount_and_reason(school):
    payment = make_payment(school, school.children[0], make_due(school), 50_00)
    void_payment(membership=school.treasurer, payment_id=payment.id, reason="Typo")

    entry = list_entries(school)[0]

    assert entry["actorName"] == school.treasurer.user.display_name
    assert entry["childNames"] == ["Antoni Bąk"]
    assert (entry["newValues"]["amount"], entry["newValues"]["reason"]) == (50_00, "Typo")


def test_due_edit_has_old_and_new_amounts(school):
    due = make_due(school)
    update_due(membership=school.treasurer, due_id=due.id, **build_due_edit(due, [100_00]))

    entry = list_entries(school)[0]

    assert (entry["oldValues"]["amount"], entry["newValues"]["amount"]) == (120_00, 100_00)


def test_account_change_has_both_accounts(school):
    values = {"bank_account": OTHER_BANK_ACCOUNT}
    update_class(membership=school.treasurer, version=1, values=values)

    entry = list_entries(school)[0]

    assert entry["oldValues"]["bankAccount"] == BANK_ACCOUNT
    assert entry["newValues"]["bankAccount"] == OTHER_BANK_ACCOUNT


def test_role_change_names_member(school):
    build_audit_entry(
        actor=school.treasurer,
        action=AuditAction.ROLE_CHANGED,
        record_id=uuid4(),
        new_values={"role": "treasurer", "user_id": school.parent.user_id},
    ).save()

    assert list_entries(school)[0]["memberName"] == school.parent.user.display_name


def test_handover_names_children_and_receipt(school):
    make_handover(school, school.children[1], make_due(school), 60_00)

    entry = list_entries(school)[0]

    assert entry["childNames"] == ["Łucja Górska"]
    assert entry["newValues"]["receiptNumber"] == f"K/{get_day().year}/0001"


def test_history_omits_other_classes(school):
    make_due(create_school())

    assert list_actions(school) == []


def test_pages_hold_each_entry_once(school):
    child_ids = [child.id for child in make_children(school.treasurer, ["Jan"] * 45)]
    due = make_due(school, children=[])
    add_participants(membership=school.treasurer, due_id=due.id, child_ids=child_ids)

    first_page = fetch_json(school, "history")
    second_page = fetch_json(school, f"history?cursor={first_page['nextCursor']}")

    entry_ids = [entry["id"] for entry in first_page["results"] + second_page["results"]]
    assert (len(entry_ids), len(set(entry_ids)), second_page["nextCursor"]) == (47, 47, None)
