import { askQuestion, findComposer, sendQuestion } from '../support/ask';
import { controlNextReply, fetchModelRequests } from '../support/fakeModel';
import { expect, test } from '../support/fixtures';

const DRIVING_QUESTION = 'Can I drive to synagogue on Shabbat?';
const RABBI_SUGGESTION = 'For your own situation, ask your rabbi.';

test('acceptance check 3: a Conservative answer on driving says that views differ', async ({
  phone,
  t,
}) => {
  await phone.launchSignedIn({ movement: 'conservative' });

  await askQuestion(phone, t, DRIVING_QUESTION);

  await expect(phone.findText(/^Conservative$/)).toBeVisible();
  await expect(phone.findText('Views differ')).toBeVisible();
  await expect(phone.findText(/^Orthodox Driving is forbidden/)).toBeVisible();
  await expect(phone.findButton(/^1 A Responsum on the Sabbath/)).toBeVisible();
  await expect(phone.findText(RABBI_SUGGESTION)).toBeVisible();
});

test('acceptance check 4: offline, Ask disables its input and shows the banner', async ({
  phone,
  t,
}) => {
  await phone.launchSignedIn({ isOnline: true });

  await phone.updateDevice({ isOnline: false });

  await expect(phone.findText("You're offline")).toBeVisible();
  await expect(findComposer(phone, t)).toBeDisabled();
});

test('acceptance check 9: a stated fact is remembered until Forget everything', async ({
  phone,
  page,
  t,
}) => {
  await phone.launchSignedIn();
  await askQuestion(phone, t, "I'm vegetarian");

  await phone.pressButton('Remembered: Vegetarian');
  await expect(phone.findButton(/^Vegetarian From a conversation/)).toBeVisible();

  await phone.pressButton('Forget everything');
  await page.getByRole('dialog').getByRole('button', { name: 'Forget everything' }).click();
  await expect(phone.findText('Nothing remembered yet')).toBeVisible();
});

test('sources appear before the model has written anything', async ({ phone, t }) => {
  await phone.launchSignedIn();
  await controlNextReply({ match: 'Which doors', firstTokenDelayMs: 24_000 });

  await sendQuestion(phone, t, 'Which doors need a mezuzah?');

  await expect(phone.findText('Consulting')).toBeVisible();
  await expect(phone.findButton(/mezuzah.*Shamash guide/i)).toBeVisible();
});

test('Stop closes the model request and keeps the partial answer', async ({ phone, t }) => {
  const question = 'May I take a taxi on Shabbat?';
  const isModelRequestOpen = async () =>
    (await fetchModelRequests()).some(({ body, isOpen }) => isOpen && body.includes(question));
  await phone.launchSignedIn();
  await controlNextReply({ match: question, tokenDelayMs: 1000 });
  await sendQuestion(phone, t, question);
  await expect(phone.findText(/^The Torah/)).toBeVisible();

  await phone.pressButton('Stop generating');

  await expect.poll(isModelRequestOpen).toBe(false);
  await expect(phone.findText('Stopped before the end.')).toBeVisible();
  await expect(phone.findText(/^The Torah/)).toBeVisible();
});

test('Retry after a truncated stream leaves one question and one answer', async ({
  phone,
  page,
  t,
}) => {
  const question = 'May I ride in a car on Shabbat?';
  await phone.launchSignedIn();
  await controlNextReply({ match: question, fault: 'truncate' });
  await sendQuestion(phone, t, question);

  await phone.pressButton('Retry');
  await expect(phone.findText(RABBI_SUGGESTION)).toBeVisible();
  await phone.restartApp();
  await phone.pressButton(question);

  await expect(page.getByText(RABBI_SUGGESTION)).toHaveCount(1);
  await expect(phone.findButton('Retry')).toBeHidden();
});
