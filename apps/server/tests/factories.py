from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import factory
from django.utils import timezone

from skarbik.accounts.models import AuthProvider, User
from skarbik.billing.models import Charge, DueMode, PaymentMethod
from skarbik.billing.services.claims import create_claim
from skarbik.billing.services.dues import create_due
from skarbik.billing.services.payments import record_payments
from skarbik.classes.models import Child, ChildLink, Membership, Role, SchoolClass
from skarbik.classes.services.children import add_children
from skarbik.classes.services.classes import create_class
from skarbik.classes.services.invitations import create_invitation

BANK_ACCOUNT = "61109010140000071219812874"
OTHER_BANK_ACCOUNT = "27114020040000300201355387"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    auth_provider = AuthProvider.GOOGLE
    provider_subject = factory.Sequence(lambda index: f"subject-{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    email = factory.LazyAttribute(lambda user: f"{user.provider_subject}@example.com")
    language = "en"


@dataclass
class School:
    treasurer: Membership
    parent: Membership
    teacher: Membership
    children: list[Child]

    @property
    def id(self):
        return self.treasurer.school_class_id

    @property
    def url(self):
        return f"/classes/{self.id}"

    def load_class(self):
        return SchoolClass.objects.get(id=self.id)

    def update_settings(self, **values):
        SchoolClass.objects.filter(id=self.id).update(**values)
        self.treasurer.school_class.refresh_from_db()


def get_day(offset=0):
    return timezone.localdate() + timedelta(days=offset)


def create_school(*, starting_budget=500_00):
    treasurer = create_class(
        user=UserFactory(),
        id=uuid4(),
        school="SP 12",
        label="3B",
        school_year="2026/27",
        starting_budget=starting_budget,
        bank_account=BANK_ACCOUNT,
        account_holder="Anna Nowak",
        children=[],
    )
    children = make_children(treasurer, ["Antoni Bąk", "Łucja Górska", "Zofia Kowalska"])
    return School(
        treasurer=treasurer,
        parent=make_member(treasurer.school_class, children=children[:1]),
        teacher=make_member(treasurer.school_class, role=Role.TEACHER),
        children=children,
    )


def make_children(treasurer, names):
    children = [{"id": uuid4(), "name": name} for name in names]
    return add_children(membership=treasurer, children=children)


def make_member(school_class, *, role=Role.PARENT, children=()):
    membership = Membership.objects.create(school_class=school_class, user=UserFactory(), role=role)
    for child in children:
        ChildLink.objects.create(membership=membership, child=child, approved=True)
    return membership


def make_invitation(school, *, role=Role.PARENT, **values):
    return create_invitation(membership=school.treasurer, id=uuid4(), role=role, **values)


def make_due(school, *, amounts=(60_00, 60_00), deadline=None, children=None, title="Trip"):
    """Create a due with an installment per amount. With `children`, it is opt-in."""
    deadline = deadline or get_day(30)
    return create_due(
        membership=school.treasurer,
        id=uuid4(),
        title=title,
        amount_per_child=sum(amounts),
        deadline=deadline,
        mode=DueMode.ALL if children is None else DueMode.OPT_IN,
        child_ids=[child.id for child in children or []],
        installments=[
            {"id": uuid4(), "amount": amount, "due_date": deadline} for amount in amounts
        ],
    )


def build_payment_input(child, due, amount):
    installment_ids = [installment.id for installment in due.installments.all()]
    return {
        "id": uuid4(),
        "child_id": child.id,
        "installment_ids": installment_ids,
        "amount": amount,
    }


def make_payment(school, child, due, amount, *, date=None, note=""):
    [payment] = record_payments(
        membership=school.treasurer,
        payments=[build_payment_input(child, due, amount)],
        date=date or get_day(),
        method=PaymentMethod.TRANSFER,
        note=note,
    )
    return payment


def make_claim(guardian, child, due, amount):
    return create_claim(
        membership=guardian,
        id=uuid4(),
        payments=[build_payment_input(child, due, amount)],
        date=get_day(),
    )


def list_paid_amounts(child, due):
    charges = Charge.objects.filter(child=child, due=due).order_by("installment__index")
    return [charge.paid_amount for charge in charges]
