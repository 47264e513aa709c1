# Model-written; this content has had no rabbinic review.
- id: meat-and-milk
  title:
    en: Meat and milk
    fr: Viande et lait
    he: בשר בחלב
  terms:
    en: [meat and milk, meat and dairy, cheeseburger, chicken and cheese, fleishig, milchig, pareve]
    fr: [viande et lait, mélanger lait et viande, poulet et fromage, bassari, halavi, parvé]
    he: [בשר בחלב, בשר וחלב, עוף וגבינה, בשרי, חלבי, פרווה]
  summary:
    en: The Torah says three times not to boil a kid in its mother's milk, understood as a ban on cooking, eating and benefiting from meat with milk. The sages extended the ban on eating to poultry, but not to fish. Kosher kitchens keep separate utensils, and neutral foods are called pareve.
    fr: 'La Torah dit trois fois de ne pas cuire le chevreau dans le lait de sa mère : il est interdit de cuire viande et lait ensemble, d’en manger et d’en tirer profit. Les sages ont étendu l’interdit de consommation à la volaille, mais pas au poisson. Une cuisine cachère sépare les ustensiles, et les aliments neutres sont dits parvé.'
    he: שלוש פעמים נאמר בתורה ״לא תבשל גדי בחלב אמו״, ומכאן איסורי בישול, אכילה והנאה. חכמים אסרו לאכול גם עוף בחלב, אך לא דגים. במטבח כשר מפרידים בין הכלים, ומאכל שאינו בשרי או חלבי נקרא פרווה.
  isPracticalRuling: true
  references:
    - Exodus 23:19
    - Shulchan Arukh, Yoreh De'ah 87:1
    - Mishnah Chullin 8:1
    - Mishneh Torah, Forbidden Foods 9:1
    - Kitzur Shulchan Arukh 46:5
  positions:
    orthodox:
      en: Separating meat and milk is binding law.
      fr: La séparation de la viande et du lait est obligatoire.
      he: ההפרדה בין בשר לחלב היא הלכה מחייבת.
    conservative:
      en: Separating meat and milk is binding law.
      fr: La séparation de la viande et du lait est obligatoire.
      he: ההפרדה בין בשר לחלב היא הלכה מחייבת.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: waiting-after-meat
  title:
    en: Waiting between meat and dairy
    fr: Attendre entre viande et lait
    he: המתנה בין בשר לחלב
  terms:
    en: [wait after meat, how long between meat and milk, six hours, dairy after meat, meat after dairy, hard cheese]
    fr: [attendre après la viande, six heures, lait après la viande, viande après le lait, fromage à pâte dure]
    he: [המתנה בין בשר לחלב, שש שעות, חלב אחרי בשר, בשר אחרי חלב, גבינה קשה]
  summary:
    en: After meat or poultry one waits before eating dairy, six hours according to the Shulchan Arukh. After dairy it is enough to clean the mouth and hands, though many wait after aged hard cheese.
    fr: 'Après la viande ou la volaille, on attend avant de manger lacté : six heures selon le Choulhan Aroukh. Après un laitage, il suffit de se nettoyer la bouche et les mains, mais beaucoup attendent après un fromage dur affiné.'
    he: אחרי בשר או עוף ממתינים לפני אכילת חלב, ולפי השולחן ערוך שש שעות. אחרי מאכלי חלב די בניקוי הפה והידיים, אך רבים ממתינים אחרי גבינה קשה מיושנת.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 89:1
    - Kitzur Shulchan Arukh 46:9
    - Mishneh Torah, Forbidden Foods 9:28
    - Shulchan Arukh, Yoreh De'ah 89:2
  customs:
    ashkenazi:
      en: Most wait six hours, German Jews three and Dutch Jews one.
      fr: La plupart attendent six heures, les Juifs allemands trois et les Juifs hollandais une.
      he: הרוב ממתינים שש שעות, יוצאי גרמניה שלוש ויוצאי הולנד שעה.
    sephardi:
      en: The wait is six hours.
      fr: On attend six heures.
      he: ממתינים שש שעות.

- id: what-is-kosher
  title:
    en: What kosher means
    fr: Ce que signifie cacher
    he: מהי כשרות
  terms:
    en: [what is kosher, keep kosher, kashrut, dietary laws, why kosher, treif, hechsher]
    fr: [manger cacher, cacherout, casher, lois alimentaires, pourquoi manger cacher]
    he: [כשרות, מהו כשר, שמירת כשרות, מאכלות אסורות, הכשר]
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
    en: [kosher animals, pork, pig, split hooves, chew the cud, kosher birds, rabbit, turkey]
    fr: [animaux cachers, porc, sabot fendu, ruminant, oiseaux permis, lapin]
    he: [סימני טהרה, חזיר, מפריס פרסה, מעלה גרה, עופות טהורים]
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
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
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
    en: [kosher fish, fins and scales, shellfish, shrimp, lobster, fish and meat, fish with cheese]
    fr: [poisson cacher, nageoires et écailles, fruits de mer, crevettes, poisson et viande]
    he: [דגים כשרים, סנפיר וקשקשת, פירות ים, שרימפס, דג ובשר]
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

- id: slaughter-and-salting
  title:
    en: Slaughter, salting and glatt
    fr: Abattage, salage et glatt
    he: שחיטה, מליחה ובשר חלק
  terms:
    en: [shechita, kosher slaughter, glatt, salting meat, liver, blood, kosher meat]
    fr: [chehita, abattage rituel, glatt, salage de la viande, foie, sang]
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

- id: eggs-and-insects
  title:
    en: Blood spots and insects
    fr: Taches de sang et insectes
    he: דם בביצים ותולעים
  terms:
    en: [blood spot in egg, check eggs, bugs in lettuce, insects, check vegetables, worms in fruit]
    fr: [sang dans l'œuf, vérifier les œufs, insectes dans la salade, vérifier les légumes, vers dans les fruits]
    he: [דם בביצה, בדיקת ביצים, תולעים, חרקים בירקות, בדיקת עלים]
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

- id: koshering-utensils
  title:
    en: Koshering utensils and kitchens
    fr: Cachériser ustensiles et cuisine
    he: הכשרת כלים
  terms:
    en: [kashering, kosher a pot, hagalah, libun, kasher an oven, kasher for passover, dishwasher]
    fr: [cachériser, cachérisation, hagala, liboun, cachériser un four, vaisselle de pessah]
    he: [הכשרת כלים, הגעלה, ליבון, הכשרת תנור, הכשרת מטבח לפסח]
  summary:
    en: A utensil gives up absorbed taste in the way it took it in. After thorough cleaning and a day unused, pots and cutlery are dipped in boiling water, while things used directly over fire are heated in fire. Earthenware cannot be koshered, and rulings vary on modern materials and appliances.
    fr: Un ustensile rejette le goût absorbé comme il l’a pris. Après un nettoyage soigné et un jour sans usage, on plonge casseroles et couverts dans l’eau bouillante, et l’on passe au feu ce qui sert directement sur le feu. La terre cuite ne se cachérise pas, et les avis varient sur les matériaux et appareils modernes.
    he: כבולעו כך פולטו. אחרי ניקוי יסודי ויממה בלי שימוש מגעילים סירים וסכו״ם במים רותחים, וכלים המשמשים ישירות באש מלבנים. כלי חרס אי אפשר להכשיר, ובחומרים ובמכשירים חדשים הפסיקות שונות.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 116:1
    - Shulchan Arukh, Yoreh De'ah 121:2
    - Shulchan Arukh, Orach Chayim 451:4
    - Mishnah Avodah Zarah 5:12
    - Shulchan Arukh, Orach Chayim 451:26
  customs:
    ashkenazi:
      en: Glass is usually not koshered for Passover.
      fr: On ne cachérise en général pas le verre pour Pessah.
      he: בדרך כלל אין מכשירים זכוכית לפסח.
    sephardi:
      en: Glass does not absorb and needs only washing.
      fr: Le verre n’absorbe pas, et un lavage suffit.
      he: זכוכית אינה בולעת, ודי לה בשטיפה.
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

- id: immersing-utensils
  title:
    en: Immersing new utensils
    fr: Immerger la vaisselle neuve
    he: טבילת כלים
  terms:
    en: [tevilat kelim, toivel, immerse dishes, mikvah for utensils, new pots]
    fr: [tevilat kélim, tremper la vaisselle, mikvé pour ustensiles, casserole neuve, immersion des ustensiles]
    he: [טבילת כלים, מקווה כלים, להטביל סיר, כלים חדשים, טבילת כלי זכוכית]
  summary:
    en: Metal and glass food utensils acquired from a non-Jew are immersed in a mikveh or suitable natural water before use, with a blessing. Labels are removed so that water reaches every part. Wood and unglazed pottery need no immersion, nor, on most views, does plastic. Food prepared in an unimmersed utensil remains kosher.
    fr: Les ustensiles de table en métal ou en verre acquis d’un non-Juif sont immergés avant usage dans un mikvé ou une eau naturelle valable, avec bénédiction. On ôte les étiquettes pour que l’eau touche tout. Le bois, la poterie non vernie et, selon la plupart, le plastique en sont dispensés. Un mets préparé dans un ustensile non immergé reste cacher.
    he: כלי סעודה ממתכת או מזכוכית שנקנו מנוכרי מטבילים בברכה במקווה או במקור מים כשר לפני השימוש. מסירים מדבקות כדי שהמים יגיעו לכל הכלי. עץ וחרס לא מזוגג פטורים, ולרוב הדעות גם פלסטיק. מאכל שהוכן בכלי שלא הוטבל נשאר כשר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 37:1
    - Shulchan Arukh, Yoreh De'ah 120:1
    - Mishneh Torah, Forbidden Foods 17:3
    - Numbers 31:23
    - Shulchan Arukh, Yoreh De'ah 120:16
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

- id: kitchen-mistakes
  title:
    en: Mix-ups in the kitchen
    fr: Erreurs en cuisine
    he: תערובות וטעויות במטבח
  terms:
    en: [dairy spoon in meat pot, milk fell into meat, one in sixty, bitul, wrong utensil, onion cut with meat knife]
    fr: [cuillère lait dans casserole viande, goutte de lait, un soixantième, mauvais ustensile, oignon coupé]
    he: [כף חלבית בסיר בשרי, ביטול בשישים, בן יומו, נותן טעם לפגם, דבר חריף]
  summary:
    en: The outcome of a mix-up depends on heat, quantity and when the utensil was last used. An accidental drop is usually nullified in sixty times its volume, and a utensil unused for a day does not make food forbidden after the fact. Sharp foods such as onions are stricter. Set the food and utensil aside and note these details before asking.
    fr: L’issue d’une erreur dépend de la chaleur, de la quantité et du dernier usage de l’ustensile. Une goutte accidentelle s’annule en général dans soixante fois son volume, et un ustensile inutilisé depuis un jour n’interdit pas le plat a posteriori. Les aliments piquants, comme l’oignon, sont plus stricts. Mettez le tout de côté et notez ces détails avant de consulter.
    he: דין הטעות תלוי בחום, בכמות ובמועד השימוש האחרון בכלי. טיפה שנפלה בשוגג בטלה בדרך כלל בשישים, וכלי שאינו בן יומו אינו אוסר בדיעבד. בדבר חריף, כמו בצל, מחמירים יותר. כדאי להניח את המאכל והכלי בצד ולרשום את הפרטים לפני ששואלים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 94:1
    - Shulchan Arukh, Yoreh De'ah 98:1
    - Shulchan Arukh, Yoreh De'ah 93:1
    - Shulchan Arukh, Yoreh De'ah 96:1
    - Kitzur Shulchan Arukh 46:13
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
    en: [non-kosher restaurant, vegan restaurant, bishul akum, pat yisrael, bakery bread, eating out]
    fr: [restaurant non cacher, restaurant végétalien, bichoul goy, pain du boulanger, manger dehors]
    he: [מסעדה לא כשרה, מסעדה טבעונית, בישולי גויים, פת ישראל, פת פלטר]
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

- id: separating-challah
  title:
    en: Separating challah
    fr: Le prélèvement de la halla
    he: הפרשת חלה
  terms:
    en: [hafrashat challah, take challah, separate dough, how much flour, baking bread]
    fr: [prélever la halla, hafrachat halla, prélèvement de la pâte, quantité de farine, faire son pain]
    he: [הפרשת חלה, שיעור חלה, כמות קמח, ברכת הפרשת חלה, אפיית לחם]
  summary:
    en: A piece is separated from a large dough of the five grains, recalling the gift to the priests, and is burned or discarded respectfully. It is commonly taken from about 1.2 kilograms of flour, with a blessing from about 1.7 to 2.3 kilograms, depending on the authority. If forgotten, it is taken after baking.
    fr: On prélève un morceau d’une grande pâte des cinq céréales, en souvenir du don aux prêtres, puis on le brûle ou on le jette avec respect. On le fait d’ordinaire dès 1,2 kg de farine environ, avec bénédiction à partir de 1,7 à 2,3 kg selon les avis. En cas d’oubli, on prélève après la cuisson.
    he: מעיסה גדולה מחמשת מיני דגן מפרישים חתיכה, זכר למתנת הכהנים, ושורפים אותה או מניחים אותה עטופה באשפה. מקובל להפריש מכ־1.2 ק״ג קמח, ולברך מכ־1.7 עד 2.3 ק״ג, לפי השיטות. מי ששכח מפריש אחרי האפייה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 35:1
    - Numbers 15:20
    - Shulchan Arukh, Yoreh De'ah 324:1
    - Mishnah Challah 1:1
    - Shulchan Arukh, Yoreh De'ah 328:1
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

- id: pareve-food
  title:
    en: Pareve food in meat or dairy pots
    fr: Le parvé cuit dans un ustensile carné ou lacté
    he: פרווה בכלי בשרי או חלבי
  terms:
    en: [pareve in a meat pot, dairy equipment, nat bar nat, same oven for meat and dairy, dairy bread, almond milk with meat]
    fr: [parvé dans une casserole viande, ustensile lacté, même four, pain au lait, lait d'amande]
    he: [פרווה בסיר בשרי, נ״ט בר נ״ט, תנור אחד לבשר וחלב, פת חלבית, חלב שקדים]
  summary:
    en: Neutral food cooked in a clean meat pot does not become meat, and needs no wait before dairy. Sephardi rulings allow eating it with dairy, while Ashkenazi practice avoids that if the pot was used for meat that day. Meat and dairy are not baked uncovered together in one oven, and bread is kept pareve unless it is clearly marked.
    fr: Un aliment neutre cuit dans une casserole à viande propre ne devient pas carné et n’impose pas d’attente. Les décisions séfarades permettent de le manger avec du lait, ce que l’usage ashkénaze évite si la casserole a servi à la viande le jour même. On ne cuit pas ensemble viande et lait à découvert dans un four, et le pain reste parvé sauf marque visible.
    he: מאכל פרווה שהתבשל בסיר בשרי נקי אינו נעשה בשרי, ואין ממתינים אחריו. לפי פסיקת הספרדים מותר לאכלו עם חלב, והאשכנזים נמנעים אם הסיר בן יומו. אין אופים בשר וחלב מגולים יחד בתנור אחד, ולחם נשאר פרווה אלא אם יש בו היכר.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Yoreh De'ah 95:1
    - Shulchan Arukh, Yoreh De'ah 95:2
    - Shulchan Arukh, Yoreh De'ah 89:3
    - Shulchan Arukh, Yoreh De'ah 108:1
    - Shulchan Arukh, Yoreh De'ah 97:1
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
