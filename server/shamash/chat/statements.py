"""The SQL that precedes every answer.

The statements are built once, because building one takes more CPU time than executing it.
SQLAlchemy applies no column default inside a common table expression, so each value is listed.
"""

from sqlalchemy import bindparam, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from shamash.chat.models import Conversation, Message

HISTORY_EXCHANGE_COUNT = 5

_upserted_conversation = (
    insert(Conversation)
    .values(
        id=bindparam("conversation"),
        user_id=bindparam("user"),
        title=bindparam("conversation_title"),
        source_ids=[],
        created_at=bindparam("now"),
        updated_at=bindparam("now"),
    )
    .on_conflict_do_update(
        index_elements=[Conversation.id],
        set_={"updated_at": bindparam("now")},
        where=Conversation.user_id == bindparam("user"),
    )
    .returning(Conversation)
    .cte()
)

_upserted_question = (
    insert(Message)
    .values(
        id=bindparam("question"),
        conversation_id=bindparam("conversation"),
        role="user",
        status="sending",
        text=bindparam("question_text"),
        sources=[],
        notices=bindparam("question_notices"),
        created_at=bindparam("now"),
    )
    # The update changes nothing. It makes a retry return the question that is already stored.
    .on_conflict_do_update(
        index_elements=[Message.id],
        set_={"role": "user"},
        where=(Message.conversation_id == bindparam("conversation")) & (Message.role == "user"),
    )
    .returning(Message)
    .cte()
)

# Returns no row if either id belongs to another owner. The caller must then roll back.
UPSERT_QUESTION = select(
    aliased(Conversation, _upserted_conversation), aliased(Message, _upserted_question)
).join_from(_upserted_conversation, _upserted_question, true())

_answer = aliased(Message)

# The last answered questions and their answers, newest first.
SELECT_HISTORY = (
    select(Message.text, _answer.text)
    .join(_answer, _answer.question_id == Message.id)
    .where(
        Message.conversation_id == bindparam("conversation"),
        Message.created_at < bindparam("before"),
    )
    .order_by(Message.created_at.desc())
    .limit(HISTORY_EXCHANGE_COUNT)
)
