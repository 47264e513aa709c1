from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from shamash.auth.dependencies import CurrentUser, limit_model_calls
from shamash.core.dependencies import DatabaseSession
from shamash.core.errors import BodyTooLargeError, InvalidRequestError
from shamash.core.request_limits import limit_body_size
from shamash.core.schemas import RequestSchema
from shamash.llm.dependencies import ModelClientDependency
from shamash.recordings import service
from shamash.recordings.audio import MAX_RECORDING_SECONDS
from shamash.recordings.dictation import MAX_DICTATION_SECONDS, create_transcript
from shamash.recordings.errors import TruncatedAudioError
from shamash.recordings.form import AUDIO_FIELD
from shamash.recordings.schemas import (
    AudioSubmission,
    DictationResult,
    RecordingJobState,
    TranscriptSubmission,
)
from shamash.recordings.upload import receive_upload

# The phone writes 14.4 MB in 30 minutes.
MAX_UPLOAD_BYTES = 32 * 1024 * 1024
MAX_DICTATION_BYTES = 5 * 1024 * 1024
MAX_JSON_BYTES = 2 * 1024 * 1024

router = APIRouter(prefix="/recordings", tags=["recordings"])

JobId = Annotated[UUID, Path(alias="jobId")]


def describe_form(text_fields: type[RequestSchema]) -> dict[str, object]:
    """Return the JSON schema of a form with `text_fields` and an audio file."""
    schema = text_fields.model_json_schema()
    return {
        "type": "object",
        "properties": schema["properties"] | {AUDIO_FIELD: {"type": "string", "format": "binary"}},
        "required": [*schema.get("required", []), AUDIO_FIELD],
    }


def describe_request_body(schemas_by_type: dict[str, object]) -> dict[str, object]:
    """FastAPI cannot infer the body of a route that reads the request's stream."""
    content = {media_type: {"schema": schema} for media_type, schema in schemas_by_type.items()}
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
    openapi_extra=describe_request_body(
        {
            "application/json": TranscriptSubmission.model_json_schema(),
            "multipart/form-data": describe_form(AudioSubmission),
        }
    ),
)
@limit_body_size(MAX_UPLOAD_BYTES)
async def process_recording(
    request: Request, user: CurrentUser, session: DatabaseSession
) -> RecordingJobState:
    """Start a job for uploaded audio, or for a transcript. A repeated `jobId` returns its job."""
    content_type = request.headers.get("content-type", "")
    try:
        if content_type.startswith("multipart/form-data"):
            async with receive_upload(request, user.id, MAX_RECORDING_SECONDS) as upload:
                job = await service.submit_audio(session, user.id, upload)
        else:
            submission = await read_transcript_submission(request)
            job = await service.submit_transcript(session, user.id, submission)
    except ValidationError:
        raise InvalidRequestError from None
    except ClientDisconnect:
        raise TruncatedAudioError from None
    await service.start_job(session, job)
    return RecordingJobState.model_validate(job)


@router.post(
    "/dictate",
    dependencies=[Depends(limit_model_calls)],
    openapi_extra=describe_request_body({"multipart/form-data": describe_form(RequestSchema)}),
)
@limit_body_size(MAX_DICTATION_BYTES)
async def transcribe_dictation(
    request: Request, user: CurrentUser, model: ModelClientDependency
) -> DictationResult:
    """Return the transcript of a short upload, and keep nothing of it."""
    async with receive_upload(request, user.id, MAX_DICTATION_SECONDS) as upload:
        return DictationResult(transcript=await create_transcript(model, upload.audio_path))


@router.get("/jobs/{jobId}")
async def get_recording_job(
    job_id: JobId, user: CurrentUser, session: DatabaseSession
) -> RecordingJobState:
    return RecordingJobState.model_validate(await service.get_job(session, user.id, job_id))


@router.delete("/jobs/{jobId}", status_code=204)
async def delete_recording_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    """Confirm that the phone has stored the result, or cancel the job."""
    await service.delete_job(session, await service.get_job(session, user.id, job_id))
