from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from skarbik.files.services import set_attachments, upload_file
from tests.client import create_client


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


def encode_pdf():
    return Canvas(BytesIO()).getpdfdata()


def build_upload(data=None, name="receipt.jpg"):
    return SimpleUploadedFile(name, encode_image() if data is None else data)


def post_file(member, data=None, *, name="receipt.jpg", **fields):
    body = {"classId": member.school_class_id, "file": build_upload(data, name), **fields}
    return create_client(member).post("/files", body, "multipart")


def make_file(member, data=None, *, name="receipt.jpg"):
    return upload_file(membership=member, id=uuid4(), file=build_upload(data, name))


def make_attachment(school, owner_type):
    file = make_file(school.treasurer)
    set_attachments(
        membership=school.treasurer, owner_type=owner_type, owner_id=uuid4(), file_keys=[file.id]
    )
    file.refresh_from_db()
    return file


def get_file_status(member, file_key, **query):
    return create_client(member).get(f"/files/{file_key}", query).status_code
