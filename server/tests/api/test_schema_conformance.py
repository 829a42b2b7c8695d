"""Schemathesis against openapi.yaml: no 5xx, and no status, type or field outside the schema."""

import re
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
import schemathesis
import yaml
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode, checks

from config.wsgi import application
from tests.api.endpoints import ALL_ROLES, ENDPOINTS
from tests.api.requests import (
    MULTIPART_URLS,
    build_valid_body,
    get_role_headers,
    get_route_key,
    roll_back_changes,
    send_valid_request,
)
from tests.fuzzing import SEED, get_example_count

EXAMPLE_COUNT = get_example_count(default=8)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# The shared listing page is HTML, and no part of the API.
API_ENDPOINTS = [endpoint for endpoint in ENDPOINTS if not endpoint.url.startswith("/l/")]


@pytest.fixture(scope="session")
def operations():
    """Return the schema's operations by route key, with undocumented response fields forbidden."""
    document = yaml.safe_load((settings.BASE_DIRECTORY / "openapi.yaml").read_text())
    for name, component in document["components"]["schemas"].items():
        if "properties" in component and not name.endswith("Request"):
            component["additionalProperties"] = False
    schema = schemathesis.openapi.from_dict(document)
    schema.app = application
    schema.config.generation.update(with_security_parameters=False)
    return {
        get_route_key(method, path): schema[path][method]
        for path, methods in document["paths"].items()
        for method in methods
    }


@pytest.fixture
def _keep_connection_open(dataset):
    """Keep the test's transaction across WSGI requests, as Django's test client does.

    It runs after `dataset`, whose test client reconnects the receivers.
    """
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def convert_response(response):
    request = requests.Request(
        response.wsgi_request.method, response.wsgi_request.build_absolute_uri()
    )
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name.lower(): [value] for name, value in response.headers.items()},
        content=response.getvalue(),
        request=request.prepare(),
        elapsed=0,
        verify=True,
    )


def get_path_parameters(operation, path):
    return re.fullmatch(re.sub(r"\{(\w+)\}", r"(?P<\1>[^/]+)", operation.path), path).groupdict()


def replace_one_value(data, valid_values, generated_values):
    """Return `valid_values` with one generated value, so that a request passes other checks."""
    if not isinstance(generated_values, dict) or not generated_values:
        return generated_values
    name = data.draw(strategies.sampled_from(list(generated_values)))
    return {**valid_values, name: generated_values[name]}


def validate_case(case, dataset, role):
    with roll_back_changes():
        case.call_and_validate(headers=get_role_headers(dataset, role), checks=CHECKS)


@pytest.mark.parametrize("endpoint", API_ENDPOINTS, ids=str)
def test_valid_request_gets_a_documented_response_as_every_role(endpoint, dataset, operations):
    operation = operations[get_route_key(endpoint.method, endpoint.url)]
    path = urlsplit(endpoint.url.format_map(dataset.ids)).path
    case = operation.Case(path_parameters=get_path_parameters(operation, path))

    for role in sorted(ALL_ROLES):
        response = send_valid_request(endpoint, dataset, role)
        case.validate_response(convert_response(response), checks=CHECKS)


@pytest.mark.fuzz
@pytest.mark.usefixtures("_keep_connection_open")
@pytest.mark.parametrize("endpoint", API_ENDPOINTS, ids=str)
def test_generated_request_gets_a_documented_response(endpoint, dataset, operations):
    operation = operations[get_route_key(endpoint.method, endpoint.url)]
    url = urlsplit(endpoint.url.format_map(dataset.ids))
    allowed_role = max(endpoint.allowed_roles - {"suspended"})
    modes = list(GenerationMode) if operation.query or operation.body else [GenerationMode.POSITIVE]
    cases = strategies.one_of([operation.as_strategy(mode) for mode in modes])

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases, strategies.sampled_from(sorted(ALL_ROLES)), strategies.data())
    def validate_generated_case(case, other_role, data):
        # Generated ids, then the dataset's ids, then one generated value in a valid request.
        validate_case(case, dataset, other_role)
        case.path_parameters = get_path_parameters(operation, url.path)
        validate_case(case, dataset, allowed_role)
        with roll_back_changes():
            case.query = replace_one_value(data, dict(parse_qsl(url.query)), case.query)
            if endpoint.body and endpoint.url not in MULTIPART_URLS:
                valid_body = build_valid_body(endpoint, dataset, allowed_role)
                case.body = replace_one_value(data, valid_body, case.body)
            validate_case(case, dataset, allowed_role)

    validate_generated_case()
