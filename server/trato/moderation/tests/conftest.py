import pytest

from trato.accounts.tests.factories import OperatorFactory


@pytest.fixture
def operator(db):
    return OperatorFactory(full_name="Mateo Salazar")


@pytest.fixture
def operator_client(create_client, operator):
    return create_client(operator)


@pytest.fixture
def decide_report(operator_client):
    def post_decision(report, action, reason="Fotos copiadas."):
        return operator_client.post(f"/operator/reports/{report.id}/{action}", {"reason": reason})

    return post_decision
