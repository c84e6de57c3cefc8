from uuid import uuid4

import pytest

from skarbik.classes.models import AuditEntry, Role
from skarbik.expenses.models import Expense
from skarbik.reports.balance import get_balance
from tests.client import create_client
from tests.expenses.factories import build_expense_input, make_event, make_expense
from tests.factories import create_school, get_day, make_member
from tests.files.factories import encode_image, make_file, post_file


def post_expense(school, *, headers=None, **values):
    body = build_expense_input(**values)
    return create_client(school.treasurer).post(f"{school.url}/expenses", body, headers=headers)


def patch_expense(school, expense, *, member=None, **values):
    url = f"{school.url}/expenses/{expense.id}"
    return create_client(member or school.treasurer).patch(url, {"version": 1} | values)


def post_void(school, expense, reason="Entered twice"):
    url = f"{school.url}/expenses/{expense.id}/void"
    return create_client(school.treasurer).post(url, {"reason": reason})


def get_detail(school, expense_id):
    return create_client(school.treasurer).get(f"{school.url}/expenses/{expense_id}").json()


def list_attachment_names(school, expense_id):
    return [attachment["name"] for attachment in get_detail(school, expense_id)["attachments"]]


def test_expense_lowers_the_balance(school):
    post_expense(school, amount=80_00)

    assert get_balance(school.load_class()).total == 420_00


def test_expense_may_exceed_the_balance(school):
    post_expense(school, amount=500_05)

    assert get_balance(school.load_class()).total == -5


def test_attachments_keep_their_order(school):
    keys = [make_file(school.treasurer, name=name).id for name in ["a.jpg", "b.jpg", "c.jpg"]]

    expense_id = post_expense(school, fileKeys=[keys[2], keys[0], keys[1]]).json()["id"]

    assert list_attachment_names(school, expense_id) == ["c.jpg", "a.jpg", "b.jpg"]


def test_retry_after_failed_upload_saves_one_expense_with_one_photo(school):
    file_key, expense_id, headers = uuid4(), uuid4(), {"Idempotency-Key": str(uuid4())}
    post_file(school.treasurer, encode_image()[:100], id=file_key)
    refusal = post_expense(school, headers=headers, id=expense_id, fileKeys=[file_key])

    for _ in range(2):
        post_file(school.treasurer, id=file_key)
        response = post_expense(school, headers=headers, id=expense_id, fileKeys=[file_key])

    assert (refusal.json()["code"], response.status_code) == ("unknown_file", 201)
    assert Expense.objects.count() == 1
    assert list_attachment_names(school, expense_id) == ["receipt.jpg"]


def test_ten_attachments_are_accepted(school):
    keys = [make_file(school.treasurer).id for _ in range(10)]

    assert post_expense(school, fileKeys=keys).status_code == 201


def test_eleventh_attachment_is_refused_with_the_limit(school):
    response = post_expense(school, fileKeys=[make_file(school.treasurer).id for _ in range(11)])

    assert response.json()["message"] == "You can attach up to 10 files."
    assert Expense.objects.count() == 0


def test_attachment_of_another_expense_is_unknown(school):
    file = make_file(school.treasurer)
    make_expense(school, file_keys=[file.id])

    assert post_expense(school, fileKeys=[file.id]).json()["code"] == "unknown_file"


def test_upload_of_another_member_is_unknown(school):
    file = make_file(make_member(school.load_class(), role=Role.TREASURER))

    assert post_expense(school, fileKeys=[file.id]).json()["code"] == "unknown_file"


def test_event_of_another_class_is_refused(school):
    response = post_expense(school, eventId=make_event(create_school()).id)

    assert response.json()["code"] == "unknown_event"


@pytest.mark.parametrize(
    ("field", "value"),
    [("amount", 0), ("title", " "), ("category", "food"), ("date", "2099-01-01")],
)
def test_invalid_value_is_an_error_on_its_field(school, field, value):
    assert list(post_expense(school, **{field: value}).json()["fields"]) == [field]


def test_edit_changes_only_the_given_fields(school):
    expense = make_expense(school, file_keys=[make_file(school.treasurer).id])

    patch_expense(school, expense, note="For art class", eventId=make_event(school).id)

    detail = get_detail(school, expense.id)
    assert (detail["note"], detail["event"]["title"]) == ("For art class", "Zoo")
    assert (detail["title"], len(detail["attachments"]), detail["version"]) == ("Crayons", 1, 2)


def test_edit_never_changes_amount_or_date(school):
    expense = make_expense(school, amount=80_00, date=get_day())

    patch_expense(school, expense, amount=10_00, date=get_day(-1))

    expense.refresh_from_db()
    assert (expense.amount, expense.date) == (80_00, get_day())


def test_another_treasurer_can_keep_remove_and_add_attachments(school):
    keys = [make_file(school.treasurer, name=name).id for name in ["kept.jpg", "removed.jpg"]]
    expense = make_expense(school, file_keys=keys)
    editor = make_member(school.load_class(), role=Role.TREASURER)

    added_key = make_file(editor, name="added.jpg").id
    patch_expense(school, expense, member=editor, fileKeys=[keys[0], added_key])

    assert list_attachment_names(school, expense.id) == ["kept.jpg", "added.jpg"]


def test_edit_of_stale_version_is_a_conflict(school):
    expense = make_expense(school)
    patch_expense(school, expense, note="First")

    assert patch_expense(school, expense, note="Second").json()["code"] == "stale_version"


def test_edit_is_audited_with_old_and_new_values(school):
    patch_expense(school, make_expense(school), title="Paints")

    entry = AuditEntry.objects.get(action="expense_updated")
    assert (entry.old_values["title"], entry.new_values["title"]) == ("Crayons", "Paints")


def test_void_twice_restores_the_balance_once(school):
    expense = make_expense(school)

    statuses = [post_void(school, expense).status_code for _ in range(2)]

    assert statuses == [204, 409]
    assert get_balance(school.load_class()).total == 500_00


def test_void_is_audited_with_its_reason(school):
    post_void(school, make_expense(school), "Wrong amount")

    assert AuditEntry.objects.get(action="expense_voided").new_values["reason"] == "Wrong amount"


def test_void_needs_a_reason(school):
    assert list(post_void(school, make_expense(school), "").json()["fields"]) == ["reason"]


def test_voided_expense_cannot_be_edited(school):
    expense = make_expense(school)
    post_void(school, expense)

    assert patch_expense(school, expense, version=2, note="Late").json()["code"] == "already_voided"
