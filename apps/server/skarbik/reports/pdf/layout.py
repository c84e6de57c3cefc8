"""The page frame, figure tiles and tables that every report is built from."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _
from reportlab.lib.colors import HexColor, white
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Spacer, Table

from skarbik.common.money import format_amount
from skarbik.files import pdf
from skarbik.files.pdf import build_paragraph
from skarbik.reports.text import format_date

BRAND_HEX = "0F7B53"
BRAND_COLOR = HexColor(f"#{BRAND_HEX}")
TINT_COLOR = HexColor("#e9f5ef")
LINE_COLOR = HexColor("#dfe5e2")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 18 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

OVERLINE_STYLE = ParagraphStyle("overline", pdf.BOLD_STYLE, textColor=BRAND_COLOR, spaceAfter=3)
TITLE_STYLE = ParagraphStyle("report_title", pdf.TITLE_STYLE, fontSize=22, leading=29)
SUBTITLE_STYLE = ParagraphStyle("subtitle", pdf.BODY_STYLE, textColor=pdf.MUTED_COLOR)
FIGURE_STYLE = ParagraphStyle("figure", pdf.HEADING_STYLE, fontSize=12.5, leading=18)
HEADER_STYLE = ParagraphStyle("header", pdf.BOLD_STYLE, textColor=BRAND_COLOR)
AMOUNT_HEADER_STYLE = ParagraphStyle("amount_header", HEADER_STYLE, alignment=TA_RIGHT)
INVERSE_CAPTION_STYLE = ParagraphStyle("inverse_caption", pdf.CAPTION_STYLE, textColor=white)
INVERSE_FIGURE_STYLE = ParagraphStyle("inverse_figure", FIGURE_STYLE, textColor=white)

# An int is an amount in grosze.
TableRow = Sequence[str | int]


def render_document(*, overline: str, title: str, subtitle: str, body: list[Flowable]) -> bytes:
    footer = _("Skarbik · generated on %(date)s") % {"date": format_date(timezone.localdate())}

    def draw_page_frame(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.setFillColor(BRAND_COLOR)
        canvas.rect(0, PAGE_HEIGHT - 4 * mm, PAGE_WIDTH, 4 * mm, stroke=0, fill=1)
        canvas.setFillColor(pdf.MUTED_COLOR)
        canvas.setFont(pdf.REGULAR_FONT, 7.5)
        canvas.drawString(MARGIN, 10 * mm, footer)
        page_label = _("Page %(number)d") % {"number": canvas.getPageNumber()}
        canvas.drawRightString(PAGE_WIDTH - MARGIN, 10 * mm, f"{title} · {page_label}")

    frame = Frame(
        MARGIN, MARGIN, CONTENT_WIDTH, PAGE_HEIGHT - 2 * MARGIN, leftPadding=0, rightPadding=0
    )
    template = PageTemplate(frames=[frame], onPage=draw_page_frame)
    output = BytesIO()
    BaseDocTemplate(output, pagesize=A4, pageTemplates=[template], title=title).build(
        [
            build_paragraph(overline, OVERLINE_STYLE),
            build_paragraph(title, TITLE_STYLE),
            build_paragraph(subtitle, SUBTITLE_STYLE),
            Spacer(0, 7 * mm),
            *body,
        ]
    )
    return output.getvalue()


def describe_class(school: str, label: str) -> str:
    return _("%(school)s · class %(label)s") % {"school": school, "label": label}


def build_figures(amounts_by_caption: dict[str, int]) -> Table:
    """Return a row of tiles, the last of them highlighted."""
    styles = [(pdf.CAPTION_STYLE, FIGURE_STYLE)] * (len(amounts_by_caption) - 1)
    styles.append((INVERSE_CAPTION_STYLE, INVERSE_FIGURE_STYLE))
    tiles = [
        [build_paragraph(caption, caption_style), build_paragraph(format_amount(amount), style)]
        for (caption, amount), (caption_style, style) in zip(
            amounts_by_caption.items(), styles, strict=True
        )
    ]
    commands: list[Any] = [
        ("BACKGROUND", (0, 0), (-2, 0), TINT_COLOR),
        ("BACKGROUND", (-1, 0), (-1, 0), BRAND_COLOR),
        ("ROUNDEDCORNERS", [8, 8, 8, 8]),
        ("LEFTPADDING", (0, 0), (-1, -1), 11),
        ("TOPPADDING", (0, 0), (-1, -1), 12),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 11),
    ]
    return Table([tiles], colWidths=CONTENT_WIDTH / len(tiles), style=commands)


def build_table(
    headers: Sequence[str], rows: Sequence[TableRow], *, total: TableRow, widths: Sequence[float]
) -> Table:
    """Return a table whose header repeats on each page. `widths` omits the first column."""
    header_cells: list[Flowable] = [
        build_paragraph(header, AMOUNT_HEADER_STYLE if isinstance(value, int) else HEADER_STYLE)
        for header, value in zip(headers, total, strict=True)
    ]
    cells = [
        header_cells,
        *(build_cells(row, pdf.BODY_STYLE, pdf.AMOUNT_STYLE) for row in rows),
        build_cells(total, pdf.BOLD_STYLE, pdf.BOLD_AMOUNT_STYLE),
    ]
    commands: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LINEBELOW", (0, 1), (-1, -2), 0.5, LINE_COLOR),
        ("LINEBELOW", (0, 0), (-1, 0), 1, BRAND_COLOR),
        ("BACKGROUND", (0, -1), (-1, -1), TINT_COLOR),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
        ("NOSPLIT", (0, -2), (-1, -1)),
    ]
    column_widths = [CONTENT_WIDTH - sum(widths), *widths]
    return Table(cells, colWidths=column_widths, style=commands, repeatRows=1, spaceBefore=8 * mm)


def build_cells(
    row: TableRow, text_style: ParagraphStyle, amount_style: ParagraphStyle
) -> list[Flowable]:
    return [
        build_paragraph(format_amount(value), amount_style)
        if isinstance(value, int)
        else build_paragraph(value, text_style)
        for value in row
    ]
