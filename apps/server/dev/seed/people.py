from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from anyascii import anyascii

from dev.seed.dates import call_at, get_instant, get_school_year
from skarbik.accounts.models import AuthProvider, User
from skarbik.classes.models import Child, Invitation, Membership, Role
from skarbik.classes.services.classes import create_class
from skarbik.classes.services.invitations import DEFAULT_VALID_DAY_COUNT, create_invitation
from skarbik.workflows.child_links import link_child
from skarbik.workflows.join_class import join_class

PARENT_INVITATION_CODE = "KWTA3HEJ"
CLASS_AGE_DAYS = 112
JOIN_INTERVAL = timedelta(hours=2, minutes=41)

# Each child and their guardian; None is a family that does not use the app.
GUARDIAN_NAMES = {
    "Antoni Bąk": "Tomasz Bąk",
    "Hanna Cieślak": "Beata Zając",
    "Jan Dąbrowski": "Piotr Dąbrowski",
    "Łucja Górska": "Łukasz Górski",
    "Zofia Kowalska": "Ewa Kowalska",
    "Maja Lis": "Marta Lis",
    "Ola Lis": "Marta Lis",
    "Franciszek Nowak": "Anna Nowak",
    "Jan Wójcik": "Iwona Wójcik",
    "Aleksander Mazur": "Karolina Mazur",
    "Alicja Krawczyk": "Paweł Krawczyk",
    "Bartosz Piotrowski": "Monika Piotrowska",
    "Emilia Grabowska": "Joanna Grabowska",
    "Filip Pawłowski": "Marcin Pawłowski",
    "Gabriela Michalska": "Agata Michalska",
    "Ignacy Król": "Dorota Król",
    "Julia Wieczorek": "Michał Wieczorek",
    "Kacper Jabłoński": "Natalia Jabłońska",
    "Laura Wróbel": "Sylwia Wróbel",
    "Leon Majewski": "Adam Majewski",
    "Mikołaj Olszewski": "Renata Olszewska",
    "Nikodem Stępień": "Justyna Stępień",
    "Oliwia Malinowska": None,
    "Pola Jaworska": None,
    "Sofiia Kovalenko": "Olena Kovalenko",
    "Stanisław Adamczyk": None,
    "Szymon Dudek": None,
    "Żaneta Sikora": None,
}

# The subjects of the app's test logins. The fifth login, "newcomer", has no class.
TEST_LOGIN_SUBJECTS = {
    "Anna Nowak": "treasurer",
    "Marta Lis": "twins-parent",
    "Ewa Kowalska": "parent",
    "Barbara Zielińska": "teacher",
}


@dataclass(frozen=True, kw_only=True)
class People:
    treasurer: Membership
    teacher: Membership
    children: dict[str, Child]
    # By the child's name.
    guardians: dict[str, Membership]


def create_user(display_name: str) -> User:
    default_subject = anyascii(display_name).lower().replace(" ", ".")
    subject = TEST_LOGIN_SUBJECTS.get(display_name, default_subject)
    return User.objects.create(
        auth_provider=AuthProvider.GOOGLE,
        provider_subject=subject,
        display_name=display_name,
        email=f"{subject}@example.com",
    )


def seed_people() -> People:
    created_at = get_instant(-CLASS_AGE_DAYS, 18)
    treasurer = call_at(
        created_at,
        create_class,
        user=create_user("Anna Nowak"),
        id=uuid4(),
        school="SP 12 w Gdańsku",
        label="3B",
        school_year=get_school_year(),
        starting_budget=500_00,
        bank_account="61109010140000071219812874",
        account_holder="Anna Nowak",
        children=[{"id": uuid4(), "name": name} for name in GUARDIAN_NAMES],
    )
    children = {child.name: child for child in treasurer.school_class.children.all()}
    call_at(
        created_at + timedelta(minutes=5),
        link_child,
        membership=treasurer,
        child_id=children["Franciszek Nowak"].id,
        membership_id=treasurer.id,
    )

    invitation = call_at(
        created_at,
        create_invitation,
        membership=treasurer,
        id=uuid4(),
        role=Role.PARENT,
        valid_day_count=CLASS_AGE_DAYS + DEFAULT_VALID_DAY_COUNT,
    )
    Invitation.objects.filter(id=invitation.id).update(code=PARENT_INVITATION_CODE)
    members = {"Anna Nowak": treasurer}
    for guardian_name in dict.fromkeys(GUARDIAN_NAMES.values()):
        if guardian_name and guardian_name not in members:
            names = [name for name in children if GUARDIAN_NAMES[name] == guardian_name]
            members[guardian_name] = call_at(
                created_at + len(members) * JOIN_INTERVAL,
                join_class,
                user=create_user(guardian_name),
                code=PARENT_INVITATION_CODE,
                child_ids=[children[name].id for name in names],
            )

    # A second guardian, whose link waits for approval.
    call_at(
        get_instant(-2, 7, 52),
        join_class,
        user=create_user("Robert Cieślak"),
        code=PARENT_INVITATION_CODE,
        child_ids=[children["Hanna Cieślak"].id],
    )
    teacher_code = call_at(
        created_at, create_invitation, membership=treasurer, id=uuid4(), role=Role.TEACHER
    ).code
    teacher = call_at(
        created_at + timedelta(hours=20),
        join_class,
        user=create_user("Barbara Zielińska"),
        code=teacher_code,
    )
    return People(
        treasurer=treasurer,
        teacher=teacher,
        children=children,
        guardians={
            child_name: members[guardian_name]
            for child_name, guardian_name in GUARDIAN_NAMES.items()
            if guardian_name
        },
    )
