from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.client import create_client


def post_raw(school, body, *, content_type="application/json", language="en"):
    client = create_client(school.treasurer, language=language)
    return client.post(f"{school.url}/invitations", body, content_type=content_type)


@pytest.mark.parametrize(
    ("language", "message", "field_message"),
    [
        ("en", "Check the highlighted fields.", "This field is required."),
        ("pl", "Sprawdź zaznaczone pola.", "To pole jest wymagane."),
    ],
)
def test_validation_error_is_in_the_request_language(school, language, message, field_message):
    assert post_raw(school, "{}", language=language).json() == {
        "code": "invalid_input",
        "message": message,
        "fields": {"role": field_message},
    }


def test_nested_field_has_a_dotted_camel_case_path(school):
    installments = [{"amount": 60_00, "dueDate": "2027-03-01"}, {"amount": 0, "dueDate": "soon"}]

    response = create_client(school.treasurer).post(
        f"{school.url}/dues", {"installments": installments}
    )

    assert {"installments.1.amount", "installments.1.dueDate"} == {
        path for path in response.json()["fields"] if path.startswith("installments")
    }


def test_list_item_that_is_not_an_object_has_its_index_as_path(school):
    data = {"children": [{"name": "Ola"}, "Jan"]}

    response = create_client(school.treasurer).post(f"{school.url}/children", data)

    assert list(response.json()["fields"]) == ["children.1"]


def test_service_error_has_a_camel_case_path(school):
    response = post_raw(school, f'{{"role": "parent", "childId": "{uuid4()}"}}')

    assert response.json() == {
        "code": "unknown_child",
        "message": "This child is not on the class list.",
        "fields": {"childId": "This child is not on the class list."},
    }


@pytest.mark.parametrize(
    "body",
    ["{", b"\xff", "[]", '"text"', "5", "null", "[" * 100_000, '{"a":' * 5000 + "1" + "}" * 5000],
    ids=["truncated", "not_utf8", "list", "string", "number", "null", "deep_list", "deep_object"],
)
def test_body_that_is_not_a_json_object_gives_400(school, body):
    response = post_raw(school, body)

    assert response.status_code == 400
    assert response.json() == {
        "code": "parse_error",
        "message": "The request is not valid.",
        "fields": {},
    }


def test_malformed_json_error_is_translated(school):
    assert post_raw(school, "{", language="pl").json()["message"] == "Nieprawidłowe żądanie."


def test_sign_in_with_deeply_nested_json_gives_400(db):
    response = create_client().post("/auth/google", "[" * 100_000, content_type="application/json")

    assert response.status_code == 400


def test_form_body_gives_415(school):
    response = post_raw(school, "role=parent", content_type="application/x-www-form-urlencoded")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


@pytest.mark.parametrize("text", [r"a\u0000b", r"a\ud800b"], ids=["null", "lone_surrogate"])
def test_character_that_the_database_cannot_store_is_a_field_error(school, text):
    response = create_client(school.parent).patch(
        "/me",
        f'{{"displayName": "{text}"}}',
        content_type="application/json",
        headers={"Idempotency-Key": str(uuid4())},
    )

    assert list(response.json()["fields"]) == ["displayName"]


@pytest.mark.parametrize("path", ["/unknown", "/classes/not-a-uuid/dues", "/me/"])
@pytest.mark.parametrize(
    ("language", "message"),
    [("en", "This item no longer exists."), ("pl", "Tej pozycji już nie ma.")],
)
def test_unknown_route_gives_404(school, path, language, message):
    response = create_client(school.parent, language=language).get(path)

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": message, "fields": {}}


@pytest.mark.parametrize("path", ["/me", "/classes/{class_id}/invitations"])
def test_unsupported_method_gives_405(school, path):
    response = create_client(school.treasurer).put(path.format(class_id=school.id))

    assert response.status_code == 405
    assert response.json() == {
        "code": "method_not_allowed",
        "message": 'Method "PUT" not allowed.',
        "fields": {},
    }


def test_unhandled_exception_gives_500_without_its_details(school, monkeypatch):
    failure = Mock(side_effect=RuntimeError("internal detail"))
    monkeypatch.setattr("skarbik.api.resources.classes.list_memberships", failure)
    client = create_client(school.parent)
    client.raise_request_exception = False

    response = client.get("/classes")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Try again.",
        "fields": {},
    }
