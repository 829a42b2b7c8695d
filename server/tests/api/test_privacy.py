"""Searches every response for other users' names, contacts, ids and full plates."""

from dataclasses import replace

import pytest

from tests.api.endpoints import ALL_ROLES, ENDPOINTS, OPERATOR, Endpoint
from tests.api.requests import send_valid_request


def get_contact_labels(role):
    return {f"{role}.name", f"{role}.email", f"{role}.phone"}


# (role, URL prefix, what that role may read there about other users).
DISCLOSURES = [
    ("seller", "/introductions", get_contact_labels("buyer")),
    ("buyer", "/introductions", {*get_contact_labels("seller"), "accepted.plate"}),
    ("seller", "/bids/{bid}/accept", get_contact_labels("bidder")),
    ("seller", "/dealer-offers/{offer}/choose", get_contact_labels("dealer")),
    ("advisor", "/advisor/", {"applicant.name", "applicant.id_number"}),
    ("advisor", "/lender-responses/", {*get_contact_labels("applicant"), "applicant.id_number"}),
    ("applicant", "/lender-responses/", get_contact_labels("advisor")),
    ("applicant", "/credit/applications", get_contact_labels("advisor")),
]
# The operator reads other users' data in their own area, and as a mediator of introductions.
OPERATOR_URL_PREFIXES = ("/operator/", "/introductions/")


def list_private_values(dataset, viewer_role):
    """Yield (label, text) for each value that belongs to a user other than the viewer."""
    for role, user in dataset.users.items():
        if role != viewer_role:
            yield f"{role}.id", str(user.id)
            yield f"{role}.email", user.email
            yield f"{role}.phone", user.phone.removeprefix("+57")
        if role != viewer_role and user.is_profile_complete:
            yield f"{role}.id_number", user.id_number
            yield from ((f"{role}.name", word) for word in user.full_name.split())
    if viewer_role != "seller":
        yield from ((f"{name}.plate", row.plate) for name, row in dataset.listings.items())


def find_private_values(endpoint, dataset, role):
    response = send_valid_request(endpoint, dataset, role)
    text = f"{response.headers} {response.getvalue().decode()}"
    return {label for label, value in list_private_values(dataset, role) if value in text}


def find_leaks(endpoint, dataset):
    is_operator_url = endpoint.url.startswith(OPERATOR_URL_PREFIXES)
    leaks = set()
    for role in ALL_ROLES - OPERATOR if is_operator_url else ALL_ROLES:
        labels = find_private_values(endpoint, dataset, role)
        for viewer_role, url_prefix, disclosed_labels in DISCLOSURES:
            if role == viewer_role and endpoint.url.startswith(url_prefix):
                labels -= disclosed_labels
        leaks |= {f"{role} reads {label}" for label in labels}
    return leaks


@pytest.mark.parametrize("endpoint", ENDPOINTS, ids=str)
def test_response_discloses_nothing_to_a_non_party(endpoint, dataset):
    assert find_leaks(endpoint, dataset) == set()


@pytest.mark.parametrize(
    "listing_name", ["paused", "draft", "showroom", "accepted", "failed", "sold", "withdrawn"]
)
def test_listing_in_another_status_discloses_nothing_to_a_non_party(listing_name, dataset):
    ids = {**dataset.ids, "active_listing": dataset.listings[listing_name].id}
    reads = [row for row in ENDPOINTS if row.method == "GET" and "{active_listing}" in row.url]

    leaks = {
        f"{row}: {leak}" for row in reads for leak in find_leaks(row, replace(dataset, ids=ids))
    }

    assert leaks == set()


def test_search_finds_what_an_introduction_discloses_to_its_buyer(dataset):
    endpoint = Endpoint("GET", "/introductions/{introduction}", {"buyer"})

    assert find_private_values(endpoint, dataset, "buyer") == {
        *get_contact_labels("seller"),
        "accepted.plate",
    }
