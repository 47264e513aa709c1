"""Finds the foods that a text mentions, after negations and qualifiers are applied."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

from shamash.recipes.validation.phrase_index import Phrase
from shamash.recipes.validation.vocabulary import Role, Scope, Term, load_vocabulary
from shamash.recipes.validation.words import Word, has_form_in, split_words

UNKNOWN_WORD = Term(Role.FOOD)
PUNCTUATION = Term(Role.BOUNDARY)
APPOSITION_MARKS = frozenset(",(–—")
HEBREW_AND = "ו"
# "And", "in", "to" and "from".
HEBREW_BOUNDARY_PREFIXES = frozenset("ובלמ")


@dataclass(frozen=True, slots=True)
class Mention:
    """A vocabulary term, or a word that the vocabulary lacks, which has no tags."""

    term: Term
    words: Sequence[Word]
    phrase: Phrase
    hebrew_prefix: str = ""
    is_definite: bool = False

    @property
    def text(self) -> str:
        return " ".join(word.spelling for word in self.words)

    @property
    def starts_noun_phrase(self) -> bool:
        return not HEBREW_BOUNDARY_PREFIXES.isdisjoint(self.hebrew_prefix)


NounPhrase = list[Mention]


def merge_tags(mentions: Iterable[Mention]) -> frozenset[str]:
    return frozenset(tag for mention in mentions for tag in mention.term.tags)


def is_measure(word: Word) -> bool:
    return not word.normalized.isalpha() or has_form_in(word, load_vocabulary().measures)


def is_in_scope(term: Term, earlier_words: Sequence[Word], *, is_ingredient_name: bool) -> bool:
    if term.scope == Scope.INGREDIENT_START:
        return is_ingredient_name and all(map(is_measure, earlier_words))
    return is_ingredient_name or term.scope == Scope.ANYWHERE


def match_terms(words: Sequence[Word], *, is_ingredient_name: bool) -> list[Mention]:
    terms = load_vocabulary().terms
    mentions: list[Mention] = []
    index = 0
    while index < len(words):
        word = words[index]
        match = terms.match_longest(words, index)
        if match and is_in_scope(match.value, words[:index], is_ingredient_name=is_ingredient_name):
            follows_article = bool(mentions) and mentions[-1].term.role == Role.ARTICLE
            mention = Mention(
                match.value,
                words[index : index + len(match.phrase)],
                match.phrase,
                match.hebrew_prefix,
                is_definite=follows_article or match.hebrew_prefix.endswith("ה"),
            )
        else:
            term = UNKNOWN_WORD if word.normalized.isalpha() else PUNCTUATION
            conjunction = HEBREW_AND if word.normalized.startswith(HEBREW_AND) else ""
            mention = Mention(term, [word], (word.normalized,), conjunction)
        mentions.append(mention)
        index += len(mention.words)
    return mentions


def remove_negated_foods(mentions: Iterable[Mention]) -> list[Mention]:
    """Remove the foods of "without butter or cream" and of "egg-free"."""
    remaining: list[Mention] = []
    is_negating = False
    follows_negated_food = False
    for mention in mentions:
        role = mention.term.role
        if role == Role.FOOD and is_negating:
            is_negating, follows_negated_food = False, True
            continue
        if role == Role.NEGATION_SUFFIX and remaining and remaining[-1].term.role == Role.FOOD:
            remaining.pop()
            continue
        is_negating = role == Role.NEGATION or (role == Role.DISJUNCTION and follows_negated_food)
        follows_negated_food = False
        remaining.append(mention)
    return remaining


def remove_comparisons(mentions: Sequence[Mention]) -> Iterator[Mention]:
    """Remove the foods of "until it resembles coarse breadcrumbs"."""
    is_comparing = False
    for mention in mentions:
        if is_comparing and mention.term.role == Role.FOOD and not mention.starts_noun_phrase:
            continue
        is_comparing = mention.term.role == Role.COMPARISON
        yield mention


def split_noun_phrases(mentions: Sequence[Mention]) -> Iterator[NounPhrase]:
    """Split at function words and punctuation, except before a lone qualifier: "milk (vegan)"."""
    noun_phrase: NounPhrase = []
    for index, mention in enumerate(mentions):
        if mention.term.role in (Role.FOOD, Role.QUALIFIER):
            if mention.starts_noun_phrase:
                yield noun_phrase
                noun_phrase = []
            noun_phrase.append(mention)
        elif not (
            mention.text in APPOSITION_MARKS and is_lone_qualifier(mentions[index + 1 : index + 3])
        ):
            yield noun_phrase
            noun_phrase = []
    yield noun_phrase


def is_lone_qualifier(mentions: Sequence[Mention]) -> bool:
    roles = [mention.term.role for mention in mentions]
    return roles in ([Role.QUALIFIER], [Role.QUALIFIER, Role.BOUNDARY])


def apply_qualifiers(noun_phrase: NounPhrase) -> Iterator[Mention]:
    removed_tags = merge_tags(item for item in noun_phrase if item.term.role == Role.QUALIFIER)
    for mention in noun_phrase:
        if mention.term.role != Role.FOOD:
            continue
        if mention.term.tags & removed_tags:
            term = Term(Role.FOOD, mention.term.tags - removed_tags, is_substitute=True)
            yield replace(mention, term=term)
        else:
            yield mention


def find_noun_phrases(text: str, *, is_ingredient_name: bool = False) -> list[NounPhrase]:
    """Return the foods in `text`, grouped by noun phrase."""
    mentions = match_terms(split_words(text), is_ingredient_name=is_ingredient_name)
    noun_phrases = split_noun_phrases(remove_negated_foods(remove_comparisons(mentions)))
    return [foods for phrase in noun_phrases if (foods := list(apply_qualifiers(phrase)))]
