"""A real Celery worker with beat, real Redis, and an SMTP server that starts late."""

import os
import socket
import subprocess
import sys
import time
from types import SimpleNamespace
from urllib.parse import urlsplit

import pytest
from aiosmtpd.controller import Controller
from django.db import connection
from django.utils import timezone

from trato.credit.models import LenderResponse
from trato.credit.selectors import count_undelivered_responses
from trato.credit.tests.factories import build_application_body

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
# The production Celery app, with beat's intervals shortened to one second.
WORKER_SCRIPT = """
import sys, django
django.setup()
from config.celery import app
app.loader.import_default_modules()
app.finalize()
for entry in app.conf.beat_schedule.values():
    entry["schedule"] = 1
app.worker_main(["worker", "--beat", "--pool=solo", "--schedule", sys.argv[1]])
"""


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition not met in {TIMEOUT_SECONDS} seconds."
        time.sleep(0.1)


@pytest.fixture
def smtp_server():
    """An SMTP server whose port refuses connections until `start` is called."""
    recipients = []

    async def record_recipients(server, session, envelope):
        recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    with socket.socket() as reservation:
        reservation.bind((HOST, 0))
        port = reservation.getsockname()[1]
        controller = Controller(SimpleNamespace(handle_DATA=record_recipients), HOST, port)

        def start_server():
            reservation.close()
            controller.start()

        yield SimpleNamespace(port=port, recipients=recipients, start=start_server)
    controller.stop(no_assert=True)


@pytest.fixture
def _worker(transactional_db, smtp_server, tmp_path):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "EMAIL_URL": f"smtp://{HOST}:{smtp_server.port}",
    }
    command = [sys.executable, "-c", WORKER_SCRIPT, str(tmp_path / "schedule")]
    with subprocess.Popen(command, env=environment) as worker:
        yield
        worker.terminate()


@pytest.mark.usefixtures("_worker")
def test_worker_delivers_an_application_once_smtp_is_back(applicant_client, advisor, smtp_server):
    response = applicant_client.post("/credit/applications", build_application_body())
    wait_until(advisor.notifications.filter(attempt_count=1).exists)
    assert response.status_code == 201
    assert (LenderResponse.objects.get().status, count_undelivered_responses()) == ("sent", 1)

    smtp_server.start()
    # Skips the 30 seconds of backoff.
    advisor.notifications.update(next_attempt_at=timezone.now())
    wait_until(lambda: count_undelivered_responses() == 0)

    assert smtp_server.recipients == ["camila@ceiba.example"]
