import pytest

from skarbik.accounts.tokens import issue_token
from skarbik.realtime.access import get_socket_access
from tests.client import create_client
from tests.factories import OTHER_BANK_ACCOUNT


@pytest.fixture
def class_events(school, monkeypatch):
    """The class events published since `school` was created."""
    messages = []

    def record_message(group, message):
        if message["type"] == "class.event":
            messages.append(message)

    monkeypatch.setattr("skarbik.realtime.publisher.publish_on_commit", record_message)
    return messages


def list_received_class_ids(member, messages):
    access = get_socket_access(issue_token(user=member.user))
    return [message["class_id"] for message in messages if access.can_receive(message)]


@pytest.mark.parametrize(
    ("role", "values"),
    [
        ("parent", {"bankAccount": OTHER_BANK_ACCOUNT}),
        ("parent", {"parentsSeeExpenses": True}),
        ("teacher", {"teacherCanPost": True}),
    ],
)
def test_class_update_reaches_the_member(school, class_events, role, values):
    create_client(school.treasurer).patch(school.url, {"version": 1} | values)

    assert list_received_class_ids(getattr(school, role), class_events) == [str(school.id)]


def test_link_removal_reaches_the_former_guardian(school, class_events):
    link = school.parent.child_links.get()

    create_client(school.treasurer).delete(f"{school.url}/child-links/{link.id}")

    assert list_received_class_ids(school.parent, class_events) == [str(school.id)]


def test_renaming_a_child_reaches_the_guardian(school, class_events):
    url = f"{school.url}/children/{school.children[0].id}"

    create_client(school.treasurer).patch(url, {"name": "Antek Bąk"})

    assert list_received_class_ids(school.parent, class_events) == [str(school.id)]
