# Model-written; this content has had no rabbinic review.
- id: harmful-speech
  title:
    en: Gossip and harmful speech
    fr: La médisance
    he: לשון הרע ורכילות
  terms:
    en: [lashon hara, loshon hora, gossip, slander, speak badly, warn someone, talk behind someone's back, rumor]
    fr: [lachon hara, médisance, calomnie, commérage, dire du mal, critiquer les autres, rumeur]
    he: [לשון הרע, רכילות, הוצאת שם רע, שמירת הלשון, לשון הרע לתועלת, מאחורי הגב]
  summary:
    en: It is forbidden to speak damagingly of another even when it is true, to carry tales, or to accept such talk. Speaking up to protect someone from harm is allowed and can be required. These laws are never a reason to keep silent about abuse.
    fr: Il est interdit de dire du mal d’autrui même si c’est vrai, de colporter ou d’accepter de tels propos. Parler pour protéger quelqu’un est permis, parfois obligatoire. Ces lois ne justifient jamais de taire des violences.
    he: אסור לספר בגנות אדם גם כשהדבר אמת, ללכת רכיל או לקבל דברים כאלה. מותר ולעיתים חובה לדבר כדי להגן על אדם מנזק. הלכות אלה לעולם אינן סיבה לשתוק על התעללות.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 30:1
    - Kitzur Shulchan Arukh 30:2
    - Mishneh Torah, Human Dispositions 7:2
    - Leviticus 19:16
    - Shulchan Arukh, Choshen Mishpat 426:1

- id: honoring-parents
  title:
    en: Honoring parents
    fr: Honorer ses parents
    he: כיבוד הורים
  terms:
    en: [honor your father and mother, kibbud av, elderly parents, disobey parents, difficult parent, abusive parent, abusive father, abusive mother]
    fr: [honorer ses parents, respect des parents, parents âgés, désobéir à ses parents, kiboud av, parent maltraitant]
    he: [כיבוד הורים, כיבוד אב ואם, מורא אב ואם, הורים מבוגרים, הורה פוגע]
  summary:
    en: Honoring parents means seeing to their needs, and revering them means not demeaning or rudely contradicting them. One need not obey a demand to do wrong or give up one's choice of spouse. When caring for a parent becomes unbearable, the care may be entrusted to others.
    fr: Honorer ses parents, c’est veiller à leurs besoins, et les révérer, c’est ne pas les rabaisser ni les contredire rudement. On n’a pas à obéir à l’ordre de mal agir ni à renoncer au conjoint choisi. Quand s’occuper d’un parent devient insoutenable, on peut le confier à d’autres.
    he: כיבוד הורים הוא דאגה לצורכיהם, ומוראם הוא שלא לבזותם או לסתור את דבריהם בגסות. אין חובה לציית לדרישה לעבור עבירה או לוותר על בחירת בן זוג. כשהטיפול בהורה נעשה בלתי אפשרי, מותר למסור אותו לאחרים.
  isPracticalRuling: true
  references:
    - Exodus 20:12
    - Kitzur Shulchan Arukh 143:1
    - Shulchan Arukh, Yoreh De'ah 240:2
    - Shulchan Arukh, Yoreh De'ah 240:10
    - Shulchan Arukh, Yoreh De'ah 240:25

- id: loving-your-neighbor
  title:
    en: Loving your neighbor and the stranger
    fr: Aimer son prochain et l’étranger
    he: אהבת הרע והגר
  terms:
    en: [love your neighbor, golden rule, love the stranger, kindness, chesed, hospitality]
    fr: [aimer son prochain, règle d'or, aimer l'étranger, bonté, hospitalité]
    he: [ואהבת לרעך כמוך, אהבת הגר, גמילות חסדים, חסד, הכנסת אורחים]
  summary:
    en: 'The Torah commands loving one''s neighbor as oneself, and loving the stranger because Israel were strangers in Egypt. Maimonides makes this concrete: guard others'' honor and property as your own, host guests, visit the sick and comfort mourners.'
    fr: 'La Torah ordonne d’aimer son prochain comme soi-même, et d’aimer l’étranger, car Israël fut étranger en Égypte. Maïmonide le rend concret : veiller à l’honneur et aux biens d’autrui comme aux siens, recevoir des hôtes, visiter les malades et consoler les endeuillés.'
    he: 'התורה מצווה ״ואהבת לרעך כמוך״, וכן לאהוב את הגר, כי גרים היינו בארץ מצרים. הרמב״ם מפרט: לחוס על כבוד הזולת וממונו כעל שלך, להכניס אורחים, לבקר חולים ולנחם אבלים.'
  isPracticalRuling: false
  references:
    - Leviticus 19:18
    - Leviticus 19:34
    - Mishneh Torah, Human Dispositions 6:3
    - Mishneh Torah, Mourning 14:1
    - Pirkei Avot 1:2

- id: repentance-and-forgiveness
  title:
    en: Repentance and forgiveness
    fr: Le repentir et le pardon
    he: תשובה וסליחה
  terms:
    en: [teshuvah, repentance, ask forgiveness, apologize, must i forgive, atone for sin]
    fr: [techouva, repentir, demander pardon, pardonner, s'excuser]
    he: [תשובה, חזרה בתשובה, בקשת סליחה, מחילה, וידוי, עבירות שבין אדם לחברו]
  summary:
    en: Teshuvah means stopping the wrong, regretting it, confessing it to God and resolving not to repeat it. A wrong against a person also requires making amends and asking forgiveness, up to three times. The one wronged is urged to forgive a sincere apology.
    fr: La techouva consiste à cesser la faute, à la regretter, à l’avouer à Dieu et à décider de ne pas recommencer. Un tort envers autrui exige aussi de réparer et de demander pardon, jusqu’à trois fois. L’offensé est invité à pardonner des excuses sincères.
    he: תשובה היא עזיבת החטא, חרטה, וידוי וקבלה לעתיד. בעבירה שבין אדם לחברו צריך גם לתקן את הנזק ולבקש מחילה, עד שלוש פעמים. הנפגע נקרא למחול למי שמבקש בכנות.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Repentance 2:2
    - Mishneh Torah, Repentance 2:9
    - Mishnah Yoma 8:9
    - Shulchan Arukh, Orach Chayim 606:1
    - Kitzur Shulchan Arukh 131:4

- id: truthfulness
  title:
    en: Truth and white lies
    fr: Vérité et pieux mensonges
    he: אמת ושקר
  terms:
    en: [lying, white lie, tell the truth, lie for peace, honesty]
    fr: [mentir, mensonge, dire la vérité, pieux mensonge, mentir pour la paix]
    he: [שקר, אמירת אמת, מדבר שקר תרחק, לשנות מפני השלום, שקר לבן]
  summary:
    en: The Torah says to keep far from falsehood, which includes creating false impressions. The sages allowed departing from the truth for the sake of peace, modesty or another's feelings, but never to cheat.
    fr: La Torah ordonne de s’éloigner du mensonge, ce qui inclut les fausses impressions. Les sages ont permis de s’écarter de la vérité pour la paix, la pudeur ou la sensibilité d’autrui, jamais pour frauder.
    he: התורה מצווה ״מדבר שקר תרחק״, ובכלל זה יצירת רושם כוזב. חכמים התירו לשנות מפני השלום, הצניעות או רגשות הזולת, אך לא כדי לרמות.
  isPracticalRuling: true
  references:
    - Exodus 23:7
    - Mishneh Torah, Human Dispositions 2:6
    - Shulchan Arukh, Choshen Mishpat 262:21
    - Kitzur Shulchan Arukh 63:4

- id: shaming-and-rebuke
  title:
    en: Hurtful words, rebuke and grudges
    fr: Paroles blessantes, reproche et rancune
    he: אונאת דברים, תוכחה ונטירה
  terms:
    en: [embarrass someone, public shaming, rebuke, revenge, hold a grudge, onaat devarim, bullying]
    fr: [humilier, faire honte, réprimander, vengeance, rancune, harcèlement]
    he: [הלבנת פנים, אונאת דברים, תוכחה, נקימה ונטירה, שיימינג, השפלה, בריונות]
  summary:
    en: Hurting someone with words is considered worse than cheating them, and public shaming is especially grave. Someone who has been wronged should say so privately and gently rather than nurse hatred. The Torah forbids both revenge and bearing a grudge.
    fr: Blesser par la parole est jugé pire que frauder, et humilier en public est particulièrement grave. Qui a subi un tort le dit en privé et avec douceur, plutôt que de nourrir la haine. La Torah interdit la vengeance comme la rancune.
    he: אונאת דברים חמורה מאונאת ממון, והלבנת פנים ברבים חמורה במיוחד. מי שנפגע יאמר זאת ביחידות ובנחת, ולא ישנא בלבו. התורה אוסרת לנקום ולנטור.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 63:1
    - Mishneh Torah, Human Dispositions 6:7
    - Mishneh Torah, Human Dispositions 6:8
    - Leviticus 19:17
    - Mishneh Torah, Human Dispositions 7:7

- id: character
  title:
    en: Anger, humility and character
    fr: Colère, humilité et caractère
    he: כעס, ענווה ותיקון המידות
  terms:
    en: [anger, humility, middot, mussar, jealousy, judge favorably, middle path, lose my temper, patience]
    fr: [colère, humilité, midot, moussar, jalousie, juger favorablement, perdre patience]
    he: [כעס, ענווה, מידות, מוסר, קנאה, כף זכות, סבלנות]
  summary:
    en: Maimonides teaches a middle path in every trait, acquired by repeated practice. Anger and pride are exceptions, from which one should keep far away. Pirkei Avot calls strong the one who masters an impulse and rich the one who is content, and asks us to judge others favorably.
    fr: 'Maïmonide enseigne la voie moyenne en chaque trait, acquise par la répétition. La colère et l’orgueil font exception : il faut s’en tenir très loin. Les Pirké Avot disent fort celui qui se maîtrise et riche celui qui se contente, et demandent de juger autrui favorablement.'
    he: הרמב״ם מורה ללכת בדרך האמצע בכל מידה, ולקנותה בהרגל. יוצאים מן הכלל הכעס והגאווה, שמהם יש להתרחק עד הקצה. לפי פרקי אבות גיבור הוא הכובש את יצרו ועשיר השמח בחלקו, ויש לדון כל אדם לכף זכות.
  isPracticalRuling: false
  references:
    - Mishneh Torah, Human Dispositions 1:4
    - Mishneh Torah, Human Dispositions 2:3
    - Kitzur Shulchan Arukh 29:2
    - Pirkei Avot 4:1
    - Pirkei Avot 1:6

- id: visiting-the-sick
  title:
    en: Visiting and praying for the sick
    fr: Visiter les malades et prier pour eux
    he: ביקור חולים ותפילה לרפואה
  terms:
    en: [bikur cholim, visit the sick, mi sheberach, prayer for healing, refuah shlemah]
    fr: [visite aux malades, bikour holim, prière de guérison, refoua chelema, mi chébérakh]
    he: [ביקור חולים, מי שבירך לחולה, תפילה לרפואה, רפואה שלמה, תהילים לחולה]
  summary:
    en: Visiting the sick means seeing what they need, lifting their spirits and praying for them. A visit should never be a burden. Communities pray for the sick by name with Mi Sheberakh and psalms, alongside medical care.
    fr: Visiter un malade, c’est voir ce dont il a besoin, le réconforter et prier pour lui. La visite ne doit jamais lui peser. La communauté prie pour lui nommément, par le Mi Chébérakh et des psaumes, en plus des soins.
    he: ביקור חולים פירושו לברר מה נחוץ לחולה, לעודד אותו ולהתפלל עליו. אסור שהביקור יכביד. הקהילה מתפללת על החולה בשמו ב״מי שבירך״ ובתהילים, לצד הטיפול הרפואי.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 193:1
    - Shulchan Arukh, Yoreh De'ah 335:1
    - Mishneh Torah, Mourning 14:4
    - Kitzur Shulchan Arukh 193:3
    - Numbers 12:13

- id: health-and-safety
  title:
    en: Health and safety
    fr: Santé et sécurité
    he: שמירת הבריאות והנפש
  terms:
    en: [health, see a doctor, smoking, vaccination, mental health, avoid danger, drugs, vaping, cannabis, marijuana, addiction, therapy]
    fr: [santé, consulter un médecin, tabac, vaccination, santé mentale, vapoter, cannabis, drogue, addiction]
    he: [בריאות, ונשמרתם, עישון, חיסונים, בריאות הנפש, מעקה, קנאביס, סמים, התמכרות]
  summary:
    en: Caring for body and mind is a religious duty, and so is removing hazards from one's home. Doctors are commanded to heal, and the sick should seek treatment rather than rely on miracles. Many modern authorities forbid smoking and urge vaccination on these grounds.
    fr: Prendre soin du corps et de l’esprit est un devoir religieux, tout comme écarter les dangers de sa maison. Le médecin a le devoir de soigner, et le malade doit se faire traiter sans compter sur un miracle. Bien des autorités modernes en déduisent l’interdiction de fumer et l’appel à se vacciner.
    he: שמירת הגוף והנפש היא מצווה, וכן הסרת מפגעים מהבית. הרופא מצווה לרפא, ועל החולה לפנות לטיפול ולא לסמוך על הנס. מטעמים אלה פוסקים רבים בימינו אוסרים עישון וקוראים להתחסן.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Human Dispositions 4:1
    - Shulchan Arukh, Yoreh De'ah 336:1
    - Kitzur Shulchan Arukh 32:1
    - Shulchan Arukh, Choshen Mishpat 427:8
    - Kitzur Shulchan Arukh 190:1

- id: value-of-life
  title:
    en: The value of a life
    fr: La valeur de la vie
    he: ערך חיי אדם
  terms:
    en: [saving a life, whoever saves one life, self-defense, bystander, martyrdom, image of god]
    fr: [sauver une vie, légitime défense, non-assistance, martyre, image de dieu]
    he: [הצלת נפשות, המקיים נפש אחת, לא תעמוד על דם רעך, ייהרג ואל יעבור, הגנה עצמית]
  summary:
    en: Each person is made in God's image, and saving one life is like saving a world. One may not stand by when another is in danger, and may use necessary force to stop an attacker. Preserving life overrides every commandment except the bans on murder, idolatry and forbidden sexual relations.
    fr: Chaque personne est à l’image de Dieu, et sauver une vie, c’est sauver un monde. On ne peut rester passif devant un danger pour autrui, et l’on peut user de la force nécessaire contre un agresseur. La vie prime tous les commandements, sauf les interdits du meurtre, de l’idolâtrie et des unions prohibées.
    he: כל אדם נברא בצלם, והמקיים נפש אחת כאילו קיים עולם מלא. אסור לעמוד מנגד כשאדם בסכנה, ומותר להפעיל את הכוח הדרוש לעצירת רודף. פיקוח נפש דוחה את כל המצוות חוץ משפיכות דמים, עבודה זרה וגילוי עריות.
  isPracticalRuling: false
  references:
    - Mishnah Sanhedrin 4:5
    - Leviticus 19:16
    - Mishneh Torah, Foundations of the Torah 5:2
    - Shulchan Arukh, Yoreh De'ah 157:1
    - Mishneh Torah, Murderer and the Preservation of Life 1:14

- id: animal-welfare
  title:
    en: Kindness to animals
    fr: La bienveillance envers les animaux
    he: צער בעלי חיים
  terms:
    en: [animal cruelty, tzaar baalei chaim, pets, hunting, vegetarian, feed animals first, vegan, neuter a pet]
    fr: [souffrance animale, animaux de compagnie, chasse, végétarien, nourrir ses animaux, végan, stériliser un animal]
    he: [צער בעלי חיים, חיות מחמד, ציד, צמחונות, שילוח הקן, טבעונות, לסרס חיית מחמד]
  summary:
    en: Causing an animal needless pain is forbidden, and one should relieve its suffering. Animals in one's care are fed before one sits down to eat. Eating meat is permitted, and some Jews choose vegetarianism on these grounds.
    fr: Faire souffrir un animal sans nécessité est interdit, et l’on doit soulager sa peine. On nourrit ses animaux avant de passer à table. La viande est permise, et certains Juifs choisissent le végétarisme pour ces raisons.
    he: אסור לצער בעל חיים שלא לצורך, ויש להקל על סבלו. מאכילים את בעלי החיים לפני שיושבים לאכול. אכילת בשר מותרת, ויש הבוחרים בצמחונות מטעמים אלה.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 191:1
    - Exodus 23:5
    - Kitzur Shulchan Arukh 42:1
    - Deuteronomy 22:6
    - Proverbs 12:10

- id: vows
  title:
    en: Vows and promises
    fr: Vœux et promesses
    he: נדרים ושבועות
  terms:
    en: [vow, oath, bli neder, annul a vow, hatarat nedarim, swear]
    fr: [vœu, serment, bli néder, annulation des vœux, jurer]
    he: [נדר, שבועה, בלי נדר, התרת נדרים, הבטחה]
  summary:
    en: A vow or oath is binding, so the tradition discourages making them, and people say "bli neder", without a vow. A vow that one regrets can be released by a sage or a panel of three. This does not cancel obligations to other people.
    fr: 'Un vœu ou un serment engage : la tradition déconseille d’en faire, et l’on dit « bli néder », sans vœu. Un vœu regretté peut être délié par un sage ou par trois personnes. Cela n’annule pas les obligations envers autrui.'
    he: נדר ושבועה מחייבים, ולכן המסורת ממליצה להימנע מהם ונהוג לומר ״בלי נדר״. נדר שמתחרטים עליו אפשר להתיר בפני חכם או שלושה. אין בכך כדי לבטל התחייבויות כלפי אחרים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 67:1
    - Numbers 30:3
    - Shulchan Arukh, Yoreh De'ah 203:1
    - Shulchan Arukh, Yoreh De'ah 228:1
    - Kitzur Shulchan Arukh 128:16

- id: respect-for-elders
  title:
    en: Respect for elders and teachers
    fr: Le respect des aînés et des maîtres
    he: כבוד זקנים ומורים
  terms:
    en: [respect the elderly, stand for a rabbi, honor a teacher, torah scholar, old age]
    fr: [respect des personnes âgées, se lever devant un rabbin, honorer son maître, érudit, vieillesse]
    he: [מפני שיבה תקום, והדרת פני זקן, כבוד רבו, כבוד תלמידי חכמים, קימה]
  summary:
    en: One rises before the aged, learned or not, and before Torah scholars. A teacher is owed honor like a parent, and a teacher in turn should hold a student's dignity as dear as their own.
    fr: On se lève devant une personne âgée, savante ou non, et devant un érudit de la Torah. On doit à son maître le même honneur qu’à un parent, et le maître tient la dignité de son élève pour aussi chère que la sienne.
    he: קמים מפני זקן, גם אם אינו חכם, ומפני תלמיד חכם. אדם חייב בכבוד רבו ככבוד הוריו, ועל הרב שיהיה כבוד תלמידו חביב עליו כשלו.
  isPracticalRuling: true
  references:
    - Leviticus 19:32
    - Shulchan Arukh, Yoreh De'ah 244:1
    - Kitzur Shulchan Arukh 144:1
    - Pirkei Avot 4:12
    - Shulchan Arukh, Yoreh De'ah 242:1
