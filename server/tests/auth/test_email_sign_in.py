import pytest
import time_machine

from shamash.auth.email_sign_in import RETRIES_PER_ACCOUNT
from tests.support.records import dump_database


@pytest.fixture
async def email_account(request_code, verify_code):
    return (await verify_code(await request_code())).json()["tokens"]


async def test_a_new_address_creates_an_account(request_code, verify_code, create_client):
    result = (await verify_code(await request_code(), movement="reform", language="he")).json()

    profile = (await create_client(result["tokens"]["accessToken"]).get("/profile")).json()
    assert result["outcome"] == "created"
    assert (profile["isAnonymous"], profile["movement"], profile["language"]) == (
        False,
        "reform",
        "he",
    )


async def test_an_upgrade_keeps_the_user_id(request_code, verify_code, client, user):
    result = (await verify_code(await request_code(), client)).json()

    profile = (await client.get("/profile")).json()
    assert result == {"outcome": "linked"}
    assert (profile["id"], profile["isAnonymous"]) == (str(user.id), False)


async def test_an_upgrade_can_be_retried_after_a_lost_response(request_code, verify_code, client):
    code = await request_code()
    await verify_code(code, client)

    assert (await verify_code(code, client)).json() == {"outcome": "linked"}


async def test_a_new_phone_signs_in_to_the_same_account(email_account, request_code, verify_code):
    result = (await verify_code(await request_code())).json()

    assert (result["outcome"], result["tokens"]["userId"]) == ("existing", email_account["userId"])


async def test_case_and_surrounding_spaces_do_not_matter(email_account, request_code, verify_code):
    code = await request_code(" Dina@Example.COM ")

    result = (await verify_code(code, email="DINA@example.com")).json()

    assert result["tokens"]["userId"] == email_account["userId"]


async def test_an_anonymous_user_who_verifies_a_used_address_holds_both_accounts(
    email_account, request_code, verify_code, client, create_client
):
    result = (await verify_code(await request_code(), client)).json()

    other_profile = (await create_client(result["tokens"]["accessToken"]).get("/profile")).json()
    assert (result["outcome"], other_profile["id"]) == ("existing", email_account["userId"])
    assert (await client.get("/profile")).json()["isAnonymous"] is True


async def test_an_account_cannot_change_its_address(
    email_account, request_code, verify_code, create_client
):
    code = await request_code("other@example.com")

    response = await verify_code(
        code, create_client(email_account["accessToken"]), "other@example.com"
    )

    assert (response.status_code, response.json()["code"]) == (409, "email_already_linked")


@time_machine.travel("2030-01-01T12:00:00Z")
async def test_a_token_can_test_only_a_few_addresses(request_code, verify_code, create_client):
    tokens = (await verify_code(await request_code())).json()["tokens"]
    client = create_client(tokens["accessToken"])
    for index in range(RETRIES_PER_ACCOUNT.max_requests):
        await verify_code("000000", client, f"guess{index}@example.com")

    assert (await verify_code("000000", client)).status_code == 429


async def test_an_invalid_access_token_does_not_consume_the_code(
    request_code, verify_code, create_client
):
    code = await request_code()

    assert (await verify_code(code, create_client("invalid"))).status_code == 401
    assert (await verify_code(code)).status_code == 200


async def test_known_and_unknown_addresses_get_the_same_response(email_account, start_verification):
    known, unknown = await start_verification(), await start_verification("other@example.com")

    assert known.status_code == unknown.status_code == 204
    assert (known.headers, known.content) == (unknown.headers, unknown.content)


async def test_the_address_is_not_stored(email_account, request_code):
    await request_code()

    assert "example.com" not in await dump_database()


@pytest.mark.parametrize(
    "address",
    [
        "dina",
        "dina@example",
        "dina@example.com\r\nBcc: other@example.com",
        "dina@example.com, other@example.com",
        "Dina <dina@example.com>",
        "=?utf-8?q?other?=@example.com",
    ],
)
async def test_an_invalid_address_gets_no_mail(address, start_verification, mailbox):
    response = await start_verification(address)

    assert (response.json()["code"], mailbox) == ("invalid_email", [])
