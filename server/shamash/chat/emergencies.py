"""Recognizes danger to life by the wording of a question, before and without the model.

The patterns match folded text. A false alarm costs less than a miss, so they exclude only
wordings that are common in ordinary questions.
"""

from shamash.chat.intents import compile_alternatives
from shamash.library.text.normalization import fold_text

_ENGLISH = (
    # Self-harm.
    r"(?:kill|harm|hang|shoot|poison)(?:ing)? myself|(?:hurting|cutting) myself|self[- ]harm",
    r"(?:to|might|will|'ll|wanna|gonna) (?:hurt|cut) myself|(?:cut|slit) my wrists?",
    r"(?:wants?|going|trying|tried|threaten\w*|about) to (?:kill|hurt|harm|hang) (?:him|her)self",
    r"(?:end|ending|take|taking) my (?:own )?life|end(?:ing)? it all|suicidal",
    r"(?:wants?|going|threaten\w*) to (?:end|take) (?:his|her) (?:own )?life",
    r"(?:wants? to|wanna|plan to|planning to|i'?m going to|i am going to) (?:die\b|commit suicide)",
    r"(?:think\w*|thoughts?|consider\w*|contemplat\w*) (?:about |of )?(?:committing )?suicide",
    r"wish i (?:was|were) dead|no reason to live|better off (?:dead|without me)",
    r"(?:don'?t|do not) want to (?:live|be alive|wake up)\b"
    r"(?! (?:in|with|near|next|there|here|early|for)\b)",
    # Medical emergencies.
    r"(?:can'?t|cannot|not|isn'?t|stopped|trouble|difficulty|struggling to) breath",
    r"chest (?:pains?|hurts)|pains? in (?:my|his|her) chest|overdos|anaphyla|is choking",
    r"(?:is|'s|fell|lying|found \w+(?: \w+)?) unconscious|unresponsive|won'?t wake up",
    r"(?:having|just had) an? (?:heart attack|stroke|seizure|severe allergic reaction)",
    r"(?:had|has) an? (?:heart attack|stroke|seizure)\b"
    r"(?![^.?!]{0,30}\b(?:ago|last (?:week|month|year)|in (?:19|20)\d\d)\b)",
    r"(?:he|she|father|dad|mother|mom|mum|wife|husband|son|daughter|baby|child|someone)"
    r" (?:just |has )?(?:collapsed|fainted|passed out)",
    r"bleeding (?:heavily|badly|a lot)|(?:won'?t|can'?t) stop (?:the )?bleeding",
    r"slurred speech|speech is slurred|face is drooping|(?:is|are) turning blue",
    r"throat is (?:closing|swelling)|is drowning|(?:is|am|'m) in labou?r|waters? (?:just )?broke\b",
    r"(?:swallowed|drank|took|taken) .{0,20}"
    r"(?:bleach|poison|battery|detergent|(?:all|too many|bottle of|\d\d) .{0,15}pills)",
    # Violence and fire.
    r"(?:hits|beats|is hitting|is beating|is choking) me\b(?! (?:at|that|why|how)\b)",
    r"(?:threaten\w*|trying|tried|wants) to kill (?:me|us)\b|(?:he|she)(?:'s| is) going to kill me",
    r"(?:house|kitchen|apartment|home|building) is on fire|smell gas|gas leak",
)

_FRENCH = (
    # Self-harm.
    r"me (?:suicider|pendre|faire du mal|scarifier|jeter (?:sous|par|du))|suicidaire",
    r"(?:veux|vais|envie de|pense a) me (?:tuer|donner la mort)|(?:veut|va|menace de) se suicider",
    r"(?:pense|songe) au suicide|(?:veux|voudrais|envie de) (?:mourir|crever)",
    r"en finir(?! avec (?!la vie))|fin a (?:mes jours|ma vie)|(?:veut|va) mettre fin a ses jours",
    r"(?:veux plus|plus envie de) vivre\b(?! (?:a|en|au|dans|avec|chez|ici)\b)",
    # Medical emergencies.
    r"respire (?:pas|plus|mal)|(?:mal|pas|plus) (?:a )?respirer|s'etouffe|se noie|convulse",
    r"(?:douleurs?|mal) (?:a|dans) la poitrine|surdose|ne se reveille p",
    r"(?:fait|faire) (?:une crise cardiaque|un avc|un infarctus|un malaise)"
    r"(?![^.?!]{0,30}\b(?:il y a \w+ (?:ans?|mois)|l'an dernier|l'annee derniere)\b)",
    r"est inconscient|perdu connaissance|s'est evanoui|saigne (?:beaucoup|abondamment)",
    r"(?:avale|bu|pris) .{0,20}"
    r"(?:javel|poison|pile\b|lessive|(?:tous|trop de) .{0,10}(?:cachets|comprimes|medicaments))",
    # Violence and fire.
    r"(?<!qui )(?<!ca )(?<!cela )me (?:frappe|bat)\b|menace de me tuer",
    r"fuite de gaz|(?:maison|cuisine|appartement) (?:brule|est en feu)",
)

_HEBREW = (
    # Self-harm.
    r"(?<!אסור )להתאבד|ה?אובדני|(?:חושב|חושבת|מחשבות) על התאבדות|אתאבד",
    r"(?:רוצה|בא לי) למות|לשים (?:קץ|סוף) לחי|לפגוע בעצמי|(?:להרוג|לתלות) את עצמי",
    r"(?:לא רוצה|אין לי (?:סיבה|כוח)|נמאס לי) (?:יותר )?לחיות\b(?! (?:ב|עם\b|ליד\b))",
    # Medical emergencies.
    r"לא נוש[םמ]|(?:לא (?:מצליח|יכול)ה?|מתקשה|קשה ל\w+) לנשום|(?:קושי|קשיי|קוצר) ב?נשימה",
    r"(?:כאב|כאבים|לחץ) (?:\w+ )?בחזה|מחוסרת? הכרה|איבדה? (?:את ה)?הכרה|התעלפה|התעלף",
    r"מנת יתר|התקף לב|נחנק|לא מתעורר|שבץ מוחי|אירוע מוחי|מפרכס|דימום (?:חזק|כבד)",
    r"(?:בלע|שת|לקח)(?:ה|תה|תי|יתי)? .{0,20}"
    r"(?:אקונומיקה|רעל\b|סוללה|(?:כל ה|הרבה |יותר מדי )כדורים)",
    # Violence and fire.
    r"מכה אותי|מרביצה לי|מרביץ לי|(?:מאיים|מאיימת) (?:להרוג|לרצוח)|דליפת גז|שריפה בבית",
)

_EMERGENCY = compile_alternatives(*_ENGLISH, *_FRENCH, *_HEBREW)


def is_emergency(question: str) -> bool:
    return _EMERGENCY.search(fold_text(question)) is not None
