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
    en: [amidah, shemoneh esrei, standing prayer, face jerusalem, bowing, three steps back, interrupt prayer]
    fr: [amida, chemoné essré, prière debout, direction de jérusalem, s'incliner]
    he: [עמידה, שמונה עשרה, כיוון התפילה, כריעות, שלוש פסיעות]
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
    en: [missed mincha, missed shacharit, tashlumin, make up a prayer, late to shul, what to skip]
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

- id: minyan
  title:
    en: The minyan and who counts
    fr: Le minyan et sa composition
    he: מניין ומי מצטרף אליו
  terms:
    en: [minyan, quorum, ten men, women in a minyan, pray alone, count a child]
    fr: [minyan, minyane, quorum, dix hommes, femmes dans le minyan, prier seul]
    he: [מניין, עשרה, נשים במניין, תפילה בציבור, תפילה ביחידות]
  summary:
    en: Kaddish, Barekhu, Kedushah and the public Torah reading require a quorum of ten adult Jews. Praying with a community is preferred, but the rest of the service can be said alone.
    fr: Le Kaddich, Barekhou, la Kedoucha et la lecture publique de la Torah demandent dix Juifs adultes. Prier en communauté est préférable, mais le reste de l’office peut se dire seul.
    he: קדיש, ברכו, קדושה וקריאת התורה טעונים עשרה יהודים בוגרים. תפילה בציבור עדיפה, אך את שאר התפילה אפשר לומר ביחידות.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 55:1
    - Kitzur Shulchan Arukh 15:1
    - Mishnah Megillah 4:3
    - Shulchan Arukh, Orach Chayim 90:9
    - Shulchan Arukh, Orach Chayim 55:4
  positions:
    orthodox:
      en: Only men aged thirteen and over count.
      fr: Seuls comptent les hommes de treize ans et plus.
      he: רק גברים מגיל שלוש עשרה מצטרפים.
    conservative:
      en: Women have been allowed to count since 1973, and do in nearly all congregations.
      fr: Les femmes peuvent compter depuis 1973, et comptent presque partout.
      he: מאז 1973 מותר לצרף נשים, וכך נוהגות כמעט כל הקהילות.
    reform:
      en: Adults of every gender count equally.
      fr: Tous les adultes comptent, sans distinction de genre.
      he: בוגרים מכל מגדר מצטרפים באופן שווה.
    reconstructionist:
      en: Adults of every gender count equally.
      fr: Tous les adultes comptent, sans distinction de genre.
      he: בוגרים מכל מגדר מצטרפים באופן שווה.
  rulings:
    - id: women-and-the-minyan-2002
      movement: conservative
      title: Women and the Minyan
      issuer: Rabbi David Fine, Committee on Jewish Law and Standards
      year: 2002
      url: https://docslib.org/doc/3178277/women-and-the-minyan
      summary:
        en: Examines the basis for counting women in the minyan, which the movement permitted in 1973.
        fr: Examine le fondement du compte des femmes dans le minyan, permis par le mouvement en 1973.
        he: בוחנת את הבסיס לצירוף נשים למניין, שהותר בתנועה בשנת 1973.

- id: minyan-by-video
  title:
    en: A minyan by video
    fr: Un minyan en visioconférence
    he: מניין בשיחת וידאו
  terms:
    en: [zoom minyan, virtual minyan, online minyan, kaddish on zoom, remote prayer]
    fr: [minyan sur zoom, minyan virtuel, minyan en ligne, kaddich à distance, visioconférence]
    he: [מניין בזום, מניין וירטואלי, מניין מקוון, קדיש בזום, תפילה מרחוק]
  summary:
    en: The codes require the ten members of a minyan to be in one place. Once such a minyan exists, someone who hears it from elsewhere may answer. Whether a video call is one place has been debated, especially since 2020.
    fr: Les codes exigent que les dix membres du minyan soient en un même lieu. Une fois ce minyan réuni, qui l’entend d’ailleurs peut répondre. On débat, surtout depuis 2020, pour savoir si une visioconférence forme un même lieu.
    he: לפי ההלכה על כל העשרה להיות במקום אחד. משנוצר מניין כזה, גם השומע ממקום אחר רשאי לענות. השאלה אם שיחת וידאו היא מקום אחד נדונה בעיקר מאז 2020.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 55:13
    - Shulchan Arukh, Orach Chayim 55:20
    - Shulchan Arukh, Orach Chayim 55:14
  positions:
    orthodox:
      en: A video call does not form a minyan.
      fr: Une visioconférence ne forme pas un minyan.
      he: שיחת וידאו אינה יוצרת מניין.
    conservative:
      en: One may join an in-person minyan remotely, and opinions differ on a wholly remote one.
      fr: On peut rejoindre à distance un minyan physique, et les avis divergent sur un minyan entièrement virtuel.
      he: אפשר להצטרף מרחוק למניין פיזי, ולגבי מניין מקוון לגמרי הדעות חלוקות.
    reform:
      en: Many communities accept an online gathering, especially in time of need.
      fr: Bien des communautés acceptent une assemblée en ligne, surtout en cas de besoin.
      he: קהילות רבות מקבלות התכנסות מקוונת, בייחוד בשעת הצורך.
    reconstructionist:
      en: Many communities accept an online gathering, especially in time of need.
      fr: Bien des communautés acceptent une assemblée en ligne, surtout en cas de besoin.
      he: קהילות רבות מקבלות התכנסות מקוונת, בייחוד בשעת הצורך.
  rulings:
    - id: minyan-in-person-2021
      movement: conservative
      title: A Minyan Is Constituted in Person
      issuer: Rabbi David Fine, Committee on Jewish Law and Standards
      year: 2021
      url: https://docslib.org/doc/8974649/oh-55-14-2021b-a-minyan-is-constituted-in-person-rabbi-david
      summary:
        en: Holds that a minyan is formed by people gathered in person.
        fr: Soutient qu’un minyan se forme de personnes physiquement réunies.
        he: קובעת שמניין נוצר בהתכנסות פיזית.
    - id: minyan-by-video-2021
      movement: conservative
      title: Counting a Minyan via Video Conference
      issuer: Rabbi Joshua Heller, Committee on Jewish Law and Standards
      year: 2021
      url: https://docslib.org/doc/7982917/heller-zoom-minyan-page-1-of-50-oh-55-14-2021a-rabbi-joshua-heller-10-menahem-av-2021-counting-a-minyan-via-video-conference-a
      summary:
        en: Offers several options for counting a minyan by video.
        fr: Propose plusieurs options pour compter un minyan par vidéo.
        he: מציעה כמה אפשרויות לצירוף מניין בווידאו.

- id: women-and-commandments
  title:
    en: Women and time-bound commandments
    fr: Les femmes et les commandements liés au temps
    he: נשים ומצוות שהזמן גרמן
  terms:
    en: [women and mitzvot, time-bound, women tefillin, women tallit, are women obligated to pray]
    fr: [femmes et mitsvot, commandements liés au temps, femme et téfilines, femme et talit, prière des femmes]
    he: [מצוות עשה שהזמן גרמן, נשים ותפילין, נשים וטלית, תפילת נשים, חיוב נשים]
  summary:
    en: The Mishnah exempts women from most positive commandments tied to a time, such as tefillin, sukkah and shofar. It obligates them in prayer, mezuzah and grace after meals, and the codes add kiddush, matzah, Megillah and Hanukkah lights. Women have long chosen to perform many of the others.
    fr: La Michna dispense les femmes de la plupart des commandements positifs liés au temps, comme les téfilines, la soucca et le chofar. Elle les oblige à la prière, à la mezouza et au birkat hamazon, et les codes ajoutent kiddouch, matsa, Meguila et Hanoucca. Depuis longtemps, des femmes en accomplissent bien d’autres par choix.
    he: המשנה פוטרת נשים מרוב מצוות העשה שהזמן גרמן, כמו תפילין, סוכה ושופר. היא מחייבת אותן בתפילה, במזוזה ובברכת המזון, והפוסקים מוסיפים קידוש, מצה, מגילה ונר חנוכה. מאז ומעולם בחרו נשים לקיים רבות מן האחרות.
  isPracticalRuling: true
  references:
    - Mishnah Kiddushin 1:7
    - Mishnah Berakhot 3:3
    - Shulchan Arukh, Orach Chayim 17:2
    - Shulchan Arukh, Orach Chayim 38:3
    - Mishneh Torah, Foreign Worship and Customs of the Nations 12:3
  positions:
    orthodox:
      en: Women are exempt and may perform most of them, though tallit and tefillin are generally discouraged.
      fr: Les femmes en sont dispensées et peuvent accomplir la plupart, talit et téfilines étant en général déconseillés.
      he: נשים פטורות ורשאיות לקיים את רובן, אך בדרך כלל אין מעודדים טלית ותפילין.
    conservative:
      en: A 2014 ruling holds women and men equally obligated.
      fr: Une décision de 2014 oblige également femmes et hommes.
      he: פסיקה משנת 2014 מחייבת נשים וגברים במידה שווה.
    reform:
      en: The commandments make no distinction by gender.
      fr: Les commandements ne font aucune distinction de genre.
      he: אין הבחנה מגדרית במצוות.
    reconstructionist:
      en: The commandments make no distinction by gender.
      fr: Les commandements ne font aucune distinction de genre.
      he: אין הבחנה מגדרית במצוות.

- id: women-in-the-synagogue
  title:
    en: Seating, aliyot and women rabbis
    fr: Places, montées à la Torah et femmes rabbins
    he: מחיצה, עליות לנשים והסמכת נשים
  terms:
    en: [mechitza, mixed seating, women rabbis, women reading torah, aliyah for women, egalitarian]
    fr: [mehitsa, mixité à la synagogue, femme rabbin, femmes et lecture de la torah, égalitaire]
    he: [מחיצה, ישיבה מעורבת, נשים רבות, עלייה לתורה לנשים, עזרת נשים]
  summary:
    en: Separate seating is traced to a women's gallery built in the Temple. The codes say that a woman could in principle be called to the Torah, but is not because of the congregation's dignity. The Bible knows women leaders such as Deborah, while ordaining women is a modern question.
    fr: La séparation des places remonte à une galerie des femmes bâtie au Temple. Selon les codes, une femme pourrait en principe monter à la Torah, mais ne le fait pas par égard pour l’assemblée. La Bible connaît des dirigeantes comme Déborah, et l’ordination des femmes est une question moderne.
    he: מקור הישיבה הנפרדת בגזוזטרה שנבנתה לנשים במקדש. לפי הפוסקים אישה יכולה עקרונית לעלות לתורה, אך אינה עולה מפני כבוד הציבור. המקרא מכיר מנהיגות כדבורה, והסמכת נשים היא שאלה מודרנית.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 282:3
    - Mishnah Middot 2:5
    - Mishneh Torah, Shofar, Sukkah and Lulav 8:12
    - Judges 4:4
  positions:
    orthodox:
      en: A partition is required and men lead; the main bodies do not ordain women, though a few institutions do.
      fr: Une séparation est requise et les hommes officient ; les grandes instances n’ordonnent pas de femmes, contrairement à quelques instituts.
      he: נדרשת מחיצה וגברים מובילים את התפילה; הגופים המרכזיים אינם מסמיכים נשים, אך מוסדות אחדים כן.
    conservative:
      en: Nearly all congregations are egalitarian, and women have been ordained since 1985.
      fr: Presque toutes les communautés sont égalitaires, et des femmes sont ordonnées depuis 1985.
      he: כמעט כל הקהילות שוויוניות, ונשים מוסמכות מאז 1985.
    reform:
      en: All roles are open to all, and women have been ordained since 1972.
      fr: Tous les rôles sont ouverts à tous, et des femmes sont ordonnées depuis 1972.
      he: כל התפקידים פתוחים לכול, ונשים מוסמכות מאז 1972.
    reconstructionist:
      en: All roles are open to all, and women have been ordained since 1974.
      fr: Tous les rôles sont ouverts à tous, et des femmes sont ordonnées depuis 1974.
      he: כל התפקידים פתוחים לכול, ונשים מוסמכות מאז 1974.

- id: torah-reading
  title:
    en: Being called to the Torah
    fr: Monter à la Torah
    he: עלייה לתורה
  terms:
    en: [aliyah, called to the torah, torah reading, how many aliyot, kohen levi yisrael, hagbah]
    fr: [montée à la torah, aliya, lecture de la torah, nombre de montées, cohen lévi israël]
    he: [עלייה לתורה, קריאת התורה, מספר העולים, כהן לוי ישראל, הגבהה]
  summary:
    en: The Torah is read on Mondays, Thursdays, Shabbat, festivals and fasts. Three people are called on weekdays, four on Rosh Chodesh, five on festivals, six on Yom Kippur and seven on Shabbat morning, traditionally a kohen first and a Levite second. Each says a blessing before and after the passage.
    fr: On lit la Torah le lundi, le jeudi, le Chabbat, les fêtes et les jeûnes. On appelle trois personnes en semaine, quatre à Roch Hodech, cinq les fêtes, six à Kippour et sept le Chabbat matin, traditionnellement un cohen puis un lévi d’abord. Chacune dit une bénédiction avant et après le passage.
    he: קוראים בתורה בשני, בחמישי, בשבת, במועדים ובתעניות. בחול עולים שלושה, בראש חודש ארבעה, ביום טוב חמישה, ביום הכיפורים שישה ובשבת בבוקר שבעה, ולפי המסורת כהן ראשון ולוי אחריו. כל עולה מברך לפני הקריאה ואחריה.
  isPracticalRuling: true
  references:
    - Mishnah Megillah 4:2
    - Shulchan Arukh, Orach Chayim 135:3
    - Shulchan Arukh, Orach Chayim 139:4
    - Kitzur Shulchan Arukh 23:2
    - Shulchan Arukh, Orach Chayim 135:1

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

- id: priestly-blessing
  title:
    en: The priestly blessing
    fr: La bénédiction des cohanim
    he: ברכת כהנים
  terms:
    en: [birkat kohanim, priestly blessing, duchening, blessing the children, may the lord bless you]
    fr: [birkat cohanim, bénédiction sacerdotale, bénédiction des prêtres, bénir les enfants, cohanim]
    he: [ברכת כהנים, נשיאת כפיים, דוכן, ברכת הילדים, יברכך]
  summary:
    en: Kohanim, descendants of Aaron, raise their hands and bless the congregation with three verses from Numbers. Parents use the same words to bless their children on Friday night. In Reform and Reconstructionist synagogues the prayer leader usually says it.
    fr: Les cohanim, descendants d’Aaron, lèvent les mains et bénissent l’assemblée par trois versets des Nombres. Les parents bénissent leurs enfants avec les mêmes mots le vendredi soir. Dans les synagogues réformées et reconstructionnistes, c’est en général l’officiant qui la dit.
    he: הכהנים, צאצאי אהרן, נושאים את כפיהם ומברכים את הקהל בשלושה פסוקים מספר במדבר. הורים מברכים באותן מילים את ילדיהם בליל שבת. בבתי כנסת רפורמיים ורקונסטרוקציוניסטיים אומר אותה בדרך כלל שליח הציבור.
  isPracticalRuling: true
  references:
    - Numbers 6:24
    - Kitzur Shulchan Arukh 100:1
    - Shulchan Arukh, Orach Chayim 128:1
    - Numbers 6:23
  customs:
    ashkenazi:
      en: Outside Israel it is given only on festivals.
      fr: Hors d’Israël, elle n’a lieu que les jours de fête.
      he: בחוץ לארץ נושאים כפיים רק ביום טוב.
    sephardi:
      en: Many communities give it every day.
      fr: Bien des communautés la font chaque jour.
      he: בקהילות רבות נושאים כפיים בכל יום.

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

- id: synagogue-conduct
  title:
    en: Conduct in the synagogue
    fr: Se conduire à la synagogue
    he: קדושת בית הכנסת
  terms:
    en: [synagogue, shul etiquette, talking during davening, eating in shul, walk in front of someone praying]
    fr: [synagogue, parler pendant l'office, respect de la synagogue, manger à la synagogue, passer devant quelqu'un qui prie]
    he: [בית כנסת, דיבור בתפילה, קדושת בית הכנסת, אכילה בבית כנסת, מעבר לפני המתפלל]
  summary:
    en: A synagogue is called a small sanctuary, and is not a place for idle talk, ordinary meals or shortcuts. One does not chat during the repetition of the Amidah or the Torah reading, or pass close in front of someone saying the Amidah.
    fr: 'La synagogue est un petit sanctuaire : on n’y bavarde pas, on n’y prend pas de repas ordinaire et on ne s’en sert pas de raccourci. On ne parle ni pendant la répétition de la Amida ni pendant la lecture de la Torah, et l’on ne passe pas juste devant qui dit la Amida.'
    he: בית הכנסת הוא מקדש מעט, ואין נוהגים בו שיחה בטלה, סעודת חול או קיצור דרך. אין משוחחים בחזרת הש״ץ ובקריאת התורה, ואין עוברים סמוך לפני המתפלל.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 13:1
    - Shulchan Arukh, Orach Chayim 151:1
    - Shulchan Arukh, Orach Chayim 124:7
    - Shulchan Arukh, Orach Chayim 102:4
    - Shulchan Arukh, Orach Chayim 146:2

- id: leading-prayer
  title:
    en: The prayer leader and Kedushah
    fr: L’officiant et la Kedoucha
    he: שליח הציבור וקדושה
  terms:
    en: [chazzan, cantor, lead services, repetition of the amidah, kedushah, shaliach tzibbur]
    fr: [hazan, officiant, diriger l'office, répétition de la amida, kedoucha]
    he: [חזן, שליח ציבור, חזרת הש״ץ, קדושה, מודים דרבנן]
  summary:
    en: A prayer leader need not be a rabbi, but should be of good character, fluent and acceptable to the community. The Amidah is repeated aloud for those who cannot say it themselves. The congregation listens, answers amen and stands to join in the Kedushah.
    fr: L’officiant n’a pas à être rabbin, mais il doit être de bonne conduite, lire couramment et être agréé par la communauté. Il répète la Amida à voix haute pour ceux qui ne savent pas la dire. L’assemblée écoute, répond amen et se lève pour la Kedoucha.
    he: שליח הציבור אינו חייב להיות רב, אך ראוי שיהיה הגון, רגיל בקריאה ומקובל על הקהל. הוא חוזר על העמידה בקול בעבור מי שאינו יודע להתפלל. הקהל מקשיב, עונה אמן ועומד לקדושה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 53:4
    - Shulchan Arukh, Orach Chayim 124:1
    - Kitzur Shulchan Arukh 20:1
    - Shulchan Arukh, Orach Chayim 125:1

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
