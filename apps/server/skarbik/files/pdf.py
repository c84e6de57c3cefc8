"""The font and base styles of every PDF. ReportLab's built-in fonts lack Polish letters."""

from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Manrope-Regular"
BOLD_FONT = "Manrope-Bold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))

TEXT_COLOR = HexColor("#16181d")
MUTED_COLOR = HexColor("#5b616e")
RULE_COLOR = HexColor("#b9bec8")
FILL_COLOR = HexColor("#f1f3f6")

BODY_STYLE = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=TEXT_COLOR
)
BOLD_STYLE = ParagraphStyle("bold", BODY_STYLE, fontName=BOLD_FONT)
AMOUNT_STYLE = ParagraphStyle("amount", BODY_STYLE, alignment=TA_RIGHT)
BOLD_AMOUNT_STYLE = ParagraphStyle("bold_amount", BOLD_STYLE, alignment=TA_RIGHT)
CAPTION_STYLE = ParagraphStyle(
    "caption", BODY_STYLE, fontSize=7.5, leading=10, textColor=MUTED_COLOR
)
HEADING_STYLE = ParagraphStyle("heading", BOLD_STYLE, fontSize=12, leading=16)
TITLE_STYLE = ParagraphStyle("title", BOLD_STYLE, fontSize=18, leading=23)


def build_paragraph(text: str, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    """Return a paragraph that draws `text` literally. `Paragraph` itself parses markup."""
    return Paragraph(escape(text), style)
