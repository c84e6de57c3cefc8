from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.dates import call_at, get_instant
from dev.seed.people import People
from skarbik.board.services import post_announcement, post_comment
from skarbik.classes.models import Membership, SchoolClass

COMMENT_INTERVAL = timedelta(minutes=47)


def add_announcement(
    author: Membership,
    *,
    title: str,
    body: str,
    posted_at: datetime,
    comments: list[tuple[Membership, str]],
    pinned: bool = False,
) -> None:
    announcement = call_at(
        posted_at,
        post_announcement,
        membership=author,
        id=uuid4(),
        title=title,
        body=body,
        pinned=pinned,
    )
    for index, (commenter, text) in enumerate(comments, 1):
        call_at(
            posted_at + index * COMMENT_INTERVAL,
            post_comment,
            membership=commenter,
            announcement_id=announcement.id,
            id=uuid4(),
            body=text,
        )


def seed_board(people: People) -> None:
    SchoolClass.objects.filter(id=people.teacher.school_class_id).update(teacher_can_post=True)
    add_announcement(
        people.treasurer,
        title="Jak płacić składki",
        body=(
            "Najwygodniej przelewem: wybierzcie raty w aplikacji, skopiujcie dane albo użyjcie "
            "kodu QR, a po przelewie zgłoście wpłatę.\n\n"
            "Gotówkę przyjmuję na zebraniach i zawsze wystawiam pokwitowanie."
        ),
        posted_at=get_instant(-21, 19, 12),
        pinned=True,
        comments=[
            (people.guardians["Maja Lis"], "Czy za bliźniaczki można zapłacić jednym przelewem?"),
            (people.treasurer, "Tak, wystarczy zaznaczyć raty obu dziewczynek."),
        ],
    )
    add_announcement(
        people.teacher,
        title="Lektura na przyszły miesiąc",
        body=(
            "Będziemy omawiać „Dzieci z Bullerbyn”. W szkolnej bibliotece jest 15 egzemplarzy, "
            "więc zachęcam do wymieniania się książkami."
        ),
        posted_at=get_instant(-4, 14, 35),
        comments=[(people.guardians["Jan Wójcik"], "Mamy w domu dwie sztuki, chętnie pożyczymy.")],
    )
    add_announcement(
        people.treasurer,
        title="Stroje na bal",
        body=(
            "Tematem balu są postacie z bajek. Nie trzeba niczego kupować: jeśli macie stroje, "
            "z których dzieci wyrosły, napiszcie w komentarzu."
        ),
        posted_at=get_instant(-1, 17, 48),
        comments=[
            (people.guardians["Zofia Kowalska"], "Oddamy strój Pippi, rozmiar 128."),
            (people.guardians["Antoni Bąk"], "U nas czeka smok i dwa kapelusze pirackie."),
            (people.guardians["Sofiia Kovalenko"], "Sofiia marzy o Pippi! Odbiorę na zebraniu."),
            (people.teacher, "Dziękuję! Stroje można też zostawiać w sali 21."),
        ],
    )
