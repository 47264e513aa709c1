# Model-written; this content has had no rabbinic review.
- id: two-adars
  title:
    en: Leap years and the two Adars
    fr: Années embolismiques et les deux Adar
    he: שנה מעוברת ושני אדרים
  terms:
    en: [two adars, leap year, adar I, adar II, adar sheni, purim katan, birthday in adar]
    fr: [deux adar, année embolismique, adar 2, adar cheni, treizième mois, année bissextile]
    he: [שנה מעוברת, אדר א, אדר ב, אדר שני, פורים קטן, עיבור השנה]
  summary:
    en: Twelve lunar months are about eleven days shorter than the solar year, so a second Adar is added in seven of every nineteen years to keep Passover in spring. Purim then falls in Adar II, and the 14th of Adar I is Purim Katan. A child born in Adar of an ordinary year comes of age in Adar II of a leap year.
    fr: 'Douze mois lunaires comptent environ onze jours de moins que l’année solaire : on ajoute un second Adar sept fois en dix-neuf ans pour garder Pessah au printemps. Pourim tombe alors en Adar II, et le 14 Adar I est Pourim Katan. L’enfant né en Adar d’une année ordinaire atteint sa majorité religieuse en Adar II.'
    he: שנים עשר חודשי לבנה קצרים משנת החמה בכאחד עשר יום, ולכן מוסיפים אדר שני שבע פעמים בתשע עשרה שנה, כדי שפסח יחול באביב. פורים חל אז באדר ב׳, וי״ד באדר א׳ הוא פורים קטן. הנולד באדר בשנה פשוטה מגיע למצוות בשנה מעוברת באדר ב׳.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sanctification of the New Month 4:1
    - Mishnah Megillah 1:4
    - Mishneh Torah, Sanctification of the New Month 6:11
    - Shulchan Arukh, Orach Chayim 55:10
    - Shulchan Arukh, Orach Chayim 568:7
  customs:
    ashkenazi:
      en: A yahrzeit from Adar of an ordinary year is usually kept in Adar I, and by some in both.
      fr: L’anniversaire d’un décès survenu en Adar d’une année ordinaire est marqué en Adar I, parfois dans les deux.
      he: יום השנה למי שנפטר באדר בשנה פשוטה מצוין לרוב באדר א׳, ויש המציינים בשניהם.
    sephardi:
      en: A yahrzeit from Adar of an ordinary year is kept in Adar II.
      fr: L’anniversaire d’un décès survenu en Adar d’une année ordinaire est marqué en Adar II.
      he: יום השנה למי שנפטר באדר בשנה פשוטה מצוין באדר ב׳.

- id: jewish-calendar
  title:
    en: The Hebrew calendar
    fr: Le calendrier hébraïque
    he: הלוח העברי
  terms:
    en: [hebrew calendar, jewish months, lunar calendar, why holidays move, day starts at night, molad]
    fr: [calendrier hébraïque, mois juifs, calendrier lunaire, dates des fêtes, molad]
    he: [הלוח העברי, חודשי השנה, מולד, קידוש החודש, חודש מלא וחסר]
  summary:
    en: Months follow the moon and have 29 or 30 days, while leap months keep the years in step with the sun. A day begins in the evening. Months are counted from Nisan, but the year number changes in Tishrei. New months were once declared from witnesses' testimony and are now calculated.
    fr: Les mois suivent la lune et comptent 29 ou 30 jours, et un mois intercalaire accorde les années au soleil. Le jour commence le soir. On compte les mois à partir de Nissan, mais l’année change en Tichri. Jadis proclamé sur témoignage, le nouveau mois est aujourd’hui calculé.
    he: החודשים הולכים אחר הלבנה ואורכם 29 או 30 יום, ועיבור השנה מתאים אותם לשנת החמה. היממה מתחילה בערב. החודשים נמנים מניסן, והשנים מתשרי. בעבר קידשו את החודש על פי עדים, וכיום על פי החשבון.
  isPracticalRuling: false
  references:
    - Mishneh Torah, Sanctification of the New Month 1:1
    - Exodus 12:2
    - Mishnah Rosh Hashanah 1:1
    - Mishneh Torah, Sanctification of the New Month 5:2
    - Shulchan Arukh, Orach Chayim 428:1

- id: rosh-chodesh
  title:
    en: Rosh Chodesh and blessing the moon
    fr: Roch Hodech et la bénédiction de la lune
    he: ראש חודש וברכת הלבנה
  terms:
    en: [rosh chodesh, rosh hodesh, new moon, kiddush levanah, new month]
    fr: [roch hodech, néoménie, nouvelle lune, birkat halevana, nouveau mois]
    he: [ראש חודש, ברכת הלבנה, קידוש לבנה, מוסף ראש חודש, מלאכה בראש חודש]
  summary:
    en: Each month opens with one or two days of Rosh Chodesh, marked by Ya'aleh Veyavo, half Hallel, a Torah reading and Musaf. Work is allowed, fasting is not, and women have long kept it as a special day. The moon is blessed at night while it is waxing.
    fr: Chaque mois s’ouvre par un ou deux jours de Roch Hodech, avec Yaalé Veyavo, le demi-Hallel, la lecture de la Torah et Moussaf. On peut travailler mais non jeûner, et les femmes en ont fait de longue date leur fête. On bénit la lune de nuit, pendant sa croissance.
    he: כל חודש נפתח ביום או יומיים של ראש חודש, ובהם ״יעלה ויבוא״, חצי הלל, קריאת התורה ומוסף. מותר לעבוד ואסור להתענות, ונשים נהגו בו מקדם כיום מיוחד. על הלבנה מברכים בלילה, כל עוד היא מתמלאת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 97:3
    - Shulchan Arukh, Orach Chayim 417:1
    - Shulchan Arukh, Orach Chayim 422:2
    - Shulchan Arukh, Orach Chayim 426:1
    - Kitzur Shulchan Arukh 97:7

- id: tu-bishvat
  title:
    en: Tu BiShvat
    fr: Tou Bichvat
    he: ט״ו בשבט
  terms:
    en: [tu bishvat, tu b'shevat, new year of the trees, fifteenth of shevat, seven species]
    fr: [tou bichvat, nouvel an des arbres, 15 chevat, sept espèces, seder des fruits]
    he: [טו בשבט, ראש השנה לאילנות, חג האילנות, שבעת המינים, נטיעות]
  summary:
    en: The 15th of Shevat is the new year for trees, which dates fruit for tithes. It is customary to eat fruit, especially that of the Land of Israel. A kabbalistic seder and tree planting are later customs, and work is allowed.
    fr: Le 15 Chevat est le nouvel an des arbres, qui date les fruits pour les dîmes. On a coutume de manger des fruits, surtout ceux de la terre d’Israël. Le seder kabbalistique et les plantations sont des usages plus récents, et le travail est permis.
    he: ט״ו בשבט הוא ראש השנה לאילנות, הקובע את שנת הפרי למעשרות. נהוג לאכול בו פירות, ובפרט מפירות הארץ. סדר ט״ו בשבט והנטיעות הם מנהגים מאוחרים, והמלאכה מותרת.
  isPracticalRuling: false
  references:
    - Mishnah Rosh Hashanah 1:1
    - Shulchan Arukh, Orach Chayim 131:6
    - Deuteronomy 8:8
    - Kitzur Shulchan Arukh 139:26

- id: modern-commemorations
  title:
    en: Yom HaShoah, Yom HaZikaron and Yom HaAtzmaut
    fr: Yom Hachoah, Yom Hazikaron et Yom Haatsmaout
    he: יום השואה, יום הזיכרון ויום העצמאות
  terms:
    en: [yom hashoah, yom hazikaron, yom haatzmaut, israel independence day, yom yerushalayim, holocaust remembrance]
    fr: [yom hachoah, yom hazikaron, yom haatsmaout, indépendance d'israël, jour de jérusalem]
    he: [יום השואה, יום הזיכרון, יום העצמאות, יום ירושלים, הלל ביום העצמאות]
  summary:
    en: These modern days recall the Holocaust (27 Nisan), Israel's fallen (4 Iyar) and its independence (5 Iyar), with shifts to avoid Shabbat. The classical sources predate them and offer only precedents for remembrance and thanksgiving. Religious Zionist and non-Orthodox communities add prayers, often Hallel on Independence Day, while most Haredi communities do not.
    fr: Ces journées modernes rappellent la Shoah (27 Nissan), les soldats tombés (4 Iyar) et l’indépendance d’Israël (5 Iyar), avec des décalages pour éviter le Chabbat. Les sources classiques n’offrent que des précédents de mémoire et de gratitude. Les communautés sionistes religieuses et non orthodoxes ajoutent des prières, souvent le Hallel pour l’indépendance, contrairement à la plupart des harédim.
    he: ימים אלה מציינים את השואה (כ״ז בניסן), את חללי ישראל (ד׳ באייר) ואת העצמאות (ה׳ באייר), ומוזזים כדי להרחיקם משבת. המקורות הקלאסיים קדמו להם, ויש בהם רק תקדימים לזיכרון ולהודיה. קהילות ציוניות־דתיות ולא־אורתודוקסיות מוסיפות תפילות, ורבות אומרות הלל ביום העצמאות, ואילו רוב החרדים אינם נוהגים כך.
  isPracticalRuling: false
  references:
    - Esther 9:28
    - Psalms 118:24
    - Deuteronomy 25:17

- id: special-sabbaths
  title:
    en: Special Sabbaths
    fr: Les Chabbats particuliers
    he: שבתות מיוחדות
  terms:
    en: [shabbat zachor, four parshiyot, shabbat hagadol, shabbat shuvah, shekalim, parah]
    fr: [chabbat zakhor, quatre parachiot, chabbat hagadol, chabbat chouva, chekalim]
    he: [שבת זכור, ארבע פרשיות, שבת הגדול, שבת שובה, שקלים, פרשת פרה]
  summary:
    en: 'Four extra readings lead up to Purim and Passover: Shekalim, Zakhor, Parah and HaChodesh. Zakhor, on the Shabbat before Purim, fulfills the command to remember Amalek. The Shabbat before Passover is Shabbat HaGadol, and the one before Yom Kippur is Shabbat Shuvah.'
    fr: 'Quatre lectures supplémentaires mènent à Pourim et à Pessah : Chekalim, Zakhor, Para et Hahodech. Zakhor, le Chabbat avant Pourim, accomplit l’ordre de se souvenir d’Amalek. Celui qui précède Pessah est Chabbat Hagadol, et celui qui précède Kippour, Chabbat Chouva.'
    he: 'ארבע פרשיות נקראות לקראת פורים ופסח: שקלים, זכור, פרה והחודש. בפרשת זכור, בשבת שלפני פורים, מקיימים את מצוות זכירת עמלק. השבת שלפני פסח היא שבת הגדול, וזו שלפני יום הכיפורים היא שבת שובה.'
  isPracticalRuling: false
  references:
    - Kitzur Shulchan Arukh 140:1
    - Mishnah Megillah 3:4
    - Shulchan Arukh, Orach Chayim 685:2
    - Shulchan Arukh, Orach Chayim 430:1

- id: tu-beav
  title:
    en: Tu B'Av
    fr: Tou Beav
    he: ט״ו באב
  terms:
    en: [tu b'av, tu beav, fifteenth of av, jewish day of love, dancing in the vineyards]
    fr: [tou beav, 15 av, fête de l'amour, danse dans les vignes, tou béav]
    he: [טו באב, חג האהבה, חמישה עשר באב, מחולות בכרמים, בנות ירושלים]
  summary:
    en: The Mishnah calls the 15th of Av one of Israel's happiest days, when young women danced in the vineyards in borrowed white dresses. Today it is a minor festive day, popular for weddings, on which Tachanun is omitted.
    fr: 'La Michna compte le 15 Av parmi les jours les plus joyeux d’Israël : les jeunes filles dansaient dans les vignes en robes blanches empruntées. C’est aujourd’hui une petite fête, prisée pour les mariages, où l’on omet les supplications.'
    he: המשנה מונה את ט״ו באב בין הימים הטובים ביותר לישראל, שבו יצאו הבנות לחול בכרמים בבגדי לבן שאולים. כיום הוא יום שמחה שמרבים בו בחתונות ואין אומרים בו תחנון.
  isPracticalRuling: false
  references:
    - Mishnah Ta'anit 4:8
    - Shulchan Arukh, Orach Chayim 131:6
