import pytest

from skarbik.billing.services.claims import reject_claim
from skarbik.billing.services.dues import close_due
from skarbik.billing.services.participants import set_private_amount
from skarbik.classes.models import ChildLink, Role
from tests.billing.factories import fetch_json, make_refund, send_request
from tests.factories import get_day, make_claim, make_due, make_member, make_payment


@pytest.fixture
def child(school):
    return school.children[0]


def fetch_account(school, child, *, member=None):
    return fetch_json(school, f"children/{child.id}/account", member=member)


def test_parent_sees_only_own_child_in_due(school):
    detail = fetch_json(school, f"dues/{make_due(school).id}", member=school.parent)

    assert [row["childName"] for row in detail["participants"]] == ["Antoni Bąk"]
    assert (detail["classmates"], detail["progress"]) == ([], None)


def test_due_of_other_families_is_not_found(school):
    due = make_due(school, children=school.children[1:])

    assert send_request(school, "get", f"dues/{due.id}", member=school.parent).status_code == 404


def test_setting_shows_classmates_status_only(school):
    school.update_settings(parents_see_all_payments=True)
    due = make_due(school)
    make_payment(school, school.children[1], due, 120_00, note="Private")

    detail = fetch_json(school, f"dues/{due.id}", member=school.parent)

    assert detail["classmates"] == [
        {"name": "Łucja Górska", "status": "paid"},
        {"name": "Zofia Kowalska", "status": "open"},
    ]
    assert detail["familyPayments"] == []


@pytest.mark.parametrize(("day_offset", "expected_status"), [(0, "open"), (-1, "paid")])
def test_exempt_child_looks_open_until_deadline(school, day_offset, expected_status):
    school.update_settings(parents_see_all_payments=True)
    due = make_due(school, deadline=get_day(day_offset))
    set_private_amount(
        membership=school.treasurer, due_id=due.id, child_id=school.children[1].id, amount=0
    )

    detail = fetch_json(school, f"dues/{due.id}", member=school.parent)

    assert detail["classmates"][0]["status"] == expected_status


def test_teacher_who_is_guardian_sees_own_child_only(school):
    school.update_settings(parents_see_all_payments=True)
    teacher = make_member(school.load_class(), role=Role.TEACHER, children=school.children[1:2])

    detail = fetch_json(school, f"dues/{make_due(school).id}", member=teacher)

    assert [row["childName"] for row in detail["participants"]] == ["Łucja Górska"]
    assert detail["classmates"] == []


def test_guardian_does_not_read_text_on_other_guardians_payment(school, child):
    claim = make_claim(school.parent, child, make_due(school), 60_00)
    reject_claim(membership=school.treasurer, claim_id=claim.id, reason="Not received")
    guardians = [school.parent, make_member(school.load_class(), children=[child])]

    accounts = [fetch_account(school, child, member=guardian) for guardian in guardians]

    assert [account["payments"][0]["reason"] for account in accounts] == ["Not received", ""]


def test_guardian_does_not_read_treasurers_notes(school, child):
    make_payment(school, child, make_due(school), 130_00, note="Private")
    make_refund(school, child, 10_00, note="Private")

    account = fetch_account(school, child, member=school.parent)

    assert (account["payments"][0]["note"], account["refunds"][0]["note"]) == ("", "")


@pytest.mark.parametrize("has_pending_link", [False, True])
def test_account_of_another_family_is_not_found(school, has_pending_link):
    child = school.children[1]
    if has_pending_link:
        ChildLink.objects.create(membership=school.parent, child=child, approved=False)

    response = send_request(school, "get", f"children/{child.id}/account", member=school.parent)

    assert response.status_code == 404


def test_account_shows_every_due_payment_credit_and_refund(school, child):
    make_payment(school, child, make_due(school, title="Trip"), 150_00)
    make_refund(school, child, 10_00)
    make_due(school, amounts=[35_00], title="Theatre")
    close_due(membership=school.treasurer, due_id=make_due(school, title="Gifts").id)

    account = fetch_account(school, child, member=school.parent)

    assert [(due["title"], due["remainingAmount"]) for due in account["dues"]] == [
        ("Gifts", 120_00),
        ("Theatre", 35_00),
        ("Trip", 0),
    ]
    assert [item["amount"] for item in account["payments"][0]["allocations"]] == [60_00, 60_00]
    assert [refund["amount"] for refund in account["refunds"]] == [10_00]
    assert (account["summary"]["credit"], account["owedAmount"]) == (20_00, 35_00)
