# Model-written; this content has had no rabbinic review.
- id: two-adars
  title:
    en: Leap years and the two Adars
    fr: Années embolismiques et les deux Adar
    he: שנה מעוברת ושני אדרים
  terms:
    en: [two adars, leap year, adar I, adar II, adar sheni, purim katan, birthday in adar]
    fr: [deux adar, année embolismique, adar 2, adar cheni, treizième mois, année bissextile]
    he: [שנה מעוברת, אדר א, אדר ב, אדר שני, פורים קטן, עיבור השנה]
  summary:
    en: Twelve lunar months are about eleven days shorter than the solar year, so a second Adar is added in seven of every nineteen years to keep Passover in spring. Purim then falls in Adar II, and the 14th of Adar I is Purim Katan. A child born in Adar of an ordinary year comes of age in Adar II of a leap year.
    fr: 'Douze mois lunaires comptent environ onze jours de moins que l’année solaire : on ajoute un second Adar sept fois en dix-neuf ans pour garder Pessah au printemps. Pourim tombe alors en Adar II, et le 14 Adar I est Pourim Katan. L’enfant né en Adar d’une année ordinaire atteint sa majorité religieuse en Adar II.'
    he: שנים עשר חודשי לבנה קצרים משנת החמה בכאחד עשר יום, ולכן מוסיפים אדר שני שבע פעמים בתשע עשרה שנה, כדי שפסח יחול באביב. פורים חל אז באדר ב׳, וי״ד באדר א׳ הוא פורים קטן. הנולד באדר בשנה פשוטה מגיע למצוות בשנה מעוברת באדר ב׳.
  isPracticalRuling: true
  references:
    - Mishneh Torah, Sanctification of the New Month 4:1
    - Mishnah Megillah 1:4
    - Mishneh Torah, Sanctification of the New Month 6:11
    - Shulchan Arukh, Orach Chayim 55:10
    - Shulchan Arukh, Orach Chayim 568:7
  customs:
    ashkenazi:
      en: A yahrzeit from Adar of an ordinary year is usually kept in Adar I, and by some in both.
      fr: L’anniversaire d’un décès survenu en Adar d’une année ordinaire est marqué en Adar I, parfois dans les deux.
      he: יום השנה למי שנפטר באדר בשנה פשוטה מצוין לרוב באדר א׳, ויש המציינים בשניהם.
    sephardi:
      en: A yahrzeit from Adar of an ordinary year is kept in Adar II.
      fr: L’anniversaire d’un décès survenu en Adar d’une année ordinaire est marqué en Adar II.
      he: יום השנה למי שנפטר באדר בשנה פשוטה מצוין באדר ב׳.
