# Model-written; this content has had no rabbinic review.
- id: who-is-a-jew
  title:
    en: Who is a Jew
    fr: Qui est juif
    he: מיהו יהודי
  terms:
    en: [who is a jew, am i jewish, is my child jewish, jewish father, matrilineal, patrilineal descent, jewish mother, half jewish, jewish ancestry, dna test]
    fr: [qui est juif, suis-je juif, père juif, mère juive, filiation patrilinéaire, test adn]
    he: [מיהו יהודי, אב יהודי, אם יהודייה, ייחוס לפי האב, זרע ישראל, שורשים יהודיים, בדיקת דנ״א]
  summary:
    en: In rabbinic law a Jew is the child of a Jewish mother or a convert, and remains Jewish whatever their observance. Some movements also recognize descent from the father. Status recognized by one movement may therefore not be recognized by another.
    fr: Selon la loi rabbinique, est juif l’enfant d’une mère juive ou le converti, et il le reste quelle que soit sa pratique. Certains courants reconnaissent aussi la filiation paternelle. Un statut reconnu par l’un peut donc ne pas l’être par un autre.
    he: לפי ההלכה יהודי הוא מי שנולד לאם יהודייה או התגייר, והוא נשאר יהודי בלי תלות באורח חייו. יש זרמים המכירים גם בייחוס לפי האב. לכן מעמד המוכר בזרם אחד לא תמיד מוכר באחר.
  isPracticalRuling: true
  references:
    - Mishnah Kiddushin 3:12
    - Shulchan Arukh, Even HaEzer 8:5
    - Mishneh Torah, Forbidden Intercourse 15:4
  positions:
    orthodox:
      en: Jewish status comes only from a Jewish mother or conversion.
      fr: On n’est juif que par sa mère ou par conversion.
      he: יהודי הוא רק מי שנולד לאם יהודייה או התגייר.
    conservative:
      en: Jewish status comes only from a Jewish mother or conversion.
      fr: On n’est juif que par sa mère ou par conversion.
      he: יהודי הוא רק מי שנולד לאם יהודייה או התגייר.
    reform:
      en: In North America, either Jewish parent suffices if the child is raised as a Jew.
      fr: En Amérique du Nord, un seul parent juif suffit si l’enfant est élevé comme juif.
      he: בצפון אמריקה די בהורה יהודי אחד, אם הילד גדל כיהודי.
    reconstructionist:
      en: Since 1968, either Jewish parent suffices if the child is raised as a Jew.
      fr: Depuis 1968, un seul parent juif suffit si l’enfant est élevé comme juif.
      he: מאז 1968 די בהורה יהודי אחד, אם הילד גדל כיהודי.
  rulings:
    - id: children-of-mixed-marriages-1983
      movement: reform
      title: The Status of Children of Mixed Marriages
      issuer: Central Conference of American Rabbis
      year: 1983
      url: https://jewishvirtuallibrary.org/jsource/Judaism/patrilineal1.html
      summary:
        en: Recognizes the child of one Jewish parent, father or mother, who is raised as a Jew.
        fr: Reconnaît l’enfant d’un seul parent juif, père ou mère, élevé comme juif.
        he: מכירה בילד להורה יהודי אחד, אב או אם, שגדל כיהודי.

- id: conversion
  title:
    en: Conversion
    fr: La conversion
    he: גיור
  terms:
    en: [convert to judaism, conversion, become jewish, giyur, beit din, jew by choice, convert accepted, conversion recognized, reform conversion]
    fr: [conversion au judaïsme, se convertir, devenir juif, guiyour, beth din, conversion reconnue, conversion libérale]
    he: [גיור, להתגייר, גר צדק, קבלת מצוות, בית דין לגיור, הכרה בגיור, גיור רפורמי]
  summary:
    en: Conversion follows study and life in a community, usually for a year or more, and begins by speaking to a rabbi. The classical rites are acceptance of the commandments before a court of three, circumcision for men, and immersion. A convert is fully Jewish. Orthodox authorities generally do not recognize other movements' conversions.
    fr: La conversion suit une période d’étude et de vie communautaire, d’un an ou plus en général, et commence par un entretien avec un rabbin. Les rites classiques sont l’acceptation des commandements devant trois juges, la circoncision pour un homme et l’immersion. Le converti est pleinement juif. Les autorités orthodoxes ne reconnaissent en général pas les conversions des autres courants.
    he: הגיור בא אחרי לימוד וחיים בקהילה, בדרך כלל שנה ויותר, וראשיתו בשיחה עם רב. מרכיביו הם קבלת מצוות בפני בית דין של שלושה, מילה לגבר וטבילה. הגר הוא יהודי לכל דבר. הרבנות האורתודוקסית אינה מכירה בדרך כלל בגיורי זרמים אחרים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 268:2
    - Shulchan Arukh, Yoreh De'ah 268:3
    - Mishneh Torah, Forbidden Intercourse 13:4
    - Mishneh Torah, Forbidden Intercourse 14:1
    - Ruth 1:16
  positions:
    orthodox:
      en: All the rites and a commitment to full observance are required.
      fr: Tous les rites et l’engagement à une pratique complète sont exigés.
      he: נדרשים כל מרכיבי הגיור והתחייבות לשמירת מצוות מלאה.
    conservative:
      en: Study, a court, immersion and, for men, circumcision are required.
      fr: Étude, tribunal, immersion et, pour un homme, circoncision sont exigés.
      he: נדרשים לימוד, בית דין, טבילה, ולגברים מילה.
    reform:
      en: Study and commitment are required, and the traditional rites are recommended.
      fr: Étude et engagement sont exigés, et les rites traditionnels recommandés.
      he: נדרשים לימוד ומחויבות, והטקסים המסורתיים מומלצים.
    reconstructionist:
      en: Study and the traditional rites are normally expected.
      fr: L’étude et les rites traditionnels sont normalement attendus.
      he: בדרך כלל מצופים לימוד והטקסים המסורתיים.
  rulings:
    - id: geirus-policies-2007
      movement: orthodox
      title: Geirus Policies and Standards
      issuer: Rabbinical Council of America
      year: 2007
      url: https://docslib.org/doc/9758133/the-network-of-regional-batei-din-for-conversion
      summary:
        en: Routes conversions through a network of regional rabbinic courts.
        fr: Confie les conversions à un réseau de tribunaux rabbiniques régionaux.
        he: מפנה את הגיורים לרשת של בתי דין אזוריים.

- id: kohen-restrictions
  title:
    en: A kohen's marriage and cemeteries
    fr: 'Le cohen : mariage et cimetière'
    he: נישואי כהן וטומאת כהנים
  terms:
    en: [kohen, cohen marry a divorcee, kohen marry a convert, kohen in a cemetery, kohen at a funeral]
    fr: [cohen, cohen et divorcée, cohen et convertie, cohen au cimetière, cohen à un enterrement]
    he: [כהן וגרושה, כהן וגיורת, טומאת כהנים, כהן בבית קברות, כהן בהלוויה]
  summary:
    en: A kohen descends from Aaron through the male line. Traditional law forbids him to marry a divorcee or a convert. He also avoids graves and being under one roof with the dead, except for his closest relatives.
    fr: Le cohen descend d’Aaron par les pères. La loi traditionnelle lui interdit d’épouser une divorcée ou une convertie. Il évite aussi les tombes et tout toit abritant un mort, sauf pour ses plus proches parents.
    he: כהן הוא צאצא של אהרן בן אחר בן. ההלכה אוסרת עליו לשאת גרושה או גיורת. הוא גם אינו מתקרב לקברים ואינו שוהה עם מת תחת קורת גג אחת, אלא לקרוביו הקרובים.
  isPracticalRuling: true
  references:
    - Leviticus 21:7
    - Shulchan Arukh, Even HaEzer 6:1
    - Kitzur Shulchan Arukh 202:1
    - Shulchan Arukh, Yoreh De'ah 371:1
    - Mishnah Yevamot 6:5
  positions:
    orthodox:
      en: These restrictions apply in full.
      fr: Ces restrictions s’appliquent pleinement.
      he: האיסורים חלים במלואם.
    conservative:
      en: Rabbis may officiate at a kohen's marriage to a divorcee or convert.
      fr: Un rabbin peut marier un cohen à une divorcée ou à une convertie.
      he: רבנים רשאים להשיא כהן לגרושה או לגיורת.
    reform:
      en: Priestly restrictions are not applied.
      fr: Les restrictions sacerdotales ne sont pas appliquées.
      he: אין נוהגים באיסורי הכהונה.
    reconstructionist:
      en: Priestly restrictions are not applied.
      fr: Les restrictions sacerdotales ne sont pas appliquées.
      he: אין נוהגים באיסורי הכהונה.

- id: mamzer
  title:
    en: Mamzer status
    fr: Le statut de mamzer
    he: ממזרות
  terms:
    en: [mamzer, mamzerut, illegitimate child, born out of wedlock, child of adultery]
    fr: [mamzer, enfant adultérin, né hors mariage, enfant illégitime, mamzerout]
    he: [ממזר, ממזרות, ילד מחוץ לנישואים, פסולי חיתון, ספק ממזר]
  summary:
    en: A mamzer is the child of incest or of a married Jewish woman's adultery with a Jew, not a child of unmarried parents. Such a person is fully Jewish but restricted in whom they may marry. Rabbinic courts work hard to avoid the finding, and nobody should assume that it applies to them.
    fr: Le mamzer est l’enfant d’un inceste ou de l’adultère d’une femme juive mariée avec un Juif, et non l’enfant de parents non mariés. Il est pleinement juif, mais limité dans le choix d’un conjoint. Les tribunaux rabbiniques s’efforcent d’écarter ce statut, et nul ne doit le présumer pour soi.
    he: ממזר הוא מי שנולד מגילוי עריות או מאשת איש וגבר יהודי אחר, ולא ילד להורים לא נשואים. הוא יהודי לכל דבר, אך מוגבל בנישואים. בתי הדין משתדלים מאוד להימנע מקביעה כזו, ואין לאדם להניח שהיא חלה עליו.
  isPracticalRuling: true
  references:
    - Deuteronomy 23:3
    - Mishnah Yevamot 4:13
    - Shulchan Arukh, Even HaEzer 4:13
    - Mishneh Torah, Forbidden Intercourse 15:1
  positions:
    orthodox:
      en: The status still applies.
      fr: Ce statut s’applique toujours.
      he: הדין נוהג גם כיום.
    conservative:
      en: It is treated as inoperative.
      fr: Il est tenu pour inopérant.
      he: הדין אינו מיושם למעשה.
    reform:
      en: The status is not recognized.
      fr: Ce statut n’est pas reconnu.
      he: אין מכירים במעמד זה.
    reconstructionist:
      en: The status is not recognized.
      fr: Ce statut n’est pas reconnu.
      he: אין מכירים במעמד זה.
  rulings:
    - id: mamzerut-2000
      movement: conservative
      title: Mamzerut
      issuer: Rabbi Elie Spitz, Committee on Jewish Law and Standards
      year: 2000
      url: https://dokumen.tips/documents/mamzerut-rabbinical-spitz-mamzerut-mamzer-a-convert-or-a-freed-slave5.html
      summary:
        en: Treats mamzer status as inoperative.
        fr: Tient le statut de mamzer pour inopérant.
        he: רואה בדין הממזרות דין שאינו מיושם.
