"""Every route against every role. The modules in `rows` hold the table."""

import re
from copy import deepcopy
from importlib import import_module
from pkgutil import iter_modules

import pytest
from django.db import transaction

from skarbik.api.urls import urlpatterns
from tests.access import rows
from tests.client import create_client
from tests.factories import create_school

ROWS = [
    row
    for module in iter_modules(rows.__path__)
    for row in import_module(f"{rows.__name__}.{module.name}").ROWS
]
ROWS_WITH_RECORD_IDS = [row for row in ROWS if re.match(r"classes/\{class_id}/.*_id}", row.route)]


def format_row(row):
    return f"{row.method} {row.route}"


def list_served_routes():
    return {
        f"{method.upper()} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", str(pattern.pattern))
        for pattern in urlpatterns
        for method in ["get", "post", "put", "patch", "delete"]
        if hasattr(pattern.callback.view_class, method)
    }


@transaction.atomic
def send_request(row, call, *, member, class_id):
    """Roll the request back, so that each role finds the same records."""
    url = "/" + row.route.format(class_id=class_id, **call.ids)
    send = getattr(create_client(member), row.method.lower())
    # A copy, because sending consumes an uploaded file.
    data = deepcopy(call.data)
    response = send(url, data) if row.method == "GET" else send(url, data, call.format)
    transaction.set_rollback(True)
    return response


def test_every_route_has_a_row():
    assert {format_row(row) for row in ROWS} == list_served_routes()


@pytest.mark.parametrize("row", ROWS, ids=format_row)
def test_each_role_gets_expected_status(school, row):
    members = {
        "treasurer": school.treasurer,
        "parent": school.parent,
        "teacher": school.teacher,
        "outsider": create_school().treasurer,
        "anonymous": None,
    }
    call = row.arrange(school)

    statuses = {
        role: send_request(row, call, member=member, class_id=school.id).status_code
        for role, member in members.items()
    }

    assert statuses == {role: getattr(row, role) for role in members}


@pytest.mark.parametrize("row", ROWS_WITH_RECORD_IDS, ids=format_row)
def test_record_of_another_class_is_not_found_under_own_class(school, row):
    other_school = create_school()

    response = send_request(
        row, row.arrange(school), member=other_school.treasurer, class_id=other_school.id
    )

    assert response.status_code == 404
