"""A class with a row in every table."""

import json
from datetime import timedelta
from uuid import uuid4

from django.apps import apps
from django.db import connection
from django.utils import timezone

from skarbik.api.throttling import increment_counter
from skarbik.billing.models import PaymentMethod
from skarbik.billing.services.claims import create_claim, reject_claim
from skarbik.billing.services.corrections import void_payment
from skarbik.billing.services.incomes import record_income, void_income
from skarbik.billing.services.refunds import record_refund, void_refund
from skarbik.board.models import Announcement
from skarbik.events.models import Event, EventType, RegistrationState
from skarbik.expenses.services import void_expense
from skarbik.notifications.mail import send_invitation_mail
from skarbik.reminders.models import DeadlineReminder
from skarbik.reminders.services import send_due_reminder
from skarbik.statements.models import BookingKind, StatementImport
from skarbik.workflows.child_links import link_child
from tests.expenses.factories import make_expense
from tests.factories import build_payment_input, get_day, make_due, make_invitation, make_payment
from tests.files.factories import make_file
from tests.handovers.factories import make_handover, make_receipt
from tests.notifications.factories import register_device, set_preference


def populate_class(school):
    """The treasurer uses every domain, and types their own name wherever text can be typed."""
    user = school.treasurer.user
    text = f"By {user.display_name}"
    link_child(
        membership=school.treasurer,
        child_id=school.children[1].id,
        membership_id=school.treasurer.id,
    )
    due = make_due(school, title=text)
    populate_account(school)
    populate_payments(school, due, text)
    populate_refunds_and_incomes(school, text)
    populate_expenses_and_handovers(school, due, text)
    populate_events_and_board(school, due, f"{text} <{user.email}>")
    populate_statements(school, due, text)
    school.load_class().past_years.create(name="2025/26", label="2B", end_date=get_day(-200))


def populate_account(school):
    user = school.treasurer.user
    client = register_device(school.treasurer, token=f"push-token-{user.id}")
    set_preference(school.treasurer, "payments", mail=True)
    increment_counter(f"throttle_upload_{user.id}", window=timedelta(hours=1))
    for version, holder in [(1, f"Jan i {user.display_name}"), (2, user.display_name.upper())]:
        response = client.patch(
            school.url,
            {"version": version, "accountHolder": holder},
            headers={"Idempotency-Key": str(uuid4())},
        )
        assert response.status_code == 204
    send_invitation_mail(
        membership=school.treasurer, invitation_id=make_invitation(school).id, address=user.email
    )


def populate_payments(school, due, text):
    def make_titled_claim(guardian, child):
        payments = [build_payment_input(child, due, 10_00)]
        return create_claim(
            membership=guardian, id=uuid4(), payments=payments, date=get_day(), transfer_title=text
        )

    send_due_reminder(membership=school.treasurer, due_id=due.id)
    DeadlineReminder.objects.create(
        installment=due.installments.first(), child=school.children[0], due_date=due.deadline
    )
    make_payment(school, school.children[2], due, 150_00, note=text)
    voided_payment = make_payment(school, school.children[0], due, 5_00)
    void_payment(membership=school.treasurer, payment_id=voided_payment.id, reason=text)
    rejected_claim = make_titled_claim(school.parent, school.children[0])
    reject_claim(membership=school.treasurer, claim_id=rejected_claim.id, reason=text)
    make_titled_claim(school.treasurer, school.children[1])


def populate_refunds_and_incomes(school, text):
    values = {"membership": school.treasurer, "amount": 10_00, "date": get_day()}
    for _ in range(2):
        income = record_income(id=uuid4(), title=text, **values)
        refund = record_refund(
            id=uuid4(),
            child_id=school.children[2].id,
            method=PaymentMethod.CASH,
            note=text,
            **values,
        )
    void_income(membership=school.treasurer, income_id=income.id, reason=text)
    void_refund(membership=school.treasurer, refund_id=refund.id, reason=text)


def populate_expenses_and_handovers(school, due, text):
    file = make_file(school.treasurer, name=f"{text.replace(' ', '_')}.jpg")
    make_expense(school, title=text, note=text, file_keys=[file.id])
    void_expense(membership=school.treasurer, expense_id=make_expense(school).id, reason=text)
    make_receipt(school, due=due, amount=20_00, giver=school.treasurer)
    make_handover(school, due=due, date=get_day(1), giver_name=school.treasurer.user.display_name)


def populate_events_and_board(school, due, text):
    user = school.treasurer.user
    now = timezone.now()
    values = {"school_class_id": school.id, "start": now, "end": now, "created_by": user}
    trip = Event.objects.create(type=EventType.TRIP, title=text, linked_due=due, **values)
    trip.registrations.create(
        child=school.children[1],
        state=RegistrationState.REQUESTED,
        requested_at=now,
        requested_by=user,
    )
    meeting = Event.objects.create(type=EventType.MEETING, place=text, description=text, **values)
    meeting.attendances.create(membership=school.treasurer, answer="yes")
    announcement = Announcement.objects.create(
        school_class_id=school.id, author=user, title=text, body=text
    )
    announcement.comments.create(author=user, body=text)


def populate_statements(school, due, text):
    statement_import = StatementImport.objects.create(
        school_class_id=school.id,
        first_date=get_day(),
        last_date=get_day(),
        booked_count=1,
        booked_amount=5_00,
        linked_count=0,
        undo_reason=text,
        created_by=school.treasurer.user,
    )
    transfer = statement_import.transfers.create(
        school_class_id=school.id,
        fingerprint="0" * 32,
        kind=BookingKind.PAYMENT,
        sender_name=" ".join(reversed(school.treasurer.user.display_name.upper().split())),
    )
    transfer.payments.add(make_payment(school, school.children[0], due, 5_00))


def get_row_counts():
    models = apps.get_models(include_auto_created=True)
    return {
        model._meta.label: model._default_manager.count()
        for model in models
        if model._meta.app_config.name.startswith("skarbik.")
    }


def find_columns_containing(text):
    """Search every column of every table, ignoring case."""
    matches = set()
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f"SELECT to_jsonb(t)::text FROM {connection.ops.quote_name(table)} t")
            for (row,) in cursor.fetchall():
                matches |= {
                    f"{table}.{column}"
                    for column, value in json.loads(row).items()
                    if text.lower() in str(value).lower()
                }
    return matches
