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
      en: These rules are part of Jewish law, but are seldom emphasized and practice varies.
      fr: Ces règles font partie de la loi juive, mais on y insiste peu et la pratique varie.
      he: דינים אלה הם חלק מההלכה, אך ממעטים להדגיש אותם והנוהג משתנה.
    reform:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.
    reconstructionist:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.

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
