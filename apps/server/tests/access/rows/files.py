from skarbik.files.models import OwnerType
from tests.access.row import Call, Row
from tests.expenses.factories import build_expense_input, make_expense
from tests.factories import build_payment_input, get_day, make_due
from tests.files.factories import build_upload, make_attachment
from tests.handovers.factories import make_handover

EXPENSES = "classes/{class_id}/expenses"
HANDOVERS = "classes/{class_id}/handovers"


def arrange_upload(school):
    return Call(data={"classId": school.id, "file": build_upload()}, format="multipart")


def arrange_expense_file(school):
    return Call(ids={"file_key": make_attachment(school, OwnerType.EXPENSE).id})


def arrange_new_expense(school):
    return Call(data=build_expense_input())


def arrange_expense(school):
    return Call(ids={"expense_id": make_expense(school).id}, data={"version": 1, "reason": "Typo"})


def arrange_new_handover(school):
    payment = build_payment_input(school.children[0], make_due(school), 60_00)
    return Call(data={"payments": [payment], "date": get_day(), "giverName": "Maria Bąk"})


def arrange_due_handover(school):
    handover = make_handover(school, date=get_day(1))
    handover.date = get_day()
    handover.save()
    return Call(ids={"handover_id": handover.id})


ROWS = [
    Row("POST", "files", 201, 403, 403, arrange_upload),
    Row("GET", "files/{file_key}", 200, 404, 404, arrange_expense_file),
    Row("GET", EXPENSES, 200, 403, 403),
    Row("POST", EXPENSES, 201, 403, 403, arrange_new_expense),
    Row("GET", f"{EXPENSES}/{{expense_id}}", 200, 403, 403, arrange_expense),
    Row("PATCH", f"{EXPENSES}/{{expense_id}}", 204, 403, 403, arrange_expense),
    Row("POST", f"{EXPENSES}/{{expense_id}}/void", 204, 403, 403, arrange_expense),
    Row("GET", HANDOVERS, 200, 200, 403),
    Row("POST", HANDOVERS, 201, 403, 403, arrange_new_handover),
    Row("GET", f"{HANDOVERS}/{{handover_id}}", 200, 200, 403, arrange_due_handover),
    Row("POST", f"{HANDOVERS}/{{handover_id}}/confirm", 204, 403, 403, arrange_due_handover),
    Row("POST", f"{HANDOVERS}/{{handover_id}}/cancel", 204, 403, 403, arrange_due_handover),
]
