import pytest
from django.utils import timezone

from trato.accounts.tests.factories import AdvisorFactory, OperatorFactory
from trato.core.events import get_partner_topic, get_user_topic
from trato.credit.selectors import count_undelivered_responses
from trato.credit.tasks import notify_new_advisors
from trato.credit.tests.factories import (
    LenderFactory,
    LenderResponseFactory,
    build_application_body,
    build_approval_body,
)
from trato.notifications.models import Notification
from trato.notifications.tasks import deliver_notification

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator_client(create_client):
    return create_client(OperatorFactory())


def submit_application(client):
    return client.post("/credit/applications", build_application_body()).json()


def list_deliveries(client):
    return client.get("/operator/lender-deliveries").json()["results"]


def test_sent_email_marks_the_request_delivered(applicant_client, advisor):
    submit_application(applicant_client)

    deliver_notification(str(advisor.notifications.get().id))

    assert count_undelivered_responses() == 0


def test_notification_read_in_the_app_marks_the_request_delivered(applicant_client, advisor):
    submit_application(applicant_client)

    advisor.notifications.update(read_at=timezone.now())

    assert count_undelivered_responses() == 0


def test_operator_sees_a_lender_without_advisors(applicant_client, operator_client):
    LenderFactory(name="Cooperativa Yarumo")

    submit_application(applicant_client)

    (row,) = list_deliveries(operator_client)
    assert (row["lender"]["name"], row["has_advisor"]) == ("Cooperativa Yarumo", False)


def test_operator_sees_failed_attempts(applicant_client, advisor, operator_client):
    submit_application(applicant_client)

    advisor.notifications.update(attempt_count=3)

    (row,) = list_deliveries(operator_client)
    assert (row["has_advisor"], row["attempt_count"]) == (True, 3)


def test_operator_sees_no_applicant_or_finances(operator_client, lender_response):
    (row,) = list_deliveries(operator_client)

    assert set(row) == {
        "id",
        "lender",
        "has_advisor",
        "attempt_count",
        "next_attempt_at",
        "created_at",
    }


def test_advisor_cannot_list_deliveries(advisor_client):
    assert advisor_client.get("/operator/lender-deliveries").status_code == 403


@pytest.mark.parametrize("row_count", [1, 10])
def test_deliveries_query_count_is_constant(operator_client, django_assert_num_queries, row_count):
    LenderResponseFactory.create_batch(row_count)

    with django_assert_num_queries(2):
        list_deliveries(operator_client)


def test_advisor_who_joins_an_unreachable_lender_is_notified_once(applicant_client):
    lender = LenderFactory()
    submit_application(applicant_client)
    advisor = AdvisorFactory(partner=lender)

    notify_new_advisors()
    notify_new_advisors()

    assert [n.title for n in advisor.notifications.all()] == ["Nueva solicitud de crédito"]


def test_cancelled_application_is_not_announced_to_a_new_advisor(applicant_client):
    lender = LenderFactory()
    application = submit_application(applicant_client)
    applicant_client.post(f"/credit/applications/{application['id']}/cancel")
    AdvisorFactory(partner=lender)

    notify_new_advisors()

    assert not Notification.objects.exists()


def test_cancelling_stops_the_retries(applicant_client, advisor):
    application = submit_application(applicant_client)

    applicant_client.post(f"/credit/applications/{application['id']}/cancel")

    assert advisor.notifications.get().next_attempt_at is None


@pytest.mark.parametrize("audience", ["applicant", "lender"])
def test_answer_publishes_a_credit_event(advisor_client, lender_response, capture_events, audience):
    topics = {
        "applicant": get_user_topic(lender_response.application.user_id),
        "lender": get_partner_topic(lender_response.partner_id),
    }
    url = f"/lender-responses/{lender_response.id}"

    events = capture_events(lambda: advisor_client.put(url, build_approval_body()))

    assert (topics[audience], "credit") in events
