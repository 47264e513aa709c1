# Model-written; this content has had no rabbinic review.
- id: driving-on-shabbat
  title:
    en: Driving on Shabbat
    fr: Conduire le Chabbat
    he: נסיעה בשבת
  terms:
    en: [drive on shabbat, driving, car, ride to synagogue, drive to shul, electric car, taxi]
    fr: [conduire, voiture, chabbat en voiture, aller à la synagogue en voiture, voiture électrique]
    he: [נסיעה בשבת, לנהוג בשבת, לנסוע בשבת, רכב, מכונית, נסיעה לבית הכנסת]
  summary:
    en: The Torah forbids kindling fire on Shabbat, and an engine burns fuel. Driving also raises the questions of carrying and of leaving the town limits. The movements differ on driving to synagogue, but all agree that one drives to save a life.
    fr: La Torah interdit d’allumer un feu le Chabbat, or un moteur brûle du carburant. Conduire pose aussi la question du port d’objets et de la sortie de la ville. Les courants divergent sur le trajet vers la synagogue, mais pour tous, on conduit pour sauver une vie.
    he: התורה אוסרת להבעיר אש בשבת, ומנוע שורף דלק. הנסיעה מעוררת גם שאלות של הוצאה ותחום שבת. הזרמים חלוקים לגבי נסיעה לבית הכנסת, אך לדעת כולם נוסעים להצלת חיים.
  isPracticalRuling: true
  references:
    - Exodus 35:3
    - Mishnah Shabbat 7:2
    - Mishneh Torah, Sabbath 12:1
    - Mishneh Torah, Sabbath 27:1
  positions:
    orthodox:
      en: Driving is forbidden, even to synagogue, unless a life may be in danger.
      fr: Conduire est interdit, même vers la synagogue, sauf danger de mort.
      he: הנסיעה אסורה, גם לבית הכנסת, אלא בחשש פיקוח נפש.
    conservative:
      en: A 1950 responsum allows driving to synagogue only, and some Conservative Jews do not rely on it.
      fr: Un responsum de 1950 permet de conduire vers la synagogue seulement, et certains ne s’appuient pas sur lui.
      he: תשובה משנת 1950 מתירה נסיעה לבית הכנסת בלבד, ויש בתנועה שאינם סומכים עליה.
    reform:
      en: Driving is a personal choice, guided by what makes the day restful and holy.
      fr: Conduire est un choix personnel, guidé par le repos et la sainteté du jour.
      he: הנסיעה היא בחירה אישית, לפי מה שתורם למנוחת היום ולקדושתו.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.
  rulings:
    - id: responsum-on-the-sabbath-1950
      movement: conservative
      title: A Responsum on the Sabbath
      issuer: Rabbis Adler, Agus and Friedman, Committee on Jewish Law and Standards
      year: 1950
      url: http://jewschool.com/2013/10/30949/what-the-conservative-driving-teshuva-represented/
      summary:
        en: Allows driving to synagogue on Shabbat; it is not a general permission to drive.
        fr: Permet de se rendre en voiture à la synagogue le Chabbat, sans autoriser la conduite en général.
        he: מתירה לנסוע בשבת לבית הכנסת; אין זה היתר נסיעה כללי.

- id: shabbat-candles
  title:
    en: Lighting Shabbat candles
    fr: Allumer les bougies de Chabbat
    he: הדלקת נרות שבת
  terms:
    en: [candle lighting, shabbat candles, shabbos candles, how many candles, licht bentching, forgot to light]
    fr: [bougies de chabbat, allumage, allumer les bougies, nérot, combien de bougies]
    he: [הדלקת נרות, נרות שבת, ברכת הנרות, כמה נרות, שכחה להדליק]
  summary:
    en: Candles are lit before sunset on Friday with the blessing "lehadlik ner shel Shabbat". At least two are customary, for "remember" and "observe", though one suffices. Women traditionally light, but the duty applies to men too. Traditional law forbids lighting once the sun has set.
    fr: On allume le vendredi avant le coucher du soleil, avec la bénédiction « lehadlik ner chel Chabbat ». L’usage est d’allumer au moins deux bougies, mais une suffit. Les femmes allument traditionnellement, et l’obligation concerne aussi les hommes. La loi traditionnelle interdit d’allumer après le coucher du soleil.
    he: מדליקים ביום שישי לפני השקיעה ומברכים ״להדליק נר של שבת״. נהוג להדליק לפחות שני נרות, כנגד ״זכור״ ו״שמור״, אך די באחד. לפי המסורת האישה מדליקה, והחובה חלה גם על גברים. ההלכה אוסרת להדליק אחרי השקיעה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 75:1
    - Kitzur Shulchan Arukh 75:2
    - Kitzur Shulchan Arukh 75:4
    - Shulchan Arukh, Orach Chayim 263:2
    - Mishneh Torah, Sabbath 5:1
  customs:
    ashkenazi:
      en: One lights, covers the eyes and then says the blessing.
      fr: On allume, on se couvre les yeux, puis on dit la bénédiction.
      he: מדליקים, מכסים את העיניים ואז מברכים.
    sephardi:
      en: Many say the blessing before lighting.
      fr: Beaucoup disent la bénédiction avant d’allumer.
      he: רבים מברכים לפני ההדלקה.

- id: electricity-on-shabbat
  title:
    en: Electricity and phones on Shabbat
    fr: Électricité et téléphone le Chabbat
    he: חשמל וטלפון בשבת
  terms:
    en: [electricity on shabbat, turn on lights, phone, television, elevator, timer, computer]
    fr: [électricité, allumer la lumière, téléphone le chabbat, ascenseur, minuterie]
    he: [חשמל בשבת, הדלקת אור, טלפון בשבת, מעלית שבת, שעון שבת]
  summary:
    en: The classical codes predate electricity, so modern authorities reason from labors such as kindling, building and writing. Lights left on or run by a timer set before Shabbat are widely accepted. In an emergency, everyone uses the phone.
    fr: 'Les codes classiques précèdent l’électricité : les décisionnaires raisonnent à partir de travaux comme allumer, construire et écrire. Une lumière laissée allumée ou une minuterie réglée avant Chabbat sont largement admises. En cas d’urgence, tout le monde téléphone.'
    he: ספרי ההלכה הקלאסיים קדמו לחשמל, והפוסקים דנים בו לפי מלאכות כמו מבעיר, בונה וכותב. אור שנשאר דולק ושעון שבת שכוון מראש מקובלים על רוב הפוסקים. בשעת חירום מתקשרים לדעת כולם.
  isPracticalRuling: true
  references:
    - Exodus 35:3
    - Mishneh Torah, Sabbath 12:1
    - Mishneh Torah, Sabbath 3:1
    - Shulchan Arukh, Orach Chayim 252:1
  positions:
    orthodox:
      en: Operating electrical devices is forbidden, though authorities differ on the reason.
      fr: Actionner un appareil électrique est interdit, même si la raison en est discutée.
      he: אסור להפעיל מכשירי חשמל, אף שהפוסקים חלוקים בטעם האיסור.
    conservative:
      en: Many allow switching lights, but not cooking or devices that record data.
      fr: Beaucoup permettent d’allumer la lumière, mais pas de cuire ni d’enregistrer des données.
      he: רבים מתירים הדלקת אור, אך לא בישול או מכשירים השומרים מידע.
    reform:
      en: Electricity is not prohibited, and some choose to put screens away for the day.
      fr: L’électricité n’est pas interdite, et certains choisissent de se passer d’écrans.
      he: אין איסור על חשמל, ויש הבוחרים להתנתק ממסכים.
    reconstructionist:
      en: Electricity is not prohibited, and some choose to put screens away for the day.
      fr: L’électricité n’est pas interdite, et certains choisissent de se passer d’écrans.
      he: אין איסור על חשמל, ויש הבוחרים להתנתק ממסכים.
  rulings:
    - id: electronic-devices-on-shabbat-2012
      movement: conservative
      title: The Use of Electrical and Electronic Devices on Shabbat
      issuer: Rabbi Daniel Nevins, Committee on Jewish Law and Standards
      year: 2012
      url: https://docslib.org/doc/13088640/the-use-of-electrical-and-electronic-devices-on-shabbat
      summary:
        en: Allows electric lights on Shabbat, but not devices that record data.
        fr: Permet l’éclairage électrique le Chabbat, mais pas les appareils qui enregistrent des données.
        he: מתירה תאורה חשמלית בשבת, אך לא מכשירים השומרים מידע.

- id: kiddush
  title:
    en: Kiddush
    fr: Le kiddouch
    he: קידוש
  terms:
    en: [kiddush, kidush, friday night wine, grape juice, shabbat morning kiddush]
    fr: [kiddouch, kidouch, vin du chabbat, jus de raisin, vendredi soir]
    he: [קידוש, קידוש ליל שבת, קידוש על היין, מיץ ענבים, קידוש במקום סעודה]
  summary:
    en: Kiddush declares Shabbat holy over a cup of wine or grape juice before the Friday night meal, with a shorter form before the daytime meal. It is said where one will eat, and one person may say it for all. Women and men are equally obligated. Without wine, the evening kiddush is said over bread.
    fr: Le kiddouch sanctifie le Chabbat sur une coupe de vin ou de jus de raisin avant le repas du vendredi soir, et plus brièvement avant celui du jour. On le dit là où l’on mange, et une personne peut en acquitter les autres. Femmes et hommes y sont également tenus. Faute de vin, celui du soir se dit sur le pain.
    he: מקדשים את השבת על כוס יין או מיץ ענבים לפני סעודת הלילה, ובנוסח קצר לפני סעודת היום. מקדשים במקום הסעודה, ואחד יכול להוציא את כולם. נשים וגברים חייבים באותה מידה. כשאין יין מקדשים בלילה על הפת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 77:1
    - Shulchan Arukh, Orach Chayim 271:2
    - Mishneh Torah, Sabbath 29:1
    - Shulchan Arukh, Orach Chayim 273:1
    - Exodus 20:8

- id: havdalah
  title:
    en: Havdalah and the end of Shabbat
    fr: La havdala et la fin du Chabbat
    he: הבדלה ומוצאי שבת
  terms:
    en: [havdalah, havdala, end of shabbat, spices, besamim, motzei shabbat, forgot havdalah]
    fr: [havdala, fin du chabbat, sortie de chabbat, aromates, samedi soir]
    he: [הבדלה, מוצאי שבת, בשמים, מאורי האש, שכח להבדיל]
  summary:
    en: 'Shabbat ends at nightfall and is closed with havdalah: blessings over wine, spices, a flame, and the distinction between holy and ordinary time. Someone who missed it may say it through Tuesday, without the spices and flame.'
    fr: 'Le Chabbat s’achève à la nuit par la havdala : bénédictions sur le vin, les aromates, la flamme et la distinction entre sacré et profane. Qui l’a manquée peut la dire jusqu’au mardi, sans aromates ni flamme.'
    he: השבת יוצאת בצאת הכוכבים, ומבדילים בברכות על היין, הבשמים, הנר וההבדלה בין קודש לחול. מי שלא הבדיל יכול להבדיל עד סוף יום שלישי, בלי בשמים ונר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 96:3
    - Shulchan Arukh, Orach Chayim 296:1
    - Mishneh Torah, Sabbath 29:24
    - Shulchan Arukh, Orach Chayim 299:6
    - Kitzur Shulchan Arukh 96:15

- id: thirty-nine-labors
  title:
    en: Rest and the 39 labors
    fr: Le repos et les 39 travaux
    he: השביתה ול״ט המלאכות
  terms:
    en: [39 melachot, forbidden on shabbat, what is shabbat, keep shabbat, work on the sabbath, melacha, shomer shabbos]
    fr: [39 travaux, interdits du chabbat, respecter chabbat, travailler le samedi, melakha]
    he: [לט מלאכות, אבות מלאכה, מה אסור בשבת, שמירת שבת, עבודה בשבת]
  summary:
    en: Shabbat, from Friday sunset to Saturday nightfall, recalls creation and the exodus from Egypt. The Mishnah lists 39 kinds of creative work that stop, including cooking, writing, building, kindling and carrying. The measure is the kind of act, not the effort it takes.
    fr: Le Chabbat, du vendredi au coucher du soleil au samedi à la nuit, rappelle la création et la sortie d’Égypte. La Michna énumère 39 travaux créateurs interdits, dont cuire, écrire, construire, allumer et porter. Le critère est la nature de l’acte, non l’effort.
    he: השבת, משקיעת יום שישי ועד צאת הכוכבים למחרת, היא זכר לבריאה וליציאת מצרים. המשנה מונה ל״ט מלאכות אסורות, ובהן בישול, כתיבה, בנייה, הבערה והוצאה. הקובע הוא סוג המעשה ולא המאמץ.
  isPracticalRuling: true
  references:
    - Mishnah Shabbat 7:2
    - Exodus 20:10
    - Mishneh Torah, Sabbath 7:1
    - Kitzur Shulchan Arukh 80:1
    - Deuteronomy 5:15
  positions:
    orthodox:
      en: The labors and their rabbinic safeguards are all binding.
      fr: Les travaux et leurs barrières rabbiniques s’imposent tous.
      he: איסורי המלאכה וגזירות חכמים מחייבים כולם.
    conservative:
      en: The labors are binding, with some different rulings on modern technology.
      fr: Les interdits s’imposent, avec certaines décisions différentes sur les techniques modernes.
      he: איסורי המלאכה מחייבים, ובענייני טכנולוגיה יש פסיקות שונות.
    reform:
      en: Shabbat rest is a mitzvah whose form each person chooses.
      fr: Le repos du Chabbat est une mitsva dont chacun choisit la forme.
      he: מנוחת השבת היא מצווה שכל אדם בוחר את צורתה.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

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

- id: muktzeh
  title:
    en: Muktzeh
    fr: Le mouktsé
    he: מוקצה
  terms:
    en: [muktzeh, muktza, moving objects on shabbat, touch money, move a pen, move candlesticks]
    fr: [mouktsé, mouktse, déplacer un objet, argent le chabbat, déplacer les bougeoirs]
    he: [מוקצה, טלטול בשבת, כלי שמלאכתו לאיסור, כסף בשבת, הזזת פמוטים]
  summary:
    en: Muktzeh objects are those that the sages forbade moving on Shabbat. Things with no Shabbat use, such as money and stones, are not moved by hand. A tool for forbidden work, such as a hammer, may be moved for a permitted use or to free its space. Touching without moving is allowed.
    fr: Les objets mouktsé sont ceux que les sages ont interdit de déplacer le Chabbat. Ce qui n’a pas d’usage ce jour-là, comme l’argent ou les pierres, ne se déplace pas à la main. Un outil servant à un travail interdit, comme un marteau, peut l’être pour un usage permis ou pour libérer sa place. Toucher sans déplacer est permis.
    he: מוקצה הוא חפץ שחכמים אסרו לטלטל בשבת. דבר שאין לו שימוש בשבת, כמו כסף ואבנים, אין מטלטלים ביד. כלי שמלאכתו לאיסור, כמו פטיש, מותר לטלטל לצורך גופו או מקומו. נגיעה בלי הזזה מותרת.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 88:5
    - Shulchan Arukh, Orach Chayim 308:3
    - Mishneh Torah, Sabbath 25:3
    - Kitzur Shulchan Arukh 88:2
    - Mishneh Torah, Sabbath 25:6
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

- id: saving-a-life
  title:
    en: Saving a life on Shabbat
    fr: Sauver une vie le Chabbat
    he: פיקוח נפש בשבת
  terms:
    en: [pikuach nefesh, emergency on shabbat, ambulance, hospital, save a life, giving birth on shabbat]
    fr: [pikouah nefech, urgence, ambulance, hôpital le chabbat, sauver une vie]
    he: [פיקוח נפש, סכנת חיים, אמבולנס בשבת, בית חולים, יולדת בשבת]
  summary:
    en: Danger to life, even possible danger, overrides Shabbat in every movement. Call emergency services or drive to hospital at once, without stopping to ask a rabbi. A woman in labor is treated as someone in danger.
    fr: Un danger de mort, même incertain, prime sur le Chabbat pour tous les courants. Appelez les secours ou allez à l’hôpital aussitôt, sans attendre l’avis d’un rabbin. Une femme qui accouche est considérée comme en danger.
    he: סכנת חיים, ואפילו ספק סכנה, דוחה שבת לדעת כל הזרמים. יש להזעיק עזרה או לנסוע לבית החולים מיד, בלי להתעכב לשאול רב. יולדת נחשבת כחולה שיש בו סכנה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 328:2
    - Kitzur Shulchan Arukh 92:1
    - Mishneh Torah, Sabbath 2:1
    - Mishnah Yoma 8:6
    - Shulchan Arukh, Orach Chayim 330:1

- id: medicine-on-shabbat
  title:
    en: Illness and medicine on Shabbat
    fr: Maladie et médicaments le Chabbat
    he: חולה ותרופות בשבת
  terms:
    en: [medicine on shabbat, sick on shabbos, pills, headache, painkiller, antibiotics]
    fr: [médicament le chabbat, malade, comprimé, mal de tête, antibiotiques]
    he: [תרופות בשבת, חולה בשבת, כדורים, כאב ראש, אנטיביוטיקה]
  summary:
    en: The sages restricted remedies for minor discomfort on Shabbat, lest one grind ingredients. Someone who needs to lie down or feels ill all over may take medicine, and any possible danger overrides Shabbat altogether. Do not interrupt prescribed treatment without asking your doctor.
    fr: Les sages ont restreint les remèdes pour une gêne légère le Chabbat, de peur qu’on n’en broie les ingrédients. Qui doit s’aliter ou souffre dans tout le corps peut prendre un médicament, et tout danger possible prime sur le Chabbat. N’interrompez pas un traitement sans avis médical.
    he: חכמים הגבילו רפואה במיחוש קל בשבת, שמא ישחק סממנים. מי שנפל למשכב או שכל גופו חולה רשאי ליטול תרופה, וכל חשש סכנה דוחה שבת. אין להפסיק טיפול קבוע בלי לשאול רופא.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 91:1
    - Shulchan Arukh, Orach Chayim 328:1
    - Shulchan Arukh, Orach Chayim 328:17
    - Mishneh Torah, Sabbath 2:10
    - Shulchan Arukh, Orach Chayim 328:37

- id: carrying-and-eruv
  title:
    en: Carrying and the eruv
    fr: Porter et l’érouv
    he: הוצאה ועירוב
  terms:
    en: [eruv, carrying on shabbat, keys, stroller, public domain]
    fr: [érouv, erouv, porter le chabbat, clés, poussette]
    he: [עירוב, הוצאה בשבת, רשות הרבים, מפתח בשבת, עגלת תינוק]
  summary:
    en: Traditional law forbids carrying between private and public space on Shabbat, or within public space. An eruv encloses an area and joins its homes through shared food, so that keys may be carried and strollers pushed. It does not permit anything else that Shabbat forbids.
    fr: La loi traditionnelle interdit le Chabbat de porter entre domaine privé et public, ou dans le domaine public. L’érouv délimite un espace et en unit les foyers par un aliment commun, ce qui permet de porter ses clés ou de pousser une poussette. Il ne lève aucun autre interdit.
    he: ההלכה אוסרת להוציא בשבת מרשות היחיד לרשות הרבים או לטלטל ברשות הרבים. העירוב מקיף אזור ומשתף את דייריו במאכל, וכך מותר לשאת מפתח או לדחוף עגלה. אין הוא מתיר איסורי שבת אחרים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 82:1
    - Kitzur Shulchan Arukh 94:1
    - Shulchan Arukh, Orach Chayim 366:1
    - Mishnah Shabbat 1:1
    - Mishneh Torah, Sabbath 12:8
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

- id: shabbat-meals
  title:
    en: Shabbat meals and two loaves
    fr: Les repas du Chabbat et les deux pains
    he: סעודות שבת ולחם משנה
  terms:
    en: [two challahs, lechem mishneh, three meals, seudah shlishit, cover the challah, oneg shabbat]
    fr: [deux hallot, trois repas, séouda chlichit, couvrir le pain, repas de chabbat]
    he: [לחם משנה, שלוש סעודות, סעודה שלישית, כיסוי החלות, עונג שבת]
  summary:
    en: 'Shabbat is honored with three meals: Friday night, Saturday midday and late afternoon. Each begins with two whole loaves, recalling the double portion of manna. The loaves are covered during kiddush.'
    fr: 'On honore le Chabbat par trois repas : le vendredi soir, le samedi midi et en fin d’après-midi. Chacun commence par deux pains entiers, en souvenir de la double part de manne. On les couvre pendant le kiddouch.'
    he: 'מכבדים את השבת בשלוש סעודות: בלילה, ביום ולפנות ערב. בכל סעודה בוצעים על שתי כיכרות שלמות, זכר למנה הכפולה של המן. בשעת הקידוש החלות מכוסות.'
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sabbath 30:9
    - Shulchan Arukh, Orach Chayim 274:1
    - Kitzur Shulchan Arukh 77:16
    - Shulchan Arukh, Orach Chayim 291:1
    - Exodus 16:22

- id: asking-a-non-jew
  title:
    en: Asking a non-Jew to work on Shabbat
    fr: Demander un travail à un non-Juif le Chabbat
    he: אמירה לנוכרי בשבת
  terms:
    en: [shabbos goy, amira leakum, ask a non-jew, gentile work on shabbat, contractor on shabbat]
    fr: [goy de chabbat, demander à un non-juif, employé le chabbat, amira legoy, travaux pendant chabbat]
    he: [אמירה לגוי, גוי של שבת, אמירה לנכרי, קבלן בשבת, רמיזה לגוי]
  summary:
    en: The sages forbade asking a non-Jew to do on Shabbat what one may not do oneself, or benefiting from such work. Exceptions include the needs of the sick and severe cold. Work handed over earlier for a fixed price, done off one's premises when the worker chooses, is generally allowed.
    fr: Les sages ont interdit de demander à un non-Juif ce qu’on ne peut faire soi-même le Chabbat, ou d’en profiter. Il y a des exceptions, notamment pour un malade et par grand froid. Un travail confié d’avance au forfait, fait hors de chez soi au moment choisi par l’artisan, est en général permis.
    he: חכמים אסרו לבקש מנוכרי לעשות בשבת מה שאסור ליהודי, וליהנות ממלאכה כזו. יש היתרים, למשל לצורך חולה ובקור עז. עבודה שנמסרה מראש בקבלנות, ונעשית מחוץ לבית בזמן שהעובד בוחר, מותרת בדרך כלל.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sabbath 6:1
    - Kitzur Shulchan Arukh 73:1
    - Shulchan Arukh, Orach Chayim 307:2
    - Shulchan Arukh, Orach Chayim 276:5
    - Kitzur Shulchan Arukh 90:14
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

- id: business-on-shabbat
  title:
    en: Money and business on Shabbat
    fr: Argent et affaires le Chabbat
    he: מסחר וכסף בשבת
  terms:
    en: [shopping on shabbat, business on shabbos, spend money, paid for work on shabbat, preparing for the week]
    fr: [achats le chabbat, commerce, dépenser de l'argent, salaire du chabbat, parler affaires]
    he: [קניות בשבת, מקח וממכר, שכר שבת, ממצוא חפצך, הכנה משבת לחול]
  summary:
    en: Traditional law forbids buying, selling and discussing business on Shabbat. Wages for Shabbat alone may not be taken, though they may be included in weekly or monthly pay. Arranging charity and other mitzvah needs is allowed.
    fr: La loi traditionnelle interdit d’acheter, de vendre et de parler affaires le Chabbat. On ne perçoit pas de salaire pour le seul Chabbat, mais il peut être inclus dans une paie hebdomadaire ou mensuelle. Organiser la charité ou une autre mitsva est permis.
    he: ההלכה אוסרת לקנות, למכור ולדבר בעסקים בשבת. אין נוטלים שכר שבת, אלא בהבלעה בשכר שבועי או חודשי. מותר לעסוק בצדקה ובצורכי מצווה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 90:4
    - Mishneh Torah, Sabbath 23:12
    - Shulchan Arukh, Orach Chayim 306:4
    - Kitzur Shulchan Arukh 90:8
    - Shulchan Arukh, Orach Chayim 306:6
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
    en: [shower on shabbat, bathing, hot water, swimming on shabbat, comb hair]
    fr: [douche le chabbat, se laver, eau chaude, nager, se coiffer]
    he: [מקלחת בשבת, רחיצה בשבת, מים חמים, שחייה בשבת, סירוק בשבת]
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

- id: instruments-on-shabbat
  title:
    en: Musical instruments on Shabbat
    fr: Instruments de musique le Chabbat
    he: כלי נגינה בשבת
  terms:
    en: [music on shabbat, instruments, guitar, organ in synagogue, clapping, dancing on shabbos]
    fr: [musique le chabbat, instruments, guitare, orgue, applaudir]
    he: [כלי נגינה בשבת, מוזיקה בשבת, גיטרה, עוגב, מחיאות כפיים]
  summary:
    en: Instruments were played in the Temple on Shabbat, but the sages forbade them elsewhere lest one repair them. The Mishnah also restricts clapping and dancing, which many communities now allow. Singing is encouraged everywhere.
    fr: On jouait des instruments au Temple le Chabbat, mais les sages les ont interdits ailleurs, de peur qu’on ne les répare. La Michna restreint aussi les applaudissements et la danse, que bien des communautés tolèrent. Le chant est partout encouragé.
    he: במקדש ניגנו בשבת, אך מחוצה לו אסרו חכמים שמא יתקן כלי שיר. המשנה מגבילה גם מחיאת כף וריקוד, וקהילות רבות מקלות בכך. שירה רצויה לכל הדעות.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 338:1
    - Kitzur Shulchan Arukh 80:87
    - Mishneh Torah, Sabbath 23:4
    - Mishnah Beitzah 5:2
    - Shulchan Arukh, Orach Chayim 339:3
  positions:
    orthodox:
      en: Instruments are not played on Shabbat or festivals.
      fr: On ne joue d’aucun instrument le Chabbat ni les jours de fête.
      he: אין מנגנים בשבת וביום טוב.
    conservative:
      en: Some congregations use instruments in services and others do not.
      fr: Certaines communautés utilisent des instruments à l’office, d’autres non.
      he: יש קהילות המנגנות בתפילה ויש שאינן מנגנות.
    reform:
      en: Instruments are a common part of Shabbat services.
      fr: Les instruments accompagnent couramment les offices.
      he: כלי נגינה מקובלים בתפילות השבת.
    reconstructionist:
      en: Instruments are a common part of Shabbat services.
      fr: Les instruments accompagnent couramment les offices.
      he: כלי נגינה מקובלים בתפילות השבת.

- id: streaming-on-shabbat
  title:
    en: Streaming services on Shabbat
    fr: Offices en ligne le Chabbat
    he: שידור תפילות בשבת
  terms:
    en: [livestream shabbat, zoom on shabbat, streaming services, watch services online, zoom seder]
    fr: [office en direct, zoom le chabbat, diffusion en ligne, office à distance, seder par zoom]
    he: [שידור חי בשבת, זום בשבת, תפילה מקוונת, סדר בזום, צפייה בתפילה]
  summary:
    en: Streaming raises the questions of operating devices, of recording, and of equipment left running from before Shabbat. The classical codes discuss only the underlying principles, and the movements apply them differently.
    fr: La diffusion en ligne pose la question de l’usage d’appareils, de l’enregistrement et du matériel mis en marche avant Chabbat. Les codes classiques n’en traitent que les principes, que les courants appliquent diversement.
    he: שידור תפילה מעורר שאלות של הפעלת מכשירים, הקלטה וציוד שהופעל לפני שבת. המקורות הקלאסיים דנים רק בעקרונות, והזרמים מיישמים אותם בדרכים שונות.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 252:5
    - Mishneh Torah, Sabbath 3:1
    - Shulchan Arukh, Orach Chayim 338:1
  positions:
    orthodox:
      en: Services are not streamed on Shabbat or festivals.
      fr: Les offices ne sont pas diffusés le Chabbat ni les jours de fête.
      he: אין משדרים תפילות בשבת וביום טוב.
    conservative:
      en: Many congregations stream, under guidelines that limit handling the equipment.
      fr: Beaucoup de communautés diffusent, en limitant la manipulation du matériel.
      he: קהילות רבות משדרות, בכפוף להנחיות המצמצמות את הפעלת הציוד.
    reform:
      en: Streaming is a common way to include those who cannot attend.
      fr: La diffusion est un moyen courant d’inclure les absents.
      he: השידור הוא דרך מקובלת לשתף את מי שאינו יכול להגיע.
    reconstructionist:
      en: Streaming is a common way to include those who cannot attend.
      fr: La diffusion est un moyen courant d’inclure les absents.
      he: השידור הוא דרך מקובלת לשתף את מי שאינו יכול להגיע.
  rulings:
    - id: streaming-services-2020
      movement: conservative
      title: Streaming Services on Shabbat and Yom Tov
      issuer: Rabbi Joshua Heller, Committee on Jewish Law and Standards
      year: 2020
      url: https://docslib.org/doc/5830750/oh-340-3-2020a-streaming-services-on-shabbat-and-yom-tov-rabbi-joshua-heller
      summary:
        en: Sets out guidance for congregations that stream services on Shabbat and festivals.
        fr: Donne des directives aux communautés qui diffusent leurs offices le Chabbat et les fêtes.
        he: מפרטת הנחיות לקהילות המשדרות תפילות בשבת וביום טוב.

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

- id: writing-and-tearing-on-shabbat
  title:
    en: Writing, tearing and tying on Shabbat
    fr: Écrire, déchirer et nouer le Chabbat
    he: כתיבה, קריעה וקשירה בשבת
  terms:
    en: [writing on shabbat, erasing, tearing, open packages, tie a knot, shoelaces, letters on a cake]
    fr: [écrire le chabbat, effacer, déchirer, ouvrir un emballage, faire un nœud]
    he: [כתיבה בשבת, מוחק, קורע, פתיחת אריזות, קשירה בשבת]
  summary:
    en: Writing, erasing, constructive tearing and tying lasting knots are among the 39 labors. A bow or a simple knot meant to be undone the same day is allowed. Food packages are best opened before Shabbat, or else in a way that does not make a useful container.
    fr: Écrire, effacer, déchirer dans un but constructif et faire un nœud durable comptent parmi les 39 travaux. Une boucle ou un nœud simple défait le jour même est permis. Mieux vaut ouvrir les emballages avant Chabbat, sinon sans en faire un récipient utile.
    he: כתיבה, מחיקה, קריעה לצורך תיקון וקשר של קיימא הן מל״ט המלאכות. עניבה וקשר פשוט העומד להיפתח בו ביום מותרים. אריזות מזון עדיף לפתוח לפני שבת, ואם לא, בדרך שאינה יוצרת כלי.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 80:62
    - Mishneh Torah, Sabbath 11:9
    - Shulchan Arukh, Orach Chayim 340:3
    - Shulchan Arukh, Orach Chayim 317:1
    - Shulchan Arukh, Orach Chayim 314:1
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

- id: travel-and-shabbat
  title:
    en: Travel and the Shabbat boundary
    fr: Voyages et limite du Chabbat
    he: מסעות ותחום שבת
  terms:
    en: [techum, how far can i walk, flying on shabbat, cruise, travel on friday, 2000 cubits]
    fr: [tehoum, distance de marche, avion le chabbat, croisière, voyager le vendredi]
    he: [תחום שבת, אלפיים אמה, טיסה בשבת, הפלגה, עירוב תחומין]
  summary:
    en: One may walk any distance within a town on Shabbat, and 2,000 cubits, about a kilometer, beyond its edge. Friday journeys are planned to end well before sunset. One may stay aboard a ship that sailed earlier in the week.
    fr: Le Chabbat, on peut marcher sans limite dans la ville et jusqu’à 2 000 coudées, environ un kilomètre, au-delà. On prévoit ses trajets du vendredi pour arriver bien avant le coucher du soleil. On peut rester à bord d’un navire parti plus tôt dans la semaine.
    he: מותר ללכת בשבת בכל העיר, ועוד אלפיים אמה, כקילומטר, מחוצה לה. ביום שישי מתכננים להגיע זמן רב לפני השקיעה. מותר לשהות באונייה שהפליגה מוקדם יותר בשבוע.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 95:1
    - Shulchan Arukh, Orach Chayim 397:1
    - Mishneh Torah, Sabbath 27:1
    - Shulchan Arukh, Orach Chayim 248:1
    - Shulchan Arukh, Orach Chayim 249:1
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

- id: preparing-for-shabbat
  title:
    en: Preparing for Shabbat and starting early
    fr: Préparer le Chabbat et l’accueillir tôt
    he: הכנות לשבת וקבלת שבת מוקדמת
  terms:
    en: [erev shabbat, prepare for shabbat, early shabbat, kabbalat shabbat, plag hamincha, tosefet shabbat]
    fr: [veille de chabbat, préparer chabbat, faire entrer chabbat plus tôt, kabbalat chabbat, plag haminha]
    he: [ערב שבת, הכנות לשבת, קבלת שבת, תוספת שבת, פלג המנחה]
  summary:
    en: Shopping, cooking, washing and dressing well on Friday are part of honoring Shabbat, and everyone should do something in person. A little weekday time is added before sunset. Shabbat may be accepted as early as plag haminchah, one and a quarter seasonal hours before the day ends.
    fr: Faire les courses, cuisiner, se laver et bien s’habiller le vendredi honorent le Chabbat, et chacun y prend part en personne. On l’avance un peu sur le coucher du soleil. On peut l’accueillir dès le plag haminha, une heure et quart proportionnelle avant la fin du jour.
    he: קניות, בישול, רחצה ולבוש נאה ביום שישי הם מכבוד השבת, וראוי שכל אדם יכין דבר בעצמו. מוסיפים מעט מן החול על הקודש לפני השקיעה. אפשר לקבל שבת כבר מפלג המנחה, שעה ורבע זמנית לפני סוף היום.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 250:1
    - Kitzur Shulchan Arukh 72:4
    - Shulchan Arukh, Orach Chayim 261:2
    - Mishneh Torah, Sabbath 30:2
    - Shulchan Arukh, Orach Chayim 267:2

- id: shabbat-prayers
  title:
    en: The Shabbat services
    fr: Les offices du Chabbat
    he: תפילות השבת
  terms:
    en: [shabbat service, lecha dodi, musaf, friday night service, weekday amidah on shabbat by mistake]
    fr: [office de chabbat, lekha dodi, moussaf, office du vendredi soir, amida de semaine par erreur]
    he: [תפילות שבת, לכה דודי, מוסף, ערבית של שבת, התפלל של חול בשבת]
  summary:
    en: Friday evening opens with psalms and Lekhah Dodi, and the morning service adds the Torah reading, the haftarah and Musaf, which most Reform congregations omit. The Amidah replaces its weekday requests with one blessing about the day. Someone who begins a weekday blessing by mistake generally finishes it and then turns to the Shabbat text.
    fr: Le vendredi soir s’ouvre par des psaumes et Lekha Dodi, et l’office du matin ajoute la lecture de la Torah, la haftara et Moussaf, que la plupart des communautés réformées omettent. La Amida remplace ses demandes par une bénédiction sur le jour. Qui entame par erreur une bénédiction de semaine la termine en général, puis passe au texte du Chabbat.
    he: ליל שבת נפתח במזמורים וב״לכה דודי״, ובבוקר מוסיפים קריאת התורה, הפטרה ומוסף, שרוב הקהילות הרפורמיות משמיטות. בעמידה באה ברכת קדושת היום במקום בקשות החול. מי שהתחיל בטעות ברכה של חול מסיים אותה בדרך כלל ועובר לנוסח השבת.
  isPracticalRuling: false
  references:
    - Shulchan Arukh, Orach Chayim 268:2
    - Kitzur Shulchan Arukh 76:1
    - Shulchan Arukh, Orach Chayim 286:1
    - Shulchan Arukh, Orach Chayim 282:1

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

- id: games-and-exercise-on-shabbat
  title:
    en: Games, exercise and umbrellas on Shabbat
    fr: Jeux, sport et parapluie le Chabbat
    he: משחקים, ספורט ומטרייה בשבת
  terms:
    en: [play ball on shabbat, board games, exercise, running, umbrella, bicycle]
    fr: [jouer au ballon le chabbat, jeux de société, sport, courir, parapluie, vélo]
    he: [משחק בכדור בשבת, משחקי קופסה, התעמלות, ריצה בשבת, מטרייה, אופניים בשבת]
  summary:
    en: Strolling and play that involves no writing or money are generally allowed on Shabbat, while strenuous training is not. The Shulchan Arukh forbids ball games and the Rema is lenient. Orthodox practice avoids opening an umbrella, which resembles making a tent, and mostly avoids cycling.
    fr: La promenade et les jeux sans écriture ni argent sont en général permis le Chabbat, mais non l’entraînement intensif. Le Choulhan Aroukh interdit les jeux de ballon, que le Rema tolère. La pratique orthodoxe évite d’ouvrir un parapluie, assimilé à une tente, et le plus souvent le vélo.
    he: טיול ומשחק שאין בו כתיבה או כסף מותרים בדרך כלל בשבת, אך לא אימון מאומץ. השולחן ערוך אוסר משחק בכדור והרמ״א מקל. בנוהג האורתודוקסי אין פותחים מטרייה, הדומה לעשיית אוהל, ולרוב אין רוכבים על אופניים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 301:2
    - Shulchan Arukh, Orach Chayim 308:45
    - Shulchan Arukh, Orach Chayim 338:5
    - Shulchan Arukh, Orach Chayim 328:42
    - Shulchan Arukh, Orach Chayim 315:1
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
