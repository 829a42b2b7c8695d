import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import OperatorFactory
from trato.marketplace.services.consignments import approve_consignment
from trato.marketplace.tests.dealer_factories import ApprovedConsignmentFactory, ConsignmentFactory

pytestmark = pytest.mark.django_db


def get_showroom_years(client):
    entries = client.get("/showroom").json()["results"]
    return [int(entry["listing"]["title"].split()[-1]) for entry in entries]


def test_showroom_lists_only_approved_active_vehicles(guest_client):
    ApprovedConsignmentFactory(listing__year=2020)
    ApprovedConsignmentFactory(listing__year=2021, listing__status="paused")
    ConsignmentFactory(listing__year=2022)

    assert get_showroom_years(guest_client) == [2020]


def test_showroom_hides_seller_and_plate(guest_client):
    listing = ApprovedConsignmentFactory().listing
    seller = listing.seller

    body = guest_client.get("/showroom").content.decode()

    private_values = [listing.plate, str(seller.id), seller.full_name, seller.phone, seller.email]
    assert [value for value in private_values if value in body] == []


def test_approved_vehicle_enters_first(guest_client):
    ApprovedConsignmentFactory(listing__year=2020)

    approve_consignment(consignment_id=ConsignmentFactory(listing__year=2021).id)

    assert get_showroom_years(guest_client) == [2021, 2020]


@pytest.mark.parametrize(
    ("index", "expected_years"),
    [
        (0, [2021, 2020, 2022]),
        (1, [2020, 2021, 2022]),
        (2, [2020, 2022, 2021]),
        (99, [2020, 2022, 2021]),
    ],
)
def test_operator_moves_vehicle_to_index(create_client, index, expected_years):
    consignments = [ApprovedConsignmentFactory(listing__year=year) for year in (2020, 2021, 2022)]
    client = create_client(OperatorFactory())

    client.put(f"/operator/consignments/{consignments[1].id}/position", {"index": index})

    assert get_showroom_years(client) == expected_years


def test_moving_vehicle_outside_showroom_is_refused(create_client):
    path = f"/operator/consignments/{ConsignmentFactory().id}/position"

    response = create_client(OperatorFactory()).put(path, {"index": 0})

    assert get_error(response) == (409, "stale_status", None)


@pytest.mark.parametrize("row_count", [1, 10])
def test_showroom_query_count_is_constant(guest_client, django_assert_num_queries, row_count):
    ApprovedConsignmentFactory.create_batch(row_count)

    with django_assert_num_queries(1):
        guest_client.get("/showroom")
