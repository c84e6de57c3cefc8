from uuid import uuid4

from django.utils import timezone

from skarbik.events.models import Event, EventType
from skarbik.expenses.services import record_expense
from tests.factories import get_day


def build_expense_input(**values):
    return {"title": "Crayons", "amount": 80_00, "date": get_day(), "category": "supplies"} | values


def make_expense(school, **values):
    return record_expense(membership=school.treasurer, id=uuid4(), **build_expense_input(**values))


def make_event(school):
    return Event.objects.create(
        school_class_id=school.id,
        type=EventType.TRIP,
        title="Zoo",
        start=timezone.now(),
        end=timezone.now(),
        created_by=school.treasurer.user,
    )
