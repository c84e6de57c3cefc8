from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from dev.seed.people import People
from skarbik.board.services import post_announcement, post_comment
from skarbik.classes.models import Membership, SchoolClass

COMMENT_INTERVAL = timedelta(minutes=47)


def add_announcement(
    author: Membership,
    *,
    title: str,
    body: str,
    age: timedelta,
    comments: list[tuple[Membership, str]],
    pinned: bool = False,
) -> None:
    announcement = post_announcement(
        membership=author, id=uuid4(), title=title, body=body, pinned=pinned
    )
    announcement.created_at = timezone.now() - age
    announcement.save(update_fields=["created_at"])
    for index, (commenter, text) in enumerate(comments, 1):
        comment = post_comment(
            membership=commenter, announcement_id=announcement.id, id=uuid4(), body=text
        )
        comment.created_at = announcement.created_at + index * COMMENT_INTERVAL
        comment.save(update_fields=["created_at"])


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
        age=timedelta(days=21),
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
        age=timedelta(days=4),
        comments=[(people.guardians["Jan Wójcik"], "Mamy w domu dwie sztuki, chętnie pożyczymy.")],
    )
    add_announcement(
        people.treasurer,
        title="Stroje na bal",
        body=(
            "Tematem balu są postacie z bajek. Nie trzeba niczego kupować: jeśli macie stroje, "
            "z których dzieci wyrosły, napiszcie w komentarzu."
        ),
        age=timedelta(days=1),
        comments=[
            (people.guardians["Zofia Kowalska"], "Oddamy strój Pippi, rozmiar 128."),
            (people.guardians["Antoni Bąk"], "U nas czeka smok i dwa kapelusze pirackie."),
            (people.guardians["Sofiia Kovalenko"], "Sofiia marzy o Pippi! Odbiorę na zebraniu."),
            (people.teacher, "Dziękuję! Stroje można też zostawiać w sali 21."),
        ],
    )
