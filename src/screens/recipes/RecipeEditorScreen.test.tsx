import { screen } from '@testing-library/react-native';

import { buildSavedRecipe } from '../../../test/factories/recipes';
import { launchWithRecipes } from '../../../test/recipeHelpers';
import { enterText, pressButton } from '../../../test/userActions';

async function openEditor() {
  const services = await launchWithRecipes([buildSavedRecipe()]);
  await pressButton(/^Noodle kugel/);
  await pressButton('Edit');
  return services;
}

async function saveRecipe() {
  await pressButton('Save recipe');
  await screen.findByText('Recipe saved');
}

test('the list shows an edit', async () => {
  await openEditor();
  await enterText('Title', 'Sweet kugel');
  await saveRecipe();
  await screen.findByRole('heading', { name: 'Sweet kugel' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Sweet kugel/ })).toBeOnTheScreen();
});

test('saves added and removed ingredients, without blank rows', async () => {
  const { http } = await openEditor();
  await pressButton('Remove ingredient 1');
  await pressButton('Add an ingredient');
  await pressButton('Add an ingredient');
  await enterText('Ingredient 3', ' Salt ');

  await saveRecipe();

  expect(http.recipes.saved[0]?.ingredients).toEqual([
    { name: 'Cottage cheese', qty: '250 g' },
    { name: 'Salt', qty: '' },
  ]);
});

test('saves a pasted ingredient on one line', async () => {
  const { http } = await openEditor();
  await enterText('Ingredient 1', 'Wide\negg noodles');

  await saveRecipe();

  expect(http.recipes.saved[0]?.ingredients[0]?.name).toBe('Wide egg noodles');
});

test('saves a moved step', async () => {
  const { http } = await openEditor();
  await pressButton('Move step 2 up');

  await saveRecipe();

  expect(http.recipes.saved[0]?.steps).toEqual(['Mix and bake.', 'Boil the noodles.']);
});

test('a refused edit names the ingredient and keeps the text', async () => {
  const { http } = await openEditor();
  http.refuse('PUT /recipes/{recipe_id}', { status: 422, message: '“Salami” is meat.' });
  await enterText('Ingredient 1', 'Salami');

  await pressButton('Save recipe');

  expect(await screen.findByText('“Salami” is meat.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Salami')).toBeOnTheScreen();
});

test.each([
  ['Title', 'Give the recipe a title.'],
  ['Ingredient 1', 'One ingredient has an amount but no name.'],
])('a blank "%s" is refused', async (label, message) => {
  await openEditor();
  await enterText(label, '');

  await pressButton('Save recipe');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await openEditor();
  await enterText('Title', 'Sweet kugel');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
