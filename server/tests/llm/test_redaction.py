import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shamash.llm.redaction import redact_json, redact_text


@pytest.mark.parametrize(
    "number",
    [
        "(212) 555-0134",
        "+1 212 555 0134",
        "212.555.0134",
        "555-0134",
        "+44 (0)20 7946 0958",
        "06 12 34 56 78",
        "06.12.34.56.78",
        "+33\u00a06\u00a012\u00a034\u00a056\u00a078",
        "052-123-4567",
        "02־6234567",
        "+972\u200e 52\u2011123\u20114567",
        "4111 1111 1111 1111",
        "5555555555554444",
        "3782-822463-10005",
        "FR14 2004 1010 0505 0001 3M02 606",
        "GB29NWBK60161331926819",
        "il62 0108 0000 0009 9999 999",
        "078-05-1120",
        "912 555 000",
        "06, 12, 34, 56, 78",
        "052, 123, 4567",
        "212, 555, 0134",
        "Five five five, oh one three four",
        "two one two, double five five, zero-one-three-four",
        "zéro six douze quinze trente vingt",
        "zéro six, vingt et un, quatre-vingt-dix-sept, cinquante-six, soixante-dix-huit",
        "אפס חמש שתיים, אחת שתיים שלוש, ארבעים וחמש, שישים ושבע",
        "06\u200912\u200934\u200956\u200978",
        "052\u2069-\u2066123\u22124567",
    ],
)
def test_redacts_phone_account_and_card_numbers(number):
    assert redact_text(f"Use {number} from now on") == "Use [number] from now on"


@pytest.mark.parametrize(
    "address",
    [
        "dina@example.com",
        "d.o'levy+shul@mail.example.co.il",
        "d.o’levy@example.com",
        "rené@exemple.fr",
        "dina\u200f@\u200eexample.co.il",
        "dina@gmail",
        "dina [at] example [dot] com",
        "dina dot levy at Gmail dot com",
        "dina.levy at yahoo.com",
        "rené arobase exemple point fr",
        "דינה שטרודל וואלה נקודה קום",
    ],
)
def test_redacts_email_addresses(address):
    assert redact_text(f"Write to {address}.") == "Write to [e-mail]."


@pytest.mark.parametrize(
    "profile",
    [
        "@dina_levy93",
        "instagram.com/dina",
        "mobile.twitter.com/dina",
        "fb.com/dina.levy",
        "https://fr.linkedin.com/in/rene-levy",
    ],
)
def test_redacts_social_media_profiles(profile):
    assert redact_text(f"Find me at {profile}.") == "Find me at [profile]."


def test_redacts_a_profile_attached_to_a_hebrew_prefix():
    assert redact_text("כתבו ל@dina_levy") == "כתבו ל[profile]"


def test_redacts_a_number_attached_to_a_hebrew_prefix():
    assert redact_text("תתקשרו ל0521234567") == "תתקשרו ל[number]"


@pytest.mark.parametrize(
    "text",
    [
        "Orach Chayim 263:4",
        "Orach Chayim 263:4-264:10",
        "Psalms 113-118",
        "OH 340:3.2020a",
        "Maimonides (1138–1204)",
        "in 5787 (2026-2027)",
        "on 2027-01-10 18:30",
        "le 10/01/2027",
        "du 10/01/2027 - 15/01/2027",
        "Genèse 12.1-17.27",
        "Orah Hayim 263.4-264.10",
        "Rabbeinu Gershom (960–1040)",
        "candles @ 4.30pm",
        "look at sefaria.org",
        "Psalms 120, 121, 130",
        "an account of 1492",
        "603,550 men",
        "6 000 000 de personnes",
        "one, three or six hours, and then two, four or five more",
        "nineteen forty-eight",
        "en mille neuf cent quatre-vingt-dix-sept",
        "https://www.netflix.com/title",
    ],
)
def test_keeps_references_dates_and_years(text):
    assert redact_text(text) == text


def test_keeps_a_reference_next_to_a_phone_number():
    assert redact_text("263:4 212-555-0134 70:2") == "263:4 [number] 70:2"


@pytest.mark.parametrize("text", ["Tel 2:{}", "{}:30"])
def test_redacts_a_number_next_to_a_colon(text):
    assert redact_text(text.format("0521234567")) == text.format("[number]")


@pytest.mark.parametrize("label", ["my account number is", "le compte n°", "מספר חשבון"])
def test_redacts_a_short_account_number(label):
    assert redact_text(f"{label} 482913") == f"{label} [number]"


def test_redacts_nested_json_values():
    value = {"facts": ["Call 212-555-0134"], "servings": 4}

    assert redact_json(value) == {"facts": ["Call [number]"], "servings": 4}


@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.from_regex(r"0[1-9]([ .-]?[0-9]){8}", fullmatch=True))
def test_no_digit_of_a_national_number_survives(number):
    assert redact_text(f"tel:{number}, merci") == "tel:[number], merci"
