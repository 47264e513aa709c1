# Model-written; this content has had no rabbinic review.
- id: circumcision
  title:
    en: Circumcision
    fr: La circoncision
    he: ברית מילה
  terms:
    en: [brit milah, bris, circumcision, eighth day, mohel, sandek, bris on shabbat]
    fr: [brit mila, circoncision, huitième jour, mohel, sandak]
    he: [ברית מילה, יום השמיני, מוהל, סנדק, ברית בשבת]
  summary:
    en: A boy is circumcised by day on the eighth day of his life, even on Shabbat, as the sign of the covenant with Abraham. If he is unwell it waits until he has recovered, and a postponed circumcision is not held on Shabbat. He receives his Hebrew name at the ceremony.
    fr: Un garçon est circoncis de jour, à son huitième jour, même le Chabbat, en signe de l’alliance d’Abraham. S’il est souffrant, on attend sa guérison, et une circoncision reportée n’a pas lieu le Chabbat. Il reçoit son nom hébraïque lors de la cérémonie.
    he: מלים את הבן ביום השמיני לחייו, בשעות היום ואפילו בשבת, כאות הברית עם אברהם. אם אינו בריא ממתינים עד שיחלים, וברית שנדחתה אינה נערכת בשבת. בטקס ניתן לו שמו.
  isPracticalRuling: true
  references:
    - Genesis 17:12
    - Kitzur Shulchan Arukh 163:1
    - Shulchan Arukh, Yoreh De'ah 262:1
    - Shulchan Arukh, Yoreh De'ah 262:2
    - Shulchan Arukh, Yoreh De'ah 266:2

- id: naming-a-baby
  title:
    en: Naming a baby and welcoming a daughter
    fr: Nommer un enfant et accueillir une fille
    he: קריאת שם ושמחת בת
  terms:
    en: [baby naming, hebrew name, simchat bat, zeved habat, name after a relative]
    fr: [nomination, prénom hébraïque, naissance d'une fille, zeved habat, prénom d'un grand-parent]
    he: [קריאת שם, שמחת בת, זבד הבת, בחירת שם, שם על שם קרוב]
  summary:
    en: A boy is named at his circumcision, and a girl at a Torah reading or a welcoming ceremony such as zeved habat or simchat bat. The choice of name is governed by custom rather than law. The codes prescribe blessings of thanks at a birth, and many parents today say Shehecheyanu for a daughter.
    fr: Un garçon est nommé à sa circoncision, une fille lors d’une lecture de la Torah ou d’une cérémonie d’accueil, zeved habat ou simhat bat. Le choix du prénom relève de la coutume, non de la loi. Les codes prévoient des bénédictions à la naissance, et bien des parents disent aujourd’hui Chéhéhéyanou pour une fille.
    he: לבן קוראים שם בברית, ולבת בקריאת התורה או בטקס כמו זבד הבת או שמחת בת. בחירת השם היא עניין של מנהג ולא של הלכה. הפוסקים קבעו ברכות הודיה על לידה, והורים רבים מברכים כיום ״שהחיינו״ על בת.
  isPracticalRuling: false
  references:
    - Shulchan Arukh, Orach Chayim 223:1
    - Genesis 30:20
    - Genesis 30:21
  customs:
    ashkenazi:
      en: Children are named after relatives who have died, not living ones.
      fr: On donne le nom de proches décédés, non de vivants.
      he: קוראים על שם קרובים שנפטרו, ולא על שם החיים.
    sephardi:
      en: Children are often named after living grandparents.
      fr: On donne souvent le nom de grands-parents vivants.
      he: מרבים לקרוא על שם סבים וסבתות בחייהם.

- id: redeeming-the-firstborn
  title:
    en: Redeeming the firstborn
    fr: Le rachat du premier-né
    he: פדיון הבן
  terms:
    en: [pidyon haben, redeem the firstborn, five silver coins, firstborn son, cesarean firstborn]
    fr: [pidyon haben, rachat du premier-né, cinq pièces d'argent, fils aîné, césarienne]
    he: [פדיון הבן, בכור, חמישה סלעים, פטר רחם, פדיון אחרי קיסרי]
  summary:
    en: A mother's firstborn, if a boy, is redeemed from a kohen on his 31st day for five silver coins. There is no redemption after a cesarean birth or if either parent is the child of a kohen or Levite. It is not held on Shabbat, and it is uncommon in Reform communities.
    fr: Le premier-né d’une mère, si c’est un garçon, est racheté à un cohen le 31e jour contre cinq pièces d’argent. Il n’y a pas de rachat après une césarienne, ni si l’un des parents est enfant de cohen ou de lévi. Il n’a pas lieu le Chabbat, et il est rare dans les communautés réformées.
    he: בן בכור לאמו נפדה מכהן ביום ה־31 בחמישה סלעי כסף. אין פדיון אחרי לידה קיסרית, או כשאחד ההורים הוא בן או בת של כהן או לוי. אין פודים בשבת, ובקהילות רפורמיות הטקס אינו נפוץ.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 164:1
    - Shulchan Arukh, Yoreh De'ah 305:1
    - Numbers 18:16
    - Shulchan Arukh, Yoreh De'ah 305:11
    - Shulchan Arukh, Yoreh De'ah 305:18

- id: bar-and-bat-mitzvah
  title:
    en: Bar and bat mitzvah
    fr: Bar-mitsva et bat-mitsva
    he: בר מצווה ובת מצווה
  terms:
    en: [bar mitzvah, bat mitzvah, b'nai mitzvah, coming of age, age thirteen]
    fr: [bar-mitsva, bat-mitsva, majorité religieuse, treize ans, douze ans]
    he: [בר מצווה, בת מצווה, גיל מצוות, ברוך שפטרני, עול מצוות]
  summary:
    en: A boy becomes responsible for the commandments at thirteen and a girl at twelve, by the Hebrew date, with or without a ceremony. It is usually marked by a call to the Torah or a talk, and a festive meal. Many non-Orthodox communities celebrate all children alike at thirteen.
    fr: Un garçon devient responsable des commandements à treize ans et une fille à douze, selon la date hébraïque, avec ou sans cérémonie. On le marque d’ordinaire par une montée à la Torah ou un discours, et un repas de fête. Bien des communautés non orthodoxes célèbrent tous les enfants à treize ans.
    he: בן מתחייב במצוות בגיל שלוש עשרה ובת בגיל שתים עשרה, לפי התאריך העברי, בטקס או בלעדיו. נהוג לציין זאת בעלייה לתורה או בדרשה, ובסעודה. קהילות לא־אורתודוקסיות רבות חוגגות לכל הילדים בגיל שלוש עשרה.
  isPracticalRuling: false
  references:
    - Pirkei Avot 5:21
    - Shulchan Arukh, Orach Chayim 55:9
    - Mishnah Niddah 5:6
    - Shulchan Arukh, Orach Chayim 225:2
    - Kitzur Shulchan Arukh 61:8

- id: educating-children
  title:
    en: Educating children
    fr: L’éducation des enfants
    he: חינוך ילדים
  terms:
    en: [chinuch, teach children, jewish education, parents' duties, what age to start mitzvot]
    fr: [éducation des enfants, hinoukh, éducation juive, devoirs des parents, à quel âge]
    he: [חינוך ילדים, חינוך למצוות, גיל חינוך, ושננתם לבניך, חובות ההורים]
  summary:
    en: Parents teach their children Torah and accustom them to each commandment as they become able to understand it. Teaching should suit the child's own nature, and includes honesty and good character.
    fr: Les parents enseignent la Torah à leurs enfants et les habituent à chaque commandement dès qu’ils peuvent le comprendre. L’éducation s’adapte à la nature de l’enfant et comprend l’honnêteté et les bonnes qualités.
    he: הורים מלמדים את ילדיהם תורה ומרגילים אותם בכל מצווה כשהם מסוגלים להבינה. החינוך צריך להתאים לדרכו של הילד, והוא כולל יושר ומידות טובות.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 165:1
    - Deuteronomy 6:7
    - Proverbs 22:6
    - Shulchan Arukh, Orach Chayim 343:1
    - Mishneh Torah, Torah Study 1:1

- id: who-is-a-jew
  title:
    en: Who is a Jew
    fr: Qui est juif
    he: מיהו יהודי
  terms:
    en: [who is a jew, am i jewish, jewish father, matrilineal, patrilineal descent, jewish mother]
    fr: [qui est juif, suis-je juif, père juif, mère juive, filiation patrilinéaire]
    he: [מיהו יהודי, אב יהודי, אם יהודייה, ייחוס לפי האב, זרע ישראל]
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
    en: [convert to judaism, conversion, become jewish, giyur, beit din, jew by choice]
    fr: [conversion au judaïsme, se convertir, devenir juif, guiyour, beth din]
    he: [גיור, להתגייר, גר צדק, קבלת מצוות, בית דין לגיור]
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

- id: wedding
  title:
    en: The Jewish wedding
    fr: Le mariage juif
    he: החתונה היהודית
  terms:
    en: [jewish wedding, chuppah, ketubah, sheva brachot, break the glass, wedding ring, kiddushin]
    fr: [mariage juif, houppa, ketouba, sept bénédictions, casser le verre]
    he: [חתונה, חופה וקידושין, כתובה, שבע ברכות, שבירת הכוס]
  summary:
    en: Under the chuppah, a ring is given before two witnesses, the ketubah setting out marital obligations is read, and seven blessings are said. A glass is broken in memory of Jerusalem, and festive meals continue for a week. Non-Orthodox ceremonies usually include an exchange of rings and mutual commitments.
    fr: Sous la houppa, on remet un anneau devant deux témoins, on lit la ketouba, qui fixe les obligations conjugales, et l’on dit sept bénédictions. On brise un verre en souvenir de Jérusalem, et les repas de fête durent une semaine. Les cérémonies non orthodoxes comportent en général un échange d’anneaux et des engagements réciproques.
    he: תחת החופה נותנים טבעת בפני שני עדים, קוראים את הכתובה המפרטת את חובות הנישואים ומברכים שבע ברכות. שוברים כוס זכר לירושלים, והסעודות נמשכות שבוע. בטקסים לא־אורתודוקסיים מקובלות החלפת טבעות והתחייבות הדדית.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 147:1
    - Shulchan Arukh, Even HaEzer 27:1
    - Shulchan Arukh, Even HaEzer 62:1
    - Shulchan Arukh, Even HaEzer 66:1
    - Shulchan Arukh, Orach Chayim 560:2

- id: interfaith-marriage
  title:
    en: Interfaith marriage
    fr: Le mariage mixte
    he: נישואי תערובת
  terms:
    en: [intermarriage, interfaith wedding, marry a non-jew, mixed marriage, non-jewish partner]
    fr: [mariage mixte, épouser un non-juif, couple mixte, conjoint non juif, mariage interreligieux]
    he: [נישואי תערובת, נישואים עם לא יהודי, בן זוג לא יהודי, חתונה מעורבת, התבוללות]
  summary:
    en: Classical law forbids marriage between a Jew and a non-Jew and gives it no religious effect. The Jewish partner remains fully Jewish, and marriage to a convert is not intermarriage. Movements differ on officiating, and many congregations welcome interfaith families.
    fr: La loi classique interdit le mariage entre Juif et non-Juif et ne lui donne pas d’effet religieux. Le conjoint juif reste pleinement juif, et épouser un converti n’est pas un mariage mixte. Les courants divergent sur la célébration, et bien des communautés accueillent les familles mixtes.
    he: ההלכה אוסרת נישואים בין יהודי ללא יהודי ואינה מקנה להם תוקף. בן הזוג היהודי נשאר יהודי לכל דבר, ונישואים עם גר אינם נישואי תערובת. הזרמים חלוקים בעריכת הטקס, וקהילות רבות מקבלות משפחות מעורבות בברכה.
  isPracticalRuling: true
  references:
    - Deuteronomy 7:3
    - Mishneh Torah, Forbidden Intercourse 12:1
    - Shulchan Arukh, Even HaEzer 16:1
    - Shulchan Arukh, Even HaEzer 44:8
  positions:
    orthodox:
      en: It is forbidden, and rabbis do not officiate.
      fr: Il est interdit, et les rabbins ne le célèbrent pas.
      he: הנישואים אסורים, ורבנים אינם עורכים אותם.
    conservative:
      en: Couples are welcomed, while a long-standing rule against officiating has been under review.
      fr: Les couples sont accueillis, et l’interdiction ancienne de célébrer fait l’objet d’un réexamen.
      he: הזוגות מתקבלים בקהילה, והאיסור הוותיק על עריכת הטקס עומד לבחינה.
    reform:
      en: Each rabbi decides, and many officiate.
      fr: Chaque rabbin décide, et beaucoup célèbrent.
      he: כל רב ורבה מחליטים בעצמם, ורבים עורכים את הטקס.
    reconstructionist:
      en: Each rabbi decides, and many officiate.
      fr: Chaque rabbin décide, et beaucoup célèbrent.
      he: כל רב ורבה מחליטים בעצמם, ורבים עורכים את הטקס.

- id: same-sex-relationships
  title:
    en: Same-sex relationships and marriage
    fr: Couples et mariage de même sexe
    he: זוגיות ונישואים חד־מיניים
  terms:
    en: [gay marriage, same-sex marriage, homosexuality, lgbt, lesbian, gay rabbi]
    fr: [mariage homosexuel, homosexualité, lgbt, couple de même sexe, lesbienne]
    he: [נישואים חד מיניים, להט״ב, הומוסקסואליות, זוגיות גאה, לסביות]
  summary:
    en: Leviticus forbids intercourse between men, and the classical codes know only marriage between a man and a woman. The movements differ deeply on how these texts apply today. All teach that every person is made in God's image and is owed dignity.
    fr: Le Lévitique interdit les rapports entre hommes, et les codes classiques ne connaissent que le mariage d’un homme et d’une femme. Les courants divergent profondément sur la portée actuelle de ces textes. Tous enseignent que chaque personne est à l’image de Dieu et a droit à la dignité.
    he: ספר ויקרא אוסר משכב זכר, וההלכה הקלאסית מכירה רק בנישואי איש ואישה. הזרמים חלוקים עמוקות בשאלה כיצד חלים מקורות אלה כיום. כולם מלמדים שכל אדם נברא בצלם וראוי לכבוד.
  isPracticalRuling: true
  references:
    - Leviticus 18:22
    - Genesis 1:27
    - Genesis 2:18
    - Leviticus 19:18
  positions:
    orthodox:
      en: The prohibitions stand and such marriages are not performed, while many rabbis urge welcoming gay members.
      fr: Les interdits demeurent et ces mariages ne sont pas célébrés, bien des rabbins appelant à accueillir les fidèles homosexuels.
      he: האיסורים בתוקפם ואין עורכים נישואים כאלה, ורבנים רבים קוראים לקרב להט״בים לקהילה.
    conservative:
      en: Since 2006 an approved opinion permits unions and ordination, alongside opinions that do not.
      fr: Depuis 2006, un avis approuvé permet unions et ordination, à côté d’avis contraires.
      he: מאז 2006 דעה מאושרת מתירה זוגיות והסמכה, לצד דעות האוסרות.
    reform:
      en: Same-sex marriages are celebrated and LGBTQ rabbis are ordained.
      fr: Ces mariages sont célébrés, et des rabbins LGBTQ sont ordonnés.
      he: עורכים נישואים חד־מיניים ומסמיכים רבנים ורבות להט״בים.
    reconstructionist:
      en: Same-sex marriages are celebrated and LGBTQ rabbis are ordained.
      fr: Ces mariages sont célébrés, et des rabbins LGBTQ sont ordonnés.
      he: עורכים נישואים חד־מיניים ומסמיכים רבנים ורבות להט״בים.
  rulings:
    - id: same-gender-officiation-2000
      movement: reform
      title: Resolution on Same-Gender Officiation
      issuer: Central Conference of American Rabbis
      year: 2000
      url: https://www.beliefnet.com/news/2000/04/reform-rabbis-vote-to-allow-same-sex-marriage.aspx
      summary:
        en: Supports each rabbi's choice whether to officiate for same-sex couples.
        fr: Soutient le choix de chaque rabbin de célébrer ou non les unions de même sexe.
        he: תומכת בבחירתו של כל רב אם לערוך טקס לזוג חד־מיני.

- id: divorce
  title:
    en: Divorce and the get
    fr: Le divorce et le guett
    he: גירושין וגט
  terms:
    en: [get, jewish divorce, agunah, remarry, prenup, civil divorce]
    fr: [guett, guet, divorce religieux, agouna, se remarier]
    he: [גט, גירושין, עגונה, מסורבת גט, הסכם קדם נישואין]
  summary:
    en: In traditional law a marriage ends with a get, a document that the husband gives and the wife receives before a rabbinic court. Without it neither may remarry, and a woman denied one is called an agunah. Prenuptial agreements and court sanctions aim to prevent this.
    fr: En droit traditionnel, le mariage prend fin par un guett, acte que le mari remet à la femme devant un tribunal rabbinique. Sans lui, aucun des deux ne peut se remarier, et la femme qui en est privée est dite agouna. Accords prénuptiaux et sanctions visent à l’éviter.
    he: לפי ההלכה הנישואים מסתיימים בגט, שהבעל נותן והאישה מקבלת בפני בית דין. בלעדיו אין השניים רשאים להינשא, ואישה שנמנע ממנה גט נקראת עגונה. הסכמי קדם נישואים וסנקציות נועדו למנוע זאת.
  isPracticalRuling: true
  references:
    - Deuteronomy 24:1
    - Mishneh Torah, Divorce 1:1
    - Mishnah Gittin 9:3
    - Mishneh Torah, Divorce 2:20
  positions:
    orthodox:
      en: A get is required in addition to civil divorce.
      fr: Le guett est exigé en plus du divorce civil.
      he: נדרש גט, ואין די בגירושין אזרחיים.
    conservative:
      en: A get is required, and a ketubah clause commits the couple to a rabbinic court.
      fr: Le guett est exigé, et une clause de la ketouba engage le couple devant un tribunal rabbinique.
      he: נדרש גט, וסעיף בכתובה מחייב את בני הזוג להתדיין בבית דין.
    reform:
      en: Civil divorce is accepted in North America, and a religious ritual is optional.
      fr: Le divorce civil suffit en Amérique du Nord, et le rite religieux est facultatif.
      he: בצפון אמריקה די בגירושין אזרחיים, וטקס דתי הוא רשות.
    reconstructionist:
      en: An egalitarian get is offered, which either spouse may initiate.
      fr: Un guett égalitaire est proposé, à l’initiative de l’un ou l’autre époux.
      he: מוצע גט שוויוני, שכל אחד מבני הזוג יכול ליזום.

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

- id: family-purity
  title:
    en: Niddah and the mikveh
    fr: La nidda et le mikvé
    he: טהרת המשפחה והמקווה
  terms:
    en: [niddah, mikveh, mikvah, family purity, seven clean days, menstruation]
    fr: [nidda, mikvé, pureté familiale, bain rituel, sept jours de pureté, règles]
    he: [נידה, מקווה, טהרת המשפחה, שבעה נקיים, טבילה, הפסק טהרה]
  summary:
    en: In traditional practice a couple refrains from intimacy from the start of menstruation until the woman immerses in a mikveh. She counts seven days after bleeding ends, washes thoroughly and immerses after nightfall. The status is ritual and implies no uncleanliness or fault. Some Conservative rulings shorten the count.
    fr: Dans la pratique traditionnelle, le couple s’abstient d’intimité du début des règles jusqu’à l’immersion de la femme au mikvé. Elle compte sept jours après la fin du saignement, se lave soigneusement et s’immerge à la nuit. Ce statut est rituel et n’implique ni saleté ni faute. Certaines décisions massorti abrègent le compte.
    he: לפי ההלכה בני הזוג פורשים מתחילת הווסת ועד שהאישה טובלת במקווה. היא סופרת שבעה ימים מתום הדימום, רוחצת היטב וטובלת בלילה. זהו מעמד הלכתי, ואין בו לכלוך או אשמה. יש פסיקות קונסרבטיביות המקצרות את הספירה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 153:1
    - Shulchan Arukh, Yoreh De'ah 183:1
    - Shulchan Arukh, Yoreh De'ah 196:1
    - Shulchan Arukh, Yoreh De'ah 197:1
    - Leviticus 18:19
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

- id: having-children
  title:
    en: Having children, contraception and fertility
    fr: Enfants, contraception et fertilité
    he: פרייה ורבייה, מניעת היריון ופוריות
  terms:
    en: [be fruitful and multiply, birth control, contraception, ivf, infertility, adoption]
    fr: [croissez et multipliez, contraception, fiv, infertilité, adoption]
    he: [פרו ורבו, מניעת הריון, טיפולי פוריות, הפריה חוץ גופית, אימוץ]
  summary:
    en: Having children is a mitzvah, classically fulfilled with a son and a daughter. All movements allow contraception to protect health, and differ on other reasons and on methods. Fertility treatment is widely permitted, and raising another's child is highly honored.
    fr: Avoir des enfants est une mitsva, classiquement accomplie avec un fils et une fille. Tous les courants permettent la contraception pour protéger la santé, et divergent sur les autres motifs et les méthodes. Les traitements de fertilité sont largement permis, et élever l’enfant d’autrui est très honoré.
    he: הולדת ילדים היא מצווה, ולפי ההלכה מקיימים אותה בבן ובת. כל הזרמים מתירים מניעת היריון לשמירת הבריאות, וחלוקים בטעמים אחרים ובאמצעים. טיפולי פוריות מותרים לרוב הדעות, וגידול ילד של אחרים נחשב מעלה גדולה.
  isPracticalRuling: true
  references:
    - Genesis 1:28
    - Mishnah Yevamot 6:6
    - Shulchan Arukh, Even HaEzer 1:5
    - Kitzur Shulchan Arukh 145:1
    - Shulchan Arukh, Even HaEzer 5:12

- id: abortion
  title:
    en: Abortion
    fr: L’avortement
    he: הפסקת היריון
  terms:
    en: [abortion, terminate a pregnancy, fetus, mother's life, when does life begin]
    fr: [avortement, ivg, interruption de grossesse, fœtus, vie de la mère]
    he: [הפלה, הפסקת הריון, עובר, חיי האם, סכנה לאם]
  summary:
    en: Jewish law values the fetus as potential life, but the mother's life comes first until birth. Every movement permits, and even requires, abortion when her life is in danger. Beyond that, views differ and cases are decided individually, with medical advice.
    fr: La loi juive voit dans le fœtus une vie en puissance, mais celle de la mère prime jusqu’à la naissance. Tous les courants permettent, voire exigent, l’avortement si sa vie est en danger. Au-delà, les avis divergent et l’on décide au cas par cas, avec un avis médical.
    he: ההלכה רואה בעובר חיים בהתהוות, אך עד הלידה חיי האם קודמים. כל הזרמים מתירים ואף מחייבים הפסקת היריון כשחייה בסכנה. מעבר לכך הדעות חלוקות, וכל מקרה נדון לגופו ובייעוץ רפואי.
  isPracticalRuling: true
  references:
    - Mishnah Oholot 7:6
    - Mishneh Torah, Murderer and the Preservation of Life 1:9
    - Exodus 21:22
  positions:
    orthodox:
      en: Some allow it only for danger to life, and others also for grave physical or mental harm.
      fr: Certains ne le permettent qu’en cas de danger de mort, d’autres aussi pour un grave dommage physique ou psychique.
      he: יש המתירים רק בסכנת חיים, ויש המתירים גם בפגיעה גופנית או נפשית קשה.
    conservative:
      en: It is permitted to prevent severe physical or psychological harm.
      fr: Il est permis pour éviter un grave dommage physique ou psychologique.
      he: מותר כדי למנוע נזק גופני או נפשי חמור.
    reform:
      en: The decision belongs to the pregnant woman.
      fr: La décision revient à la femme enceinte.
      he: ההחלטה נתונה בידי האישה ההרה.
    reconstructionist:
      en: The decision belongs to the pregnant woman.
      fr: La décision revient à la femme enceinte.
      he: ההחלטה נתונה בידי האישה ההרה.
  rulings:
    - id: abortion-resolution-1975
      movement: reform
      title: Abortion
      issuer: Central Conference of American Rabbis
      year: 1975
      url: https://www.ccarnet.org/ccar-resolutions/abortion-1975/
      summary:
        en: Leaves the decision to the woman or her family.
        fr: Laisse la décision à la femme ou à sa famille.
        he: מותירה את ההחלטה לאישה או למשפחתה.

- id: modesty
  title:
    en: Modesty, hair covering and seclusion
    fr: Pudeur, cheveux couverts et isolement
    he: צניעות, כיסוי ראש וייחוד
  terms:
    en: [tzniut, modest dress, cover hair, sheitel, yichud, shomer negiah]
    fr: [tsniout, pudeur, se couvrir les cheveux, perruque, yihoud]
    he: [צניעות, כיסוי ראש לאישה, פאה נוכרית, ייחוד, שמירת נגיעה]
  summary:
    en: Modesty in dress and conduct is asked of men and women alike. The codes have married women cover their hair in public, and restrict seclusion and affectionate touch between men and women who are not spouses or close family. Standards vary widely among communities.
    fr: La pudeur dans la tenue et la conduite est demandée aux hommes comme aux femmes. Les codes prescrivent aux femmes mariées de se couvrir les cheveux en public, et limitent isolement et contact affectueux entre hommes et femmes, hors époux et proches. Les normes varient beaucoup selon les communautés.
    he: צניעות בלבוש ובהתנהגות נדרשת מגברים ומנשים כאחד. לפי הפוסקים אישה נשואה מכסה את ראשה בציבור, וייחוד ומגע של חיבה אסורים בין גבר לאישה שאינם בני זוג או קרובים. אמות המידה שונות מאוד מקהילה לקהילה.
  isPracticalRuling: true
  references:
    - Micah 6:8
    - Shulchan Arukh, Even HaEzer 21:2
    - Kitzur Shulchan Arukh 152:1
    - Shulchan Arukh, Orach Chayim 75:2
    - Mishnah Ketubot 7:6
  positions:
    orthodox:
      en: These rules are binding, in forms that vary by community.
      fr: Ces règles s’imposent, sous des formes variables selon les communautés.
      he: הלכות אלה מחייבות, וצורתן משתנה לפי הקהילה.
    conservative:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.
    reform:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.
    reconstructionist:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.

- id: tattoos
  title:
    en: Tattoos
    fr: Les tatouages
    he: קעקועים
  terms:
    en: [tattoo, tattoos and burial, piercing, permanent makeup, jewish cemetery tattoo]
    fr: [tatouage, tatoué et enterrement, piercing, maquillage permanent, se faire tatouer]
    he: [קעקוע, כתובת קעקע, קבורה עם קעקוע, פירסינג, איפור קבוע]
  summary:
    en: The Torah forbids making a permanent tattoo, and non-Orthodox Jews differ on how to apply this today. A tattoo does not bar anyone from Jewish burial or synagogue life, and need not be removed. Ear piercing is not included in the prohibition.
    fr: La Torah interdit le tatouage permanent, et les Juifs non orthodoxes divergent sur sa portée actuelle. Un tatouage n’exclut ni d’un enterrement juif ni de la synagogue, et il n’est pas obligatoire de l’enlever. Le perçage des oreilles n’est pas visé.
    he: התורה אוסרת כתובת קעקע, ובזרמים הלא־אורתודוקסיים חלוקים ביישום האיסור כיום. קעקוע אינו מונע קבורה יהודית או השתתפות בבית הכנסת, ואין חובה להסירו. ניקוב אוזניים אינו בכלל האיסור.
  isPracticalRuling: true
  references:
    - Leviticus 19:28
    - Kitzur Shulchan Arukh 169:1
    - Shulchan Arukh, Yoreh De'ah 180:1
    - Mishnah Makkot 3:6
    - Mishneh Torah, Foreign Worship and Customs of the Nations 12:11

- id: shaving-and-sidelocks
  title:
    en: Shaving and sidelocks
    fr: Rasage et papillotes
    he: גילוח ופאות
  terms:
    en: [shaving, beard, razor, payot, peyos, electric shaver]
    fr: [se raser, barbe, rasoir, péot, papillotes]
    he: [גילוח, זקן, תער, פאות, מכונת גילוח]
  summary:
    en: The Torah forbids men to remove the hair at the temples or destroy the corners of the beard. The beard prohibition is understood to mean a razor, so scissors are allowed, and many allow electric shavers. Long sidelocks and full beards are the custom of some communities.
    fr: 'La Torah interdit aux hommes de raser les tempes et de détruire les coins de la barbe. Pour la barbe, l’interdit vise la lame : les ciseaux sont permis, et beaucoup permettent le rasoir électrique. Longues papillotes et barbe entière sont l’usage de certaines communautés.'
    he: התורה אוסרת על גברים להקיף את פאת הראש ולהשחית את פאת הזקן. איסור הזקן הוא בתער, ולכן מספריים מותרים, ורבים מתירים מכונת גילוח. פאות ארוכות וזקן מלא הם מנהגן של קהילות מסוימות.
  isPracticalRuling: true
  references:
    - Leviticus 19:27
    - Kitzur Shulchan Arukh 170:1
    - Shulchan Arukh, Yoreh De'ah 181:10
    - Kitzur Shulchan Arukh 170:2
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

- id: shatnez
  title:
    en: Wool and linen
    fr: Laine et lin
    he: שעטנז
  terms:
    en: [shatnez, shaatnez, wool and linen, mixed fabrics, check a suit]
    fr: [chaatnez, chatnez, laine et lin, tissus mélangés, vérifier un costume]
    he: [שעטנז, צמר ופשתים, כלאי בגדים, בדיקת שעטנז, חליפה]
  summary:
    en: The Torah forbids wearing a garment that joins sheep's wool with linen. Other blends are allowed. Linen can be hidden in the padding of suits and coats, so these are often checked by a specialist.
    fr: La Torah interdit de porter un vêtement unissant laine de mouton et lin. Les autres mélanges sont permis. Du lin pouvant se cacher dans l’entoilage des costumes et manteaux, on les fait souvent vérifier.
    he: התורה אוסרת ללבוש בגד שמחוברים בו צמר כבשים ופשתן. תערובות אחרות מותרות. פשתן עלול להסתתר בריפוד של חליפות ומעילים, ולכן נהוג למסור אותם לבדיקה.
  isPracticalRuling: true
  references:
    - Deuteronomy 22:11
    - Kitzur Shulchan Arukh 176:1
    - Shulchan Arukh, Yoreh De'ah 298:1
    - Mishnah Kilayim 9:1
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

- id: marriage-duties
  title:
    en: Married life
    fr: La vie conjugale
    he: חיי הנישואים
  terms:
    en: [shalom bayit, husband's obligations, marital intimacy, peace in the home, domestic abuse]
    fr: [chalom bayit, devoirs du mari, intimité conjugale, paix du foyer, violences conjugales]
    he: [שלום בית, חובות הבעל, מצוות עונה, כבוד בין בני זוג, אלימות במשפחה]
  summary:
    en: 'Spouses owe each other love and respect, and the Torah obliges a husband to provide food, clothing and intimacy. Intimacy requires consent, and striking a spouse is a sin. Peace in the home is never a reason to remain in danger: seek help at once.'
    fr: 'Les époux se doivent amour et respect, et la Torah oblige le mari à la nourriture, au vêtement et à l’intimité. Celle-ci exige le consentement, et frapper son conjoint est une faute. La paix du foyer ne justifie jamais de rester en danger : demandez de l’aide sans attendre.'
    he: 'בני זוג חייבים זה לזה אהבה וכבוד, והתורה מחייבת את הבעל בשאר, כסות ועונה. אישות טעונה הסכמה, והכאת בן או בת זוג היא עבירה. שלום בית לעולם אינו סיבה להישאר בסכנה: יש לפנות לעזרה מיד.'
  isPracticalRuling: true
  references:
    - Mishneh Torah, Marriage 15:19
    - Exodus 21:10
    - Mishneh Torah, Marriage 15:17
    - Shulchan Arukh, Even HaEzer 154:3
