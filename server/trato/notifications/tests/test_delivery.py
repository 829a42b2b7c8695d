from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest import mock

import pytest
from django.db import connection
from django.utils import timezone

from dev.models import RecordedMessage
from trato.accounts.tests.factories import UserFactory
from trato.notifications import delivery, tasks
from trato.notifications.inbox import save_notification_settings
from trato.notifications.models import Notification
from trato.notifications.tests.factories import create_notification

pytestmark = pytest.mark.django_db


def deliver_now(notification):
    tasks.deliver_notification(str(notification.id))
    notification.refresh_from_db()


def test_event_that_needs_an_answer_is_emailed(mailoutbox):
    deliver_now(create_notification(UserFactory(email="laura@example.com")))

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        (["laura@example.com"], "Oferta de $ 1")
    ]


def test_account_with_no_email_gets_an_sms():
    deliver_now(create_notification(UserFactory(email="", phone="+573001234567")))

    assert RecordedMessage.objects.get().recipient == "+573001234567"


def test_event_that_needs_no_answer_stays_in_the_inbox(mailoutbox):
    deliver_now(create_notification(UserFactory(), needs_answer=False))

    assert mailoutbox == []


def test_muted_category_is_not_emailed(mailoutbox):
    user = UserFactory()
    save_notification_settings(user=user, muted_alerts=[], muted_messages=["bids"])

    deliver_now(create_notification(user))

    assert mailoutbox == []


def test_repeated_task_sends_once(mailoutbox):
    notification = create_notification(UserFactory())

    deliver_now(notification)
    deliver_now(notification)

    assert len(mailoutbox) == 1


def test_line_break_in_a_title_stays_out_of_the_headers(mailoutbox):
    deliver_now(create_notification(UserFactory(), amount="1\nBcc: other@example.com"))

    assert mailoutbox[0].subject == "Oferta de 1 Bcc: other@example.com"


def test_failed_send_is_scheduled_again(time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    notification = create_notification(UserFactory())

    with mock.patch.object(delivery, "send_message", side_effect=ConnectionRefusedError):
        deliver_now(notification)

    assert notification.next_attempt_at == timezone.now() + timedelta(seconds=30)


@pytest.mark.parametrize(
    ("smtp_code", "previous_attempt_count", "is_retried"),
    [(550, 8, True), (550, 9, False), (450, 9, True)],
)
def test_permanent_rejection_ends_at_the_tenth_attempt(
    smtp_code, previous_attempt_count, is_retried
):
    notification = create_notification(UserFactory())
    Notification.objects.update(attempt_count=previous_attempt_count)
    error = SMTPRecipientsRefused({notification.user.email: (smtp_code, b"Mailbox unavailable")})

    with mock.patch("trato.core.messaging.send_mail", side_effect=error):
        deliver_now(notification)

    assert (notification.next_attempt_at is not None) == is_retried


@pytest.mark.django_db(transaction=True)
def test_send_runs_outside_a_transaction():
    with mock.patch.object(tasks.deliver_notification, "delay"):
        notification = create_notification(UserFactory())
    transaction_states = []

    def record_transaction_state(**message):
        transaction_states.append(connection.in_atomic_block)

    with mock.patch.object(delivery, "send_message", record_transaction_state):
        deliver_now(notification)

    assert transaction_states == [False]


@pytest.mark.parametrize(("attempt_count", "seconds"), [(1, 30), (3, 120), (8, 3600), (900, 3600)])
def test_retry_delay_doubles_up_to_an_hour(attempt_count, seconds):
    assert delivery.get_retry_delay(attempt_count) == timedelta(seconds=seconds)


def test_periodic_task_enqueues_an_undelivered_row():
    notification = create_notification(UserFactory())

    with mock.patch.object(tasks.deliver_notification, "delay") as delay:
        tasks.deliver_due_notifications()

    delay.assert_called_once_with(str(notification.id))


def test_notification_is_deleted_after_180_days(time_machine):
    create_notification(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(days=181))

    tasks.delete_old_notifications()

    assert not Notification.objects.exists()
