import pytest
from rest_framework.test import APIClient

from dev.fakes import InMemoryNotificationService
from trato.accounts.tokens import create_token


@pytest.fixture(autouse=True)
def _isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "public"
    private_storage = {
        **settings.STORAGES["private"],
        "OPTIONS": {"location": tmp_path / "private"},
    }
    settings.STORAGES = {**settings.STORAGES, "private": private_storage}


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
def sent_notifications(settings):
    """Replace the outbox with the in-memory fake, and return its records."""
    settings.NOTIFICATION_SERVICE = "dev.fakes.InMemoryNotificationService"
    InMemoryNotificationService.records.clear()
    return InMemoryNotificationService.records
