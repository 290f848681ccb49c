"""Sends valid and invalid requests, generated from openapi.yaml, to a running worker."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import positive_data_acceptance

from tests.integration.deployment import create_token
from tests.processes import SERVER_DIRECTORY, build_headers

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


@pytest.fixture
def post_id(deployment) -> str:
    return deployment.create_post()


@schema.parametrize()
@settings(max_examples=25, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_api_conforms_to_the_schema(case, deployment, post_id):
    # A generated UUID matches no post, so requests would all end in 404.
    if case.meta.generation.mode.is_positive and "id" in case.path_parameters:
        case.path_parameters["id"] = post_id
    case.call_and_validate(
        base_url=deployment.worker_urls[0],
        headers=build_headers(create_token()),
        # The schema cannot express the content filter or "has a visible character".
        excluded_checks=[positive_data_acceptance],
    )
