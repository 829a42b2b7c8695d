"""Suspension with no report. `test_suspensions.py` covers the effects that both ways share."""

import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.marketplace.services.questions import answer_question, ask_question
from trato.marketplace.tests.factories import ListingFactory, create_bid
from trato.moderation.tests.factories import ReportFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def put_suspension(operator_client):
    def put_reason(user, reason="Insultos."):
        return operator_client.put(f"/operator/suspensions/{user.id}", {"reason": reason})

    return put_reason


@pytest.fixture
def question():
    return ask_question(author=UserFactory(), listing_id=ListingFactory().id, text="¿Es robado?")


def list_seller_questions(create_client, listing):
    return create_client(listing.seller).get(f"/listings/{listing.id}/questions").json()["results"]


def test_user_who_never_published_reads_the_reason(put_suspension, create_client):
    user = UserFactory()

    put_suspension(user)

    assert create_client(user).get("/me").json()["suspension_reason"] == "Insultos."


def test_bid_is_withdrawn(put_suspension):
    bid = create_bid(ListingFactory())

    put_suspension(bid.bidder)

    bid.refresh_from_db()
    assert bid.status == "withdrawn"


def test_unanswered_question_is_deleted(put_suspension, question, create_client):
    put_suspension(question.author)

    assert list_seller_questions(create_client, question.listing) == []


def test_seller_gets_an_event_for_a_deleted_question(put_suspension, question, capture_events):
    events = capture_events(lambda: put_suspension(question.author))

    assert (f"user.{question.listing.seller_id}", "questions") in events


def test_answered_question_stays(put_suspension, question, create_client):
    answer_question(seller=question.listing.seller, question_id=question.id, answer="No.")

    put_suspension(question.author)

    assert len(list_seller_questions(create_client, question.listing)) == 1


def test_open_report_on_the_users_listing_is_resolved(put_suspension, operator):
    report = ReportFactory()

    put_suspension(report.listing.seller)

    report.refresh_from_db()
    assert (report.status, report.decided_by) == ("sellerSuspended", operator)


def test_repeated_suspension_notifies_once(put_suspension, sent_notifications):
    user = UserFactory()
    put_suspension(user)

    put_suspension(user)

    assert list_notification_titles(sent_notifications, user) == ["Suspendimos tu cuenta"]


def test_second_suspension_with_another_reason_is_a_conflict(put_suspension):
    user = UserFactory()
    put_suspension(user)

    assert get_error(put_suspension(user, "Estafa.")) == (409, "stale_status", None)


def test_reason_is_required(put_suspension):
    assert get_error(put_suspension(UserFactory(), " ")) == (400, "blank", "reason")


def test_operator_cannot_be_suspended(put_suspension):
    assert get_error(put_suspension(OperatorFactory())) == (409, "user_is_operator", None)


def test_deleted_account_is_not_found(put_suspension, create_client):
    user = UserFactory()
    create_client(user).delete("/me")

    assert put_suspension(user).status_code == 404
