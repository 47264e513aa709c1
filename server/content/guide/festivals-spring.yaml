# Model-written; this content has had no rabbinic review.
- id: passover
  title:
    en: Passover
    fr: Pessah
    he: פסח
  terms:
    en: [passover, pesach, exodus from egypt, festival of freedom, how long is passover]
    fr: [pessah, pâque juive, sortie d'égypte, fête de la liberté, durée de pessah]
    he: [פסח, חג המצות, יציאת מצרים, חג החירות, שביעי של פסח]
  summary:
    en: Passover begins on 15 Nisan and celebrates the exodus from Egypt. It lasts seven days, traditionally eight outside Israel, and opens with the seder. Matzah replaces leaven throughout, and the first and last days are days of rest.
    fr: Pessah commence le 15 Nissan et célèbre la sortie d’Égypte. La fête dure sept jours, traditionnellement huit hors d’Israël, et s’ouvre par le seder. La matsa remplace tout levain, et les premiers et derniers jours sont chômés.
    he: חג הפסח מתחיל בט״ו בניסן ומציין את יציאת מצרים. הוא נמשך שבעה ימים, ולפי המסורת שמונה בחוץ לארץ, ונפתח בליל הסדר. אוכלים מצה במקום חמץ, ובתחילת החג ובסופו שובתים ממלאכה.
  isPracticalRuling: false
  references:
    - Exodus 12:15
    - Leviticus 23:6
    - Mishneh Torah, Leavened and Unleavened Bread 7:1
    - Mishnah Pesachim 10:5
    - Exodus 12:16

- id: chametz
  title:
    en: 'Chametz: searching, burning and selling'
    fr: 'Le hamets : recherche, destruction et vente'
    he: בדיקת חמץ, ביעורו ומכירתו
  terms:
    en: [chametz, hametz, leaven, bedikat chametz, sell chametz, passover cleaning, found chametz, whiskey on passover]
    fr: [hamets, levain, recherche du hamets, vente du hamets, ménage de pessah, whisky à pessah]
    he: [חמץ, בדיקת חמץ, ביעור חמץ, מכירת חמץ, ביטול חמץ, ניקיון לפסח, ויסקי בפסח]
  summary:
    en: Chametz is wheat, barley, spelt, rye or oats that has leavened, and on Passover it is neither eaten nor owned. The home is searched on the night before the seder, and what remains is destroyed and disowned the next morning. Chametz one wishes to keep is sold to a non-Jew, usually through a rabbi.
    fr: 'Le hamets est du blé, de l’orge, de l’épeautre, du seigle ou de l’avoine fermentés : à Pessah, on n’en mange ni n’en possède. On le cherche la nuit précédant celle du seder, puis on détruit et annule le reste le lendemain matin. Celui que l’on veut conserver est vendu à un non-Juif, en général par un rabbin.'
    he: חמץ הוא חיטה, שעורה, כוסמין, שיפון או שיבולת שועל שהחמיצו, ובפסח אין אוכלים אותו ואין מחזיקים בו. בודקים את הבית בליל י״ד בניסן, ובבוקר מבערים ומבטלים את הנותר. חמץ שרוצים לשמור מוכרים לנוכרי, בדרך כלל באמצעות רב.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 111:1
    - Shulchan Arukh, Orach Chayim 431:1
    - Kitzur Shulchan Arukh 114:1
    - Mishneh Torah, Leavened and Unleavened Bread 2:3
    - Shulchan Arukh, Orach Chayim 448:3

- id: passover-seder
  title:
    en: The seder
    fr: Le seder
    he: ליל הסדר
  terms:
    en: [seder, seder plate, four cups, haggadah, four questions, afikoman, maror, reclining]
    fr: [seder, plateau du seder, quatre coupes, haggada, afikomane, herbes amères]
    he: [ליל הסדר, קערת הסדר, ארבע כוסות, הגדה, מה נשתנה, אפיקומן, הסבה]
  summary:
    en: At the seder the story of the exodus is told in answer to children's questions, as though each person had left Egypt. One drinks four cups and eats matzah, reclining, and eats bitter herbs. The plate holds a bone, an egg, bitter herbs, charoset and a vegetable, and the meal ends with the afikoman.
    fr: Au seder, on raconte la sortie d’Égypte en réponse aux questions des enfants, comme si chacun en était sorti. On boit quatre coupes et l’on mange la matsa accoudé, ainsi que des herbes amères. Le plateau porte un os, un œuf, des herbes amères, le harosset et un légume, et le repas s’achève par l’afikomane.
    he: בליל הסדר מספרים ביציאת מצרים בתשובה לשאלות הילדים, וכל אדם רואה את עצמו כאילו יצא ממצרים. שותים ארבע כוסות ואוכלים מצה בהסבה, ואוכלים מרור. בקערה זרוע, ביצה, מרור, חרוסת וכרפס, והסעודה מסתיימת באפיקומן.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 119:1
    - Shulchan Arukh, Orach Chayim 473:4
    - Mishneh Torah, Leavened and Unleavened Bread 7:7
    - Mishnah Pesachim 10:4
    - Exodus 13:8

- id: matzah
  title:
    en: Matzah
    fr: La matsa
    he: מצה
  terms:
    en: [matzah, matzo, shmurah matzah, egg matzah, how much matzah, gebrochts]
    fr: [matsa, pain azyme, matsa chemoura, matsa aux œufs, quantité de matsa]
    he: [מצה, מצה שמורה, מצה עשירה, כזית מצה, שרויה]
  summary:
    en: Matzah is flour and water baked before it can rise. Eating an olive's bulk is required on the seder night, preferably from grain guarded for the purpose, and is optional for the rest of Passover. Egg matzah does not fulfill this duty, and some Hasidim also avoid matzah that has been wetted.
    fr: La matsa est faite de farine et d’eau, cuite avant de lever. On doit en manger le volume d’une olive le soir du seder, de préférence de la matsa chemoura, et elle est facultative ensuite. La matsa aux œufs n’en acquitte pas, et certains hassidim évitent aussi la matsa mouillée.
    he: המצה עשויה מקמח ומים ונאפית לפני שתחמיץ. בליל הסדר חובה לאכול כזית, לכתחילה ממצה שמורה, ובשאר החג אכילתה רשות. אין יוצאים במצה עשירה, ויש חסידים הנמנעים גם ממצה שרויה.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Leavened and Unleavened Bread 6:1
    - Shulchan Arukh, Orach Chayim 475:1
    - Shulchan Arukh, Orach Chayim 453:4
    - Shulchan Arukh, Orach Chayim 462:4
    - Exodus 12:18
  customs:
    ashkenazi:
      en: Egg matzah is reserved for the sick and the elderly.
      fr: La matsa aux œufs est réservée aux malades et aux personnes âgées.
      he: מצה עשירה מותרת רק לחולים ולזקנים.
    sephardi:
      en: Many eat egg matzah during the festival.
      fr: Beaucoup mangent de la matsa aux œufs pendant la fête.
      he: רבים אוכלים מצה עשירה במשך החג.

- id: kitniyot
  title:
    en: Kitniyot on Passover
    fr: Les kitniyot à Pessah
    he: קטניות בפסח
  terms:
    en: [kitniyot, kitniyos, rice on passover, beans, corn, legumes, quinoa]
    fr: [kitniyot, riz à pessah, légumineuses, maïs, lentilles]
    he: [קטניות, אורז בפסח, תירס, חומוס בפסח, אוכלי קטניות]
  summary:
    en: Rice, corn, beans and similar foods are not chametz. Medieval Ashkenazi communities nevertheless stopped eating them on Passover, because grain could be mixed in or confused with them. Even those who abstain may own them, and may eat them in case of illness.
    fr: Le riz, le maïs, les haricots et les aliments semblables ne sont pas du hamets. Les communautés ashkénazes médiévales ont pourtant cessé d’en manger à Pessah, par crainte de mélange ou de confusion avec des céréales. Même qui s’en abstient peut en posséder, et en manger en cas de maladie.
    he: אורז, תירס, שעועית וכדומה אינם חמץ. בכל זאת נהגו קהילות אשכנז מימי הביניים שלא לאכלם בפסח, מחשש תערובת דגן או בלבול. גם הנמנעים רשאים להחזיקם בבית, ולאכלם בעת מחלה.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 453:1
    - Kitzur Shulchan Arukh 117:4
    - Mishneh Torah, Leavened and Unleavened Bread 5:1
  positions:
    orthodox:
      en: Each family keeps its community's custom.
      fr: Chaque famille suit l’usage de sa communauté.
      he: כל משפחה שומרת על מנהג עדתה.
    conservative:
      en: A 2015 responsum permits them to Ashkenazim, and some keep the custom.
      fr: Un responsum de 2015 les permet aux Ashkénazes, et certains gardent l’usage.
      he: תשובה משנת 2015 מתירה אותן לאשכנזים, ויש הממשיכים במנהג.
    reform:
      en: They are permitted, and abstaining is a personal choice.
      fr: Elles sont permises, et s’en abstenir est un choix personnel.
      he: הן מותרות, וההימנעות היא בחירה אישית.
    reconstructionist:
      en: They are permitted, and abstaining is a personal choice.
      fr: Elles sont permises, et s’en abstenir est un choix personnel.
      he: הן מותרות, וההימנעות היא בחירה אישית.
  customs:
    ashkenazi:
      en: Kitniyot are traditionally avoided.
      fr: On s’en abstient traditionnellement.
      he: נהוג להימנע מקטניות.
    sephardi:
      en: Most eat them after checking, though some North African communities avoid rice.
      fr: La plupart en mangent après vérification, mais certaines communautés d’Afrique du Nord évitent le riz.
      he: הרוב אוכלים לאחר בדיקה, ויש מקהילות צפון אפריקה הנמנעות מאורז.
  rulings:
    - id: kitniyot-2015
      movement: conservative
      title: A Teshuvah Permitting Ashkenazim to Eat Kitniyot on Pesah
      issuer: Rabbis Levin and Reisner, Committee on Jewish Law and Standards
      year: 2015
      url: https://docslib.org/doc/4156548/kitniyot-on-pesah
      summary:
        en: Permits Ashkenazim to eat kitniyot on Passover.
        fr: Permet aux Ashkénazes de manger des kitniyot à Pessah.
        he: מתירה לאשכנזים לאכול קטניות בפסח.

- id: counting-the-omer
  title:
    en: Counting the Omer
    fr: Le compte du Omer
    he: ספירת העומר
  terms:
    en: [count the omer, sefirat haomer, sefirah, forgot to count, missed a day of the omer]
    fr: [compte du omer, séfirat haomer, oubli du omer, compter le omer, 49 jours]
    he: [ספירת העומר, שכח לספור, ברכת העומר, ספירה ביום, שבעה שבועות]
  summary:
    en: From the second night of Passover, 49 days are counted to Shavuot, each evening with a blessing. Someone who forgot at night counts during the day without a blessing, and resumes with it that evening. After a whole missed day, one keeps counting without the blessing.
    fr: Dès le deuxième soir de Pessah, on compte 49 jours jusqu’à Chavouot, chaque soir avec une bénédiction. En cas d’oubli, on compte dans la journée sans bénédiction, puis on reprend avec elle le soir. Après un jour entier manqué, on continue sans bénédiction.
    he: מהלילה השני של פסח סופרים 49 יום עד שבועות, בכל ערב בברכה. מי ששכח בלילה סופר ביום בלי ברכה, וממשיך בערב בברכה. מי שהחסיר יממה שלמה ממשיך לספור בלי ברכה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 120:1
    - Shulchan Arukh, Orach Chayim 489:1
    - Shulchan Arukh, Orach Chayim 489:8
    - Kitzur Shulchan Arukh 120:2
    - Leviticus 23:15

- id: omer-mourning
  title:
    en: Mourning in the Omer and Lag BaOmer
    fr: Le deuil du Omer et Lag Baomer
    he: אבלות העומר ול״ג בעומר
  terms:
    en: [lag baomer, lag b'omer, haircut during the omer, wedding during sefirah, music during the omer]
    fr: [lag baomer, deuil du omer, se raser pendant le omer, mariage pendant le omer, musique pendant le omer]
    he: [לג בעומר, תספורת בספירה, חתונה בספירת העומר, מוזיקה בספירה, תלמידי רבי עקיבא]
  summary:
    en: For part of the Omer, weddings and haircuts are traditionally avoided in memory of Rabbi Akiva's students, and many avoid live music. Lag BaOmer, the 33rd day, is festive and is linked to Rabbi Shimon bar Yochai. Non-Orthodox communities often shorten these customs or do not keep them.
    fr: Pendant une partie du Omer, on évite traditionnellement mariages et coupes de cheveux en mémoire des élèves de Rabbi Akiva, et souvent les concerts. Lag Baomer, le 33e jour, est une fête associée à Rabbi Chimon bar Yohaï. Les communautés non orthodoxes abrègent souvent ces usages ou ne les suivent pas.
    he: בחלק מימי העומר נמנעים מנישואים ומתספורת לזכר תלמידי רבי עקיבא, ורבים גם מנגינה. ל״ג בעומר הוא יום שמחה הקשור ברבי שמעון בר יוחאי. בקהילות לא־אורתודוקסיות מרבים לקצר מנהגים אלה או שאין נוהגים בהם.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 493:1
    - Shulchan Arukh, Orach Chayim 493:2
    - Kitzur Shulchan Arukh 120:6
    - Kitzur Shulchan Arukh 120:7
  customs:
    ashkenazi:
      en: Mourning runs until Lag BaOmer, or from the start of Iyar until just before Shavuot.
      fr: Le deuil va jusqu’à Lag Baomer, ou du début d’Iyar à la veille de Chavouot.
      he: האבלות נמשכת עד ל״ג בעומר, או מראש חודש אייר עד סמוך לשבועות.
    sephardi:
      en: Mourning ends on the morning of the 34th day.
      fr: Le deuil cesse le matin du 34e jour.
      he: האבלות מסתיימת בבוקר ל״ד בעומר.

- id: shavuot
  title:
    en: Shavuot
    fr: Chavouot
    he: שבועות
  terms:
    en: [shavuot, shavuos, giving of the torah, dairy on shavuot, tikkun leil, book of ruth]
    fr: [chavouot, don de la torah, repas lacté, veillée d'étude, livre de ruth]
    he: [שבועות, מתן תורה, תיקון ליל שבועות, מאכלי חלב, מגילת רות, ביכורים]
  summary:
    en: Shavuot, on 6 Sivan, follows the seven weeks of the Omer. It is the festival of the wheat harvest and first fruits, and marks the giving of the Torah. The Ten Commandments and Ruth are read, and night-long study, greenery and dairy foods are customary.
    fr: Chavouot, le 6 Sivan, suit les sept semaines du Omer. Fête de la moisson et des prémices, elle commémore le don de la Torah. On lit les Dix Commandements et Ruth, et l’on a coutume d’étudier la nuit, de décorer de verdure et de manger lacté.
    he: חג השבועות, בו׳ בסיוון, בא בתום שבעת שבועות העומר. הוא חג הקציר והביכורים וזמן מתן תורה. קוראים בו את עשרת הדיברות ואת מגילת רות, ונהוג ללמוד בלילה, לקשט בירק ולאכול מאכלי חלב.
  isPracticalRuling: false
  references:
    - Shulchan Arukh, Orach Chayim 494:1
    - Shulchan Arukh, Orach Chayim 494:3
    - Deuteronomy 16:10
    - Exodus 34:22
    - Kitzur Shulchan Arukh 103:7

- id: eve-of-passover
  title:
    en: The eve of Passover
    fr: La veille de Pessah
    he: ערב פסח
  terms:
    en: [erev pesach, last time to eat chametz, matzah before the seder, erev pesach on shabbat, what to eat on passover eve]
    fr: [veille de pessah, heure limite du hamets, matsa avant le seder, veille de pessah un chabbat, que manger la veille]
    he: [ערב פסח, סוף זמן אכילת חמץ, מצה בערב פסח, ערב פסח שחל בשבת, שריפת חמץ]
  summary:
    en: On 14 Nisan, chametz may be eaten for the first third of the day and is disposed of within the next seasonal hour. Matzah is not eaten before the seder. When that day is Shabbat, the search moves to Thursday night and the burning to Friday, and a little bread is kept for the early Shabbat meals.
    fr: Le 14 Nissan, on peut manger du hamets pendant le premier tiers du jour et l’on s’en défait dans l’heure proportionnelle qui suit. On ne mange pas de matsa avant le seder. Si c’est un Chabbat, la recherche a lieu le jeudi soir et la destruction le vendredi, et l’on garde un peu de pain pour les premiers repas.
    he: בי״ד בניסן מותר לאכול חמץ עד שליש היום, ומבערים אותו בשעה הזמנית שאחר כך. אין אוכלים מצה לפני הסדר. כשיום זה חל בשבת, בודקים בליל שישי ושורפים ביום שישי, ומשאירים מעט לחם לסעודות השבת הראשונות.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 443:1
    - Shulchan Arukh, Orach Chayim 471:2
    - Kitzur Shulchan Arukh 115:1
    - Shulchan Arukh, Orach Chayim 444:1
    - Mishneh Torah, Leavened and Unleavened Bread 1:9
