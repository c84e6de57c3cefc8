import pytest

from tests.client import create_client
from tests.events.factories import fetch_event, get_event_url, get_instant, make_event


@pytest.fixture
def meeting(school):
    return make_event(school, type="meeting")


def send_answer(member, event, answer):
    return create_client(member).post(f"{get_event_url(event)}/attendance", {"answer": answer})


def test_second_answer_replaces_the_first(school, meeting):
    send_answer(school.parent, meeting, "yes")

    send_answer(school.parent, meeting, "no")

    event = fetch_event(school.parent, meeting)
    assert event["ownAnswer"] == "no"
    assert (event["meeting"]["yesCount"], event["meeting"]["noCount"]) == (0, 1)


@pytest.mark.parametrize("role", ["treasurer", "teacher"])
def test_treasurer_and_teacher_see_who_answered(school, meeting, role):
    send_answer(school.parent, meeting, "yes")

    answers = fetch_event(getattr(school, role), meeting)["meeting"]["answers"]

    assert {row["name"]: row["answer"] for row in answers} == {
        school.parent.user.display_name: "yes",
        school.treasurer.user.display_name: None,
        school.teacher.user.display_name: None,
    }


def test_parent_sees_counts_only(school, meeting):
    send_answer(school.treasurer, meeting, "yes")

    event = fetch_event(school.parent, meeting)

    assert event["ownAnswer"] is None
    assert event["meeting"] == {"yesCount": 1, "noCount": 0, "answers": []}


def test_former_member_is_not_counted(school, meeting):
    send_answer(school.parent, meeting, "yes")

    school.parent.delete()

    assert fetch_event(school.treasurer, meeting)["meeting"]["yesCount"] == 0


def test_trip_takes_no_answer(school):
    assert send_answer(school.parent, make_event(school), "yes").json()["code"] == "not_a_meeting"


def test_past_meeting_takes_no_answer(school):
    meeting = make_event(school, type="meeting", start=get_instant(-1))

    assert send_answer(school.parent, meeting, "yes").json()["code"] == "meeting_ended"
