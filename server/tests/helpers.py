from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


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
        try:
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def list_notification_titles(sent_notifications, user):
    return [record.title for record in sent_notifications if record.user_id == user.id]
