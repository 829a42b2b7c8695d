"""The seed takes seconds, so the tests of its result share one run."""

import pytest
from django.apps import apps
from django.db import transaction
from django.test import override_settings

from dev.seed import seed_database
from dev.seed.photos import load_photo_contents
from trato.catalog.starter.loader import load_starter_catalog
from trato.marketplace.models import Bid, Introduction, Listing
from trato.notifications.models import Notification


@pytest.fixture(scope="class")
def _seed_database(django_db_setup, django_db_blocker, tmp_path_factory):
    media_root = tmp_path_factory.mktemp("media")
    with django_db_blocker.unblock(), transaction.atomic():
        load_starter_catalog(apps)
        with override_settings(MEDIA_ROOT=media_root):
            seed_database()
        yield
        transaction.set_rollback(True)


def get_statuses(queryset):
    return set(queryset.values_list("status", flat=True))


@pytest.mark.django_db
@pytest.mark.usefixtures("_seed_database")
class TestSeedDatabase:
    def test_seller_login_has_a_listing_in_every_status(self):
        listings = Listing.objects.filter(seller__email="vendedora@trato.example")

        assert get_statuses(listings) == set(Listing.Status.values)

    def test_buyer_login_has_a_bid_in_every_status(self):
        bids = Bid.objects.filter(bidder__email="comprador@trato.example")

        assert get_statuses(bids) == set(Bid.Status.values)

    def test_introductions_cover_every_status(self):
        assert get_statuses(Introduction.objects) == set(Introduction.Status.values)

    def test_explore_shows_every_price_rating(self, guest_client):
        cards = guest_client.get("/listings").json()["results"]

        ratings = {card["price_rating"] for card in cards}

        assert ratings == {"good", "fair", "high", "suspicious", None}

    def test_outbox_has_nothing_pending(self):
        assert not Notification.objects.filter(next_attempt_at__isnull=False).exists()


def test_sample_photos_of_the_model_are_used_in_order(monkeypatch, tmp_path):
    monkeypatch.setenv("SAMPLE_PHOTO_DIRECTORY", str(tmp_path))
    (tmp_path / "mazda-cx-5_2.jpg").write_bytes(b"second")
    (tmp_path / "mazda-cx-5_1.jpg").write_bytes(b"first")
    (tmp_path / "mazda-cx-50_1.jpg").write_bytes(b"another model")

    pictures = load_photo_contents(model_name="Mazda CX-5", illustration_name="suv-red")

    assert pictures == [b"first", b"second"]


def test_model_without_sample_photos_gets_two_illustration_views(monkeypatch, tmp_path):
    monkeypatch.setenv("SAMPLE_PHOTO_DIRECTORY", str(tmp_path))

    pictures = load_photo_contents(model_name="Mazda CX-5", illustration_name="suv-red")

    assert len(set(pictures)) == 2
