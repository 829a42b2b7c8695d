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


@pytest.fixture
def capture_events(monkeypatch, django_capture_on_commit_callbacks):
    """Return a function that runs an action and returns its (topic, resource) pairs."""

    def run_action(action):
        events = set()

        def record_event(topics, message):
            events.update((topic, message["event"]["resource"]) for topic in topics)

        monkeypatch.setattr("trato.core.events._send_to_topics", record_event)
        with django_capture_on_commit_callbacks(execute=True):
            action()
        return events

    return run_action
