from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from shamash.auth.dependencies import CurrentUser, limit_model_calls
from shamash.core.dependencies import DatabaseSession
from shamash.core.errors import BodyTooLargeError, InvalidRequestError
from shamash.core.request_limits import limit_body_size
from shamash.recordings import service
from shamash.recordings.errors import TruncatedAudioError
from shamash.recordings.form import AUDIO_FIELD
from shamash.recordings.schemas import AudioSubmission, RecordingJobState, TranscriptSubmission

# The phone writes 14.4 MB in 30 minutes.
MAX_UPLOAD_BYTES = 32 * 1024 * 1024
MAX_JSON_BYTES = 2 * 1024 * 1024

router = APIRouter(prefix="/recordings", tags=["recordings"])

JobId = Annotated[UUID, Path(alias="jobId")]


def describe_request_body() -> dict[str, object]:
    """FastAPI cannot infer the body of a route that reads the request's stream."""
    form_schema = AudioSubmission.model_json_schema()
    form_schema["properties"][AUDIO_FIELD] = {"type": "string", "format": "binary"}
    form_schema["required"].append(AUDIO_FIELD)
    content = {
        "application/json": {"schema": TranscriptSubmission.model_json_schema()},
        "multipart/form-data": {"schema": form_schema},
    }
    return {"requestBody": {"required": True, "content": content}}


async def read_transcript_submission(request: Request) -> TranscriptSubmission:
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > MAX_JSON_BYTES:
            raise BodyTooLargeError
    return TranscriptSubmission.model_validate_json(body)


@router.post(
    "/process",
    status_code=202,
    dependencies=[Depends(limit_model_calls)],
    openapi_extra=describe_request_body(),
)
@limit_body_size(MAX_UPLOAD_BYTES)
async def process_recording(
    request: Request, user: CurrentUser, session: DatabaseSession
) -> RecordingJobState:
    """Start a job for uploaded audio, or for a transcript. A repeated `jobId` returns its job."""
    content_type = request.headers.get("content-type", "")
    try:
        if content_type.startswith("multipart/form-data"):
            job = await service.submit_audio(session, user.id, content_type, request.stream())
        else:
            submission = await read_transcript_submission(request)
            job = await service.submit_transcript(session, user.id, submission)
    except ValidationError:
        raise InvalidRequestError from None
    except ClientDisconnect:
        raise TruncatedAudioError from None
    await service.start_job(session, job)
    return RecordingJobState.model_validate(job)


@router.get("/jobs/{jobId}")
async def get_recording_job(
    job_id: JobId, user: CurrentUser, session: DatabaseSession
) -> RecordingJobState:
    return RecordingJobState.model_validate(await service.get_job(session, user.id, job_id))


@router.delete("/jobs/{jobId}", status_code=204)
async def delete_recording_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    """Confirm that the phone has stored the result, or cancel the job."""
    await service.delete_job(session, await service.get_job(session, user.id, job_id))
