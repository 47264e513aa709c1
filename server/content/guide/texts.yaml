# Model-written; this content has had no rabbinic review.
- id: tanakh
  title:
    en: The Torah and the Tanakh
    fr: La Torah et le Tanakh
    he: התורה והתנ״ך
  terms:
    en: [tanakh, hebrew bible, five books of moses, chumash, prophets and writings, what is the torah, old testament]
    fr: [tanakh, bible hébraïque, pentateuque, houmach, prophètes et hagiographes, ancien testament]
    he: [תנ״ך, חמישה חומשי תורה, חומש, נביאים וכתובים, מקרא, הברית הישנה]
  summary:
    en: 'The Torah is the five books of Moses: Genesis, Exodus, Leviticus, Numbers and Deuteronomy. With the Prophets and the Writings it forms the Tanakh, 24 books in all. In a wider sense, Torah means all Jewish teaching.'
    fr: 'La Torah comprend les cinq livres de Moïse : Genèse, Exode, Lévitique, Nombres et Deutéronome. Avec les Prophètes et les Écrits, elle forme le Tanakh, 24 livres en tout. Au sens large, Torah désigne tout l’enseignement juif.'
    he: 'התורה היא חמשת החומשים: בראשית, שמות, ויקרא, במדבר ודברים. עם הנביאים והכתובים היא מרכיבה את התנ״ך, עשרים וארבעה ספרים. במובן הרחב, תורה היא כלל הלימוד היהודי.'
  isPracticalRuling: false
  references:
    - Deuteronomy 33:4
    - Deuteronomy 31:24
    - Mishnah Yadayim 3:5
    - Mishneh Torah, Torah Study 1:12

- id: mishnah-and-talmud
  title:
    en: The Mishnah and the Talmud
    fr: La Michna et le Talmud
    he: המשנה והתלמוד
  terms:
    en: [talmud, mishnah, gemara, oral torah, midrash, daf yomi]
    fr: [talmud, michna, guemara, torah orale, midrach]
    he: [תלמוד, משנה, גמרא, תורה שבעל פה, מדרש, דף יומי]
  summary:
    en: The Oral Torah is the tradition that interprets the written one. Rabbi Judah the Prince arranged it around 200 CE in the six orders of the Mishnah. The Jerusalem and Babylonian Talmuds add centuries of discussion, the Gemara, and Midrash expounds the biblical verses. Minority opinions are preserved beside the accepted ones.
    fr: La Torah orale est la tradition qui interprète la Torah écrite. Rabbi Juda le Prince l’a ordonnée vers l’an 200 dans les six ordres de la Michna. Les Talmuds de Jérusalem et de Babylone y ajoutent des siècles de discussion, la Guemara, et le Midrach commente les versets. Les avis minoritaires y sont conservés.
    he: התורה שבעל פה היא המסורת המפרשת את התורה שבכתב. רבי יהודה הנשיא ערך אותה סביב שנת 200 לספירה בשישה סדרי המשנה. התלמוד הירושלמי והבבלי מוסיפים מאות שנות דיון, הגמרא, והמדרש דורש את הפסוקים. דעות המיעוט נשמרות לצד ההלכה.
  isPracticalRuling: false
  references:
    - Pirkei Avot 1:1
    - Mishnah Eduyot 1:5
    - Mishneh Torah, Torah Study 1:11

- id: codes-and-responsa
  title:
    en: Halakhah, the codes and responsa
    fr: La halakha, les codes et les responsa
    he: הלכה, ספרי פסיקה ושו״ת
  terms:
    en: [halacha, shulchan aruch, mishneh torah, rambam, kitzur, responsa, ask a rabbi]
    fr: [halakha, choulhan aroukh, michné torah, maïmonide, responsa]
    he: [הלכה, שולחן ערוך, משנה תורה, רמב״ם, קיצור שולחן ערוך, שו״ת]
  summary:
    en: Halakhah is Jewish law. Its main codes are Maimonides' Mishneh Torah (twelfth century) and Joseph Karo's Shulchan Arukh (sixteenth), with Moses Isserles' Ashkenazi glosses. The Kitzur Shulchan Arukh is a nineteenth-century Ashkenazi digest. New questions are answered in responsa, so a code alone does not always show today's practice.
    fr: 'La halakha est la loi juive. Ses grands codes sont le Michné Torah de Maïmonide (XIIe siècle) et le Choulhan Aroukh de Joseph Caro (XVIe), avec les gloses ashkénazes de Moïse Isserlès. Le Kitsour Choulhan Aroukh est un abrégé ashkénaze du XIXe siècle. Les responsa traitent les questions nouvelles : un code seul ne reflète pas toujours la pratique actuelle.'
    he: ההלכה היא המשפט היהודי. ספריה המרכזיים הם משנה תורה לרמב״ם (המאה ה־12) והשולחן ערוך לרבי יוסף קארו (המאה ה־16), עם הגהות הרמ״א. קיצור שולחן ערוך הוא תמצית אשכנזית מהמאה ה־19. שאלות חדשות נדונות בספרות השו״ת, ולכן ספר פסיקה לבדו לא תמיד משקף את הנוהג כיום.
  isPracticalRuling: false
  references:
    - Deuteronomy 17:11
    - Mishneh Torah, Rebels 1:1
    - Pirkei Avot 1:6

- id: weekly-parashah
  title:
    en: The weekly portion and haftarah
    fr: La paracha de la semaine et la haftara
    he: פרשת השבוע וההפטרה
  terms:
    en: [parashah, parsha, weekly torah portion, haftarah, double portion, triennial cycle, shnayim mikra]
    fr: [paracha, section hebdomadaire, haftara, sidra, cycle triennal]
    he: [פרשת השבוע, הפטרה, פרשות מחוברות, שניים מקרא, מפטיר]
  summary:
    en: The Torah is divided into 54 portions, read on Shabbat in a yearly cycle, with some joined as the calendar requires. A haftarah from the Prophets follows, and it is traditional to review the portion twice with a translation. Israel and the diaspora are sometimes a week apart. Many non-Orthodox congregations read part of each portion, in a three-year cycle.
    fr: La Torah est divisée en 54 sections, lues le Chabbat en un cycle annuel, parfois jumelées selon le calendrier. Suit une haftara tirée des Prophètes, et l’on relit traditionnellement la section deux fois avec une traduction. Israël et la diaspora ont parfois une semaine d’écart. Bien des communautés non orthodoxes en lisent une partie, sur un cycle de trois ans.
    he: התורה מחולקת ל־54 פרשות הנקראות בשבתות במחזור שנתי, ויש המתחברות לפי הלוח. אחריהן מפטירים בנביא, ונהוג לקרוא שניים מקרא ואחד תרגום. לעיתים יש פער של שבוע בין הארץ לתפוצות. קהילות לא־אורתודוקסיות רבות קוראות חלק מכל פרשה, במחזור תלת־שנתי.
  isPracticalRuling: true
  references:
    - Shulchan Arukh, Orach Chayim 285:1
    - Shulchan Arukh, Orach Chayim 428:4
    - Shulchan Arukh, Orach Chayim 284:1
    - Kitzur Shulchan Arukh 72:11
    - Kitzur Shulchan Arukh 79:1

- id: commandments
  title:
    en: The 613 commandments
    fr: Les 613 commandements
    he: תרי״ג מצוות
  terms:
    en: [613 mitzvot, what is a mitzvah, commandments, positive and negative, reasons for mitzvot, rabbinic law]
    fr: [613 commandements, mitsva, mitsvot, commandements positifs, sens des commandements]
    he: [תרי״ג מצוות, מצווה, עשה ולא תעשה, טעמי המצוות, דאורייתא ודרבנן]
  summary:
    en: Tradition counts 613 commandments in the Torah, 248 positive and 365 negative. Many depend on the Temple or on particular roles, so nobody can perform them all. The sages added safeguards and observances such as Hanukkah, and Maimonides encourages seeking the reasons for them all.
    fr: La tradition compte 613 commandements dans la Torah, 248 positifs et 365 négatifs. Beaucoup dépendent du Temple ou d’une fonction, si bien que nul ne peut tous les accomplir. Les sages y ont ajouté des barrières et des pratiques comme Hanoucca, et Maïmonide encourage à en chercher les raisons.
    he: המסורת מונה בתורה 613 מצוות, רמ״ח עשה ושס״ה לא תעשה. רבות תלויות במקדש או בתפקיד מסוים, ולכן איש אינו יכול לקיים את כולן. חכמים הוסיפו סייגים ומצוות כמו חנוכה, והרמב״ם מעודד להתבונן בטעמיהן.
  isPracticalRuling: false
  references:
    - Mishnah Makkot 3:16
    - Pirkei Avot 2:1
    - Mishneh Torah, Trespass 8:8
    - Deuteronomy 6:24

- id: ten-commandments
  title:
    en: The Ten Commandments
    fr: Les Dix Commandements
    he: עשרת הדיברות
  terms:
    en: [ten commandments, decalogue, aseret hadibrot, two tablets, thou shalt not]
    fr: [dix commandements, décalogue, dix paroles, tables de la loi, asseret hadibrot]
    he: [עשרת הדיברות, לוחות הברית, אנכי ה׳, לא תרצח, לא תחמוד]
  summary:
    en: The ten statements given at Sinai appear in Exodus 20 and Deuteronomy 5. In the Jewish count the first is "I am the Lord your God". The rest concern idolatry, God's name, Shabbat, parents, murder, adultery, theft, false witness and coveting.
    fr: Les dix paroles du Sinaï figurent en Exode 20 et Deutéronome 5. Dans le compte juif, la première est « Je suis l’Éternel ton Dieu ». Les autres portent sur l’idolâtrie, le nom divin, le Chabbat, les parents, le meurtre, l’adultère, le vol, le faux témoignage et la convoitise.
    he: עשרת הדיברות שניתנו בסיני מופיעים בשמות כ׳ ובדברים ה׳. הראשון הוא ״אנכי ה׳ אלוהיך״. השאר עוסקים בעבודה זרה, בשם ה׳, בשבת, בהורים, ברצח, בניאוף, בגניבה, בעדות שקר ובחמדה.
  isPracticalRuling: false
  references:
    - Exodus 20:2
    - Deuteronomy 5:6
    - Exodus 34:28
    - Exodus 20:13

- id: torah-study
  title:
    en: Studying Torah
    fr: L’étude de la Torah
    he: תלמוד תורה
  terms:
    en: [torah study, learn torah, where to start learning, chavruta, women studying torah]
    fr: [étude de la torah, étudier, par où commencer, havrouta, femmes et étude]
    he: [תלמוד תורה, לימוד תורה, קביעת עתים, חברותא, לימוד תורה לנשים]
  summary:
    en: Study is a lifelong mitzvah, for rich and poor, young and old, with set times by day and night. The weekly portion and a study partner are common ways to begin. The classical codes placed the duty on men, and today women study in every movement, with curricula that vary.
    fr: L’étude est une mitsva de toute la vie, pour riches et pauvres, jeunes et vieux, à des moments fixes de jour et de nuit. La paracha et un compagnon d’étude sont de bons débuts. Les codes classiques en chargeaient les hommes, et les femmes étudient aujourd’hui dans tous les courants, selon des programmes variés.
    he: הלימוד הוא מצווה לכל החיים, לעשיר ולעני, לצעיר ולזקן, בעתים קבועים ביום ובלילה. מקובל להתחיל בפרשת השבוע ובחברותא. הפוסקים הטילו את החובה על גברים, וכיום נשים לומדות בכל הזרמים, בתוכניות שונות.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Torah Study 1:8
    - Shulchan Arukh, Yoreh De'ah 246:1
    - Kitzur Shulchan Arukh 27:1
    - Mishnah Peah 1:1
    - Joshua 1:8

- id: pirkei-avot
  title:
    en: Pirkei Avot
    fr: Les Pirké Avot
    he: פרקי אבות
  terms:
    en: [pirkei avot, ethics of the fathers, hillel, if not now when, sayings of the sages]
    fr: [pirké avot, maximes des pères, hillel, si pas maintenant quand, sentences des sages]
    he: [פרקי אבות, מסכת אבות, הלל הזקן, אם אין אני לי, לא עליך המלאכה לגמור]
  summary:
    en: Pirkei Avot is a tractate of the Mishnah made of ethical sayings rather than laws. It includes Hillel's "If I am not for myself, who will be for me?" and Rabbi Tarfon's teaching that one need not finish the work but may not abandon it. It is customarily studied on Shabbat afternoons after Passover.
    fr: Les Pirké Avot sont un traité de la Michna fait de maximes morales plutôt que de lois. On y lit le « Si je ne suis pas pour moi, qui le sera ? » de Hillel et, de Rabbi Tarfon, qu’on n’a pas à achever l’ouvrage mais qu’on ne peut s’y dérober. On les étudie le Chabbat après-midi à partir de Pessah.
    he: פרקי אבות הם מסכת במשנה שעניינה מוסר ולא הלכה. בהם דברי הלל ״אם אין אני לי, מי לי״ ודברי רבי טרפון ״לא עליך המלאכה לגמור״. נהוג ללמוד אותם בשבתות אחר הצהריים מפסח ואילך.
  isPracticalRuling: false
  references:
    - Pirkei Avot 1:14
    - Pirkei Avot 2:16
    - Pirkei Avot 1:2
    - Shulchan Arukh, Orach Chayim 292:2

- id: psalms-and-scrolls
  title:
    en: Psalms and the five scrolls
    fr: Les Psaumes et les cinq rouleaux
    he: תהילים וחמש המגילות
  terms:
    en: [psalms, tehillim, five megillot, song of songs, ecclesiastes, kohelet]
    fr: [psaumes, tehilim, cinq rouleaux, cantique des cantiques, ecclésiaste]
    he: [תהילים, חמש מגילות, שיר השירים, קהלת, מזמורים]
  summary:
    en: 'The 150 psalms, traditionally linked to King David, fill the prayer book and are said in times of need and of thanks. Five short books are tied to the calendar: Song of Songs to Passover, Ruth to Shavuot, Lamentations to Tisha B''Av, Ecclesiastes to Sukkot and Esther to Purim.'
    fr: 'Les 150 psaumes, que la tradition rattache au roi David, nourrissent la liturgie et se disent dans l’épreuve comme dans la gratitude. Cinq petits livres suivent le calendrier : le Cantique à Pessah, Ruth à Chavouot, les Lamentations le 9 Av, l’Ecclésiaste à Souccot et Esther à Pourim.'
    he: '150 מזמורי תהילים, המיוחסים לדוד המלך, ממלאים את הסידור ונאמרים בעת צרה ובעת הודיה. חמש המגילות קשורות ללוח: שיר השירים לפסח, רות לשבועות, איכה לתשעה באב, קהלת לסוכות ואסתר לפורים.'
  isPracticalRuling: false
  references:
    - Psalms 23:1
    - Psalms 121:1
    - Shulchan Arukh, Orach Chayim 490:9
    - Mishnah Yadayim 3:5

- id: custom
  title:
    en: Custom, Ashkenazim and Sephardim
    fr: La coutume, Ashkénazes et Séfarades
    he: מנהג, אשכנזים וספרדים
  terms:
    en: [minhag, custom, ashkenazi and sephardi, mizrahi, nusach, siddur, change my custom]
    fr: [minhag, coutume, ashkénaze et séfarade, rite, noussah, sidour]
    he: [מנהג, אשכנזים וספרדים, עדות המזרח, נוסח התפילה, סידור, מנהג אבות]
  summary:
    en: Ashkenazi Jews trace their customs to central and eastern Europe, and Sephardi and Mizrahi Jews to Spain, North Africa and the Middle East. They share the same law and core prayers, with differences of wording, melody and practice. An established custom carries real weight, and a visitor avoids openly departing from local practice.
    fr: Les Ashkénazes tiennent leurs coutumes d’Europe centrale et orientale, les Séfarades et Orientaux d’Espagne, d’Afrique du Nord et du Moyen-Orient. Ils partagent la même loi et les mêmes prières de base, avec des différences de texte, de mélodie et d’usage. Une coutume établie a un vrai poids, et le visiteur évite de s’écarter ouvertement de l’usage local.
    he: מנהגי האשכנזים מקורם במרכז אירופה ובמזרחה, ומנהגי הספרדים ועדות המזרח בספרד, בצפון אפריקה ובמזרח התיכון. ההלכה ועיקר התפילה משותפים, וההבדלים הם בנוסח, בניגון ובמנהג. למנהג קבוע יש תוקף של ממש, ואורח אינו משנה בפומבי ממנהג המקום.
  isPracticalRuling: false
  references:
    - Mishnah Pesachim 4:1
    - Shulchan Arukh, Yoreh De'ah 214:2
    - Shulchan Arukh, Orach Chayim 468:4
    - Proverbs 1:8
