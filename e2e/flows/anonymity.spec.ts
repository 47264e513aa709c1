import {
  completeIntroduction,
  exportData,
  openPrivacy,
  selectCity,
  verifyEmail,
} from '../support/accountSteps';
import { askQuestion } from '../support/ask';
import { dumpDatabase, dumpPhone, dumpRedis, readLogs } from '../support/dumps';
import { fetchModelRequests } from '../support/fakeModel';
import { expect, test } from '../support/fixtures';
import { createEmailAddress } from '../support/mail';

/** PostgreSQL dumps binary columns as hex, and the phone stores ciphertext as hex. */
function findMarkers(text: string, markers: string[]): string[] {
  const lowerCaseText = text.toLowerCase();
  return markers.filter(marker =>
    [marker.toLowerCase(), Buffer.from(marker).toString('hex')].some(form =>
      lowerCaseText.includes(form),
    ),
  );
}

test('no marker reaches a dump, the logs or the phone, and no identifier reaches the model', async ({
  phone,
  page,
  t,
}) => {
  const email = createEmailAddress();
  const phoneNumber = '+33 6 99 41 72 58';
  const city = 'Ouagadougou';
  const questionMarker = 'xylophonequokka';

  await phone.launchApp();
  await completeIntroduction(phone);
  await phone.pressButton('Continue with e-mail');
  await verifyEmail(phone, email);
  await selectCity(phone, city);
  await askQuestion(
    phone,
    t,
    `Can I drive on Shabbat to a ${questionMarker}? Reach me at ${email} or ${phoneNumber}.`,
  );
  await phone.pressButton('Back');
  await openPrivacy(phone);
  const exportText = await exportData(phone);

  const { profile, phoneRecords } = JSON.parse(exportText);
  const identifiers = [
    email,
    phoneNumber,
    city,
    String(phoneRecords.place.lat),
    'Africa/Ouagadougou',
  ];
  const markers = [...identifiers, questionMarker];
  expect(findMarkers(exportText, markers)).toEqual(markers);

  // Each source must contain its witness, which shows that it was read and covers this user.
  const sources = [
    { name: 'database', text: dumpDatabase(), witness: profile.id, excluded: markers },
    { name: 'Redis', text: dumpRedis(), witness: 'rate-limit', excluded: [...markers, profile.id] },
    { name: 'logs', text: readLogs(), witness: '/chat', excluded: [...markers, profile.id] },
    { name: 'phone', text: await dumpPhone(page), witness: 'cache/index', excluded: markers },
    {
      name: 'model requests',
      text: JSON.stringify(await fetchModelRequests()),
      witness: questionMarker,
      excluded: [...identifiers, profile.id, await page.evaluate(() => navigator.userAgent)],
    },
  ];
  for (const { name, text, witness, excluded } of sources) {
    expect.soft(findMarkers(text, [witness, ...excluded]), name).toEqual([witness]);
  }
});
