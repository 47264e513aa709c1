import pytest

from shamash.chat.intents import detect_action, is_permission_question


@pytest.mark.parametrize(
    ("question", "expected_action"),
    [
        ("What time is candle lighting?", "times"),
        ("When does Shabbat end?", "times"),
        ("Mincha time today", "times"),
        ("À quelle heure commence Chabbat ?", "times"),
        ("מתי נכנסת שבת?", "times"),
        ("Are Oreos kosher?", "scanner"),
        ("Le Nutella est-il casher ?", "scanner"),
        ("האם במבה כשרה?", "scanner"),
        ("Give me a challah recipe", "recipe"),
        ("Une recette pour Pourim", "recipe"),
        ("מתכון לחמין", "recipe"),
        ("Can I drive to synagogue on Shabbat?", None),
        ("What makes wine kosher?", None),
        ("When was the Mishnah written?", None),
        ("איך מתכוננים ליום כיפור?", None),
    ],
)
def test_detects_the_action(question, expected_action):
    assert detect_action(question) == expected_action


@pytest.mark.parametrize(
    "question", ["May I swim on Shabbat?", "Est-il permis de nager ?", "האם מותר לשחות בשבת?"]
)
def test_recognizes_a_permission_question(question):
    assert is_permission_question(question)
