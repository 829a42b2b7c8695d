from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from dev.models import RecordedMessage
from trato.accounts.tests.factories import UserFactory
from trato.notifications import tasks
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

    with mock.patch.object(tasks, "send_message", side_effect=ConnectionRefusedError):
        deliver_now(notification)

    assert notification.next_attempt_at == timezone.now() + timedelta(seconds=30)


@pytest.mark.parametrize(("attempt_count", "seconds"), [(1, 30), (3, 120), (8, 3600), (900, 3600)])
def test_retry_delay_doubles_up_to_an_hour(attempt_count, seconds):
    assert tasks.get_retry_delay(attempt_count) == timedelta(seconds=seconds)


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
