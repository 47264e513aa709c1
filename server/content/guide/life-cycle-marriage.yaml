# Model-written; this content has had no rabbinic review.
- id: wedding
  title:
    en: The Jewish wedding
    fr: Le mariage juif
    he: החתונה היהודית
  terms:
    en: [jewish wedding, chuppah, ketubah, sheva brachot, break the glass, wedding ring, kiddushin]
    fr: [mariage juif, houppa, ketouba, sept bénédictions, casser le verre]
    he: [חתונה, חופה וקידושין, כתובה, שבע ברכות, שבירת הכוס]
  summary:
    en: Under the chuppah, a ring is given before two witnesses, the ketubah setting out marital obligations is read, and seven blessings are said. A glass is broken in memory of Jerusalem, and festive meals continue for a week. Non-Orthodox ceremonies usually include an exchange of rings and mutual commitments.
    fr: Sous la houppa, on remet un anneau devant deux témoins, on lit la ketouba, qui fixe les obligations conjugales, et l’on dit sept bénédictions. On brise un verre en souvenir de Jérusalem, et les repas de fête durent une semaine. Les cérémonies non orthodoxes comportent en général un échange d’anneaux et des engagements réciproques.
    he: תחת החופה נותנים טבעת בפני שני עדים, קוראים את הכתובה המפרטת את חובות הנישואים ומברכים שבע ברכות. שוברים כוס זכר לירושלים, והסעודות נמשכות שבוע. בטקסים לא־אורתודוקסיים מקובלות החלפת טבעות והתחייבות הדדית.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 147:1
    - Shulchan Arukh, Even HaEzer 27:1
    - Shulchan Arukh, Even HaEzer 62:1
    - Shulchan Arukh, Even HaEzer 66:1
    - Shulchan Arukh, Orach Chayim 560:2

- id: interfaith-marriage
  title:
    en: Interfaith marriage
    fr: Le mariage mixte
    he: נישואי תערובת
  terms:
    en: [intermarriage, interfaith wedding, marry a non-jew, mixed marriage, non-jewish partner, dating a non-jew, engaged to a non-jew, non-jewish boyfriend, non-jewish girlfriend, officiate]
    fr: [mariage mixte, épouser un non-juif, couple mixte, conjoint non juif, mariage interreligieux, sortir avec un non-juif, petite amie non juive]
    he: [נישואי תערובת, נישואים עם לא יהודי, בן זוג לא יהודי, חתונה מעורבת, התבוללות, להתחתן עם גויה, חברה לא יהודייה]
  summary:
    en: Classical law forbids marriage between a Jew and a non-Jew and gives it no religious effect. The Jewish partner remains fully Jewish, and marriage to a convert is not intermarriage. Movements differ on officiating, and many congregations welcome interfaith families.
    fr: La loi classique interdit le mariage entre Juif et non-Juif et ne lui donne pas d’effet religieux. Le conjoint juif reste pleinement juif, et épouser un converti n’est pas un mariage mixte. Les courants divergent sur la célébration, et bien des communautés accueillent les familles mixtes.
    he: ההלכה אוסרת נישואים בין יהודי למי שאינו יהודי ואינה מקנה להם תוקף. בן הזוג היהודי נשאר יהודי לכל דבר, ונישואים עם גר אינם נישואי תערובת. הזרמים חלוקים בעריכת הטקס, וקהילות רבות מקבלות משפחות מעורבות בברכה.
  isPracticalRuling: true
  references:
    - Deuteronomy 7:3
    - Mishneh Torah, Forbidden Intercourse 12:1
    - Shulchan Arukh, Even HaEzer 16:1
    - Shulchan Arukh, Even HaEzer 44:8
  positions:
    orthodox:
      en: It is forbidden, and rabbis do not officiate.
      fr: Il est interdit, et les rabbins ne le célèbrent pas.
      he: הנישואים אסורים, ורבנים אינם עורכים אותם.
    conservative:
      en: Couples are welcomed, while a long-standing rule against officiating has been under review.
      fr: Les couples sont accueillis, et l’interdiction ancienne de célébrer fait l’objet d’un réexamen.
      he: הזוגות מתקבלים בקהילה, והאיסור הוותיק על עריכת הטקס עומד לבחינה.
    reform:
      en: Each rabbi decides, and many officiate.
      fr: Chaque rabbin décide, et beaucoup célèbrent.
      he: כל רב ורבה מחליטים בעצמם, ורבים עורכים את הטקס.
    reconstructionist:
      en: Each rabbi decides, and many officiate.
      fr: Chaque rabbin décide, et beaucoup célèbrent.
      he: כל רב ורבה מחליטים בעצמם, ורבים עורכים את הטקס.

- id: same-sex-relationships
  title:
    en: Same-sex relationships and marriage
    fr: Couples et mariage de même sexe
    he: זוגיות ונישואים חד־מיניים
  terms:
    en: [gay marriage, same-sex marriage, two men marry, two women marry, homosexuality, lgbt, lesbian, gay rabbi, queer, bisexual, gay, gay son, gay daughter]
    fr: [mariage homosexuel, homosexualité, lgbt, couple de même sexe, lesbienne, bisexuel, queer, gay, homosexuel]
    he: [נישואים חד מיניים, להט״ב, הומוסקסואליות, זוגיות גאה, לסביות, הומואים, יציאה מהארון, הומו]
  summary:
    en: Leviticus forbids intercourse between men, and the classical codes know only marriage between a man and a woman. The movements differ deeply on how these texts apply today. All teach that every person is made in God's image and is owed dignity.
    fr: Le Lévitique interdit les rapports entre hommes, et les codes classiques ne connaissent que le mariage d’un homme et d’une femme. Les courants divergent profondément sur la portée actuelle de ces textes. Tous enseignent que chaque personne est à l’image de Dieu et a droit à la dignité.
    he: ספר ויקרא אוסר משכב זכר, וההלכה הקלאסית מכירה רק בנישואי איש ואישה. הזרמים חלוקים עמוקות בשאלה כיצד חלים מקורות אלה כיום. כולם מלמדים שכל אדם נברא בצלם וראוי לכבוד.
  isPracticalRuling: true
  references:
    - Leviticus 18:22
    - Genesis 1:27
    - Genesis 2:18
    - Leviticus 19:18
  positions:
    orthodox:
      en: The prohibitions stand and such marriages are not performed, while many rabbis urge welcoming gay members.
      fr: Les interdits demeurent et ces mariages ne sont pas célébrés, bien des rabbins appelant à accueillir les fidèles homosexuels.
      he: האיסורים בתוקפם ואין עורכים נישואים כאלה, ורבנים רבים קוראים לקרב להט״בים לקהילה.
    conservative:
      en: An opinion approved in 2006, alongside opposing ones, permits unions and ordination, and wedding ceremonies followed in 2012.
      fr: Un avis approuvé en 2006, à côté d’avis contraires, permet unions et ordination, et des cérémonies de mariage ont suivi en 2012.
      he: דעה שאושרה ב־2006, לצד דעות אוסרות, מתירה זוגיות והסמכה, וב־2012 נוספו טקסי נישואים.
    reform:
      en: Same-sex marriages are celebrated and LGBTQ rabbis are ordained.
      fr: Ces mariages sont célébrés, et des rabbins LGBTQ sont ordonnés.
      he: עורכים נישואים חד־מיניים ומסמיכים רבנים ורבות להט״בים.
    reconstructionist:
      en: Same-sex marriages are celebrated and LGBTQ rabbis are ordained.
      fr: Ces mariages sont célébrés, et des rabbins LGBTQ sont ordonnés.
      he: עורכים נישואים חד־מיניים ומסמיכים רבנים ורבות להט״בים.
  rulings:
    - id: same-gender-officiation-2000
      movement: reform
      title: Resolution on Same-Gender Officiation
      issuer: Central Conference of American Rabbis
      year: 2000
      url: https://www.beliefnet.com/news/2000/04/reform-rabbis-vote-to-allow-same-sex-marriage.aspx
      summary:
        en: Supports each rabbi's choice whether to officiate for same-sex couples.
        fr: Soutient le choix de chaque rabbin de célébrer ou non les unions de même sexe.
        he: תומכת בבחירתו של כל רב אם לערוך טקס לזוג חד־מיני.

- id: divorce
  title:
    en: Divorce and the get
    fr: Le divorce et le guett
    he: גירושין וגט
  terms:
    en: [get, jewish divorce, agunah, remarry, prenup, civil divorce, gett, get refusal]
    fr: [guett, guet, divorce religieux, agouna, se remarier]
    he: [גט, גירושין, עגונה, מסורבת גט, הסכם קדם נישואין]
  summary:
    en: In traditional law a marriage ends with a get, a document that the husband gives and the wife receives before a rabbinic court. Without it neither may remarry, and a woman denied one is called an agunah. Prenuptial agreements and court sanctions aim to prevent this.
    fr: En droit traditionnel, le mariage prend fin par un guett, acte que le mari remet à la femme devant un tribunal rabbinique. Sans lui, aucun des deux ne peut se remarier, et la femme qui en est privée est dite agouna. Accords prénuptiaux et sanctions visent à l’éviter.
    he: לפי ההלכה הנישואים מסתיימים בגט, שהבעל נותן והאישה מקבלת בפני בית דין. בלעדיו אין השניים רשאים להינשא, ואישה שנמנע ממנה גט נקראת עגונה. הסכמי קדם נישואים וסנקציות נועדו למנוע זאת.
  isPracticalRuling: true
  references:
    - Deuteronomy 24:1
    - Mishneh Torah, Divorce 1:1
    - Mishnah Gittin 9:3
    - Mishneh Torah, Divorce 2:20
  positions:
    orthodox:
      en: A get is required in addition to civil divorce.
      fr: Le guett est exigé en plus du divorce civil.
      he: נדרש גט, ואין די בגירושין אזרחיים.
    conservative:
      en: A get is required, and a ketubah clause commits the couple to a rabbinic court.
      fr: Le guett est exigé, et une clause de la ketouba engage le couple devant un tribunal rabbinique.
      he: נדרש גט, וסעיף בכתובה מחייב את בני הזוג להתדיין בבית דין.
    reform:
      en: Civil divorce is accepted in North America, and a religious ritual is optional.
      fr: Le divorce civil suffit en Amérique du Nord, et le rite religieux est facultatif.
      he: בצפון אמריקה די בגירושין אזרחיים, וטקס דתי הוא רשות.
    reconstructionist:
      en: An egalitarian get is offered, which either spouse may initiate.
      fr: Un guett égalitaire est proposé, à l’initiative de l’un ou l’autre époux.
      he: מוצע גט שוויוני, שכל אחד מבני הזוג יכול ליזום.

- id: family-purity
  title:
    en: Niddah and the mikveh
    fr: La nidda et le mikvé
    he: טהרת המשפחה והמקווה
  terms:
    en: [niddah, mikveh, mikvah, family purity, seven clean days, menstruation]
    fr: [nidda, mikvé, pureté familiale, bain rituel, sept jours de pureté, règles]
    he: [נידה, מקווה, טהרת המשפחה, שבעה נקיים, טבילה, הפסק טהרה]
  summary:
    en: In traditional practice a couple refrains from intimacy from the start of menstruation until the woman immerses in a mikveh. Once bleeding has ended and at least four or five days have passed, depending on custom, she counts seven more days, washes thoroughly and immerses after nightfall. The status is ritual and implies no uncleanliness or fault. Some Conservative rulings shorten the count.
    fr: Dans la pratique traditionnelle, le couple s’abstient d’intimité du début des règles jusqu’à l’immersion de la femme au mikvé. Une fois le saignement fini et au moins quatre ou cinq jours écoulés, selon l’usage, elle compte sept jours de plus, se lave soigneusement et s’immerge à la nuit. Ce statut est rituel et n’implique ni saleté ni faute. Certaines décisions massorti abrègent le compte.
    he: לפי ההלכה בני הזוג פורשים מתחילת הווסת ועד שהאישה טובלת במקווה. לאחר שפסק הדימום ועברו לפחות ארבעה או חמישה ימים, לפי המנהג, היא סופרת שבעה ימים נקיים, רוחצת היטב וטובלת בלילה. זהו מעמד הלכתי, ואין בו לכלוך או אשמה. יש פסיקות קונסרבטיביות המקצרות את הספירה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 153:1
    - Shulchan Arukh, Yoreh De'ah 183:1
    - Shulchan Arukh, Yoreh De'ah 196:1
    - Shulchan Arukh, Yoreh De'ah 197:1
    - Leviticus 18:19
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: Abstinence and immersion are required, and approved opinions differ on the number of days.
      fr: L’abstinence et l’immersion sont requises, et les avis approuvés divergent sur le nombre de jours.
      he: הפרישה והטבילה נדרשות, והדעות שאושרו חלוקות במספר הימים.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.

- id: marriage-duties
  title:
    en: Married life
    fr: La vie conjugale
    he: חיי הנישואים
  terms:
    en: [shalom bayit, husband's obligations, marital intimacy, peace in the home, domestic abuse]
    fr: [chalom bayit, devoirs du mari, intimité conjugale, paix du foyer, violences conjugales]
    he: [שלום בית, חובות הבעל, מצוות עונה, כבוד בין בני זוג, אלימות במשפחה]
  summary:
    en: 'Spouses owe each other love and respect, and the Torah obliges a husband to provide food, clothing and intimacy. Intimacy requires consent, and striking a spouse is a sin. Peace in the home is never a reason to remain in danger: seek help at once.'
    fr: 'Les époux se doivent amour et respect, et la Torah oblige le mari à la nourriture, au vêtement et à l’intimité. Celle-ci exige le consentement, et frapper son conjoint est une faute. La paix du foyer ne justifie jamais de rester en danger : demandez de l’aide sans attendre.'
    he: 'בני זוג חייבים זה לזה אהבה וכבוד, והתורה מחייבת את הבעל בשאר, כסות ועונה. אישות טעונה הסכמה, והכאת בן או בת זוג היא עבירה. שלום בית לעולם אינו סיבה להישאר בסכנה: יש לפנות לעזרה מיד.'
  isPracticalRuling: true
  references:
    - Mishneh Torah, Marriage 15:19
    - Exodus 21:10
    - Mishneh Torah, Marriage 15:17
    - Shulchan Arukh, Even HaEzer 154:3
