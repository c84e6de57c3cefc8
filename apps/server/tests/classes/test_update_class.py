import pytest

from skarbik.classes.models import AuditEntry
from skarbik.notifications.models import Notification
from tests.client import create_client
from tests.factories import BANK_ACCOUNT, OTHER_BANK_ACCOUNT


def update_class(school, *, version=1, **values):
    return create_client(school.treasurer).patch(school.url, {"version": version} | values)


def test_bank_account_change_notifies_every_other_member(school):
    update_class(school, bankAccount=OTHER_BANK_ACCOUNT)

    notifications = Notification.objects.filter(kind="bank_account_changed")
    assert {notification.user for notification in notifications} == {
        school.parent.user,
        school.teacher.user,
    }


def test_bank_account_change_is_audited(school):
    update_class(school, bankAccount=OTHER_BANK_ACCOUNT)

    entry = AuditEntry.objects.get(action="bank_account_changed")
    assert entry.actor == school.treasurer.user
    assert entry.old_values == {"bank_account": BANK_ACCOUNT}
    assert entry.new_values == {"bank_account": OTHER_BANK_ACCOUNT}


def test_same_bank_account_in_another_format_notifies_nobody(school):
    update_class(school, bankAccount=f"PL {BANK_ACCOUNT}", label="3C")

    assert not Notification.objects.exists()


def test_stale_version_changes_nothing(school):
    update_class(school, version=1, label="3C")

    response = update_class(school, version=1, bankAccount=OTHER_BANK_ACCOUNT)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert school.load_class().bank_account == BANK_ACCOUNT


def test_update_keeps_omitted_settings(school):
    update_class(school, version=1, parentsSeeExpenses=True)

    update_class(school, version=2, teacherCanPost=True)

    assert school.load_class().parents_see_expenses


@pytest.mark.parametrize(
    ("role", "parents_see_expenses", "expected_budget"),
    [("parent", False, None), ("parent", True, 500_00), ("teacher", True, None)],
)
def test_starting_budget_follows_the_expenses_setting(
    school, role, parents_see_expenses, expected_budget
):
    update_class(school, parentsSeeExpenses=parents_see_expenses)

    [school_class] = create_client(getattr(school, role)).get("/classes").json()

    assert school_class["startingBudget"] == expected_budget


def test_teacher_does_not_see_the_bank_account(school):
    assert create_client(school.teacher).get("/classes").json()[0]["recipient"] is None
