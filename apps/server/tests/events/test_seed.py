from dev.seed.board import seed_board
from dev.seed.dues import seed_dues
from dev.seed.events import seed_events
from dev.seed.people import seed_people
from skarbik.billing.models import Charge
from skarbik.board.models import Announcement
from skarbik.events.models import Event


def list_charges():
    return list(Charge.objects.order_by("id").values_list("id", "amount", "paid_amount"))


def test_calendar_and_board_seeds_change_no_charge(db):
    people = seed_people()
    seed_dues(people)
    expected_charges = list_charges()

    seed_events(people)
    seed_board(people)

    assert (Event.objects.count(), Announcement.objects.count()) == (5, 3)
    assert list_charges() == expected_charges
