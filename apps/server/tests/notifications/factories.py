from uuid import uuid4

from django.core.files.base import ContentFile

from skarbik.classes.models import Membership
from skarbik.files.models import StoredFile
from skarbik.notifications.services import notify_members
from tests.client import create_client


def notify_parent(school, kind="announcement_posted", **parameters):
    notify_members(
        actor=school.treasurer,
        recipients=Membership.objects.filter(id=school.parent.id),
        kind=kind,
        record_id=uuid4(),
        parameters=parameters or {"title": "Hello"},
    )


def register_device(member, *, token="device", platform="ios"):
    """Return a client signed in on a device with a push token."""
    client = create_client(member)
    assert client.put("/me/push-token", {"token": token, "platform": platform}).status_code == 204
    return client


def set_preference(member, group, **channels):
    response = create_client(member).patch(
        "/me/notification-preferences", {"group": group, **channels}
    )
    assert response.status_code == 204


def set_language(member, language):
    member.user.language = language
    member.user.save()


def make_stored_pdf(school):
    return StoredFile.objects.create(
        school_class_id=school.id,
        name="receipt.pdf",
        mime="application/pdf",
        size_bytes=8,
        content=ContentFile(b"%PDF-1.4", name="receipt.pdf"),
    )
