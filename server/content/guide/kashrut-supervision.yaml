# Model-written; this content has had no rabbinic review.
- id: kosher-wine
  title:
    en: Kosher wine
    fr: Le vin cacher
    he: יין כשר
  terms:
    en: [kosher wine, mevushal, non-jewish wine, stam yeinam, grape juice, uncertified wine]
    fr: [vin cacher, mevouchal, vin non cacher, stam yénam, jus de raisin]
    he: [יין כשר, יין מבושל, סתם יינם, יין נסך, מיץ ענבים]
  summary:
    en: The sages forbade wine made or handled by non-Jews, because of idolatrous libations and to limit intermarriage. The rule extends to grape juice and wine products. Kosher wine that has been heated, called mevushal, stays kosher whoever pours it.
    fr: Les sages ont interdit le vin produit ou manipulé par des non-Juifs, à cause des libations idolâtres et pour limiter les mariages mixtes. La règle s’étend au jus de raisin et aux dérivés du vin. Un vin cacher chauffé, dit mevouchal, le reste quel que soit celui qui le sert.
    he: חכמים אסרו יין שנוכרי ייצר או נגע בו, מחשש ניסוך לעבודה זרה וכדי למנוע נישואי תערובת. הדין חל גם על מיץ ענבים ומוצרי יין. יין כשר מבושל נשאר כשר בלי תלות במוזג.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 123:1
    - Kitzur Shulchan Arukh 47:1
    - Shulchan Arukh, Yoreh De'ah 123:3
    - Mishneh Torah, Forbidden Foods 11:3
  positions:
    orthodox:
      en: Wine and grape juice need certification.
      fr: Vin et jus de raisin doivent être certifiés.
      he: יין ומיץ ענבים טעונים הכשר.
    conservative:
      en: Certified wine is preferred, especially for ritual, and some are lenient otherwise.
      fr: Le vin certifié est préféré, surtout pour le rite, et certains sont indulgents par ailleurs.
      he: יין בהכשר עדיף, בייחוד לטקסים, ויש המקלים בשאר השימושים.
    reform:
      en: The restriction is generally not observed.
      fr: Cette restriction n’est en général pas observée.
      he: בדרך כלל אין נוהגים באיסור זה.
    reconstructionist:
      en: The restriction is generally not observed.
      fr: Cette restriction n’est en général pas observée.
      he: בדרך כלל אין נוהגים באיסור זה.

- id: cheese-and-milk
  title:
    en: Cheese and supervised milk
    fr: Fromage et lait surveillé
    he: גבינה וחלב ישראל
  terms:
    en: [kosher cheese, rennet, chalav yisrael, cholov yisroel, gevinat akum, regular milk]
    fr: [fromage cacher, présure, halav israël, lait surveillé, lait chamour]
    he: [גבינת עכו״ם, חלב ישראל, חלב נוכרי, גבינה כשרה, אבקת חלב]
  summary:
    en: The sages forbade milk drawn without a Jew watching, lest it be mixed with non-kosher milk, and cheese made by non-Jews, which was set with animal rennet. Many rely today on government inspection for milk, while others use only supervised milk, chalav Yisrael. Cheese is treated more strictly.
    fr: Les sages ont interdit le lait trait sans surveillance juive, de peur d’un mélange, et le fromage des non-Juifs, caillé à la présure animale. Beaucoup se fient aujourd’hui aux contrôles publics pour le lait, d’autres n’utilisent que du lait surveillé, halav Israël. Le fromage est traité plus strictement.
    he: חכמים אסרו חלב שנחלב בלי שישראל רואה, מחשש תערובת חלב טמא, וגבינת נוכרים, שהועמדה בקיבת בהמה. כיום רבים סומכים בחלב על פיקוח ממשלתי, ואחרים מקפידים על חלב ישראל. בגבינה מחמירים יותר.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 115:1
    - Shulchan Arukh, Yoreh De'ah 115:2
    - Kitzur Shulchan Arukh 38:13
    - Mishnah Avodah Zarah 2:5
    - Mishneh Torah, Forbidden Foods 3:13
  positions:
    orthodox:
      en: Hard cheese needs supervision, whatever its rennet.
      fr: Le fromage à présure exige une surveillance, quelle que soit la présure.
      he: גבינה קשה טעונה השגחה, יהיה חומר ההעמדה אשר יהיה.
    conservative:
      en: Some permit commercial cheeses, and others require certification.
      fr: Certains permettent les fromages industriels, d’autres exigent une certification.
      he: יש המתירים גבינות מסחריות, ויש הדורשים הכשר.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: eating-out
  title:
    en: Eating out and food cooked by non-Jews
    fr: Manger dehors et cuisine d’un non-Juif
    he: אכילה בחוץ, פת ובישולי נוכרים
  terms:
    en: [non-kosher restaurant, vegan restaurant, bishul akum, pat yisrael, bakery bread, eating out, coffee shop, cafe, takeout, eat at a friend's house]
    fr: [restaurant non cacher, restaurant végétalien, bichoul goy, pain du boulanger, manger dehors, cantine, manger chez des amis]
    he: [מסעדה לא כשרה, מסעדה טבעונית, בישולי גויים, פת ישראל, פת פלטר, בית קפה, מסעדה בלי תעודה]
  summary:
    en: 'Away from a kosher kitchen, the concerns are ingredients, utensils and who cooked. The sages restricted non-Jews'' bread, though many allow a baker''s, and their cooking of important foods that are not eaten raw. A Jew''s part in the cooking lifts that restriction: lighting the fire for Ashkenazim, placing the food for Sephardim.'
    fr: 'Hors d’une cuisine cachère se posent les questions des ingrédients, des ustensiles et du cuisinier. Les sages ont restreint le pain des non-Juifs, celui du boulanger étant souvent permis, et leur cuisson de mets de choix qui ne se mangent pas crus. La participation d’un Juif lève cet interdit : allumer le feu pour les Ashkénazes, y poser le plat pour les Séfarades.'
    he: 'מחוץ למטבח כשר יש לתת את הדעת לרכיבים, לכלים ולמבשל. חכמים אסרו פת נוכרים, אף שרבים מתירים פת פלטר, ובישוליהם במאכל חשוב שאינו נאכל חי. השתתפות יהודי מתירה: לאשכנזים די בהדלקת האש, ולספרדים נדרשת הנחת התבשיל.'
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 38:1
    - Shulchan Arukh, Yoreh De'ah 113:1
    - Shulchan Arukh, Yoreh De'ah 112:2
    - Shulchan Arukh, Yoreh De'ah 113:7
    - Kitzur Shulchan Arukh 38:6
  positions:
    orthodox:
      en: Cooked food is eaten only where there is reliable supervision.
      fr: On ne mange cuisiné que sous une surveillance fiable.
      he: אוכלים תבשילים רק במקום שיש בו השגחה אמינה.
    conservative:
      en: Many eat vegetarian or dairy food in unsupervised restaurants, and others do not.
      fr: Beaucoup mangent végétarien ou lacté dans un restaurant non surveillé, d’autres non.
      he: רבים אוכלים מנות צמחוניות או חלביות במסעדה בלי השגחה, ואחרים נמנעים.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.
