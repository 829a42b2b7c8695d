"""SMTP or the worker stops. trato/credit/tests covers the retry of a refused notification."""

from django.utils import timezone

from tests.helpers import get_error
from tests.services import wait_until
from trato.accounts.tests.factories import UserFactory
from trato.notifications.tests.factories import create_notification


def request_code(client):
    return client.post("/auth/request", json={"contact": "laura@example.com"})


def test_code_request_is_a_503_until_smtp_is_back(deployment):
    deployment.start_processes("http")
    client = deployment.create_client()

    deployment.smtp.stop()
    assert get_error(request_code(client)) == (503, "code_not_sent", None)

    deployment.smtp.start()
    assert request_code(client).status_code == 204
    assert deployment.smtp.recipients == ["laura@example.com"]


def test_notification_is_delivered_after_its_worker_is_killed_mid_send(deployment):
    user = UserFactory()
    create_notification(user)
    deployment.smtp.is_stalling = True
    deployment.start_processes("worker", "beat")
    wait_until(lambda: deployment.smtp.has_stalled)

    deployment.kill_process("worker")
    deployment.smtp.is_stalling = False
    deployment.start_processes("worker")
    # Skips the 30 seconds of backoff, if the killed worker left a retry scheduled.
    user.notifications.filter(next_attempt_at__isnull=False).update(next_attempt_at=timezone.now())

    wait_until(user.notifications.filter(delivered_at__isnull=False).exists)
    assert deployment.smtp.recipients == [user.email]
