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
    - Shulchan Arukh, Orach Chayim 203:1

- id: blessings-before-food
  title:
    en: Which blessing for which food
    fr: Quelle bénédiction pour quel aliment
    he: ברכות הנהנין
  terms:
    en: [which bracha, blessing before eating, shehakol, coffee, water, chocolate, juice, wine blessing]
    fr: [quelle bénédiction, bénédiction avant de manger, chéhakol, café, eau, chocolat]
    he: [מה מברכים, ברכות הנהנין, שהכול, ברכה ראשונה, ברכה על קפה, בורא פרי הגפן]
  summary:
    en: 'A blessing precedes any food or drink, however little. There are six: hamotzi for bread, mezonot for other grain foods, hagafen for wine and grape juice, ha''etz for tree fruit, ha''adamah for vegetables, and shehakol for the rest, such as meat, eggs, water and most drinks. After the fact, shehakol covers anything.'
    fr: 'Une bénédiction précède tout aliment ou boisson, même en petite quantité. Il y en a six : hamotsi pour le pain, mezonot pour les autres céréales, haguéfen pour le vin et le jus de raisin, haets pour les fruits de l’arbre, haadama pour les légumes et chéhakol pour le reste, comme la viande, les œufs, l’eau et la plupart des boissons. A posteriori, chéhakol vaut pour tout.'
    he: 'מברכים לפני כל מאכל או משקה, ולו כלשהו. שש ברכות הן: ״המוציא״ על לחם, ״מזונות״ על שאר מאכלי דגן, ״הגפן״ על יין ומיץ ענבים, ״העץ״, ״האדמה״, ו״שהכול״ על השאר, כמו בשר, ביצים, מים ורוב המשקאות. בדיעבד ״שהכול״ פוטרת הכול.'
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 50:1
    - Shulchan Arukh, Orach Chayim 204:1
    - Mishnah Berakhot 6:3
    - Mishneh Torah, Blessings 1:2
    - Kitzur Shulchan Arukh 52:2

- id: washing-for-bread
  title:
    en: Washing hands and blessing bread
    fr: L’ablution des mains et la bénédiction du pain
    he: נטילת ידיים וברכת המוציא
  terms:
    en: [netilat yadayim, wash hands for bread, hamotzi, blessing over bread, salt on challah, talk after washing]
    fr: [netilat yadaïm, se laver les mains, motsi, bénédiction du pain, sel sur le pain]
    he: [נטילת ידיים, נטילה לסעודה, המוציא, ברכה על לחם, מלח על הפת]
  summary:
    en: Before bread, water is poured from a cup over each hand, with rings removed, and one says "al netilat yadayim" and dries them. Without unrelated talk, one then says "hamotzi lechem min ha'aretz" and eats, customarily with salt. This blessing covers the foods of the meal, but not wine or fruit eaten as dessert.
    fr: Avant le pain, on verse de l’eau d’un récipient sur chaque main, bagues ôtées, on dit « al netilat yadaïm » et l’on s’essuie. Sans parler d’autre chose, on dit « hamotsi léhem min haarets » et l’on mange, avec du sel selon l’usage. Cette bénédiction couvre les mets du repas, mais ni le vin ni les fruits du dessert.
    he: לפני אכילת לחם מסירים טבעות, יוצקים מים מכלי על כל יד, מברכים ״על נטילת ידיים״ ומנגבים. בלי להפסיק בדיבור מברכים ״המוציא לחם מן הארץ״ ואוכלים, ונהוג לטבול במלח. הברכה פוטרת את מאכלי הסעודה, אך לא יין או פירות לקינוח.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 40:1
    - Shulchan Arukh, Orach Chayim 158:1
    - Kitzur Shulchan Arukh 41:1
    - Shulchan Arukh, Orach Chayim 177:1
    - Shulchan Arukh, Orach Chayim 159:1

- id: grace-after-meals
  title:
    en: Grace after meals
    fr: Le birkat hamazon
    he: ברכת המזון
  terms:
    en: [birkat hamazon, bentching, grace after meals, zimun, forgot to bentch, forgot retzei]
    fr: [birkat hamazon, action de grâce, prière après le repas, zimoun, oubli de retsé]
    he: [ברכת המזון, זימון, שכח לברך, שכח רצה, מים אחרונים]
  summary:
    en: After eating an olive's bulk of bread, one says the four blessings of Birkat HaMazon, seated where one ate. Three who ate together begin with an invitation, the zimun. Someone who forgot may say it until the food is digested. If the Shabbat addition was omitted at one of the first two meals, grace is repeated.
    fr: Après avoir mangé le volume d’une olive de pain, on dit les quatre bénédictions du birkat hamazon, assis là où l’on a mangé. Trois convives commencent par une invitation, le zimoun. En cas d’oubli, on peut le dire jusqu’à la digestion. Si l’ajout du Chabbat a été omis à l’un des deux premiers repas, on recommence.
    he: אחרי אכילת כזית לחם מברכים את ארבע ברכות המזון, בישיבה ובמקום הסעודה. שלושה שאכלו יחד מזמנים. מי ששכח מברך כל עוד לא התעכל המזון. מי שהשמיט ״רצה״ באחת משתי סעודות השבת הראשונות חוזר ומברך.
  isPracticalRuling: true
  references:
    - Deuteronomy 8:10
    - Shulchan Arukh, Orach Chayim 184:5
    - Kitzur Shulchan Arukh 45:1
    - Shulchan Arukh, Orach Chayim 188:6
    - Kitzur Shulchan Arukh 44:8

- id: after-blessings
  title:
    en: Blessings after a snack
    fr: Bénédictions après une collation
    he: ברכה אחרונה
  terms:
    en: [bracha acharona, al hamichya, borei nefashot, after blessing, kezayit, how much to eat]
    fr: [bénédiction finale, al hamihya, boré nefachot, bénédiction après avoir mangé, kazayit]
    he: [ברכה אחרונה, על המחיה, בורא נפשות, מעין שלוש, כזית, רביעית]
  summary:
    en: An after-blessing follows an olive's bulk of food or a revi'it of drink, about a small cup. Grain foods, wine, grapes, figs, pomegranates, olives and dates take the three-part blessing, such as Al HaMichyah. Everything else except bread takes Borei Nefashot.
    fr: Une bénédiction finale suit le volume d’une olive d’aliment ou un reviit de boisson, environ un petit verre. Céréales, vin, raisin, figue, grenade, olive et datte appellent la bénédiction abrégée, comme Al Hamihya. Tout le reste, sauf le pain, appelle Boré Nefachot.
    he: מברכים ברכה אחרונה על כזית מאכל או רביעית משקה. על מיני דגן, יין, ענבים, תאנים, רימונים, זיתים ותמרים מברכים מעין שלוש, כמו ״על המחיה״. על כל השאר, חוץ מלחם, מברכים ״בורא נפשות״.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 51:1
    - Shulchan Arukh, Orach Chayim 207:1
    - Shulchan Arukh, Orach Chayim 208:1
    - Shulchan Arukh, Orach Chayim 210:1
    - Kitzur Shulchan Arukh 51:7

- id: mezonot
  title:
    en: Cake, pasta and rice
    fr: Gâteaux, pâtes et riz
    he: עוגות, פסטה ואורז
  terms:
    en: [mezonot, mezonos, blessing on cake, pasta, rice, pizza, crackers]
    fr: [mezonot, bénédiction sur un gâteau, pâtes, riz, pizza]
    he: [מזונות, ברכה על עוגה, פת הבאה בכיסנין, אורז, פיצה]
  summary:
    en: Cakes, crackers and pasta made from the five grains take "borei minei mezonot" and then Al HaMichyah. Baked goods eaten in the quantity of a meal are treated as bread, which is why rulings on pizza vary. Cooked rice usually takes mezonot, followed by Borei Nefashot.
    fr: Gâteaux, biscuits et pâtes des cinq céréales appellent « boré miné mezonot », puis Al Hamihya. Une pâtisserie mangée en quantité de repas est traitée comme du pain, d’où les avis variés sur la pizza. Le riz cuit appelle en général mezonot, puis Boré Nefachot.
    he: על עוגות, קרקרים ופסטה מחמשת מיני דגן מברכים ״בורא מיני מזונות״ ואחריהם ״על המחיה״. מאפה שקובעים עליו סעודה דינו כלחם, ומכאן הדעות השונות בפיצה. על אורז מבושל מברכים בדרך כלל ״מזונות״ ואחריו ״בורא נפשות״.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 48:1
    - Shulchan Arukh, Orach Chayim 168:6
    - Shulchan Arukh, Orach Chayim 208:2
    - Shulchan Arukh, Orach Chayim 208:7
    - Kitzur Shulchan Arukh 52:17

- id: mixed-foods-and-order
  title:
    en: Mixed foods and the order of blessings
    fr: Plats composés et ordre des bénédictions
    he: עיקר וטפל וקדימה בברכות
  terms:
    en: [order of blessings, which bracha first, ikar and tafel, mixture, cereal with milk]
    fr: [ordre des bénédictions, quelle bénédiction en premier, principal et accessoire, mélange, plat composé]
    he: [עיקר וטפל, קדימה בברכות, סדר הברכות, תערובת, שבעת המינים]
  summary:
    en: In a mixture, the blessing on the main food covers the secondary ones, and grain added for taste usually counts as the main food. With separate foods, the usual order is bread, mezonot, wine, tree fruit, vegetables and shehakol. Among fruits, the seven species come first.
    fr: Dans un mélange, la bénédiction de l’aliment principal couvre les autres, et une céréale mise pour son goût est en général principale. Pour des mets distincts, l’ordre usuel est pain, mezonot, vin, fruit de l’arbre, légume, chéhakol. Parmi les fruits, les sept espèces passent d’abord.
    he: בתערובת מברכים על העיקר ופוטרים את הטפל, ודגן שניתן לטעם נחשב בדרך כלל עיקר. במאכלים נפרדים הסדר המקובל הוא המוציא, מזונות, הגפן, העץ, האדמה ושהכול. בין הפירות שבעת המינים קודמים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 54:1
    - Shulchan Arukh, Orach Chayim 212:1
    - Kitzur Shulchan Arukh 55:1
    - Shulchan Arukh, Orach Chayim 211:1
    - Mishnah Berakhot 6:7

- id: mistaken-blessings
  title:
    en: A wrong, forgotten or doubtful blessing
    fr: Bénédiction erronée, oubliée ou douteuse
    he: טעות וספק בברכות
  terms:
    en: [wrong bracha, forgot to say a blessing, not sure if i said, blessing in vain, safek brachot]
    fr: [mauvaise bénédiction, oublié la bénédiction, doute sur une bénédiction, bénédiction en vain, se tromper]
    he: [ברכה לבטלה, ספק ברכות, טעה בברכה, שכח לברך, ברכה שאינה צריכה]
  summary:
    en: Someone unsure whether a blessing was said does not repeat it, except for grace after a filling meal. One who forgot and is still eating says it before going on. After a blessing said in vain, one says "barukh shem kevod malkhuto le'olam va'ed".
    fr: Dans le doute, on ne répète pas une bénédiction, sauf le birkat hamazon après un repas rassasiant. Qui l’a oubliée et mange encore la dit avant de continuer. Après une bénédiction dite en vain, on dit « baroukh chem kevod malkhouto leolam vaèd ».
    he: המסופק אם בירך אינו חוזר, חוץ מברכת המזון אחרי סעודה משביעה. מי ששכח ועודנו אוכל מברך לפני שימשיך. אחרי ברכה לבטלה אומרים ״ברוך שם כבוד מלכותו לעולם ועד״.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 209:3
    - Kitzur Shulchan Arukh 56:1
    - Kitzur Shulchan Arukh 6:4
    - Shulchan Arukh, Orach Chayim 172:1
    - Shulchan Arukh, Orach Chayim 215:4

- id: answering-amen
  title:
    en: Answering amen
    fr: Répondre amen
    he: עניית אמן
  terms:
    en: [amen, answer amen, baruch hu uvaruch shemo, hundred blessings, listen to a blessing]
    fr: [amen, répondre amen, baroukh hou, cent bénédictions, s'acquitter en écoutant]
    he: [אמן, עניית אמן, ברוך הוא וברוך שמו, מאה ברכות, שומע כעונה]
  summary:
    en: Whoever hears a blessing answers amen, affirming that it is true. The amen follows the blessing's end directly and is neither rushed nor clipped. By listening with intent, one can fulfill one's own duty through another's blessing.
    fr: Qui entend une bénédiction répond amen, pour en affirmer la vérité. L’amen suit aussitôt la fin de la bénédiction, sans être précipité ni tronqué. En écoutant avec intention, on peut s’acquitter par la bénédiction d’autrui.
    he: השומע ברכה עונה אמן, ובכך מאשר שהיא אמת. עונים מיד בסוף הברכה, ולא אמן חטופה או קטופה. השומע ומתכוון יכול לצאת ידי חובה בברכת חברו.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 6:8
    - Shulchan Arukh, Orach Chayim 215:2
    - Shulchan Arukh, Orach Chayim 124:6
    - Shulchan Arukh, Orach Chayim 124:8
    - Shulchan Arukh, Orach Chayim 213:2

- id: shehecheyanu
  title:
    en: Shehecheyanu and good news
    fr: Chéhéhéyanou et les bonnes nouvelles
    he: שהחיינו והטוב והמטיב
  terms:
    en: [shehecheyanu, new fruit, new clothes, new house, good news, hatov vehametiv, blessing for a new home]
    fr: [chéhéhéyanou, fruit nouveau, vêtement neuf, nouvelle maison, bonne nouvelle]
    he: [שהחיינו, פרי חדש, בגד חדש, בית חדש, הטוב והמטיב]
  summary:
    en: Shehecheyanu thanks God for bringing us to this moment. It is said at festivals, over a seasonal fruit first eaten that year, and on important new possessions or good news. When the good is shared with others, one says "hatov vehametiv" instead.
    fr: Chéhéhéyanou remercie Dieu de nous avoir fait atteindre ce moment. On le dit aux fêtes, sur un fruit de saison goûté pour la première fois de l’année, pour une acquisition importante ou une bonne nouvelle. Si le bienfait est partagé, on dit plutôt « hatov vehamétiv ».
    he: ברכת ״שהחיינו״ מודה על שהגענו לזמן הזה. מברכים אותה במועדים, על פרי עונתי חדש, על קניין חשוב ועל בשורה טובה. כשהטובה משותפת גם לאחרים מברכים ״הטוב והמטיב״.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 59:1
    - Shulchan Arukh, Orach Chayim 223:3
    - Shulchan Arukh, Orach Chayim 225:3
    - Mishnah Berakhot 9:3
    - Shulchan Arukh, Orach Chayim 222:1

- id: blessings-on-nature
  title:
    en: Blessings on sights and scents
    fr: Bénédictions sur la nature et les parfums
    he: ברכות הראייה והריח
  terms:
    en: [rainbow, thunder, lightning, seeing the ocean, blossoming trees, blessing on smells]
    fr: [arc-en-ciel, tonnerre, éclair, voir la mer, arbres en fleurs, parfums]
    he: [קשת, ברק ורעם, ברכת האילנות, ברכת הריח, ראיית הים]
  summary:
    en: Lightning and great natural sights take "oseh ma'aseh vereshit", thunder "shekocho ugevurato male olam", and a rainbow "zokher haberit". Fruit trees in blossom are blessed once a year, in spring. Pleasant scents have blessings of their own, the most general being "borei minei vesamim".
    fr: Pour l’éclair et les grands spectacles naturels, on dit « ossé maassé beréchit », pour le tonnerre « chékoho ougvourato malé olam », pour l’arc-en-ciel « zokher haberit ». On bénit les arbres fruitiers en fleurs une fois l’an, au printemps. Les parfums ont leurs bénédictions, la plus générale étant « boré miné bessamim ».
    he: על ברק ועל מראות טבע גדולים מברכים ״עושה מעשה בראשית״, על רעם ״שכוחו וגבורתו מלא עולם״, ועל קשת ״זוכר הברית״. על עצי פרי פורחים מברכים פעם בשנה, באביב. לריח טוב ברכות משלו, והכללית שבהן ״בורא מיני בשמים״.
  isPracticalRuling: true
  references:
    - Mishnah Berakhot 9:2
    - Shulchan Arukh, Orach Chayim 227:1
    - Shulchan Arukh, Orach Chayim 229:1
    - Kitzur Shulchan Arukh 60:1
    - Kitzur Shulchan Arukh 58:1

- id: travel-and-gomel
  title:
    en: The traveler's prayer and HaGomel
    fr: La prière du voyageur et le Gomel
    he: תפילת הדרך וברכת הגומל
  terms:
    en: [tefilat haderech, traveler's prayer, hagomel, bentch gomel, after surgery, after a flight, survived an accident, after a car accident, prayer before a flight]
    fr: [prière du voyageur, tefilat hadérekh, gomel, après une opération, après un vol, après un accident, prière avant l’avion]
    he: [תפילת הדרך, ברכת הגומל, הגומל אחרי טיסה, הגומל ליולדת, ארבעה צריכים להודות, ניצל מתאונה, תפילה לפני טיסה]
  summary:
    en: The traveler's prayer is said after leaving town on a journey of about four kilometers or more. HaGomel gives thanks after crossing a sea or desert, recovering from serious illness or leaving prison, and commonly after childbirth or other danger. It is said before a minyan, usually at the Torah reading.
    fr: La prière du voyageur se dit une fois sorti de la ville, pour un trajet d’environ quatre kilomètres ou plus. Le Gomel remercie après une traversée de mer ou de désert, une maladie grave ou la prison, et couramment après un accouchement ou un autre danger. On le dit devant un minyan, en général à la lecture de la Torah.
    he: תפילת הדרך נאמרת אחרי היציאה מהעיר, בדרך של כארבעה קילומטרים ומעלה. ״הגומל״ מברכים אחרי מעבר ים או מדבר, החלמה ממחלה קשה או שחרור ממאסר, ונהוג גם אחרי לידה או סכנה אחרת. מברכים בפני עשרה, בדרך כלל בקריאת התורה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 68:1
    - Kitzur Shulchan Arukh 61:1
    - Shulchan Arukh, Orach Chayim 110:4
    - Shulchan Arukh, Orach Chayim 219:1
    - Shulchan Arukh, Orach Chayim 110:7

- id: asher-yatzar
  title:
    en: The blessing after the bathroom
    fr: La bénédiction après les toilettes
    he: ברכת אשר יצר
  terms:
    en: [asher yatzar, blessing after bathroom, toilet, wash after the bathroom, blessing for the body]
    fr: [acher yatsar, après les toilettes, bénédiction du corps, se laver après les toilettes, asher yatsar]
    he: [אשר יצר, ברכה אחרי שירותים, בית הכיסא, נטילה אחרי שירותים, רופא כל בשר]
  summary:
    en: After using the toilet one washes the hands and, outside the room, says Asher Yatzar. It thanks God for the wisdom of a body whose passages open and close as they should.
    fr: Après être allé aux toilettes, on se lave les mains et, une fois sorti, on dit Acher Yatsar. On y remercie Dieu pour la sagesse d’un corps dont les conduits s’ouvrent et se ferment comme il faut.
    he: אחרי עשיית הצרכים נוטלים ידיים ומברכים מחוץ לחדר ״אשר יצר״. הברכה מודה על חכמת הגוף, שנקביו נפתחים ונסגרים כראוי.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 7:1
    - Shulchan Arukh, Orach Chayim 6:1
    - Kitzur Shulchan Arukh 4:6

- id: moving-during-a-meal
  title:
    en: Changing place while eating
    fr: Changer de lieu en mangeant
    he: שינוי מקום באכילה
  terms:
    en: [new bracha after leaving, shinui makom, leave in the middle of a meal, eating on the go, blessing again]
    fr: [changer de lieu, refaire la bénédiction, sortir pendant le repas, manger en route, interruption du repas]
    he: [שינוי מקום, היסח הדעת, יצא באמצע הסעודה, לברך שוב, אכילה בדרך]
  summary:
    en: Someone who leaves the building in the middle of a snack generally says a new blessing before eating more. The same applies after deciding to stop. Eating that began on the move needs no new blessing, and customs differ for a meal with bread.
    fr: Qui quitte le bâtiment au milieu d’une collation redit en général la bénédiction avant de continuer. Il en va de même après avoir décidé d’arrêter. Ce que l’on a commencé à manger en route n’en demande pas de nouvelle, et les usages diffèrent pour un repas avec pain.
    he: מי שיצא מהבית באמצע אכילת ארעי מברך בדרך כלל שוב לפני שימשיך. כך גם אם החליט לסיים. המתחיל לאכול בדרך אינו מברך שוב, ובסעודת פת המנהגים חלוקים.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 178:1
    - Shulchan Arukh, Orach Chayim 178:2
    - Shulchan Arukh, Orach Chayim 179:1
    - Kitzur Shulchan Arukh 50:13
    - Kitzur Shulchan Arukh 42:19
