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
