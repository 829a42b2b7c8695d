import pytest

from trato.accounts.tests.factories import AdvisorFactory, UserFactory
from trato.credit.tests.factories import LenderResponseFactory


@pytest.fixture
def applicant(db):
    return UserFactory(full_name="Andrés Muñoz", id_number="1020304050", phone="+573001112233")


@pytest.fixture
def applicant_client(applicant, create_client):
    return create_client(applicant)


@pytest.fixture
def advisor(db):
    return AdvisorFactory(
        full_name="Camila Rojas",
        email="camila@ceiba.example",
        phone="+573004445566",
        partner__name="Banco Ceiba",
    )


@pytest.fixture
def advisor_client(advisor, create_client):
    return create_client(advisor)


@pytest.fixture
def lender_response(applicant, advisor):
    """The `sent` row of `applicant`'s application at `advisor`'s lender."""
    return LenderResponseFactory(application__user=applicant, partner=advisor.partner)
