# Model-written; this content has had no rabbinic review.
- id: blessing-over-fruit
  title:
    en: Blessings over fruit and vegetables
    fr: Bénédictions sur les fruits et légumes
    he: ברכות הפירות והירקות
  terms:
    en: [blessing over fruit, bracha, apple, banana, vegetables, haetz, haadama, borei pri]
    fr: [bénédiction sur les fruits, berakha, pomme, banane, légumes, haets, haadama]
    he: [ברכה על פירות, בורא פרי העץ, בורא פרי האדמה, תפוח, בננה, ירקות]
  summary:
    en: Before tree fruit, such as apples or grapes, one says "borei peri ha'etz". Before vegetables and fruit of plants that regrow from the ground each year, such as melons and bananas, one says "borei peri ha'adamah". Ha'adamah said by mistake over tree fruit counts, but not the reverse.
    fr: Avant un fruit de l’arbre, comme la pomme ou le raisin, on dit « boré peri haets ». Avant les légumes et les fruits de plantes qui repoussent du sol chaque année, comme le melon et la banane, on dit « boré peri haadama ». Haadama dite par erreur sur un fruit de l’arbre est valable, mais pas l’inverse.
    he: על פרי עץ, כמו תפוח או ענבים, מברכים ״בורא פרי העץ״. על ירקות ועל פירות של צמח המתחדש מהאדמה בכל שנה, כמו מלון ובננה, מברכים ״בורא פרי האדמה״. מי שבירך ״האדמה״ על פרי עץ יצא, אך לא להפך.
  isPracticalRuling: true
  references:
    - Mishnah Berakhot 6:1
    - Kitzur Shulchan Arukh 52:1
    - Shulchan Arukh, Orach Chayim 202:1
    - Mishneh Torah, Blessings 8:1
    - Mishnah Berakhot 6:2
