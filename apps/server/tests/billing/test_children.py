from uuid import uuid4

import pytest

from skarbik.billing.services.due_edits import update_due
from skarbik.classes.models import Child
from skarbik.classes.transfer_labels import assign_transfer_labels
from tests.billing.factories import (
    build_due_edit,
    fetch_json,
    list_charge_amounts,
    list_credit_rows,
    list_installment_ids,
    send_request,
)
from tests.factories import create_school, make_children, make_claim, make_due, make_payment


@pytest.fixture
def child(school):
    return school.children[0]


def post_child(school, **values):
    return send_request(school, "post", "children", {"children": [{"name": "Ola Lis"}], **values})


def deactivate(school, child, waived_ids=()):
    data = {"waivedInstallmentIds": waived_ids}
    return send_request(school, "post", f"children/{child.id}/deactivate", data)


def add_pupils(school, count):
    make_children(school.treasurer, ["Jan Nowak"] * count)


@pytest.mark.parametrize(
    ("names", "expected_labels"),
    [
        (["Jan Kowalski", "Ola Lis"], ["Jan", "Ola"]),
        (["Jan Kowalski", "Jan Wójcik"], ["JanK", "JanW"]),
        (["Jan Kowalski", "JAN Kot"], ["JanK", "JanKo"]),
        (["Jan", "Jan", "Jan"], ["Jan", "Jan2", "Jan3"]),
        (["Łucja Żółć", "Żaneta Sikora"], ["Lucja", "Zaneta"]),
        (["Łucja Żak", "Lucja Nowak"], ["LucjaZ", "LucjaN"]),
        (["Олена Шевченко"], ["Olena"]),
        (["Maksymiliana Bąk", "Maksymiliana Lis"], ["MaksymiliB", "MaksymiliL"]),
        (["D2"], ["Dziecko"]),
    ],
)
def test_transfer_labels(names, expected_labels):
    assert assign_transfer_labels(names, classmates=[]) == expected_labels


def test_sixty_namesakes_get_unique_short_labels():
    labels = assign_transfer_labels(["Aleksandra Kowalska"] * 60, classmates=[])

    assert (len({label.lower() for label in labels}), max(map(len, labels))) == (60, 10)


def test_later_namesake_leaves_existing_label(school):
    make_children(school.treasurer, ["Antoni Lis"])

    labels = [row["transferLabel"] for row in fetch_json(school, "children")]

    assert labels[:2] == ["Antoni", "AntoniL"]


def test_rename_keeps_transfer_label(school, child):
    send_request(school, "patch", f"children/{child.id}", {"name": "Antek Bąk"})

    child.refresh_from_db()
    assert (child.name, child.transfer_label) == ("Antek Bąk", "Antoni")


def test_rename_of_a_stale_version_is_refused(school, child):
    send_request(school, "patch", f"children/{child.id}", {"name": "Antek Bąk", "version": 1})

    response = send_request(
        school, "patch", f"children/{child.id}", {"name": "Tosiek", "version": 1}
    )

    child.refresh_from_db()
    assert (response.json()["code"], child.name) == ("stale_version", "Antek Bąk")


def test_children_are_in_polish_order(school):
    make_children(school.treasurer, ["Żaneta", "Maja", "Laura"])

    names = [row["name"].split()[0] for row in fetch_json(school, "children")]

    assert names == ["Antoni", "Laura", "Łucja", "Maja", "Zofia", "Żaneta"]


def test_sixty_first_child_is_refused(school):
    add_pupils(school, 57)

    response = post_child(school)

    assert response.json()["fields"] == {"children": "A class can have up to 60 children."}


def test_deactivated_child_does_not_count_towards_limit(school, child):
    add_pupils(school, 57)
    deactivate(school, child)

    assert post_child(school).status_code == 204


def test_reactivation_beyond_limit_is_refused(school, child):
    deactivate(school, child)
    add_pupils(school, 58)

    response = send_request(school, "post", f"children/{child.id}/reactivate")

    assert response.json()["code"] == "too_many_children"


def test_late_child_is_billed_only_for_picked_dues(school):
    picked_due, other_due = make_due(school), make_due(school)

    post_child(school, dueIds=[picked_due.id])

    late_child = Child.objects.get(name="Ola Lis")
    assert list_charge_amounts(late_child, picked_due) == [60_00, 60_00]
    assert list_charge_amounts(late_child, other_due) == []


def test_foreign_due_adds_no_child(school):
    response = post_child(school, dueIds=[make_due(create_school()).id])

    assert response.json()["fields"] == {"dueIds": "One of the chosen dues no longer exists."}
    assert not Child.objects.filter(name="Ola Lis").exists()


def test_deactivated_child_is_not_billed_for_new_due(school, child):
    deactivate(school, child)

    assert list_charge_amounts(child, make_due(school)) == []


def test_reactivated_child_is_billed_for_new_due(school, child):
    deactivate(school, child)
    send_request(school, "post", f"children/{child.id}/reactivate")

    assert list_charge_amounts(child, make_due(school)) == [60_00, 60_00]


def test_deactivation_waives_only_unpaid_part_of_chosen_installments(school, child):
    due = make_due(school)
    make_payment(school, child, due, 20_00)

    deactivate(school, child, list_installment_ids(due)[:1])

    assert list_charge_amounts(child, due) == [20_00, 60_00]


def test_edit_of_due_does_not_bill_waived_amount_again(school, child):
    due = make_due(school)
    make_payment(school, child, due, 20_00)
    deactivate(school, child, list_installment_ids(due))

    update_due(membership=school.treasurer, due_id=due.id, **build_due_edit(due, [150_00]))

    assert list_charge_amounts(child, due) == [20_00]


def test_claimed_installment_cannot_be_waived(school, child):
    due = make_due(school)
    make_claim(school.parent, child, due, 120_00)

    assert deactivate(school, child, list_installment_ids(due)).json()["code"] == "open_claim"


def test_unknown_waived_installment_leaves_child_active(school, child):
    response = deactivate(school, child, [uuid4()])

    child.refresh_from_db()
    assert (list(response.json()["fields"]), child.active) == (["waivedInstallmentIds"], True)


def test_credit_of_deactivated_child_is_listed_to_refund(school, child):
    make_payment(school, child, make_due(school), 125_00)

    deactivate(school, child)

    assert list_credit_rows(school) == [("Antoni Bąk", 5_00, True)]
