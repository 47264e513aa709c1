import pytest

from shamash.library.search.parashot import find_parashah_references, sample_parashah_verses


class StubStore:
    def resolve_reference(self, reference):
        return list(range(100, 205))


@pytest.mark.parametrize(
    ("question", "expected_references"),
    [
        ("What happens in Parashat Mishpatim?", ["Exodus 21:1-24:18"]),
        ("Summarize parshas Re'eh", ["Deuteronomy 11:26-16:17"]),
        ("Que raconte la paracha Béréchit ?", ["Genesis 1:1-6:8"]),
        ("על מה מסופר בפרשת ויקרא?", ["Leviticus 1:1-5:26"]),
        ("Parashat Matot–Masei", ["Numbers 30:2-32:42", "Numbers 33:1-36:13"]),
        ("Who was Korach?", []),
        ("Which parashah book should I buy?", []),
    ],
)
def test_finds_the_verses_of_a_named_portion(question, expected_references):
    assert find_parashah_references(question) == expected_references


def test_samples_ten_verses_across_the_portion():
    assert sample_parashah_verses("Parashat Bo", StubStore()) == list(range(100, 200, 10))
