from hypothesis import given, settings
from hypothesis import strategies as st
from rapidfuzz.distance import OSA

from shamash.places.key_index import KeyEntries, KeyIndex

KEYS = st.text("abcdאב", min_size=1, max_size=6)


@settings(derandomize=True, deadline=None)
@given(st.lists(KEYS, min_size=1), KEYS, st.integers(1, 2))
def test_find_similar_equals_an_exhaustive_comparison(keys, query, max_edits):
    entries = KeyEntries()
    for value, key in enumerate(keys):
        entries.add_keys({key}, value)

    values, _ = KeyIndex(entries).find_similar(query, max_edits)

    assert sorted(values) == [
        value for value, key in enumerate(keys) if OSA.distance(key, query) <= max_edits
    ]
