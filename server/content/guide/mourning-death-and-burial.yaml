# Model-written; this content has had no rabbinic review.
- id: end-of-life
  title:
    en: The end of life
    fr: La fin de vie
    he: סוף החיים
  terms:
    en: [end of life, dying, deathbed, vidui, euthanasia, life support, hospice, assisted suicide, palliative care, terminal illness, intensive care, sedation, feeding tube, do not resuscitate, DNR, ventilator]
    fr: [fin de vie, agonie, vidouï, euthanasie, soins palliatifs, suicide assisté, soins intensifs, sédation, débrancher, acharnement thérapeutique, respirateur]
    he: [סוף החיים, גוסס, וידוי שכיב מרע, המתת חסד, הארכת חיים, טיפול פליאטיבי, חולה סופני, טיפול נמרץ, לנתק ממכונות, מכונת הנשמה]
  summary:
    en: A dying person is alive in every respect, is not left alone, and may be helped to say the confession and the Shema. The codes forbid hastening death but allow removing what merely delays it. Relieving pain is a duty, and decisions about treatment are made case by case with doctors and family.
    fr: 'Le mourant est un vivant à tous égards : on ne le laisse pas seul et on peut l’aider à dire la confession et le Chema. Les codes interdisent de hâter la mort, mais permettent d’ôter ce qui ne fait que la retarder. Soulager la douleur est un devoir, et les décisions de soins se prennent au cas par cas avec médecins et famille.'
    he: הגוסס הוא כחי לכל דבר, אין מניחים אותו לבדו, ואפשר לסייע לו לומר וידוי ושמע. ההלכה אוסרת לקרב את המוות, אך מתירה להסיר דבר שרק מעכב אותו. חובה להקל על הכאב, והחלטות טיפוליות מתקבלות בכל מקרה לגופו עם הרופאים והמשפחה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 339:1
    - Kitzur Shulchan Arukh 194:1
    - Shulchan Arukh, Yoreh De'ah 338:1
    - Shulchan Arukh, Yoreh De'ah 339:4
    - Kitzur Shulchan Arukh 193:13

- id: before-the-funeral
  title:
    en: Between death and burial
    fr: Entre le décès et l’enterrement
    he: בין הפטירה לקבורה
  terms:
    en: [someone died, onen, keriah, tear clothing, baruch dayan haemet, who is a mourner, father died, mother died, parent died]
    fr: [décès d'un proche, onen, keria, déchirer le vêtement, baroukh dayan haémet, vient de mourir, est décédé]
    he: [אונן, אנינות, קריעה, ברוך דיין האמת, על מי מתאבלים, אבא נפטר, אמא נפטרה]
  summary:
    en: One mourns a parent, spouse, sibling or child. Until the burial the mourner is free of prayers and blessings in order to attend to the dead. Mourners tear a garment, or in many non-Orthodox communities a ribbon, and say "barukh dayan ha'emet". A synagogue or burial society will guide the arrangements.
    fr: On porte le deuil d’un parent, d’un conjoint, d’un frère, d’une sœur ou d’un enfant. Jusqu’à l’enterrement, l’endeuillé est dispensé des prières et bénédictions pour s’occuper du défunt. Il déchire un vêtement, ou un ruban dans bien des communautés non orthodoxes, et dit « baroukh dayan haémet ». La synagogue ou la hevra kadicha guide les démarches.
    he: מתאבלים על הורה, בן זוג, אח, אחות או ילד. עד הקבורה האונן פטור מתפילות ומברכות כדי לעסוק בצורכי המת. האבלים קורעים בגד, ובקהילות לא־אורתודוקסיות רבות סרט, ומברכים ״דיין האמת״. בית הכנסת או החברה קדישא ידריכו בסידורים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 196:1
    - Shulchan Arukh, Yoreh De'ah 341:1
    - Kitzur Shulchan Arukh 195:1
    - Shulchan Arukh, Yoreh De'ah 340:1
    - Kitzur Shulchan Arukh 203:1

- id: burial
  title:
    en: The funeral and burial
    fr: Les obsèques et l’inhumation
    he: הלוויה וקבורה
  terms:
    en: [jewish funeral, burial, taharah, chevra kadisha, shrouds, eulogy, how soon to bury, delay a funeral]
    fr: [enterrement juif, inhumation, toilette mortuaire, hevra kadicha, linceul, retarder l’enterrement]
    he: [הלוויה, קבורה, טהרה, חברה קדישא, תכריכים, הספד, לדחות הלוויה]
  summary:
    en: The body is watched over, washed and dressed in plain white shrouds, the same for rich and poor. Burial is in the earth and as soon as possible, though it may wait for the honor of the dead, as for relatives to arrive. Escorting the dead and giving a truthful eulogy are acts of kindness.
    fr: Le corps est veillé, lavé et vêtu d’un simple linceul blanc, le même pour riches et pauvres. On inhume en terre et au plus vite, sauf délai en l’honneur du défunt, par exemple pour attendre des proches. Accompagner le mort et en faire un éloge sincère sont des actes de bonté.
    he: שומרים על הנפטר, מטהרים אותו ומלבישים אותו תכריכים לבנים ופשוטים, עשיר כעני. קוברים באדמה ובהקדם, אך מותר להשהות לכבודו, למשל עד בוא הקרובים. לוויית המת והספד של אמת הם גמילות חסד.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 357:1
    - Kitzur Shulchan Arukh 197:1
    - Kitzur Shulchan Arukh 199:1
    - Mishneh Torah, Mourning 4:1
    - Shulchan Arukh, Yoreh De'ah 344:1

- id: cremation
  title:
    en: Cremation
    fr: La crémation
    he: שריפת גופה
  terms:
    en: [cremation, cremated, ashes, urn, green burial]
    fr: [crémation, incinération, cendres, urne, se faire incinérer]
    he: [שריפת גופה, קרמציה, אפר הנפטר, שריפת המת, חובת קבורה]
  summary:
    en: Jewish tradition requires returning the body to the earth, even if the person asked otherwise. Movements differ on whether a rabbi officiates after cremation and on burying the ashes.
    fr: La tradition juive demande de rendre le corps à la terre, même si le défunt a souhaité autre chose. Les courants divergent sur la présence d’un rabbin après une crémation et sur l’inhumation des cendres.
    he: המסורת מחייבת להשיב את הגוף לאדמה, גם אם הנפטר ביקש אחרת. הזרמים חלוקים אם רב עורך טקס לאחר שריפה ואם קוברים את האפר.
  isPracticalRuling: true
  references:
    - Deuteronomy 21:23
    - Shulchan Arukh, Yoreh De'ah 362:1
    - Mishneh Torah, Mourning 12:1
    - Genesis 3:19
    - Kitzur Shulchan Arukh 199:1
  positions:
    orthodox:
      en: Cremation is forbidden, even at the deceased's request.
      fr: La crémation est interdite, même à la demande du défunt.
      he: השריפה אסורה, גם לבקשת הנפטר.
    conservative:
      en: Earth burial is the norm, though rabbis support families who choose otherwise.
      fr: L’inhumation est la norme, mais les rabbins accompagnent les familles qui choisissent autrement.
      he: קבורה באדמה היא הנורמה, אך רבנים מלווים משפחות שבחרו אחרת.
    reform:
      en: Burial is encouraged, and rabbis do officiate after cremation.
      fr: L’inhumation est encouragée, et les rabbins officient aussi après une crémation.
      he: מעודדים קבורה, ורבנים עורכים טקס גם לאחר שריפה.
    reconstructionist:
      en: Burial is customary, and the family's choice is respected.
      fr: L’inhumation est d’usage, et le choix de la famille est respecté.
      he: מקובל לקבור, ומכבדים את בחירת המשפחה.
  rulings:
    - id: alternative-kevura-methods-2017
      movement: conservative
      title: Alternative Kevura Methods
      issuer: Rabbi Jeremy Kalmanofsky, Committee on Jewish Law and Standards
      year: 2017
      url: https://docslib.org/doc/1042232/alternative-kevura-methods-jeremy-kalmanofsky
      summary:
        en: Holds burial in the earth to be the norm.
        fr: Tient l’inhumation en terre pour la norme.
        he: קובעת שקבורה באדמה היא הנורמה.

- id: organ-donation
  title:
    en: Organ donation and autopsy
    fr: Don d’organes et autopsie
    he: תרומת איברים ונתיחה
  terms:
    en: [organ donation, donate a kidney, brain death, autopsy, transplant, organ donor, donor card]
    fr: [don d'organes, don de rein, mort cérébrale, autopsie, greffe, carte de donneur]
    he: [תרומת איברים, תרומת כליה, מוות מוחי, נתיחה, השתלה, כרטיס אדי]
  summary:
    en: The dead may not be disfigured or used for benefit, but saving a life overrides this. All movements therefore support life-saving donation in principle, though Orthodox authorities disagree on whether brain death is death. Autopsy is traditionally avoided unless the law requires it or it may save others.
    fr: On ne peut ni mutiler un mort ni en tirer profit, mais sauver une vie prime. Tous les courants soutiennent donc en principe le don qui sauve, les autorités orthodoxes divergeant sur la mort cérébrale. L’autopsie est traditionnellement évitée, sauf obligation légale ou si elle peut sauver d’autres vies.
    he: אסור לנוול את המת וליהנות ממנו, אך פיקוח נפש דוחה זאת. לכן כל הזרמים תומכים עקרונית בתרומה מצילת חיים, אף שפוסקים אורתודוקסים חלוקים אם מוות מוחי הוא מוות. מנתיחה נמנעים, אלא אם החוק מחייב או שהיא עשויה להציל אחרים.
  isPracticalRuling: true
  references:
    - Leviticus 19:16
    - Mishnah Sanhedrin 4:5
    - Mishneh Torah, Foundations of the Torah 5:6
    - Mishneh Torah, Mourning 14:21

- id: pregnancy-and-infant-loss
  title:
    en: Miscarriage and the loss of a newborn
    fr: Fausse couche et perte d’un nouveau-né
    he: אובדן היריון ופטירת תינוק
  terms:
    en: [miscarriage, stillbirth, infant death, mourn a baby, pregnancy loss]
    fr: [fausse couche, enfant mort-né, décès d'un nourrisson, deuil périnatal, perte d'un bébé]
    he: [אובדן הריון, לידה שקטה, פטירת תינוק, אבלות על תינוק, הפלה טבעית]
  summary:
    en: The classical codes do not require formal mourning for a baby who died within thirty days of birth. That exemption does not deny the grief. Rabbis of every movement can help with burial, naming and prayer, and many non-Orthodox communities offer mourning rites to parents who want them.
    fr: Les codes classiques n’imposent pas de deuil formel pour un bébé mort dans ses trente premiers jours. Cette dispense ne nie pas le chagrin. Les rabbins de tous les courants peuvent aider pour l’inhumation, le nom et la prière, et bien des communautés non orthodoxes proposent des rites aux parents qui le souhaitent.
    he: ההלכה אינה מחייבת דיני אבלות על תינוק שנפטר בתוך שלושים יום ללידתו. אין בפטור זה הכחשה של הכאב. רבנים מכל הזרמים יכולים לסייע בקבורה, במתן שם ובתפילה, וקהילות לא־אורתודוקסיות רבות מציעות טקסי אבל להורים הרוצים בכך.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 374:8
    - Mishneh Torah, Mourning 1:6
    - Shulchan Arukh, Yoreh De'ah 263:5
    - Kitzur Shulchan Arukh 203:3
