from uuid import UUID, uuid4

import pytest

from shamash.account.files import get_user_directory
from shamash.recordings.processing import process_job
from tests.support.audio import encode_tone
from tests.support.scripted_model import model  # noqa: F401


@pytest.fixture
def upload(client):
    """Returns a function that uploads `audio`, by default three seconds in the phone's format."""

    async def send(audio=None, mode="transcribe", job_id=None):
        return await client.post(
            "/recordings/process",
            data={"jobId": job_id or str(uuid4()), "mode": mode},
            files={"audio": ("audio.aac", encode_tone() if audio is None else audio)},
        )

    return send


@pytest.fixture
def create_job(upload):
    """Returns a function that uploads audio and returns the job's id."""

    async def create(audio=None, mode="transcribe"):
        return (await upload(audio, mode)).raise_for_status().json()["id"]

    return create


@pytest.fixture
def run_job(client, model):  # noqa: F811
    """Returns a function that makes one attempt at a job and returns what the phone then reads."""

    async def run(job_id):
        await process_job(model.create_client(), UUID(job_id))
        return (await client.get(f"/recordings/jobs/{job_id}")).json()

    return run


@pytest.fixture
def list_files(user):
    return lambda: [path for path in get_user_directory(user.id).rglob("*") if path.is_file()]
