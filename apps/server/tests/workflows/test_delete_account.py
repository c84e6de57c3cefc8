from functools import partial
from urllib.parse import parse_qsl

import pytest
import requests
import responses

from skarbik.accounts.identity.types import Credential
from skarbik.accounts.models import AuthProvider, User
from skarbik.accounts.services import sign_in
from skarbik.classes.models import Role
from skarbik.classes.selectors import filter_treasurers
from skarbik.notifications.mail import send_invitation_mail
from skarbik.reports.balance import get_balance
from tests.accounts.identity_tokens import export_apple_client_key
from tests.billing.factories import get_credit_by_child
from tests.client import create_client, run_concurrently
from tests.factories import create_school, make_claim, make_due, make_invitation, make_member
from tests.workflows.api_calls import send_leave, send_role_change
from tests.workflows.factories import find_columns_containing, get_row_counts, populate_class

REVOKE_URL = "https://appleid.apple.com/auth/revoke"
PERSONAL_VALUES = [
    "Bogumiła",
    "Bogumila",
    "Żmijewska",
    "Zmijewska",
    "bz1980@example.com",
    "provider-subject",
    "apple-refresh-token",
    "push-token",
]


def send_deletion(member):
    return create_client(member).delete("/me")


def update_user(user, **values):
    User.objects.filter(id=user.id).update(**values)
    user.refresh_from_db()


@pytest.fixture
def user(school, second_treasurer):
    """A treasurer who has used every domain."""
    update_user(
        school.treasurer.user,
        display_name="Bogumiła Żmijewska",
        email="bz1980@example.com",
        provider_subject="provider-subject",
        apple_refresh_token="apple-refresh-token",
    )
    populate_class(school)
    return school.treasurer.user


def find_personal_values(values=PERSONAL_VALUES):
    return {value: columns for value in values if (columns := find_columns_containing(value))}


def test_populated_class_has_a_row_in_every_table(user):
    assert [label for label, row_count in get_row_counts().items() if row_count == 0] == []


def test_search_finds_every_personal_value_before_deletion(user):
    assert list(find_personal_values()) == PERSONAL_VALUES


def test_deletion_leaves_no_name_email_or_token_in_the_database(user):
    token_hashes = list(user.device_tokens.values_list("token_hash", flat=True))

    assert send_deletion(user).status_code == 204

    assert find_personal_values(PERSONAL_VALUES + token_hashes) == {}


def test_deletion_anonymizes_a_class_that_the_user_left_earlier(school, user):
    send_leave(school.treasurer)

    send_deletion(user)

    assert find_personal_values() == {}


def test_deletion_cancels_an_invitation_mail_from_an_unrelated_class(user):
    other_school = create_school()
    send_invitation_mail(
        membership=other_school.treasurer,
        invitation_id=make_invitation(other_school).id,
        address="BZ1980@example.com",
    )

    send_deletion(user)

    assert find_columns_containing("bz1980") == set()


def test_deletion_keeps_the_balance_and_credits(school, user):
    send_deletion(user)

    assert get_balance(school.load_class()).total == 595_00
    assert get_credit_by_child(school.id)[school.children[2].id] == 20_00


def test_deletion_deletes_rows_only_from_personal_tables(user):
    counts_before = get_row_counts()

    send_deletion(user)

    assert {label for label, count in get_row_counts().items() if count < counts_before[label]} == {
        "accounts.DeviceToken",
        "api.IdempotencyRecord",
        "classes.ChildLink",
        "classes.Membership",
        "events.Attendance",
        "notifications.Delivery",
        "notifications.Notification",
        "notifications.NotificationPreference",
        "notifications.PushToken",
    }


def test_class_name_replaces_the_user_as_account_holder(school, user):
    send_deletion(user)

    assert school.load_class().account_holder == "3B SP 12"


def test_replacing_the_account_holder_is_audited(school, user):
    send_deletion(user)

    entry = school.load_class().audit_entries.get(new_values={"account_holder": "3B SP 12"})
    assert (entry.action, entry.old_values) == ("class_updated", {"account_holder": "…"})


def test_account_holder_who_shares_only_the_surname_is_kept(school):
    update_user(school.parent.user, display_name="Jan Nowak")

    send_deletion(school.parent)

    assert school.load_class().account_holder == "Anna Nowak"


def test_namesake_in_an_unrelated_class_is_kept(school):
    other_school = create_school()
    update_user(school.parent.user, display_name="Anna Nowak")

    send_deletion(school.parent)

    assert other_school.load_class().account_holder == "Anna Nowak"


def test_open_claim_of_a_deleted_user_can_be_confirmed(school):
    claim = make_claim(school.parent, school.children[0], make_due(school), 120_00)
    send_deletion(school.parent)

    create_client(school.treasurer).post(f"{school.url}/claims/{claim.id}/confirm")

    assert get_balance(school.load_class()).total == 620_00


def test_deletion_signs_out_every_device(school):
    other_device = create_client(school.parent)

    send_deletion(school.parent)

    assert other_device.get("/me").status_code == 401


def test_deletion_closes_sockets_of_a_user_without_a_class(school, disconnect_user):
    school.parent.delete()

    send_deletion(school.parent.user)

    disconnect_user.assert_called_once_with(school.parent.user_id)


def test_sign_in_after_deletion_creates_a_new_user(db):
    credential = Credential(identity_token="test-login:anna:Anna Nowak")
    sign_in_anna = partial(
        sign_in, provider=AuthProvider.GOOGLE, credential=credential, language="pl"
    )
    deleted_user = sign_in_anna()

    send_deletion(deleted_user)

    assert sign_in_anna().id != deleted_user.id


def test_last_treasurer_of_one_class_is_refused_and_stays_in_every_class(school):
    user = school.parent.user
    create_school().load_class().memberships.filter(role=Role.TREASURER).update(user=user)

    response = send_deletion(user)

    assert (response.status_code, response.json()["code"]) == (409, "last_treasurer")
    assert len(create_client(user).get("/classes").json()) == 2


def test_blockers_list_the_class_with_its_other_members(school):
    [blocker] = create_client(school.treasurer).get("/me/deletion-blockers").json()

    assert (blocker["classId"], blocker["label"]) == (str(school.id), "3B")
    assert {candidate["membershipId"] for candidate in blocker["candidates"]} == {
        str(school.parent.id),
        str(school.teacher.id),
    }


@pytest.mark.parametrize("role", ["treasurer", "teacher"])
def test_class_with_another_treasurer_is_not_a_blocker(school, second_treasurer, role):
    assert create_client(getattr(school, role)).get("/me/deletion-blockers").json() == []


@pytest.mark.parametrize("class_count", [1, 4])
def test_blockers_have_constant_query_count(school, django_assert_num_queries, class_count):
    for _ in range(class_count - 1):
        filter_treasurers(create_school().id).update(user=school.treasurer.user)
    client = create_client(school.treasurer)

    with django_assert_num_queries(3):
        assert len(client.get("/me/deletion-blockers").json()) == class_count


def test_last_treasurer_is_deleted_after_naming_a_successor(school):
    send_role_change(school.treasurer, school.parent, "treasurer")

    assert send_deletion(school.treasurer).status_code == 204


def test_last_treasurer_is_deleted_after_deleting_the_class(school):
    create_client(school.treasurer).delete(school.url)

    assert send_deletion(school.treasurer).status_code == 204


def test_simultaneous_deletions_of_two_treasurers_leave_one(committed_school):
    first = committed_school.treasurer
    second = make_member(first.school_class, role=Role.TREASURER)

    results = run_concurrently([partial(send_deletion, first), partial(send_deletion, second)])

    assert sorted(response.status_code for response in results) == [204, 409]


@pytest.fixture
def apple_member(committed_school, settings):
    settings.APPLE_PRIVATE_KEY = export_apple_client_key()
    update_user(committed_school.parent.user, apple_refresh_token="refresh")
    return committed_school.parent


@responses.activate
def test_deletion_revokes_the_apple_refresh_token(apple_member):
    responses.post(REVOKE_URL)

    send_deletion(apple_member)

    fields = dict(parse_qsl(responses.calls[0].request.body))
    assert (fields["token"], fields["token_type_hint"]) == ("refresh", "refresh_token")


@responses.activate
@pytest.mark.parametrize("failure", [{"status": 400}, {"body": requests.ConnectTimeout()}])
def test_deletion_succeeds_when_apple_revocation_fails(apple_member, failure):
    responses.post(REVOKE_URL, **failure)

    assert send_deletion(apple_member).status_code == 204
    assert User.objects.get(id=apple_member.user_id).apple_refresh_token == ""
