"""Generated valid and invalid requests get no 500 and no response outside openapi.json."""

import asyncio
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from foredue.api_version import API_VERSION, API_VERSION_HEADER
from tests.support.api import generate_client_address

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 30


@pytest.mark.slow
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_responses_conform_to_the_schema(api, owner, member, operation):
    item_id = await owner.create_family_item()
    await owner.update_item(item_id, amountMinor=1200, nextDate="2027-03-15")
    await owner.create_attachment(item_id)

    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_responses(case):
        headers = {
            "Authorization": f"Bearer {owner.token}",
            API_VERSION_HEADER: API_VERSION,
            "X-Forwarded-For": generate_client_address(),
        }
        case.call_and_validate(base_url=api.url, headers=headers, checks=CHECKS, timeout=60)

    # The server runs on this event loop, and Schemathesis blocks.
    await asyncio.to_thread(check_responses)
