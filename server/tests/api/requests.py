import re
from contextlib import contextmanager

from django.db import connection, transaction
from rest_framework.test import APIClient

MULTIPART_URLS = ("/photos", "/documents")


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        # Foreign keys are deferred to a commit, which never happens here.
        connection.check_constraints()
        transaction.set_rollback(True)


def get_route_key(method, url):
    """Return the method and the path, with no query string and with `*` for each parameter."""
    return f"{method.upper()} {re.sub(r'[{<].*?[}>]', '*', url.partition('?')[0])}"


def get_role_headers(dataset, role):
    return {} if role == "guest" else {"Authorization": f"Bearer {dataset.tokens[role]}"}


def build_valid_body(endpoint, dataset, role):
    if callable(endpoint.body):
        return endpoint.body(dataset, dataset.users.get(role))
    return endpoint.body


def send_valid_request(endpoint, dataset, role):
    """Return the response that `role` gets, and leave the dataset unchanged."""
    client = APIClient(headers=get_role_headers(dataset, role))
    send_request = getattr(client, endpoint.method.lower())
    with roll_back_changes():
        return send_request(
            endpoint.url.format_map(dataset.ids),
            build_valid_body(endpoint, dataset, role),
            format="multipart" if endpoint.url in MULTIPART_URLS else "json",
        )
