from tests.access.row import Call, Row
from tests.factories import build_payment_input, get_day, make_claim, make_due

CLASS = "classes/{class_id}"


def arrange_new_children(school):
    return Call(data={"children": [{"name": "Ola Lis"}]})


def arrange_new_due(school):
    installments = [{"amount": 10_00, "dueDate": get_day()}]
    return Call(
        data={
            "title": "Trip",
            "amountPerChild": 10_00,
            "deadline": get_day(),
            "installments": installments,
        }
    )


def arrange_due(school):
    return Call(ids={"due_id": make_due(school).id})


def arrange_new_payment(school):
    payment = build_payment_input(school.children[0], make_due(school), 60_00)
    return Call(data={"payments": [payment], "date": get_day(), "method": "cash"})


def arrange_claim(school):
    claim = make_claim(school.parent, school.children[0], make_due(school), 60_00)
    return Call(ids={"claim_id": claim.id}, data={"reason": "Not received"})


ROWS = [
    Row("GET", f"{CLASS}/children", 200, 403, 403),
    Row("POST", f"{CLASS}/children", 204, 403, 403, arrange_new_children),
    Row("GET", f"{CLASS}/dues", 200, 200, 403),
    Row("POST", f"{CLASS}/dues", 201, 403, 403, arrange_new_due),
    Row("GET", f"{CLASS}/dues/{{due_id}}", 200, 200, 403, arrange_due),
    Row("GET", f"{CLASS}/unpaid-installments", 200, 403, 403),
    Row("POST", f"{CLASS}/payments", 204, 403, 403, arrange_new_payment),
    Row("GET", f"{CLASS}/claims", 200, 200, 403),
    # The treasurer is not this child's guardian.
    Row("POST", f"{CLASS}/claims", 400, 201, 403, arrange_new_payment),
    Row("POST", f"{CLASS}/claims/{{claim_id}}/confirm", 204, 403, 403, arrange_claim),
    Row("POST", f"{CLASS}/claims/{{claim_id}}/reject", 204, 403, 403, arrange_claim),
    Row("POST", f"{CLASS}/claims/{{claim_id}}/withdraw", 404, 204, 403, arrange_claim),
]
