"""Runs random sequences of money operations against `LedgerModel`."""

from collections import Counter
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from skarbik.billing.models import Allocation, Charge, Due
from skarbik.billing.services import claims, dues, participants
from skarbik.billing.services.corrections import void_payment
from skarbik.billing.services.credit import apply_credit
from skarbik.billing.services.due_edits import update_due
from skarbik.billing.services.incomes import void_income
from skarbik.billing.services.payments import record_payments
from skarbik.billing.services.refunds import void_refund
from skarbik.classes.services.children import set_child_active
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.expenses.services import void_expense
from skarbik.handovers.services import cancel_handover, confirm_handover, create_handover
from skarbik.workflows.children import deactivate_child
from tests.billing import factories
from tests.billing.factories import get_credit_by_child
from tests.billing.ledger_model import DueModel, Entry, LedgerModel
from tests.factories import create_school, get_day, make_due, make_member

AMOUNTS = st.sampled_from([1, 10_10, 20_20, 35_00, 60_00, 80_00, 150_00])
SCHEDULES = st.lists(AMOUNTS, min_size=1, max_size=3)
INDEXES = st.sampled_from(range(12))
# The keyword and the service that void each kind of entry.
VOID_SERVICES = {
    "payment": ("payment_id", void_payment),
    "income": ("income_id", void_income),
    "expense": ("expense_id", void_expense),
    "refund": ("refund_id", void_refund),
    "payout": ("refund_id", void_refund),
}

requires_participant = precondition(lambda machine: machine.model.get_billed_amounts())


def select_item(items, index):
    return list(items)[index % len(items)]


class LedgerMachine(RuleBasedStateMachine):
    """A `ConflictError` is a refusal: the model stays as it is, and so must the database."""

    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.school = create_school(starting_budget=500_00)
        self.treasurer = self.school.treasurer
        self.children = self.school.children[:2]
        self.guardian = make_member(self.school.load_class(), children=self.children)
        self.model = LedgerModel(starting_budget=500_00)
        self.open_claims = []
        self.scheduled_handovers = []

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def select_due(self, index):
        return Due.objects.get(id=select_item(self.model.dues, index))

    def select_charges(self, index, count=3):
        """Return a participant's id, their due's id, and the ids of its last installments."""
        due_id, child_id = select_item(self.model.get_billed_amounts(), index)
        return child_id, due_id, factories.list_installment_ids(Due(id=due_id))[-count:]

    @initialize(amounts=SCHEDULES)
    def start_with_partly_refunded_credit(self, amounts):
        """Random steps rarely reach this state, where voiding and applying credit are hardest."""
        self.create_due(amounts)
        for index in range(len(self.children)):
            self.record_payment(index, count=3, amount=sum(amounts))
            self.record_payment(index, count=3, amount=20_20)
            self.record_refund(index, offset=-10_10)
        self.create_due(amounts)

    @precondition(lambda self: len(self.model.dues) < 3)
    @rule(amounts=SCHEDULES)
    def create_due(self, amounts):
        due = make_due(self.school, amounts=amounts, children=self.children)
        child_ids = [child.id for child in self.children]
        self.model.dues[due.id] = DueModel(sum(amounts), dict.fromkeys(child_ids))

    @rule(index=INDEXES, amounts=SCHEDULES, dropped_count=st.integers(0, 2))
    def edit_due(self, index, amounts, dropped_count):
        due = self.select_due(index)
        ids = factories.list_installment_ids(due)[dropped_count:] + [uuid4() for _ in amounts]
        edit = factories.build_due_edit(due, amounts, ids=ids)
        update_due(membership=self.treasurer, due_id=due.id, **edit)
        self.model.dues[due.id].amount = sum(amounts)

    @rule(index=INDEXES, action=st.sampled_from(["close", "reopen", "delete"]))
    def change_due_state(self, index, action):
        arguments = {"membership": self.treasurer, "due_id": self.select_due(index).id}
        if action == "close":
            dues.close_due(**arguments)
        elif action == "reopen":
            dues.reopen_due(**arguments)
        elif len(self.model.dues) > 1:
            with suppress(ConflictError):
                dues.delete_due(**arguments)
                del self.model.dues[arguments["due_id"]]

    @rule(index=INDEXES, child_index=INDEXES)
    def toggle_participant(self, index, child_index):
        due_id, child = self.select_due(index).id, select_item(self.children, child_index)
        arguments = {"membership": self.treasurer, "due_id": due_id}
        modelled_participants = self.model.dues[due_id].participants
        if child.id in modelled_participants:
            participants.remove_participant(**arguments, child_id=child.id, confirmed=True)
            del modelled_participants[child.id]
        else:
            participants.add_participants(**arguments, child_ids=[child.id])
            modelled_participants[child.id] = None

    @requires_participant
    @rule(index=INDEXES, percentage=st.sampled_from([0, 30, 75, 100]))
    def set_private_amount(self, index, percentage):
        child_id, due_id, _ = self.select_charges(index)
        due = self.model.dues[due_id]
        amount = due.amount * percentage // 100
        participants.set_private_amount(
            membership=self.treasurer, due_id=due_id, child_id=child_id, amount=amount
        )
        due.participants[child_id] = None if amount == due.amount else amount

    @requires_participant
    @rule(index=INDEXES)
    def waive_due_and_reactivate(self, index):
        child_id, due_id, ids = self.select_charges(index)
        allocations = Allocation.objects.filter(payment__child=child_id, installment__in=ids)
        paid_amount = sum(allocation.amount for allocation in allocations)
        with suppress(ConflictError):
            deactivate_child(
                membership=self.treasurer, child_id=child_id, waived_installment_ids=ids
            )
            set_child_active(membership=self.treasurer, child_id=child_id, active=True)
            if paid_amount < self.model.get_billed_amounts()[due_id, child_id]:
                self.model.dues[due_id].participants[child_id] = paid_amount

    def build_payment(self, index, count, amount):
        child_id, _, ids = self.select_charges(index, count)
        payment = {"id": uuid4(), "child_id": child_id, "installment_ids": ids, "amount": amount}
        return {"payments": [payment]}, Entry(payment["id"], "payment", amount, child_id)

    @requires_participant
    @rule(index=INDEXES, count=st.integers(1, 3), amount=AMOUNTS)
    def record_payment(self, index, count, amount):
        arguments, entry = self.build_payment(index, count, amount)
        with suppress(ConflictError):
            record_payments(membership=self.treasurer, date=get_day(), method="cash", **arguments)
            self.model.entries.append(entry)

    @requires_participant
    @rule(index=INDEXES, count=st.integers(1, 3), amount=AMOUNTS)
    def claim_payment(self, index, count, amount):
        arguments, entry = self.build_payment(index, count, amount)
        with suppress(ConflictError):
            claim = claims.create_claim(
                membership=self.guardian, id=uuid4(), date=get_day(), **arguments
            )
            self.open_claims.append((claim.id, entry))

    @precondition(lambda self: self.open_claims)
    @rule(outcome=st.sampled_from(["confirm", "correct", "reject", "withdraw"]), amount=AMOUNTS)
    def decide_claim(self, outcome, amount):
        claim_id, entry = self.open_claims.pop(0)
        if outcome == "reject":
            claims.reject_claim(membership=self.treasurer, claim_id=claim_id, reason="Missing")
        elif outcome == "withdraw":
            claims.withdraw_claim(membership=self.guardian, claim_id=claim_id)
        else:
            entry.amount = amount if outcome == "correct" else entry.amount
            changes = [{"payment_id": entry.id, "amount": entry.amount}]
            claims.confirm_claim(membership=self.treasurer, claim_id=claim_id, corrections=changes)
            self.model.entries.append(entry)

    @requires_participant
    @rule(index=INDEXES, count=st.integers(1, 3), amount=AMOUNTS)
    def schedule_handover(self, index, count, amount):
        arguments, entry = self.build_payment(index, count, amount)
        with suppress(ConflictError):
            handover = create_handover(
                membership=self.treasurer,
                id=uuid4(),
                date=get_day(1),
                giver_name="Ewa",
                **arguments,
            )
            self.scheduled_handovers.append((handover.id, entry))

    @precondition(lambda self: self.scheduled_handovers)
    @rule(is_cancelled=st.booleans())
    def decide_handover(self, is_cancelled):
        handover_id, entry = self.scheduled_handovers[0]
        decide = cancel_handover if is_cancelled else confirm_handover
        with time_machine.travel(timezone.now() + timedelta(days=2)), suppress(ConflictError):
            decide(membership=self.treasurer, handover_id=handover_id)
            self.scheduled_handovers.pop(0)
            if not is_cancelled:
                self.model.entries.append(entry)

    @requires_participant
    @rule(index=INDEXES, count=st.integers(1, 3))
    def apply_credit(self, index, count):
        child_id, _, ids = self.select_charges(index, count)
        with suppress(ConflictError):
            apply_credit(membership=self.treasurer, child_id=child_id, installment_ids=ids)

    @rule(child_index=INDEXES, offset=st.sampled_from([0, -10_10, 1]))
    def record_refund(self, child_index, offset):
        child = select_item(self.children, child_index)
        credit = factories.get_credit(child)
        amount = max(credit + offset, 1)
        if amount > credit:
            with pytest.raises(InvalidInputError):
                factories.make_refund(self.school, child, amount)
        else:
            refund = factories.make_refund(self.school, child, amount)
            self.model.entries.append(Entry(refund.id, "refund", amount, child.id))

    @rule(kind=st.sampled_from(["income", "expense", "payout"]), amount=AMOUNTS)
    def record_fund_entry(self, kind, amount):
        if kind == "income":
            record = factories.make_income(self.school, amount)
        elif kind == "expense":
            record = factories.make_expense(self.school, amount)
        else:
            record = factories.make_refund(self.school, self.children[0], amount, kind="payout")
        self.model.entries.append(Entry(record.id, kind, amount))

    @precondition(lambda self: self.model.entries)
    @rule(index=INDEXES)
    def void_entry(self, index):
        entry = select_item(self.model.entries, index)
        id_keyword, void = VOID_SERVICES[entry.kind]
        arguments = {"membership": self.treasurer, "reason": "Typo", id_keyword: entry.id}
        if self.model.can_void(entry):
            void(**arguments)
            self.model.entries.remove(entry)
        else:
            with pytest.raises(ConflictError):
                void(**arguments)

    @invariant()
    def check_ledger(self):
        allocations = list(Allocation.objects.select_related("payment"))
        assert factories.get_total(self.school) == self.model.get_balance()
        check_charges(self.model, allocations)
        check_payments(self.model, allocations)
        check_credit(self.model, allocations, get_credit_by_child(self.school.id))


def check_charges(model, allocations):
    allocated_amounts, paid_amounts, billed_amounts = Counter(), Counter(), Counter()
    for allocation in allocations:
        key = (allocation.payment.child_id, allocation.installment_id)
        allocated_amounts[key] += allocation.amount
    for charge in Charge.objects.all():
        assert charge.paid_amount <= charge.amount
        paid_amounts[charge.child_id, charge.installment_id] = charge.paid_amount
        billed_amounts[charge.due_id, charge.child_id] += charge.amount
    assert paid_amounts == allocated_amounts
    assert dict(billed_amounts) == model.get_billed_amounts()


def check_payments(model, allocations):
    unallocated_amounts = {entry.id: entry.amount for entry in model.entries}
    for allocation in allocations:
        unallocated_amounts[allocation.payment_id] -= allocation.amount
        assert unallocated_amounts[allocation.payment_id] >= 0


def check_credit(model, allocations, credit_by_child):
    for child_id, credit in credit_by_child.items():
        allocated = sum(item.amount for item in allocations if item.payment.child_id == child_id)
        refunded = model.get_sum("refund", child_id)
        assert credit >= 0
        assert model.get_sum("payment", child_id) == allocated + credit + refunded


@pytest.mark.django_db
def test_random_operations_match_model():
    machine_settings = settings(
        derandomize=True,
        max_examples=20,
        stateful_step_count=20,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )

    run_state_machine_as_test(LedgerMachine, settings=machine_settings)
