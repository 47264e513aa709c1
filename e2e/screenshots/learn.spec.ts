import { BUNDLED_DECKS } from '../../src/domain/learning/bundledDecks';
import { expect, test } from '../support/screenshotFixtures';

const GENERATE_ROUTE = '**/decks/generate';

test('studying', async ({ phone, page, t, language, captureState }) => {
  const deck = BUNDLED_DECKS[0]!;
  await phone.launchSignedIn();
  await phone.openTab(t('common:tabs.learn'));
  await expect(phone.findButton(deck.title[language])).toBeVisible();
  await captureState('learn-decks');

  await phone.pressButton(deck.title[language]);
  await captureState('learn-card-front');
  await phone.pressButton(deck.cards[0]!.front[language]);
  await captureState('learn-card-back');

  for (let index = 0; index < 14; index += 1) {
    await expect(page.getByRole('progressbar')).toHaveAccessibleName(new RegExp(`^${index + 1} `));
    await phone.pressButton(t(index < 2 ? 'learn:study.review' : 'learn:study.know'));
  }
  await expect(phone.findText(t('learn:summary.title'))).toBeVisible();
  await captureState('learn-summary');

  await phone.pressButton(t('common:actions.done'));
  await captureState('learn-decks-progress');
  await phone.pressButton(t('learn:menu.label', { title: deck.title[language] }));
  await phone.pressButton(t('learn:menu.reset.action'));
  await expect(phone.findText(t('learn:menu.reset.title'))).toBeVisible();
  await captureState('learn-reset');
});

test('a letter, and a failed save', async ({ phone, page, t, language, captureState }) => {
  const deck = BUNDLED_DECKS.find(({ id }) => id === 'alef-bet')!;
  await phone.launchSignedIn();
  await phone.openTab(t('common:tabs.learn'));
  await phone.pressButton(deck.title[language]);
  await phone.pressButton(deck.cards[0]!.front[language]);
  await captureState('learn-card-letter');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await phone.pressButton(t('learn:study.know'));
  await expect(phone.findText(t('learn:study.saveFailed'))).toBeVisible();
  await captureState('learn-save-failed');
});

test('a slow and a failing storage', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.updateDevice({ storageStatus: 'slow' });
  await phone.openTab(t('common:tabs.learn'));
  await captureState('learn-loading');

  await phone.updateDevice({ storageStatus: 'failing' });
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('learn-error');
});

test('generating', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.openTab(t('common:tabs.learn'));
  await phone.pressButton(t('learn:generator.title'));
  await page.getByRole('radio', { name: t('learn:generator.suggestions.mezuzah') }).click();
  await captureState('learn-generator');
  await phone.updateDevice({ isOnline: false });
  await captureState('learn-generator-offline');
  await phone.updateDevice({ isOnline: true });

  const pendingRequest = new Promise<() => Promise<void>>(resolve => {
    void page.route(GENERATE_ROUTE, route => resolve(() => route.fulfill({ status: 502 })));
  });
  await phone.pressButton(t('learn:generator.submit'));
  const failRequest = await pendingRequest;
  await captureState('learn-generator-loading');
  await failRequest();
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('learn-generator-error');

  await page.unroute(GENERATE_ROUTE);
  await phone.pressButton(t('common:actions.retry'));
  await expect(phone.findButton(t('learn:preview.save'))).toBeVisible();
  await captureState('learn-preview');
  await phone.pressButton(t('common:actions.back'));
  await expect(phone.findText(t('learn:preview.discardTitle'))).toBeVisible();
  await captureState('learn-discard');
  await phone.pressButton(t('learn:preview.keepReading'));
  await phone.pressButton(t('learn:preview.save'));
  await phone.pressButton(
    t('learn:menu.label', { title: t('learn:generator.suggestions.mezuzah') }),
  );
  await captureState('learn-menu');
  await phone.pressButton(t('learn:menu.delete.action'));
  await expect(phone.findText(t('learn:menu.delete.title'))).toBeVisible();
  await captureState('learn-delete');
});
