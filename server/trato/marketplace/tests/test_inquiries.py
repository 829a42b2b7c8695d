import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.marketplace.models import Inquiry
from trato.marketplace.selectors.inquiries import count_pending_inquiries
from trato.marketplace.services.erasure import erase_marketplace_data
from trato.marketplace.services.inquiries import answer_inquiry
from trato.marketplace.tests.dealer_factories import ApprovedConsignmentFactory, InquiryFactory
from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def listing():
    return ApprovedConsignmentFactory().listing


def send_inquiry(client, listing, message="¿Puedo verlo el sábado?"):
    return client.post(f"/listings/{listing.id}/inquiries", {"message": message})


def test_inquiry_notifies_operator_and_not_seller(create_client, listing, sent_notifications):
    operator = OperatorFactory()

    send_inquiry(create_client(UserFactory()), listing)

    assert [notification.user_id for notification in sent_notifications] == [operator.id]


def test_repeated_inquiry_creates_one_row(create_client, listing):
    client = create_client(UserFactory())

    send_inquiry(client, listing)
    send_inquiry(client, listing)

    assert Inquiry.objects.count() == 1


def test_inquiry_requires_sign_in(guest_client, listing):
    assert send_inquiry(guest_client, listing).status_code == 401


def test_inquiry_about_own_listing_is_refused(create_client, listing):
    response = send_inquiry(create_client(listing.seller), listing)

    assert get_error(response) == (403, "own_listing", None)


@pytest.mark.parametrize("fields", [{}, {"is_in_showroom": True, "status": "paused"}])
def test_inquiry_outside_public_showroom_is_refused(create_client, fields):
    response = send_inquiry(create_client(UserFactory()), ListingFactory(**fields))

    assert get_error(response) == (409, "not_in_showroom", None)


@pytest.mark.parametrize(("message", "expected_code"), [(" ", "blank"), ("a" * 501, "max_length")])
def test_invalid_message_is_refused(create_client, listing, message, expected_code):
    response = send_inquiry(create_client(UserFactory()), listing, message)

    assert get_error(response) == (400, expected_code, "message")


def test_inquiries_are_rate_limited(create_client, listing, settings):
    settings.RATE_LIMITS = {"inquiry": (1, 3600)}
    client = create_client(UserFactory())
    send_inquiry(client, listing, "Primera")

    assert send_inquiry(client, listing, "Segunda").status_code == 429


def test_seller_does_not_see_inquiries(create_client):
    client = create_client(InquiryFactory().listing.seller)

    assert client.get("/me/inquiries").json()["results"] == []
    assert client.get("/operator/inquiries").status_code == 403


def test_operator_sees_authors_contact(create_client):
    InquiryFactory(
        author__full_name="Ana Ruiz", author__phone="+573001234567", author__email="a@example.com"
    )

    rows = create_client(OperatorFactory()).get("/operator/inquiries").json()["results"]

    assert [row["author"] for row in rows] == [
        {"full_name": "Ana Ruiz", "phone": "+573001234567", "email": "a@example.com"}
    ]


def test_author_reads_answer(create_client):
    inquiry = InquiryFactory()

    path = f"/operator/inquiries/{inquiry.id}/answer"
    create_client(OperatorFactory()).post(path, {"answer": "Sí, a las 10."})

    rows = create_client(inquiry.author).get("/me/inquiries").json()["results"]
    assert [row["answer"] for row in rows] == ["Sí, a las 10."]


def test_repeated_answer_notifies_author_once(sent_notifications):
    inquiry = InquiryFactory()

    answer_inquiry(inquiry_id=inquiry.id, answer="Sí.")
    answer_inquiry(inquiry_id=inquiry.id, answer="Sí.")

    assert [notification.user_id for notification in sent_notifications] == [inquiry.author_id]


def test_second_answer_is_refused(create_client):
    inquiry = answer_inquiry(inquiry_id=InquiryFactory().id, answer="Sí.")

    path = f"/operator/inquiries/{inquiry.id}/answer"
    response = create_client(OperatorFactory()).post(path, {"answer": "No."})

    assert get_error(response) == (409, "inquiry_answered", None)


def test_pending_count_excludes_answered_inquiries():
    InquiryFactory.create_batch(2)
    answer_inquiry(inquiry_id=InquiryFactory().id, answer="Sí.")

    assert count_pending_inquiries() == 2


def test_erasure_keeps_inquiries_of_other_authors():
    inquiry, other_inquiry = InquiryFactory.create_batch(2)

    erase_marketplace_data(user=inquiry.author)

    assert list(Inquiry.objects.all()) == [other_inquiry]


@pytest.mark.parametrize("path", ["/me/inquiries", "/operator/inquiries"])
@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(create_client, django_assert_num_queries, path, row_count):
    operator = OperatorFactory()
    InquiryFactory.create_batch(row_count, author=operator)
    client = create_client(operator)

    with django_assert_num_queries(2):
        client.get(path)
