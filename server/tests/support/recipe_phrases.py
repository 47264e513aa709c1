"""Tables of ingredient names, labelled with the restricted classes that they belong to."""

from itertools import chain

from shamash.recipes.validation.mentions import find_noun_phrases, merge_tags

RESTRICTED_CLASSES = {"meat", "dairy", "fish", "chametz", "kitniyot"}


def read_phrase_table(path):
    rows = []
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            expected_classes = set(line.strip("[]").split()) - {"none"}
        elif line and not line.startswith("#"):
            rows += [(phrase, expected_classes) for phrase in line.split(" | ")]
    return rows


def classify_ingredient(name):
    """A non-kosher food is refused in every recipe, so its other classes are irrelevant.

    A `name` that ends with a full stop is read as a step.
    """
    noun_phrases = find_noun_phrases(name, is_ingredient_name=not name.endswith("."))
    tags = merge_tags(chain(*noun_phrases))
    return {"nonkosher"} if "nonkosher" in tags else tags & RESTRICTED_CLASSES
