"""Generated requests, valid and invalid, for every operation in the OpenAPI document."""

import os
from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from joserfc.jwk import KeySet
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from landside.auth.identity import OidcIdentityVerifier, build_providers
from landside.openapi import build_document
from tests.support.config import build_config

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "25"))
DOCUMENT = build_document()
# An operation without input has no invalid requests.
CASES = [
    pytest.param(method, path, mode, id=f"{method} {path} {mode.value}")
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    for mode in GenerationMode
    if mode is GenerationMode.POSITIVE or operation["parameters"] or "requestBody" in operation
]


@pytest.fixture
def config(database_url):
    limit = "100000/minute"
    return build_config(
        database_url,
        google_client_ids="google",
        apple_client_ids="apple",
        code_request_limit_per_email=limit,
        sign_in_limit_per_ip=limit,
        sync_limit_per_session=limit,
    )


@pytest.fixture
def services(services, config, httpserver):
    httpserver.expect_request("/keys").respond_with_json(
        KeySet.generate_key_set("RSA", 2048, count=1).as_dict()
    )
    providers = [replace(item, key_set_url=httpserver.url_for("/keys")) for item in build_providers(config)]
    return replace(services, identity_verifier=OidcIdentityVerifier(providers))


@pytest.mark.parametrize(("method", "path", "mode"), CASES)
def test_response_is_no_server_error_and_matches_the_schema(app, signed_in_client, method, path, mode):
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]
    headers = {"Authorization": f"Bearer {signed_in_client.token}"}

    @settings(
        max_examples=EXAMPLE_COUNT, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy(generation_mode=mode, headers=headers))
    def send_request(case):
        response = case.call(app=app, base_url="http://localhost")
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    send_request()
