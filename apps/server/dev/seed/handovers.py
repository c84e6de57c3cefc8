from datetime import datetime
from uuid import uuid4

from django.utils import timezone

from dev.seed.dates import call_at, get_day, get_instant
from dev.seed.people import People
from skarbik.billing.models import Charge
from skarbik.handovers.services import create_handover


def add_handover(
    people: People, child_name: str, *, giver_name: str, day_offset: int, recorded_at: datetime
) -> None:
    """The giver brings everything that the child still owes."""
    child = people.children[child_name]
    charges = [charge for charge in Charge.objects.filter(child=child) if charge.remaining_amount]
    call_at(
        recorded_at,
        create_handover,
        membership=people.treasurer,
        id=uuid4(),
        giver_name=giver_name,
        date=get_day(day_offset),
        payments=[
            {
                "id": uuid4(),
                "child_id": child.id,
                "installment_ids": [charge.installment_id for charge in charges],
                "amount": sum(charge.remaining_amount for charge in charges),
            }
        ],
    )


def seed_handovers(people: People) -> None:
    add_handover(
        people,
        "Szymon Dudek",
        giver_name="Małgorzata Dudek",
        day_offset=-1,
        recorded_at=get_instant(-1, 15, 50),
    )
    add_handover(
        people,
        "Żaneta Sikora",
        giver_name="Grzegorz Sikora",
        day_offset=3,
        recorded_at=timezone.now(),
    )
