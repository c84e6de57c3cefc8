"""Draws the fictional till receipts and the invoice that seeded expenses carry."""

from collections.abc import Mapping
from datetime import date
from io import BytesIO

from django.core.files.base import ContentFile
from django.utils import translation
from PIL import Image, ImageDraw, ImageFilter, ImageFont
from reportlab.platypus import SimpleDocTemplate, Spacer, Table

from skarbik.common.money import format_amount
from skarbik.files import pdf

PHOTO_SIZE = (900, 1200)
PAPER_SIZE = (620, 1000)
PAPER_MARGIN = 44
LINE_HEIGHT = 52
INK_COLOR = "#2b2b2e"
DESK_COLOR = "#8a7460"


def load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(pdf.FONT_DIRECTORY / f"{name}.ttf", size)


@translation.override("pl")
def draw_till_receipt(*, seller: str, day: date, items: Mapping[str, int]) -> "ContentFile[bytes]":
    paper = Image.new("RGBA", PAPER_SIZE, "#fbfaf5")
    draw = ImageDraw.Draw(paper)
    regular, bold = load_font(pdf.REGULAR_FONT, 27), load_font(pdf.BOLD_FONT, 34)
    left, center, right = PAPER_MARGIN, paper.width // 2, paper.width - PAPER_MARGIN

    draw.text((center, 70), seller, INK_COLOR, bold, anchor="mt")
    draw.text((center, 125), f"Gdańsk, {day:%d.%m.%Y}", INK_COLOR, regular, anchor="mt")
    draw.text((center, 215), "PARAGON FISKALNY", INK_COLOR, bold, anchor="mt")
    top = 310
    for name, amount in items.items():
        draw.text((left, top), name, INK_COLOR, regular)
        draw.text((right, top), format_amount(amount), INK_COLOR, regular, anchor="ra")
        top += LINE_HEIGHT
    draw.line((left, top + 20, right, top + 20), INK_COLOR, width=2)
    draw.text((left, top + 45), "SUMA", INK_COLOR, bold)
    draw.text((right, top + 45), format_amount(sum(items.values())), INK_COLOR, bold, anchor="ra")
    draw.text((center, 880), "Dziękujemy za zakupy", INK_COLOR, regular, anchor="mt")

    tilted_paper = paper.rotate(day.day % 7 - 3, Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", PHOTO_SIZE, DESK_COLOR)
    position = ((photo.width - tilted_paper.width) // 2, (photo.height - tilted_paper.height) // 2)
    photo.paste(tilted_paper, position, tilted_paper)
    output = BytesIO()
    photo.filter(ImageFilter.GaussianBlur(0.5)).save(output, "JPEG")
    return ContentFile(output.getvalue(), name=f"Paragon {day}.jpg")


@translation.override("pl")
def draw_invoice(*, seller: str, day: date, items: Mapping[str, int]) -> "ContentFile[bytes]":
    rows = [
        [pdf.build_paragraph(name), pdf.build_paragraph(format_amount(amount), pdf.AMOUNT_STYLE)]
        for name, amount in items.items()
    ]
    total_row = [
        pdf.build_paragraph("Razem do zapłaty", pdf.BOLD_STYLE),
        pdf.build_paragraph(format_amount(sum(items.values())), pdf.BOLD_AMOUNT_STYLE),
    ]
    output = BytesIO()
    SimpleDocTemplate(output, title="Faktura").build(
        [
            pdf.build_paragraph(f"Faktura nr 17/{day:%m/%Y}", pdf.TITLE_STYLE),
            pdf.build_paragraph(f"Gdańsk, {day:%d.%m.%Y}", pdf.CAPTION_STYLE),
            Spacer(0, 18),
            pdf.build_paragraph(f"Sprzedawca: {seller}"),
            pdf.build_paragraph("Nabywca: Rada Rodziców, SP 12 w Gdańsku"),
            Spacer(0, 18),
            Table(
                [*rows, total_row],
                colWidths=["75%", "25%"],
                style=[("GRID", (0, 0), (-1, -1), 0.5, pdf.RULE_COLOR)],
            ),
        ]
    )
    return ContentFile(output.getvalue(), name=f"Faktura {day}.pdf")
