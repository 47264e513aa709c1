"""Parses one file of Sefaria's export: one version of one work."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any, NamedTuple

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from shamash.core.language import Language
from shamash.library.importing.errors import LibraryImportError, RefusedFileError
from shamash.library.importing.markup import strip_markup

OPEN_LICENSE = re.compile(r"public domain|pd|cc0( 1\.0)?|cc[- ]by(-sa)?( \d\.\d)?", re.IGNORECASE)
LANGUAGE_TAG = re.compile(r"\s*\[([a-z]{2,3})\]")


class ExportModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class SchemaNode(ExportModel):
    en_title: str = ""
    he_title: str = ""
    nodes: list["SchemaNode"] = []


class ExportFile(ExportModel):
    title: str = Field(min_length=1)
    he_title: str | None = None
    categories: list[str] = []
    language: str
    actual_language: str | None = None
    version_title: str
    version_source: str | None = None
    license: str | None = None
    priority: float | str | None = None
    section_names: list[str] = []
    root_node: SchemaNode = Field(SchemaNode(), alias="schema")
    text: list[Any] | dict[str, Any]


class Address(NamedTuple):
    """The position of a segment: the named sections that contain it, then 1-based indexes."""

    node_titles: tuple[str, ...]
    indexes: tuple[int, ...]


class Segment(NamedTuple):
    address: Address
    hebrew_node_titles: tuple[str, ...]
    text: str


@dataclass(frozen=True)
class Version:
    work_title: str
    hebrew_work_title: str | None
    categories: list[str]
    language: Language
    title: str
    license: str
    source_url: str | None
    priority: float
    segments: list[Segment]


def read_version(path: Path) -> Version:
    try:
        document = json.loads(path.read_bytes())
        if not isinstance(document, dict) or "text" not in document:
            raise RefusedFileError("not a Sefaria text")
        return parse_version(document)
    except (OSError, ValueError) as error:
        raise LibraryImportError(f"{path}: {error}") from error


def parse_version(document: dict[str, Any]) -> Version:
    license_name = str(document.get("license") or "").strip()
    if not OPEN_LICENSE.fullmatch(license_name):
        raise RefusedFileError(f"license is {license_name or 'missing'}")
    file = ExportFile.model_validate(document)
    if "Daf" in file.section_names:
        raise RefusedFileError("references by folio are not supported")
    source_url = re.search(r"https?://\S+", file.version_source or "")
    return Version(
        work_title=file.title,
        hebrew_work_title=file.he_title,
        categories=file.categories,
        language=get_language(file),
        title=LANGUAGE_TAG.sub("", file.version_title),
        license=license_name,
        source_url=source_url.group() if source_url else None,
        priority=float(file.priority or 0),
        segments=list(iterate_nodes(file.text, file.root_node, ())),
    )


def get_language(file: ExportFile) -> Language:
    """The export files every translation under "en", and tags its title: "Bible [fr]"."""
    tag = LANGUAGE_TAG.search(file.version_title)
    language = tag.group(1) if tag else file.actual_language or file.language
    if language not in list(Language):
        raise RefusedFileError(f"language is {language}")
    return Language(language)


def iterate_nodes(
    text: object, node: SchemaNode, ancestors: tuple[SchemaNode, ...]
) -> Iterator[Segment]:
    if not isinstance(text, dict):
        titles = tuple(ancestor.en_title for ancestor in ancestors)
        hebrew_titles = tuple(ancestor.he_title or ancestor.en_title for ancestor in ancestors)
        for indexes, segment_text in iterate_array(text, ()):
            yield Segment(Address(titles, indexes), hebrew_titles, segment_text)
        return
    children = {child.en_title: child for child in node.nodes}
    for title in dict.fromkeys([*children, *text]):
        child = children.get(title) or SchemaNode.model_validate({"enTitle": title})
        # The main body of a complex work has an empty title, which is no part of a reference.
        yield from iterate_nodes(
            text.get(title), child, (*ancestors, child) if title else ancestors
        )


def iterate_array(text: object, indexes: tuple[int, ...]) -> Iterator[tuple[tuple[int, ...], str]]:
    if isinstance(text, list):
        for index, item in enumerate(text, start=1):
            yield from iterate_array(item, (*indexes, index))
    elif isinstance(text, str) and (plain_text := strip_markup(text)):
        yield indexes or (1,), plain_text
