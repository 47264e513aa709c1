"""What retrieval returns: sources that an answer may cite."""

from dataclasses import dataclass, field
from typing import Literal

from shamash.account.movement import Movement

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
    movement: Movement | None = None
    is_practical_ruling: bool = False
    positions: dict[Movement, str] = field(default_factory=dict)
    customs: dict[Community, str] = field(default_factory=dict)
