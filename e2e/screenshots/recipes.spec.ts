import {
  findField,
  generateRecipe,
  openRecipeList,
  saveRecipe,
  selectOption,
} from '../support/recipes';
import { expect, test } from '../support/screenshotFixtures';

const LIST_ROUTE = '**/api/recipes?*';
const GENERATE_ROUTE = '**/api/recipes/generate';
const KUGEL = { en: 'Kugel', fr: 'Kouguel', he: 'קוגל' };
const SHRIMP = { en: 'Shrimp', fr: 'Crevettes', he: 'שרימפס' };
const SALAMI = { en: 'Salami', fr: 'Saucisson', he: 'סלמי' };

test('builder', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn();
  await phone.pressButton(t('ask:shortcuts.recipe'));
  await captureState('recipes-builder');

  await selectOption(phone, t('recipes:holidays.passover'));
  await phone.pressButton(t('recipes:builder.submit'));
  await captureState('recipes-builder-passover');

  const avoidField = findField(phone, t('recipes:builder.avoid'));
  await findField(phone, t('recipes:builder.dish')).fill(SHRIMP[language]);
  await avoidField.fill(Array.from({ length: 21 }, (_, index) => `E${100 + index}`).join(', '));
  await phone.pressButton(t('recipes:builder.submit'));
  await captureState('recipes-builder-avoid-too-long', page.getByRole('alert'));

  await avoidField.clear();
  await page.route(GENERATE_ROUTE, () => undefined);
  await phone.pressButton(t('recipes:builder.submit'));
  await captureState('recipes-generating');

  await phone.pressButton(t('common:actions.cancel'));
  await page.unroute(GENERATE_ROUTE);
  await phone.pressButton(t('recipes:builder.submit'));
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('recipes-generation-failed');

  await phone.pressButton(t('recipes:builder.changeRequest'));
  await phone.updateDevice({ isOnline: false });
  await captureState('recipes-builder-offline');
});

test('recipe and editor', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn();
  await phone.pressButton(t('ask:shortcuts.recipe'));
  await selectOption(phone, t('common:kosherCategories.dairy'));
  await selectOption(phone, t('recipes:holidays.shavuot'));
  await generateRecipe(phone, t, KUGEL[language]);
  await captureState('recipes-draft');

  await phone.pressButton(t('common:actions.back'));
  await captureState('recipes-draft-discard');

  await phone.pressButton(t('recipes:recipe.discard.keep'));
  await saveRecipe(phone, t);
  await page.getByRole('checkbox').first().click();
  await captureState('recipes-saved');

  await phone.pressButton(t('recipes:recipe.delete'));
  await captureState('recipes-delete');

  await phone.pressButton(t('common:actions.cancel'));
  await phone.pressButton(t('common:actions.edit'));
  await captureState('recipes-editor');

  await findField(phone, t('recipes:editor.ingredientName', { number: 1 })).fill(SALAMI[language]);
  await phone.pressButton(t('recipes:recipe.save'));
  await expect(page.getByRole('alert').filter({ hasText: SALAMI[language] })).toBeVisible();
  await phone.findButton(t('recipes:editor.addStep')).scrollIntoViewIfNeeded();
  await captureState('recipes-editor-refused');

  await phone.pressButton(t('common:actions.back'));
  await captureState('recipes-editor-discard');
});

test('list without recipes', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await page.route(LIST_ROUTE, () => undefined);
  await openRecipeList(phone, t);
  await captureState('recipes-list-loading');

  await page.unroute(LIST_ROUTE);
  await page.route(LIST_ROUTE, route => route.fulfill({ status: 500 }));
  await phone.restartApp();
  await openRecipeList(phone, t);
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('recipes-list-error');

  await page.unroute(LIST_ROUTE);
  await phone.pressButton(t('common:actions.retry'));
  await expect(phone.findText(t('recipes:list.empty.title'))).toBeVisible();
  await captureState('recipes-list-empty');
});

test('list with recipes', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn();
  await phone.pressButton(t('ask:shortcuts.recipe'));
  for (const [category, holiday, dish] of [
    ['pareve', 'passover', t('recipes:builder.dishes.soup')],
    ['meat', 'shabbat', t('recipes:builder.dishes.main')],
    ['dairy', 'shavuot', KUGEL[language]],
  ] as const) {
    await selectOption(phone, t(`common:kosherCategories.${category}`));
    await selectOption(phone, t(`recipes:holidays.${holiday}`));
    await generateRecipe(phone, t, dish);
    await saveRecipe(phone, t);
    await phone.pressButton(t('common:actions.back'));
  }
  await phone.restartApp();
  await openRecipeList(phone, t);
  await captureState('recipes-list');

  await findField(phone, t('recipes:list.search')).fill('xyz');
  await captureState('recipes-list-no-match');

  await page.route(LIST_ROUTE, route => route.fulfill({ status: 500 }));
  await phone.restartApp();
  await openRecipeList(phone, t);
  await expect(phone.findText(t('recipes:list.refreshFailed'))).toBeVisible();
  await captureState('recipes-list-stale');

  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();
  await openRecipeList(phone, t);
  await captureState('recipes-list-offline');

  await phone.findText(t('recipes:holidays.passover')).click();
  await captureState('recipes-passover');

  await phone.pressButton(t('common:actions.edit'));
  await captureState('recipes-editor-offline');

  await phone.pressButton(t('common:actions.back'));
  await page.route(LIST_ROUTE, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await phone.updateDevice({ isOnline: true });
  await expect(phone.findText(t('recipes:recipe.deletedMessage'))).toBeVisible();
  await captureState('recipes-deleted-elsewhere');
});
