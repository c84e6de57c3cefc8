from tests.access.row import Call, Row
from tests.access.rows.classes import CLASS
from tests.factories import make_due, make_invitation


def arrange_parent_notification(school):
    make_due(school)
    return Call(ids={"notification_id": school.parent.user.notifications.get().id})


def arrange_preference(school):
    return Call(data={"group": "dues", "mail": True})


def arrange_push_token(school):
    return Call(data={"token": "device", "platform": "ios"})


def arrange_due(school):
    return Call(ids={"due_id": make_due(school).id})


def arrange_mail(school):
    return Call(
        ids={"invitation_id": make_invitation(school).id}, data={"address": "a@example.com"}
    )


ROWS = [
    Row("GET", "notifications", 200, 200, 200, outsider=200),
    Row("GET", "notifications/unread-count", 200, 200, 200, outsider=200),
    Row("POST", "notifications/read-all", 204, 204, 204, outsider=204),
    Row("POST", "notifications/{notification_id}/read", 404, 204, 404, arrange_parent_notification),
    Row("GET", "me/notification-preferences", 200, 200, 200, outsider=200),
    Row("PATCH", "me/notification-preferences", 204, 204, 204, arrange_preference, outsider=204),
    Row("PUT", "me/push-token", 204, 204, 204, arrange_push_token, outsider=204),
    Row("POST", f"{CLASS}/dues/{{due_id}}/remind", 200, 403, 403, arrange_due),
    Row("POST", f"{CLASS}/invitations/{{invitation_id}}/mail", 204, 403, 403, arrange_mail),
]
