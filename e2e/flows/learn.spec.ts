import { swipeCard } from '../support/cards';
import { expect, test } from '../support/fixtures';

test('acceptance check 11: three left swipes give 9 known and 3 review, shown again', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await phone.updateDevice({ isOnline: false });
  await phone.openTab('Learn');
  await phone.pressButton(/^Blessings over food/);

  const shownTitles: string[] = [];
  for (let index = 0; index < 15; index += 1) {
    await expect(phone.findText(new RegExp(`^${index + 1} of \\d+$`))).toBeVisible();
    shownTitles.push(await phone.findButton(/[א-ת]/).innerText());
    await swipeCard(page, index < 3 ? 'left' : 'right');
  }

  await expect(page.getByLabel('Known: 9')).toBeVisible();
  await expect(page.getByLabel('To review: 3')).toBeVisible();
  expect(shownTitles.slice(6, 9)).toEqual(shownTitles.slice(0, 3));
});

test('a generated deck cites the library and can be studied once it is saved', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await phone.openTab('Learn');
  await phone.pressButton(/Create a deck/);
  await page.getByRole('textbox', { name: 'Topic' }).fill('Mezuzah');
  await phone.pressButton('Create 10 cards');
  await expect(phone.findText(/Shamash guide/)).toBeVisible();

  await phone.pressButton('Save deck');
  await phone.pressButton(/^Mezuzah/);

  await expect(phone.findText('1 of 10')).toBeVisible();
});
