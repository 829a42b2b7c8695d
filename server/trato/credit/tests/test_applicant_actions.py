import pytest

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import UserFactory
from trato.credit.models import ApplicantReply, LenderResponse
from trato.credit.tests.factories import CreditApplicationFactory, LenderResponseFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def application(applicant):
    return CreditApplicationFactory(user=applicant)


@pytest.fixture
def question(application, advisor):
    return LenderResponseFactory(
        application=application,
        partner=advisor.partner,
        advisor=advisor,
        status="needsInfo",
        message="¿Cuánto llevas en tu empleo?",
    )


@pytest.fixture
def approval(application, advisor):
    return LenderResponseFactory(
        application=application, partner=advisor.partner, advisor=advisor, approved=True
    )


def send_reply(client, lender_response):
    return client.post(f"/lender-responses/{lender_response.id}/reply", {"text": "Cuatro años."})


def choose_approval(client, lender_response):
    return client.post(f"/lender-responses/{lender_response.id}/choose")


def cancel_application(client, application):
    return client.post(f"/credit/applications/{application.id}/cancel")


def test_list_holds_own_applications_newest_first(applicant, applicant_client):
    CreditApplicationFactory(user=applicant, amount=10_000_000, status="cancelled")
    CreditApplicationFactory(user=applicant, amount=20_000_000)
    CreditApplicationFactory(amount=30_000_000)

    results = applicant_client.get("/credit/applications").json()["results"]

    assert [row["amount"] for row in results] == [20_000_000, 10_000_000]


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(
    applicant, applicant_client, advisor, django_assert_num_queries, row_count
):
    LenderResponseFactory.create_batch(
        row_count,
        application__user=applicant,
        application__status="answered",
        advisor=advisor,
        approved=True,
    )

    with django_assert_num_queries(3):
        applicant_client.get("/credit/applications")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/credit/applications/{application_id}"),
        ("post", "/credit/applications/{application_id}/cancel"),
        ("post", "/lender-responses/{response_id}/reply"),
        ("post", "/lender-responses/{response_id}/choose"),
    ],
)
def test_another_user_gets_404(create_client, approval, method, path):
    send_request = getattr(create_client(UserFactory()), method)
    url = path.format(application_id=approval.application_id, response_id=approval.id)

    assert send_request(url, {"text": "Hola"}).status_code == 404


def test_reply_sets_reviewing(applicant_client, question):
    response = send_reply(applicant_client, question)

    assert response.json()["responses"][0]["status"] == "reviewing"


def test_applicant_reads_their_reply(applicant_client, question):
    (response,) = send_reply(applicant_client, question).json()["responses"]

    (reply,) = response["replies"]
    assert (reply["question"], reply["text"]) == ("¿Cuánto llevas en tu empleo?", "Cuatro años.")


def test_reply_time_is_in_bogota_time(applicant_client, question, time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)

    (response,) = send_reply(applicant_client, question).json()["responses"]

    assert response["replies"][0]["created_at"] == "2026-06-01T07:00:00-05:00"


def test_advisor_reads_the_reply_with_its_question(applicant_client, advisor_client, question):
    send_reply(applicant_client, question)

    (reply,) = advisor_client.get(f"/lender-responses/{question.id}").json()["replies"]
    assert (reply["question"], reply["text"]) == ("¿Cuánto llevas en tu empleo?", "Cuatro años.")


def test_reply_notifies_that_lender_only(
    applicant_client, application, advisor, question, sent_notifications
):
    LenderResponseFactory(application=application, advisor=UserFactory(), status="reviewing")

    send_reply(applicant_client, question)

    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (advisor.id, "Respondieron tu pregunta")
    ]


def test_repeated_reply_is_stored_once(applicant_client, question):
    send_reply(applicant_client, question)

    response = send_reply(applicant_client, question)

    assert (response.status_code, ApplicantReply.objects.count()) == (200, 1)


def test_reply_without_question_is_refused(applicant_client, lender_response):
    response = send_reply(applicant_client, lender_response)

    assert get_error(response) == (409, "no_open_question", None)


def test_reply_after_cancelling_is_refused(applicant_client, application, question):
    cancel_application(applicant_client, application)

    assert get_error(send_reply(applicant_client, question)) == (409, "no_open_question", None)


@pytest.mark.parametrize("status", ["open", "answered"])
def test_choosing_an_approval_closes_the_application(applicant, applicant_client, status):
    approval = LenderResponseFactory(
        application__user=applicant, application__status=status, approved=True
    )

    body = choose_approval(applicant_client, approval).json()

    assert (body["status"], body["responses"][0]["is_chosen"]) == ("chosen", True)


def test_choosing_withdraws_from_undecided_lenders(applicant_client, application, approval):
    pending_response = LenderResponseFactory(application=application)

    choose_approval(applicant_client, approval)

    pending_response.refresh_from_db()
    assert pending_response.is_withdrawn


def test_repeated_choice_notifies_the_advisor_once(
    applicant_client, advisor, approval, sent_notifications
):
    choose_approval(applicant_client, approval)

    response = choose_approval(applicant_client, approval)

    assert response.status_code == 200
    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (advisor.id, "Eligieron tu aprobación")
    ]


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": "reviewing"},
        {"approved": True, "partner__is_active": False},
        {"approved": True, "application__status": "chosen"},
        {"approved": True, "application__status": "expired"},
        {"approved": True, "application__status": "cancelled"},
    ],
)
def test_unavailable_approval_cannot_be_chosen(applicant, applicant_client, overrides):
    lender_response = LenderResponseFactory(application__user=applicant, **overrides)

    response = choose_approval(applicant_client, lender_response)

    assert get_error(response) == (409, "approval_unavailable", None)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_choices_choose_one_approval(applicant, application, create_client):
    approvals = LenderResponseFactory.create_batch(2, application=application, approved=True)

    responses = run_concurrently(
        [lambda a=approval: choose_approval(create_client(applicant), a) for approval in approvals]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert LenderResponse.objects.filter(is_chosen=True).count() == 1


def test_cancelling_revokes_access_to_an_approved_row(
    applicant_client, advisor_client, application, approval
):
    cancel_application(applicant_client, application)

    assert advisor_client.get(f"/lender-responses/{approval.id}").status_code == 404


def test_cancelling_removes_the_row_from_the_queue(
    applicant_client, advisor_client, lender_response
):
    cancel_application(applicant_client, lender_response.application)

    assert advisor_client.get("/advisor/lender-responses").json()["results"] == []


def test_repeated_cancellation_notifies_the_advisor_once(
    applicant_client, application, advisor, question, sent_notifications
):
    cancel_application(applicant_client, application)

    response = cancel_application(applicant_client, application)

    assert response.json()["status"] == "cancelled"
    assert [(n.user_id, n.target.screen) for n in sent_notifications] == [(advisor.id, "Advisor")]
