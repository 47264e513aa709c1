# Model-written; this content has had no rabbinic review.
- id: charity
  title:
    en: Tzedakah
    fr: La tsedaka
    he: צדקה
  terms:
    en: [tzedakah, charity, maaser, give ten percent, tithe income, eight levels of charity, homeless, give money]
    fr: [tsedaka, charité, maasser, dîme, dix pour cent, don aux pauvres, sdf, donner de l’argent]
    he: [צדקה, מעשר כספים, חומש, שמונה מעלות בצדקה, עניי עירך, לתת כסף]
  summary:
    en: Giving to those in need is an obligation, even for the poor. A tenth of income is the usual measure and a fifth is generous, with one's relatives and town coming first. It is given kindly and discreetly, and the highest form helps someone to become self-supporting.
    fr: Donner à qui est dans le besoin est une obligation, même pour un pauvre. Le dixième du revenu est la mesure ordinaire et le cinquième la mesure généreuse, les proches et sa ville passant d’abord. On donne avec bonté et discrétion, et le plus haut degré est d’aider quelqu’un à devenir autonome.
    he: הנתינה לנזקקים היא חובה, גם על העני. מעשר מההכנסה הוא מידה בינונית וחומש מידה מובחרת, וקרובים ובני העיר קודמים. נותנים בסבר פנים יפות ובצנעה, והמעלה העליונה היא לסייע לאדם לעמוד ברשות עצמו.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 34:4
    - Shulchan Arukh, Yoreh De'ah 249:1
    - Mishneh Torah, Gifts to the Poor 10:7
    - Deuteronomy 15:8
    - Shulchan Arukh, Yoreh De'ah 251:3

- id: honest-business
  title:
    en: Honesty in business
    fr: L’honnêteté en affaires
    he: יושר במסחר
  terms:
    en: [business ethics, overcharging, fraud, deceive a customer, geneivat daat, fair weights, tell the buyer, hide a defect, inflate an invoice, misleading advertising]
    fr: [éthique des affaires, fraude, tromper un client, prix abusif, poids justes, cacher un défaut, gonfler une facture, acheteur]
    he: [אונאה, גניבת דעת, משא ומתן באמונה, מידות ומשקלות, הונאה במסחר, להסתיר פגם, לרמות לקוח, חשבונית, עודף]
  summary:
    en: It is forbidden to deceive anyone, Jew or non-Jew, in trade. Defects must be disclosed, measures must be exact, and another's ignorance of the market price may not be exploited. One should keep one's word even without a contract.
    fr: Il est interdit de tromper quiconque, juif ou non, dans le commerce. On signale les défauts, on mesure avec exactitude et l’on n’exploite pas l’ignorance du prix du marché. On tient parole même sans contrat.
    he: אסור לרמות כל אדם במסחר, יהודי או לא יהודי. חובה לגלות מומים, לדייק במידות ולא לנצל את אי־ידיעת המחיר. ראוי לעמוד בדיבור גם בלי חוזה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 62:1
    - Shulchan Arukh, Choshen Mishpat 228:6
    - Mishneh Torah, Sales 18:1
    - Leviticus 19:36
    - Leviticus 25:14

- id: theft-and-damage
  title:
    en: Theft and damage
    fr: Vol et dommages
    he: גניבה, גזל ונזיקין
  terms:
    en: [stealing, theft, borrow without permission, stolen goods, damage property, broke a borrowed item, pirating, copyright, shoplifting, damage a neighbor's property]
    fr: [vol, voler, emprunter sans permission, recel, dommage, objet emprunté cassé, piratage, téléchargement illégal, rembourser un dégât]
    he: [גניבה, גזל, שואל שלא מדעת, השבת גזלה, נזק, דיני שומרים, זכויות יוצרים, הורדה פיראטית, נזק לשכן]
  summary:
    en: Taking even a trivial amount from anyone is forbidden, as is buying stolen goods or borrowing without permission. What was taken must be returned. A person pays for damage that they cause, even by accident, and a borrower is liable for almost any loss.
    fr: Prendre quoi que ce soit à quiconque est interdit, tout comme acheter un objet volé ou emprunter sans permission. Ce qui a été pris doit être rendu. On paie le dommage causé, même par accident, et l’emprunteur répond de presque toute perte.
    he: אסור לגנוב או לגזול מכל אדם אפילו כלשהו, וכן לקנות חפץ גנוב או לשאול בלי רשות. את הגזלה חובה להשיב. אדם משלם על נזק שגרם, גם בשוגג, ושואל חייב כמעט בכל אובדן.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 182:1
    - Shulchan Arukh, Choshen Mishpat 348:2
    - Mishneh Torah, Theft 1:2
    - Shulchan Arukh, Choshen Mishpat 378:1
    - Shulchan Arukh, Choshen Mishpat 340:1

- id: lost-property
  title:
    en: Returning lost property
    fr: Rendre un objet perdu
    he: השבת אבדה
  terms:
    en: [lost and found, found money, return a lost object, hashavat aveidah, finders keepers]
    fr: [objet perdu, objet trouvé, argent trouvé, rendre un objet, hachavat avéda]
    he: [השבת אבדה, מציאה, מצא כסף, סימנים באבדה, ייאוש בעלים]
  summary:
    en: One may not ignore a lost object. If it can be identified, the finder keeps it safe, announces it and returns it to whoever describes it. Unmarked items whose owner has given up, such as scattered coins, may be kept, subject to local law.
    fr: On ne peut ignorer un objet perdu. S’il est identifiable, on le garde, on l’annonce et on le rend à qui le décrit. Un objet sans signe auquel son propriétaire a renoncé, comme des pièces éparses, peut être conservé, sous réserve de la loi locale.
    he: אסור להתעלם מאבדה. אם יש בה סימן, המוצא שומר עליה, מכריז ומשיב למי שנותן את סימניה. דבר בלי סימן שבעליו התייאשו ממנו, כמו מעות מפוזרות, מותר לקחת, בכפוף לחוק המקום.
  isPracticalRuling: true
  references:
    - Deuteronomy 22:1
    - Kitzur Shulchan Arukh 187:1
    - Shulchan Arukh, Choshen Mishpat 259:1
    - Mishnah Bava Metzia 2:1

- id: loans-and-interest
  title:
    en: Loans and interest
    fr: Prêts et intérêts
    he: הלוואה וריבית
  terms:
    en: [interest, ribbit, ribbis, lend money, heter iska, repay a debt]
    fr: [intérêt, ribit, prêter de l'argent, héter iska, rembourser une dette]
    he: [ריבית, הלוואה, היתר עסקה, גמ״ח, פירעון חוב]
  summary:
    en: Lending to someone in need is a mitzvah, and repaying is a duty. The Torah forbids interest between Jews, for borrower and lender alike. Commercial finance uses a heter iska, which recasts the loan as an investment.
    fr: Prêter à qui en a besoin est une mitsva, et rembourser un devoir. La Torah interdit l’intérêt entre Juifs, à l’emprunteur comme au prêteur. Le crédit commercial recourt au héter iska, qui transforme le prêt en investissement.
    he: מצווה להלוות לנזקק, וחובה לפרוע. התורה אוסרת ריבית בין יהודים, על הלווה ועל המלווה כאחד. באשראי מסחרי משתמשים בהיתר עסקה, ההופך את ההלוואה להשקעה.
  isPracticalRuling: true
  references:
    - Exodus 22:24
    - Kitzur Shulchan Arukh 65:1
    - Shulchan Arukh, Yoreh De'ah 160:1
    - Kitzur Shulchan Arukh 179:1
    - Kitzur Shulchan Arukh 66:1

- id: workers
  title:
    en: Employers and workers
    fr: Employeurs et salariés
    he: מעסיקים ועובדים
  terms:
    en: [pay workers on time, wages, employee rights, employer, wasting time at work, pay late, cleaning lady, housekeeper, nanny]
    fr: [payer le salaire à temps, salaire, droits des salariés, employeur, travailleur, payer en retard, femme de ménage, nounou]
    he: [שכר שכיר, הלנת שכר, בל תלין, זכויות עובדים, מעסיק, איחור בתשלום, עוזרת בית]
  summary:
    en: Wages must be paid on time, and local custom sets the terms that were left unsaid. A worker in turn owes honest effort and may not waste the employer's time.
    fr: Le salaire doit être payé à temps, et l’usage local règle ce qui n’a pas été convenu. Le salarié doit en retour un travail honnête, sans gaspiller le temps de l’employeur.
    he: חובה לשלם שכר בזמנו, ומה שלא סוכם נקבע לפי מנהג המקום. העובד מצדו חייב לעבוד ביושר ולא לבטל את זמנו של המעסיק.
  isPracticalRuling: true
  references:
    - Deuteronomy 24:15
    - Kitzur Shulchan Arukh 185:2
    - Shulchan Arukh, Choshen Mishpat 339:1
    - Mishnah Bava Metzia 7:1
    - Kitzur Shulchan Arukh 185:6

- id: waste-and-environment
  title:
    en: Waste and the environment
    fr: Gaspillage et environnement
    he: בל תשחית ושמירת הסביבה
  terms:
    en: [bal tashchit, waste food, environment, cut down a fruit tree, ecology, climate change, pollution]
    fr: [bal tachhit, gaspillage, environnement, abattre un arbre fruitier, écologie, changement climatique, recyclage, pollution]
    he: [בל תשחית, בזבוז מזון, איכות הסביבה, כריתת עץ פרי, קיימות, משבר האקלים, זיהום]
  summary:
    en: The Torah forbids cutting down fruit trees even in war, and the sages extended this to all needless destruction, including of food and clothing. A tree that causes damage may be removed. Modern environmental teaching also draws on humanity's charge to work and guard the garden.
    fr: La Torah interdit d’abattre les arbres fruitiers même en guerre, et les sages l’ont étendu à toute destruction inutile, nourriture et vêtements compris. Un arbre nuisible peut être enlevé. La pensée écologique s’appuie aussi sur la mission de cultiver et de garder le jardin.
    he: התורה אוסרת לכרות עצי פרי אפילו במלחמה, וחכמים הרחיבו זאת לכל השחתה שלא לצורך, גם של מזון ובגדים. עץ שמזיק מותר לעקור. ההגות הסביבתית נשענת גם על הציווי ״לעבדה ולשמרה״.
  isPracticalRuling: true
  references:
    - Deuteronomy 20:19
    - Mishneh Torah, Kings and Wars 6:8
    - Mishneh Torah, Kings and Wars 6:10
    - Kitzur Shulchan Arukh 190:3
    - Genesis 2:15

- id: justice-and-society
  title:
    en: Justice, civil law and tikkun olam
    fr: Justice, loi civile et tikoun olam
    he: צדק, דין המלכות ותיקון עולם
  terms:
    en: [tikkun olam, social justice, law of the land, dina demalchuta, pay taxes, ways of peace]
    fr: [tikoun olam, justice sociale, loi du pays, payer ses impôts, voies de la paix]
    he: [תיקון עולם, צדק חברתי, דינא דמלכותא, תשלום מסים, דרכי שלום]
  summary:
    en: The Torah commands pursuing justice, and the law of the land, including fair taxes, is binding. The poor and sick of every people are to be cared for. In the Mishnah, tikkun olam names measures for the public good, and today it often means social action, especially in the liberal movements.
    fr: La Torah ordonne de poursuivre la justice, et la loi du pays, impôts équitables compris, s’impose. On secourt les pauvres et les malades de tous les peuples. Dans la Michna, tikoun olam désigne des mesures d’intérêt public, et aujourd’hui souvent l’action sociale, surtout dans les courants libéraux.
    he: התורה מצווה לרדוף צדק, ודין המלכות, ובכללו מס הוגן, מחייב. יש לדאוג לעניים ולחולים מכל עם. במשנה ״תיקון העולם״ הוא שם לתקנות לטובת הציבור, וכיום הוא מציין לרוב עשייה חברתית, בייחוד בזרמים הליברליים.
  isPracticalRuling: false
  references:
    - Deuteronomy 16:20
    - Shulchan Arukh, Choshen Mishpat 369:6
    - Mishneh Torah, Kings and Wars 10:12
    - Mishnah Gittin 4:3
    - Pirkei Avot 3:2
