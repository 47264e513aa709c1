"""Requests generated from the OpenAPI document never produce a 500."""

from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shamash.core.request_limits import DEFAULT_MAX_BODY_BYTES
from tests.support.records import create_records
from tests.support.routes import OPERATIONS

OPERATIONS_WITH_INPUT = [
    operation
    for operation in OPERATIONS
    if {"parameters", "requestBody"} & operation.definition.keys()
]
JSON_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "requestBody" in operation.definition and operation.content_type == "application/json"
]

INVALID_VALUES = [
    *(None, True, -1, 2**31, 10**30, float("inf"), float("nan")),
    *("", " ", "a\x00b", "\ud800", "\r\nBcc: other@example.com", "'; --%_\\", "א" * 20_000),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *([], [None], ["\x00"], [{}], {}, {"\x00": "\udfff"}),
]
INVALID_BODIES = [
    *(b"{", b"[]", b"1", b'"text"', b"\xff\xfe\x00", b"9" * 5000),
    b"[" * 50_000 + b"]" * 50_000,
    b'{"a":' * 500 + b"1" + b"}" * 500,
]


@pytest.fixture(autouse=True)
def raise_rate_limits(override_settings):
    override_settings(SIGN_UPS_PER_HOUR=100_000, MODEL_CALLS_PER_HOUR=100_000)


def assert_no_internal_error(response, request_input):
    assert response.status_code != 500, repr(request_input)[:500]
    # A stream reports its failure in an event, after status 200.
    assert "internal_error" not in response.text, repr(request_input)[:500]


def replace_each_value(container, replacement):
    """Yield copies of `container`, each with one nested value replaced by `replacement`."""
    for key in container if isinstance(container, dict) else range(len(container)):
        child = container[key]
        nested = replace_each_value(child, replacement) if isinstance(child, dict | list) else []
        for value in (replacement, *nested):
            modified = container.copy()
            modified[key] = value
            yield modified


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_input_that_matches_the_schema(operation, client, user, data):
    uuids = st.one_of(st.sampled_from(await create_records(user.id)), st.uuids()).map(str)
    request_input = data.draw(operation.build_input_strategy(uuids=uuids))

    assert_no_internal_error(await operation.send(client, request_input), request_input)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
async def test_an_invalid_value_in_each_field(operation, client):
    valid_input = operation.build_valid_input(uuid4())
    if "cursor" in operation.get_parameters_schema("query")["properties"]:
        valid_input["query"]["cursor"] = None

    for location, fields in valid_input.items():
        for value in INVALID_VALUES if isinstance(fields, dict) else []:
            for modified_fields in replace_each_value(fields, value):
                request_input = {**valid_input, location: modified_fields}
                assert_no_internal_error(await operation.send(client, request_input), request_input)


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
async def test_a_malformed_body(operation, client):
    request_input = operation.build_valid_input(uuid4())

    for raw_body in INVALID_BODIES:
        assert_no_internal_error(await operation.send(client, request_input, raw_body), raw_body)


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
async def test_a_huge_body_gets_413(operation, client):
    raw_body = b" " * (100 * DEFAULT_MAX_BODY_BYTES)

    response = await operation.send(client, operation.build_valid_input(uuid4()), raw_body)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
