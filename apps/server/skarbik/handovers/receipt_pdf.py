"""Draws a handover as a Polish "KP" (Kasa Przyjmie) cash receipt, on landscape A5."""

from io import BytesIO
from typing import Any

from django.utils import translation
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import A5, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    KeepTogether,
    SimpleDocTemplate,
    Spacer,
    Table,
)

from skarbik.common.money import format_amount
from skarbik.files.pdf import (
    AMOUNT_STYLE,
    BOLD_AMOUNT_STYLE,
    BOLD_STYLE,
    CAPTION_STYLE,
    FILL_COLOR,
    HEADING_STYLE,
    MUTED_COLOR,
    REGULAR_FONT,
    RULE_COLOR,
    TITLE_STYLE,
    build_paragraph,
)
from skarbik.handovers.models import CashHandover, ReceiptLine
from skarbik.handovers.receipt_text import DELETED_ACCOUNT_NAME, spell_amount

PAGE_SIZE = landscape(A5)
MARGIN = 8 * mm
SECTION_GAP = 3 * mm
SIGNATURE_HEIGHT = 16 * mm
DATE_FORMAT = "%d.%m.%Y"

CENTERED_TITLE_STYLE = ParagraphStyle("centered_title", TITLE_STYLE, alignment=TA_CENTER)
CENTERED_HEADING_STYLE = ParagraphStyle("centered_heading", HEADING_STYLE, alignment=TA_CENTER)
CENTERED_CAPTION_STYLE = ParagraphStyle("centered_caption", CAPTION_STYLE, alignment=TA_CENTER)
AMOUNT_CAPTION_STYLE = ParagraphStyle("amount_caption", CAPTION_STYLE, alignment=TA_RIGHT)
FORM_COMMANDS: list[Any] = [
    ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("GRID", (0, 0), (-1, -1), 0.5, RULE_COLOR),
    ("BOX", (0, 0), (-1, -1), 0.75, MUTED_COLOR),
]


def render_receipt(handover: CashHandover) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=PAGE_SIZE,
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN + SECTION_GAP,
        title=f"Dowód wpłaty {handover.receipt_number}",
        author=handover.school_class.school,
        creator="Skarbik",
        lang="pl",
        initialFontName=REGULAR_FONT,
    )
    with translation.override("pl"):
        sections = [
            build_header(handover),
            Spacer(0, SECTION_GAP),
            build_parties(handover),
            Spacer(0, SECTION_GAP),
            build_line_table(handover.receipt_lines),
            KeepTogether([build_total(handover), build_signatures()]),
        ]
    document.build(sections, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()


def draw_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
    """Repeat the number on each page, since a long receipt has several."""
    canvas.setFont(REGULAR_FONT, CAPTION_STYLE.fontSize)
    canvas.setFillColor(MUTED_COLOR)
    footer = f"{document.title} · wystawiono w aplikacji Skarbik · strona {canvas.getPageNumber()}"
    canvas.drawCentredString(PAGE_SIZE[0] / 2, MARGIN, footer)


def build_field(label: str, value: str) -> list[Flowable]:
    return [build_paragraph(label, CAPTION_STYLE), build_paragraph(value, BOLD_STYLE)]


def build_header(handover: CashHandover) -> Table:
    assert handover.receipt_date is not None
    school_class = handover.school_class
    issuer = [
        *build_field("Wystawca", f"Fundusz klasy {school_class.label}"),
        build_paragraph(school_class.school),
        build_paragraph(f"Rok szkolny {school_class.school_year}", CAPTION_STYLE),
    ]
    title = [
        build_paragraph("Dowód wpłaty KP", CENTERED_TITLE_STYLE),
        build_paragraph(f"Nr {handover.receipt_number}", CENTERED_HEADING_STYLE),
        build_paragraph("Kasa przyjmie", CENTERED_CAPTION_STYLE),
    ]
    dates = [
        *build_field("Data wpłaty", handover.date.strftime(DATE_FORMAT)),
        *build_field("Data wystawienia", handover.receipt_date.strftime(DATE_FORMAT)),
    ]
    style = [
        *FORM_COMMANDS,
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("TOPPADDING", (0, 0), (-1, -1), 2 * mm),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 2 * mm),
        ("BACKGROUND", (1, 0), (1, 0), FILL_COLOR),
    ]
    return Table([[issuer, title, dates]], colWidths=["36%", "45%", "19%"], style=style)


def build_parties(handover: CashHandover) -> Table:
    giver = build_field("Od kogo", handover.giver_name or DELETED_ACCOUNT_NAME)
    receiver = build_field(
        "Gotówkę przyjmuje", handover.receiver.display_name or DELETED_ACCOUNT_NAME
    )
    return Table([[giver, receiver]], colWidths=["50%", "50%"], style=FORM_COMMANDS)


def build_line_table(lines: list[ReceiptLine]) -> Table:
    header = [
        *(build_paragraph(label, CAPTION_STYLE) for label in ("Lp.", "Za co", "Dziecko")),
        build_paragraph("Kwota", AMOUNT_CAPTION_STYLE),
    ]
    rows = [
        [
            build_paragraph(f"{number}."),
            build_paragraph(line["description"]),
            build_paragraph(line["child_name"]),
            build_paragraph(format_amount(line["amount"]), AMOUNT_STYLE),
        ]
        for number, line in enumerate(lines, start=1)
    ]
    style = [*FORM_COMMANDS, ("BACKGROUND", (0, 0), (-1, 0), FILL_COLOR)]
    return Table([header, *rows], colWidths=["6%", "46%", "29%", "19%"], style=style, repeatRows=1)


def build_total(handover: CashHandover) -> Table:
    words = build_field("Słownie", spell_amount(handover.amount))
    total = [
        build_paragraph("Razem", AMOUNT_CAPTION_STYLE),
        build_paragraph(format_amount(handover.amount), BOLD_AMOUNT_STYLE),
    ]
    style = [*FORM_COMMANDS, ("BACKGROUND", (1, 0), (1, 0), FILL_COLOR)]
    return Table([[words, total]], colWidths=["81%", "19%"], style=style)


def build_signatures() -> Table:
    giver = build_paragraph("Osoba wpłacająca (podpis)", CENTERED_CAPTION_STYLE)
    receiver = build_paragraph("Kwituję odbiór powyższej kwoty (podpis)", CENTERED_CAPTION_STYLE)
    style: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("LINEABOVE", (0, 1), (0, 1), 0.5, MUTED_COLOR),
        ("LINEABOVE", (2, 1), (2, 1), 0.5, MUTED_COLOR),
    ]
    return Table(
        [["", "", ""], [giver, "", receiver]],
        colWidths=["40%", "20%", "40%"],
        rowHeights=[SIGNATURE_HEIGHT, None],
        style=style,
        spaceBefore=SECTION_GAP,
    )
