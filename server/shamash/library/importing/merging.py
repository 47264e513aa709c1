"""Merges the versions of each work into passages."""

from collections import defaultdict
from collections.abc import Iterable

from shamash.core.language import Language
from shamash.library.importing.export_format import Address, Segment, Version
from shamash.library.passages import Genre, Passage, PassageText, Work
from shamash.library.text.numerals import format_hebrew_numeral

GENRES_BY_CATEGORY: dict[str, Genre] = {
    "Halakhah": "code",
    "Mishnah": "mishnah",
    "Tanakh": "bible",
    "Tanach": "bible",
    "Liturgy": "liturgy",
}
PRACTICAL_CODE_TITLES = ("Kitzur Shulchan Aru", "Shulchan Aru")
COMMUNITY_VERSION_TITLE = "Sefaria Community Translation"


def merge_versions(versions: Iterable[Version]) -> tuple[list[Work], list[Passage]]:
    """Return the works, and their passages in reading order."""
    versions_by_work: dict[str, list[Version]] = defaultdict(list)
    for version in sorted(versions, key=get_preference_key):
        versions_by_work[version.work_title].append(version)

    works, passages = [], []
    for title, work_versions in sorted(versions_by_work.items()):
        hebrew_titles = filter(None, (version.hebrew_work_title for version in work_versions))
        works.append(Work(title, next(hebrew_titles, None), get_genre(work_versions[0])))
        passages += merge_work(works[-1], work_versions)
    return works, passages


def get_preference_key(version: Version) -> tuple[float, bool, str]:
    """Order by Sefaria's priority, then published translations before the community's."""
    return -version.priority, version.title == COMMUNITY_VERSION_TITLE, version.title


def merge_work(work: Work, versions: list[Version]) -> list[Passage]:
    """Take each segment, in each language, from the first of `versions` that has it."""
    segments: dict[Address, Segment] = {}
    texts: dict[Address, dict[Language, PassageText]] = defaultdict(dict)
    for version in versions:
        for segment in version.segments:
            segments.setdefault(segment.address, segment)
            text = PassageText(
                version.language, segment.text, version.title, version.license, version.source_url
            )
            texts[segment.address].setdefault(version.language, text)

    node_order = list(dict.fromkeys(address.node_titles for address in segments))
    addresses = sorted(segments, key=lambda key: (node_order.index(key.node_titles), key.indexes))
    return [
        Passage(
            work_title=work.title,
            genre=work.genre,
            reference=format_reference(work.title, address.node_titles, address.indexes),
            chapter_reference=format_reference(
                work.title, address.node_titles, address.indexes[:-1]
            ),
            hebrew_reference=format_hebrew_reference(work.hebrew_title, segments[address]),
            texts=texts[address],
        )
        for address in addresses
    ]


def get_genre(version: Version) -> Genre:
    if version.work_title.startswith(PRACTICAL_CODE_TITLES):
        return "practical_code"
    return GENRES_BY_CATEGORY.get(next(iter(version.categories), ""), "other")


def format_reference(title: str, node_titles: tuple[str, ...], indexes: tuple[int, ...]) -> str:
    return f"{', '.join([title, *node_titles])} {':'.join(map(str, indexes))}".rstrip()


def format_hebrew_reference(hebrew_title: str | None, segment: Segment) -> str | None:
    if not hebrew_title:
        return None
    numerals = ", ".join(map(format_hebrew_numeral, segment.address.indexes))
    return f"{', '.join([hebrew_title, *segment.hebrew_node_titles])} {numerals}"
