import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { buildSavedRecipe } from '../../../test/factories/recipes';
import { launchWithRecipes, openRecipeList } from '../../../test/recipeHelpers';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

const KUGEL = buildSavedRecipe();
const SOUP = buildSavedRecipe({
  id: 'soup',
  title: 'Soup',
  category: 'meat',
  ingredients: [{ name: 'Céleri', qty: '' }],
  createdAt: '2027-02-02T10:00:00Z',
});

const getTitles = () =>
  screen.queryAllByText(/^(Noodle kugel|Soup)$/).map(text => text.props.children);

test('lists the newest recipe first', async () => {
  await launchWithRecipes([KUGEL, SOUP]);

  await waitFor(() => expect(getTitles()).toEqual(['Soup', 'Noodle kugel']));
});

test('an empty list leads to the builder', async () => {
  await launchWithRecipes([]);

  await pressButton('Create a recipe');

  expect(await screen.findByLabelText('What would you like to make?')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const services = createFakeServices();
  services.http.refuse('GET /recipes', { status: 400, message: 'Refused.', times: 1 });
  await launchWithRecipes([KUGEL], services);

  await pressButton('Retry');

  expect(await screen.findByText('Noodle kugel')).toBeOnTheScreen();
});

test('finds a recipe by an ingredient, without accents', async () => {
  await launchWithRecipes([KUGEL, SOUP]);

  await enterText('Name or ingredient', 'celeri');

  await waitFor(() => expect(getTitles()).toEqual(['Soup']));
});

test('filters by category', async () => {
  await launchWithRecipes([KUGEL, SOUP]);

  await selectOption('Dairy');

  await waitFor(() => expect(getTitles()).toEqual(['Noodle kugel']));
});

test('a recipe that was never opened is readable offline after a restart', async () => {
  const services = await launchWithRecipes([KUGEL]);
  await screen.findByText('Noodle kugel');
  screen.unmount();
  services.network.setOnline(false);
  renderApp(services);
  await openRecipeList();

  await pressButton(/^Noodle kugel/);

  expect(await screen.findByText('Boil the noodles.')).toBeOnTheScreen();
});

test('an ingredient can be ticked off', async () => {
  await launchWithRecipes([KUGEL]);
  await pressButton(/^Noodle kugel/);

  fireEvent.press(await screen.findByRole('checkbox', { name: /Egg noodles/ }));

  expect(screen.getByRole('checkbox', { name: /Egg noodles/ })).toBeChecked();
});

test('shares the whole recipe as text', async () => {
  const { sharing } = await launchWithRecipes([KUGEL]);
  await pressButton(/^Noodle kugel/);

  await pressButton('Share');

  expect(sharing.sharedTexts[0]?.split('\n').filter(Boolean)).toEqual([
    'Noodle kugel',
    'Dairy · 4 servings',
    'Ingredients',
    '• Egg noodles – 225 g',
    '• Cottage cheese – 250 g',
    'Steps',
    '1. Boil the noodles.',
    '2. Mix and bake.',
    expect.stringContaining('Check each product’s label'),
  ]);
});

test('a deleted recipe leaves the list and the server', async () => {
  const { http } = await launchWithRecipes([KUGEL, SOUP]);
  await pressButton(/^Noodle kugel/);
  await pressButton('Delete recipe');

  await pressButton('Delete');

  await waitFor(() => expect(getTitles()).toEqual(['Soup']));
  expect(http.recipes.saved).toEqual([SOUP]);
});
