from smtplib import SMTPRecipientsRefused
from unittest.mock import patch
from uuid import uuid4

import pytest

from skarbik.api.throttling import AtomicRateThrottle
from skarbik.classes.models import Invitation
from skarbik.notifications.mail import send_receipt_mail
from skarbik.notifications.models import Delivery, NotificationGroup
from skarbik.notifications.tasks import send_pending_deliveries
from tests.client import create_client
from tests.factories import make_due, make_invitation
from tests.notifications.factories import (
    make_stored_pdf,
    notify_parent,
    set_language,
    set_preference,
)


def mail_invitation(school, invitation, address="ewa@example.com"):
    url = f"{school.url}/invitations/{invitation.id}/mail"
    return create_client(school.treasurer).post(url, {"address": address})


def test_mail_is_off_by_default(committed_school, mailoutbox):
    make_due(committed_school)

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_link"),
    [
        ("en", "New due · Class 3B, SP 12", "Open Skarbik: skarbik://"),
        ("pl", "Nowa składka · Klasa 3B, SP 12", "Otwórz Skarbika: skarbik://"),
    ],
)
def test_mail_is_in_language_of_recipient(
    committed_school, mailoutbox, language, expected_subject, expected_link
):
    set_preference(committed_school.parent, "dues", mail=True)
    set_language(committed_school.parent, language)

    make_due(committed_school)

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([committed_school.parent.user.email], expected_subject)
    assert expected_link in mail.body


def test_bank_account_change_is_mailed_with_every_group_off(committed_school, mailoutbox):
    for group in NotificationGroup:
        set_preference(committed_school.parent, group, push=False, mail=False)

    notify_parent(committed_school, "bank_account_changed")

    assert [mail.subject for mail in mailoutbox] == [
        "The class bank account has changed · Class 3B, SP 12"
    ]


def test_user_without_address_gets_no_delivery(school):
    school.parent.user.email = ""
    school.parent.user.save()

    notify_parent(school, "bank_account_changed")

    assert Delivery.objects.count() == 0


def test_markup_in_a_title_stays_text(committed_school, mailoutbox):
    set_preference(committed_school.parent, "board", mail=True)

    notify_parent(committed_school, title="<b>100%s</b>")

    assert "<b>100%s</b>" in mailoutbox[0].body
    assert "&lt;b&gt;100%s&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_receipt_mail_attaches_the_stored_pdf(committed_school, mailoutbox):
    send_receipt_mail(
        user_ids=[committed_school.parent.user_id],
        class_id=committed_school.id,
        file_key=make_stored_pdf(committed_school).id,
        receipt_number="K/2027/0007",
    )

    [mail] = mailoutbox
    assert mail.attachments == [("K-2027-0007.pdf", b"%PDF-1.4", "application/pdf")]


def test_invitation_mail_has_the_join_link_in_both_parts(committed_school, mailoutbox):
    invitation = make_invitation(committed_school)

    mail_invitation(committed_school, invitation)

    [mail] = mailoutbox
    assert mail.to == ["ewa@example.com"]
    assert f"skarbik://join?code={invitation.code}" in mail.body
    assert f'href="skarbik://join?code={invitation.code}"' in mail.alternatives[0].content


@pytest.mark.parametrize("address", ["", "ewa", "a@example.com\nBcc: b@example.com"])
def test_invalid_address_is_a_field_error(school, address):
    response = mail_invitation(school, make_invitation(school), address)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["address"])


def test_invitation_revoked_before_sending_is_not_mailed(school, mailoutbox):
    mail_invitation(school, make_invitation(school))
    Invitation.objects.update(revoked=True)

    send_pending_deliveries()

    assert (mailoutbox, Delivery.objects.count()) == ([], 0)


def test_invitation_mail_is_throttled(school, monkeypatch):
    monkeypatch.setitem(AtomicRateThrottle.THROTTLE_RATES, "mail", "2/day")
    invitation = make_invitation(school)

    statuses = [mail_invitation(school, invitation).status_code for _ in range(3)]

    assert statuses == [204, 204, 429]


@pytest.mark.parametrize(("smtp_code", "expected_pending_count"), [(450, 1), (550, 0)])
def test_only_temporary_refusal_is_retried(school, smtp_code, expected_pending_count):
    mail_invitation(school, make_invitation(school))
    error = SMTPRecipientsRefused({"ewa@example.com": (smtp_code, b"Refused")})

    with patch("django.core.mail.EmailMessage.send", side_effect=error):
        send_pending_deliveries()

    assert Delivery.objects.count() == expected_pending_count


def test_delivery_that_raises_does_not_block_later_ones(school, mailoutbox):
    for file_key in [uuid4(), make_stored_pdf(school).id]:
        send_receipt_mail(
            user_ids=[school.parent.user_id],
            class_id=school.id,
            file_key=file_key,
            receipt_number="K/2027/0007",
        )

    send_pending_deliveries()
    send_pending_deliveries()

    assert (len(mailoutbox), Delivery.objects.count()) == (1, 1)
