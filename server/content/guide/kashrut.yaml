# Model-written; this content has had no rabbinic review.
- id: what-is-kosher
  title:
    en: What kosher means
    fr: Ce que signifie cacher
    he: מהי כשרות
  terms:
    en: [what is kosher, keep kosher, kashrut, dietary laws, why kosher, treif, hechsher, kosher symbol, ou symbol, certification, packaged food, ingredients, kosher crackers, gelatin]
    fr: [manger cacher, cacherout, casher, lois alimentaires, pourquoi manger cacher, logo cacher, certification, ingrédients, biscuit cacher, gélatine]
    he: [כשרות, מהו כשר, שמירת כשרות, מאכלות אסורות, הכשר, סמל כשרות, תעודת כשרות, רכיבים, חטיף כשר, ג׳לטין]
  summary:
    en: Kashrut permits only certain animals, properly slaughtered and drained of blood, and separates meat from milk. The Torah links these laws to holiness. Certification means that a supervisor has checked ingredients and equipment, not that the food was blessed.
    fr: La cacherout ne permet que certains animaux, abattus rituellement et vidés de leur sang, et sépare la viande du lait. La Torah rattache ces lois à la sainteté. Une certification atteste le contrôle des ingrédients et du matériel, non une bénédiction.
    he: הכשרות מתירה רק בעלי חיים מסוימים, שנשחטו כדין והוצא דמם, ומפרידה בין בשר לחלב. התורה קושרת דינים אלה לקדושה. הכשר מעיד שמשגיח בדק את הרכיבים והכלים, ולא שהמזון בורך.
  isPracticalRuling: true
  references:
    - Leviticus 11:47
    - Leviticus 11:44
    - Deuteronomy 14:21
    - Mishneh Torah, Forbidden Foods 1:1
  positions:
    orthodox:
      en: The dietary laws are binding.
      fr: Les lois alimentaires sont obligatoires.
      he: דיני הכשרות מחייבים.
    conservative:
      en: The dietary laws are binding.
      fr: Les lois alimentaires sont obligatoires.
      he: דיני הכשרות מחייבים.
    reform:
      en: Once rejected, they are now a choice that many adopt in part or join to ethical eating.
      fr: Jadis rejetées, elles sont un choix que beaucoup adoptent en partie ou lient à une alimentation éthique.
      he: בעבר נדחו, וכיום הם בחירה שרבים מאמצים בחלקה או משלבים באכילה מוסרית.
    reconstructionist:
      en: Kashrut is a valued practice whose form each community decides.
      fr: La cacherout est une pratique estimée dont chaque communauté fixe la forme.
      he: הכשרות היא נוהג מוערך, וכל קהילה קובעת את צורתו.
  rulings:
    - id: pittsburgh-platform-1885
      movement: reform
      title: The Pittsburgh Platform
      issuer: Pittsburgh conference of Reform rabbis
      year: 1885
      url: https://en.wikipedia.org/wiki/Pittsburgh_Platform
      summary:
        en: An early Reform statement that rejected the dietary laws; later statements are more open to them.
        fr: Déclaration réformée ancienne qui rejetait les lois alimentaires ; les suivantes y sont plus ouvertes.
        he: הצהרה רפורמית מוקדמת שדחתה את דיני הכשרות; הצהרות מאוחרות פתוחות להם יותר.

- id: kosher-animals
  title:
    en: Kosher animals and birds
    fr: Animaux et oiseaux permis
    he: בהמות ועופות טהורים
  terms:
    en: [kosher animals, pork, pig, split hooves, chew the cud, kosher birds, rabbit, turkey, animals that may be eaten]
    fr: [animaux cachers, porc, sabot fendu, ruminant, oiseaux permis, lapin, animaux qu’on peut manger]
    he: [סימני טהרה, חזיר, מפריס פרסה, מעלה גרה, עופות טהורים, חיות שמותר לאכול]
  summary:
    en: A land animal is kosher if it has split hooves and chews the cud, like cattle, sheep, goats and deer, but not pigs, rabbits or horses. The Torah lists forbidden birds, mostly predators, and in practice only birds with a tradition are eaten. Milk and eggs follow the animal, while bees' honey is permitted.
    fr: Un animal terrestre est cacher s’il a le sabot fendu et rumine, comme le bœuf, le mouton, la chèvre et le cerf, mais non le porc, le lapin ou le cheval. La Torah énumère les oiseaux interdits, surtout des rapaces, et l’on ne mange que ceux qu’atteste une tradition. Lait et œufs suivent l’animal, mais le miel est permis.
    he: בהמה או חיה טהורה מפריסה פרסה ומעלה גרה, כמו בקר, צאן ואייל, ולא חזיר, ארנבת או סוס. התורה מונה את העופות האסורים, רובם דורסים, ולמעשה אוכלים רק עוף שיש עליו מסורת. חלב וביצים דינם כבעל החיים, ודבש דבורים מותר.
  isPracticalRuling: true
  references:
    - Leviticus 11:3
    - Leviticus 11:7
    - Shulchan Arukh, Yoreh De'ah 79:1
    - Shulchan Arukh, Yoreh De'ah 82:2
    - Mishneh Torah, Forbidden Foods 3:1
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
      en: The same species count as kosher, and each person decides whether to avoid the others.
      fr: Les mêmes espèces sont dites cachères, et chacun décide d’éviter ou non les autres.
      he: אותם מינים נחשבים כשרים, וכל אדם מחליט אם להימנע מהאחרים.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: fish-and-seafood
  title:
    en: Fish and seafood
    fr: Poissons et fruits de mer
    he: דגים ופירות ים
  terms:
    en: [kosher fish, fins and scales, shellfish, shrimp, lobster, fish and meat, fish with cheese, lox]
    fr: [poisson cacher, nageoires et écailles, fruits de mer, crevettes, poisson et viande, moules, calamar]
    he: [דגים כשרים, סנפיר וקשקשת, פירות ים, שרימפס, דג ובשר, סושי, קלמרי]
  summary:
    en: Fish are kosher if they have fins and scales, so shellfish, eel, catfish and shark are not. They need no ritual slaughter and are pareve. The codes forbid eating fish together with meat as a health precaution, and many Sephardim also avoid fish with milk.
    fr: Un poisson est cacher s’il a nageoires et écailles, ce qui exclut fruits de mer, anguille, silure et requin. Il ne demande pas d’abattage rituel et il est parvé. Les codes interdisent de le manger avec de la viande par précaution sanitaire, et bien des Séfarades l’évitent aussi avec le lait.
    he: דג כשר הוא בעל סנפיר וקשקשת, ולכן פירות ים, צלופח, שפמנון וכריש אסורים. דגים אינם טעונים שחיטה והם פרווה. הפוסקים אסרו לאכול דג עם בשר משום סכנה, וספרדים רבים נמנעים גם מדג בחלב.
  isPracticalRuling: true
  references:
    - Leviticus 11:9
    - Shulchan Arukh, Yoreh De'ah 83:1
    - Kitzur Shulchan Arukh 33:1
    - Shulchan Arukh, Yoreh De'ah 116:2
    - Mishneh Torah, Forbidden Foods 1:24
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: Only fish with fins and scales are eaten, though some rulings accept swordfish and allow fish with meat.
      fr: On ne mange que les poissons à nageoires et écailles, mais certaines décisions admettent l’espadon et le poisson avec la viande.
      he: אוכלים רק דגים בעלי סנפיר וקשקשת, אך יש פסיקות המתירות דג חרב ואכילת דג עם בשר.
    reform:
      en: The same species count as kosher, and each person decides whether to avoid the others.
      fr: Les mêmes espèces sont dites cachères, et chacun décide d’éviter ou non les autres.
      he: אותם מינים נחשבים כשרים, וכל אדם מחליט אם להימנע מהאחרים.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: slaughter-and-salting
  title:
    en: Slaughter, salting and glatt
    fr: Abattage, salage et glatt
    he: שחיטה, מליחה ובשר חלק
  terms:
    en: [shechita, kosher slaughter, glatt, salting meat, liver, blood, kosher meat, halal]
    fr: [chehita, abattage rituel, glatt, salage de la viande, foie, sang, halal]
    he: [שחיטה, מליחה, בשר חלק, גלאט, צליית כבד, איסור דם]
  summary:
    en: A trained slaughterer kills the animal with an uninterrupted cut from a flawless knife, and it is then checked for defects. Forbidden fats and the sciatic nerve are removed, and the blood is drawn out by soaking and salting, or for liver by broiling. Glatt means that the lungs were free of adhesions.
    fr: Un abatteur formé tue l’animal d’un geste continu avec un couteau sans défaut, puis on l’examine. On retire les graisses interdites et le nerf sciatique, et l’on extrait le sang par trempage et salage, ou au gril pour le foie. Glatt signifie que les poumons étaient sans adhérences.
    he: שוחט מוסמך שוחט בתנועה רצופה בסכין בלי פגם, ואחר כך בודקים שאין טרפה. מסירים את החֵלב ואת גיד הנשה, ומוציאים את הדם בהשריה ובמליחה, ובכבד בצלייה. ״חלק״ פירושו שלא היו סירכות בריאה.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Ritual Slaughter 1:1
    - Kitzur Shulchan Arukh 36:1
    - Shulchan Arukh, Yoreh De'ah 23:1
    - Shulchan Arukh, Yoreh De'ah 73:1
    - Leviticus 7:26

- id: eggs-and-insects
  title:
    en: Blood spots and insects
    fr: Taches de sang et insectes
    he: דם בביצים ותולעים
  terms:
    en: [blood spot in egg, check eggs, bugs in lettuce, insects, check vegetables, worms in fruit, red spot in an egg]
    fr: [sang dans l'œuf, vérifier les œufs, insectes dans la salade, vérifier les légumes, vers dans les fruits, tache rouge dans un œuf]
    he: [דם בביצה, בדיקת ביצים, תולעים, חרקים בירקות, בדיקת עלים, נקודה אדומה בביצה]
  summary:
    en: An egg with a blood spot is customarily discarded, so eggs are cracked into a glass first. Insects are forbidden, so produce that commonly harbors them, such as leafy greens and berries, is washed and inspected. What the naked eye cannot see is not forbidden.
    fr: On jette d’ordinaire un œuf taché de sang, d’où l’usage de le casser d’abord dans un verre. Les insectes étant interdits, on lave et examine les végétaux souvent infestés, comme les salades et les baies. Ce qui est invisible à l’œil nu n’est pas interdit.
    he: נהוג להשליך ביצה שנמצא בה דם, ולכן שוברים ביצים תחילה לכוס. חרקים אסורים, ולכן שוטפים ובודקים גידולים שהם מצויים בהם, כמו עלים ופירות יער. מה שאינו נראה לעין אינו אסור.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 46:1
    - Shulchan Arukh, Yoreh De'ah 66:3
    - Shulchan Arukh, Yoreh De'ah 84:8
    - Kitzur Shulchan Arukh 46:39
    - Leviticus 11:41

- id: produce-of-israel
  title:
    en: Tithes, orlah and the sabbatical year
    fr: Dîmes, orla et année chabbatique
    he: תרומות ומעשרות, ערלה ושמיטה
  terms:
    en: [shemitah, shmita, terumah and maaser, israeli produce, orlah, fruit of a young tree]
    fr: [chemita, année sabbatique, dîmes, fruits d'israël, orla]
    he: [שמיטה, תרומות ומעשרות, ערלה, קדושת שביעית, היתר מכירה]
  summary:
    en: Produce grown in the Land of Israel is tithed before it is eaten. Every seventh year the land rests and its produce has special rules, which communities handle in different ways. Fruit of a tree's first three years, orlah, is forbidden everywhere, though outside Israel only when it is certain.
    fr: Les produits de la terre d’Israël sont soumis aux prélèvements avant consommation. Tous les sept ans, la terre se repose et ses produits suivent des règles particulières, diversement appliquées. Les fruits des trois premières années d’un arbre, la orla, sont interdits partout, mais hors d’Israël seulement en cas de certitude.
    he: מיבול ארץ ישראל מפרישים תרומות ומעשרות לפני האכילה. בכל שנה שביעית הארץ שובתת ולפירותיה דינים מיוחדים, והקהילות נוהגות בהם בדרכים שונות. פירות שלוש השנים הראשונות, הערלה, אסורים בכל מקום, ובחוץ לארץ רק בוודאי.
  isPracticalRuling: true
  references:
    - Leviticus 25:4
    - Kitzur Shulchan Arukh 173:1
    - Shulchan Arukh, Yoreh De'ah 331:1
    - Leviticus 19:23
    - Mishneh Torah, Sabbatical Year and the Jubilee 1:1
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These laws are recognized, with lenient Masorti rulings on the seventh year.
      fr: Ces lois sont reconnues, avec des décisions massorti plus souples sur la septième année.
      he: ההלכות מוכרות, ובענייני שמיטה יש פסיקות מסורתיות מקלות.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.
