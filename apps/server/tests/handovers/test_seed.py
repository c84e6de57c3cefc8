from dev.seed.dues import seed_dues
from dev.seed.handovers import seed_handovers
from dev.seed.people import seed_people
from skarbik.handovers.models import CashHandover


def test_seed_records_a_confirmed_and_a_scheduled_handover(db):
    people = seed_people()
    seed_dues(people)

    seed_handovers(people)

    states = CashHandover.objects.order_by("date").values_list("state", flat=True)
    assert list(states) == ["confirmed", "scheduled"]
