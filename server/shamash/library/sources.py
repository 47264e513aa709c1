"""What retrieval returns: sources that an answer may cite."""

from dataclasses import dataclass, field
from typing import Literal

Language = Literal["en", "fr", "he"]
GuideMovement = Literal["orthodox", "conservative", "reform", "reconstructionist"]
Community = Literal["ashkenazi", "sephardi"]
SourceKind = Literal["guide", "ruling", "passage"]


@dataclass(frozen=True)
class Source:
    """A citable source. `title`, `subtitle` and the guide's texts are in the user's language."""

    id: str
    kind: SourceKind
    reference: str
    title: str
    subtitle: str
    text: str
    url: str | None = None
    movement: GuideMovement | None = None
    is_practical_ruling: bool = False
    positions: dict[GuideMovement, str] = field(default_factory=dict)
    customs: dict[Community, str] = field(default_factory=dict)
