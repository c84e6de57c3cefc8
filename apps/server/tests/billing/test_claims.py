from skarbik.billing.models import Allocation
from skarbik.notifications.models import Notification
from skarbik.reports.balance import get_balance
from tests.client import create_client, run_concurrently
from tests.factories import list_paid_amounts, make_claim, make_due


def test_open_claim_counts_nothing(school):
    make_claim(school.parent, school.children[0], make_due(school), 120_00)

    assert get_balance(school.load_class()).total == 500_00


def test_confirmation_allocates_oldest_installment_first(school):
    due = make_due(school, amounts=[60_00, 60_00])
    claim = make_claim(school.parent, school.children[0], due, 80_00)

    create_client(school.treasurer).post(f"{school.url}/claims/{claim.id}/confirm")

    assert list_paid_amounts(school.children[0], due) == [60_00, 20_00]


def test_confirmation_notifies_claimant(school):
    claim = make_claim(school.parent, school.children[0], make_due(school), 120_00)

    create_client(school.treasurer).post(f"{school.url}/claims/{claim.id}/confirm")

    assert Notification.objects.get(kind="claim_confirmed").user == school.parent.user


def test_simultaneous_confirmations_count_once(committed_school):
    school = committed_school
    claim = make_claim(school.parent, school.children[0], make_due(school, amounts=[60_00]), 60_00)
    url = f"{school.url}/claims/{claim.id}/confirm"
    clients = [create_client(school.treasurer) for _ in range(2)]

    responses = run_concurrently([lambda client=client: client.post(url) for client in clients])

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert get_balance(school.load_class()).total == 560_00
    assert Allocation.objects.count() == 1
