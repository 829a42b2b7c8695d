from datetime import timedelta

import pytest
from django.utils import timezone

from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


def get_page(client, listing):
    return client.get(f"/l/{listing.id}").content.decode()


def test_detail_links_to_the_page(guest_client):
    listing = ListingFactory()

    share_url = guest_client.get(f"/listings/{listing.id}").json()["share_url"]

    assert share_url == f"http://testserver/l/{listing.id}"


def test_link_preview_has_the_price_and_the_photo(client):
    page = get_page(client, ListingFactory())

    assert 'property="og:title" content="Nissan Kicks 2021 · $ 40.000.000"' in page
    assert 'property="og:image" content="http://testserver/media/photos/cover.webp"' in page


def test_page_links_to_the_app(client):
    listing = ListingFactory()

    assert f'href="trato://listings/{listing.id}"' in get_page(client, listing)


def test_markup_in_the_description_stays_text(client):
    page = get_page(client, ListingFactory(description="<script>alert(1)</script>"))

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page
    assert "<script>" not in page


def test_page_reveals_neither_the_seller_nor_the_plate(client):
    listing = ListingFactory(plate="QWE789")
    seller = listing.seller

    page = get_page(client, listing)

    private_values = ["QWE", str(seller.id), seller.full_name, seller.phone, seller.email]
    assert "Placa termina en 9" in page
    assert [value for value in private_values if value in page] == []


def test_sold_listing_is_marked(client):
    assert "Vendido" in get_page(client, ListingFactory(status="sold"))


@pytest.mark.parametrize("status", ["draft", "paused", "withdrawn"])
def test_hidden_listing_gets_the_unavailable_page(client, status):
    response = client.get(f"/l/{ListingFactory(status=status).id}")

    assert response.status_code == 404
    assert "ya no está disponible" in response.content.decode()


@pytest.fixture
def store_settings(settings):
    settings.PLAY_STORE_URL = "https://play.example/trato"
    settings.APP_STORE_URL = "https://apps.example/trato"
    return settings


@pytest.mark.parametrize("status", ["active", "paused"])
def test_page_links_to_both_stores(client, store_settings, status):
    page = get_page(client, ListingFactory(status=status))

    assert '<a href="https://play.example/trato">Google Play</a>' in page
    assert '<a href="https://apps.example/trato">App Store</a>' in page


def test_store_without_a_url_is_left_out(client, store_settings):
    store_settings.APP_STORE_URL = ""

    page = get_page(client, ListingFactory())

    assert "Google Play" in page
    assert "App Store" not in page


def test_page_offers_no_download_without_a_store(client, settings):
    settings.PLAY_STORE_URL = settings.APP_STORE_URL = ""

    assert "¿No tienes la app?" not in get_page(client, ListingFactory())


@pytest.mark.parametrize(
    ("day_offset", "expected_label"), [(0, "SOAT vigente"), (-1, "SOAT vencido")]
)
def test_certificate_is_valid_through_its_last_day(client, day_offset, expected_label):
    listing = ListingFactory(soat_expires_on=timezone.localdate() + timedelta(days=day_offset))

    assert expected_label in get_page(client, listing)


def test_only_declared_debts_are_shown(client):
    listing = ListingFactory(has_lien=True, has_unpaid_fines=False, has_unpaid_taxes=None)

    page = get_page(client, listing)

    assert "Con prenda" in page
    assert "Sin multas" in page
    assert "impuestos" not in page.lower()
