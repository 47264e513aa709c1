"""Walks every operation in the OpenAPI document, so a new route is covered without an edit."""

from uuid import uuid4

import pytest

from tests.support.records import RECORD_TEXT, create_records, read_user_data
from tests.support.routes import OPERATIONS, PROTECTED_OPERATIONS, PUBLIC_OPERATIONS

RECORD_OPERATIONS = [operation for operation in OPERATIONS if operation.get_id_fields()]
ID_FIELDS = [
    pytest.param(operation, location, name, id=f"{operation} {name}")
    for operation in RECORD_OPERATIONS
    for location, name in operation.get_id_fields()
]


def test_every_operation_listed_as_public_exists():
    assert {str(operation) for operation in OPERATIONS} >= PUBLIC_OPERATIONS


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
async def test_no_token_gets_401(operation, guest_client):
    response = await operation.send(guest_client, operation.build_valid_input(uuid4()))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_access_token")


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
async def test_the_owner_finds_the_sample_records(operation, client, user):
    """Shows that the second user's 404 is due to ownership, and not to the sample records."""
    statuses = {
        (await operation.send(client, operation.build_valid_input(record_id))).status_code
        for record_id in await create_records(user.id)
    }

    assert statuses - {401, 404, 500}


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
async def test_a_second_user_gets_404(operation, second_client, user):
    statuses = {
        (await operation.send(second_client, operation.build_valid_input(record_id))).status_code
        for record_id in await create_records(user.id)
    }

    assert statuses == {404}


async def assert_owner_is_isolated(operation, second_client, request_inputs, owner_rows):
    for request_input in request_inputs:
        response = await operation.send(second_client, request_input)
        assert RECORD_TEXT not in response.text
    current_rows = await read_user_data()
    for table_name, rows in owner_rows.items():
        assert [row for row in rows if row not in current_rows[table_name]] == []


@pytest.fixture
async def owner_records(user):
    """The sample ids, and the rows as they are before the second user exists."""
    return await create_records(user.id), await read_user_data()


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_a_second_user_neither_reads_nor_changes_the_owners_rows(
    operation, owner_records, second_client
):
    record_ids, owner_rows = owner_records
    request_inputs = [operation.build_valid_input(record_id) for record_id in record_ids]

    await assert_owner_is_isolated(operation, second_client, request_inputs, owner_rows)


@pytest.mark.parametrize(("operation", "location", "name"), ID_FIELDS)
async def test_one_foreign_id_among_a_users_own_ids_gives_no_access(
    operation, location, name, owner_records, second_client, second_user
):
    record_ids, owner_rows = owner_records
    second_user_ids = await create_records(second_user.id, text="Text of the second user")
    request_inputs = [operation.build_valid_input(record_id) for record_id in second_user_ids]
    for request_input, record_id in zip(request_inputs, record_ids, strict=True):
        request_input[location][name] = operation.build_valid_input(record_id)[location][name]

    await assert_owner_is_isolated(operation, second_client, request_inputs, owner_rows)


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
async def test_every_response_is_no_store(operation, client, user):
    request_input = operation.build_valid_input((await create_records(user.id))[0])

    response = await operation.send(client, request_input)

    assert response.headers["Cache-Control"] == "no-store"
