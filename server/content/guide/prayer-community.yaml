# Model-written; this content has had no rabbinic review.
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
    fr: [femmes et mitsvot, commandements liés au temps, femme et téfilines, femme et talit, prière des femmes, fille et tefiline]
    he: [מצוות עשה שהזמן גרמן, נשים ותפילין, נשים וטלית, תפילת נשים, חיוב נשים, נשים מניחות תפילין]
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
    - Kitzur Shulchan Arukh 15:11
