"""Sources and requests for tests of chat and memory."""

import json
from uuid import uuid4

from shamash.library.sources import Source

TOPIC = Source(
    id="guide:driving",
    kind="guide",
    reference="Shamash guide: Driving",
    title="Driving",
    subtitle="Shamash guide",
    text="An engine burns fuel.",
    is_practical_ruling=True,
    positions={"orthodox": "Forbidden.", "conservative": "To synagogue only."},
)
VERSE = Source(
    id="passage:exodus-35-3",
    kind="passage",
    reference="Exodus 35:3",
    title="Exodus 35:3",
    subtitle="Tanakh",
    text="You shall kindle no fire.",
)


class StubLibrary:
    def __init__(self):
        self.sources = [TOPIC, VERSE]
        self.previous_questions = None

    def retrieve_sources(self, question, language, previous_questions):
        self.previous_questions = previous_questions
        return self.sources


def build_request(text="Why not drive?", conversation_id=None):
    return {
        "conversationId": conversation_id or str(uuid4()),
        "messageId": str(uuid4()),
        "text": text,
    }


async def post_question(client, request):
    """Return the events of the stream."""
    response = await client.post("/chat", json=request)
    assert response.status_code == 200, response.text
    lines = response.text.splitlines()
    return [json.loads(line.removeprefix("data: ")) for line in lines if line.startswith("data: ")]


async def fetch_messages(client, request):
    """Return the messages of the request's conversation, oldest first."""
    response = await client.get(f"/conversations/{request['conversationId']}/messages")
    return response.json()["items"][::-1]
