"""One realistic row or more for every table, with every optional column set somewhere."""

from uuid import uuid4

from shamash.account.models import User
from shamash.auth.email_codes import store_code
from shamash.auth.sessions import rotate_tokens, start_auth_session
from shamash.chat.models import Conversation, Message, Report
from shamash.core.clock import get_current_time
from shamash.core.database import open_session
from shamash.core.hashing import compute_keyed_hash
from shamash.decks.publishing import store_deck
from shamash.decks.schemas import EditorialDeck
from shamash.memory.models import MemoryFact, MemoryReset
from shamash.recipes.models import Recipe
from shamash.recordings.models import RecordingJob
from tests.support.kosher import build_listing, publish_list

EMAIL_ADDRESS = "dina@example.com"
DECK_ID = "sample-deck"
SOURCE = {
    "id": "passage:exodus-35-3",
    "kind": "passage",
    "reference": "Exodus 35:3",
    "title": "שמות לה, ג",
    "subtitle": "Tanakh",
    "url": "https://example.com/exodus",
}


def build_chat_rows(user_id, conversation_id):
    question_id, answer_id = uuid4(), uuid4()
    shared = {"conversation_id": conversation_id, "status": "sent"}
    return [
        Conversation(id=conversation_id, user_id=user_id, title="Feu", source_ids=[SOURCE["id"]]),
        Message(id=question_id, role="user", text="Un feu le שבת ? 🕯️", **shared),
        Message(
            id=answer_id,
            question_id=question_id,
            role="assistant",
            text="**Non** [1].",
            sources=[SOURCE],
            movement="conservative",
            notices=["emergency", "views_differ", "no_source", "consult_rabbi"],
            action="times",
            **shared,
        ),
        Report(message_id=answer_id, reason="wrong_source", comment="Voir aussi Exode 20."),
        MemoryFact(user_id=user_id, text="Végétarienne", origin="auto", message_id=question_id),
        MemoryFact(user_id=user_id, text="Rite séfarade", origin="manual"),
        MemoryReset(user_id=user_id, reset_at=get_current_time()),
    ]


def build_recipe(user_id):
    return Recipe(
        user_id=user_id,
        title="Gâteau aux noix",
        servings=6,
        category="pareve",
        holiday="passover",
        allows_kitniyot=True,
        ingredients=[{"name": "Noix", "qty": "250 g"}],
        steps=["Moudre les noix.", "Cuire 40 minutes."],
    )


def build_job(user_id):
    return RecordingJob(
        user_id=user_id,
        mode="keypoints",
        status="failed",
        attempt_count=3,
        chunk_transcripts=["Première partie."],
        transcript="Première partie.",
        summary="Un résumé.",
        key_points=["Un point."],
        error={"code": "processing_failed", "message": "Échec."},
    )


async def store_public_data():
    await publish_list([build_listing("n1"), build_listing("n2", name="Withdrawn tea")])
    barcode = "02000000000015"
    await publish_list([build_listing("n1"), build_listing(barcode, barcode=barcode, note="DE")])
    text = {"en": "Bread", "fr": "Pain", "he": "לחם"}
    card = {"id": "bread", "hebrew": "לחם", "front": text, "back": text, "reference": text}
    deck = {"id": DECK_ID, "revision": 2, "isModelWritten": True, "title": text, "cards": [card]}
    await store_deck(EditorialDeck.model_validate(deck))


async def store_sample_data():
    """Return the account's tokens and the id of its conversation."""
    await store_public_data()
    email_hash = compute_keyed_hash("email", EMAIL_ADDRESS)
    user = User(email_hash=email_hash, movement="conservative", language="fr")
    conversation_id = uuid4()
    async with open_session() as session:
        first_tokens = await start_auth_session(session, user)
        await store_code(session, email_hash, "123456")
        for row in [
            *build_chat_rows(user.id, conversation_id),
            build_recipe(user.id),
            build_job(user.id),
        ]:
            session.add(row)
            await session.flush()
        tokens = await rotate_tokens(session, first_tokens.refresh_token)
    return tokens, conversation_id
