from tests.access.row import Call, Row
from tests.factories import make_due
from tests.statements.factories import build_row, build_upload, import_rows, preview_bookings

STATEMENTS = "classes/{class_id}/statements"


def arrange_upload(school):
    return Call(data=build_upload(build_row("D1 Antoni", "120,00")), format="multipart")


def arrange_bookings(school):
    make_due(school)
    return Call(data={"transfers": preview_bookings(school, build_row("D1 Antoni", "120,00"))})


def arrange_import(school):
    make_due(school)
    statement_id = import_rows(school, build_row("D1 Antoni", "120,00"))["id"]
    return Call(ids={"statement_id": statement_id}, data={"reason": "Wrong account"})


ROWS = [
    Row("POST", f"{STATEMENTS}/preview", 200, 403, 403, arrange_upload),
    Row("POST", STATEMENTS, 201, 403, 403, arrange_bookings),
    Row("GET", STATEMENTS, 200, 403, 403),
    Row("POST", f"{STATEMENTS}/{{statement_id}}/undo", 204, 403, 403, arrange_import),
]
