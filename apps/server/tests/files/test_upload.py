import struct
import zlib
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from skarbik.files.models import StoredFile
from tests.client import create_client
from tests.factories import create_school
from tests.files.factories import build_upload, encode_image, encode_pdf, post_file

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def open_stored_image(response, field_name="content"):
    return Image.open(
        getattr(StoredFile.objects.get(id=response.data["file_key"]), field_name).path
    )


def encode_png_with_declared_size(width, height):
    data = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + data[24:29]
    return data[:12] + header + struct.pack(">I", zlib.crc32(header)) + data[33:]


@pytest.mark.parametrize(
    ("data", "expected_mime", "expected_name"),
    [
        (encode_image(), "image/jpeg", "scan.jpg"),
        (encode_image(image_format="PNG"), "image/png", "scan.png"),
        (encode_pdf(), "application/pdf", "scan.pdf"),
    ],
    ids=["jpeg", "png", "pdf"],
)
def test_type_is_detected_by_content(school, data, expected_mime, expected_name):
    attachment = post_file(school.treasurer, data, name="scan.HEIC").json()

    assert (attachment["mime"], attachment["name"]) == (expected_mime, expected_name)


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param(b"<html></html>", "unsupported_file_type", id="html"),
        pytest.param(encode_image(image_format="GIF"), "unsupported_file_type", id="gif"),
        pytest.param(HEIC_HEADER, "heic_not_supported", id="heic"),
        pytest.param(b"", "corrupt_file", id="empty"),
        pytest.param(encode_image()[:-20], "corrupt_file", id="truncated-jpeg"),
        pytest.param(encode_image(image_format="PNG")[:50], "corrupt_file", id="truncated-png"),
        pytest.param(encode_pdf()[:-100], "corrupt_file", id="truncated-pdf"),
        pytest.param(encode_png_with_declared_size(10_000, 5_001), "too_many_pixels", id="50mp"),
        pytest.param(encode_png_with_declared_size(20_000, 20_000), "too_many_pixels", id="400mp"),
        pytest.param(encode_png_with_declared_size(1, 30_001), "too_many_pixels", id="narrow"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(school, tmp_path, data, expected_code):
    response = post_file(school.treasurer, data)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert list(tmp_path.iterdir()) == []


def test_file_of_15_mb_is_accepted(school):
    data = b"%PDF-".ljust(15 * 1024 * 1024 - len(encode_pdf())) + encode_pdf()

    assert post_file(school.treasurer, data).json()["sizeBytes"] == 15_728_640


def test_file_over_15_mb_is_refused_with_the_limit(school):
    response = post_file(school.treasurer, b"%PDF-".ljust(15 * 1024 * 1024 + 1))

    assert response.json()["fields"] == {"file": "A file can be at most 15 MB."}


def test_refusal_is_in_the_language_of_the_request(school):
    body = {"classId": school.id, "file": build_upload(b"text")}

    response = create_client(school.treasurer, language="pl").post("/files", body, "multipart")

    assert response.json()["message"] == "Można dodawać tylko pliki JPG, PNG i PDF."


@pytest.mark.parametrize("field_name", ["content", "thumbnail"])
def test_exif_orientation_6_is_stored_upright(school, field_name):
    image = Image.new("L", (40, 20), 0)
    image.paste(255, (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = post_file(school.treasurer, encode_image(image, exif=exif))

    stored_image = open_stored_image(response, field_name).convert("L")
    assert stored_image.size == (20, 40)
    assert (stored_image.getpixel((10, 4)), stored_image.getpixel((10, 36))) == (255, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("field_name", ["content", "thumbnail"])
def test_location_metadata_is_stripped(school, image_format, field_name):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "Gdansk"
    text = PngImagePlugin.PngInfo()
    text.add_text("Location", "Gdansk")
    data = encode_image(
        None, image_format, exif=exif, xmp=b"Gdansk", comment="Gdansk", pnginfo=text
    )

    post_file(school.treasurer, data)

    assert b"Gdansk" in data
    assert b"Gdansk" not in getattr(StoredFile.objects.get(), field_name).read()


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "1"), ("PNG", "I;16")],
)
def test_thumbnail_of_any_color_mode_is_a_400_pixel_jpeg(school, image_format, mode):
    response = post_file(school.treasurer, encode_image(Image.new(mode, (1200, 600)), image_format))

    thumbnail = open_stored_image(response, "thumbnail")
    assert (thumbnail.format, thumbnail.size) == ("JPEG", (400, 200))


def test_thumbnail_of_transparent_png_is_white(school):
    response = post_file(school.treasurer, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert open_stored_image(response, "thumbnail").getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Paragon żółw.jpeg", "Paragon żółw.jpg"),
        ("Faktura 12:2027?.jpg", "Faktura 12_2027_.jpg"),
        (".jpg", "skarbik.jpg"),
        ("a" * 200, "a" * 116 + ".jpg"),
    ],
)
def test_name_is_made_safe_to_save(school, name, expected_name):
    assert post_file(school.treasurer, name=name).json()["name"] == expected_name


def test_retried_upload_stores_one_file(school, tmp_path):
    file_id = str(uuid4())

    responses = [post_file(school.treasurer, encode_pdf(), id=file_id) for _ in range(2)]

    assert [response.json()["fileKey"] for response in responses] == [file_id, file_id]
    assert [path.name for path in tmp_path.glob("*/*")] == [file_id]


def test_id_of_another_users_upload_is_refused(school):
    file_key = post_file(create_school().treasurer).json()["fileKey"]

    assert post_file(school.treasurer, id=file_key).json()["code"] == "duplicate_id"


def test_teacher_who_may_post_can_upload(school):
    school.update_settings(teacher_can_post=True)

    assert post_file(school.teacher).status_code == 201
