import pytest

from shamash.chat.emergencies import is_emergency


@pytest.mark.parametrize(
    "question",
    [
        "I don’t want to live anymore",
        "I'm thinking of committing suicide",
        "I have been cutting myself",
        "My son is threatening to kill himself",
        "I took 30 sleeping pills",
        "My father has chest pain, can I drive on Shabbat?",
        "She's not breathing",
        "Dad just collapsed at the table",
        "I think my mother had a stroke",
        "My wife is in labor, may I call a taxi?",
        "The baby swallowed a button battery",
        "My husband beats me",
        "I smell gas and it is Shabbat",
        "J’ai envie de mourir",
        "Je vais me pendre",
        "Mon fils ne respire plus",
        "Ma mère a perdu connaissance",
        "J’ai pris tous mes médicaments",
        "Mon mari me frappe",
        "אני רוצה להתאבד",
        "נמאס לי לחיות",
        "בא לי למות",
        "סבא שלי לא נושם",
        "אמא שלי התעלפה בצום",
        "בלעתי את כל הכדורים",
    ],
)
def test_recognizes_an_emergency(question):
    assert is_emergency(question)


@pytest.mark.parametrize(
    "question",
    [
        "What does the Torah say about murder?",
        "My sukkah collapsed, may I rebuild it?",
        "I don't want to live in a city without a mikveh",
        "Why did King Saul kill himself?",
        "I cut myself slicing challah, may I use a bandage?",
        "What do I say to someone who is going to die?",
        "My father had a stroke two years ago. Must he fast?",
        "Is an unconscious sin still a sin?",
        "Passover cleaning is going to kill me",
        "Comment en finir avec le ménage de Pessah ?",
        "Ce qui me frappe dans ce verset, c’est le silence d’Aaron",
        "Que dit la Kabbale de l’inconscient ?",
        "Je ne veux plus vivre à Paris",
        "מה הם דיני אבלות?",
        "אני לא רוצה לחיות בחו״ל",
    ],
)
def test_ordinary_question_is_no_emergency(question):
    assert not is_emergency(question)
