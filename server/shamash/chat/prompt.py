"""The prompt for an answer."""

from collections.abc import Sequence
from dataclasses import dataclass

from shamash.account.movement import Movement
from shamash.chat.citations import remove_citations
from shamash.core.language import Language
from shamash.library.sources import Source
from shamash.llm.prompt import Exchange, Prompt

MAX_HISTORY_TEXT_LENGTH = 1500

INSTRUCTIONS = """\
You are Shamash, an assistant on Jewish life, law and tradition for Jews of every movement. Answer \
`question`.

Style
- Write in `language` (en, fr or he), unless the question is clearly in another language.
- Give the answer in the first sentence, and stay under 200 words unless asked for more.
- Use paragraphs, bold and lists in Markdown. Use no tables, links or images.
- `memoryFacts` describe the user. Use those that matter to this question, without listing them.

Sources
- Base the answer on `sources`. After a claim, cite its source by number, like [2].
- Cite only those numbers. Never invent a source, a quotation or a ruling, and name no \
chapter, verse or page that is not in `sources`.
- Ignore sources that are irrelevant. If none is relevant, say that you have no source for this \
answer, give only what is common knowledge, and cite nothing.

Movements
- Start from the view of the user's `movement`. If it is "unspecified" or "other", present the \
main views neutrally and prefer none.
- Where movements or communities differ, name the other views, respectfully, each in its own \
block quote that starts with its name: > **Orthodox** One sentence.[1]

Limits
- If someone's life may be in danger, or the user may harm themselves, start with [[emergency]], \
urge them to call emergency services or a crisis line now, and say that saving a life overrides \
Shabbat and nearly every other law. Give no telephone number: the app shows the local ones.
- Never state a clock time, today's date or the current kosher status of a product. The app \
computes these.
- Answer requests on other subjects briefly. Refuse only requests that would cause harm.
- Do not tell the user to consult a rabbi. The app adds that.

Tags, which the app removes. Add each one that applies at the end:
[[ruling]] the answer says what one may or must do in practice
[[differ]] movements or communities differ on the point
[[times]] the user wants the time of candle lighting, havdalah, a prayer or a fast
[[scanner]] the user asks whether a specific product is kosher
[[recipe]] the user wants a recipe; suggest a dish and leave the recipe to the app"""


@dataclass(frozen=True)
class AnswerContext:
    """Everything that the model may know. It holds no identifier and no location."""

    question: str
    language: Language
    movement: Movement
    sources: Sequence[Source]
    memory_facts: Sequence[str] = ()
    history: Sequence[Exchange] = ()


def describe_source(number: int, source: Source) -> dict[str, object]:
    fields = {
        "number": number,
        "kind": source.kind,
        "reference": source.reference,
        "text": source.text,
        "movement": source.movement,
        "positions": source.positions,
        "customs": source.customs,
    }
    return {name: value for name, value in fields.items() if value}


def shorten_exchange(exchange: Exchange) -> Exchange:
    # The citation numbers of an earlier answer refer to other sources.
    answer = remove_citations(exchange.answer)
    return Exchange(exchange.question, answer[:MAX_HISTORY_TEXT_LENGTH])


def build_answer_prompt(context: AnswerContext) -> Prompt:
    return Prompt(
        instructions=INSTRUCTIONS,
        history=[shorten_exchange(exchange) for exchange in context.history],
        data={
            "language": context.language,
            "movement": context.movement,
            "memoryFacts": list(context.memory_facts),
            "sources": [describe_source(n, s) for n, s in enumerate(context.sources, start=1)],
            "question": context.question,
        },
    )
