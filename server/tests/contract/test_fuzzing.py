"""Sends requests that Schemathesis generates for every operation in the OpenAPI document."""

import json
from urllib.parse import quote

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

from roost.core.rate_limits import RateLimiter
from roost.main import create_openapi_document
from tests.support.groups import create_group
from tests.support.http import BASE_URL
from tests.support.language_model import grant_consent

EXAMPLE_COUNT = 15
EXTREME_STRINGS = ["a\0", "\ud83d", "0001-01-01T00:00:00+23:59", "9999-12-31", "9" * 30]
EXTREME_NUMBERS = [float("nan"), float("inf"), 1e308, 2**31, 2**63, -(10**400)]
EXTREME_PARAMETERS = ["a\0", *map(str, EXTREME_NUMBERS)]


def list_operations():
    document = create_openapi_document()
    # The rider's own token is sent, so Schemathesis must not generate one.
    for path_item in document["paths"].values():
        for definition in path_item.values():
            definition.pop("security", None)
    return [result.ok() for result in schemathesis.openapi.from_dict(document).get_all_operations()]


def generate_cases(operation, generation_mode):
    cases = []

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=generation_mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def generate_invalid_cases(operation):
    """Return no case if the operation has no input, or none that a value can violate."""
    if not {"parameters", "requestBody"} & operation.definition.raw.keys():
        return []
    try:
        return generate_cases(operation, GenerationMode.NEGATIVE)
    except Unsatisfiable:
        return []


def generate_extreme_variants(value, path=()):
    """Yield `(key, copy of value)` with one leaf replaced. `key` identifies the replacement."""
    if isinstance(value, dict):
        for name, item in value.items():
            for key, variant in generate_extreme_variants(item, (*path, name)):
                yield key, value | {name: variant}
    elif isinstance(value, list) and value:
        for key, variant in generate_extreme_variants(value[0], path):
            yield key, [variant, *value[1:]]
    elif type(value) in (str, int, float):
        for replacement in EXTREME_STRINGS if isinstance(value, str) else EXTREME_NUMBERS:
            yield (*path, repr(replacement)), replacement


def create_request(case, **overrides):
    arguments = case.as_transport_kwargs(base_url=BASE_URL)
    return requests.Request(**arguments | overrides).prepare()


def create_extreme_requests(cases):
    requests_by_key = {}
    for case in cases:
        if case.media_type == "application/json":
            for key, body in generate_extreme_variants(case.body):
                requests_by_key[key] = create_request(case, json=None, data=json.dumps(body))
        for value in EXTREME_PARAMETERS:
            for name in case.query:
                params = case.query | {name: value}
                requests_by_key["query", name, value] = create_request(case, params=params)
            for name in case.path_parameters:
                path = case.path.format(**case.path_parameters | {name: quote(value)})
                requests_by_key["path", name, value] = create_request(case, url=BASE_URL + path)
    return list(requests_by_key.values())


@pytest.mark.parametrize("operation", list_operations(), ids=lambda operation: operation.label)
async def test_no_input_causes_a_server_error(entitled_rider, context, operation):
    valid_cases = generate_cases(operation, GenerationMode.POSITIVE)
    invalid_cases = generate_invalid_cases(operation)
    # Without consent and an existing group, many routes would refuse before reading their input.
    await grant_consent(entitled_rider)
    group = await create_group(entitled_rider)
    for case in valid_cases:
        if "groupId" in case.path_parameters:
            case.path_parameters["groupId"] = group["id"]
    generated_requests = [create_request(case) for case in valid_cases + invalid_cases]

    for request in generated_requests + create_extreme_requests(valid_cases):
        # A new limiter, so that a rate limit does not stop requests before they reach the route.
        context.rate_limiter = RateLimiter(redis_pool=None)
        response = await entitled_rider.request(
            request.method, request.url, content=request.body, headers=request.headers
        )

        assert response.status_code < 500, f"{request.url} with body {request.body!r}"
