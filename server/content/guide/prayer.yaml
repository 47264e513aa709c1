# Model-written; this content has had no rabbinic review.
- id: daily-prayers
  title:
    en: The daily prayers and their times
    fr: Les prières quotidiennes et leurs horaires
    he: תפילות היום וזמניהן
  terms:
    en: [three daily prayers, shacharit, mincha, maariv, latest time to pray, davening, zmanim]
    fr: [prières quotidiennes, chaharit, minha, arvit, heure limite de la prière]
    he: [זמני תפילה, שחרית, מנחה, ערבית, סוף זמן תפילה, שעות זמניות]
  summary:
    en: There are three daily services, with Musaf added on Shabbat, festivals and Rosh Chodesh. Shacharit belongs in the first third of the day, or failing that before midday. Minchah runs from shortly after midday until about sunset, and Maariv is said at night. These times use seasonal hours, each a twelfth of the daylight.
    fr: Il y a trois offices par jour, plus Moussaf le Chabbat, les fêtes et à Roch Hodech. Chaharit se dit dans le premier tiers du jour, à défaut avant la mi-journée. Minha va du début d’après-midi au coucher du soleil environ, et Arvit se dit la nuit. On compte en heures proportionnelles, valant chacune un douzième du jour.
    he: מתפללים שלוש תפילות ביום, ומוסף בשבת, בחג ובראש חודש. זמן שחרית עד שליש היום, ובדיעבד עד חצות. מנחה מעט אחרי חצות ועד השקיעה בערך, וערבית בלילה. הזמנים נמדדים בשעות זמניות, כל אחת חלק שנים עשר מהיום.
  isPracticalRuling: true
  references:
    - Mishnah Berakhot 4:1
    - Shulchan Arukh, Orach Chayim 89:1
    - Kitzur Shulchan Arukh 18:1
    - Shulchan Arukh, Orach Chayim 233:1
    - Kitzur Shulchan Arukh 69:2

- id: shema
  title:
    en: The Shema
    fr: Le Chema
    he: קריאת שמע
  terms:
    en: [shema, shema yisrael, hear o israel, latest time for shema, cover eyes, kriat shema]
    fr: [chema, chéma israël, écoute israël, heure du chema, se couvrir les yeux]
    he: [קריאת שמע, שמע ישראל, סוף זמן קריאת שמע, ברוך שם, כוונה בקריאת שמע]
  summary:
    en: The Shema, three Torah passages declaring that God is one, is recited morning and evening. The morning reading belongs in the first quarter of the day, and the evening one after nightfall. The first verse requires concentration, so it is customary to cover the eyes.
    fr: Le Chema, trois passages de la Torah proclamant l’unité de Dieu, se récite matin et soir. Celui du matin se dit dans le premier quart du jour, celui du soir après la tombée de la nuit. Le premier verset exige de la concentration, d’où l’usage de se couvrir les yeux.
    he: קריאת שמע, שלוש פרשיות המכריזות על ייחוד ה׳, נאמרת בבוקר ובערב. זמנה בבוקר עד רבע היום, ובערב מצאת הכוכבים. הפסוק הראשון טעון כוונה, ולכן נהוג לכסות את העיניים.
  isPracticalRuling: true
  references:
    - Deuteronomy 6:4
    - Kitzur Shulchan Arukh 17:1
    - Shulchan Arukh, Orach Chayim 58:1
    - Mishneh Torah, Reading the Shema 1:1
    - Shulchan Arukh, Orach Chayim 61:5

- id: amidah
  title:
    en: The Amidah
    fr: La Amida
    he: תפילת העמידה
  terms:
    en: [amidah, shemoneh esrei, standing prayer, face jerusalem, bowing, interrupt prayer]
    fr: [amida, chemoné essré, prière debout, direction de jérusalem, s'incliner]
    he: [עמידה, שמונה עשרה, כיוון התפילה, כריעות]
  summary:
    en: 'The Amidah is the core of every service: nineteen blessings of praise, petition and thanks on weekdays, and usually seven on Shabbat and festivals. It is said quietly, standing with feet together and facing Jerusalem, without interruption. Someone who cannot stand says it seated.'
    fr: 'La Amida est le cœur de chaque office : dix-neuf bénédictions de louange, de demande et de remerciement en semaine, et en général sept le Chabbat et les fêtes. On la dit à voix basse, debout, pieds joints, tourné vers Jérusalem, sans s’interrompre. Qui ne peut se lever la dit assis.'
    he: 'העמידה היא לב כל תפילה: תשע עשרה ברכות של שבח, בקשה והודאה בחול, ובדרך כלל שבע בשבת ובחג. אומרים אותה בלחש, בעמידה וברגליים צמודות, מול ירושלים ובלי הפסק. מי שאינו יכול לעמוד מתפלל בישיבה.'
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 94:1
    - Shulchan Arukh, Orach Chayim 95:1
    - Kitzur Shulchan Arukh 18:10
    - Mishneh Torah, Prayer and the Priestly Blessing 1:4
    - Shulchan Arukh, Orach Chayim 104:1

- id: forgotten-yaaleh-veyavo
  title:
    en: Forgetting Ya'aleh Veyavo or Al HaNissim
    fr: Oublier Yaalé Veyavo ou Al Hanissim
    he: שכח ״יעלה ויבוא״ או ״על הנסים״
  terms:
    en: [forgot yaaleh veyavo, forgot al hanissim, repeat the amidah, mistake in shemoneh esrei, forgot hamelech hakadosh]
    fr: [oubli de yaalé veyavo, oubli de al hanissim, recommencer la amida, erreur dans la prière, hamélekh hakadoch]
    he: [שכח יעלה ויבוא, שכח על הנסים, טעות בתפילה, חוזר ומתפלל, המלך הקדוש]
  summary:
    en: Someone who omits Ya'aleh Veyavo on Rosh Chodesh or Chol HaMoed returns to Retzeh, or repeats the Amidah if it is finished, except on the night of Rosh Chodesh. Omitting Al HaNissim needs no repetition. In the Ten Days of Repentance, omitting "hamelekh hakadosh" means starting again.
    fr: Qui omet Yaalé Veyavo à Roch Hodech ou à Hol Hamoed revient à Retsé, ou refait la Amida s’il l’a terminée, sauf le soir de Roch Hodech. L’oubli d’Al Hanissim n’oblige pas à recommencer. Pendant les dix jours de pénitence, l’oubli de « hamélekh hakadoch » oblige à reprendre au début.
    he: מי ששכח ״יעלה ויבוא״ בראש חודש או בחול המועד חוזר ל״רצה״, ואם סיים חוזר לראש, חוץ מערבית של ראש חודש. על ״על הנסים״ אין חוזרים. בעשרת ימי תשובה, מי שלא אמר ״המלך הקדוש״ חוזר לראש.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 422:1
    - Kitzur Shulchan Arukh 19:10
    - Shulchan Arukh, Orach Chayim 682:1
    - Shulchan Arukh, Orach Chayim 582:1
    - Shulchan Arukh, Orach Chayim 490:2

- id: prayer-for-rain
  title:
    en: Praying for rain, and forgetting to
    fr: La prière pour la pluie et son oubli
    he: הזכרת גשמים ושאלתם
  terms:
    en: [mashiv haruach, tal umatar, forgot to ask for rain, morid hatal, barech aleinu]
    fr: [machiv harouah, tal oumatar, prière pour la pluie, morid hatal, barekh alénou]
    he: [משיב הרוח, ותן טל ומטר, ברך עלינו, מוריד הטל, שכח טל ומטר]
  summary:
    en: Rain is mentioned in the Amidah from Shemini Atzeret to Passover, and requested from 7 Cheshvan in Israel and early December elsewhere. A forgotten request can be added in Shome'a Tefillah; later one returns to the blessing of the years, or repeats a finished Amidah. A forgotten mention needs no repetition if dew was mentioned instead.
    fr: On mentionne la pluie dans la Amida de Chemini Atseret à Pessah, et on la demande dès le 7 Hechvan en Israël, début décembre ailleurs. Une demande oubliée s’insère dans Choméa Tefila ; au-delà, on revient à la bénédiction des années, ou l’on refait la Amida terminée. L’oubli de la mention est sans conséquence si l’on a mentionné la rosée.
    he: מזכירים גשמים משמיני עצרת עד פסח, ושואלים אותם מז׳ בחשוון בארץ ומתחילת דצמבר בחוץ לארץ. מי ששכח לשאול מוסיף ב״שומע תפילה״; לאחר מכן חוזר לברכת השנים, ואם סיים חוזר לראש. מי ששכח להזכיר גשם והזכיר טל אינו חוזר.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 117:1
    - Shulchan Arukh, Orach Chayim 117:5
    - Shulchan Arukh, Orach Chayim 114:5
    - Kitzur Shulchan Arukh 19:5
    - Kitzur Shulchan Arukh 19:2

- id: missed-prayer
  title:
    en: Missing a prayer or arriving late
    fr: Prière manquée ou retard à l’office
    he: תפילת תשלומים ואיחור לתפילה
  terms:
    en: [missed mincha, missed shacharit, tashlumin, make up a prayer, late to shul]
    fr: [prière manquée, rattraper une prière, tachloumin, en retard à la synagogue, oublié minha]
    he: [תשלומים, שכח להתפלל, איחר לתפילה, דילוג בפסוקי דזמרה, הפסיד מנחה]
  summary:
    en: Someone who missed a service by accident says the Amidah twice at the next one, first the current prayer and then the make-up. Musaf and prayers missed deliberately are not made up. A latecomer may shorten the opening psalms in order to say the Amidah with the congregation.
    fr: Qui a manqué un office involontairement dit deux fois la Amida au suivant, d’abord celle du moment, puis le rattrapage. Moussaf et une prière omise exprès ne se rattrapent pas. Un retardataire peut abréger les psaumes d’ouverture pour dire la Amida avec l’assemblée.
    he: מי שהחסיר תפילה בשוגג או באונס מתפלל בתפילה הבאה פעמיים, תחילה את החובה ואחר כך את ההשלמה. אין תשלומים למוסף או לתפילה שבוטלה במזיד. המאחר רשאי לקצר בפסוקי דזמרה כדי להתפלל עם הציבור.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 108:1
    - Kitzur Shulchan Arukh 21:1
    - Shulchan Arukh, Orach Chayim 52:1
    - Kitzur Shulchan Arukh 14:7
    - Shulchan Arukh, Orach Chayim 108:6

- id: waking-and-morning-blessings
  title:
    en: Waking, washing and the morning blessings
    fr: Le réveil, l’ablution et les bénédictions du matin
    he: השכמה, נטילת ידיים וברכות השחר
  terms:
    en: [modeh ani, negel vasser, wash hands in the morning, morning blessings, birkot hashachar, eat before davening]
    fr: [modé ani, ablution du matin, bénédictions du matin, birkot hachahar, manger avant la prière]
    he: [מודה אני, נטילת ידיים שחרית, ברכות השחר, ברכות התורה, אכילה לפני התפילה]
  summary:
    en: On waking one says Modeh Ani and pours water over each hand three times, alternating. The morning blessings give thanks for body, soul and daily needs, and the Torah blessings precede study. A meal waits until after prayer, but water, coffee and whatever health requires are allowed.
    fr: Au réveil, on dit Modé Ani et l’on verse trois fois de l’eau sur chaque main, en alternant. Les bénédictions du matin remercient pour le corps, l’âme et les besoins quotidiens, et celles de la Torah précèdent l’étude. Le repas attend la fin de la prière, mais l’eau, le café et ce qu’exige la santé sont permis.
    he: כשמתעוררים אומרים ״מודה אני״ ונוטלים כל יד שלוש פעמים לסירוגין. ברכות השחר מודות על הגוף, הנשמה וצורכי היום, וברכות התורה קודמות ללימוד. אין סועדים לפני התפילה, אך מים, קפה וכל הנדרש לבריאות מותרים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 2:3
    - Kitzur Shulchan Arukh 1:2
    - Shulchan Arukh, Orach Chayim 4:2
    - Shulchan Arukh, Orach Chayim 46:1
    - Shulchan Arukh, Orach Chayim 89:3

- id: bedtime-shema
  title:
    en: The bedtime Shema
    fr: Le Chema du coucher
    he: קריאת שמע על המיטה
  terms:
    en: [bedtime shema, prayer before sleep, hamapil, night prayer, shema al hamitah]
    fr: [chema du coucher, prière avant de dormir, hamapil, prière du soir, chema au lit]
    he: [קריאת שמע על המיטה, המפיל, תפילה לפני השינה, שמע לפני השינה, בידך אפקיד]
  summary:
    en: Before sleep one says at least the first paragraph of the Shema and the blessing Hamapil, which asks for peaceful rest. Many add psalms, review the day and forgive anyone who has hurt them.
    fr: Avant de dormir, on dit au moins le premier paragraphe du Chema et la bénédiction Hamapil, qui demande un sommeil paisible. Beaucoup ajoutent des psaumes, font le bilan du jour et pardonnent à qui les a blessés.
    he: לפני השינה קוראים לפחות את הפרשה הראשונה של שמע ומברכים ״המפיל״, בבקשה לשינה שלווה. רבים מוסיפים מזמורים, עורכים חשבון נפש ומוחלים למי שפגע בהם.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 239:1
    - Kitzur Shulchan Arukh 71:4
    - Kitzur Shulchan Arukh 71:3

- id: language-and-intention
  title:
    en: Language and intention in prayer
    fr: Langue et intention dans la prière
    he: שפת התפילה והכוונה
  terms:
    en: [pray in english, don't know hebrew, kavanah, concentration, personal prayer, why pray]
    fr: [prier en français, sans savoir l'hébreu, kavana, concentration, prière personnelle]
    he: [תפילה בכל לשון, כוונה בתפילה, תפילה אישית, עבודה שבלב, ריכוז בתפילה]
  summary:
    en: The Shema, the Amidah and grace after meals may be said in any language that one understands, though Hebrew is traditionally preferred. Prayer is called the service of the heart, and a little with intention is better than much without. Personal requests may be added in one's own words.
    fr: Le Chema, la Amida et le birkat hamazon peuvent se dire dans toute langue que l’on comprend, même si la tradition préfère l’hébreu. La prière est le service du cœur, et peu avec intention vaut mieux que beaucoup sans. On peut ajouter des demandes personnelles avec ses propres mots.
    he: קריאת שמע, תפילה וברכת המזון נאמרות בכל לשון שמבינים, אף שהמסורת מעדיפה עברית. התפילה היא עבודה שבלב, וטוב מעט בכוונה מהרבה בלא כוונה. אפשר להוסיף בקשות אישיות במילים משלכם.
  isPracticalRuling: true
  references:
    - Mishnah Sotah 7:1
    - Shulchan Arukh, Orach Chayim 101:4
    - Shulchan Arukh, Orach Chayim 98:1
    - Shulchan Arukh, Orach Chayim 1:4
    - Shulchan Arukh, Orach Chayim 119:1

- id: hallel-and-tachanun
  title:
    en: Hallel and Tachanun
    fr: Le Hallel et les supplications
    he: הלל ותחנון
  terms:
    en: [hallel, half hallel, tachanun, days without tachanun, psalms of praise]
    fr: [hallel, demi-hallel, tahanoun, supplications, psaumes de louange]
    he: [הלל, חצי הלל, תחנון, נפילת אפיים, ימים שאין אומרים תחנון]
  summary:
    en: Hallel, Psalms 113 to 118, is said in full on Sukkot, Shemini Atzeret, Hanukkah, Shavuot and the start of Passover, and shortened on Rosh Chodesh and the rest of Passover. Tachanun is the weekday supplication after the Amidah. It is omitted on festive days, throughout Nisan, in a house of mourning and when a bridegroom is present.
    fr: Le Hallel, psaumes 113 à 118, se dit en entier à Souccot, Chemini Atseret, Hanoucca, Chavouot et au début de Pessah, et abrégé à Roch Hodech et le reste de Pessah. Tahanoun est la supplication qui suit la Amida en semaine. On l’omet les jours festifs, tout le mois de Nissan, chez un endeuillé et en présence d’un marié.
    he: ההלל, מזמורים קי״ג עד קי״ח, נאמר בשלמותו בסוכות, בשמיני עצרת, בחנוכה, בשבועות ובתחילת פסח, ובדילוג בראש חודש ובשאר ימי הפסח. תחנון נאמר בחול אחרי העמידה. אין אומרים אותו בימי שמחה, בחודש ניסן, בבית האבל ובנוכחות חתן.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Scroll of Esther and Hanukkah 3:6
    - Shulchan Arukh, Orach Chayim 422:2
    - Shulchan Arukh, Orach Chayim 131:4
    - Kitzur Shulchan Arukh 22:8
    - Shulchan Arukh, Orach Chayim 131:6

- id: order-of-the-service
  title:
    en: The order of the morning service
    fr: Le déroulement de l’office du matin
    he: סדר תפילת שחרית
  terms:
    en: [order of prayers, pesukei dezimra, baruch sheamar, ashrei, aleinu, talk during prayers]
    fr: [ordre des prières, pessouké dezimra, baroukh chéamar, achré, alénou]
    he: [סדר התפילה, פסוקי דזמרה, ברוך שאמר, אשרי, עלינו לשבח, הפסק בתפילה]
  summary:
    en: The service moves from the morning blessings to psalms of praise, the Shema with its blessings, and the Amidah. Tachanun and the Torah reading follow on their days, and it closes with Ashrei and Aleinu. One does not converse from Barukh She'amar to the end of the Amidah.
    fr: L’office passe des bénédictions du matin aux psaumes de louange, au Chema avec ses bénédictions, puis à la Amida. Suivent, selon les jours, les supplications et la lecture de la Torah, puis Achré et Alénou. On ne converse pas de Baroukh Chéamar à la fin de la Amida.
    he: התפילה עוברת מברכות השחר לפסוקי דזמרה, לקריאת שמע וברכותיה ולעמידה. אחריהן תחנון וקריאת התורה בימיהם, ומסיימים ב״אשרי״ וב״עלינו״. אין משוחחים מ״ברוך שאמר״ עד סוף העמידה.
  isPracticalRuling: false
  references:
    - Kitzur Shulchan Arukh 14:1
    - Shulchan Arukh, Orach Chayim 51:4
    - Kitzur Shulchan Arukh 16:1
    - Kitzur Shulchan Arukh 25:1
    - Shulchan Arukh, Orach Chayim 132:2
