# Model-written; this content has had no rabbinic review.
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
