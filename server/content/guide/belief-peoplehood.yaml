# Model-written; this content has had no rabbinic review.
- id: movements
  title:
    en: The movements and Jewish law
    fr: Les courants et la loi juive
    he: הזרמים וההלכה
  terms:
    en: [orthodox conservative reform, denominations, reconstructionist, masorti, difference between movements, is halacha binding, what is judaism]
    fr: [courants du judaïsme, orthodoxe, massorti, libéral, réformé, reconstructionniste, c’est quoi le judaïsme, qu’est-ce que le judaïsme]
    he: [זרמים ביהדות, אורתודוקסים, קונסרבטיבים, רפורמים, רקונסטרוקציוניסטים, מהי יהדות, מה זה יהדות]
  summary:
    en: Today's movements arose from the nineteenth century onward as responses to modernity. They share the Torah, the calendar and a sense of one people, and differ chiefly on the authority of halakhah and how it changes. Each is diverse, and many Jews belong to none.
    fr: Les courants actuels sont nés à partir du XIXe siècle, en réponse à la modernité. Ils partagent la Torah, le calendrier et le sentiment d’un même peuple, et diffèrent surtout sur l’autorité de la halakha et son évolution. Chacun est divers, et bien des Juifs n’appartiennent à aucun.
    he: הזרמים של ימינו צמחו מהמאה התשע עשרה ואילך כתגובות למודרנה. משותפים להם התורה, הלוח ותודעת העם האחד, והם נבדלים בעיקר בסמכות ההלכה ובדרך השתנותה. כל זרם מגוון, ויהודים רבים אינם משתייכים לאף אחד.
  isPracticalRuling: false
  references:
    - Deuteronomy 17:11
    - Deuteronomy 30:12
    - Pirkei Avot 5:17
  positions:
    orthodox:
      en: Halakhah is divine in origin and binding, and is applied to new cases by recognized authorities.
      fr: La halakha, d’origine divine, s’impose, et des décisionnaires reconnus l’appliquent aux cas nouveaux.
      he: ההלכה מקורה אלוהי והיא מחייבת, ופוסקים מוכרים מיישמים אותה במקרים חדשים.
    conservative:
      en: Halakhah is binding and evolves through rabbinic interpretation.
      fr: La halakha s’impose et évolue par l’interprétation rabbinique.
      he: ההלכה מחייבת ומתפתחת בפרשנות רבנית.
    reform:
      en: Ethical duties bind, and ritual is a matter of informed personal choice.
      fr: Les devoirs éthiques s’imposent, et le rite relève d’un choix personnel éclairé.
      he: חובות המוסר מחייבות, והריטואל נתון לבחירה אישית מושכלת.
    reconstructionist:
      en: Judaism is an evolving civilization whose communities decide their practice together.
      fr: Le judaïsme est une civilisation en évolution, dont les communautés décident ensemble de leur pratique.
      he: היהדות היא ציוויליזציה מתפתחת, וקהילותיה קובעות יחד את מנהגן.

- id: messiah
  title:
    en: The messiah
    fr: Le messie
    he: המשיח
  terms:
    en: [messiah, mashiach, moshiach, messianic age, third temple, why not jesus]
    fr: [messie, machia'h, temps messianiques, troisième temple, jésus]
    he: [משיח, ימות המשיח, גאולה, בית המקדש השלישי, אחרית הימים]
  summary:
    en: In classical belief the messiah is a human king descended from David, who will gather the exiles, rebuild the Temple and bring peace. Since these things have not happened, Judaism accepts no past claimant, including Jesus. Maimonides warns against calculating the date.
    fr: Dans la croyance classique, le messie est un roi humain issu de David, qui rassemblera les exilés, rebâtira le Temple et apportera la paix. Cela n’étant pas advenu, le judaïsme ne reconnaît aucun prétendant passé, Jésus compris. Maïmonide met en garde contre le calcul de la date.
    he: לפי האמונה הקלאסית המשיח הוא מלך בשר ודם מבית דוד, שיקבץ גלויות, יבנה את המקדש ויביא שלום. כיוון שדברים אלה טרם קרו, היהדות אינה מכירה באיש מטועני העבר, ובכללם ישו. הרמב״ם מזהיר מחישוב הקץ.
  isPracticalRuling: false
  references:
    - Mishneh Torah, Kings and Wars 11:1
    - Mishneh Torah, Kings and Wars 11:4
    - Mishneh Torah, Kings and Wars 12:2
    - Isaiah 11:1
    - Isaiah 2:4
  positions:
    orthodox:
      en: A personal messiah is awaited.
      fr: On attend un messie personnel.
      he: מצפים למשיח אישי.
    conservative:
      en: Both a personal messiah and a messianic age are accepted views.
      fr: Messie personnel et ère messianique sont deux conceptions admises.
      he: גם משיח אישי וגם עידן משיחי הם תפיסות מקובלות.
    reform:
      en: The hope is for a messianic age that people help to bring about.
      fr: On espère une ère messianique à laquelle les humains contribuent.
      he: התקווה היא לעידן משיחי שבני האדם שותפים בהבאתו.
    reconstructionist:
      en: The hope is for a messianic age that people help to bring about.
      fr: On espère une ère messianique à laquelle les humains contribuent.
      he: התקווה היא לעידן משיחי שבני האדם שותפים בהבאתו.

- id: chosen-people
  title:
    en: The chosen people
    fr: Le peuple élu
    he: עם סגולה
  terms:
    en: [chosen people, chosenness, covenant, light unto the nations, are jews superior]
    fr: [peuple élu, élection, alliance, lumière des nations, supériorité]
    he: [עם סגולה, עם נבחר, אתה בחרתנו, ברית, אור לגויים, עליונות]
  summary:
    en: The Torah describes Israel as chosen for a covenant, with added duties. The prophets stress that this brings greater accountability and that God cares for all nations. Anyone may join through conversion.
    fr: La Torah dit Israël élu pour une alliance, avec des devoirs accrus. Les prophètes soulignent que cela implique plus de responsabilité et que Dieu se soucie de toutes les nations. Chacun peut s’y joindre par la conversion.
    he: התורה מתארת את ישראל כעם שנבחר לברית, ובה חובות יתרות. הנביאים מדגישים שמשמעה אחריות גדולה יותר ושהאל דואג לכל העמים. כל אדם יכול להצטרף בגיור.
  isPracticalRuling: false
  references:
    - Exodus 19:5
    - Deuteronomy 7:6
    - Amos 3:2
    - Amos 9:7
  positions:
    orthodox:
      en: Chosenness is affirmed as a calling to Torah and mitzvot.
      fr: L’élection est affirmée comme vocation à la Torah et aux mitsvot.
      he: הבחירה מובנת כייעוד לתורה ולמצוות.
    conservative:
      en: Chosenness is affirmed as a calling to Torah and mitzvot.
      fr: L’élection est affirmée comme vocation à la Torah et aux mitsvot.
      he: הבחירה מובנת כייעוד לתורה ולמצוות.
    reform:
      en: It is understood as an ethical mission to the world.
      fr: Elle est comprise comme une mission éthique dans le monde.
      he: הבחירה מובנת כשליחות מוסרית בעולם.
    reconstructionist:
      en: The idea is set aside, and the prayers are reworded.
      fr: L’idée est écartée, et les prières sont reformulées.
      he: רעיון הבחירה נדחה, ונוסח התפילה שונה בהתאם.

- id: noahide-laws
  title:
    en: Non-Jews and the Noahide laws
    fr: Les non-Juifs et les lois noahides
    he: שבע מצוות בני נוח
  terms:
    en: [noahide laws, seven laws of noah, non-jews, righteous gentiles, other religions]
    fr: [lois noahides, sept lois de noé, non-juifs, justes des nations, autres religions]
    he: [שבע מצוות בני נח, בני נח, חסידי אומות העולם, גויים, דתות אחרות]
  summary:
    en: 'Judaism does not ask non-Jews to convert. It teaches seven laws for all humanity: to set up courts, and to refrain from idolatry, blasphemy, murder, sexual immorality, theft and eating from a living animal. The righteous of all nations have a share in the world to come.'
    fr: 'Le judaïsme ne demande pas aux non-Juifs de se convertir. Il enseigne sept lois pour l’humanité : établir des tribunaux et s’abstenir d’idolâtrie, de blasphème, de meurtre, d’immoralité sexuelle, de vol et de chair d’un animal vivant. Les justes de toutes les nations ont part au monde futur.'
    he: 'היהדות אינה מבקשת מלא יהודים להתגייר. היא מלמדת שבע מצוות לכל האנושות: דינים, ואיסורי עבודה זרה, ברכת השם, שפיכות דמים, גילוי עריות, גזל ואבר מן החי. לחסידי אומות העולם יש חלק לעולם הבא.'
  isPracticalRuling: false
  references:
    - Mishneh Torah, Kings and Wars 9:1
    - Mishneh Torah, Kings and Wars 8:11
    - Mishneh Torah, Repentance 3:5
    - Genesis 9:6

- id: land-of-israel
  title:
    en: The Land of Israel and Jerusalem
    fr: La terre d’Israël et Jérusalem
    he: ארץ ישראל וירושלים
  terms:
    en: [land of israel, jerusalem, make aliyah, zionism, the temple, western wall, move to israel, live in israel, state of israel]
    fr: [terre d'israël, jérusalem, faire son alya, sionisme, le temple, mur occidental, partir vivre en israël, état d’israël]
    he: [ארץ ישראל, ירושלים, עלייה לארץ, ציונות, בית המקדש, הכותל, לעלות לארץ, מדינת ישראל]
  summary:
    en: The land is promised to Abraham, some commandments apply only there, and Jews pray toward Jerusalem, where the Temples stood. The sages praise living in it, and authorities differ on whether that is an obligation. Jews hold a wide range of views on the religious meaning and the politics of the modern state.
    fr: La terre est promise à Abraham, certains commandements ne s’appliquent que là, et l’on prie vers Jérusalem, où s’élevaient les Temples. Les sages louent qui y habite, et l’on discute s’il s’agit d’une obligation. Les Juifs ont des avis très divers sur le sens religieux et la politique de l’État moderne.
    he: הארץ הובטחה לאברהם, יש מצוות הנוהגות רק בה, ומתפללים לעבר ירושלים, מקום המקדש. חכמים משבחים את הישיבה בה, והפוסקים חלוקים אם היא חובה. על משמעותה הדתית של המדינה ועל מדיניותה יש בין היהודים מגוון רחב של דעות.
  isPracticalRuling: false
  references:
    - Genesis 12:7
    - Mishneh Torah, Kings and Wars 5:12
    - Mishnah Kelim 1:6
    - Psalms 137:5
    - Mishnah Ketubot 13:11
