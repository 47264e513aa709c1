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

- id: having-children
  title:
    en: Having children, contraception and fertility
    fr: Enfants, contraception et fertilité
    he: פרייה ורבייה, מניעת היריון ופוריות
  terms:
    en: [be fruitful and multiply, birth control, contraception, ivf, infertility, adoption, birth control pill, surrogacy, egg donation]
    fr: [croissez et multipliez, contraception, fiv, infertilité, adoption, pilule, pma, gpa, don d’ovocytes]
    he: [פרו ורבו, מניעת הריון, טיפולי פוריות, הפריה חוץ גופית, אימוץ, גלולות, פונדקאות, תרומת ביצית]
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
    en: [abortion, terminate a pregnancy, fetus, mother's life, when does life begin, end a pregnancy, genetic disease]
    fr: [avortement, ivg, interruption de grossesse, fœtus, vie de la mère, interrompre une grossesse]
    he: [הפלה, הפסקת הריון, עובר, חיי האם, סכנה לאם, סיום הריון]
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
