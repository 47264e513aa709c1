"""Writes the files of one generation, which `PassageIndex` reads."""

import json
import shutil
from dataclasses import asdict
from itertools import groupby
from pathlib import Path

import numpy as np
from rich.progress import Progress

from shamash.core.language import Language
from shamash.library.passages import Passage, Work
from shamash.library.paths import CHAPTER_SUBJECTS_PATH, GLOSSARY_DIRECTORY
from shamash.library.search.term_index import TermIndex
from shamash.library.store import write_store
from shamash.library.text.analyzer import Analyzer
from shamash.library.text.glossary import read_rows


def write_index(
    directory: Path, works: list[Work], passages: list[Passage], progress: Progress
) -> None:
    # Queries must be analyzed as the passages were, whatever becomes of the glossary later.
    shutil.copytree(GLOSSARY_DIRECTORY, directory / "glossary", copy_function=shutil.copyfile)
    analyzer = Analyzer(directory / "glossary")
    subjects = load_chapter_subjects()
    chapters = [list(group) for _, group in groupby(passages, lambda item: item.chapter_reference)]

    documents: dict[str, list[list[str]]] = {"subjects": [], "chapters": [], "passages": []}
    for chapter in progress.track(chapters, description="Analyzing"):
        subject = subjects.get(chapter[0].chapter_reference) or get_default_subject(chapter[0])
        subject_tokens = analyzer.extract_tokens(subject, Language.EN)
        # A paragraph of the laws of Shabbat is about Shabbat even when it does not say so.
        token_lists = [subject_tokens + extract_tokens(passage, analyzer) for passage in chapter]
        documents["subjects"].append(subject_tokens)
        documents["chapters"].append([token for tokens in token_lists for token in tokens])
        documents["passages"] += token_lists

    parameters = {"subjects": (1.2, 0.3), "chapters": (4.0, 0.5), "passages": (1.2, 0.5)}
    for name, (k1, b) in progress.track(parameters.items(), description="Indexing"):
        TermIndex.build(documents[name], k1, b).save(directory / name)

    work_indexes = {work.title: index for index, work in enumerate(works)}
    np.save(
        directory / "chapter-works.npy", [work_indexes[item[0].work_title] for item in chapters]
    )
    np.save(directory / "chapter-sizes.npy", list(map(len, chapters)))
    (directory / "works.json").write_text(json.dumps(list(map(asdict, works))))
    write_store(directory / "passages.sqlite", passages)


def load_chapter_subjects() -> dict[str, str]:
    subjects = {}
    work_title = ""
    for row in read_rows(CHAPTER_SUBJECTS_PATH, value_separator="|"):
        if len(row) == 1:
            [[work_title]] = row
            continue
        [chapters], [subject] = row
        first, _, last = chapters.partition("-")
        for chapter in range(int(first), int(last or first) + 1):
            subjects[f"{work_title} {chapter}"] = subject
    return subjects


def get_default_subject(passage: Passage) -> str:
    """A tractate, a section of the Mishneh Torah and a part of the Haggadah name their subject."""
    if passage.genre == "bible":
        return ""
    title = passage.chapter_reference.rstrip("0123456789: ")
    return title.removeprefix("Mishnah ").removeprefix("Mishneh Torah, ")


def extract_tokens(passage: Passage, analyzer: Analyzer) -> list[str]:
    return [
        token
        for text in passage.texts.values()
        for token in analyzer.extract_tokens(text.text, text.language)
    ]
