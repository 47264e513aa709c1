# Model-written; this content has had no rabbinic review.
- id: elul-and-selichot
  title:
    en: Elul and Selichot
    fr: Eloul et les Selihot
    he: אלול וסליחות
  terms:
    en: [elul, selichot, slichot, prepare for high holidays, psalm 27]
    fr: [eloul, selihot, slihot, préparer roch hachana, psaume 27]
    he: [אלול, סליחות, חודש הרחמים, לדוד ה׳ אורי, שופר באלול]
  summary:
    en: Elul, the month before Rosh Hashanah, is a time of self-examination and mending relationships. Selichot, prayers for forgiveness built around God's thirteen attributes of mercy, are said late at night or early in the morning.
    fr: Eloul, le mois qui précède Roch Hachana, est un temps d’examen de conscience et de réconciliation. Les Selihot, prières de pardon centrées sur les treize attributs de miséricorde, se disent tard le soir ou à l’aube.
    he: אלול, החודש שלפני ראש השנה, הוא זמן של חשבון נפש ופיוס. את הסליחות, שבמרכזן י״ג מידות הרחמים, אומרים בלילה או באשמורת הבוקר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 128:1
    - Shulchan Arukh, Orach Chayim 581:1
    - Kitzur Shulchan Arukh 128:2
    - Kitzur Shulchan Arukh 128:5
    - Exodus 34:6
  customs:
    ashkenazi:
      en: The shofar is blown on Elul's weekdays, and Selichot begin on a Saturday night shortly before Rosh Hashanah.
      fr: On sonne le chofar en semaine pendant Eloul, et les Selihot débutent un samedi soir peu avant Roch Hachana.
      he: תוקעים בשופר בימות החול של אלול, והסליחות מתחילות במוצאי שבת סמוך לראש השנה.
    sephardi:
      en: Selichot are said from the beginning of Elul.
      fr: On dit les Selihot dès le début d’Eloul.
      he: אומרים סליחות מתחילת אלול.

- id: rosh-hashanah
  title:
    en: Rosh Hashanah
    fr: Roch Hachana
    he: ראש השנה
  terms:
    en: [rosh hashanah, jewish new year, apple and honey, simanim, tashlich, day of judgment, throw bread in the river]
    fr: [roch hachana, nouvel an juif, pomme et miel, simanim, tachlikh]
    he: [ראש השנה, תפוח בדבש, סימנים, תשליך, יום הדין]
  summary:
    en: Rosh Hashanah, on 1 and 2 Tishrei, is the new year and the day on which all people are judged. Its central mitzvah is hearing the shofar. Symbolic foods, such as apple in honey, express hope for a good year, and many say Tashlich beside water.
    fr: Roch Hachana, les 1er et 2 Tichri, est le nouvel an et le jour du jugement de tous les humains. Sa mitsva centrale est d’écouter le chofar. Des mets symboliques, comme la pomme au miel, expriment l’espoir d’une bonne année, et beaucoup disent Tachlikh au bord de l’eau.
    he: ראש השנה, בא׳ ובב׳ בתשרי, הוא יום הדין לכל באי עולם. מצוות היום היא שמיעת השופר. אוכלים סימנים, כמו תפוח בדבש, לשנה טובה, ורבים אומרים תשליך ליד מים.
  isPracticalRuling: false
  references:
    - Leviticus 23:24
    - Mishnah Rosh Hashanah 1:2
    - Shulchan Arukh, Orach Chayim 583:1
    - Kitzur Shulchan Arukh 129:9
    - Kitzur Shulchan Arukh 129:21

- id: shofar
  title:
    en: Hearing the shofar
    fr: Écouter le chofar
    he: תקיעת שופר
  terms:
    en: [shofar, ram's horn, how many blasts, tekiah, shofar on shabbat]
    fr: [chofar, corne de bélier, sonneries, tekia, chofar le chabbat]
    he: [שופר, תקיעת שופר, תקיעה שברים תרועה, מאה קולות, שופר בשבת]
  summary:
    en: The shofar, preferably a ram's horn, is heard during the day on Rosh Hashanah as a call to wake and repent. Thirty blasts of tekiah, shevarim and teruah fulfill the duty, and one hundred are customary. It is traditionally not blown on Shabbat, though many Reform congregations do blow it.
    fr: Le chofar, de préférence une corne de bélier, s’écoute de jour à Roch Hachana comme un appel au réveil et au repentir. Trente sons de tekia, chevarim et teroua suffisent, et l’usage en compte cent. On ne sonne traditionnellement pas le Chabbat, sauf dans bien des communautés réformées.
    he: בראש השנה שומעים ביום קול שופר, לכתחילה של איל, כקריאה להתעורר ולשוב. יוצאים ידי חובה בשלושים קולות של תקיעה, שברים ותרועה, ונהוג לתקוע מאה. לפי המסורת אין תוקעים בשבת, אך בקהילות רפורמיות רבות תוקעים.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Shofar, Sukkah and Lulav 1:1
    - Shulchan Arukh, Orach Chayim 590:2
    - Shulchan Arukh, Orach Chayim 588:5
    - Mishneh Torah, Repentance 3:4
    - Numbers 29:1

- id: yom-kippur
  title:
    en: Yom Kippur
    fr: Yom Kippour
    he: יום הכיפורים
  terms:
    en: [yom kippur, day of atonement, leather shoes, kol nidre, neilah, five afflictions]
    fr: [yom kippour, grand pardon, chaussures en cuir, kol nidré, neïla]
    he: [יום כיפור, יום הכיפורים, חמישה עינויים, נעלי עור, כל נדרי, נעילה]
  summary:
    en: Yom Kippur, on 10 Tishrei, is a day of atonement, with work stopped as on Shabbat. From before sunset until the next nightfall, one refrains from food and drink, washing, oils, leather shoes and marital relations. Its five services run from Kol Nidre to Ne'ilah. Anyone whom fasting would endanger must eat and drink.
    fr: Yom Kippour, le 10 Tichri, est le jour de l’expiation, chômé comme le Chabbat. Du soir à la nuit suivante, on s’abstient de manger, de boire, de se laver, de s’oindre, de chaussures en cuir et de relations conjugales. Ses cinq offices vont de Kol Nidré à Neïla. Quiconque serait mis en danger par le jeûne doit manger et boire.
    he: יום הכיפורים, בי׳ בתשרי, הוא יום כפרה, והמלאכה אסורה בו כבשבת. מלפני השקיעה ועד צאת הכוכבים למחרת נמנעים מאכילה ושתייה, רחיצה, סיכה, נעלי עור ותשמיש המיטה. חמש תפילותיו נמשכות מכל נדרי עד נעילה. מי שהצום מסכן אותו חייב לאכול ולשתות.
  isPracticalRuling: true
  references:
    - Mishnah Yoma 8:1
    - Kitzur Shulchan Arukh 133:1
    - Shulchan Arukh, Orach Chayim 611:1
    - Leviticus 16:29
    - Mishneh Torah, Rest on the Tenth of Tishrei 1:5

- id: eve-of-yom-kippur
  title:
    en: The eve of Yom Kippur
    fr: La veille de Kippour
    he: ערב יום הכיפורים
  terms:
    en: [erev yom kippur, kapparot, kaparos, meal before the fast, seudah mafseket, swing a chicken]
    fr: [veille de kippour, kapparot, repas avant le jeûne, séouda mafseket, confession, faire tourner un poulet]
    he: [ערב יום כיפור, כפרות, סעודה מפסקת, וידוי במנחה, טבילה בערב כיפור, לסובב תרנגול]
  summary:
    en: It is a mitzvah to eat well on the day before Yom Kippur, to ask others' forgiveness, and to confess at the afternoon service. Some perform kapparot with a chicken or with money for charity. The Shulchan Arukh opposed that custom and the Rema defended it.
    fr: La veille de Kippour, c’est une mitsva de bien manger, de demander pardon à autrui et de se confesser à l’office de l’après-midi. Certains font les kapparot avec un poulet ou de l’argent donné aux pauvres. Le Choulhan Aroukh s’oppose à cet usage, que le Rema défend.
    he: בערב יום הכיפורים מצווה להרבות בסעודה, לפייס את הזולת ולהתוודות במנחה. יש העושים כפרות בתרנגול או בכסף לצדקה. השולחן ערוך התנגד למנהג זה, והרמ״א קיים אותו.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 131:1
    - Shulchan Arukh, Orach Chayim 604:1
    - Shulchan Arukh, Orach Chayim 605:1
    - Shulchan Arukh, Orach Chayim 606:1
    - Shulchan Arukh, Orach Chayim 607:1

- id: sukkah
  title:
    en: Sukkot and the sukkah
    fr: Souccot et la soucca
    he: סוכות והסוכה
  terms:
    en: [sukkot, sukkah, succah, build a sukkah, schach, rain in the sukkah, sleep in the sukkah]
    fr: [souccot, soucca, cabane, skhakh, pluie dans la soucca, fête des cabanes]
    he: [סוכות, סוכה, סכך, דפנות, גשם בסוכה, לישב בסוכה]
  summary:
    en: For seven days from 15 Tishrei, meals are eaten in a sukkah, recalling the shelters of the wilderness. It needs at least two walls and part of a third, and a roof of cut plants, under open sky, that gives more shade than sun. One who is ill or in real discomfort, as from rain, is exempt, though the first night is stricter.
    fr: Pendant sept jours à partir du 15 Tichri, on mange dans la soucca, en souvenir des abris du désert. Il lui faut deux parois et le début d’une troisième, et un toit de végétaux coupés, à ciel ouvert, donnant plus d’ombre que de soleil. Le malade et celui qu’incommode la pluie en sont dispensés, la première nuit étant plus stricte.
    he: שבעה ימים מט״ו בתשרי אוכלים בסוכה, זכר לסוכות המדבר. דרושות לפחות שתי דפנות וחלק משלישית, וסכך מצומח תלוש, תחת כיפת השמיים, שצלתו מרובה מחמתו. חולה ומצטער, למשל בגשם, פטורים, ובלילה הראשון הדין חמור יותר.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 134:1
    - Shulchan Arukh, Orach Chayim 629:1
    - Kitzur Shulchan Arukh 135:9
    - Shulchan Arukh, Orach Chayim 639:5
    - Mishnah Sukkah 1:1

- id: four-species
  title:
    en: Lulav and etrog
    fr: Le loulav et l’étrog
    he: ארבעת המינים
  terms:
    en: [lulav, etrog, esrog, four species, arba minim, shake the lulav]
    fr: [loulav, étrog, cédrat, quatre espèces, myrte et saule]
    he: [ארבעת המינים, לולב, אתרוג, הדס וערבה, נענועים]
  summary:
    en: On each day of Sukkot except Shabbat, one takes a palm branch, three myrtle and two willow twigs in the right hand and an etrog in the left. After the blessing "al netilat lulav" they are waved in six directions, and again during Hallel. On the first day they must be one's own or received as a gift.
    fr: Chaque jour de Souccot sauf le Chabbat, on prend de la main droite une palme, trois branches de myrte et deux de saule, et de la gauche un étrog. Après la bénédiction « al netilat loulav », on les agite dans six directions, puis pendant le Hallel. Le premier jour, ils doivent nous appartenir, fût-ce par don.
    he: בכל ימי הסוכות חוץ משבת נוטלים בימין לולב, שלושה הדסים ושתי ערבות, ובשמאל אתרוג. מברכים ״על נטילת לולב״ ומנענעים לשישה כיוונים, וכן בהלל. ביום הראשון עליהם להיות שלו, ולו במתנה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 137:1
    - Shulchan Arukh, Orach Chayim 651:1
    - Leviticus 23:40
    - Shulchan Arukh, Orach Chayim 658:3
    - Kitzur Shulchan Arukh 136:1

- id: shemini-atzeret
  title:
    en: Hoshana Rabbah, Shemini Atzeret and Simchat Torah
    fr: Hochana Rabba, Chemini Atseret et Simhat Torah
    he: הושענא רבה, שמיני עצרת ושמחת תורה
  terms:
    en: [shemini atzeret, simchat torah, simchas torah, hoshana rabbah, hakafot]
    fr: [chemini atseret, simhat torah, hochana rabba, hakafot, joie de la torah]
    he: [שמיני עצרת, שמחת תורה, הושענא רבה, הקפות, חתן תורה]
  summary:
    en: On Hoshana Rabbah, the seventh day of Sukkot, worshippers circle seven times and beat willows. Shemini Atzeret follows as a festival of its own, with the prayer for rain. On Simchat Torah, the same day in Israel and traditionally the next day elsewhere, the Torah is finished and begun again amid dancing.
    fr: À Hochana Rabba, septième jour de Souccot, on fait sept processions et l’on frappe des branches de saule. Suit Chemini Atseret, fête à part entière, avec la prière pour la pluie. À Simhat Torah, le même jour en Israël et traditionnellement le lendemain ailleurs, on achève et recommence la Torah en dansant.
    he: בהושענא רבה, השביעי של סוכות, מקיפים שבע פעמים וחובטים ערבה. אחריו בא שמיני עצרת, חג בפני עצמו, ובו תפילת הגשם. בשמחת תורה, בו ביום בארץ ולפי המסורת למחרת בחוץ לארץ, מסיימים את התורה ומתחילים אותה מחדש בריקודים.
  isPracticalRuling: false
  references:
    - Kitzur Shulchan Arukh 138:1
    - Shulchan Arukh, Orach Chayim 669:1
    - Shulchan Arukh, Orach Chayim 668:1
    - Numbers 29:35
    - Kitzur Shulchan Arukh 138:7

- id: ten-days-of-repentance
  title:
    en: The Ten Days of Repentance
    fr: Les dix jours de pénitence
    he: עשרת ימי תשובה
  terms:
    en: [ten days of repentance, aseret yemei teshuvah, days of awe, book of life, avinu malkeinu]
    fr: [dix jours de pénitence, jours redoutables, livre de la vie, avinou malkénou, dix jours de techouva]
    he: [עשרת ימי תשובה, ימים נוראים, ספר החיים, אבינו מלכנו, זכרנו לחיים]
  summary:
    en: The days from Rosh Hashanah to Yom Kippur are set aside for repentance, charity and extra care in the commandments. Tradition pictures a judgment written on the first and sealed on the last. The Amidah gains requests for life and calls God "the holy King".
    fr: Les jours de Roch Hachana à Kippour sont voués au repentir, à la charité et à un soin accru des commandements. La tradition évoque un jugement inscrit le premier jour et scellé le dernier. La Amida s’enrichit de demandes de vie et nomme Dieu « le Roi saint ».
    he: הימים שמראש השנה עד יום הכיפורים מיועדים לתשובה, לצדקה ולהקפדה במצוות. לפי המסורת הדין נכתב בראשון ונחתם באחרון. בעמידה מוסיפים בקשות לחיים וחותמים ״המלך הקדוש״.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 130:1
    - Shulchan Arukh, Orach Chayim 603:1
    - Mishneh Torah, Repentance 2:6
    - Shulchan Arukh, Orach Chayim 582:1
    - Mishneh Torah, Repentance 3:3
