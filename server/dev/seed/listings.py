"""Sample listings, with their sellers, reference prices and history. All of it is invented."""

from datetime import date, timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.logins import get_or_create_login
from dev.seed.events import replay_events
from dev.seed.photos import load_photo_contents
from dev.seed.tables import Row, build_email, get_user, get_vehicle_model, read_rows, rewind_clock
from trato.catalog.models import City
from trato.marketplace.services.listings import create_listing
from trato.marketplace.services.photos import create_photo
from trato.pricing.models import PriceReference

# Each is a column of price_references.csv.
PRICE_SOURCES = ("Guía Andina", "Índice Rodante", "Boletín del Usado")
DECLARATION_VALUES = {"yes": True, "no": False, "": None}


def seed_listings() -> None:
    for row in read_rows("users.csv"):
        get_or_create_login(contact=build_email(row.pop("username")), **row)
    _create_price_references()
    today = timezone.localdate()
    for row in read_rows("listings.csv"):
        with rewind_clock(row):
            _create_sample_listing(row, today)
    replay_events()


def _create_price_references() -> None:
    PriceReference.objects.bulk_create(
        PriceReference(
            model=get_vehicle_model(row),
            year=int(row["year"]),
            source=source,
            median_price=int(row[source]),
            updated_at=timezone.localdate(),
        )
        for row in read_rows("price_references.csv")
        for source in PRICE_SOURCES
        if row[source]
    )


def _create_sample_listing(row: Row, today: date) -> None:
    seller = get_user(row["seller"])
    model = get_vehicle_model(row)
    contents = load_photo_contents(
        model_name=model.full_name, illustration_name=row["illustration"]
    )
    photos = [create_photo(owner=seller, file=ContentFile(content)) for content in contents]
    create_listing(
        seller=seller,
        photo_ids=[photo.id for photo in photos],
        plate=row["plate"],
        model=model,
        year=int(row["year"]),
        km=int(row["km"]),
        owner_count=int(row["owner_count"]),
        accident_count=int(row["accident_count"]),
        fuel=row["fuel"],
        transmission=row["transmission"],
        city=City.objects.get(name=row["city"]),
        description=row["description"],
        asking_price=int(row["asking_price"]) if row["asking_price"] else None,
        has_lien=DECLARATION_VALUES[row["has_lien"]],
        has_unpaid_fines=DECLARATION_VALUES[row["has_unpaid_fines"]],
        has_unpaid_taxes=DECLARATION_VALUES[row["has_unpaid_taxes"]],
        soat_expires_on=_calculate_expiry_date(today, row["soat_days_left"]),
        roadworthiness_expires_on=_calculate_expiry_date(today, row["roadworthiness_days_left"]),
    )


def _calculate_expiry_date(today: date, days_left: str) -> date | None:
    return today + timedelta(days=int(days_left)) if days_left else None
