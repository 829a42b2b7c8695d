import uuid

import pytest

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import UserFactory
from trato.documents.models import DocumentSet
from trato.documents.tests.uploads import (
    BUYER,
    DETAILS,
    SELLER,
    TERMS,
    create_file,
    create_pdf,
    upload_document_set,
)

SET_ID = "7b0e6f0a-52d5-4d0b-9a55-0c1d2e3f4a5b"
PDF_FRAME_SIZE = create_pdf(b"").size


def test_upload_returns_the_details_unchanged(owner_client):
    response = upload_document_set(owner_client, id=SET_ID)

    assert response.status_code == 201
    assert response.json() == {
        "id": SET_ID,
        "generated_at": "2026-06-01T10:00:00-05:00",
        "details": DETAILS,
    }


def test_upload_writes_three_private_files_and_no_public_one(
    owner_client, count_private_files, settings
):
    upload_document_set(owner_client)

    assert count_private_files() == 3
    assert not settings.MEDIA_ROOT.exists()


def test_repeated_upload_returns_the_first_result(owner_client, count_private_files):
    first_response = upload_document_set(owner_client, id=SET_ID)

    response = upload_document_set(owner_client, id=SET_ID, detail_changes={"price": 1})

    assert (response.status_code, response.json()) == (200, first_response.json())
    assert count_private_files() == 3


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_store_one_set(create_client, owner):
    clients = [create_client(owner) for _ in range(3)]

    responses = run_concurrently(
        [lambda client=client: upload_document_set(client, id=SET_ID) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_correction_replaces_the_set_and_its_files(
    owner_client, count_private_files, django_capture_on_commit_callbacks
):
    upload_document_set(owner_client, id=SET_ID)

    with django_capture_on_commit_callbacks(execute=True):
        upload_document_set(
            owner_client,
            id=SET_ID,
            generated_at="2026-06-01T16:00:00Z",
            detail_changes={"price": 70_000_000},
        )

    assert DocumentSet.objects.get().price == 70_000_000
    assert count_private_files() == 3


def test_late_upload_does_not_undo_a_correction(owner_client):
    upload_document_set(owner_client, id=SET_ID, generated_at="2026-06-01T16:00:00Z")

    upload_document_set(owner_client, id=SET_ID, detail_changes={"price": 1})

    assert DocumentSet.objects.get().price == 71_200_000


def test_upload_cannot_replace_another_users_set(owner_client, create_client):
    upload_document_set(owner_client, id=SET_ID)

    response = upload_document_set(
        create_client(UserFactory()), id=SET_ID, generated_at="2026-06-02T00:00:00Z"
    )

    assert get_error(response) == (404, "not_found", None)


def test_upload_accepts_a_pdf_of_exactly_5_mb(owner_client):
    file = create_pdf(b"0" * (5 * 1024 * 1024 - PDF_FRAME_SIZE))

    assert upload_document_set(owner_client, sale_contract=file).status_code == 201


def test_upload_refuses_a_pdf_over_5_mb(owner_client):
    file = create_pdf(b"0" * (5 * 1024 * 1024 - PDF_FRAME_SIZE + 1))

    response = upload_document_set(owner_client, sale_contract=file)

    assert get_error(response) == (400, "file_too_large", "sale_contract")


@pytest.mark.parametrize("content", [b"<html>%%EOF", b"%PDF-1.4 truncated", b"%"])
def test_upload_refuses_a_file_that_is_not_a_complete_pdf(
    owner_client, count_private_files, content
):
    response = upload_document_set(owner_client, transfer_form=create_file(content))

    assert get_error(response) == (400, "invalid_pdf", "transfer_form")
    assert count_private_files() == 0


@pytest.mark.parametrize("part", ["details", "mandate_contract"])
def test_upload_requires_every_part(owner_client, part):
    response = upload_document_set(owner_client, **{part: None})

    assert get_error(response) == (400, "required", part)


def test_upload_refuses_details_that_are_not_json(owner_client):
    response = upload_document_set(owner_client, details="{plate")

    assert get_error(response) == (400, "invalid_json", "details.non_field_errors")


@pytest.mark.parametrize(
    ("detail_changes", "expected_code", "expected_field"),
    [
        ({"price": 0}, "min_value", "price"),
        ({"price": "150.000"}, "invalid", "price"),
        ({"plate": "AB1234"}, "invalid", "plate"),
        ({"seller": {**SELLER, "id_number": "10A0304"}}, "invalid_id_number", "seller.id_number"),
        ({"seller": {**SELLER, "address": " "}}, "blank", "seller.address"),
        ({"seller": {**SELLER, "id_type": "NIT"}}, "required", "seller.company_name"),
        ({"buyer": {**BUYER, "id_type": "CC"}}, "required", "buyer.given_names"),
        ({"buyer": SELLER}, "same_party", "buyer"),
        ({"terms": {**TERMS, "lien": "lifted"}}, "required", "terms.lien_creditor"),
        ({"terms": {**TERMS, "signing_date": "2026-02-30"}}, "invalid", "terms.signing_date"),
        ({"agent": {"role": "thirdParty"}}, "required", "agent.person"),
    ],
)
def test_upload_names_the_invalid_detail(
    owner_client, detail_changes, expected_code, expected_field
):
    response = upload_document_set(owner_client, detail_changes=detail_changes)

    assert get_error(response) == (400, expected_code, f"details.{expected_field}")


def test_upload_is_refused_at_200_stored_sets(owner_client, owner):
    DocumentSet.objects.bulk_create(
        DocumentSet(id=uuid.uuid4(), owner=owner, generated_at=owner.created_at, **DETAILS)
        for _ in range(200)
    )

    assert get_error(upload_document_set(owner_client)) == (409, "document_limit_reached", None)


def test_upload_is_rate_limited(owner_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "document_upload": (1, 3600)}
    upload_document_set(owner_client)

    assert upload_document_set(owner_client).status_code == 429


def test_upload_requires_a_complete_profile(create_client):
    response = upload_document_set(create_client(UserFactory(privacy_accepted_at=None)))

    assert get_error(response) == (403, "profile_incomplete", None)
