import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { askQuestion } from '../../../test/askSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

const DISH_LABEL = 'What would you like to make?';
const GENERATE_ROUTE = 'POST /recipes/generate';
const SAVE_ROUTE = 'PUT /recipes/{recipe_id}';

async function openBuilder() {
  const services = await renderSignedInApp();
  await pressButton('Create a recipe');
  await enterText(DISH_LABEL, 'Kugel');
  return services;
}

test('sends every option of the form', async () => {
  const { http } = await openBuilder();
  await pressButton('Increase Servings');
  await selectOption('Meat');
  await selectOption('Passover');
  fireEvent.press(screen.getByRole('switch', { name: 'Do you eat kitniyot?' }));
  await enterText('Ingredients to avoid', ' nuts,, bell pepper ');

  await pressButton('Create recipe');

  await screen.findByText('Noodle kugel');
  expect(http.getRequests(GENERATE_ROUTE)[0]?.body).toEqual({
    dishType: 'Kugel',
    servings: 5,
    category: 'meat',
    holiday: 'passover',
    allowsKitniyot: true,
    avoid: ['nuts', 'bell pepper'],
  });
});

test('opens from an answer that offers a recipe', async () => {
  const { http } = await renderSignedInApp();
  http.chat.answer.action = 'recipe';
  await askQuestion();

  await pressButton('Create the recipe');

  expect(await screen.findByLabelText(DISH_LABEL)).toBeOnTheScreen();
});

test('asks about kitniyot for Passover only', async () => {
  await openBuilder();

  await selectOption('Purim');

  expect(screen.queryByText('Do you eat kitniyot?')).toBeNull();
});

test('a blank dish is refused without a request', async () => {
  const { http } = await openBuilder();
  await enterText(DISH_LABEL, ' ');

  await pressButton('Create recipe');

  expect(screen.getByText('Type a dish, or pick one below.')).toBeOnTheScreen();
  expect(http.getRequests(GENERATE_ROUTE)).toEqual([]);
});

test('is disabled offline', async () => {
  const { network } = await openBuilder();

  act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Create recipe' })).toBeDisabled();
});

test('a failure shows its reason and can be retried', async () => {
  const { http } = await openBuilder();
  http.refuse(GENERATE_ROUTE, { status: 502, message: '“Ham” isn’t kosher.', times: 1 });
  await pressButton('Create recipe');
  await screen.findByText('“Ham” isn’t kosher.');

  await pressButton('Retry');

  expect(await screen.findByText('Noodle kugel')).toBeOnTheScreen();
});

test('Cancel returns to the form and ignores the late recipe', async () => {
  const { http } = await openBuilder();
  const releaseResponse = http.delay(GENERATE_ROUTE);
  await pressButton('Create recipe');

  await pressButton('Cancel');
  await act(async () => releaseResponse());

  expect(await screen.findByDisplayValue('Kugel')).toBeOnTheScreen();
  expect(screen.queryByText('Noodle kugel')).toBeNull();
});

test('a save that is retried after a lost response stores one recipe', async () => {
  const { http } = await openBuilder();
  await pressButton('Create recipe');
  http.dropResponse(SAVE_ROUTE);
  await pressButton('Save recipe');
  await screen.findByRole('alert');
  http.restore(SAVE_ROUTE);

  await pressButton('Save recipe');

  await screen.findByText('Recipe saved');
  expect(http.recipes.saved).toHaveLength(1);
});

test('leaving an unsaved recipe asks first', async () => {
  await openBuilder();
  await pressButton('Create recipe');
  await screen.findByText('Noodle kugel');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an edited draft is saved by the editor', async () => {
  await openBuilder();
  await pressButton('Create recipe');
  await pressButton('Edit');
  await enterText('Title', 'Sweet kugel');

  await pressButton('Save recipe');

  expect(await screen.findByRole('heading', { name: 'Sweet kugel' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save recipe' })).toBeNull());
});
