from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction

from tests.helpers import get_error
from tests.services import wait_until
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Introduction
from trato.marketplace.tests.factories import ListingFactory, create_bid
from trato.notifications.models import Notification
from trato.notifications.tests.factories import create_notification


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks "
            "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def interrupt_acceptance(deployment, client, bid):
    """Stop PostgreSQL when an acceptance has written all but its notification."""
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute(f"LOCK TABLE {Notification._meta.db_table} IN EXCLUSIVE MODE")
        request = executor.submit(client.post, f"/bids/{bid.id}/accept")
        wait_until(is_blocking_another_transaction)
        deployment.postgres.stop()
        return request.result()


def test_interrupted_acceptance_is_a_503_that_changes_nothing(deployment):
    bid = create_bid(ListingFactory())
    deployment.start_processes("http")

    response = interrupt_acceptance(deployment, deployment.create_client(bid.listing.seller), bid)

    bid.refresh_from_db()
    assert get_error(response) == (503, "service_unavailable", None)
    assert (bid.status, bid.listing.status, Introduction.objects.count()) == ("active", "active", 0)


def test_interrupted_acceptance_succeeds_once_postgres_is_back(deployment):
    bid = create_bid(ListingFactory())
    deployment.start_processes("http")
    client = deployment.create_client(bid.listing.seller)
    interrupt_acceptance(deployment, client, bid)

    deployment.postgres.start()

    wait_until(lambda: client.get("/health").status_code == 204)
    assert client.post(f"/bids/{bid.id}/accept").status_code == 200


def test_health_and_shared_page_are_503_while_postgres_is_down(deployment):
    paths = ["/health", f"/l/{ListingFactory().id}"]
    deployment.postgres.stop()
    deployment.start_processes("http")

    with ThreadPoolExecutor(len(paths)) as executor:
        responses = list(executor.map(deployment.create_client().get, paths))

    assert [response.status_code for response in responses] == [503, 503]


def test_worker_delivers_once_postgres_is_back(deployment):
    first_user, second_user = UserFactory.create_batch(2)
    deployment.start_processes("worker", "beat")
    create_notification(first_user)
    wait_until(first_user.notifications.filter(delivered_at__isnull=False).exists)

    deployment.postgres.stop()
    create_notification(second_user)
    deployment.postgres.start()

    wait_until(second_user.notifications.filter(delivered_at__isnull=False).exists)
    assert deployment.smtp.recipients == [first_user.email, second_user.email]
