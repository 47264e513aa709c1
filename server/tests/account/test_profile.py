async def test_sign_up_without_a_body_creates_an_anonymous_profile(guest_client, create_client):
    tokens = (await guest_client.post("/auth/anonymous")).json()

    profile = (await create_client(tokens["accessToken"]).get("/profile")).json()

    del profile["createdAt"]
    assert profile == {
        "id": tokens["userId"],
        "isAnonymous": True,
        "movement": "unspecified",
        "language": "en",
        "memoryEnabled": True,
    }


async def test_sign_up_stores_the_movement_and_language(guest_client, create_client):
    body = {"movement": "reform", "language": "fr"}
    tokens = (await guest_client.post("/auth/anonymous", json=body)).json()

    profile = (await create_client(tokens["accessToken"]).get("/profile")).json()

    assert (profile["movement"], profile["language"]) == ("reform", "fr")


async def test_update_changes_only_the_given_fields(client):
    before = (await client.get("/profile")).json()

    await client.patch("/profile", json={"movement": "orthodox", "memoryEnabled": False})

    after = (await client.get("/profile")).json()
    assert after == {**before, "movement": "orthodox", "memoryEnabled": False}


async def test_update_rejects_an_unknown_movement(client):
    response = await client.patch("/profile", json={"movement": "unknown"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_update_cannot_set_the_email_hash(client):
    response = await client.patch("/profile", json={"emailHash": "hash", "isAnonymous": False})

    assert response.json()["isAnonymous"] is True
