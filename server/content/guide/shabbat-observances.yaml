# Model-written; this content has had no rabbinic review.
- id: shabbat-candles
  title:
    en: Lighting Shabbat candles
    fr: Allumer les bougies de Chabbat
    he: הדלקת נרות שבת
  terms:
    en: [candle lighting, shabbat candles, shabbos candles, how many candles, licht bentching, forgot to light]
    fr: [bougies de chabbat, allumage, allumer les bougies, nérot, combien de bougies]
    he: [הדלקת נרות, נרות שבת, ברכת הנרות, כמה נרות, שכחה להדליק]
  summary:
    en: Candles are lit before sunset on Friday with the blessing "lehadlik ner shel Shabbat". At least two are customary, for "remember" and "observe", though one suffices. Women traditionally light, but the duty applies to men too. Traditional law forbids lighting once the sun has set.
    fr: On allume le vendredi avant le coucher du soleil, avec la bénédiction « lehadlik ner chel Chabbat ». L’usage est d’allumer au moins deux bougies, mais une suffit. Les femmes allument traditionnellement, et l’obligation concerne aussi les hommes. La loi traditionnelle interdit d’allumer après le coucher du soleil.
    he: מדליקים ביום שישי לפני השקיעה ומברכים ״להדליק נר של שבת״. נהוג להדליק לפחות שני נרות, כנגד ״זכור״ ו״שמור״, אך די באחד. לפי המסורת האישה מדליקה, והחובה חלה גם על גברים. ההלכה אוסרת להדליק אחרי השקיעה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 75:1
    - Kitzur Shulchan Arukh 75:2
    - Kitzur Shulchan Arukh 75:4
    - Shulchan Arukh, Orach Chayim 263:2
    - Mishneh Torah, Sabbath 5:1
  customs:
    ashkenazi:
      en: One lights, covers the eyes and then says the blessing.
      fr: On allume, on se couvre les yeux, puis on dit la bénédiction.
      he: מדליקים, מכסים את העיניים ואז מברכים.
    sephardi:
      en: Many say the blessing before lighting.
      fr: Beaucoup disent la bénédiction avant d’allumer.
      he: רבים מברכים לפני ההדלקה.

- id: kiddush
  title:
    en: Kiddush
    fr: Le kiddouch
    he: קידוש
  terms:
    en: [kiddush, kidush, friday night wine, grape juice, shabbat morning kiddush]
    fr: [kiddouch, kidouch, vin du chabbat, jus de raisin, vendredi soir]
    he: [קידוש, קידוש ליל שבת, קידוש על היין, מיץ ענבים, קידוש במקום סעודה]
  summary:
    en: Kiddush declares Shabbat holy over a cup of wine or grape juice before the Friday night meal, with a shorter form before the daytime meal. It is said where one will eat, and one person may say it for all. Women and men are equally obligated. Without wine, the evening kiddush is said over bread.
    fr: Le kiddouch sanctifie le Chabbat sur une coupe de vin ou de jus de raisin avant le repas du vendredi soir, et plus brièvement avant celui du jour. On le dit là où l’on mange, et une personne peut en acquitter les autres. Femmes et hommes y sont également tenus. Faute de vin, celui du soir se dit sur le pain.
    he: מקדשים את השבת על כוס יין או מיץ ענבים לפני סעודת הלילה, ובנוסח קצר לפני סעודת היום. מקדשים במקום הסעודה, ואחד יכול להוציא את כולם. נשים וגברים חייבים באותה מידה. כשאין יין מקדשים בלילה על הפת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 77:1
    - Shulchan Arukh, Orach Chayim 271:2
    - Mishneh Torah, Sabbath 29:1
    - Shulchan Arukh, Orach Chayim 273:1
    - Exodus 20:8

- id: havdalah
  title:
    en: Havdalah and the end of Shabbat
    fr: La havdala et la fin du Chabbat
    he: הבדלה ומוצאי שבת
  terms:
    en: [havdalah, havdala, end of shabbat, spices, besamim, motzei shabbat, forgot havdalah]
    fr: [havdala, fin du chabbat, sortie de chabbat, aromates, samedi soir]
    he: [הבדלה, מוצאי שבת, בשמים, מאורי האש, שכח להבדיל]
  summary:
    en: 'Shabbat ends at nightfall and is closed with havdalah: blessings over wine, spices, a flame, and the distinction between holy and ordinary time. Someone who missed it may say it through Tuesday, without the spices and flame.'
    fr: 'Le Chabbat s’achève à la nuit par la havdala : bénédictions sur le vin, les aromates, la flamme et la distinction entre sacré et profane. Qui l’a manquée peut la dire jusqu’au mardi, sans aromates ni flamme.'
    he: השבת יוצאת בצאת הכוכבים, ומבדילים בברכות על היין, הבשמים, הנר וההבדלה בין קודש לחול. מי שלא הבדיל יכול להבדיל עד סוף יום שלישי, בלי בשמים ונר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 96:3
    - Shulchan Arukh, Orach Chayim 296:1
    - Mishneh Torah, Sabbath 29:24
    - Shulchan Arukh, Orach Chayim 299:6
    - Kitzur Shulchan Arukh 96:15

- id: saving-a-life
  title:
    en: Saving a life on Shabbat
    fr: Sauver une vie le Chabbat
    he: פיקוח נפש בשבת
  terms:
    en: [pikuach nefesh, emergency on shabbat, ambulance, hospital, save a life, giving birth on shabbat, chest pain, not breathing, heart attack, stroke, unconscious]
    fr: [pikouah nefech, urgence, ambulance, hôpital le chabbat, sauver une vie, douleur à la poitrine, ne respire plus, crise cardiaque, inconscient]
    he: [פיקוח נפש, סכנת חיים, אמבולנס בשבת, בית חולים, יולדת בשבת, כאבים בחזה, לא נושם, התקף לב, מחוסר הכרה]
  summary:
    en: Danger to life, even possible danger, overrides Shabbat in every movement. Call emergency services or drive to hospital at once, without stopping to ask a rabbi. A woman in labor is treated as someone in danger.
    fr: Un danger de mort, même incertain, prime sur le Chabbat pour tous les courants. Appelez les secours ou allez à l’hôpital aussitôt, sans attendre l’avis d’un rabbin. Une femme qui accouche est considérée comme en danger.
    he: סכנת חיים, ואפילו ספק סכנה, דוחה שבת לדעת כל הזרמים. יש להזעיק עזרה או לנסוע לבית החולים מיד, בלי להתעכב לשאול רב. יולדת נחשבת כחולה שיש בו סכנה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 328:2
    - Kitzur Shulchan Arukh 92:1
    - Mishneh Torah, Sabbath 2:1
    - Mishnah Yoma 8:6
    - Shulchan Arukh, Orach Chayim 330:1

- id: medicine-on-shabbat
  title:
    en: Illness and medicine on Shabbat
    fr: Maladie et médicaments le Chabbat
    he: חולה ותרופות בשבת
  terms:
    en: [medicine on shabbat, sick on shabbos, pills, headache, painkiller, antibiotics, advil, tylenol, ibuprofen]
    fr: [médicament le chabbat, malade, comprimé, mal de tête, antibiotiques, doliprane, paracétamol]
    he: [תרופות בשבת, חולה בשבת, כדורים, כאב ראש, אנטיביוטיקה, אדוויל]
  summary:
    en: The sages restricted remedies for minor discomfort on Shabbat, lest one grind ingredients. Someone who needs to lie down or feels ill all over may take medicine, and any possible danger overrides Shabbat altogether. Do not interrupt prescribed treatment without asking your doctor.
    fr: Les sages ont restreint les remèdes pour une gêne légère le Chabbat, de peur qu’on n’en broie les ingrédients. Qui doit s’aliter ou souffre dans tout le corps peut prendre un médicament, et tout danger possible prime sur le Chabbat. N’interrompez pas un traitement sans avis médical.
    he: חכמים הגבילו רפואה במיחוש קל בשבת, שמא ישחק סממנים. מי שנפל למשכב או שכל גופו חולה רשאי ליטול תרופה, וכל חשש סכנה דוחה שבת. אין להפסיק טיפול קבוע בלי לשאול רופא.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 91:1
    - Shulchan Arukh, Orach Chayim 328:1
    - Shulchan Arukh, Orach Chayim 328:17
    - Mishneh Torah, Sabbath 2:10
    - Shulchan Arukh, Orach Chayim 328:37

- id: shabbat-meals
  title:
    en: Shabbat meals and two loaves
    fr: Les repas du Chabbat et les deux pains
    he: סעודות שבת ולחם משנה
  terms:
    en: [two challahs, lechem mishneh, three meals, seudah shlishit, cover the challah, oneg shabbat]
    fr: [deux hallot, trois repas, séouda chlichit, couvrir le pain, repas de chabbat]
    he: [לחם משנה, שלוש סעודות, סעודה שלישית, כיסוי החלות, עונג שבת]
  summary:
    en: 'Shabbat is honored with three meals: Friday night, Saturday midday and late afternoon. Each begins with two whole loaves, recalling the double portion of manna. The loaves are covered during kiddush.'
    fr: 'On honore le Chabbat par trois repas : le vendredi soir, le samedi midi et en fin d’après-midi. Chacun commence par deux pains entiers, en souvenir de la double part de manne. On les couvre pendant le kiddouch.'
    he: 'מכבדים את השבת בשלוש סעודות: בלילה, ביום ולפנות ערב. בכל סעודה בוצעים על שתי כיכרות שלמות, זכר למנה הכפולה של המן. בשעת הקידוש החלות מכוסות.'
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sabbath 30:9
    - Shulchan Arukh, Orach Chayim 274:1
    - Kitzur Shulchan Arukh 77:16
    - Shulchan Arukh, Orach Chayim 291:1
    - Exodus 16:22

- id: preparing-for-shabbat
  title:
    en: Preparing for Shabbat and starting early
    fr: Préparer le Chabbat et l’accueillir tôt
    he: הכנות לשבת וקבלת שבת מוקדמת
  terms:
    en: [erev shabbat, prepare for shabbat, early shabbat, kabbalat shabbat, plag hamincha, tosefet shabbat]
    fr: [veille de chabbat, préparer chabbat, faire entrer chabbat plus tôt, kabbalat chabbat, plag haminha]
    he: [ערב שבת, הכנות לשבת, קבלת שבת, תוספת שבת, פלג המנחה]
  summary:
    en: Shopping, cooking, washing and dressing well on Friday are part of honoring Shabbat, and everyone should do something in person. A little weekday time is added before sunset. Shabbat may be accepted as early as plag haminchah, one and a quarter seasonal hours before the day ends.
    fr: Faire les courses, cuisiner, se laver et bien s’habiller le vendredi honorent le Chabbat, et chacun y prend part en personne. On l’avance un peu sur le coucher du soleil. On peut l’accueillir dès le plag haminha, une heure et quart proportionnelle avant la fin du jour.
    he: קניות, בישול, רחצה ולבוש נאה ביום שישי הם מכבוד השבת, וראוי שכל אדם יכין דבר בעצמו. מוסיפים מעט מן החול על הקודש לפני השקיעה. אפשר לקבל שבת כבר מפלג המנחה, שעה ורבע זמנית לפני סוף היום.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 250:1
    - Kitzur Shulchan Arukh 72:4
    - Shulchan Arukh, Orach Chayim 261:2
    - Mishneh Torah, Sabbath 30:2
    - Shulchan Arukh, Orach Chayim 267:2

- id: shabbat-prayers
  title:
    en: The Shabbat services
    fr: Les offices du Chabbat
    he: תפילות השבת
  terms:
    en: [shabbat service, lecha dodi, musaf, friday night service, weekday amidah on shabbat by mistake]
    fr: [office de chabbat, lekha dodi, moussaf, office du vendredi soir, amida de semaine par erreur]
    he: [תפילות שבת, לכה דודי, מוסף, ערבית של שבת, התפלל של חול בשבת]
  summary:
    en: Friday evening opens with psalms and Lekhah Dodi, and the morning service adds the Torah reading, the haftarah and Musaf, which most Reform congregations omit. The Amidah replaces its weekday requests with one blessing about the day. Someone who begins a weekday blessing by mistake generally finishes it and then turns to the Shabbat text.
    fr: Le vendredi soir s’ouvre par des psaumes et Lekha Dodi, et l’office du matin ajoute la lecture de la Torah, la haftara et Moussaf, que la plupart des communautés réformées omettent. La Amida remplace ses demandes par une bénédiction sur le jour. Qui entame par erreur une bénédiction de semaine la termine en général, puis passe au texte du Chabbat.
    he: ליל שבת נפתח במזמורים וב״לכה דודי״, ובבוקר מוסיפים קריאת התורה, הפטרה ומוסף, שרוב הקהילות הרפורמיות משמיטות. בעמידה באה ברכת קדושת היום במקום בקשות החול. מי שהתחיל בטעות ברכה של חול מסיים אותה בדרך כלל ועובר לנוסח השבת.
  isPracticalRuling: false
  references:
    - Shulchan Arukh, Orach Chayim 268:2
    - Kitzur Shulchan Arukh 76:1
    - Shulchan Arukh, Orach Chayim 286:1
    - Shulchan Arukh, Orach Chayim 282:1
