# Model-written; this content has had no rabbinic review.
- id: reheating-food-on-shabbat
  title:
    en: Cooking and reheating on Shabbat
    fr: Cuire et réchauffer le Chabbat
    he: בישול וחימום בשבת
  terms:
    en: [reheat food on shabbat, cooking on shabbos, blech, hot plate, cholent, tea on shabbat, warm up soup]
    fr: [réchauffer, cuire le chabbat, plata, dafina, thé le chabbat]
    he: [חימום אוכל בשבת, בישול בשבת, פלטה, חמין, תה בשבת, כלי שני]
  summary:
    en: Traditional law forbids cooking on Shabbat, so hot food is left on a covered flame or hot plate from Friday. Fully cooked dry food may be rewarmed in a way that does not resemble cooking, such as on top of another pot, but cold liquids are not reheated. Authorities differ on placing food directly on a hot plate and on how to make tea.
    fr: 'La loi traditionnelle interdit de cuire le Chabbat : on laisse les plats dès le vendredi sur un feu couvert ou une plata. Un aliment sec déjà cuit peut être réchauffé d’une façon qui n’évoque pas la cuisson, par exemple sur une autre marmite, mais pas un liquide refroidi. Les avis diffèrent sur la pose directe sur la plata et sur la préparation du thé.'
    he: ההלכה אוסרת לבשל בשבת, ולכן משאירים את האוכל מערב שבת על אש מכוסה או פלטה. מאכל יבש ומבושל מותר לחמם בדרך שאינה נראית כבישול, למשל על גבי סיר אחר, אך אין מחממים נוזל שהתקרר. הפוסקים חלוקים בהנחה ישירה על הפלטה ובדרך הכנת תה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 318:4
    - Shulchan Arukh, Orach Chayim 318:15
    - Shulchan Arukh, Orach Chayim 253:1
    - Kitzur Shulchan Arukh 80:4
    - Mishneh Torah, Sabbath 9:1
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

- id: washing-on-shabbat
  title:
    en: Showering and grooming on Shabbat
    fr: Douche et toilette le Chabbat
    he: רחצה וטיפוח בשבת
  terms:
    en: [shower on shabbat, bathing, hot water, swimming on shabbat, comb hair, makeup on shabbat, brush teeth]
    fr: [douche le chabbat, se laver, eau chaude, nager, se coiffer, maquillage le chabbat, se brosser les dents]
    he: [מקלחת בשבת, רחיצה בשבת, מים חמים, שחייה בשבת, סירוק בשבת, איפור בשבת, צחצוח שיניים]
  summary:
    en: Traditional law forbids washing the whole body in hot water on Shabbat, but allows the face, hands and feet with water heated beforehand. One avoids wringing out hair or towels, combing that pulls out hair, and swimming in open water.
    fr: La loi traditionnelle interdit de laver tout le corps à l’eau chaude le Chabbat, mais permet le visage, les mains et les pieds avec de l’eau chauffée d’avance. On évite d’essorer cheveux ou serviette, de se peigner en arrachant des cheveux et de nager en eau libre.
    he: ההלכה אוסרת לרחוץ את כל הגוף בחמין בשבת, ומתירה פנים, ידיים ורגליים במים שהוחמו מבעוד יום. נמנעים מסחיטת שיער או מגבת, מסירוק התולש שערות ומשחייה בים או בנהר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 86:1
    - Shulchan Arukh, Orach Chayim 326:1
    - Mishneh Torah, Sabbath 22:2
    - Shulchan Arukh, Orach Chayim 303:27
    - Shulchan Arukh, Orach Chayim 339:2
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

- id: preparing-food-on-shabbat
  title:
    en: Sorting, grinding and squeezing on Shabbat
    fr: Trier, moudre et presser le Chabbat
    he: בורר, טוחן וסוחט בשבת
  terms:
    en: [borer, sorting on shabbat, salad on shabbat, squeeze lemon, peeling, mashing, juice]
    fr: [borer, trier le chabbat, salade, presser un citron, éplucher]
    he: [בורר, טוחן, סחיטת לימון, סלט בשבת, קילוף בשבת]
  summary:
    en: From a mixture one takes what is wanted, by hand and for immediate use, rather than removing what is not wanted. Vegetables are cut small only just before the meal. Fruit that is normally pressed for juice is not squeezed into a drink, but may be squeezed onto solid food.
    fr: Dans un mélange, on prend ce que l’on veut, à la main et pour un usage immédiat, au lieu d’en retirer le déchet. On ne coupe les légumes finement que juste avant le repas. Un fruit à jus ne se presse pas pour en faire une boisson, mais peut l’être sur un aliment solide.
    he: מתערובת נוטלים את האוכל ולא את הפסולת, ביד ולשימוש מיידי. ירקות חותכים דק רק סמוך לסעודה. פרי שרגילים לסחוט אין סוחטים למשקה, אך מותר לסחטו על אוכל מוצק.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 80:15
    - Shulchan Arukh, Orach Chayim 319:1
    - Shulchan Arukh, Orach Chayim 320:4
    - Shulchan Arukh, Orach Chayim 321:12
    - Kitzur Shulchan Arukh 80:12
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

- id: animals-and-plants-on-shabbat
  title:
    en: Pets and plants on Shabbat
    fr: Animaux et plantes le Chabbat
    he: בעלי חיים וצמחים בשבת
  terms:
    en: [pets on shabbat, walk the dog, feed animals, water plants, flowers in a vase, kill insects]
    fr: [chien le chabbat, nourrir un animal, arroser, fleurs, insectes]
    he: [כלב בשבת, האכלת בעלי חיים, השקיה בשבת, פרחים באגרטל, צידה בשבת]
  summary:
    en: Animals rest on Shabbat too, and those that depend on you must be fed. Trapping or killing creatures is forbidden unless they are dangerous. Watering plants, picking from them and climbing trees are forbidden, but walking on grass is allowed.
    fr: Les animaux aussi se reposent le Chabbat, et l’on doit nourrir ceux dont on a la charge. Capturer ou tuer une bête est interdit, sauf si elle est dangereuse. Arroser, cueillir et grimper aux arbres sont interdits, mais marcher sur l’herbe est permis.
    he: גם בעלי החיים שובתים, ויש להאכיל את אלה שמזונותיהם עליך. אסור לצוד או להרוג בעל חיים, אלא אם הוא מסוכן. אסור להשקות, לקטוף ולטפס על עץ, אך מותר ללכת על דשא.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 87:18
    - Shulchan Arukh, Orach Chayim 324:11
    - Shulchan Arukh, Orach Chayim 336:3
    - Shulchan Arukh, Orach Chayim 316:10
    - Kitzur Shulchan Arukh 87:1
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

- id: cleaning-on-shabbat
  title:
    en: Cleaning and laundry on Shabbat
    fr: Ménage et linge le Chabbat
    he: ניקיון וכביסה בשבת
  terms:
    en: [wash dishes on shabbat, remove a stain, sweep the floor, fold clothes, wipe a spill]
    fr: [vaisselle le chabbat, enlever une tache, balayer, plier le linge, essuyer]
    he: [שטיפת כלים בשבת, ניקוי כתם, טאטוא, קיפול בגדים, כיבוס בשבת]
  summary:
    en: Laundering is forbidden on Shabbat, including wetting a stain or wringing a cloth. Dishes may be washed if they will be needed again that day. Most authorities allow sweeping a tiled floor, but not washing it.
    fr: Laver le linge est interdit le Chabbat, y compris mouiller une tache ou essorer un tissu. On peut faire la vaisselle dont on aura encore besoin ce jour-là. La plupart permettent de balayer un sol carrelé, mais non de le laver.
    he: אסור לכבס בשבת, ובכלל זה להרטיב כתם או לסחוט בד. מותר לשטוף כלים שיהיה בהם צורך באותו יום. רוב הפוסקים מתירים לטאטא רצפה מרוצפת, אך לא לשטוף אותה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 80:32
    - Shulchan Arukh, Orach Chayim 302:9
    - Shulchan Arukh, Orach Chayim 323:6
    - Shulchan Arukh, Orach Chayim 337:2
    - Mishneh Torah, Sabbath 9:11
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
