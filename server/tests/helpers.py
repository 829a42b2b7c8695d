from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier

from django.db import connection
from PIL import Image


def get_error(response):
    """Return (HTTP status, code, attr) of the response's first error."""
    error = response.json()["errors"][0]
    return response.status_code, error["code"], error["attr"]


def run_concurrently(functions):
    """Start every function at once, each on its own connection, and return their results.

    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return _run_and_release_connection(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_in_thread_pool(functions):
    """Run the functions in order, on as many threads as the connection pool has free connections.

    gunicorn schedules a burst of requests in the same way. The test needs
    `pytest.mark.django_db(transaction=True)`.
    """
    with ThreadPoolExecutor(connection.pool.max_size - 1) as executor:
        return list(executor.map(_run_and_release_connection, functions))


def _run_and_release_connection(function):
    try:
        return function()
    finally:
        connection.close()


def list_notification_titles(sent_notifications, user):
    return [record.title for record in sent_notifications if record.user_id == user.id]


def create_jpeg():
    buffer = BytesIO()
    Image.new("RGB", (400, 300), "red").save(buffer, "JPEG")
    return buffer.getvalue()
