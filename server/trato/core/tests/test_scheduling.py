from queue import SimpleQueue
from threading import current_thread
from types import SimpleNamespace

import pytest

from tests.services import TIMEOUT_SECONDS
from trato.core.scheduling import enqueue_on_commit


@pytest.mark.django_db
def test_task_is_enqueued_outside_the_requests_thread(django_capture_on_commit_callbacks):
    threads = SimpleQueue()
    task = SimpleNamespace(delay=lambda: threads.put(current_thread()))

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_on_commit(task)

    assert threads.get(timeout=TIMEOUT_SECONDS) != current_thread()
