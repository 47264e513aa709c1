import { holdRequests } from '../support/requests';
import { test } from '../support/screenshotFixtures';

const FACTS = {
  en: ['Follows Sephardi custom', 'Studying Mishnah Berakhot with a partner', 'Vegetarian'],
  fr: ['Suit le rite séfarade', 'Étudie la Michna Berakhot chaque semaine', 'Végétarienne'],
  he: ['מנהג ספרד', 'לומדת משנה ברכות בחברותא', 'צמחונית'],
};

test('memory', async ({ phone, page, t, language, captureState }) => {
  const failRequest = await holdRequests(page, '**/api/memory');
  await phone.launchSignedIn();
  await phone.openTab(t('tabs.more'));
  await phone.pressButton(t('memory:row.on'));
  await captureState('memory-loading');

  failRequest();
  await phone.findButton(t('actions.retry')).waitFor();
  await captureState('memory-error');

  await phone.updateDevice({ isOnline: false });
  await phone.findText(t('memory:offline.list')).waitFor();
  await captureState('memory-not-stored');

  await page.unroute('**/api/memory');
  await phone.updateDevice({ isOnline: true });
  await phone.findText(t('memory:empty.title')).waitFor();
  await captureState('memory-empty');

  for (const [index, fact] of FACTS[language].entries()) {
    await phone.pressButton(t('memory:add.action'));
    await page.getByRole('textbox', { name: t('memory:factLabel') }).fill(fact);
    if (index === 0) {
      await captureState('memory-add');
    }
    await phone.pressButton(t('actions.save'));
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await phone.findText(t('memory:add.saved')).waitFor({ state: 'hidden' });
  await captureState('memory-facts');

  await phone.pressButton(FACTS[language][1]!);
  await captureState('memory-edit');
  await phone.pressButton(t('actions.cancel'));

  await phone.pressButton(t('memory:deleteFact', { fact: FACTS[language][0] }));
  await phone.findButton(t('actions.undo')).waitFor();
  await captureState('memory-deleted');
  await phone.findText(t('memory:deleted')).waitFor({ state: 'hidden' });

  await phone.pressButton(t('memory:forget.action'));
  await captureState('memory-forget');
  await phone.pressButton(t('actions.cancel'));

  await page.getByRole('switch').click();
  await phone.findText(t('memory:toggle.off')).waitFor();
  await captureState('memory-off');

  await phone.updateDevice({ isOnline: false });
  await captureState('memory-offline');
});
