import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { askQuestion, QUESTION } from '../../../test/askSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

const renderWithConversations = (...titles: string[]) =>
  renderSignedInApp({
    arrange: ({ services }) =>
      titles.forEach(title => services.http.chat.addExchange(title, title)),
  });

test('lists a new conversation after going back', async () => {
  await renderSignedInApp();
  await askQuestion();
  await screen.findByText('Views differ');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: new RegExp(QUESTION) })).toHaveTextContent(
    /Today · 2 sources/,
  );
});

test('disables the input and shows the banner while offline', async () => {
  const { network } = await renderSignedInApp();

  act(() => network.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toBeDisabled();
});

test('keeps a question that is too long and says by how much', async () => {
  await renderSignedInApp();

  fireEvent.changeText(screen.getByLabelText('Your question'), 'x'.repeat(4002));

  expect(screen.getByText('Too long by 2 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('suggests a question on the coming festival', async () => {
  await renderSignedInApp({
    arrange: ({ services }) => services.clock.setNow('2027-03-15T09:00Z'),
  });

  expect(await screen.findByText('What are the mitzvot of Purim?')).toBeOnTheScreen();
});

test('the parashah shortcut asks about this week’s reading', async () => {
  const { http } = await renderSignedInApp();

  await pressButton('This week’s parashah');

  await screen.findByText('Views differ');
  expect(http.chat.conversations[0]?.title).toBe(
    'What happens in this week’s parashah, Mishpatim?',
  );
});

test('renames a conversation', async () => {
  await renderWithConversations('Driving');

  fireEvent(await screen.findByText('Driving'), 'longPress');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Cars');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Cars/ })).toBeOnTheScreen();
});

test('deleting from the thread returns to a list without the conversation', async () => {
  await renderWithConversations('Driving', 'Mezuzah');
  await pressButton(/Driving/);

  await pressButton('More options');
  await pressButton('Delete');
  await screen.findByText('Delete this conversation?');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /Mezuzah/ })).toBeOnTheScreen();
  expect(screen.queryByText('Driving')).not.toBeOnTheScreen();
});

test.each([true, false])('searches conversations when isOnline is %s', async isOnline => {
  const { network } = await renderWithConversations('Driving', 'Mezuzah');
  await screen.findByText('Driving');
  act(() => network.setOnline(isOnline));
  await pressButton('Search conversations');

  fireEvent.changeText(await screen.findByLabelText('Title or question'), 'Mez');

  await waitFor(() => expect(screen.queryByText('Driving')).not.toBeOnTheScreen());
  expect(await screen.findByText('Mezuzah')).toBeOnTheScreen();
});

test('an offline search ignores accents and word order', async () => {
  const { network } = await renderWithConversations('Driving', 'Une fête en famille');
  await screen.findByText('Driving');
  act(() => network.setOnline(false));
  await pressButton('Search conversations');

  await enterText('Title or question', 'famille fete');

  await waitFor(() => expect(screen.queryByText('Driving')).not.toBeOnTheScreen());
  expect(screen.getByText('Une fête en famille')).toBeOnTheScreen();
});

test('search shows the error of a list that failed to load, not an empty list', async () => {
  await renderSignedInApp({
    arrange: ({ services }) => services.http.refuse('GET /conversations'),
  });

  await pressButton('Search conversations');

  await screen.findByLabelText('Title or question');
  expect(await screen.findByText('The request was refused.')).toBeOnTheScreen();
});

test('loads the conversations on Retry after an error', async () => {
  const { http } = await renderSignedInApp({
    arrange: ({ services }) => services.http.refuse('GET /conversations'),
  });
  await screen.findByText('The request was refused.');
  http.chat.addExchange('driving', 'Driving');
  http.restore('GET /conversations');

  await pressButton('Retry');

  expect(await screen.findByText('Driving')).toBeOnTheScreen();
});
