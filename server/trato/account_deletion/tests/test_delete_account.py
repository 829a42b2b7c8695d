import pytest
from django.apps import apps
from django.core.files.base import ContentFile

from tests.helpers import get_error, list_notification_titles, run_concurrently
from trato.accounts.models import User
from trato.accounts.tests.factories import AdvisorFactory, OperatorFactory, UserFactory
from trato.credit.tests.factories import LenderResponseFactory
from trato.documents.tests.uploads import create_pdf, upload_document_set
from trato.marketplace.models import Inquiry, Question
from trato.marketplace.tests.factories import (
    ListingFactory,
    PhotoFactory,
    create_accepted_bid_introduction,
    create_bid,
)
from trato.moderation.models import PartnerApplication, Report

PROFILE = {
    "full_name": "Zoraida Quintanilla",
    "id_number": "7766554433",
    "phone": "+573157654321",
    "email": "zoraida@example.com",
}
SIGNATURE = " ".join(PROFILE.values())


@pytest.fixture
def user(db):
    return UserFactory(**PROFILE)


@pytest.fixture
def delete_account(create_client, django_capture_on_commit_callbacks):
    def delete_through_api(user):
        with django_capture_on_commit_callbacks(execute=True):
            return create_client(user).delete("/me")

    return delete_through_api


def create_personal_data(user, client):
    client.post("/auth/request", {"contact": user.email})
    own_listing = ListingFactory(seller=user, description=SIGNATURE)
    PhotoFactory(owner=user, listing=own_listing, image=ContentFile(SIGNATURE, "photo.jpg"))
    ListingFactory(seller=user, status="sold", description=SIGNATURE)
    Question.objects.create(listing=own_listing, author=UserFactory(), answer=SIGNATURE)
    create_accepted_bid_introduction(own_listing)

    other_listing = ListingFactory()
    Question.objects.create(listing=other_listing, author=user, text=SIGNATURE)
    Inquiry.objects.create(listing=other_listing, author=user, message=SIGNATURE)
    Report.objects.create(listing=other_listing, reporter=user, details=SIGNATURE)
    create_accepted_bid_introduction(other_listing, buyer=user)

    PartnerApplication.objects.create(applicant=user, city=user.city, message=SIGNATURE)
    LenderResponseFactory(application__user=user, message=SIGNATURE)
    upload_document_set(client, sale_contract=create_pdf(SIGNATURE.encode()))


def find_personal_data(storage_directory):
    """Return the tables and files that hold any value of PROFILE."""
    contents = {model._meta.label: str(list(model.objects.values())) for model in apps.get_models()}
    for path in storage_directory.rglob("*.*"):
        contents[path] = path.read_text(errors="replace")
    return [
        location
        for location, text in contents.items()
        if any(value.lower() in text.lower() for value in PROFILE.values())
    ]


def test_no_table_or_file_keeps_personal_data(user, create_client, delete_account, tmp_path):
    create_personal_data(user, create_client(user))
    assert len(find_personal_data(tmp_path)) == 11

    delete_account(user)

    assert find_personal_data(tmp_path) == []


def test_another_users_documents_are_kept(user, create_client, delete_account, tmp_path):
    upload_document_set(create_client(UserFactory()), sale_contract=create_pdf(SIGNATURE.encode()))

    delete_account(user)

    assert [path.suffix for path in find_personal_data(tmp_path)] == [".pdf"]


def test_advisors_messages_are_erased(delete_account, db, tmp_path):
    advisor = AdvisorFactory(**PROFILE)
    LenderResponseFactory(partner=advisor.partner, advisor=advisor, message=SIGNATURE)

    delete_account(advisor)

    assert find_personal_data(tmp_path) == []


def test_every_token_is_revoked(user, create_client, delete_account):
    other_device = create_client(user)

    delete_account(user)

    assert other_device.get("/me").status_code == 401


def test_listing_is_no_longer_public(user, delete_account, guest_client):
    listing = ListingFactory(seller=user)

    delete_account(user)

    assert guest_client.get(f"/listings/{listing.id}").status_code == 404


def test_top_bid_is_recomputed(user, delete_account):
    listing = ListingFactory()
    create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000, bidder=user)

    delete_account(user)

    listing.refresh_from_db()
    assert (listing.top_bid_amount, listing.bid_count) == (30_000_000, 1)


def test_open_introduction_fails(user, delete_account):
    introduction = create_accepted_bid_introduction(buyer=user)

    delete_account(user)

    introduction.refresh_from_db()
    assert introduction.status == "failed"


def test_other_party_is_notified(user, delete_account, sent_notifications):
    introduction = create_accepted_bid_introduction(ListingFactory(seller=user))
    sent_notifications.clear()

    delete_account(user)

    assert len(list_notification_titles(sent_notifications, introduction.buyer)) == 1


def test_closed_introduction_remains_without_the_seller(user, delete_account, create_client):
    introduction = create_accepted_bid_introduction(ListingFactory(seller=user))
    create_client(user).post(f"/introductions/{introduction.id}/close")

    delete_account(user)

    body = create_client(introduction.buyer).get(f"/introductions/{introduction.id}").json()
    assert (body["status"], body["seller"]) == ("closed", None)


def test_last_operator_is_refused(delete_account, db):
    assert get_error(delete_account(OperatorFactory())) == (409, "last_operator", None)


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneously_leaving_operators_stays(create_client):
    clients = [create_client(OperatorFactory()) for _ in range(2)]

    run_concurrently([lambda client=client: client.delete("/me") for client in clients])

    assert User.objects.filter(role="operator").count() == 1
