import pytest
from django.utils import timezone

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Listing
from trato.marketplace.services.questions import answer_question, ask_question
from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def listing():
    return ListingFactory(plate="JKL427")


@pytest.fixture
def question(listing):
    return ask_question(author=UserFactory(), listing_id=listing.id, text="¿Tiene dos llaves?")


@pytest.fixture
def post_question(create_client):
    def post_text(listing, text="¿Tiene dos llaves?", author=None):
        client = create_client(author or UserFactory())
        return client.post(f"/listings/{listing.id}/questions", {"text": text})

    return post_text


@pytest.fixture
def put_answer(create_client, question):
    def put_text(answer, user=None):
        client = create_client(user or question.listing.seller)
        return client.put(f"/questions/{question.id}/answer", {"answer": answer})

    return put_text


def list_questions(client, listing):
    return client.get(f"/listings/{listing.id}/questions").json()["results"]


def test_unanswered_question_is_hidden_from_guests(listing, question, guest_client):
    assert list_questions(guest_client, listing) == []


def test_unanswered_question_is_hidden_from_other_users(listing, question, create_client):
    assert list_questions(create_client(UserFactory()), listing) == []


def test_author_sees_their_unanswered_question(listing, question, create_client):
    (row,) = list_questions(create_client(question.author), listing)

    assert (row["text"], row["is_own"]) == ("¿Tiene dos llaves?", True)


def test_seller_sees_a_question_without_its_author(listing, question, create_client):
    (row,) = list_questions(create_client(listing.seller), listing)

    assert set(row) == {"id", "text", "answer", "created_at", "answered_at", "is_own"}


def test_answered_question_is_public(listing, put_answer, guest_client):
    put_answer("Sí, las dos.")

    (row,) = list_questions(guest_client, listing)

    assert (row["text"], row["answer"]) == ("¿Tiene dos llaves?", "Sí, las dos.")


def test_questions_of_a_paused_listing_are_not_found(guest_client):
    response = guest_client.get(f"/listings/{ListingFactory(status='paused').id}/questions")

    assert response.status_code == 404


def test_seller_sees_the_questions_of_a_paused_listing(listing, question, create_client):
    Listing.objects.filter(id=listing.id).update(status="paused")

    assert len(list_questions(create_client(listing.seller), listing)) == 1


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Llámame al 310 555 1234", "contains_phone"),
        ("Escríbeme a ana@example.com", "contains_email"),
        ("Mira www.example.com", "contains_url"),
        ("¿Es el JKL 427?", "contains_plate"),
        ("   ", "blank"),
        ("a" * 301, "max_length"),
        ("a\0b", "null_characters_not_allowed"),
    ],
)
def test_invalid_question_is_rejected(listing, post_question, text, expected_code):
    assert get_error(post_question(listing, text)) == (400, expected_code, "text")


def test_answer_passes_the_contact_filter(put_answer):
    assert get_error(put_answer("Llámame al 310 555 1234")) == (400, "contains_phone", "answer")


def test_answer_with_the_listings_plate_is_rejected(put_answer):
    assert get_error(put_answer("Es el JKL 427")) == (400, "contains_plate", "answer")


def test_repeated_question_returns_the_first(listing, question, post_question):
    response = post_question(listing, question.text, question.author)

    assert response.json()["id"] == str(question.id)


def test_guest_cannot_ask(listing, guest_client):
    response = guest_client.post(f"/listings/{listing.id}/questions", {"text": "¿Sigue?"})

    assert response.status_code == 401


def test_suspended_user_cannot_ask(listing, post_question):
    response = post_question(listing, author=UserFactory(suspended_at=timezone.now()))

    assert get_error(response) == (403, "account_suspended", None)


def test_seller_cannot_ask(listing, post_question):
    assert get_error(post_question(listing, author=listing.seller)) == (403, "own_listing", None)


@pytest.mark.parametrize("fields", [{"status": "paused"}, {"is_in_showroom": True}])
def test_listing_that_takes_no_bids_takes_no_questions(post_question, fields):
    assert get_error(post_question(ListingFactory(**fields))) == (409, "questions_closed", None)


def test_twenty_first_question_in_an_hour_is_rate_limited(listing, post_question, time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    author = UserFactory()

    responses = [post_question(listing, f"Pregunta {index}", author) for index in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


def test_answer_is_not_found_for_the_author(question, put_answer):
    assert put_answer("Sí.", question.author).status_code == 404


def test_answer_can_be_corrected(put_answer):
    put_answer("Sí.")

    assert put_answer("Solo una.").json()["answer"] == "Solo una."


def test_question_of_a_sold_listing_cannot_be_answered(listing, put_answer):
    Listing.objects.filter(id=listing.id).update(status="sold")

    assert get_error(put_answer("Sí.")) == (409, "questions_closed", None)


def test_seller_is_notified_of_a_question(listing, post_question, sent_notifications):
    post_question(listing)

    assert list_notification_titles(sent_notifications, listing.seller) == [
        "Tienes una pregunta nueva"
    ]


def test_author_is_notified_of_the_first_answer_only(listing, question, sent_notifications):
    answer_question(seller=listing.seller, question_id=question.id, answer="Sí.")
    answer_question(seller=listing.seller, question_id=question.id, answer="Solo una.")

    assert list_notification_titles(sent_notifications, question.author) == [
        "Respondieron tu pregunta"
    ]


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(listing, create_client, django_assert_num_queries, row_count):
    for author in UserFactory.create_batch(row_count):
        ask_question(author=author, listing_id=listing.id, text="¿Tiene dos llaves?")
    client = create_client(listing.seller)

    with django_assert_num_queries(3):
        list_questions(client, listing)
