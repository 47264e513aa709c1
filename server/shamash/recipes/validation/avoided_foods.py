"""Finds the foods that a user avoids: a group by its tags, any other food by its name."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

from shamash.recipes.validation.mentions import Mention, NounPhrase, merge_tags
from shamash.recipes.validation.vocabulary import load_vocabulary
from shamash.recipes.validation.words import has_form_in


def get_generic_tags(mention: Mention) -> frozenset[str]:
    """Return the tags of the foods that a generic name, such as "nuts", may stand for."""
    return load_vocabulary().generic_tags.get(mention.phrase, frozenset())


@dataclass(frozen=True)
class AvoidedFood:
    # The tags of the members, if the name is a group such as "nuts".
    group_tags: frozenset[str]
    # The food's own tags. They tell butter from peanut butter.
    food_tags: frozenset[str] = frozenset()
    stems_by_word: Sequence[set[str]] = ()
    # The name has a function word, as "sucre en poudre" does.
    spans_noun_phrases: bool = False

    def find_in(
        self, noun_phrases: Sequence[NounPhrase], ingredient_tags: frozenset[str]
    ) -> str | None:
        """Return the first text that names the food or may stand for it.

        In a step, a generic name with one of `ingredient_tags` refers to those ingredients.
        """
        mentions = list(chain(*noun_phrases))
        for mention in mentions:
            if mention.term.tags & self.group_tags:
                return mention.text
        for span in [mentions] if self.spans_noun_phrases else noun_phrases:
            if text := self.find_name(span) or self.find_generic_name(span, ingredient_tags):
                return text
        return None

    def find_name(self, noun_phrase: NounPhrase) -> str | None:
        """The words of the name may be in any order, with others between them."""
        matches: list[Mention] = []
        for stems in self.stems_by_word:
            mentions = [
                item for item in noun_phrase if any(has_form_in(word, stems) for word in item.words)
            ]
            if not mentions:
                return None
            matches += mentions
        if self.food_tags and not self.food_tags & merge_tags(matches):
            return None
        return " ".join(mention.text for mention in noun_phrase if mention in matches)

    def find_generic_name(
        self, noun_phrase: NounPhrase, ingredient_tags: frozenset[str]
    ) -> str | None:
        """Avoided walnuts may be in "mixed nuts", but not in "cashew nuts"."""
        for mention in noun_phrase:
            generic_tags = get_generic_tags(mention)
            if generic_tags & (self.food_tags | self.group_tags):
                members = (item for item in noun_phrase if not get_generic_tags(item))
                if not generic_tags & (merge_tags(members) | ingredient_tags):
                    return mention.text
        return None
