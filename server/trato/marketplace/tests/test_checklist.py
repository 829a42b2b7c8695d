import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import OperatorFactory
from trato.marketplace.services.introductions import close_introduction, fail_introduction
from trato.marketplace.tasks.introductions import send_due_transfer_reminders
from trato.marketplace.tests.factories import create_accepted_bid_introduction

pytestmark = pytest.mark.django_db

REMINDER_TITLE = "¿Ya quedó el traspaso?"


@pytest.fixture
def introduction(time_machine):
    time_machine.move_to("2026-06-01T12:00:00Z", tick=False)
    return create_accepted_bid_introduction()


@pytest.fixture
def post_step(create_client, introduction):
    def post_as_user(user, step, is_completed=True):
        return create_client(user).post(
            f"/introductions/{introduction.id}/checklist",
            {"step": step, "is_completed": is_completed},
        )

    return post_as_user


@pytest.fixture
def list_reminded_user_ids(time_machine, introduction, sent_notifications):
    def run_task_at(instant):
        time_machine.move_to(instant, tick=False)
        sent_notifications.clear()
        send_due_transfer_reminders()
        return [record.user_id for record in sent_notifications if record.title == REMINDER_TITLE]

    return run_task_at


def get_completed_steps(response):
    checklist = response.json()["checklist"]
    return {item["step"]: item["completed_by"] for item in checklist if item["completed_by"]}


def test_checklist_runs_from_the_registry_check_to_the_registration(introduction, create_client):
    response = create_client(introduction.buyer).get(f"/introductions/{introduction.id}")

    assert [item["step"] for item in response.json()["checklist"]] == [
        "registryCheck",
        "inspection",
        "policeCheck",
        "signing",
        "payment",
        "transferFiling",
        "handover",
        "transferRegistration",
    ]


def test_both_parties_share_one_checklist(introduction, post_step):
    post_step(introduction.buyer, "registryCheck")

    response = post_step(introduction.seller, "payment")

    assert get_completed_steps(response) == {"registryCheck": "buyer", "payment": "seller"}


def test_repeated_mark_keeps_the_first_party(introduction, post_step):
    post_step(introduction.buyer, "signing")

    assert get_completed_steps(post_step(introduction.seller, "signing")) == {"signing": "buyer"}


def test_step_can_be_unmarked(introduction, post_step):
    post_step(introduction.buyer, "inspection")

    assert get_completed_steps(post_step(introduction.buyer, "inspection", False)) == {}


def test_buyer_cannot_mark_the_payment(introduction, post_step):
    assert get_error(post_step(introduction.buyer, "payment")) == (403, "seller_only", None)


def test_operator_cannot_mark_a_step(post_step):
    assert get_error(post_step(OperatorFactory(), "signing")) == (403, "party_only", None)


def test_unknown_step_is_rejected(introduction, post_step):
    assert get_error(post_step(introduction.buyer, "unknown")) == (400, "invalid_choice", "step")


def test_changes_are_rate_limited(introduction, post_step, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "checklist_change": (1, 3600)}
    post_step(introduction.buyer, "signing")

    assert post_step(introduction.buyer, "handover").status_code == 429


def test_checklist_is_usable_after_closing(introduction, post_step):
    close_introduction(user=introduction.seller, introduction_id=introduction.id)

    assert get_completed_steps(post_step(introduction.buyer, "handover")) == {"handover": "buyer"}


def test_checklist_is_frozen_after_a_failure(introduction, post_step):
    fail_introduction(user=introduction.seller, introduction_id=introduction.id)

    assert get_error(post_step(introduction.buyer, "signing")) == (409, "introduction_failed", None)


def test_registration_mark_notifies_the_other_party(introduction, post_step, sent_notifications):
    post_step(introduction.buyer, "transferRegistration")

    assert list_notification_titles(sent_notifications, introduction.seller) == [
        "Marcaron el traspaso como registrado"
    ]


def test_no_reminder_before_seven_days(list_reminded_user_ids):
    assert list_reminded_user_ids("2026-06-08T11:59:59Z") == []


def test_both_parties_are_reminded_after_seven_days(introduction, list_reminded_user_ids):
    assert list_reminded_user_ids("2026-06-08T12:00:00Z") == [
        introduction.seller_id,
        introduction.buyer_id,
    ]


def test_reminder_repeats_weekly(list_reminded_user_ids):
    instants = ["2026-06-08T12:00:00Z", "2026-06-08T13:00:00Z", "2026-06-15T12:00:00Z"]

    assert [len(list_reminded_user_ids(instant)) for instant in instants] == [2, 0, 2]


def test_twelfth_reminder_is_the_last(list_reminded_user_ids):
    instants = ["2026-08-24T12:00:00Z", "2026-08-31T12:00:00Z"]

    assert [len(list_reminded_user_ids(instant)) for instant in instants] == [2, 0]


def test_reminder_continues_after_closing(introduction, list_reminded_user_ids):
    close_introduction(user=introduction.seller, introduction_id=introduction.id)

    assert len(list_reminded_user_ids("2026-06-08T12:00:00Z")) == 2


def test_reminder_stops_at_registration(introduction, post_step, list_reminded_user_ids):
    post_step(introduction.buyer, "transferRegistration")

    assert list_reminded_user_ids("2026-06-08T12:00:00Z") == []


def test_reminder_resumes_when_registration_is_unmarked(
    introduction, post_step, list_reminded_user_ids
):
    post_step(introduction.buyer, "transferRegistration")
    post_step(introduction.seller, "transferRegistration", False)

    assert len(list_reminded_user_ids("2026-06-08T12:00:00Z")) == 2


def test_reminder_stops_at_failure(introduction, list_reminded_user_ids):
    fail_introduction(user=introduction.seller, introduction_id=introduction.id)

    assert list_reminded_user_ids("2026-06-08T12:00:00Z") == []
