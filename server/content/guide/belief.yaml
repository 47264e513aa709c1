# Model-written; this content has had no rabbinic review.
- id: god
  title:
    en: God
    fr: Dieu
    he: האמונה באל
  terms:
    en: [god, one god, monotheism, does god have a body, believe in god, doubt, atheist, agnostic]
    fr: [dieu, dieu unique, monothéisme, croire en dieu, doute, athée, agnostique]
    he: [אלוהים, אחדות האל, אמונה, מציאות ה׳, ספקות באמונה, אתאיסט]
  summary:
    en: Judaism teaches one God, creator of all, without body or form. Maimonides reads the Bible's human descriptions of God as metaphor. Philosophers, mystics and modern thinkers have understood God very differently, and Reconstructionist thought often speaks of a power within nature rather than above it.
    fr: Le judaïsme enseigne un Dieu unique, créateur de tout, sans corps ni forme. Maïmonide lit comme des métaphores les descriptions humaines de Dieu dans la Bible. Philosophes, mystiques et penseurs modernes l’ont compris très diversement, et la pensée reconstructionniste parle souvent d’une puissance au sein de la nature.
    he: היהדות מלמדת שיש אל אחד, בורא הכול, שאין לו גוף ולא דמות. הרמב״ם קורא את תיאוריו האנושיים במקרא כמשל. פילוסופים, מקובלים והוגים מודרניים הבינו את האלוהות בדרכים שונות מאוד, וההגות הרקונסטרוקציוניסטית מדברת לרוב על כוח הפועל בתוך הטבע.
  isPracticalRuling: false
  references:
    - Deuteronomy 6:4
    - Mishneh Torah, Foundations of the Torah 1:1
    - Mishneh Torah, Foundations of the Torah 1:7
    - Mishneh Torah, Foundations of the Torah 1:9

- id: principles-of-faith
  title:
    en: Principles of faith
    fr: Les principes de la foi
    he: עיקרי האמונה
  terms:
    en: [thirteen principles, what do jews believe, ani maamin, yigdal, jewish creed]
    fr: [treize principes, croyances juives, ani maamin, yigdal, articles de foi]
    he: [שלושה עשר עיקרים, עיקרי האמונה, אני מאמין, יגדל, יסודות האמונה]
  summary:
    en: Maimonides listed thirteen principles concerning God, prophecy and Torah, reward and punishment, the messiah and resurrection. Orthodoxy treats them as its standard, though other medieval thinkers proposed different lists. The other movements study them without requiring a creed.
    fr: Maïmonide a énoncé treize principes sur Dieu, la prophétie et la Torah, la rétribution, le messie et la résurrection. L’orthodoxie en fait sa norme, bien que d’autres penseurs médiévaux aient proposé d’autres listes. Les autres courants les étudient sans imposer de credo.
    he: הרמב״ם מנה שלושה עשר עיקרים בענייני האל, הנבואה והתורה, שכר ועונש, המשיח ותחיית המתים. האורתודוקסיה רואה בהם אמת מידה, אף שהוגים אחרים בימי הביניים הציעו רשימות שונות. שאר הזרמים לומדים אותם בלי לחייב הצהרת אמונה.
  isPracticalRuling: false
  references:
    - Mishnah Sanhedrin 10:1
    - Mishneh Torah, Foundations of the Torah 1:1
    - Mishneh Torah, Repentance 3:7
    - Mishneh Torah, Repentance 3:8

- id: revelation
  title:
    en: Who wrote the Torah
    fr: L’origine de la Torah
    he: תורה מן השמים
  terms:
    en: [who wrote the torah, revelation, sinai, torah from heaven, biblical criticism, documentary hypothesis]
    fr: [qui a écrit la torah, révélation, sinaï, origine divine, critique biblique]
    he: [תורה מן השמים, מעמד הר סיני, מי כתב את התורה, התגלות, ביקורת המקרא]
  summary:
    en: Tradition holds that God gave the Torah to Moses at Sinai together with its oral explanation. Modern scholarship sees it as composed from several sources over time. How the movements answer this question shapes how they treat Jewish law.
    fr: Selon la tradition, Dieu a donné la Torah à Moïse au Sinaï avec son explication orale. La recherche moderne y voit un texte composé de plusieurs sources au fil du temps. La réponse de chaque courant détermine son rapport à la loi.
    he: לפי המסורת ניתנה התורה למשה בסיני עם פירושה שבעל פה. המחקר המודרני רואה בה חיבור שנערך ממקורות שונים לאורך זמן. תשובתו של כל זרם לשאלה זו מעצבת את יחסו להלכה.
  isPracticalRuling: false
  references:
    - Pirkei Avot 1:1
    - Mishneh Torah, Foundations of the Torah 8:1
    - Deuteronomy 31:9
    - Mishneh Torah, Repentance 3:8
  positions:
    orthodox:
      en: The written and oral Torah are God's word, given through Moses.
      fr: La Torah écrite et orale est la parole de Dieu, transmise par Moïse.
      he: התורה שבכתב ושבעל פה היא דבר ה׳ שניתן בידי משה.
    conservative:
      en: The Torah is both divine and human, and developed through history.
      fr: La Torah est à la fois divine et humaine, et s’est développée dans l’histoire.
      he: התורה אלוהית ואנושית כאחת, והתפתחה בהיסטוריה.
    reform:
      en: The Torah records Israel's encounter with God, and revelation continues.
      fr: La Torah témoigne de la rencontre d’Israël avec Dieu, et la révélation se poursuit.
      he: התורה מתעדת את מפגש ישראל עם האל, וההתגלות נמשכת.
    reconstructionist:
      en: The Torah is the Jewish people's own sacred creation in its search for the divine.
      fr: La Torah est l’œuvre sacrée du peuple juif en quête du divin.
      he: התורה היא יצירתו המקודשת של העם היהודי בחיפושו אחר האלוהי.

- id: afterlife
  title:
    en: The afterlife
    fr: La vie après la mort
    he: העולם הבא
  terms:
    en: [afterlife, heaven, hell, life after death, olam haba, resurrection, reincarnation, soul, gehinnom]
    fr: [vie après la mort, paradis, enfer, monde futur, résurrection, réincarnation, âme]
    he: [העולם הבא, גן עדן, גיהינום, תחיית המתים, גלגול נשמות, נשמה]
  summary:
    en: Rabbinic tradition teaches that the soul outlives the body, that the righteous of all nations share in the world to come, and that the dead will rise. Gehinnom is mostly seen as a purification of up to twelve months, and reincarnation is a kabbalistic belief. The emphasis stays on how to live now.
    fr: La tradition rabbinique enseigne que l’âme survit au corps, que les justes de toutes les nations ont part au monde futur et que les morts ressusciteront. Le Guéhinom est surtout vu comme une purification de douze mois au plus, et la réincarnation est une croyance kabbalistique. L’accent reste mis sur la vie présente.
    he: חז״ל מלמדים שהנשמה נשארת אחרי הגוף, שלחסידי אומות העולם יש חלק לעולם הבא ושהמתים יקומו. הגיהינום נתפס לרוב כזיכוך של עד שנים עשר חודש, וגלגול נשמות הוא אמונה קבלית. הדגש נשאר על החיים כאן.
  isPracticalRuling: false
  references:
    - Mishnah Sanhedrin 10:1
    - Mishneh Torah, Repentance 8:2
    - Daniel 12:2
    - Ecclesiastes 12:7
    - Mishnah Eduyot 2:10
  positions:
    orthodox:
      en: The world to come and bodily resurrection are principles of faith.
      fr: Le monde futur et la résurrection des corps sont des principes de foi.
      he: העולם הבא ותחיית המתים הם מעיקרי האמונה.
    conservative:
      en: The traditional language is kept, and read literally or figuratively.
      fr: Le langage traditionnel est conservé, lu au sens propre ou figuré.
      he: הנוסח המסורתי נשמר, ומובן כפשוטו או כמשל.
    reform:
      en: Beliefs vary, and stress the enduring spirit or legacy rather than bodily resurrection.
      fr: Les croyances varient et privilégient l’esprit ou l’héritage qui demeure plutôt que la résurrection des corps.
      he: האמונות מגוונות, ומדגישות את הישארות הרוח או המורשת ולא את תחיית הגוף.
    reconstructionist:
      en: Beliefs vary, and stress the enduring spirit or legacy rather than bodily resurrection.
      fr: Les croyances varient et privilégient l’esprit ou l’héritage qui demeure plutôt que la résurrection des corps.
      he: האמונות מגוונות, ומדגישות את הישארות הרוח או המורשת ולא את תחיית הגוף.

- id: free-will
  title:
    en: Free will
    fr: Le libre arbitre
    he: בחירה חופשית
  terms:
    en: [free will, predestination, yetzer hara, evil inclination, original sin, fate, destiny, devil, satan, god knows everything]
    fr: [libre arbitre, prédestination, mauvais penchant, péché originel, destin, diable, satan, dieu sait tout, avoir le choix]
    he: [בחירה חופשית, ידיעה ובחירה, יצר הרע, הכול צפוי, גורל, שטן, אלוהים יודע הכול]
  summary:
    en: 'Every person is free to choose good or evil and is responsible for the choice. People have both a good and an evil inclination, but are not born guilty. Rabbi Akiva holds both sides of the paradox: all is foreseen, yet freedom is given.'
    fr: 'Chacun est libre de choisir le bien ou le mal et en répond. L’être humain a un bon et un mauvais penchant, mais ne naît pas coupable. Rabbi Akiva tient les deux termes du paradoxe : tout est prévu, et la liberté est donnée.'
    he: 'כל אדם חופשי לבחור בטוב או ברע ואחראי לבחירתו. יש באדם יצר טוב ויצר רע, אך אין הוא נולד אשם. רבי עקיבא אוחז בשני צדי הפרדוקס: ״הכול צפוי והרשות נתונה״.'
  isPracticalRuling: false
  references:
    - Mishneh Torah, Repentance 5:1
    - Deuteronomy 30:19
    - Pirkei Avot 3:15
    - Mishneh Torah, Repentance 5:5
    - Ezekiel 18:20

- id: suffering
  title:
    en: Why good people suffer
    fr: La souffrance du juste
    he: צדיק ורע לו
  terms:
    en: [why do bad things happen, suffering, problem of evil, job, reward and punishment, angry at god, why does god allow, tragedy, faith and the holocaust]
    fr: [pourquoi la souffrance, problème du mal, job, souffrance du juste, récompense et châtiment, pourquoi dieu laisse, pourquoi dieu permet, malheur, la foi et la shoah]
    he: [צדיק ורע לו, ייסורים, בעיית הרוע, איוב, שכר ועונש, דברים רעים לאנשים טובים, אסון, האמונה והשואה]
  summary:
    en: 'Jewish sources give no single answer: they speak of justice in the world to come, of testing, of human freedom and of mystery. Abraham, Jeremiah and Job all argue with God. Telling a sufferer that their sins are the cause is forbidden.'
    fr: 'Les sources juives ne donnent pas de réponse unique : elles parlent de justice dans le monde futur, d’épreuve, de liberté humaine et de mystère. Abraham, Jérémie et Job contestent Dieu. Il est interdit de dire à qui souffre que ses fautes en sont la cause.'
    he: 'אין במקורות תשובה אחת: הם מדברים על צדק בעולם הבא, על ניסיון, על חירות האדם ועל מסתורין. אברהם, ירמיהו ואיוב מתווכחים עם האל. אסור לומר לסובל שחטאיו גרמו לו.'
  isPracticalRuling: false
  references:
    - Pirkei Avot 4:15
    - Jeremiah 12:1
    - Job 38:4
    - Shulchan Arukh, Choshen Mishpat 228:4
    - Genesis 18:25

- id: creation-and-science
  title:
    en: Creation and science
    fr: Création et science
    he: הבריאה והמדע
  terms:
    en: [creation, evolution, age of the universe, science and torah, big bang, dinosaurs]
    fr: [création, évolution, âge de l'univers, science et torah, big bang]
    he: [בריאת העולם, אבולוציה, גיל העולם, תורה ומדע, המפץ הגדול]
  summary:
    en: Genesis teaches that the world is God's creation and is good, and the Mishnah treats the account as having hidden depths. Maimonides saw the study of nature as a path to loving God. The non-Orthodox movements and many Orthodox thinkers accept evolution and an ancient universe, while others read the six days literally.
    fr: La Genèse enseigne que le monde est l’œuvre de Dieu et qu’il est bon, et la Michna prête au récit un sens caché. Maïmonide voyait dans l’étude de la nature une voie vers l’amour de Dieu. Les courants non orthodoxes et bien des penseurs orthodoxes admettent l’évolution et un univers ancien, d’autres lisent les six jours à la lettre.
    he: ספר בראשית מלמד שהעולם נברא בידי האל והוא טוב, והמשנה רואה במעשה בראשית סוד. הרמב״ם ראה בחקר הטבע דרך לאהבת ה׳. הזרמים הלא־אורתודוקסיים והוגים אורתודוקסים רבים מקבלים את האבולוציה ואת גילו העתיק של היקום, ואחרים מבינים את ששת הימים כפשוטם.
  isPracticalRuling: false
  references:
    - Genesis 1:1
    - Mishnah Chagigah 2:1
    - Mishneh Torah, Foundations of the Torah 2:2
    - Genesis 1:31

- id: superstition
  title:
    en: Astrology, magic and omens
    fr: Astrologie, magie et présages
    he: אסטרולוגיה, כישוף וניחוש
  terms:
    en: [astrology, horoscope, fortune teller, evil eye, amulet, magic, superstition]
    fr: [astrologie, horoscope, voyance, mauvais œil, amulette, superstition]
    he: [אסטרולוגיה, הורוסקופ, מגדת עתידות, עין הרע, קמע, כישוף]
  summary:
    en: The Torah forbids divination, sorcery and consulting the dead, and the codes rule against consulting astrologers. Maimonides calls these arts false, while other authorities thought them real but forbidden. Customs around amulets and the evil eye are widespread in some communities and rejected in others.
    fr: La Torah interdit la divination, la sorcellerie et la nécromancie, et les codes défendent de consulter les astrologues. Maïmonide tient ces arts pour mensongers, d’autres pour réels mais interdits. Amulettes et crainte du mauvais œil sont répandues dans certaines communautés et rejetées dans d’autres.
    he: התורה אוסרת ניחוש, כישוף ודרישה אל המתים, ונפסק שאין שואלים בחוזים בכוכבים. הרמב״ם רואה בכל אלה שקר, ואחרים סברו שיש בהם ממש אך הם אסורים. מנהגי קמעות ועין הרע נפוצים בקהילות מסוימות ונדחים באחרות.
  isPracticalRuling: true
  references:
    - Deuteronomy 18:10
    - Kitzur Shulchan Arukh 166:1
    - Shulchan Arukh, Yoreh De'ah 179:1
    - Mishneh Torah, Foreign Worship and Customs of the Nations 11:16

- id: mysticism
  title:
    en: Kabbalah, Hasidism and angels
    fr: Kabbale, hassidisme et anges
    he: קבלה, חסידות ומלאכים
  terms:
    en: [kabbalah, zohar, mysticism, sefirot, hasidism, angels]
    fr: [kabbale, zohar, mystique, sefirot, hassidisme, anges]
    he: [קבלה, זוהר, תורת הסוד, ספירות, חסידות, מלאכים]
  summary:
    en: Jewish mysticism begins with Ezekiel's vision of the chariot and its angels, which the Mishnah reserves for mature students. Kabbalah, whose main work is the Zohar, describes God's presence through ten sefirot. Hasidism brought these ideas to ordinary people in the eighteenth century, stressing joy and devotion.
    fr: La mystique juive part de la vision du char et des anges d’Ézéchiel, que la Michna réserve aux élèves mûrs. La Kabbale, dont l’œuvre majeure est le Zohar, décrit la présence divine à travers dix sefirot. Le hassidisme a popularisé ces idées au XVIIIe siècle, en insistant sur la joie et la ferveur.
    he: ראשית תורת הסוד בחזון המרכבה והמלאכים של יחזקאל, שהמשנה מייחדת לתלמידים בשלים. הקבלה, שחיבורה המרכזי הוא הזוהר, מתארת את האלוהות בעשר ספירות. החסידות הביאה רעיונות אלה לכלל העם במאה השמונה עשרה, בדגש על שמחה ודבקות.
  isPracticalRuling: false
  references:
    - Mishnah Chagigah 2:1
    - Ezekiel 1:1
    - Mishneh Torah, Foundations of the Torah 4:13
    - Mishneh Torah, Foundations of the Torah 2:3
