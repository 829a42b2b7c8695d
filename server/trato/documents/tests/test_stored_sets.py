import pytest
from django.db import transaction

from trato.accounts.tests.factories import UserFactory
from trato.documents.models import DocumentSet
from trato.documents.services import erase_user_documents
from trato.documents.tests.uploads import upload_document_set


@pytest.fixture
def set_url(owner_client):
    return f"/documents/{upload_document_set(owner_client).json()['id']}"


@pytest.fixture
def other_client(create_client):
    return create_client(UserFactory())


def test_list_is_ordered_newest_first(owner_client):
    upload_document_set(
        owner_client, generated_at="2026-06-02T00:00:00Z", detail_changes={"plate": "NEW123"}
    )
    upload_document_set(owner_client, detail_changes={"plate": "OLD123"})

    results = owner_client.get("/documents").json()["results"]

    assert [result["details"]["plate"] for result in results] == ["NEW123", "OLD123"]


@pytest.mark.parametrize("set_count", [1, 10])
def test_list_makes_two_queries(owner_client, django_assert_num_queries, set_count):
    for _ in range(set_count):
        upload_document_set(owner_client)

    with django_assert_num_queries(2):
        owner_client.get("/documents")


@pytest.mark.usefixtures("set_url")
def test_list_omits_another_users_sets(other_client):
    assert other_client.get("/documents").json()["results"] == []


def test_list_requires_a_token(guest_client):
    assert guest_client.get("/documents").status_code == 401


def test_owner_downloads_a_file_from_another_phone(create_client, owner, set_url):
    response = create_client(owner).get(f"{set_url}/files/transfer_form")

    assert response.getvalue() == b"%PDF-1.4\nform\n%%EOF\n"


def test_download_is_an_uncached_pdf_attachment(owner_client, set_url):
    response = owner_client.get(f"{set_url}/files/sale_contract")
    response.getvalue()

    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == 'attachment; filename="sale_contract-JKL427.pdf"'
    assert response["Cache-Control"] == "private, no-store"


def test_download_of_an_unknown_kind_is_404(owner_client, set_url):
    assert owner_client.get(f"{set_url}/files/invoice").status_code == 404


def test_download_of_another_users_file_is_404(other_client, set_url):
    assert other_client.get(f"{set_url}/files/sale_contract").status_code == 404


def test_download_requires_a_token(guest_client, set_url):
    assert guest_client.get(f"{set_url}/files/sale_contract").status_code == 401


def test_delete_removes_the_set_and_its_files(
    owner_client, set_url, count_private_files, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        response = owner_client.delete(set_url)

    assert (response.status_code, DocumentSet.objects.count(), count_private_files()) == (204, 0, 0)


def test_delete_of_another_users_set_is_404(other_client, set_url):
    assert other_client.delete(set_url).status_code == 404


@pytest.mark.usefixtures("set_url")
def test_erase_removes_only_that_users_documents(
    owner, other_client, count_private_files, django_capture_on_commit_callbacks
):
    upload_document_set(other_client, detail_changes={"plate": "XYZ987"})

    with django_capture_on_commit_callbacks(execute=True):
        erase_user_documents(user=owner)

    assert (DocumentSet.objects.get().plate, count_private_files()) == ("XYZ987", 3)


@pytest.mark.usefixtures("set_url")
def test_erase_keeps_the_files_after_a_rollback(
    owner, count_private_files, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        erase_user_documents(user=owner)
        transaction.set_rollback(True)

    assert count_private_files() == 3
