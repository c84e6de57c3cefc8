from django.db import transaction

from dev.seed.dues import seed_dues
from dev.seed.people import seed_people
from skarbik.classes.models import SchoolClass


@transaction.atomic
def seed_once() -> None:
    """Fill an empty database with one fictional class, through the services that the API calls."""
    if SchoolClass.objects.exists():
        return
    people = seed_people()
    seed_dues(people)
