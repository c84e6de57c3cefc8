from tests.access.row import Call, Row
from tests.board.factories import make_announcement, make_comment

ANNOUNCEMENTS = "classes/{class_id}/announcements"
ANNOUNCEMENT = f"{ANNOUNCEMENTS}/{{announcement_id}}"
COMMENT = "classes/{class_id}/comments/{comment_id}"

BODY = {"title": "Costumes", "body": "Details", "version": 1, "pinned": True, "fileKeys": []}


def arrange_new_announcement(school):
    return Call(data=BODY)


def arrange_announcement(school):
    return Call(ids={"announcement_id": make_announcement(school.treasurer).id}, data=BODY)


def arrange_parents_comment(school):
    comment = make_comment(school.parent, make_announcement(school.treasurer))
    return Call(ids={"comment_id": comment.id}, data=BODY)


ROWS = [
    Row("GET", ANNOUNCEMENTS, 200, 200, 200),
    Row("POST", ANNOUNCEMENTS, 201, 403, 403, arrange_new_announcement),
    Row("GET", ANNOUNCEMENT, 200, 200, 200, arrange_announcement),
    Row("PUT", ANNOUNCEMENT, 204, 403, 403, arrange_announcement),
    Row("DELETE", ANNOUNCEMENT, 204, 403, 403, arrange_announcement),
    Row("PUT", f"{ANNOUNCEMENT}/pin", 204, 403, 403, arrange_announcement),
    Row("GET", f"{ANNOUNCEMENT}/comments", 200, 200, 200, arrange_announcement),
    Row("POST", f"{ANNOUNCEMENT}/comments", 201, 201, 201, arrange_announcement),
    Row("PUT", COMMENT, 403, 204, 403, arrange_parents_comment),
    Row("DELETE", COMMENT, 204, 204, 403, arrange_parents_comment),
]
