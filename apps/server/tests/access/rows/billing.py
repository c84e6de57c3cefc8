from tests.access.row import Call, Row
from tests.billing.factories import build_due_edit, list_installment_ids, make_income, make_refund
from tests.factories import build_payment_input, get_day, make_claim, make_due, make_payment

CLASS = "classes/{class_id}"
DUE = f"{CLASS}/dues/{{due_id}}"
CHILD = f"{CLASS}/children/{{child_id}}"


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


def arrange_due_edit(school):
    due = make_due(school)
    return Call(ids={"due_id": due.id}, data=build_due_edit(due, [50_00]))


def arrange_participant(school):
    child_id = school.children[0].id
    ids = {"due_id": make_due(school).id, "child_id": child_id}
    return Call(ids=ids, data={"childIds": [child_id], "amount": 0})


def arrange_child(school):
    return Call(ids={"child_id": school.children[0].id})


def arrange_child_rename(school):
    return Call(ids={"child_id": school.children[0].id}, data={"name": "Antek Bąk"})


def arrange_credit(school):
    child = school.children[0]
    make_payment(school, child, make_due(school), 130_00)
    installment_ids = list_installment_ids(make_due(school))
    return Call(ids={"child_id": child.id}, data={"installmentIds": installment_ids})


def arrange_payment(school):
    payment = make_payment(school, school.children[0], make_due(school), 60_00)
    return Call(ids={"payment_id": payment.id}, data={"version": 1, "note": "", "reason": "Typo"})


def arrange_new_payout(school):
    data = {"kind": "payout", "amount": 10_00, "date": get_day(), "method": "cash"}
    return Call(data={"childId": school.children[0].id, **data})


def arrange_payout(school):
    payout = make_refund(school, school.children[0], 10_00, kind="payout")
    return Call(ids={"refund_id": payout.id}, data={"reason": "Typo"})


def arrange_new_income(school):
    return Call(data={"title": "Fair", "amount": 10_00, "date": get_day()})


def arrange_income(school):
    return Call(ids={"income_id": make_income(school, 10_00).id}, data={"reason": "Typo"})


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
    Row("PUT", DUE, 204, 403, 403, arrange_due_edit),
    Row("DELETE", DUE, 204, 403, 403, arrange_due),
    Row("POST", f"{DUE}/preview", 200, 403, 403, arrange_due_edit),
    Row("POST", f"{DUE}/close", 204, 403, 403, arrange_due),
    Row("POST", f"{DUE}/reopen", 204, 403, 403, arrange_due),
    Row("POST", f"{DUE}/participants", 204, 403, 403, arrange_participant),
    Row("POST", f"{DUE}/participants/{{child_id}}/remove", 204, 403, 403, arrange_participant),
    Row("PUT", f"{DUE}/participants/{{child_id}}/amount", 204, 403, 403, arrange_participant),
    Row("PATCH", CHILD, 204, 403, 403, arrange_child_rename),
    Row("POST", f"{CHILD}/deactivate", 204, 403, 403, arrange_child),
    Row("POST", f"{CHILD}/reactivate", 204, 403, 403, arrange_child),
    Row("GET", f"{CHILD}/account", 200, 200, 403, arrange_child),
    Row("GET", f"{CHILD}/dues", 200, 200, 403, arrange_child),
    Row("GET", f"{CHILD}/payments", 200, 200, 403, arrange_child),
    Row("POST", f"{CHILD}/apply-credit", 204, 403, 403, arrange_credit),
    Row("GET", f"{CLASS}/credits", 200, 200, 403),
    Row("PATCH", f"{CLASS}/payments/{{payment_id}}", 204, 403, 403, arrange_payment),
    Row("POST", f"{CLASS}/payments/{{payment_id}}/void", 204, 403, 403, arrange_payment),
    Row("GET", f"{CLASS}/refunds", 200, 403, 403),
    Row("POST", f"{CLASS}/refunds", 201, 403, 403, arrange_new_payout),
    Row("POST", f"{CLASS}/refunds/{{refund_id}}/void", 204, 403, 403, arrange_payout),
    Row("GET", f"{CLASS}/incomes", 200, 403, 403),
    Row("POST", f"{CLASS}/incomes", 201, 403, 403, arrange_new_income),
    Row("POST", f"{CLASS}/incomes/{{income_id}}/void", 204, 403, 403, arrange_income),
    Row("GET", f"{CLASS}/balance", 200, 403, 403),
    Row("GET", f"{CLASS}/history", 200, 403, 403),
]
