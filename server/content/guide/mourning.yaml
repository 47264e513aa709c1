# Model-written; this content has had no rabbinic review.
- id: shiva
  title:
    en: Sitting shiva
    fr: Les sept jours de deuil
    he: השבעה
  terms:
    en: [shiva, sitting shiva, seven days of mourning, cover mirrors, low chair, what can a mourner do, work after a funeral]
    fr: [chiva, sept jours de deuil, couvrir les miroirs, s'asseoir par terre, interdits de l'endeuillé, travailler après l’enterrement]
    he: [שבעה, יושבים שבעה, דיני אבלות, כיסוי מראות, סעודת הבראה, לחזור לעבודה אחרי הלוויה]
  summary:
    en: Shiva begins at the burial and ends on the morning of the seventh day. Mourners stay home, sit low, and refrain from work, bathing for pleasure, leather shoes, haircuts and marital relations. Others bring their first meal. Some Reform families observe three days.
    fr: La chiva commence à l’enterrement et s’achève le matin du septième jour. Les endeuillés restent chez eux, s’assoient bas et renoncent au travail, au bain d’agrément, aux chaussures en cuir, à la coupe de cheveux et aux relations conjugales. D’autres leur apportent le premier repas. Certaines familles réformées observent trois jours.
    he: השבעה מתחילה בקבורה ומסתיימת בבוקר היום השביעי. האבלים נשארים בבית, יושבים נמוך ונמנעים ממלאכה, מרחיצה לתענוג, מנעלי עור, מתספורת ומתשמיש המיטה. אחרים מביאים להם את הסעודה הראשונה. יש משפחות רפורמיות היושבות שלושה ימים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 208:1
    - Shulchan Arukh, Yoreh De'ah 380:1
    - Mishneh Torah, Mourning 5:1
    - Kitzur Shulchan Arukh 204:1
    - Shulchan Arukh, Yoreh De'ah 395:1

- id: comforting-mourners
  title:
    en: Comforting mourners
    fr: Consoler les endeuillés
    he: ניחום אבלים
  terms:
    en: [shiva call, what to say to a mourner, condolences, nichum aveilim, visit a shiva house, friend in mourning, sympathy]
    fr: [condoléances, visite de deuil, que dire à un endeuillé, consoler, maison de deuil]
    he: [ניחום אבלים, מה אומרים לאבל, ביקור שבעה, המקום ינחם, מן השמים תנוחמו]
  summary:
    en: Visitors let the mourner speak first, listen, and leave when the mourner tires. Bringing food is customary, and flowers are not. On leaving, Ashkenazim say "May God comfort you among the mourners of Zion and Jerusalem", and Sephardim "May you be comforted from Heaven".
    fr: Le visiteur laisse l’endeuillé parler le premier, l’écoute et se retire quand il se fatigue. On apporte de la nourriture plutôt que des fleurs. En partant, les Ashkénazes disent « Que Dieu vous console parmi les endeuillés de Sion et de Jérusalem », les Séfarades « Que le Ciel vous console ».
    he: המנחמים מניחים לאבל לפתוח בדברים, מקשיבים, ויוצאים כשהוא מתעייף. נהוג להביא אוכל ולא פרחים. ביציאה אומרים האשכנזים ״המקום ינחם אתכם בתוך שאר אבלי ציון וירושלים״, והספרדים ״מן השמים תנוחמו״.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 207:1
    - Shulchan Arukh, Yoreh De'ah 376:1
    - Mishneh Torah, Mourning 13:3
    - Job 2:13

- id: thirty-days-and-year
  title:
    en: The thirty days and the year
    fr: Les trente jours et l’année
    he: השלושים ושנת האבל
  terms:
    en: [shloshim, year of mourning, mourner at a wedding, haircut in mourning, music while mourning, length of mourning]
    fr: [chlochim, trente jours, année de deuil, endeuillé à un mariage, se raser pendant le deuil, durée du deuil, combien de temps dure le deuil]
    he: [שלושים, שנת אבל, אבל בחתונה, תספורת לאבל, שנים עשר חודש, כמה זמן נמשך האבל]
  summary:
    en: After shiva, mourners return to work but avoid haircuts, new clothes and celebrations until thirty days from the burial. For a parent, celebrations are avoided for twelve months. The tradition sets these limits so that grief is neither skipped nor endless.
    fr: Après la chiva, on reprend le travail mais on évite coupe de cheveux, habits neufs et fêtes jusqu’au trentième jour après l’enterrement. Pour un parent, on évite les fêtes douze mois. La tradition fixe ces limites pour que le deuil ne soit ni escamoté ni sans fin.
    he: אחרי השבעה חוזרים לעבודה, אך נמנעים מתספורת, מבגדים חדשים ומשמחות עד שלושים יום מהקבורה. על הורה נמנעים משמחות שנים עשר חודש. המסורת קובעת גבולות אלה כדי שהאבל לא ידולג ולא יימשך בלי סוף.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 212:1
    - Shulchan Arukh, Yoreh De'ah 391:2
    - Shulchan Arukh, Yoreh De'ah 390:1
    - Mishneh Torah, Mourning 6:2
    - Kitzur Shulchan Arukh 215:1

- id: mourning-on-shabbat-and-festivals
  title:
    en: Mourning on Shabbat and festivals
    fr: Le deuil le Chabbat et les fêtes
    he: אבלות בשבת ובחג
  terms:
    en: [shiva on shabbat, holiday cancels shiva, death during a festival, mourning on yom tov, heard late of a death]
    fr: [deuil le chabbat, fête annule le deuil, décès pendant une fête, deuil à yom tov, nouvelle tardive]
    he: [אבלות בשבת, רגל מבטל שבעה, פטירה בחג, אבלות בחול המועד, שמועה רחוקה]
  summary:
    en: Shabbat counts as a day of shiva, but mourning is not shown in public. A festival that arrives after shiva has begun ends it, while shiva for a burial during a festival starts afterward. Someone who learns of a death more than thirty days later mourns only briefly.
    fr: Le Chabbat compte parmi les sept jours, mais sans deuil public. Une fête survenant après le début de la chiva y met fin, et pour un enterrement pendant la fête, la chiva commence après. Qui apprend un décès plus de trente jours après n’observe qu’un court deuil.
    he: השבת עולה למניין השבעה, אך אין נוהגים בה אבלות בפרהסיה. חג שנכנס אחרי שהחלה השבעה מבטל אותה, ואם הקבורה הייתה בחג יושבים אחריו. השומע על פטירה אחרי שלושים יום נוהג אבלות שעה קלה בלבד.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 219:1
    - Kitzur Shulchan Arukh 220:1
    - Shulchan Arukh, Yoreh De'ah 400:1
    - Shulchan Arukh, Yoreh De'ah 399:1
    - Shulchan Arukh, Yoreh De'ah 402:1

- id: mourners-kaddish
  title:
    en: The mourner's Kaddish
    fr: Le Kaddich des endeuillés
    he: קדיש יתום
  terms:
    en: [kaddish, mourner's kaddish, eleven months, daughter saying kaddish, how long to say kaddish]
    fr: [kaddich, kaddish des endeuillés, onze mois, femme et kaddich, durée du kaddich]
    he: [קדיש, קדיש יתום, אחד עשר חודש, קדיש של בת, אמירת קדיש]
  summary:
    en: Kaddish is an Aramaic praise of God that does not mention death. It is said with a minyan, customarily for eleven months after a parent's death, thirty days for other relatives, and on each anniversary. Study and charity in the person's memory are also a merit.
    fr: Le Kaddich est une louange en araméen qui ne parle pas de la mort. On le dit avec un minyan, selon l’usage onze mois pour un parent, trente jours pour un autre proche, puis à chaque anniversaire. L’étude et la charité à sa mémoire sont aussi un mérite.
    he: הקדיש הוא שבח לה׳ בארמית, שאינו עוסק במוות. אומרים אותו במניין, ולפי המנהג אחד עשר חודש על הורה, שלושים יום על קרוב אחר, ובכל יום שנה. גם לימוד וצדקה הם זכות לנפטר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 26:1
    - Shulchan Arukh, Yoreh De'ah 376:4
    - Kitzur Shulchan Arukh 26:17
    - Kitzur Shulchan Arukh 26:22
  positions:
    orthodox:
      en: The duty falls on sons, and communities differ on women saying it.
      fr: Le devoir revient aux fils, et les communautés divergent sur sa récitation par les femmes.
      he: החובה מוטלת על הבנים, והקהילות חלוקות באמירתו בידי נשים.
    conservative:
      en: Mourners of every gender say it.
      fr: Tous les endeuillés le disent, sans distinction de genre.
      he: אבלים ואבלות אומרים אותו כאחד.
    reform:
      en: Mourners of every gender say it.
      fr: Tous les endeuillés le disent, sans distinction de genre.
      he: אבלים ואבלות אומרים אותו כאחד.
    reconstructionist:
      en: Mourners of every gender say it.
      fr: Tous les endeuillés le disent, sans distinction de genre.
      he: אבלים ואבלות אומרים אותו כאחד.

- id: yahrzeit
  title:
    en: Yahrzeit and Yizkor
    fr: L’anniversaire du décès et Yizkor
    he: יום השנה ויזכור
  terms:
    en: [yahrzeit, yartzeit, anniversary of death, memorial candle, yizkor, azkara]
    fr: [anniversaire de décès, hazkara, bougie du souvenir, yizkor, yahrzeit]
    he: [יארצייט, יום השנה, אזכרה, נר נשמה, יזכור]
  summary:
    en: The anniversary of a death is kept by its Hebrew date with a candle, Kaddish, study and charity, and some fast or visit the grave. Ashkenazim also say Yizkor on Yom Kippur, Shemini Atzeret and the last days of Passover and Shavuot. Sephardim say the hashkavah memorial prayer.
    fr: On marque l’anniversaire d’un décès à sa date hébraïque par une bougie, le Kaddich, l’étude et la charité, et certains jeûnent ou vont sur la tombe. Les Ashkénazes disent aussi Yizkor à Kippour, à Chemini Atseret et le dernier jour de Pessah et de Chavouot. Les Séfarades disent la hachkava.
    he: את יום השנה מציינים בתאריך העברי בנר, בקדיש, בלימוד ובצדקה, ויש הצמים או עולים לקבר. האשכנזים אומרים גם ״יזכור״ ביום הכיפורים, בשמיני עצרת, באחרון של פסח ובשבועות. הספרדים אומרים השכבה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 221:1
    - Shulchan Arukh, Yoreh De'ah 402:12
    - Shulchan Arukh, Orach Chayim 568:8
    - Shulchan Arukh, Orach Chayim 621:6
    - Kitzur Shulchan Arukh 133:21

- id: graves
  title:
    en: Gravestones and visiting graves
    fr: Pierre tombale et visite au cimetière
    he: מצבה ועלייה לקבר
  terms:
    en: [unveiling, headstone, visit a grave, stones on graves, cemetery customs]
    fr: [pierre tombale, pose de la stèle, aller au cimetière, cailloux sur la tombe, visiter une tombe]
    he: [מצבה, גילוי מצבה, עלייה לקבר, אבן על הקבר, בית קברות]
  summary:
    en: A stone is set on the grave, often by the thirtieth day in Israel and around the first anniversary elsewhere. Graves are visited on anniversaries and before the High Holidays, and visitors customarily leave a pebble and wash their hands on leaving. One does not eat or behave lightly in a cemetery.
    fr: On pose une pierre sur la tombe, souvent au trentième jour en Israël et vers le premier anniversaire ailleurs. On s’y rend aux anniversaires et avant les fêtes de Tichri, et l’usage est d’y laisser un caillou et de se laver les mains en sortant. On ne mange pas au cimetière et l’on s’y tient avec gravité.
    he: מקימים מצבה על הקבר, בארץ לרוב עד השלושים ובחוץ לארץ סמוך ליום השנה. עולים לקבר בימי השנה ולפני הימים הנוראים, ונהוג להניח אבן וליטול ידיים ביציאה. אין אוכלים ואין נוהגים קלות ראש בבית הקברות.
  isPracticalRuling: true
  references:
    - Genesis 35:20
    - Kitzur Shulchan Arukh 199:17
    - Kitzur Shulchan Arukh 128:13
    - Shulchan Arukh, Yoreh De'ah 368:1
    - Shulchan Arukh, Orach Chayim 224:12
