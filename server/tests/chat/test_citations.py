import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shamash.chat.citations import CitationFilter
from tests.support.chat import TOPIC, VERSE


def filter_chunks(chunks):
    citation_filter = CitationFilter([TOPIC, VERSE])
    return "".join(map(citation_filter.filter_chunk, chunks)), citation_filter


@pytest.mark.parametrize(
    ("reply", "expected_text"),
    [
        ("A[2] b[1] c[2].", "A[1] b[2] c[1]."),
        ("A [1, 2].", "A[1][2]."),
        ("A[^2].", "A[1]."),
        ("A [1-3].", "A[1][2]."),
        ("A [[2]].", "A[1]."),
        ("A [Source 2].", "A[1]."),
        ("A [sources: 1 and 2].", "A[1][2]."),
        ("A [מקור 2].", "A[1]."),
        ("A【2†source】.", "A[1]."),
        ("A [Source 7].", "A."),
        ("A. [ruling]", "A."),
        ("A. [[ruling, differ]]", "A."),
        ("A [0] b [3, 1] c [100].", "A b[1] c."),
        ("In [1948] he [Moses] said.", "In [1948] he [Moses] said."),
        ("A. [[unknown]]", "A."),
        ("A.[1", "A."),
    ],
)
def test_filters_marks(reply, expected_text):
    assert filter_chunks([reply])[0] == expected_text


def test_lists_cited_sources_in_order_of_appearance():
    assert filter_chunks(["A[2] b[1] c[2]"])[1].cited_sources == [VERSE, TOPIC]


MARKS = ["[1]", "[2, 1]", "[17]", "[[2]]", "[Source 1]", "【2】", "[[times]]", "[times]", "[x]"]


@settings(derandomize=True, max_examples=200)
@given(st.lists(st.sampled_from(["word", " ", "\n", *MARKS])))
def test_result_does_not_depend_on_chunk_boundaries(parts):
    reply = "".join(parts) + "."

    assert filter_chunks(list(reply))[0] == filter_chunks([reply])[0]
