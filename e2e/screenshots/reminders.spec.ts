import type { i18n as I18n } from 'i18next';

import { CITIES } from '../../test/factories/calendar';
import type { AccountSeed } from '../../test/seedAccount';
import type { LaunchOptions, Phone } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';

async function openReminders(
  phone: Phone,
  t: I18n['t'],
  options: LaunchOptions & AccountSeed = {},
) {
  await phone.launchSignedIn({ timezone: 'Europe/Paris', ...options });
  await phone.openTab(t('common:tabs.calendar'));
  await phone.pressButton(t('reminders:title'));
}

function toggleReminder(phone: Phone, name: string) {
  return phone.page.getByRole('switch', { name }).click();
}

test('reminders: settings and the scheduled list', async ({ phone, t, captureState }) => {
  await openReminders(phone, t);
  await captureState('reminders-off');

  for (const kind of ['havdalah', 'candles', 'mincha'] as const) {
    await toggleReminder(phone, t(`reminders:kinds.${kind}`));
  }
  const summary = phone.findButton(/13:19/);
  await summary.scrollIntoViewIfNeeded();
  await captureState('reminders-on');

  await captureState('reminders-end', phone.findButton(t('reminders:test.action')));

  await phone.page
    .getByRole('radio', { name: t('reminders:offset.other') })
    .first()
    .click();
  await phone.page.getByLabel(t('reminders:offset.fieldLabel')).fill('200');
  await phone.pressButton(t('common:actions.save'));
  await captureState('reminders-offset-invalid');
  await phone.pressButton(t('common:actions.cancel'));

  await summary.click();
  await expect(phone.findText(t('reminders:scheduled.footnote'))).toBeVisible();
  await captureState('reminders-scheduled');

  await phone.updateDevice({ notifications: 'denied' });
  await expect(phone.findText(t('reminders:scheduled.emptyTitle'))).toBeVisible();
  await captureState('reminders-scheduled-empty');
});

test('reminders: a last call for Mincha, and a festival', async ({ phone, t, captureState }) => {
  await openReminders(phone, t, { now: '2027-04-21T09:00+02:00', is24HourClock: false });
  await toggleReminder(phone, t('reminders:kinds.candles'));
  await toggleReminder(phone, t('reminders:kinds.mincha'));
  await phone.page.getByRole('radio', { name: t('reminders:minchaReference.sunset') }).click();
  await captureState('reminders-last-call', phone.findText(t('reminders:minchaReference.hint')));

  await phone.pressButton(/8:0\d/);
  await expect(phone.findText(t('reminders:scheduled.footnote'))).toBeVisible();
  await captureState('reminders-scheduled-festival');
});

test('reminders: notifications denied', async ({ phone, t, captureState }) => {
  await openReminders(phone, t, { promptAnswer: 'denied' });
  await toggleReminder(phone, t('reminders:kinds.shacharit'));
  await expect(phone.findText(t('reminders:denied.title'))).toBeVisible();
  await captureState('reminders-denied');

  await phone.updateDevice({ notifications: 'undetermined' });
  await expect(phone.findButton(t('reminders:denied.allow'))).toBeVisible();
  await captureState('reminders-not-allowed');
});

test('reminders: inexact alarms and a failure', async ({ phone, t, captureState }) => {
  await openReminders(phone, t);
  await phone.page.evaluate(() => {
    window.preview.services.notifier.hasExactAlarmPermission = false;
    window.preview.services.notifier.shouldFail = () => true;
  });
  await toggleReminder(phone, t('reminders:kinds.shacharit'));
  await expect(phone.findText(t('reminders:failed.title'))).toBeVisible();
  await captureState('reminders-failed-and-inexact');
});

test('reminders: no time occurs, and a run in progress', async ({ phone, t, captureState }) => {
  await openReminders(phone, t, { place: CITIES.longyearbyen, now: '2027-05-03T12:00+02:00' });
  await toggleReminder(phone, t('reminders:kinds.shacharit'));
  await expect(phone.findText(t('reminders:summary.noTimesTitle'))).toBeVisible();
  await captureState('reminders-no-times');

  await toggleReminder(phone, t('reminders:kinds.shacharit'));
  await phone.page.waitForFunction(
    () => window.preview.services.notifier.calls.at(-1)?.method === 'cancel',
  );
  await phone.page.evaluate(() => {
    window.preview.services.notifier.schedule = () => new Promise(() => {});
  });
  await toggleReminder(phone, t('reminders:kinds.shacharit'));
  await captureState('reminders-scheduling');
});
