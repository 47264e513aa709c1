import { expect, test } from '../support/fixtures';
import {
  findField,
  generateRecipe,
  openRecipeList,
  saveRecipe,
  selectOption,
} from '../support/recipes';

test.beforeEach(async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Create a recipe');
  await selectOption(phone, 'Dairy');
});

test('acceptance check 8: a dairy recipe for 4 is saved as dairy, for 4, without meat', async ({
  phone,
  page,
  t,
}) => {
  await generateRecipe(phone, t, 'Kugel');
  await saveRecipe(phone, t);
  await phone.restartApp();

  const download = page.waitForResponse(/\/recipes\?/);
  await openRecipeList(phone, t);
  await phone.pressButton(/^Kugel/);

  expect((await (await download).json()).items).toMatchObject([{ category: 'dairy', servings: 4 }]);
  await expect(phone.findText(/^Dairy$/)).toBeVisible();
  await expect(phone.findText(/^4 servings$/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([
    /Apples/,
    /Noodles/,
    /Cottage cheese/,
    /Eggs/,
    /Honey/,
  ]);
});

test('a dairy recipe that keeps its meat is never shown', async ({ phone, page }) => {
  await findField(phone, 'What would you like to make?').fill('Chicken gratin');

  await phone.pressButton('Create recipe');

  await expect(phone.findText('“Chicken” is meat, and this recipe is dairy.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a missing dish is scrolled into view on a small phone', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await findField(phone, 'Ingredients to avoid').fill('nuts');

  await phone.pressButton('Create recipe');

  await expect(phone.findText('Type a dish, or pick one below.')).toBeInViewport();
});

test('an edit that adds meat is refused with the ingredient', async ({ phone, t }) => {
  await generateRecipe(phone, t, 'Kugel');
  await phone.pressButton('Edit');
  await findField(phone, 'Ingredient 1').fill('Smoked turkey');

  await phone.pressButton('Save recipe');

  await expect(phone.findText('“Smoked turkey” is meat, and this recipe is dairy.')).toBeVisible();
});

test('a saved recipe opens offline after a restart', async ({ phone, t }) => {
  await generateRecipe(phone, t, 'Kugel');
  await saveRecipe(phone, t);
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();

  await openRecipeList(phone, t);
  await phone.pressButton(/^Kugel/);

  await expect(phone.findText('Cottage cheese')).toBeVisible();
});
