"""Decides which ranked results are relevant enough to cite. BM25 alone always finds something."""

from shamash.library.search.guide_index import TopicMatch
from shamash.library.search.passage_index import PassageMatch
from shamash.library.search.query import Query

MAX_TOPIC_COUNT = 2
MIN_TOPIC_RELATIVE_SCORE = 0.75
MIN_TOPIC_COVERAGE = 0.4
# A question with no Jewish term or marker must be almost entirely in a topic's titles and terms.
MIN_GENERAL_HEADING_COVERAGE = 0.75

MAX_PASSAGE_COUNT = 5
MIN_PASSAGE_RELATIVE_SCORE = 0.7
MIN_CHAPTER_COVERAGE = 0.4


def select_topics(query: Query, matches: list[TopicMatch]) -> list[TopicMatch]:
    return [match for match in matches if is_topic_relevant(query, match)][:MAX_TOPIC_COUNT]


def is_topic_relevant(query: Query, match: TopicMatch) -> bool:
    if match.relative_score < MIN_TOPIC_RELATIVE_SCORE:
        return False
    if query.is_about_judaism:
        return match.heading_coverage > 0 and match.coverage >= MIN_TOPIC_COVERAGE
    return match.heading_coverage >= MIN_GENERAL_HEADING_COVERAGE


def select_passages(
    query: Query, matches: list[PassageMatch], chapter_coverage: float, has_topic: bool
) -> list[PassageMatch]:
    if not has_topic and not (query.is_about_judaism and chapter_coverage >= MIN_CHAPTER_COVERAGE):
        return []
    best_matches = matches[:MAX_PASSAGE_COUNT]
    return [match for match in best_matches if match.relative_score >= MIN_PASSAGE_RELATIVE_SCORE]
