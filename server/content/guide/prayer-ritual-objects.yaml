# Model-written; this content has had no rabbinic review.
- id: mezuzah
  title:
    en: Putting up a mezuzah
    fr: Poser une mezouza
    he: קביעת מזוזה
  terms:
    en: [mezuzah, mezuza, doorpost, which side of the door, hang a mezuzah, rented apartment, check mezuzah]
    fr: [mezouza, mézouzah, poser une mezouza, montant de porte, appartement loué]
    he: [מזוזה, קביעת מזוזה, מזוזות, דירה שכורה, בדיקת מזוזות]
  summary:
    en: A mezuzah is a handwritten parchment with the first two paragraphs of the Shema. It is fixed on the right as one enters, at the start of the doorpost's upper third, with the blessing "likboa mezuzah". Every room that is lived in takes one, but not a bathroom. A tenant outside Israel has thirty days, and the scroll is checked twice in seven years.
    fr: La mezouza est un parchemin manuscrit portant les deux premiers paragraphes du Chema. On la fixe à droite en entrant, au début du tiers supérieur du montant, avec la bénédiction « likboa mezouza ». Chaque pièce habitée en reçoit une, sauf la salle de bains. Hors d’Israël, un locataire a trente jours, et l’on vérifie le parchemin deux fois en sept ans.
    he: המזוזה היא קלף ובו שתי הפרשיות הראשונות של קריאת שמע בכתב יד. קובעים אותה מימין לנכנס, בתחילת השליש העליון של הפתח, בברכת ״לקבוע מזוזה״. כל חדר מגורים חייב בה, אך לא חדר רחצה. שוכר בחוץ לארץ פטור שלושים יום, ובודקים אותה פעמיים בשבע שנים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 11:1
    - Deuteronomy 6:9
    - Shulchan Arukh, Yoreh De'ah 289:2
    - Shulchan Arukh, Yoreh De'ah 286:22
    - Shulchan Arukh, Yoreh De'ah 291:1
  customs:
    ashkenazi:
      en: It is slanted with its top toward the room.
      fr: Elle est inclinée, le haut vers l’intérieur.
      he: קובעים אותה באלכסון, וראשה כלפי פנים.
    sephardi:
      en: It is usually fixed upright.
      fr: Elle est en général fixée à la verticale.
      he: קובעים אותה בדרך כלל זקופה.

- id: tefillin
  title:
    en: Tefillin
    fr: Les téfilines
    he: תפילין
  terms:
    en: [tefillin, phylacteries, put on tefillin, which arm, left-handed, tefillin on shabbat, boxes on the head, leather straps]
    fr: [téfilines, tefilin, phylactères, mettre les téfilines, gaucher, boîtiers]
    he: [תפילין, הנחת תפילין, תפילין של יד, תפילין של ראש, איטר]
  summary:
    en: Tefillin are leather boxes holding four Torah passages, worn for weekday morning prayer from bar mitzvah age. The first goes on the upper part of the weaker arm and the second above the hairline, with no talking in between. They are not worn on Shabbat or festivals, and may be put on until sunset.
    fr: Les téfilines sont des boîtiers de cuir contenant quatre passages de la Torah, portés à la prière du matin en semaine dès la bar-mitsva. Le premier se met sur le biceps du bras le plus faible, le second au-dessus de la racine des cheveux, sans parler entre les deux. On ne les met ni le Chabbat ni les fêtes, et on peut les mettre jusqu’au coucher du soleil.
    he: התפילין הן בתי עור ובהם ארבע פרשיות, ומניחים אותן בשחרית של חול מגיל מצוות. תחילה מניחים על קיבורת היד החלשה ואחר כך על הראש, מעל קו השיער, בלי לדבר ביניהן. אין מניחים בשבת וביום טוב, ואפשר להניח עד השקיעה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 10:1
    - Shulchan Arukh, Orach Chayim 25:5
    - Shulchan Arukh, Orach Chayim 27:1
    - Shulchan Arukh, Orach Chayim 31:1
    - Deuteronomy 6:8
  customs:
    ashkenazi:
      en: Two blessings are said, and many wear tefillin on Chol HaMoed outside Israel.
      fr: On dit deux bénédictions, et beaucoup les mettent à Hol Hamoed hors d’Israël.
      he: מברכים שתי ברכות, ורבים בחוץ לארץ מניחים בחול המועד.
    sephardi:
      en: One blessing is said, and tefillin are not worn on Chol HaMoed.
      fr: On dit une seule bénédiction, et on ne les met pas à Hol Hamoed.
      he: מברכים ברכה אחת, ואין מניחים בחול המועד.

- id: tzitzit-and-tallit
  title:
    en: Tzitzit and the tallit
    fr: Les tsitsit et le talit
    he: ציצית וטלית
  terms:
    en: [tzitzit, tzitzis, tallit, tallis, prayer shawl, fringes, torn string, techelet, strings on a shirt]
    fr: [tsitsit, talit, talith, châle de prière, franges]
    he: [ציצית, טלית, טלית קטן, פתיל תכלת, חוט שנקרע]
  summary:
    en: Fringes are tied to the corners of a four-cornered garment as a reminder of the commandments. The large tallit is worn for morning prayer, with the blessing "lehitatef batzitzit", and many wear a small one all day. The mitzvah applies by day, and the strings are checked before the blessing.
    fr: On noue des franges aux coins d’un vêtement à quatre pans pour se rappeler les commandements. Le grand talit se porte à la prière du matin, avec la bénédiction « lehitatef batsitsit », et beaucoup en portent un petit toute la journée. La mitsva s’applique de jour, et l’on vérifie les fils avant la bénédiction.
    he: קושרים ציציות בבגד של ארבע כנפות כדי לזכור את המצוות. בטלית גדולה מתעטפים בשחרית בברכת ״להתעטף בציצית״, ורבים לובשים טלית קטן כל היום. המצווה נוהגת ביום, ובודקים את החוטים לפני הברכה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 9:1
    - Numbers 15:38
    - Shulchan Arukh, Orach Chayim 8:1
    - Shulchan Arukh, Orach Chayim 8:9
    - Shulchan Arukh, Orach Chayim 18:1
  customs:
    ashkenazi:
      en: In many Orthodox communities men wear the large tallit only after marriage.
      fr: Dans bien des communautés orthodoxes, on ne porte le grand talit qu’une fois marié.
      he: בקהילות אורתודוקסיות רבות מתעטפים בטלית גדולה רק מהנישואים.
    sephardi:
      en: The large tallit is worn from bar mitzvah or earlier.
      fr: On porte le grand talit dès la bar-mitsva, voire avant.
      he: מתעטפים בטלית גדולה מגיל בר מצווה ואף לפני כן.

- id: kippah
  title:
    en: Wearing a kippah
    fr: Porter la kippa
    he: חבישת כיפה
  terms:
    en: [kippah, yarmulke, skullcap, head covering, bareheaded, kippah at work]
    fr: [kippa, calotte, se couvrir la tête, tête nue, kippa au travail]
    he: [כיפה, כיסוי ראש לגבר, גילוי ראש, כיפה בעבודה, ברכה בלי כיפה]
  summary:
    en: Covering the head expresses reverence for God. It is not a Torah commandment but a custom that the codes record, most strictly for prayer and blessings. Any hat serves the purpose.
    fr: Se couvrir la tête exprime le respect envers Dieu. Ce n’est pas un commandement de la Torah mais un usage consigné par les codes, surtout pour la prière et les bénédictions. N’importe quel couvre-chef convient.
    he: כיסוי הראש מבטא יראת שמיים. אין זו מצווה מהתורה אלא מנהג שנפסק להלכה, ובפרט בתפילה ובברכות. כל כובע מועיל לכך.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 2:6
    - Kitzur Shulchan Arukh 3:6
    - Shulchan Arukh, Orach Chayim 91:3
  positions:
    orthodox:
      en: Men generally cover their heads all day.
      fr: Les hommes ont en général la tête couverte toute la journée.
      he: גברים מכסים את הראש בדרך כלל כל היום.
    conservative:
      en: Men, and many women, cover their heads for prayer and study.
      fr: Les hommes, et bien des femmes, se couvrent pour prier et étudier.
      he: גברים, וגם נשים רבות, מכסים את הראש בתפילה ובלימוד.
    reform:
      en: A kippah is optional and open to all genders.
      fr: La kippa est facultative et ouverte à tous.
      he: הכיפה היא רשות ופתוחה לכל המגדרים.
    reconstructionist:
      en: A kippah is optional and open to all genders.
      fr: La kippa est facultative et ouverte à tous.
      he: הכיפה היא רשות ופתוחה לכל המגדרים.

- id: sacred-books-and-genizah
  title:
    en: Sacred books, God's name and genizah
    fr: Livres saints, nom divin et gueniza
    he: ספרי קודש, שם ה׳ וגניזה
  terms:
    en: [genizah, shaimos, dispose of holy books, erase god's name, write g-d, dropped a siddur]
    fr: [gueniza, jeter un livre saint, effacer le nom de dieu, écrire d.ieu, livre tombé]
    he: [גניזה, מחיקת השם, ספרי קודש, שמות, ספר שנפל]
  summary:
    en: God's Hebrew names may not be erased or destroyed, so worn scrolls, prayer books and mezuzot are stored in a genizah and buried. Sacred books are not put on the floor or taken into a bathroom. Writing "G-d" in other languages is a custom that many do not consider necessary.
    fr: 'On ne peut effacer ni détruire les noms hébreux de Dieu : rouleaux, livres de prières et mezouzot usés vont à la gueniza, puis sont enterrés. On ne pose pas un livre saint à terre et on ne l’emporte pas aux toilettes. Écrire « D.ieu » est un usage que beaucoup jugent superflu.'
    he: אסור למחוק או להשחית את שמות ה׳, ולכן ספרי תורה, סידורים ומזוזות שבלו מובאים לגניזה ונקברים. אין מניחים ספר קודש על הרצפה ואין מכניסים אותו לשירותים. קיצור השם בשפות אחרות הוא מנהג שרבים אינם רואים בו צורך.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Foundations of the Torah 6:1
    - Mishneh Torah, Foundations of the Torah 6:8
    - Shulchan Arukh, Orach Chayim 154:5
    - Shulchan Arukh, Yoreh De'ah 276:9
    - Kitzur Shulchan Arukh 28:5

- id: torah-scroll
  title:
    en: The Torah scroll
    fr: Le rouleau de la Torah
    he: ספר תורה
  terms:
    en: [sefer torah, torah scroll, scribe, sofer, mistake in the scroll, stand for the torah]
    fr: [séfer torah, rouleau de la torah, scribe, sofer, erreur dans le rouleau]
    he: [ספר תורה, כתיבת ספר תורה, סופר סת״ם, טעות בספר תורה, ספר פסול]
  summary:
    en: A Torah scroll is written by hand on parchment, and writing one, or sharing in one, is a mitzvah. People stand when it is carried. If a real error is found during the reading, another scroll is brought out and the first is corrected.
    fr: Le rouleau de la Torah est écrit à la main sur parchemin, et c’est une mitsva d’en écrire un ou d’y participer. On se lève à son passage. Si l’on trouve une véritable erreur pendant la lecture, on sort un autre rouleau et l’on fait corriger le premier.
    he: ספר תורה נכתב ביד על קלף, ומצווה לכתוב אותו או להשתתף בכתיבתו. עומדים כשהוא עובר. אם נמצאה טעות של ממש בשעת הקריאה, מוציאים ספר אחר ומתקנים את הראשון.
  isPracticalRuling: false
  references:
    - Kitzur Shulchan Arukh 28:1
    - Shulchan Arukh, Yoreh De'ah 270:1
    - Shulchan Arukh, Yoreh De'ah 282:2
    - Kitzur Shulchan Arukh 24:1
    - Shulchan Arukh, Orach Chayim 143:4

- id: caring-for-tefillin
  title:
    en: Caring for tefillin
    fr: Prendre soin de ses téfilines
    he: שמירת התפילין ובדיקתן
  terms:
    en: [check tefillin, rabbeinu tam tefillin, black straps]
    fr: [vérifier les téfilines, rabbénou tam, lanières noires]
    he: [בדיקת תפילין, תפילין דרבנו תם, רצועות שחורות, קדושת התפילין]
  summary:
    en: Tefillin must have square boxes and black straps, and are kept dry and out of bathrooms. A pair in daily use need not be checked unless damaged, though many have a scribe inspect them. The standard order of the passages follows Rashi, and some also wear a second pair following Rabbeinu Tam.
    fr: Les téfilines doivent avoir des boîtiers carrés et des lanières noires, et l’on évite l’humidité et les toilettes. Une paire portée chaque jour n’a pas à être vérifiée sauf dommage, mais beaucoup la confient à un scribe. L’ordre usuel des passages suit Rachi, et certains mettent une seconde paire selon Rabbénou Tam.
    he: בתי התפילין צריכים להיות מרובעים והרצועות שחורות, ושומרים עליהן מרטיבות ואין מכניסים אותן לשירותים. תפילין שמניחים בכל יום אינן טעונות בדיקה אלא אם נפגמו, אך רבים מוסרים אותן לסופר. סדר הפרשיות המקובל הוא כרש״י, ויש המניחים גם זוג כרבנו תם.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 39:10
    - Shulchan Arukh, Orach Chayim 33:3
    - Shulchan Arukh, Orach Chayim 32:39
    - Shulchan Arukh, Orach Chayim 34:2
    - Kitzur Shulchan Arukh 10:26
