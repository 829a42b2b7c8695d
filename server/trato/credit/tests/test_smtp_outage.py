"""A real Celery worker with beat, real Redis, and an SMTP server that is stopped at first."""

from django.utils import timezone

from tests.services import wait_until
from trato.credit.models import LenderResponse
from trato.credit.selectors import count_undelivered_responses
from trato.credit.tests.factories import build_application_body


def test_worker_delivers_an_application_once_smtp_is_back(deployment, applicant_client, advisor):
    deployment.smtp.stop()
    deployment.start_processes("worker", "beat")
    response = applicant_client.post("/credit/applications", build_application_body())
    wait_until(advisor.notifications.filter(attempt_count=1).exists)
    assert response.status_code == 201
    assert (LenderResponse.objects.get().status, count_undelivered_responses()) == ("sent", 1)

    deployment.smtp.start()
    # Skips the 30 seconds of backoff.
    advisor.notifications.update(next_attempt_at=timezone.now())

    wait_until(lambda: count_undelivered_responses() == 0)
    assert deployment.smtp.recipients == ["camila@ceiba.example"]
