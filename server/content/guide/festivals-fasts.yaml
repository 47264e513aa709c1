# Model-written; this content has had no rabbinic review.
- id: minor-fasts
  title:
    en: The minor fasts
    fr: Les jeûnes mineurs
    he: הצומות הקלים
  terms:
    en: [minor fasts, 17 tammuz, tenth of tevet, fast of gedaliah, asara betevet, ate by mistake on a fast]
    fr: [jeûnes mineurs, 17 tamouz, 10 tévet, jeûne de guedalia, manger par erreur]
    he: [צום גדליה, עשרה בטבת, יז בתמוז, תענית ציבור, אכל בטעות בצום]
  summary:
    en: The 10th of Tevet recalls the siege of Jerusalem, the 17th of Tammuz the breach of its walls, and the 3rd of Tishrei the murder of Gedaliah. These fasts run from dawn to nightfall, and washing and work are allowed. The sick, pregnant and nursing are exempt. Most Reform Jews do not keep them.
    fr: Le 10 Tévet rappelle le siège de Jérusalem, le 17 Tamouz la brèche dans ses murs et le 3 Tichri l’assassinat de Guedalia. On jeûne de l’aube à la nuit, mais on peut se laver et travailler. Les malades et les femmes enceintes ou allaitantes en sont dispensés. La plupart des Juifs réformés ne les observent pas.
    he: עשרה בטבת מציין את המצור על ירושלים, י״ז בתמוז את הבקעת חומותיה, וג׳ בתשרי את רצח גדליה. צמים מעלות השחר עד צאת הכוכבים, ורחיצה ומלאכה מותרות. חולים, מעוברות ומיניקות פטורים. רוב הרפורמים אינם צמים בהם.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 121:1
    - Shulchan Arukh, Orach Chayim 549:1
    - Shulchan Arukh, Orach Chayim 550:1
    - Mishneh Torah, Fasts 5:2
    - Shulchan Arukh, Orach Chayim 554:5

- id: fast-of-esther-and-firstborn
  title:
    en: The fasts of Esther and of the firstborn
    fr: Les jeûnes d’Esther et des premiers-nés
    he: תענית אסתר ותענית בכורות
  terms:
    en: [fast of esther, taanit esther, fast of the firstborn, taanit bechorot, siyum on erev pesach]
    fr: [jeûne d'esther, taanit esther, jeûne des premiers-nés, siyoum, veille de pessah]
    he: [תענית אסתר, תענית בכורות, סיום מסכת, צום אסתר, ערב פסח]
  summary:
    en: The Fast of Esther is kept from dawn to nightfall on 13 Adar, or on the Thursday before if that is Shabbat. Firstborn fast on the eve of Passover, recalling that they were spared in Egypt. Most end that fast by joining the meal that celebrates completing a tractate.
    fr: Le jeûne d’Esther va de l’aube à la nuit le 13 Adar, ou le jeudi précédent si c’est un Chabbat. Les premiers-nés jeûnent la veille de Pessah, pour avoir été épargnés en Égypte. La plupart s’en dispensent en participant au repas de conclusion d’un traité.
    he: תענית אסתר חלה בי״ג באדר מעלות השחר עד הלילה, ואם הוא שבת מקדימים ליום חמישי. הבכורות מתענים בערב פסח, זכר להצלתם במצרים. רובם נפטרים מהתענית בסעודת סיום מסכת.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 686:2
    - Kitzur Shulchan Arukh 141:2
    - Shulchan Arukh, Orach Chayim 470:1
    - Kitzur Shulchan Arukh 113:6

- id: three-weeks
  title:
    en: The Three Weeks and the Nine Days
    fr: Les trois semaines et les neuf jours
    he: בין המצרים ותשעת הימים
  terms:
    en: [three weeks, nine days, bein hametzarim, meat in the nine days, laundry before tisha b'av]
    fr: [trois semaines, neuf jours, ben hametsarim, viande au mois d'av, semaine du 9 av]
    he: [בין המצרים, שלושת השבועות, תשעת הימים, שבוע שחל בו, בשר בחודש אב]
  summary:
    en: From 17 Tammuz to 9 Av, mourning for the Temple gradually deepens. Celebrations and haircuts are curtailed, and in the last days also meat, wine, laundry and bathing for pleasure. Shabbat meals are unaffected.
    fr: Du 17 Tamouz au 9 Av, le deuil du Temple s’intensifie peu à peu. On restreint fêtes et coupes de cheveux, puis les derniers jours viande, vin, lessive et baignade. Les repas du Chabbat ne changent pas.
    he: מי״ז בתמוז ועד ט׳ באב האבלות על המקדש הולכת וגוברת. ממעטים בשמחות ובתספורת, ובימים האחרונים גם בבשר, ביין, בכביסה וברחצה לתענוג. סעודות השבת נערכות כרגיל.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 122:1
    - Shulchan Arukh, Orach Chayim 551:1
    - Shulchan Arukh, Orach Chayim 551:3
    - Shulchan Arukh, Orach Chayim 551:9
    - Mishnah Ta'anit 4:7
  customs:
    ashkenazi:
      en: Weddings and haircuts stop on 17 Tammuz, and meat and laundry on 1 Av.
      fr: Mariages et coupes cessent le 17 Tamouz, viande et lessive le 1er Av.
      he: מנישואים ומתספורת נמנעים מי״ז בתמוז, ומבשר ומכביסה מראש חודש אב.
    sephardi:
      en: Haircuts and laundry stop only in the week of the fast, and many avoid meat from 2 Av.
      fr: Coupes et lessive ne cessent que la semaine du jeûne, et beaucoup évitent la viande dès le 2 Av.
      he: מתספורת ומכביסה נמנעים רק בשבוע שחל בו, ורבים נמנעים מבשר מב׳ באב.

- id: tisha-beav
  title:
    en: Tisha B'Av
    fr: Ticha Beav
    he: תשעה באב
  terms:
    en: [tisha b'av, tisha beav, ninth of av, destruction of the temple, eicha, kinot]
    fr: [ticha beav, 9 av, destruction du temple, lamentations, kinot]
    he: [תשעה באב, ט באב, חורבן הבית, איכה, קינות]
  summary:
    en: The 9th of Av mourns the destruction of both Temples and later catastrophes. From sunset to the next nightfall one fasts and refrains from washing, oils, leather shoes, marital relations and joyful study. Lamentations is read, and people sit low until midday. If it falls on Shabbat, the fast moves to Sunday. Someone who is ill does not fast.
    fr: Le 9 Av pleure la destruction des deux Temples et d’autres catastrophes. Du coucher du soleil à la nuit suivante, on jeûne et l’on renonce à se laver, à s’oindre, aux chaussures en cuir, aux relations conjugales et à l’étude qui réjouit. On lit les Lamentations et l’on s’assied bas jusqu’à la mi-journée. S’il tombe un Chabbat, le jeûne passe au dimanche. Un malade ne jeûne pas.
    he: בתשעה באב מתאבלים על חורבן שני המקדשים ועל אסונות נוספים. מהשקיעה עד צאת הכוכבים למחרת צמים ונמנעים מרחיצה, סיכה, נעלי עור, תשמיש המיטה ולימוד משמח. קוראים איכה ויושבים נמוך עד חצות היום. אם הוא חל בשבת, הצום נדחה ליום ראשון. חולה אינו צם.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 554:1
    - Kitzur Shulchan Arukh 124:5
    - Mishnah Ta'anit 4:6
    - Mishneh Torah, Fasts 5:3
    - Shulchan Arukh, Orach Chayim 550:3

- id: illness-and-fasting
  title:
    en: Illness, pregnancy and fasting
    fr: Maladie, grossesse et jeûne
    he: חולים, מעוברות וילדים בצום
  terms:
    en: [sick on yom kippur, pregnant fasting, nursing, diabetes and fasting, medicine on a fast, children fasting, medication on yom kippur, antidepressants]
    fr: [malade à kippour, enceinte et jeûne, allaitement, diabète, médicament pendant le jeûne]
    he: [חולה ביום כיפור, הריון בצום, מניקה בצום, אכילה לשיעורים, תרופות בצום, ילדים בצום]
  summary:
    en: Anyone whom fasting might endanger must eat and drink, even on Yom Kippur, in small portions if that is medically enough. Healthy pregnant and nursing women traditionally fast on Yom Kippur and Tisha B'Av, but not on the minor fasts. On fasts other than Yom Kippur, ordinary illness exempts, and young children never fast. Ask a doctor beforehand, and do not stop medication on your own.
    fr: Quiconque serait mis en danger par le jeûne doit manger et boire, même à Kippour, par petites quantités si cela suffit médicalement. Une femme enceinte ou allaitante en bonne santé jeûne traditionnellement à Kippour et le 9 Av, mais pas les jeûnes mineurs. Hors Kippour, une maladie ordinaire dispense, et les jeunes enfants ne jeûnent jamais. Consultez un médecin avant, et n’arrêtez pas seul un traitement.
    he: מי שהצום עלול לסכן אותו חייב לאכול ולשתות, גם ביום הכיפורים, ולשיעורים אם די בכך מבחינה רפואית. מעוברות ומיניקות בריאות צמות לפי המסורת ביום הכיפורים ובתשעה באב, ולא בצומות הקלים. בשאר הצומות גם חולה שאין בו סכנה פטור, וילדים קטנים אינם צמים כלל. יש להתייעץ מראש עם רופא ולא להפסיק תרופות על דעת עצמכם.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 618:1
    - Kitzur Shulchan Arukh 133:14
    - Shulchan Arukh, Orach Chayim 617:1
    - Shulchan Arukh, Orach Chayim 554:6
    - Kitzur Shulchan Arukh 121:9
