import type { Language } from '../../../src/domain/language';
import type { RecipeCategory } from '../../../src/services/recipes/recipe';

export type Translations = Record<Language, string>;

const translate = (en: string, fr: string, he: string): Translations => ({ en, fr, he });

export interface SampleIngredient {
  name: Translations;
  /** Grams for one serving. */
  grams: number;
  /** Matches the avoided names that exclude it, besides its own. */
  groups?: RegExp;
  isChametz?: boolean;
}

export interface SampleDish {
  /** In order of preference. The title names the first one that the request allows. */
  ingredients: SampleIngredient[];
  /** `{ingredients}` stands for the names of the ingredients. */
  steps: Translations[];
}

const DAIRY = /dairy|milk|lact|lait|cheese|fromage|חלב|גבינ|לקטוז/i;
const MEAT = /meat|poultry|viande|volaille|בשר|עוף/i;
const EGGS = { name: translate('Eggs', 'Œufs', 'ביצים'), grams: 50, groups: /oeuf/i };
const OIL = { name: translate('Olive oil', 'Huile d’olive', 'שמן זית'), grams: 10 };
const ONIONS = { name: translate('Onions', 'Oignons', 'בצל'), grams: 60 };
const CARROTS = { name: translate('Carrots', 'Carottes', 'גזר'), grams: 80 };
const APPLES = { name: translate('Apples', 'Pommes', 'תפוחים'), grams: 90 };
const HONEY = { name: translate('Honey', 'Miel', 'דבש'), grams: 20 };
const SQUASH = { name: translate('Butternut squash', 'Courge butternut', 'דלורית'), grams: 200 };
const COCONUT_MILK = { name: translate('Coconut milk', 'Lait de coco', 'חלב קוקוס'), grams: 60 };

const HEAT_OVEN = translate(
  'Heat the oven to 180 °C and line a baking dish.',
  'Préchauffez le four à 180 °C et chemisez un plat.',
  'מחממים תנור ל־180 מעלות ומרפדים תבנית.',
);
const PREPARE = translate(
  'Weigh and prepare everything: {ingredients}.',
  'Pesez et préparez le tout\u00a0: {ingredients}.',
  'שוקלים ומכינים את המצרכים: {ingredients}.',
);
const BAKE = translate(
  'Mix well, spread in the dish and bake for 45 minutes, until golden.',
  'Mélangez, versez dans le plat et enfournez 45 minutes, jusqu’à ce que le dessus soit doré.',
  'מערבבים, מעבירים לתבנית ואופים 45 דקות, עד להזהבה.',
);
const SIMMER = translate(
  'Put everything in a pot, add water to cover and simmer for 40 minutes.',
  'Mettez le tout dans une cocotte, couvrez d’eau et laissez mijoter 40 minutes.',
  'מעבירים לסיר, מכסים במים ומבשלים 40 דקות על אש נמוכה.',
);
const SERVE = translate(
  'Leave to rest for 10 minutes and serve warm.',
  'Laissez reposer 10 minutes et servez tiède.',
  'ממתינים 10 דקות ומגישים חם.',
);

export const SAVORY_DISHES: Record<RecipeCategory, SampleDish> = {
  meat: {
    ingredients: [
      {
        name: translate('Chicken thighs', 'Cuisses de poulet', 'ירכי עוף'),
        grams: 200,
        groups: MEAT,
      },
      CARROTS,
      ONIONS,
      { name: translate('Prunes', 'Pruneaux', 'שזיפים מיובשים'), grams: 30 },
      OIL,
    ],
    steps: [PREPARE, SIMMER, SERVE],
  },
  dairy: {
    ingredients: [
      APPLES,
      {
        name: translate('Noodles', 'Nouilles', 'אטריות'),
        grams: 55,
        groups: /gluten|wheat|blé|גלוטן|חיטה/i,
        isChametz: true,
      },
      { name: translate('Cottage cheese', 'Fromage blanc', 'קוטג׳'), grams: 65, groups: DAIRY },
      EGGS,
      HONEY,
    ],
    steps: [HEAT_OVEN, PREPARE, BAKE, SERVE],
  },
  pareve: {
    ingredients: [SQUASH, CARROTS, ONIONS, COCONUT_MILK, OIL],
    steps: [PREPARE, SIMMER, SERVE],
  },
};

export const DESSERT_PATTERN = /dessert|cake|cookie|pie\b|gâteau|biscuit|קינוח|עוג/i;

/** Pareve, so that it fits every category. */
export const DESSERT: SampleDish = {
  ingredients: [
    APPLES,
    {
      name: translate('Almond flour', 'Poudre d’amandes', 'קמח שקדים'),
      grams: 45,
      groups: /nut|noix|coque|אגוז/i,
    },
    EGGS,
    HONEY,
    { name: translate('Cinnamon', 'Cannelle', 'קינמון'), grams: 1 },
  ],
  steps: [HEAT_OVEN, PREPARE, BAKE, SERVE],
};
