from skarbik.reports.settlement import get_settlement
from tests.access.row import Call, Row
from tests.factories import make_due

CLASS = "classes/{class_id}"


def arrange_child(school):
    make_due(school)
    return Call(ids={"child_id": school.children[0].id})


def arrange_next_year(school):
    school.update_settings(school_year="2024/25")
    return Call(data={"version": 1, "label": "4B"})


def arrange_settlement(school):
    fingerprint = get_settlement(school.load_class()).fingerprint
    return Call(data={"fingerprint": fingerprint, "method": "cash"})


ROWS = [
    Row("GET", f"{CLASS}/reports/class-report", 200, 403, 403),
    Row("GET", f"{CLASS}/reports/ledger", 200, 403, 403),
    Row("GET", f"{CLASS}/reports/summary", 200, 403, 403),
    Row("GET", f"{CLASS}/reports/overview", 200, 403, 403),
    Row("GET", f"{CLASS}/children/{{child_id}}/statement", 200, 200, 403, arrange_child),
    Row("GET", f"{CLASS}/children/{{child_id}}/payment-slip", 200, 200, 403, arrange_child),
    Row("GET", f"{CLASS}/school-years", 200, 200, 403),
    Row("GET", f"{CLASS}/school-years/next", 200, 403, 403),
    Row("POST", f"{CLASS}/school-years/next", 204, 403, 403, arrange_next_year),
    Row("GET", f"{CLASS}/settlement", 200, 403, 403),
    Row("POST", f"{CLASS}/settlement", 204, 403, 403, arrange_settlement),
]
