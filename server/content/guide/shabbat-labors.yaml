# Model-written; this content has had no rabbinic review.
- id: thirty-nine-labors
  title:
    en: Rest and the 39 labors
    fr: Le repos et les 39 travaux
    he: השביתה ול״ט המלאכות
  terms:
    en: [39 melachot, forbidden on shabbat, what is shabbat, keep shabbat, work on the sabbath, melacha, shomer shabbos, shabbat, shabbos, sabbath]
    fr: [39 travaux, interdits du chabbat, respecter chabbat, travailler le samedi, melakha, chabbat]
    he: [לט מלאכות, אבות מלאכה, מה אסור בשבת, שמירת שבת, עבודה בשבת, שבת]
  summary:
    en: Shabbat, from Friday sunset to Saturday nightfall, recalls creation and the exodus from Egypt. The Mishnah lists 39 kinds of creative work that stop, including cooking, writing, building, kindling and carrying. The measure is the kind of act, not the effort it takes.
    fr: Le Chabbat, du vendredi au coucher du soleil au samedi à la nuit, rappelle la création et la sortie d’Égypte. La Michna énumère 39 travaux créateurs interdits, dont cuire, écrire, construire, allumer et porter. Le critère est la nature de l’acte, non l’effort.
    he: השבת, משקיעת יום שישי ועד צאת הכוכבים למחרת, היא זכר לבריאה וליציאת מצרים. המשנה מונה ל״ט מלאכות אסורות, ובהן בישול, כתיבה, בנייה, הבערה והוצאה. הקובע הוא סוג המעשה ולא המאמץ.
  isPracticalRuling: true
  references:
    - Mishnah Shabbat 7:2
    - Exodus 20:10
    - Mishneh Torah, Sabbath 7:1
    - Kitzur Shulchan Arukh 80:1
    - Deuteronomy 5:15
  positions:
    orthodox:
      en: The labors and their rabbinic safeguards are all binding.
      fr: Les travaux et leurs barrières rabbiniques s’imposent tous.
      he: איסורי המלאכה וגזירות חכמים מחייבים כולם.
    conservative:
      en: The labors are binding, with some different rulings on modern technology.
      fr: Les interdits s’imposent, avec certaines décisions différentes sur les techniques modernes.
      he: איסורי המלאכה מחייבים, ובענייני טכנולוגיה יש פסיקות שונות.
    reform:
      en: Shabbat rest is a mitzvah whose form each person chooses.
      fr: Le repos du Chabbat est une mitsva dont chacun choisit la forme.
      he: מנוחת השבת היא מצווה שכל אדם בוחר את צורתה.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: muktzeh
  title:
    en: Muktzeh
    fr: Le mouktsé
    he: מוקצה
  terms:
    en: [muktzeh, muktza, moving objects on shabbat, touch money, move a pen, move candlesticks]
    fr: [mouktsé, mouktse, déplacer un objet, argent le chabbat, déplacer les bougeoirs]
    he: [מוקצה, טלטול בשבת, כלי שמלאכתו לאיסור, כסף בשבת, הזזת פמוטים]
  summary:
    en: Muktzeh objects are those that the sages forbade moving on Shabbat. Things with no Shabbat use, such as money and stones, are not moved by hand. A tool for forbidden work, such as a hammer, may be moved for a permitted use or to free its space. Touching without moving is allowed.
    fr: Les objets mouktsé sont ceux que les sages ont interdit de déplacer le Chabbat. Ce qui n’a pas d’usage ce jour-là, comme l’argent ou les pierres, ne se déplace pas à la main. Un outil servant à un travail interdit, comme un marteau, peut l’être pour un usage permis ou pour libérer sa place. Toucher sans déplacer est permis.
    he: מוקצה הוא חפץ שחכמים אסרו לטלטל בשבת. דבר שאין לו שימוש בשבת, כמו כסף ואבנים, אין מטלטלים ביד. כלי שמלאכתו לאיסור, כמו פטיש, מותר לטלטל לצורך גופו או מקומו. נגיעה בלי הזזה מותרת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 88:5
    - Shulchan Arukh, Orach Chayim 308:3
    - Mishneh Torah, Sabbath 25:3
    - Kitzur Shulchan Arukh 88:2
    - Mishneh Torah, Sabbath 25:6
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are binding, as applied by the local rabbi.
      fr: Ces règles s’imposent, telles que le rabbin local les applique.
      he: הלכות אלה מחייבות, לפי פסיקת רב הקהילה.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: carrying-and-eruv
  title:
    en: Carrying and the eruv
    fr: Porter et l’érouv
    he: הוצאה ועירוב
  terms:
    en: [eruv, carrying on shabbat, keys, stroller, public domain]
    fr: [érouv, erouv, porter le chabbat, clés, poussette]
    he: [עירוב, הוצאה בשבת, רשות הרבים, מפתח בשבת, עגלת תינוק]
  summary:
    en: Traditional law forbids carrying between private and public space on Shabbat, or within public space. An eruv encloses an area and joins its homes through shared food, so that keys may be carried and strollers pushed. It does not permit anything else that Shabbat forbids.
    fr: La loi traditionnelle interdit le Chabbat de porter entre domaine privé et public, ou dans le domaine public. L’érouv délimite un espace et en unit les foyers par un aliment commun, ce qui permet de porter ses clés ou de pousser une poussette. Il ne lève aucun autre interdit.
    he: ההלכה אוסרת להוציא בשבת מרשות היחיד לרשות הרבים או לטלטל ברשות הרבים. העירוב מקיף אזור ומשתף את דייריו במאכל, וכך מותר לשאת מפתח או לדחוף עגלה. אין הוא מתיר איסורי שבת אחרים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 82:1
    - Kitzur Shulchan Arukh 94:1
    - Shulchan Arukh, Orach Chayim 366:1
    - Mishnah Shabbat 1:1
    - Mishneh Torah, Sabbath 12:8
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are binding, as applied by the local rabbi.
      fr: Ces règles s’imposent, telles que le rabbin local les applique.
      he: הלכות אלה מחייבות, לפי פסיקת רב הקהילה.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: asking-a-non-jew
  title:
    en: Asking a non-Jew to work on Shabbat
    fr: Demander un travail à un non-Juif le Chabbat
    he: אמירה לנוכרי בשבת
  terms:
    en: [shabbos goy, amira leakum, ask a non-jew, gentile work on shabbat, contractor on shabbat, non-jewish neighbor on shabbat]
    fr: [goy de chabbat, demander à un non-juif, employé le chabbat, amira legoy, travaux pendant chabbat, voisin non juif le chabbat]
    he: [אמירה לגוי, גוי של שבת, אמירה לנכרי, קבלן בשבת, רמיזה לגוי, שכן גוי בשבת]
  summary:
    en: The sages forbade asking a non-Jew to do on Shabbat what one may not do oneself, or benefiting from such work. Exceptions include the needs of the sick and severe cold. Work handed over earlier for a fixed price, done off one's premises when the worker chooses, is generally allowed.
    fr: Les sages ont interdit de demander à un non-Juif ce qu’on ne peut faire soi-même le Chabbat, ou d’en profiter. Il y a des exceptions, notamment pour un malade et par grand froid. Un travail confié d’avance au forfait, fait hors de chez soi au moment choisi par l’artisan, est en général permis.
    he: חכמים אסרו לבקש מנוכרי לעשות בשבת מה שאסור ליהודי, וליהנות ממלאכה כזו. יש היתרים, למשל לצורך חולה ובקור עז. עבודה שנמסרה מראש בקבלנות, ונעשית מחוץ לבית בזמן שהעובד בוחר, מותרת בדרך כלל.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sabbath 6:1
    - Kitzur Shulchan Arukh 73:1
    - Shulchan Arukh, Orach Chayim 307:2
    - Shulchan Arukh, Orach Chayim 276:5
    - Kitzur Shulchan Arukh 90:14
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are binding, as applied by the local rabbi.
      fr: Ces règles s’imposent, telles que le rabbin local les applique.
      he: הלכות אלה מחייבות, לפי פסיקת רב הקהילה.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: business-on-shabbat
  title:
    en: Money and business on Shabbat
    fr: Argent et affaires le Chabbat
    he: מסחר וכסף בשבת
  terms:
    en: [shopping on shabbat, business on shabbos, spend money, paid for work on shabbat, preparing for the week, job on saturday, saturday shift]
    fr: [achats le chabbat, commerce, dépenser de l'argent, salaire du chabbat, parler affaires, travailler le samedi]
    he: [קניות בשבת, מקח וממכר, שכר שבת, ממצוא חפצך, הכנה משבת לחול, משמרת בשבת]
  summary:
    en: Traditional law forbids buying, selling and discussing business on Shabbat. Wages for Shabbat alone may not be taken, though they may be included in weekly or monthly pay. Arranging charity and other mitzvah needs is allowed.
    fr: La loi traditionnelle interdit d’acheter, de vendre et de parler affaires le Chabbat. On ne perçoit pas de salaire pour le seul Chabbat, mais il peut être inclus dans une paie hebdomadaire ou mensuelle. Organiser la charité ou une autre mitsva est permis.
    he: ההלכה אוסרת לקנות, למכור ולדבר בעסקים בשבת. אין נוטלים שכר שבת, אלא בהבלעה בשכר שבועי או חודשי. מותר לעסוק בצדקה ובצורכי מצווה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 90:4
    - Mishneh Torah, Sabbath 23:12
    - Shulchan Arukh, Orach Chayim 306:4
    - Kitzur Shulchan Arukh 90:8
    - Shulchan Arukh, Orach Chayim 306:6
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are binding, as applied by the local rabbi.
      fr: Ces règles s’imposent, telles que le rabbin local les applique.
      he: הלכות אלה מחייבות, לפי פסיקת רב הקהילה.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: writing-and-tearing-on-shabbat
  title:
    en: Writing, tearing and tying on Shabbat
    fr: Écrire, déchirer et nouer le Chabbat
    he: כתיבה, קריעה וקשירה בשבת
  terms:
    en: [writing on shabbat, erasing, tearing, open packages, tie a knot, shoelaces, letters on a cake]
    fr: [écrire le chabbat, effacer, déchirer, ouvrir un emballage, faire un nœud]
    he: [כתיבה בשבת, מוחק, קורע, פתיחת אריזות, קשירה בשבת]
  summary:
    en: Writing, erasing, constructive tearing and tying lasting knots are among the 39 labors. A bow or a simple knot meant to be undone the same day is allowed. Food packages are best opened before Shabbat, or else in a way that does not make a useful container.
    fr: Écrire, effacer, déchirer dans un but constructif et faire un nœud durable comptent parmi les 39 travaux. Une boucle ou un nœud simple défait le jour même est permis. Mieux vaut ouvrir les emballages avant Chabbat, sinon sans en faire un récipient utile.
    he: כתיבה, מחיקה, קריעה לצורך תיקון וקשר של קיימא הן מל״ט המלאכות. עניבה וקשר פשוט העומד להיפתח בו ביום מותרים. אריזות מזון עדיף לפתוח לפני שבת, ואם לא, בדרך שאינה יוצרת כלי.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 80:62
    - Mishneh Torah, Sabbath 11:9
    - Shulchan Arukh, Orach Chayim 340:3
    - Shulchan Arukh, Orach Chayim 317:1
    - Shulchan Arukh, Orach Chayim 314:1
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are binding, as applied by the local rabbi.
      fr: Ces règles s’imposent, telles que le rabbin local les applique.
      he: הלכות אלה מחייבות, לפי פסיקת רב הקהילה.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: games-and-exercise-on-shabbat
  title:
    en: Games, exercise and umbrellas on Shabbat
    fr: Jeux, sport et parapluie le Chabbat
    he: משחקים, ספורט ומטרייה בשבת
  terms:
    en: [play ball on shabbat, board games, exercise, running, umbrella, bicycle, gym, yoga, sports, scooter]
    fr: [jouer au ballon le chabbat, jeux de société, sport, courir, parapluie, vélo, salle de sport, yoga, trottinette]
    he: [משחק בכדור בשבת, משחקי קופסה, התעמלות, ריצה בשבת, מטרייה, אופניים בשבת, חדר כושר, יוגה, קורקינט]
  summary:
    en: Strolling and play that involves no writing or money are generally allowed on Shabbat, while strenuous training is not. The Shulchan Arukh forbids ball games and the Rema is lenient. Orthodox practice avoids opening an umbrella, which resembles making a tent, and mostly avoids cycling.
    fr: La promenade et les jeux sans écriture ni argent sont en général permis le Chabbat, mais non l’entraînement intensif. Le Choulhan Aroukh interdit les jeux de ballon, que le Rema tolère. La pratique orthodoxe évite d’ouvrir un parapluie, assimilé à une tente, et le plus souvent le vélo.
    he: טיול ומשחק שאין בו כתיבה או כסף מותרים בדרך כלל בשבת, אך לא אימון מאומץ. השולחן ערוך אוסר משחק בכדור והרמ״א מקל. בנוהג האורתודוקסי אין פותחים מטרייה, הדומה לעשיית אוהל, ולרוב אין רוכבים על אופניים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 301:2
    - Shulchan Arukh, Orach Chayim 308:45
    - Shulchan Arukh, Orach Chayim 338:5
    - Shulchan Arukh, Orach Chayim 328:42
    - Shulchan Arukh, Orach Chayim 315:1
  positions:
    orthodox:
      en: The restrictions are binding, and communities differ on ball games.
      fr: Ces restrictions s’imposent, et les communautés divergent sur les jeux de ballon.
      he: ההגבלות מחייבות, והקהילות חלוקות לגבי משחקי כדור.
    conservative:
      en: The labors stay forbidden, while many rabbis allow recreational sport and cycling within an eruv.
      fr: Les travaux restent interdits, mais bien des rabbins permettent le sport de loisir et le vélo dans un érouv.
      he: איסורי המלאכה עומדים בעינם, אך רבנים רבים מתירים ספורט להנאה ורכיבה על אופניים בתוך עירוב.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.
