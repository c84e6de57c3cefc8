from tests.client import create_client


def accept_invitation(member, invitation, children=()):
    data = {"code": invitation.code, "childIds": [child.id for child in children]}
    return create_client(member).post("/invitations/accept", data)


def get_member_url(member):
    return f"/classes/{member.school_class_id}/members/{member.id}"


def send_role_change(actor, member, role):
    return create_client(actor).patch(get_member_url(member), {"role": role})


def send_removal(actor, member):
    return create_client(actor).delete(get_member_url(member))


def send_leave(member):
    return create_client(member).post(f"/classes/{member.school_class_id}/leave")
