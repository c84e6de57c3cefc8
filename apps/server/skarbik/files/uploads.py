"""Checks an upload by its content. Its name and declared type are not trusted."""

import re
import struct
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from django.core.files.base import File
from django.utils.translation import gettext as _
from PIL import Image, ImageOps

from skarbik.common.body_limit import MAX_FILE_SIZE, MEGABYTE
from skarbik.common.errors import InvalidInputError
from skarbik.files.models import FILE_NAME_MAX_LENGTH, MimeType

MAX_MEGAPIXELS = 50
# Pillow needs memory for each row too, so a narrow image can exhaust it with few pixels.
MAX_SIDE_LENGTH = 30_000
JPEG_QUALITY = 88
THUMBNAIL_SIZE = (400, 400)
THUMBNAIL_QUALITY = 75
# PDF readers look for the end marker within this many final bytes.
PDF_TRAILER_SIZE = 1024

SIGNATURES = {
    MimeType.JPEG: b"\xff\xd8\xff",
    MimeType.PNG: b"\x89PNG\r\n\x1a\n",
    MimeType.PDF: b"%PDF-",
}
HEIC_SIGNATURE = re.compile(rb".{4}ftyp(heic|heix|hevc|heim|heis|mif1|msf1)", re.DOTALL)
EXTENSIONS = {MimeType.JPEG: ".jpg", MimeType.PNG: ".png", MimeType.PDF: ".pdf"}
# Of an image's metadata, only these keys change how it looks.
RETAINED_IMAGE_INFO = ("icc_profile", "transparency")

# An image at MAX_MEGAPIXELS takes 200 MB for each copy, so a process decodes one at a time.
# It uses one thread, because the allocator keeps freed memory in each thread's own arena.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


@dataclass(frozen=True, kw_only=True)
class FileContent:
    mime: MimeType
    data: bytes
    thumbnail: bytes | None = None


class InvalidFileError(InvalidInputError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


class CorruptFileError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("corrupt_file", _("This file is damaged or incomplete. Choose another."))


class TooManyPixelsError(InvalidFileError):
    def __init__(self) -> None:
        message = _("A photo can have at most %(limit)d megapixels.") % {"limit": MAX_MEGAPIXELS}
        super().__init__("too_many_pixels", message)


def sanitize_upload(file: "File[bytes]") -> FileContent:
    """Return what to store for `file`, or raise an `InvalidFileError` that names the cause."""
    if file.size > MAX_FILE_SIZE:
        message = _("A file can be at most %(limit)d MB.") % {"limit": MAX_FILE_SIZE // MEGABYTE}
        raise InvalidFileError("file_too_large", message)
    data = file.read()
    if not data:
        raise CorruptFileError

    mime = detect_mime(data)
    if mime == MimeType.PDF:
        if not re.search(rb"startxref\s+\d+\s+%%EOF", data[-PDF_TRAILER_SIZE:]):
            raise CorruptFileError
        return FileContent(mime=mime, data=data)

    try:
        return image_executor.submit(sanitize_image, open_image(data, mime), mime).result()
    except Image.DecompressionBombError:
        raise TooManyPixelsError from None
    except (OSError, SyntaxError, TypeError, ValueError, struct.error):
        raise CorruptFileError from None


def detect_mime(data: bytes) -> MimeType:
    for mime, signature in SIGNATURES.items():
        if data.startswith(signature):
            return mime
    if HEIC_SIGNATURE.match(data):
        message = _("HEIC photos are not supported. Save this one as JPG and add it again.")
        raise InvalidFileError("heic_not_supported", message)
    raise InvalidFileError("unsupported_file_type", _("Only JPG, PNG and PDF files can be added."))


def open_image(data: bytes, mime: MimeType) -> Image.Image:
    """Read only the header of `data`, so that an oversize image is refused without decoding."""
    image = Image.open(BytesIO(data), formats=[mime.name])
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError
    if max(image.size) > MAX_SIDE_LENGTH:
        message = _("A photo can be at most %(limit)d pixels wide or tall.")
        raise InvalidFileError("too_many_pixels", message % {"limit": MAX_SIDE_LENGTH})
    return image


def sanitize_image(image: Image.Image, mime: MimeType) -> FileContent:
    """Encode `image` again: upright, and without EXIF, XMP or comments."""
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {key: image.info[key] for key in RETAINED_IMAGE_INFO if key in image.info}
    encoded_image = encode_image(image, mime, quality=JPEG_QUALITY)
    return FileContent(mime=mime, data=encoded_image, thumbnail=build_thumbnail(image))


def encode_image(image: Image.Image, mime: MimeType, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, mime.name, quality=quality, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def build_thumbnail(image: Image.Image) -> bytes:
    """Return a small JPEG of `image`, with transparent areas white, and close `image`."""
    foreground = image.convert("RGBA" if image.has_transparency_data else "RGB")
    # Resizing makes another full-size copy, so the original's pixels are released first.
    image.close()
    foreground.thumbnail(THUMBNAIL_SIZE)
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground.convert("RGBA"))
    return encode_image(thumbnail, MimeType.JPEG, quality=THUMBNAIL_QUALITY)


def build_file_name(uploaded_name: str, mime: MimeType) -> str:
    """Return `uploaded_name` as a name that any device can save, with the extension of `mime`."""
    stem = re.sub(r"\.(jpe?g|png|pdf|hei[cf])$", "", uploaded_name, flags=re.IGNORECASE)
    stem = re.sub(r"[^\w ,.()+-]", "_", unicodedata.normalize("NFC", stem)).strip(" .")
    extension = EXTENSIONS[mime]
    return (stem or "skarbik")[: FILE_NAME_MAX_LENGTH - len(extension)] + extension
