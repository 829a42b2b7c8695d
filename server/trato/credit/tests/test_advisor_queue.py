from datetime import UTC, datetime

import pytest

from trato.credit.tests.factories import LenderResponseFactory

pytestmark = pytest.mark.django_db


def list_names(client, **query):
    results = client.get("/advisor/lender-responses", query).json()["results"]
    return [row["application"]["full_name"] for row in results]


def create_row(advisor, full_name, *, day=1, **overrides):
    return LenderResponseFactory(
        partner=advisor.partner,
        application__full_name=full_name,
        created_at=datetime(2027, 1, day, tzinfo=UTC),
        **overrides,
    )


def test_queue_holds_the_own_lender_rows_only(advisor_client, lender_response):
    LenderResponseFactory()

    assert list_names(advisor_client) == ["Andrés Muñoz"]


def test_queue_filters_by_status(advisor, advisor_client):
    create_row(advisor, "Nueva")
    create_row(advisor, "En estudio", status="reviewing")

    assert list_names(advisor_client, status="reviewing") == ["En estudio"]


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [("sent", ["Primera", "Segunda"]), ("rejected", ["Segunda", "Primera"])],
)
def test_pending_rows_come_oldest_first_and_decided_rows_newest_first(
    advisor, advisor_client, status, expected_names
):
    create_row(advisor, "Segunda", day=2, status=status)
    create_row(advisor, "Primera", day=1, status=status)

    assert list_names(advisor_client, status=status) == expected_names


@pytest.mark.parametrize(
    "search", ["MUNOZ", "muñoz andres", " andré ", "1.020.304.050", "10203040"]
)
def test_search_matches_name_or_id_as_typed(advisor, advisor_client, lender_response, search):
    create_row(advisor, "Laura Gómez", application__id_number="52111222")

    assert list_names(advisor_client, search=search) == ["Andrés Muñoz"]


def test_search_treats_sql_wildcards_as_text(advisor_client, lender_response):
    assert list_names(advisor_client, search="%") == []


def test_counts_cover_every_filter(advisor, advisor_client):
    LenderResponseFactory.create_batch(2, partner=advisor.partner)
    LenderResponseFactory(partner=advisor.partner, approved=True)
    LenderResponseFactory(partner=advisor.partner, approved=True, is_chosen=True)
    LenderResponseFactory(partner=advisor.partner, is_withdrawn=True)
    LenderResponseFactory()

    assert advisor_client.get("/advisor/lender-responses/counts").json() == {
        "sent": 2,
        "reviewing": 0,
        "needsInfo": 0,
        "approved": 1,
        "rejected": 0,
        "chosen": 1,
    }


def test_detail_holds_contact_and_finances(advisor_client, lender_response):
    body = advisor_client.get(f"/lender-responses/{lender_response.id}").json()

    application = body["application"]
    assert (application["phone"], application["monthly_income"]) == ("+573001112233", 6_400_000)


@pytest.mark.parametrize("row_count", [1, 10])
def test_queue_query_count_is_constant(
    advisor, advisor_client, django_assert_num_queries, row_count
):
    LenderResponseFactory.create_batch(row_count, partner=advisor.partner, advisor=advisor)

    with django_assert_num_queries(2):
        advisor_client.get("/advisor/lender-responses")
