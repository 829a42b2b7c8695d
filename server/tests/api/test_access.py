import pytest
from django.urls import URLResolver, get_resolver

from tests.api.endpoints import ALL_ROLES, ENDPOINTS, MEMBERS
from tests.api.requests import get_route_key, send_valid_request
from tests.helpers import get_error

METHODS = ("get", "post", "put", "patch", "delete")
# Any member may call these, unless their own state conflicts with the request.
CONFLICT_CODES = {
    "POST /credit/applications": "application_already_open",
    "POST /me/partner-application": "already_staff",
}


def list_route_keys(resolver, prefix="/"):
    for pattern in resolver.url_patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_route_keys(pattern, route)
        elif view_class := getattr(pattern.callback, "view_class", None):
            yield from (get_route_key(name, route) for name in METHODS if hasattr(view_class, name))
        else:
            yield get_route_key("get", route)


def get_outcome(response):
    if 200 <= response.status_code < 300:
        return "allowed"
    if response.status_code == 401:
        return "unauthenticated"
    if response.status_code in (403, 404):
        return "refused"
    return get_error(response)


def get_expected_outcome(endpoint, role):
    if role in endpoint.allowed_roles:
        return "allowed"
    if role == "guest":
        return "unauthenticated"
    if role in MEMBERS and str(endpoint) in CONFLICT_CODES:
        return 409, CONFLICT_CODES[str(endpoint)], None
    return "refused"


def test_table_lists_every_route():
    table_keys = {get_route_key(endpoint.method, endpoint.url) for endpoint in ENDPOINTS}

    assert table_keys == set(list_route_keys(get_resolver()))


@pytest.mark.parametrize("endpoint", ENDPOINTS, ids=str)
def test_endpoint_serves_only_its_allowed_roles(endpoint, dataset):
    responses = {role: send_valid_request(endpoint, dataset, role) for role in ALL_ROLES}

    outcomes = {role: get_outcome(response) for role, response in responses.items()}
    assert outcomes == {role: get_expected_outcome(endpoint, role) for role in ALL_ROLES}
