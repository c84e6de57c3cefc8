from dev.seed.expenses import seed_expenses
from dev.seed.people import seed_people
from skarbik.expenses.models import Expense
from skarbik.files.models import StoredFile


def test_seed_records_eight_expenses_with_six_documents(db):
    seed_expenses(seed_people())

    amounts = Expense.objects.values_list("amount", flat=True)
    assert (len(amounts), sum(amounts)) == (8, 1902_36)
    assert StoredFile.objects.filter(owner_type="expense").count() == 6
