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

- id: second-festival-day
  title:
    en: The second festival day
    fr: Le deuxième jour de fête
    he: יום טוב שני של גלויות
  terms:
    en: [second day yom tov, two days in the diaspora, yom tov sheni, visiting israel, eighth day of passover]
    fr: [deuxième jour de fête, yom tov chéni, diaspora, touriste en israël, huitième jour de pessah]
    he: [יום טוב שני, יום טוב שני של גלויות, יומיים בחו״ל, בן חוץ לארץ, ספיקא דיומא]
  summary:
    en: Distant communities once could not know in time when the month had begun, so they kept each festival for two days. The custom remained outside Israel after the calendar was fixed. Rosh Hashanah is traditionally two days in Israel too, and Yom Kippur is one everywhere. Authorities differ on what visitors to Israel keep.
    fr: Les communautés éloignées ignoraient jadis la date du nouveau mois et observaient chaque fête deux jours. L’usage a subsisté hors d’Israël après la fixation du calendrier. Roch Hachana dure traditionnellement deux jours même en Israël, et Kippour un seul partout. Les avis divergent pour les visiteurs en Israël.
    he: קהילות רחוקות לא ידעו בזמן מתי התקדש החודש, ולכן חגגו יומיים. המנהג נשמר בחוץ לארץ גם אחרי קביעת הלוח. ראש השנה נמשך לפי המסורת יומיים גם בארץ, ויום הכיפורים יום אחד בכל מקום. הפוסקים חלוקים בדין המבקר בארץ.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sanctification of the New Month 5:5
    - Shulchan Arukh, Orach Chayim 496:1
    - Mishneh Torah, Rest on a Holiday 1:21
    - Shulchan Arukh, Orach Chayim 496:3
  positions:
    orthodox:
      en: The second day is required outside Israel.
      fr: Le deuxième jour est obligatoire hors d’Israël.
      he: יום טוב שני הוא חובה בחוץ לארץ.
    conservative:
      en: Most congregations keep it, though a 1969 opinion makes it optional except on Rosh Hashanah.
      fr: La plupart l’observent, bien qu’un avis de 1969 le rende facultatif, sauf à Roch Hachana.
      he: רוב הקהילות שומרות אותו, אף שדעה משנת 1969 רואה בו רשות, מלבד בראש השנה.
    reform:
      en: Festivals are generally kept for one day, as in Israel.
      fr: Les fêtes durent en général un jour, comme en Israël.
      he: בדרך כלל חוגגים יום אחד, כמו בארץ.
    reconstructionist:
      en: Practice varies by community.
      fr: L’usage varie selon les communautés.
      he: המנהג משתנה מקהילה לקהילה.
  rulings:
    - id: second-festival-day-1999
      movement: reform
      title: Responsum 5759.7
      issuer: Central Conference of American Rabbis
      year: 1999
      url: https://www.ccarnet.org/ccar-responsa/rr21-no-5759-7/
      summary:
        en: Discusses the second festival day, which Reform practice dropped at the Breslau conference of 1846.
        fr: Traite du deuxième jour de fête, abandonné par le judaïsme réformé à la conférence de Breslau en 1846.
        he: דנה ביום טוב שני, שבוטל בנוהג הרפורמי בוועידת ברסלאו בשנת 1846.

- id: work-on-yom-tov
  title:
    en: Cooking and work on festivals
    fr: Cuisine et travail les jours de fête
    he: בישול ומלאכה ביום טוב
  terms:
    en: [yom tov, cooking on yom tov, light a fire on a holiday, carry on yom tov, ochel nefesh]
    fr: [yom tov, cuisiner un jour de fête, allumer le feu, porter à yom tov, jour chômé]
    he: [יום טוב, בישול ביום טוב, אוכל נפש, העברת אש, הוצאה ביום טוב]
  summary:
    en: Festival days have Shabbat's restrictions, except that one may cook, bake and carry for the day's needs. Fire is taken from an existing flame, and is neither created nor put out. One does not prepare for the next day, and a festival on Shabbat follows Shabbat's rules.
    fr: Les jours de fête ont les interdits du Chabbat, mais on peut cuisiner et porter pour les besoins du jour. On prend le feu d’une flamme existante, sans en créer ni l’éteindre. On ne prépare rien pour le lendemain, et une fête tombant le Chabbat en suit les règles.
    he: ביום טוב חלים איסורי שבת, אך מותר לבשל, לאפות ולהוציא לצורך היום. מעבירים אש מלהבה קיימת, ואין מציתים או מכבים. אין מכינים ליום המחרת, ויום טוב שחל בשבת דינו כשבת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 98:1
    - Shulchan Arukh, Orach Chayim 495:1
    - Mishneh Torah, Rest on a Holiday 1:1
    - Shulchan Arukh, Orach Chayim 502:1
    - Exodus 12:16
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

- id: eruv-tavshilin
  title:
    en: Eruv tavshilin
    fr: L’érouv tavchilin
    he: עירוב תבשילין
  terms:
    en: [eruv tavshilin, cook for shabbat on yom tov, holiday on friday, forgot eruv tavshilin, three day yom tov]
    fr: [érouv tavchilin, erouv tavchiline, fête le vendredi, cuisiner pour chabbat, oubli de l'érouv]
    he: [עירוב תבשילין, יום טוב בערב שבת, בישול מחג לשבת, שכח עירוב, חג ביום שישי]
  summary:
    en: When a festival falls on Friday, one may cook on it for Shabbat only after making an eruv tavshilin. Before the festival, bread and a cooked food are set aside with a blessing and a declaration, and kept until the cooking is done. Someone who forgot can often rely on the local rabbi's eruv.
    fr: Quand une fête tombe le vendredi, on ne cuisine pour Chabbat qu’après avoir fait un érouv tavchilin. Avant la fête, on réserve du pain et un mets cuit, avec bénédiction et déclaration, et on les garde jusqu’à la fin des préparatifs. En cas d’oubli, on peut souvent compter sur celui du rabbin de la ville.
    he: ביום טוב שחל בערב שבת מותר לבשל לשבת רק על ידי עירוב תבשילין. לפני החג מייחדים פת ותבשיל בברכה ובהכרזה, ושומרים אותם עד סוף ההכנות. מי ששכח יכול במקרים רבים לסמוך על העירוב של רב המקום.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 102:1
    - Shulchan Arukh, Orach Chayim 527:1
    - Mishneh Torah, Rest on a Holiday 6:1
    - Mishnah Beitzah 2:1
    - Shulchan Arukh, Orach Chayim 527:7

- id: chol-hamoed
  title:
    en: Chol HaMoed
    fr: Hol Hamoed
    he: חול המועד
  terms:
    en: [chol hamoed, hol hamoed, intermediate days, work on chol hamoed, laundry, shaving on chol hamoed]
    fr: [hol hamoed, demi-fête, jours intermédiaires, travailler à hol hamoed, lessive]
    he: [חול המועד, עבודה בחול המועד, דבר האבד, כביסה במועד, גילוח בחול המועד]
  summary:
    en: The middle days of Passover and Sukkot are partly festive. Work is allowed for the festival's needs, for public needs or to prevent a real loss. Haircuts, most laundry and weddings wait until afterward.
    fr: Les jours intermédiaires de Pessah et de Souccot sont des demi-fêtes. On peut travailler pour les besoins de la fête, pour la collectivité ou pour éviter une perte réelle. Coupe de cheveux, lessive courante et mariages attendent la fin de la fête.
    he: ימי הביניים של פסח וסוכות הם חג למחצה. מותר לעשות מלאכה לצורך המועד, לצורכי רבים או בדבר האבד. תספורת, רוב הכביסה ונישואים נדחים לאחר החג.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 104:1
    - Shulchan Arukh, Orach Chayim 530:1
    - Mishneh Torah, Rest on a Holiday 7:1
    - Shulchan Arukh, Orach Chayim 537:1
    - Shulchan Arukh, Orach Chayim 531:2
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

- id: festival-joy
  title:
    en: Rejoicing on the festivals
    fr: La joie des fêtes
    he: שמחת יום טוב
  terms:
    en: [three pilgrimage festivals, shalosh regalim, simchat yom tov, holiday meals, holiday candles]
    fr: [fêtes de pèlerinage, trois fêtes, joie de la fête, repas de fête, bougies de fête]
    he: [שלושת הרגלים, שמחת יום טוב, ושמחת בחגך, סעודות החג, נרות יום טוב]
  summary:
    en: Passover, Shavuot and Sukkot are the three pilgrimage festivals, honored with candles, kiddush, good meals and fine clothes. Rejoicing is itself a commandment. Maimonides warns that a feast which shuts out the poor is only the joy of one's stomach.
    fr: Pessah, Chavouot et Souccot sont les trois fêtes de pèlerinage, honorées par les bougies, le kiddouch, de bons repas et de beaux habits. Se réjouir est en soi un commandement. Maïmonide avertit qu’un festin fermé aux pauvres n’est que la joie du ventre.
    he: פסח, שבועות וסוכות הם שלושת הרגלים, ומכבדים אותם בנרות, בקידוש, בסעודות ובלבוש נאה. השמחה עצמה היא מצווה. הרמב״ם מזהיר שסעודה שדלתה נעולה בפני העניים אינה אלא שמחת הכרס.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 103:1
    - Shulchan Arukh, Orach Chayim 529:2
    - Mishneh Torah, Rest on a Holiday 6:18
    - Deuteronomy 16:14
    - Deuteronomy 16:16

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
