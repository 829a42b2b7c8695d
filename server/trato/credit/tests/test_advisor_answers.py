import pytest

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import (
    AdvisorFactory,
    DealerFactory,
    OperatorFactory,
    UserFactory,
)
from trato.credit.tests.factories import LenderResponseFactory, build_approval_body

pytestmark = pytest.mark.django_db


def send_answer(client, lender_response, **overrides):
    return client.put(f"/lender-responses/{lender_response.id}", build_approval_body(**overrides))


def get_application(client):
    return client.get("/credit/applications").json()["results"][0]


def test_applicant_sees_the_advisor_name_contact_and_message(
    advisor_client, applicant_client, lender_response
):
    send_answer(advisor_client, lender_response, advisor_name="Otra Persona")

    (row,) = get_application(applicant_client)["responses"]
    assert (row["advisor_name"], row["advisor_phone"], row["message"]) == (
        "Camila Rojas",
        "+573004445566",
        "Tu crédito quedó aprobado.",
    )


def test_applicant_sees_the_approved_terms(advisor_client, applicant_client, lender_response):
    send_answer(advisor_client, lender_response)

    (row,) = get_application(applicant_client)["responses"]
    assert row["approved_amount"] == 45_000_000
    assert row["approved_monthly_rate"] == 1.4
    assert row["approved_term_months"] == 48


def test_rejection_carries_no_terms(advisor_client, lender_response):
    response = send_answer(advisor_client, lender_response, status="rejected")

    assert response.json()["approved_amount"] is None


@pytest.mark.parametrize(
    ("status", "language", "expected_title"),
    [
        ("reviewing", "es", "Banco Ceiba está estudiando tu solicitud"),
        ("needsInfo", "es", "Banco Ceiba necesita más datos"),
        ("approved", "es", "¡Banco Ceiba aprobó tu crédito!"),
        ("rejected", "en", "Banco Ceiba rejected your application"),
    ],
)
def test_answer_notifies_the_applicant_in_their_language(
    advisor, advisor_client, sent_notifications, status, language, expected_title
):
    row = LenderResponseFactory(partner=advisor.partner, application__user__language=language)

    send_answer(advisor_client, row, status=status)

    assert [(n.user_id, n.title) for n in sent_notifications] == [
        (row.application.user_id, expected_title)
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_field"),
    [
        ({"status": "sent"}, "invalid_choice", "status"),
        ({"status": "needsInfo", "message": "  "}, "required", "message"),
        ({"message": "a" * 1001}, "max_length", "message"),
        ({"approved_amount": 999_999}, "min_value", "approved_amount"),
        ({"approved_monthly_rate": 5.01}, "max_value", "approved_monthly_rate"),
        ({"approved_monthly_rate": -0.1}, "min_value", "approved_monthly_rate"),
        ({"approved_monthly_rate": "1e999999"}, "max_digits", "approved_monthly_rate"),
        ({"approved_term_months": 85}, "max_value", "approved_term_months"),
    ],
)
def test_invalid_answer_names_its_field(
    advisor_client, lender_response, overrides, expected_code, expected_field
):
    response = send_answer(advisor_client, lender_response, **overrides)

    assert get_error(response) == (400, expected_code, expected_field)


def test_approval_requires_every_term(advisor_client, lender_response):
    response = advisor_client.put(
        f"/lender-responses/{lender_response.id}", {"version": 1, "status": "approved"}
    )

    assert [error["attr"] for error in response.json()["errors"]] == [
        "approved_amount",
        "approved_monthly_rate",
        "approved_term_months",
    ]


@pytest.mark.parametrize("final_status", ["approved", "rejected"])
def test_decision_is_final(advisor_client, lender_response, final_status):
    send_answer(advisor_client, lender_response, status=final_status)

    response = send_answer(advisor_client, lender_response, status="reviewing", version=2)

    assert get_error(response) == (409, "stale_status", None)


def test_colleague_sees_who_took_the_application(
    advisor, advisor_client, lender_response, create_client
):
    colleague_client = create_client(AdvisorFactory(partner=advisor.partner))

    send_answer(advisor_client, lender_response, status="reviewing")

    (row,) = colleague_client.get("/advisor/lender-responses").json()["results"]
    assert row["advisor"]["full_name"] == "Camila Rojas"


def test_repeated_answer_returns_the_first_result(advisor_client, lender_response):
    first_response = send_answer(advisor_client, lender_response)

    assert send_answer(advisor_client, lender_response).json() == first_response.json()


def test_stale_update_is_refused(advisor, advisor_client, lender_response, create_client):
    colleague_client = create_client(AdvisorFactory(partner=advisor.partner))
    send_answer(advisor_client, lender_response, status="reviewing")

    response = send_answer(colleague_client, lender_response, version=1)

    assert get_error(response) == (409, "stale_response", None)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_answers_save_one(advisor, lender_response, create_client):
    clients = [create_client(advisor), create_client(AdvisorFactory(partner=advisor.partner))]

    responses = run_concurrently(
        [lambda c=client: send_answer(c, lender_response, status="reviewing") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_application_stays_open_while_a_lender_is_undecided(
    advisor_client, applicant_client, lender_response
):
    LenderResponseFactory(application=lender_response.application, status="needsInfo")

    send_answer(advisor_client, lender_response)

    assert get_application(applicant_client)["status"] == "open"


def test_last_decision_closes_the_application(advisor_client, applicant_client, lender_response):
    LenderResponseFactory(application=lender_response.application, status="rejected")

    send_answer(advisor_client, lender_response)

    assert get_application(applicant_client)["status"] == "answered"


def test_advisor_cannot_read_another_lender_row(advisor_client):
    row = LenderResponseFactory()

    assert advisor_client.get(f"/lender-responses/{row.id}").status_code == 404


def test_advisor_cannot_change_another_lender_row(advisor_client, lender_response):
    row = LenderResponseFactory(application=lender_response.application)

    response = send_answer(advisor_client, row)

    row.refresh_from_db()
    assert (response.status_code, row.status) == (404, "sent")


@pytest.mark.parametrize("user_factory", [UserFactory, DealerFactory, OperatorFactory])
def test_other_roles_cannot_read_a_row(create_client, lender_response, user_factory):
    response = create_client(user_factory()).get(f"/lender-responses/{lender_response.id}")

    assert response.status_code == 403


def test_advisor_of_a_deactivated_lender_cannot_answer(advisor, advisor_client, lender_response):
    advisor.partner.is_active = False
    advisor.partner.save()

    assert send_answer(advisor_client, lender_response).status_code == 403
