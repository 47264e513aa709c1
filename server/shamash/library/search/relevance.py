"""Decides which ranked results are relevant enough to cite. BM25 alone always finds something.

The less a question shows that it is about Judaism, the more of it a result must cover.
"""

from shamash.library.search.conversation import is_greeting, is_personal_statement
from shamash.library.search.guide_index import TopicMatch
from shamash.library.search.passage_index import PassageMatch
from shamash.library.search.query import Query

MAX_TOPIC_COUNT = 2
MIN_TOPIC_RELATIVE_SCORE = 0.75
PASSAGE_CANDIDATE_COUNT = 12
MAX_PASSAGE_COUNT = 6
MIN_PASSAGE_RELATIVE_SCORE = 0.7

MIN_COVERAGE_WITH_JEWISH_TERM = 0.2
MIN_COVERAGE_WITH_GLOSSARY_WORDS = 0.45
MIN_COVERAGE_WITH_MARKER = 0.55
MIN_COVERAGE = 0.75
# A topic without a close competitor needs less, if the question has one of its headings.
MIN_SOLE_COVERAGE_WITH_MARKER = 0.25
MIN_SOLE_COVERAGE = 0.4
MIN_CLOSE_HEADING_COVERAGE = 0.7
# A passage is left out when it covers much less of the question than another one does.
MIN_RELATIVE_COVERAGE = 0.7
MIN_TERM_COUNT_WITHOUT_TOPIC = 3
MIN_GLOSSARY_SHARE = 0.65


def is_small_talk(query: Query, matches: list[TopicMatch]) -> bool:
    """Whether the message is a greeting or a fact about the user, unlike "My father died"."""
    names_situation = len(query.terms) > 1 and any(match.is_named for match in matches)
    is_on_topic = query.is_about_judaism or names_situation or any(map(is_close_match, matches))
    return is_greeting(query.text) or (is_personal_statement(query.text) and not is_on_topic)


def is_close_match(match: TopicMatch) -> bool:
    """Whether the topic's headings are the message's own words: "meat fork in a dairy pot"."""
    return match.has_whole_phrase and match.heading_coverage >= MIN_CLOSE_HEADING_COVERAGE


def get_min_coverage(query: Query) -> float:
    if query.has_jewish_term:
        return MIN_COVERAGE_WITH_JEWISH_TERM
    if not query.has_marker:
        return MIN_COVERAGE_WITH_MARKER if query.glossary_share == 1 else MIN_COVERAGE
    if query.glossary_share >= MIN_GLOSSARY_SHARE:
        return MIN_COVERAGE_WITH_GLOSSARY_WORDS
    return MIN_COVERAGE_WITH_MARKER


def select_topics(query: Query, matches: list[TopicMatch]) -> list[TopicMatch]:
    candidates = [
        match
        for match in matches
        if match.relative_score >= MIN_TOPIC_RELATIVE_SCORE and is_occasion_possible(query, match)
    ]
    is_sole_candidate = candidates == matches[:1]
    relevant_matches = [
        match for match in candidates if is_topic_relevant(query, match, is_sole_candidate)
    ]
    # Named topics come first, but "leather shoes on Tisha B'Av" is not about Yom Kippur.
    relevant_matches.sort(key=lambda match: not match.is_named or match.is_about_other_occasion)
    return (relevant_matches or [match for match in matches if match.is_named])[:MAX_TOPIC_COUNT]


def is_occasion_possible(query: Query, match: TopicMatch) -> bool:
    """A question about a computer, with no Jewish term, is not about "Electricity on Shabbat"."""
    return match.is_named or query.has_jewish_term or not match.is_about_other_occasion


def is_topic_relevant(query: Query, match: TopicMatch, is_sole_candidate: bool) -> bool:
    if match.is_named or is_close_match(match):
        return True
    coverage = (match.heading_coverage + match.coverage) / 2
    min_sole_coverage = MIN_SOLE_COVERAGE_WITH_MARKER if query.has_marker else MIN_SOLE_COVERAGE
    if is_sole_candidate and match.has_whole_heading and coverage >= min_sole_coverage:
        return True
    is_specific = match.has_whole_title or match.has_whole_phrase
    if is_specific and (query.has_jewish_term or query.has_marker):
        return True
    if not query.is_about_judaism and not (match.has_title_match and len(query.terms) > 1):
        return False
    return match.heading_coverage > 0 and coverage >= get_min_coverage(query)


def select_passages(query: Query, matches: list[PassageMatch], has_topic: bool) -> list[int]:
    """Return the indexes of the relevant passages among `matches`."""
    candidates = [
        match
        for match in matches[:PASSAGE_CANDIDATE_COUNT]
        if match.relative_score >= MIN_PASSAGE_RELATIVE_SCORE
    ]
    best_coverage = max((match.coverage for match in candidates), default=0)
    required_coverage = max(get_min_coverage(query), MIN_COVERAGE_WITH_MARKER)
    # One or two everyday words occur in some passage by chance.
    is_specific = query.is_about_judaism or len(query.terms) >= MIN_TERM_COUNT_WITHOUT_TOPIC
    is_specific &= query.has_jewish_term or query.glossary_share >= MIN_GLOSSARY_SHARE
    if not has_topic and not (is_specific and best_coverage >= required_coverage):
        return []
    min_coverage = best_coverage * MIN_RELATIVE_COVERAGE
    return [match.index for match in candidates if match.coverage >= min_coverage]
