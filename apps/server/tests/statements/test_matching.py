"""`matching.json` holds a synthetic class and model-labelled transfers."""

import json
from dataclasses import replace
from datetime import date, timedelta
from pathlib import Path
from uuid import NAMESPACE_OID, uuid4, uuid5

import pytest

from skarbik.statements.matching.matcher import match_transfers
from skarbik.statements.matching.types import (
    ChildEntry,
    Debt,
    InstallmentEntry,
    Ledger,
    PaymentRecord,
    Share,
)
from skarbik.statements.transfer import Transfer

FIXTURE = json.loads((Path(__file__).parent / "matching.json").read_bytes())
TODAY = date(2027, 1, 10)
MORE_CHILDREN = [
    {"name": name, "transferLabel": label, "guardians": guardians}
    for name, label, guardians in [
        ("Kacper Wróbel", "Kacper", []),
        ("Jakub Dudek", "Jakub", ["Anna Nowak"]),
        ("Julia Mazurek-Sowa", "Julia", ["Anna Sowa"]),
        ("Piotr Kania", "Piotr", []),
        ("Piotr Kot", "PiotrK", []),
        ("Aleksander Biały", "Aleksander", ["Olga Biała"]),
        ("Konstancja Biała", "Konstancja", ["Olga Biała"]),
    ]
]


def build_ledger(children=FIXTURE["children"] + MORE_CHILDREN):
    entries = [
        ChildEntry(
            id=uuid4(),
            name=child["name"],
            transfer_label=child["transferLabel"],
            guardian_names={uuid5(NAMESPACE_OID, name): name for name in child["guardians"]},
        )
        for child in children
    ]
    amounts = {
        InstallmentEntry(
            id=uuid4(),
            index=index,
            due_date=TODAY + timedelta(days=30 * index),
            due_id=uuid4(),
            due_number=int(due["code"][1:]),
            due_title=due["title"],
            installment_count=len(due["installments"]),
        ): amount
        for due in FIXTURE["dues"]
        for index, amount in enumerate(due["installments"], start=1)
    }
    debts = [
        Debt(child=child, installment=installment, amount=amount)
        for installment, amount in amounts.items()
        for child in entries
    ]
    return Ledger(children=entries, installments=list(amounts), debts=debts, records=[])


def format_code(installment):
    suffix = f" R{installment.index}" if installment.installment_count > 1 else ""
    return f"D{installment.due_number}{suffix}"


def add_record(ledger, codes_by_label, *, is_claim=False, age_in_days=0):
    """Turn the debts in `codes_by_label` into an open claim or a confirmed payment."""
    shares = []
    for label, code in codes_by_label.items():
        [debt] = [
            debt
            for debt in ledger.debts
            if (debt.child.transfer_label, format_code(debt.installment)) == (label, code)
        ]
        ledger.debts.remove(debt)
        shares.append(
            Share(
                child=debt.child,
                installments=[debt.installment],
                amount=debt.amount,
                payment_id=uuid4(),
            )
        )
    ledger.records.append(
        PaymentRecord(
            date=TODAY - timedelta(days=age_in_days),
            shares=shares,
            open_claim_id=uuid4() if is_claim else None,
        )
    )
    return ledger


def build_transfer(title, amount, sender="HALINA MAZUR"):
    return Transfer(date=TODAY, amount=amount, sender=sender, title=title)


def propose(title, amount, sender="HALINA MAZUR", *, ledger=None):
    return match_transfers([build_transfer(title, amount, sender)], ledger or build_ledger())[0]


def get_codes_by_label(proposal):
    return {
        share.child.transfer_label: [format_code(item) for item in share.installments]
        for share in proposal.shares
    }


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["reason"])
def test_labelled_case_gets_expected_proposal(case):
    ledger = build_ledger(FIXTURE["children"])

    proposal = propose(case["title"], case["amount"], case["sender"], ledger=ledger)

    shares = {share.child.name: share for share in proposal.shares}
    assert (proposal.confidence, sorted(shares)) == (
        case["expectedConfidence"],
        case["expectedChildren"],
    )
    for name, amounts in case.get("expectedAllocations", {}).items():
        assert {format_code(item) for item in shares[name].installments} == set(amounts)
        assert shares[name].amount - shares[name].credit_amount == sum(amounts.values())


@pytest.mark.parametrize(
    ("title", "amount", "expected_codes"),
    [
        ("D12 R1 R2 Zofia", 120_00, {"Zofia": ["D12 R1", "D12 R2"]}),
        ("D 14 ZO FIA", 35_00, {"Zofia": ["D14"]}),
        ("D14|Łucja", 35_00, {"Lucja": ["D14"]}),
        ("D14MAJAOLA", 70_00, {"Maja": ["D14"], "Ola": ["D14"]}),
        ("D14 PiotrK", 35_00, {"PiotrK": ["D14"]}),
        ("D12 R1, D14 Maja Ola", 190_00, {"Maja": ["D12 R1", "D14"], "Ola": ["D12 R1", "D14"]}),
        # The code D14 was dropped to fit 32 characters.
        (
            "D1, D12 R1 Aleksander Konstancja",
            230_00,
            {"Aleksander": ["D1", "D12 R1", "D14"], "Konstancja": ["D1", "D12 R1", "D14"]},
        ),
    ],
)
def test_generated_title_is_exact(title, amount, expected_codes):
    proposal = propose(title, amount)

    assert (proposal.confidence, get_codes_by_label(proposal)) == ("exact", expected_codes)


@pytest.mark.parametrize(
    ("title", "amount"),
    [
        ("D14 Piotr", 35_00),
        ("D14 Piotr K.", 35_00),
        ("D14 Zofia Nowak", 35_00),
        ("D14 Zofia", 55_00),
        ("D12 Zofia", 60_00),
        ("D12 R3 Zofia", 60_00),
        ("D14 Maja Ola", 35_00),
        ("D14, D99 Zofia", 35_00),
        ("D14", 35_00),
        ("Zofia", 35_00),
        ("D14 Aleksandra", 35_00),
        ("D14 Filipa", 35_00),
    ],
)
def test_doubtful_title_is_not_preselected(title, amount):
    assert propose(title, amount).confidence != "exact"


@pytest.mark.parametrize(
    ("title", "sender", "expected_labels"),
    [
        ("za Kacpra Wróbla", "X", ["Kacper"]),
        ("wpłata za Kubę Dudka", "X", ["Jakub"]),
        ("dla Zofii Kowalskiej", "ADAM KOWALSKI", ["Zofia"]),
        ("teatr dla Mai", "MARTA LIS", ["Maja"]),
        ("za Łucję Górską", "X", ["Lucja"]),
        ("Jaś Wójcik", "X", ["JanW"]),
        ("Julka Sowa", "X", ["Julia"]),
        ("Aleksandra Białego", "X", ["Aleksander"]),
        ("teatr Hania", "X", ["Hanna"]),
        ("teatr Dąbrowski", "X", ["JanD"]),
        ("przelew", "KOWALSKA EWA MARIA", ["Zofia"]),
        ("przelew", "HALINA WRÓBEL UL. GÓRSKA 4", ["Kacper"]),
        ("przelew", "HALINA MAZUR UL. GÓRSKA 4", []),
        ("teatr 5 maja", "X", []),
        ("teatr Jan Nowicki", "X", []),
        ("teatr Piotr", "X", []),
        ("faktura lista", "X", []),
        ("", "", []),
    ],
)
def test_names_point_to_expected_children(title, sender, expected_labels):
    assert list(get_codes_by_label(propose(title, 35_00, sender))) == expected_labels


def test_label_that_is_a_diminutive_of_senders_child_is_not_exact():
    child = {"name": "Aleksandra Żak", "transferLabel": "Aleksandra", "guardians": ["Jan Żak"]}
    ledger = build_ledger([*FIXTURE["children"], child])

    proposal = propose("D14 Ola", 35_00, "JAN ŻAK", ledger=ledger)

    assert proposal.confidence == "suggested"
    assert get_codes_by_label(proposal) == {"Aleksandra": ["D14"]}


def test_inflected_due_title_chooses_installments():
    proposal = propose("Zofia Kowalska za zieloną szkołę", 35_00)

    assert (get_codes_by_label(proposal), proposal.caveat) == ({"Zofia": ["D12 R1"]}, "underpaid")


def test_guardians_of_one_name_in_two_families_match_nothing():
    ledger = build_ledger()
    ledger.children[1].guardian_names[uuid4()] = "Ewa Kowalska"

    assert propose("teatr", 35_00, "EWA KOWALSKA", ledger=ledger).reason == "severalChildren"


def test_second_identical_transfer_is_not_exact():
    proposals = match_transfers([build_transfer("D14 Zofia", 35_00)] * 2, build_ledger())

    assert [(item.confidence, item.caveat) for item in proposals] == [
        ("exact", None),
        ("suggested", "nothingOwed"),
    ]


def test_guess_does_not_take_debt_that_a_title_names():
    guess = replace(build_transfer("Zofia Kowalska", 35_00), date=date(2027, 1, 1))

    proposals = match_transfers([guess, build_transfer("D14 Zofia", 35_00)], build_ledger())

    assert proposals[1].confidence == "exact"


def test_claim_settles_which_sibling_pays_which_due():
    ledger = add_record(build_ledger(), {"Maja": "D14", "Ola": "D12 R1"}, is_claim=True)

    proposal = propose("D12 R1, D14 Maja Ola", 95_00, ledger=ledger)

    assert (proposal.confidence, proposal.kind) == ("exact", "claim")


def test_claim_suggests_one_of_two_namesakes():
    ledger = add_record(build_ledger(), {"JanW": "D14"}, is_claim=True)

    proposal = propose("D14 Jan", 35_00, ledger=ledger)

    assert (proposal.confidence, get_codes_by_label(proposal)) == ("suggested", {"JanW": ["D14"]})


def test_claim_is_not_matched_by_amount_alone():
    ledger = add_record(build_ledger(), {"Zofia": "D14"}, is_claim=True)

    assert propose("teatr", 35_00, ledger=ledger).confidence == "unmatched"


def test_claim_of_another_amount_is_suggested_with_correction():
    ledger = add_record(build_ledger(), {"Zofia": "D14"}, is_claim=True)

    proposal = propose("D14 Zofia", 30_00, ledger=ledger)

    assert (proposal.kind, proposal.caveat, proposal.shares[0].amount) == (
        "claim",
        "claimDiffers",
        30_00,
    )


@pytest.mark.parametrize(
    ("title", "age_in_days", "expected_kind"),
    [
        ("D12 R1 Zofia", 0, "link"),
        ("D12 R1 Zofia", -40, "link"),
        ("Zofia Kowalska", 3, "link"),
        ("Zofia Kowalska", 40, "payment"),
        ("Zofia Kowalska zielona szkoła", 40, "payment"),
        ("D12 R2 Zofia", 0, "payment"),
        ("D12 R1 Filip", 0, "payment"),
    ],
)
def test_confirmed_payment_is_linked_only_when_it_fits(title, age_in_days, expected_kind):
    ledger = add_record(build_ledger(), {"Zofia": "D12 R1"}, age_in_days=age_in_days)

    assert propose(title, 60_00, ledger=ledger).kind == expected_kind


def test_siblings_recorded_separately_are_linked_together():
    ledger = add_record(add_record(build_ledger(), {"Maja": "D14"}), {"Ola": "D14"}, age_in_days=1)

    proposal = propose("D14 Maja Ola", 70_00, ledger=ledger)

    assert (proposal.kind, len(proposal.shares)) == ("link", 2)


def test_payment_is_linked_to_one_transfer_only():
    ledger = add_record(build_ledger(), {"Zofia": "D14"})

    proposals = match_transfers([build_transfer("D14 Zofia", 35_00)] * 2, ledger)

    assert [proposal.kind for proposal in proposals] == ["link", "payment"]
