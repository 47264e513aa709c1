# Model-written; this content has had no rabbinic review.
- id: mezuzah
  title:
    en: Putting up a mezuzah
    fr: Poser une mezouza
    he: קביעת מזוזה
  terms:
    en: [mezuzah, mezuza, doorpost, which side of the door, hang a mezuzah, rented apartment, check mezuzah]
    fr: [mezouza, mézouzah, poser une mezouza, montant de porte, appartement loué]
    he: [מזוזה, קביעת מזוזה, מזוזות, דירה שכורה, בדיקת מזוזות]
  summary:
    en: A mezuzah is a handwritten parchment with the first two paragraphs of the Shema. It is fixed on the right as one enters, at the start of the doorpost's upper third, with the blessing "likboa mezuzah". Every room that is lived in takes one, but not a bathroom. A tenant outside Israel has thirty days, and the scroll is checked twice in seven years.
    fr: La mezouza est un parchemin manuscrit portant les deux premiers paragraphes du Chema. On la fixe à droite en entrant, au début du tiers supérieur du montant, avec la bénédiction « likboa mezouza ». Chaque pièce habitée en reçoit une, sauf la salle de bains. Hors d’Israël, un locataire a trente jours, et l’on vérifie le parchemin deux fois en sept ans.
    he: המזוזה היא קלף ובו שתי הפרשיות הראשונות של קריאת שמע בכתב יד. קובעים אותה מימין לנכנס, בתחילת השליש העליון של הפתח, בברכת ״לקבוע מזוזה״. כל חדר מגורים חייב בה, אך לא חדר רחצה. שוכר בחוץ לארץ פטור שלושים יום, ובודקים אותה פעמיים בשבע שנים.
  isPracticalRuling: true
  references:
    - Kitzur Shulchan Arukh 11:1
    - Deuteronomy 6:9
    - Shulchan Arukh, Yoreh De'ah 289:2
    - Shulchan Arukh, Yoreh De'ah 286:22
    - Shulchan Arukh, Yoreh De'ah 291:1
  customs:
    ashkenazi:
      en: It is slanted with its top toward the room.
      fr: Elle est inclinée, le haut vers l’intérieur.
      he: קובעים אותה באלכסון, וראשה כלפי פנים.
    sephardi:
      en: It is usually fixed upright.
      fr: Elle est en général fixée à la verticale.
      he: קובעים אותה בדרך כלל זקופה.
