"""Server-sent events, written directly to the connection.

FastAPI's own event stream passes each event through two queues and three tasks, and raises
BrokenResourceError when the client disconnects while an event is in them.
"""

from collections.abc import AsyncIterable

from fastapi.responses import StreamingResponse
from fastapi.sse import format_sse_event

from shamash.chat.schemas import ChatEvent

MEDIA_TYPE = "text/event-stream"

_EVENT_DATA_SCHEMA = {
    "type": "string",
    "contentMediaType": "application/json",
    "contentSchema": {"$ref": "#/components/schemas/ChatEvent"},
}
_EVENT_SCHEMA = {"type": "object", "properties": {"data": _EVENT_DATA_SCHEMA}, "required": ["data"]}
OPENAPI_RESPONSE = {"content": {MEDIA_TYPE: {"itemSchema": _EVENT_SCHEMA}}}


def create_event_response(events: AsyncIterable[ChatEvent]) -> StreamingResponse:
    body = (format_sse_event(data_str=event.model_dump_json()) async for event in events)
    # The header stops nginx from buffering the events.
    return StreamingResponse(body, media_type=MEDIA_TYPE, headers={"X-Accel-Buffering": "no"})
