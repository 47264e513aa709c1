# Model-written; this content has had no rabbinic review.
- id: hanukkah
  title:
    en: Hanukkah
    fr: Hanoucca
    he: חנוכה
  terms:
    en: [hanukkah, chanukah, maccabees, miracle of the oil, why eight days, latkes, dreidel]
    fr: [hanoucca, hanouka, maccabées, miracle de l'huile, beignets]
    he: [חנוכה, מכבים, נס פך השמן, חשמונאים, על הנסים]
  summary:
    en: Hanukkah's eight days, from 25 Kislev, celebrate the Hasmoneans' victory and the rededication of the Temple, where one day's oil is said to have burned for eight. Lights are kindled each night, and Hallel and Al HaNissim are said. Work is allowed, and fried and dairy foods are customary.
    fr: Les huit jours de Hanoucca, à partir du 25 Kislev, célèbrent la victoire des Hasmonéens et la réinauguration du Temple, où l’huile d’un jour en brûla huit selon la tradition. On allume chaque soir, et l’on dit le Hallel et Al Hanissim. Le travail est permis, et l’on mange fritures et laitages.
    he: שמונת ימי חנוכה, מכ״ה בכסלו, מציינים את ניצחון החשמונאים ואת חנוכת המקדש, שבו לפי המסורת דלק שמן של יום אחד שמונה ימים. מדליקים נרות בכל ערב ואומרים הלל ו״על הנסים״. המלאכה מותרת, ונהוג לאכול מטוגנים ומאכלי חלב.
  isPracticalRuling: false
  references:
    - Kitzur Shulchan Arukh 139:1
    - Mishneh Torah, Scroll of Esther and Hanukkah 3:1
    - Mishneh Torah, Scroll of Esther and Hanukkah 3:2
    - Shulchan Arukh, Orach Chayim 670:1
    - Shulchan Arukh, Orach Chayim 682:1

- id: hanukkah-lights
  title:
    en: Lighting the Hanukkah lights
    fr: Allumer les lumières de Hanoucca
    he: הדלקת נרות חנוכה
  terms:
    en: [menorah, hanukkiah, chanukah candles, which direction to light, shamash candle, hanukkah on friday, where to put the menorah]
    fr: [hanoukia, bougies de hanoucca, ordre d'allumage, chamach, hanoucca le vendredi]
    he: [חנוכייה, נרות חנוכה, סדר ההדלקה, שמש, נר חנוכה בערב שבת]
  summary:
    en: One light is lit on the first evening and one more each night, at a door or window, to burn for half an hour after dark. Candles are placed from the right and lit from the left, newest first, after two blessings, with Shehecheyanu on the first night. Their light is not used, hence the extra shamash. On Friday they are lit before the Shabbat candles.
    fr: On allume une lumière le premier soir, puis une de plus chaque soir, à la porte ou à la fenêtre, pour une demi-heure après la nuit. On place les bougies depuis la droite et on allume depuis la gauche, après deux bénédictions, plus Chéhéhéyanou le premier soir. On ne se sert pas de leur lumière, d’où le chamach. Le vendredi, on les allume avant celles du Chabbat.
    he: בערב הראשון מדליקים נר אחד ומוסיפים נר בכל ערב, בפתח או בחלון, כך שידלקו חצי שעה משחשכה. מסדרים מימין ומדליקים משמאל, מהנר החדש, אחרי שתי ברכות, ובלילה הראשון גם ״שהחיינו״. אין משתמשים לאורם, ולכן מוסיפים שמש. בערב שבת מדליקים אותם לפני נרות השבת.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 671:2
    - Kitzur Shulchan Arukh 139:11
    - Shulchan Arukh, Orach Chayim 676:5
    - Mishneh Torah, Scroll of Esther and Hanukkah 4:1
    - Shulchan Arukh, Orach Chayim 679:1
  customs:
    ashkenazi:
      en: Each member of the household commonly lights.
      fr: Chaque membre du foyer allume en général.
      he: נהוג שכל אחד מבני הבית מדליק.
    sephardi:
      en: One person lights for the whole household.
      fr: Une seule personne allume pour tout le foyer.
      he: אחד מדליק בעבור כל בני הבית.

- id: purim
  title:
    en: Purim and the Megillah
    fr: Pourim et la Meguila
    he: פורים וקריאת המגילה
  terms:
    en: [purim, megillah, book of esther, shushan purim, haman, costumes, hear the megillah]
    fr: [pourim, meguila, livre d'esther, chouchan pourim, déguisements]
    he: [פורים, מגילת אסתר, קריאת המגילה, שושן פורים, תחפושות]
  summary:
    en: Purim, on 14 Adar, celebrates the rescue of Persia's Jews told in the Book of Esther. Women and men hear the Megillah read from a scroll at night and again by day. Jerusalem and other cities walled since Joshua's time celebrate on the 15th, Shushan Purim.
    fr: Pourim, le 14 Adar, célèbre le salut des Juifs de Perse raconté dans le livre d’Esther. Femmes et hommes écoutent la Meguila, lue dans un rouleau, le soir puis le jour. Jérusalem et les villes fortifiées depuis Josué le fêtent le 15, à Chouchan Pourim.
    he: פורים, בי״ד באדר, מציין את הצלת יהודי פרס המסופרת במגילת אסתר. נשים וגברים שומעים את קריאת המגילה בלילה ושוב ביום. בירושלים ובערים המוקפות חומה מימות יהושע חוגגים בט״ו, שושן פורים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 687:1
    - Mishneh Torah, Scroll of Esther and Hanukkah 1:1
    - Mishnah Megillah 1:1
    - Esther 9:21
    - Kitzur Shulchan Arukh 141:7

- id: purim-gifts-and-feast
  title:
    en: Purim gifts and the feast
    fr: Les dons et le festin de Pourim
    he: משלוח מנות, מתנות לאביונים וסעודת פורים
  terms:
    en: [mishloach manot, shalach manos, matanot laevyonim, purim meal, drinking on purim]
    fr: [michloah manot, dons aux pauvres, festin de pourim, michté, boire à pourim]
    he: [משלוח מנות, מתנות לאביונים, סעודת פורים, עד דלא ידע, שתייה בפורים]
  summary:
    en: On Purim day one sends two foods to at least one person, gives to at least two poor people, and holds a feast. Maimonides says to spend most on the poor. The custom of drinking can be met with a little wine and a nap, and is not for anyone whom it may harm.
    fr: Le jour de Pourim, on envoie deux mets à une personne au moins, on donne à deux pauvres au moins et l’on fait un festin. Maïmonide recommande de dépenser surtout pour les pauvres. Pour l’usage de boire, un peu de vin suivi d’une sieste suffit, et l’on s’en abstient si cela peut nuire.
    he: ביום הפורים שולחים שתי מנות לאדם אחד לפחות, נותנים לשני אביונים לפחות ועורכים סעודה. לדברי הרמב״ם מוטב להרבות במתנות לאביונים. במנהג השתייה די במעט יין ובשינה, ומי שהיא עלולה להזיק לו יימנע ממנה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 142:1
    - Shulchan Arukh, Orach Chayim 695:4
    - Shulchan Arukh, Orach Chayim 694:1
    - Mishneh Torah, Scroll of Esther and Hanukkah 2:17
    - Shulchan Arukh, Orach Chayim 695:2
