from collections.abc import Callable, Mapping
from uuid import uuid4

from django.core.files.base import ContentFile

from dev.seed.dates import call_at, get_day, get_instant
from dev.seed.documents import draw_invoice, draw_till_receipt
from dev.seed.people import People
from skarbik.expenses.models import ExpenseCategory
from skarbik.expenses.services import record_expense
from skarbik.files.services import upload_file


def add_expense(
    people: People,
    title: str,
    category: ExpenseCategory,
    items: Mapping[str, int],
    *,
    day_offset: int,
    seller: str = "",
    draw_document: Callable[..., "ContentFile[bytes]"] = draw_till_receipt,
    note: str = "",
) -> None:
    """`items` maps each purchase to its amount. With a `seller`, their document is attached."""
    day = get_day(day_offset)
    recorded_at = get_instant(day_offset, 16, 25)
    file_keys = []
    if seller:
        document = draw_document(seller=seller, day=day, items=items)
        file = call_at(
            recorded_at, upload_file, membership=people.treasurer, id=uuid4(), file=document
        )
        file_keys.append(file.id)
    call_at(
        recorded_at,
        record_expense,
        membership=people.treasurer,
        id=uuid4(),
        title=title,
        amount=sum(items.values()),
        date=day,
        category=category,
        note=note,
        file_keys=file_keys,
    )


def seed_expenses(people: People) -> None:
    add_expense(
        people,
        "Materiały plastyczne",
        ExpenseCategory.SUPPLIES,
        {"Bloki techniczne, 28 szt.": 97_72, "Farby plakatowe, 6 szt.": 71_94, "Bibuła": 16_74},
        day_offset=-98,
        seller="Papierniczy Kleks",
    )
    add_expense(
        people,
        "Kwiaty dla wychowawczyni",
        ExpenseCategory.GIFT,
        {"Bukiet": 95_00, "Bilecik": 5_00},
        day_offset=-88,
        seller="Kwiaciarnia Frezja",
    )
    add_expense(
        people,
        "Warsztaty ceramiczne",
        ExpenseCategory.EVENT,
        {"Warsztaty, 28 osób": 280_00},
        day_offset=-67,
        note="Dwie godziny z wypałem prac.",
    )
    add_expense(
        people,
        "Apteczka i woda do sali",
        ExpenseCategory.OTHER,
        {"Apteczka i woda": 47_50},
        day_offset=-52,
    )
    add_expense(
        people,
        "Książki na prezenty klasowe",
        ExpenseCategory.GIFT,
        {"Książki, 28 szt.": 417_20, "Papier ozdobny": 23_96},
        day_offset=-35,
        seller="Księgarnia pod Żurawiem",
    )
    add_expense(
        people,
        "Poczęstunek na spotkanie klasowe",
        ExpenseCategory.EVENT,
        {"Mandarynki": 35_96, "Pierniki": 53_94, "Soki jabłkowe": 38_43},
        day_offset=-22,
        seller="Delikatesy Bursztyn",
    )
    add_expense(
        people,
        "Zaliczka na autokar",
        ExpenseCategory.TRIP,
        {"Przewóz dzieci na zieloną szkołę, zaliczka": 650_00},
        day_offset=-9,
        seller="Przewozy Mewa",
        draw_document=draw_invoice,
        note="Reszta płatna tydzień przed wyjazdem.",
    )
    add_expense(
        people,
        "Papier ksero i markery",
        ExpenseCategory.SUPPLIES,
        {"Papier A4, 2 ryzy": 43_98, "Markery do tablicy": 24_99},
        day_offset=-2,
        seller="Papierniczy Kleks",
    )
