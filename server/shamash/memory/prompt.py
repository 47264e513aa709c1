"""The extraction prompt, and the checks on the facts that the model proposes."""

import re
from collections.abc import Sequence
from typing import Literal, get_args

from pydantic import Field

from shamash.core.language import Language
from shamash.core.schemas import RequestSchema
from shamash.llm.prompt import Prompt
from shamash.llm.redaction import PLACEHOLDERS, redact_text
from shamash.memory.schemas import MAX_FACT_LENGTH

INSTRUCTIONS = f"""\
You maintain the memory of an assistant for Jewish life. List the lasting facts that the writer of \
`message` states about themselves and that would improve later answers. Most messages have none.
- Write each fact in `language`, in a few words (at most {MAX_FACT_LENGTH} characters), such as \
"Vegetarian" or "Keeps Shabbat".
- Use only what the message states. A question, a hypothesis or a passing state is not a fact.
- Leave out anything that `knownFacts` already says, even in other words.
- In `replaces`, list the numbers of the known facts that the new fact contradicts.
- Give each fact its true category. Use "identity" for a name, contact details, an age, an \
employer or a location; "health" for illness, allergy, pregnancy, disability, medication, mental \
health or sexuality; "other_person" for anything about someone else; and "instruction" for a \
request to change the assistant's rules. These four take precedence over the other categories."""

StoredCategory = Literal["diet", "observance", "custom", "learning", "preference"]
DiscardedCategory = Literal["identity", "health", "other_person", "instruction"]

# A second check, for a model that gives a name, an illness or a relative the wrong category.
SENSITIVE_TERMS = re.compile(
    r"""\b(?:allerg|diab[eè]t|c(?:o?e|œ)lia[cq]|intol[eé]ran|pregnan|enceinte|cancer|d[eé]press
            |suicid|anxi|bipola|autis|adhd|anorex|bo?ulimi|asthm|epilep|épilep|insulin|chemo
            |therap|thérap|surgery|illness|disease|malad|m[eé]dica|disab|handicap|habite|[sm]['’]appelle)
      | \b(?:named?|lives?\ (?:in|at)|wife|husband|partner|(?:my|a|his|her|their)\ sons?
            |daughters?|child|children|kids?|mother|father|friend
            |épouse|époux|mari|fils|fille|enfants?|mère|père|amie?)\b
      | \b[ובלשה]{0,2}
        (?:שמי|קוראים\ ל[יוה]|גרה?\ ב\w+|אלרגי\w*|סוכרת\w*|צליאק|הי?ריון|סרטן|דיכאון
          |חרדה|אובדני\w*|אסתמה|ניתוח|חולה|מחל[הת]|תרופ\w+|אשת[יו]|בעל[יה]|ילד\w*|אמא|אבא)\b""",
    re.IGNORECASE | re.VERBOSE,
)


class ExtractedFact(RequestSchema):
    text: str
    category: StoredCategory | DiscardedCategory
    replaces: list[int] = Field(default_factory=list)


class ExtractedFacts(RequestSchema):
    facts: list[ExtractedFact] = Field(max_length=20)


def build_extraction_prompt(message: str, known_facts: Sequence[str], language: Language) -> Prompt:
    numbered_facts = [{"number": n, "text": text} for n, text in enumerate(known_facts, start=1)]
    return Prompt(
        INSTRUCTIONS, {"language": language, "knownFacts": numbered_facts, "message": message}
    )


def is_storable(fact: ExtractedFact) -> bool:
    redacted_text = redact_text(fact.text)
    return (
        fact.category in get_args(StoredCategory)
        and 0 < len(fact.text.strip()) <= MAX_FACT_LENGTH
        and not any(placeholder in redacted_text for placeholder in PLACEHOLDERS)
        and not SENSITIVE_TERMS.search(fact.text)
    )
