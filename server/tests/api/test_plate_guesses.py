"""No request tells anyone but the seller which listing has a plate."""

import re

import pytest

from tests.api.requests import roll_back_changes
from tests.helpers import get_error
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import ListingFactory
from trato.marketplace.tests.listing_requests import build_listing_body

pytestmark = pytest.mark.django_db

GENERATED_VALUE_PATTERN = re.compile(r"[0-9a-f]{8}-[0-9a-f-]{27}")
# Pairs of a guess and another plate with the same last digit, which is public.
PLATE_PAIRS = [("JKL427", "MNP317"), ("XRE300", "MNP310"), ("CON120", "MNP310")]


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z", tick=False)


def send_guesses(client, user, listing, plate):
    """Return the status and body of each request that can carry `plate`, and of the later reads."""
    path = f"/listings/{listing.id}"
    spaced_plate = f"{plate[:3]} {plate[3:]}".lower()
    responses = [
        client.post(f"{path}/questions", {"text": f"¿Es el {plate}?"}),
        client.post(f"{path}/inquiries", {"message": f"¿Es el {plate}?"}),
        client.post("/plate-claims", {"plate": plate, "details": "Es mía."}),
        client.post(f"{path}/reports", {"category": "fraud", "details": plate}),
        client.post("/listings", build_listing_body(user, plate=plate)),
        client.put(f"/me{path}", build_listing_body(user, plate=plate)),
        client.get("/plate-availability", {"plate": plate}),
        client.get("/listings", {"search": plate}),
        client.get(path),
        client.get(f"{path}/questions"),
        client.get("/me/notifications"),
        client.post(f"{path}/questions", {"text": f"¿Es el {spaced_plate}?"}),
    ]
    return [
        (response.status_code, GENERATED_VALUE_PATTERN.sub("id", response.content.decode()))
        for response in responses
    ]


@pytest.mark.usefixtures("starter_catalog")
@pytest.mark.parametrize("is_in_showroom", [False, True])
@pytest.mark.parametrize(("guess", "other_plate"), PLATE_PAIRS)
def test_right_and_wrong_guesses_get_the_same_responses(
    create_client, guess, other_plate, is_in_showroom
):
    user = UserFactory()

    def guess_plate(*, target_plate, unrelated_plate):
        with roll_back_changes():
            listing = ListingFactory(plate=target_plate, is_in_showroom=is_in_showroom)
            ListingFactory(plate=unrelated_plate)
            return send_guesses(create_client(user), user, listing, guess)

    right_guess_responses = guess_plate(target_plate=guess, unrelated_plate=other_plate)
    wrong_guess_responses = guess_plate(target_plate=other_plate, unrelated_plate=guess)

    assert right_guess_responses == wrong_guess_responses


@pytest.mark.parametrize("is_draft_edit", [False, True])
def test_publishing_shares_the_limit_of_plate_checks(create_client, settings, is_draft_edit):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "plate_check": (1, 3600)}
    draft = ListingFactory(status="draft", published_at=None)
    body = build_listing_body(draft.seller, plate=ListingFactory().plate)
    client = create_client(draft.seller)
    client.get("/plate-availability", {"plate": "ABC123"})

    if is_draft_edit:
        response = client.put(f"/me/listings/{draft.id}", body)
    else:
        response = client.post("/listings", body)

    assert get_error(response) == (429, "throttled", None)
