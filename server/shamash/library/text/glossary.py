"""Reads the glossary: concepts, each with its English, French and Hebrew forms."""

from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, get_args

from shamash.core.command_errors import CommandError
from shamash.core.language import Language

# The kind of an entry is the directory of its file. See docs/library.md.
ConceptKind = Literal["jewish", "everyday", "markers"]


class GlossaryError(CommandError):
    """A glossary file is malformed."""


@dataclass(frozen=True, eq=False)
class Concept:
    forms: dict[Language, list[str]]
    kind: ConceptKind
    related_names: list[str]

    @property
    def name(self) -> str:
        return self.forms[Language.EN][0]


def read_rows(path: Path, value_separator: str = ",") -> list[list[list[str]]]:
    """Read a table with `|` between its columns, each of which lists several values."""
    lines = [line.strip() for line in path.read_text(encoding="utf-8-sig").splitlines()]
    return [
        [
            [value.strip() for value in column.split(value_separator) if value.strip()]
            for column in line.split("|")
        ]
        for line in lines
        if line and not line.startswith("#")
    ]


def load_concepts(glossary_directory: Path) -> list[Concept]:
    concepts = [
        parse_concept(row, kind, path)
        for kind in get_args(ConceptKind)
        for path in sorted((glossary_directory / kind).glob("*.txt"))
        for row in read_rows(path)
    ]
    name_counts = Counter(concept.name for concept in concepts)
    if duplicate_names := [name for name, count in name_counts.items() if count > 1]:
        raise GlossaryError(f"Duplicate entries: {', '.join(duplicate_names)}")
    related_names = {name for concept in concepts for name in concept.related_names}
    if unknown_names := sorted(related_names - name_counts.keys()):
        raise GlossaryError(f"Related entries not found: {', '.join(unknown_names)}")
    return concepts


def parse_concept(row: list[list[str]], kind: ConceptKind, path: Path) -> Concept:
    if len(row) not in (3, 4) or not row[0]:
        raise GlossaryError(f"{path.name}: expected 'English | French | Hebrew [| related]': {row}")
    forms = dict(zip(Language, row[:3], strict=True))
    return Concept(forms, kind, related_names=row[3] if len(row) == 4 else [])


def load_stop_words(glossary_directory: Path, language: Language) -> list[str]:
    path = glossary_directory / "stop-words" / f"{language}.txt"
    return path.read_text(encoding="utf-8-sig").split()
