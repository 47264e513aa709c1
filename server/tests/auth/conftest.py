import pytest

from tests.support.smtp import extract_code

ADDRESS = "dina@example.com"


@pytest.fixture
def start_verification(guest_client, mailbox):
    def send_start(email=ADDRESS, **fields):
        return guest_client.post("/auth/email/start", json={"email": email, **fields})

    return send_start


@pytest.fixture
def request_code(start_verification, mailbox):
    async def receive_code(email=ADDRESS):
        (await start_verification(email)).raise_for_status()
        return extract_code(mailbox[-1])

    return receive_code


@pytest.fixture
def verify_code(guest_client):
    def send_verify(code, client=guest_client, email=ADDRESS, **fields):
        return client.post("/auth/email/verify", json={"email": email, "code": code, **fields})

    return send_verify
