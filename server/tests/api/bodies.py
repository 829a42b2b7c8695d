"""Valid request bodies that depend on the dataset or on the user who sends them."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from tests.helpers import create_jpeg
from trato.accounts.models import SignInCode
from trato.accounts.tests.factories import UserFactory
from trato.credit.tests.factories import build_application_body
from trato.documents.tests.uploads import build_document_parts
from trato.marketplace.tests.listing_requests import build_listing_body


def build_code_verification(dataset, user):
    SignInCode.objects.create(
        contact="new@example.com",
        code_hash=make_password("123456"),
        expires_at=timezone.now() + timedelta(minutes=10),
    )
    return {"contact": "new@example.com", "code": "123456"}


def build_profile(dataset, user):
    return {
        "full_name": "Nuevo Nombre",
        "id_type": "CC",
        "id_number": "79123456",
        "city_id": dataset.ids["city"],
        "privacy_accepted": True,
    }


def build_new_listing(dataset, user):
    return build_listing_body(user or dataset.users["seller"])


def build_listing_edit(dataset, user):
    return build_listing_body(dataset.users["seller"], plate=dataset.listings["active"].plate)


def build_photo_upload(dataset, user):
    return {"file": SimpleUploadedFile("photo.jpg", create_jpeg())}


def build_document_upload(dataset, user):
    return build_document_parts()


def build_dealer_offer(dataset, user):
    return {"amount": 36_000_000, "valid_until": timezone.localdate().isoformat()}


def build_plate_claim(dataset, user):
    return {"plate": dataset.listings["active"].plate, "details": "La placa es de mi carro."}


def build_credit_application(dataset, user):
    return build_application_body()


def build_partner_application(dataset, user):
    return {
        "kind": "dealer",
        "company_name": "Autos Norte",
        "tax_id": "9001234568",
        "city_id": dataset.ids["city"],
    }


def build_staff_member(dataset, user):
    return {"contact": UserFactory().email}


def build_account_lookup(dataset, user):
    return {"contact": dataset.users["bidder"].email}


def build_model(dataset, user):
    make_id = dataset.ids["make"]
    return {"name": "Versa", "first_year": 2012, "make_id": make_id, "vehicle_type": "car"}


def build_price_reference(dataset, user):
    model_id = dataset.ids["model"]
    return {"year": 2020, "source": "Guía", "median_price": 55_000_000, "model_id": model_id}
