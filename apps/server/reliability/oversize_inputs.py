"""Builds inputs that are large, or small to send and large to process."""

import struct
import zipfile
import zlib
from collections.abc import Iterable
from io import BytesIO
from itertools import repeat

from openpyxl import Workbook
from PIL import ExifTags, Image

PNG_RGBA_COLOR_TYPE = 6
EXIF_ROTATED_90 = 6


def build_pdf(size: int) -> bytes:
    """Return `size` bytes that pass the upload's check of a PDF's start and end."""
    trailer = b"\nstartxref\n0\n%%EOF"
    return b"%PDF-1.4\n".ljust(size - len(trailer)) + trailer


def build_png_chunk(kind: bytes, data: bytes) -> bytes:
    return struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))


def build_png(width: int, height: int) -> bytes:
    """Return a transparent image, without ever holding its pixels."""
    compressor = zlib.compressobj()
    row = bytes(1 + 4 * width)
    rows_per_block = min(height, 1000)
    blocks = [compressor.compress(row * rows_per_block) for _ in range(height // rows_per_block)]
    header = struct.pack(">IIBBBBB", width, height, 8, PNG_RGBA_COLOR_TYPE, 0, 0, 0)
    return (
        b"\x89PNG\r\n\x1a\n"
        + build_png_chunk(b"IHDR", header)
        + build_png_chunk(b"IDAT", b"".join(blocks) + compressor.flush())
        + build_png_chunk(b"IEND", b"")
    )


def build_rotated_jpeg(width: int, height: int) -> bytes:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATED_90
    output = BytesIO()
    Image.new("RGB", (width, height)).save(output, "JPEG", exif=exif)
    return output.getvalue()


def build_xlsx(sheet_parts: Iterable[bytes]) -> bytes:
    """Return a workbook whose sheet's XML is `sheet_parts`, joined."""
    template, output = BytesIO(), BytesIO()
    Workbook().save(template)
    with (
        zipfile.ZipFile(template) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            with target.open(name, "w") as part:
                part.writelines(sheet_parts if "worksheets/" in name else [source.read(name)])
    return output.getvalue()


def build_sheet(row: bytes, *, row_count: int) -> list[bytes]:
    namespace = b"http://schemas.openxmlformats.org/spreadsheetml/2006/main"
    start = b'<worksheet xmlns="%s"><sheetData>' % namespace
    return [start, *repeat(row, row_count), b"</sheetData></worksheet>"]


def build_csv(*, row_count: int) -> bytes:
    header = "Data operacji;Nadawca;Tytuł;Kwota\n"
    return (header + "2027-01-04;EWA KOWALSKA;D1 Zofia;60,00\n" * row_count).encode()
