from uuid import uuid4

from skarbik.board.services import post_announcement, post_comment


def make_announcement(author, *, title="Costumes", **values):
    return post_announcement(membership=author, id=uuid4(), title=title, body="Details", **values)


def make_comment(author, announcement, *, body="Thanks"):
    return post_comment(membership=author, announcement_id=announcement.id, id=uuid4(), body=body)
