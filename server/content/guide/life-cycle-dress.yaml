# Model-written; this content has had no rabbinic review.
- id: modesty
  title:
    en: Modesty, hair covering and seclusion
    fr: Pudeur, cheveux couverts et isolement
    he: צניעות, כיסוי ראש וייחוד
  terms:
    en: [tzniut, modest dress, cover hair, sheitel, yichud, shomer negiah, shake a woman's hand, women wearing pants]
    fr: [tsniout, pudeur, se couvrir les cheveux, perruque, yihoud, serrer la main, femme en pantalon]
    he: [צניעות, כיסוי ראש לאישה, פאה נוכרית, ייחוד, שמירת נגיעה, ללחוץ יד לאישה, מכנסיים לנשים, חצאית]
  summary:
    en: Modesty in dress and conduct is asked of men and women alike. The codes have married women cover their hair in public, and restrict seclusion and affectionate touch between men and women who are not spouses or close family. Standards vary widely among communities.
    fr: La pudeur dans la tenue et la conduite est demandée aux hommes comme aux femmes. Les codes prescrivent aux femmes mariées de se couvrir les cheveux en public, et limitent isolement et contact affectueux entre hommes et femmes, hors époux et proches. Les normes varient beaucoup selon les communautés.
    he: צניעות בלבוש ובהתנהגות נדרשת מגברים ומנשים כאחד. לפי הפוסקים אישה נשואה מכסה את ראשה בציבור, וייחוד ומגע של חיבה אסורים בין גבר לאישה שאינם בני זוג או קרובים. אמות המידה שונות מאוד מקהילה לקהילה.
  isPracticalRuling: true
  references:
    - Micah 6:8
    - Shulchan Arukh, Even HaEzer 21:2
    - Kitzur Shulchan Arukh 152:1
    - Shulchan Arukh, Orach Chayim 75:2
    - Mishnah Ketubot 7:6
  positions:
    orthodox:
      en: These rules are binding, in forms that vary by community.
      fr: Ces règles s’imposent, sous des formes variables selon les communautés.
      he: הלכות אלה מחייבות, וצורתן משתנה לפי הקהילה.
    conservative:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.
    reform:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.
    reconstructionist:
      en: Modesty is a value, but these particular rules are generally not practiced.
      fr: La pudeur est une valeur, mais ces règles précises ne sont en général pas suivies.
      he: הצניעות היא ערך, אך בדרך כלל אין נוהגים בכללים המסוימים האלה.

- id: tattoos
  title:
    en: Tattoos
    fr: Les tatouages
    he: קעקועים
  terms:
    en: [tattoo, tattoos and burial, piercing, permanent makeup, jewish cemetery tattoo, nose piercing, pierced ears]
    fr: [tatouage, tatoué et enterrement, piercing, maquillage permanent, se faire tatouer, percer les oreilles]
    he: [קעקוע, כתובת קעקע, קבורה עם קעקוע, פירסינג, איפור קבוע, חורים באוזניים]
  summary:
    en: The Torah forbids making a permanent tattoo, and non-Orthodox Jews differ on how to apply this today. A tattoo does not bar anyone from Jewish burial or synagogue life, and need not be removed. Ear piercing is not included in the prohibition.
    fr: La Torah interdit le tatouage permanent, et les Juifs non orthodoxes divergent sur sa portée actuelle. Un tatouage n’exclut ni d’un enterrement juif ni de la synagogue, et il n’est pas obligatoire de l’enlever. Le perçage des oreilles n’est pas visé.
    he: התורה אוסרת כתובת קעקע, ובזרמים הלא־אורתודוקסיים חלוקים ביישום האיסור כיום. קעקוע אינו מונע קבורה יהודית או השתתפות בבית הכנסת, ואין חובה להסירו. ניקוב אוזניים אינו בכלל האיסור.
  isPracticalRuling: true
  references:
    - Leviticus 19:28
    - Kitzur Shulchan Arukh 169:1
    - Shulchan Arukh, Yoreh De'ah 180:1
    - Mishnah Makkot 3:6
    - Mishneh Torah, Foreign Worship and Customs of the Nations 12:11

- id: shaving-and-sidelocks
  title:
    en: Shaving and sidelocks
    fr: Rasage et papillotes
    he: גילוח ופאות
  terms:
    en: [shaving, beard, razor, payot, peyos, electric shaver, side curls, hasidic curls]
    fr: [se raser, barbe, rasoir, péot, papillotes]
    he: [גילוח, זקן, תער, פאות, מכונת גילוח]
  summary:
    en: The Torah forbids men to remove the hair at the temples or destroy the corners of the beard. The beard prohibition is understood to mean a razor, so scissors are allowed, and many allow electric shavers. Long sidelocks and full beards are the custom of some communities.
    fr: 'La Torah interdit aux hommes de raser les tempes et de détruire les coins de la barbe. Pour la barbe, l’interdit vise la lame : les ciseaux sont permis, et beaucoup permettent le rasoir électrique. Longues papillotes et barbe entière sont l’usage de certaines communautés.'
    he: התורה אוסרת על גברים להקיף את פאת הראש ולהשחית את פאת הזקן. איסור הזקן הוא בתער, ולכן מספריים מותרים, ורבים מתירים מכונת גילוח. פאות ארוכות וזקן מלא הם מנהגן של קהילות מסוימות.
  isPracticalRuling: true
  references:
    - Leviticus 19:27
    - Kitzur Shulchan Arukh 170:1
    - Shulchan Arukh, Yoreh De'ah 181:10
    - Kitzur Shulchan Arukh 170:2
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are part of Jewish law, but are seldom emphasized and practice varies.
      fr: Ces règles font partie de la loi juive, mais on y insiste peu et la pratique varie.
      he: דינים אלה הם חלק מההלכה, אך ממעטים להדגיש אותם והנוהג משתנה.
    reform:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.
    reconstructionist:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.

- id: shatnez
  title:
    en: Wool and linen
    fr: Laine et lin
    he: שעטנז
  terms:
    en: [shatnez, shaatnez, wool and linen, mixed fabrics, check a suit]
    fr: [chaatnez, chatnez, laine et lin, tissus mélangés, vérifier un costume]
    he: [שעטנז, צמר ופשתים, כלאי בגדים, בדיקת שעטנז, חליפה]
  summary:
    en: The Torah forbids wearing a garment that joins sheep's wool with linen. Other blends are allowed. Linen can be hidden in the padding of suits and coats, so these are often checked by a specialist.
    fr: La Torah interdit de porter un vêtement unissant laine de mouton et lin. Les autres mélanges sont permis. Du lin pouvant se cacher dans l’entoilage des costumes et manteaux, on les fait souvent vérifier.
    he: התורה אוסרת ללבוש בגד שמחוברים בו צמר כבשים ופשתן. תערובות אחרות מותרות. פשתן עלול להסתתר בריפוד של חליפות ומעילים, ולכן נהוג למסור אותם לבדיקה.
  isPracticalRuling: true
  references:
    - Deuteronomy 22:11
    - Kitzur Shulchan Arukh 176:1
    - Shulchan Arukh, Yoreh De'ah 298:1
    - Mishnah Kilayim 9:1
  positions:
    orthodox:
      en: These rules are binding law.
      fr: Ces règles ont force de loi.
      he: הלכות אלה מחייבות.
    conservative:
      en: These rules are part of Jewish law, but are seldom emphasized and practice varies.
      fr: Ces règles font partie de la loi juive, mais on y insiste peu et la pratique varie.
      he: דינים אלה הם חלק מההלכה, אך ממעטים להדגיש אותם והנוהג משתנה.
    reform:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.
    reconstructionist:
      en: These rules are generally not observed, though a person may choose to.
      fr: Ces règles ne sont en général pas observées, mais chacun peut les adopter.
      he: דינים אלה אינם נהוגים בדרך כלל, אך הרוצה רשאי לקיימם.
