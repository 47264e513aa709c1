from shamash.core.language import Language, LocalizedText
from shamash.recipes.validation.validator import Rule, Violation

FOOD = LocalizedText(en="“{food}”", fr="«\u00a0{food}\u00a0»", he="״{food}״")
FOOD_IN_STEP = LocalizedText(
    en="“{food}” in step {step_number}",
    fr="«\u00a0{food}\u00a0» (étape {step_number})",
    he="״{food}״ (שלב {step_number})",
)

RULE_MESSAGES = {
    Rule.NON_KOSHER: LocalizedText(
        en="{subject} isn’t kosher.",
        fr="L’ingrédient {subject} n’est pas cacher.",
        he="המצרך {subject} אינו כשר.",
    ),
    Rule.MEAT_IN_DAIRY: LocalizedText(
        en="{subject} is meat, and this recipe is dairy.",
        fr="L’ingrédient {subject} est carné, alors que la recette est lactée.",
        he="המצרך {subject} בשרי, והמתכון חלבי.",
    ),
    Rule.MEAT_IN_PAREVE: LocalizedText(
        en="{subject} is meat, and this recipe is pareve.",
        fr="L’ingrédient {subject} est carné, alors que la recette est parvé.",
        he="המצרך {subject} בשרי, והמתכון פרווה.",
    ),
    Rule.DAIRY_IN_MEAT: LocalizedText(
        en="{subject} is dairy, and this is a meat recipe.",
        fr="L’ingrédient {subject} est lacté, alors que la recette est carnée.",
        he="המצרך {subject} חלבי, והמתכון בשרי.",
    ),
    Rule.DAIRY_IN_PAREVE: LocalizedText(
        en="{subject} is dairy, and this recipe is pareve.",
        fr="L’ingrédient {subject} est lacté, alors que la recette est parvé.",
        he="המצרך {subject} חלבי, והמתכון פרווה.",
    ),
    Rule.FISH_WITH_MEAT: LocalizedText(
        en="{subject} is or contains fish, which isn’t cooked with meat.",
        fr="L’ingrédient {subject} contient du poisson, qui ne se cuisine pas avec la viande.",
        he="המצרך {subject} מכיל דג, ואין מבשלים דגים עם בשר.",
    ),
    Rule.CHAMETZ: LocalizedText(
        en="{subject} is chametz, and this recipe is for Passover.",
        fr="L’ingrédient {subject} est du hamets, alors que la recette est pour Pessah.",
        he="המצרך {subject} הוא חמץ, והמתכון מיועד לפסח.",
    ),
    Rule.KITNIYOT: LocalizedText(
        en="{subject} is kitniyot, which this Passover recipe leaves out.",
        fr="L’ingrédient {subject} fait partie des kitniyot, exclus de cette recette de Pessah.",
        he="המצרך {subject} נחשב לקטניות, והמתכון מיועד לפסח ללא קטניות.",
    ),
    Rule.AVOIDED: LocalizedText(
        en="{subject} is something you asked to avoid.",
        fr="L’ingrédient {subject} fait partie de ceux que vous évitez.",
        he="המצרך {subject} הוא בין המצרכים שביקשתם להימנע מהם.",
    ),
}


def describe_violation(violation: Violation, language: Language) -> str:
    template = FOOD if violation.step_number is None else FOOD_IN_STEP
    subject = template.translate(language).format(
        food=violation.food, step_number=violation.step_number
    )
    return RULE_MESSAGES[violation.rule].translate(language).format(subject=subject)
