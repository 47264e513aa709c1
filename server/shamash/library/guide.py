"""The guide: short model-written topics, loaded from YAML files."""

from collections import Counter
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from shamash.account.movement import Movement
from shamash.core.command_errors import CommandError
from shamash.core.language import Language, LocalizedText
from shamash.library.sources import Community

ID_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"


class GuideError(CommandError):
    """A guide file does not follow the topic schema."""


class GuideModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class Ruling(GuideModel):
    id: str = Field(pattern=ID_PATTERN)
    movement: Movement
    title: str
    issuer: str
    year: int | None = None
    url: str = Field(pattern=r"^https?://")
    summary: LocalizedText


class Topic(GuideModel):
    id: str = Field(pattern=ID_PATTERN)
    title: LocalizedText
    terms: dict[Language, list[str]]
    summary: LocalizedText
    is_practical_ruling: bool
    references: list[str]
    positions: dict[Movement, LocalizedText] = {}
    customs: dict[Community, LocalizedText] = {}
    rulings: list[Ruling] = []


TOPIC_LIST = TypeAdapter(list[Topic])


def load_topics(guide_directory: Path) -> list[Topic]:
    topics: list[Topic] = []
    for path in sorted(guide_directory.glob("*.yaml")):
        try:
            document = yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
            topics += TOPIC_LIST.validate_python(document)
        except (yaml.YAMLError, ValidationError) as error:
            raise GuideError(f"{path.name}: {error}") from error

    if not topics:
        raise GuideError(f"No topic in {guide_directory}")
    id_counts = Counter(topic.id for topic in topics)
    if duplicate_ids := [topic_id for topic_id, count in id_counts.items() if count > 1]:
        raise GuideError(f"Duplicate topic ids: {', '.join(duplicate_ids)}")
    return topics
