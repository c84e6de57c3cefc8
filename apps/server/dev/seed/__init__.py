from django.db import transaction

from dev.seed.board import seed_board
from dev.seed.dues import seed_dues
from dev.seed.events import seed_events
from dev.seed.expenses import seed_expenses
from dev.seed.handovers import seed_handovers
from dev.seed.notifications import mark_older_notifications_read
from dev.seed.people import seed_people
from skarbik.classes.models import SchoolClass


@transaction.atomic
def seed_once() -> None:
    """Fill an empty database with one fictional class, through the services that the API calls."""
    if SchoolClass.objects.exists():
        return
    people = seed_people()
    seed_dues(people)
    seed_events(people)
    seed_board(people)
    seed_expenses(people)
    seed_handovers(people)
    mark_older_notifications_read()
