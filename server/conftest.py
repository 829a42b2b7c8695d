import pytest
from django.apps import apps
from django.core.management import call_command
from rest_framework.test import APIClient

from dev.fakes import InMemoryNotificationService
from tests.deployment import Deployment
from tests.fuzzing import SEED
from trato.accounts.tokens import create_token
from trato.catalog.snapshot import clear_catalog_snapshot, get_catalog_snapshot
from trato.catalog.starter.loader import load_starter_catalog

pytest.register_assert_rewrite("tests.faults.invariants")


def pytest_report_header():
    return f"FUZZ_SEED={SEED}"


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Start without migrated rows, as every test that follows a transactional test does."""
    with django_db_blocker.unblock():
        call_command("flush", interactive=False)


@pytest.fixture
def starter_catalog(db):
    load_starter_catalog(apps)


@pytest.fixture(autouse=True)
def _isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "public"
    private_storage = {
        **settings.STORAGES["private"],
        "OPTIONS": {"location": tmp_path / "private"},
    }
    settings.STORAGES = {**settings.STORAGES, "private": private_storage}


@pytest.fixture(autouse=True)
def _clear_catalog_snapshot():
    clear_catalog_snapshot()


@pytest.fixture
def django_assert_num_queries(django_assert_num_queries):
    """Count the queries of a process whose catalog snapshot is current."""

    def assert_query_count(expected_count):
        clear_catalog_snapshot()
        get_catalog_snapshot()
        return django_assert_num_queries(expected_count)

    return assert_query_count


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that builds an API client signed in as the given user."""

    def create_signed_in_client(user):
        return APIClient(headers={"Authorization": f"Bearer {create_token(user)}"})

    return create_signed_in_client


@pytest.fixture
def deployment(transactional_db, tmp_path):
    with Deployment(tmp_path) as running_deployment:
        yield running_deployment


@pytest.fixture
def sent_notifications(settings):
    """Replace the outbox with the in-memory fake, and return its records."""
    settings.NOTIFICATION_SERVICE = "dev.fakes.InMemoryNotificationService"
    InMemoryNotificationService.records.clear()
    return InMemoryNotificationService.records


@pytest.fixture
def capture_events(monkeypatch, django_capture_on_commit_callbacks):
    """Return a function that runs an action and returns its (topic, resource) pairs."""

    def run_action(action):
        events = set()

        def record_event(topics, message):
            events.update((topic, message["event"]["resource"]) for topic in topics)

        monkeypatch.setattr("trato.core.events._send_to_topics", record_event)
        with django_capture_on_commit_callbacks(execute=True):
            action()
        return events

    return run_action
