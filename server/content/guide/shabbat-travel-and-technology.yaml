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

- id: electricity-on-shabbat
  title:
    en: Electricity and phones on Shabbat
    fr: Électricité et téléphone le Chabbat
    he: חשמל וטלפון בשבת
  terms:
    en: [electricity on shabbat, turn on lights, phone, television, elevator, timer, computer, keypad, doorbell, key card, fridge light, smartwatch, hearing aid, thermostat]
    fr: [électricité, allumer la lumière, téléphone le chabbat, ascenseur, minuterie, digicode, interphone, badge, montre connectée, appareil auditif, thermostat]
    he: [חשמל בשבת, הדלקת אור, טלפון בשבת, מעלית שבת, שעון שבת, אינטרקום, קודן, שעון חכם, מכשיר שמיעה]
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
      en: The limits apply, though those who drive to synagogue rely on a leniency for that journey.
      fr: Ces limites s’appliquent, mais ceux qui vont à la synagogue en voiture s’appuient sur une permission propre à ce trajet.
      he: דיני התחום חלים, אך הנוסעים לבית הכנסת סומכים על היתר לנסיעה זו.
    reform:
      en: Each person decides, after study, how far to take on this practice.
      fr: Chacun décide, après étude, dans quelle mesure adopter cette pratique.
      he: כל אדם מחליט, מתוך לימוד, באיזו מידה לאמץ את הנוהג.
    reconstructionist:
      en: Communities and individuals shape their own practice, guided by tradition without being bound by it.
      fr: Communautés et individus façonnent leur pratique, guidés par la tradition sans y être tenus.
      he: קהילות ויחידים מעצבים את מנהגם בהשראת המסורת, בלי לראות בה חובה.
