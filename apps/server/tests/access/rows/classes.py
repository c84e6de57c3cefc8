from skarbik.classes.models import ChildLink
from tests.access.row import Call, Row
from tests.factories import BANK_ACCOUNT, make_invitation

CLASS = "classes/{class_id}"


def arrange_new_class(school):
    return Call(
        data={
            "school": "SP 1",
            "label": "1A",
            "schoolYear": "2026/27",
            "startingBudget": 0,
            "bankAccount": BANK_ACCOUNT,
            "accountHolder": "Anna Nowak",
        }
    )


def arrange_class_update(school):
    return Call(data={"version": 1, "label": "3C"})


def arrange_new_link(school):
    return Call(data={"childId": school.children[1].id, "membershipId": school.parent.id})


def arrange_link(school):
    link = ChildLink.objects.create(
        membership=school.parent, child=school.children[1], approved=False
    )
    return Call(ids={"link_id": link.id})


def arrange_new_invitation(school):
    return Call(data={"role": "parent"})


def arrange_invitation(school):
    return Call(ids={"invitation_id": make_invitation(school).id})


def arrange_code(school):
    return Call(data={"code": make_invitation(school).code})


def arrange_member(school):
    return Call(ids={"membership_id": school.parent.id}, data={"role": "teacher"})


ROWS = [
    Row("GET", "classes", 200, 200, 200, outsider=200),
    Row("POST", "classes", 201, 201, 201, arrange_new_class, outsider=201),
    Row("PATCH", CLASS, 204, 403, 403, arrange_class_update),
    Row("DELETE", CLASS, 204, 403, 403),
    Row("GET", f"{CLASS}/members", 200, 403, 403),
    Row("PATCH", f"{CLASS}/members/{{membership_id}}", 204, 403, 403, arrange_member),
    Row("DELETE", f"{CLASS}/members/{{membership_id}}", 204, 403, 403, arrange_member),
    Row("POST", f"{CLASS}/leave", 409, 204, 204),
    Row("GET", f"{CLASS}/dashboard", 200, 200, 200),
    Row("POST", f"{CLASS}/child-links", 204, 403, 403, arrange_new_link),
    Row("DELETE", f"{CLASS}/child-links/{{link_id}}", 204, 403, 403, arrange_link),
    Row("POST", f"{CLASS}/child-links/{{link_id}}/approve", 204, 403, 403, arrange_link),
    Row("GET", f"{CLASS}/invitations", 200, 403, 403),
    Row("POST", f"{CLASS}/invitations", 201, 403, 403, arrange_new_invitation),
    Row("DELETE", f"{CLASS}/invitations/{{invitation_id}}", 204, 403, 403, arrange_invitation),
    Row("POST", "invitations/preview", 200, 200, 200, arrange_code, outsider=200),
    Row("POST", "invitations/accept", 201, 201, 201, arrange_code, outsider=201),
]
