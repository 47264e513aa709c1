import { VERSE, VERSE_DETAIL } from '../../test/factories/chat';
import { FakeChat } from '../../test/fakes/api/chatHandlers';
import { askQuestion, findComposer, sendQuestion } from '../support/ask';
import { controlNextReply } from '../support/fakeModel';
import { holdRequests } from '../support/requests';
import { test } from '../support/screenshotFixtures';

const QUESTIONS = {
  en: {
    driving: 'Can I drive to synagogue on Shabbat?',
    followUp: 'And by taxi?',
    times: 'What time is candle lighting?',
    product: 'Are these crackers kosher?',
    recipe: 'A recipe for challah',
    emergency: 'My father has chest pain',
    fact: 'I’m vegetarian',
  },
  fr: {
    driving: 'Puis-je conduire le Chabbat ?',
    followUp: 'Et en taxi ?',
    times: 'À quelle heure allumer les bougies ?',
    product: 'Ces biscuits sont-ils casher ?',
    recipe: 'Une recette de halla',
    emergency: 'Mon père ne respire plus',
    fact: 'Je suis végétarienne',
  },
  he: {
    driving: 'מותר לנסוע בשבת לבית הכנסת?',
    followUp: 'ובמונית?',
    times: 'מתי הדלקת נרות?',
    product: 'האם החטיף הזה כשר?',
    recipe: 'מתכון לחלה',
    emergency: 'לאבא שלי יש כאבים בחזה',
    fact: 'אני צמחונית',
  },
};

const UNVERIFIED_ANSWERS = {
  en: 'See Shabbat 73a. Two concerns apply:\n\n1. **Fire:** an engine burns fuel.[1]\n2. **Distance:** the town limits.',
  fr: 'Voir Chabbat 73a. Deux difficultés :\n\n1. **Le feu :** un moteur brûle du carburant.[1]\n2. **La distance :** les limites de la ville.',
  he: 'ראו שבת עג א. יש שתי בעיות:\n\n1. **אש:** המנוע שורף דלק.[1]\n2. **מרחק:** תחום שבת.',
};

const SOURCE_ROUTE = '**/api/library/sources/*';

test('Ask tab', async ({ phone, page, t, language, captureState }) => {
  const questions = QUESTIONS[language];
  await phone.launchSignedIn({ movement: 'conservative' });
  await phone.findText(t('ask:suggestions.title')).waitFor();
  await captureState('ask-first-use');

  for (const question of [questions.product, questions.times, questions.driving]) {
    await askQuestion(phone, t, question);
    await phone.pressButton(t('actions.back'));
  }
  await captureState('ask-conversations');

  await phone.findButton(questions.driving).click({ delay: 700 });
  await captureState('ask-conversation-menu');
  await phone.pressButton(t('actions.rename'));
  await captureState('ask-rename');
  await phone.pressButton(t('actions.cancel'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.findButton(questions.driving).click({ delay: 700 });
  await phone.pressButton(t('actions.delete'));
  await captureState('ask-delete');
  await phone.pressButton(t('actions.cancel'));

  await phone.updateDevice({ isOnline: false });
  await findComposer(phone, t).scrollIntoViewIfNeeded();
  await captureState('ask-offline');
  await phone.pressButton(t('ask:emergency.entry'));
  await captureState('ask-emergency-numbers');
  await phone.pressButton(t('actions.back'));
  await phone.pressButton(t('ask:search.title'));
  await captureState('ask-search-offline');
  await phone.updateDevice({ isOnline: true });

  await captureState('ask-search');
  await page.getByRole('textbox', { name: t('ask:search.label') }).fill('zzz');
  await phone.findText(t('ask:search.noMatches')).waitFor();
  await captureState('ask-search-empty');
});

test('Ask tab without its list', async ({ phone, page, t, captureState }) => {
  const failRequest = await holdRequests(page, '**/api/conversations?*');
  await phone.launchSignedIn();
  await captureState('ask-loading');

  failRequest();
  await phone.findButton(t('actions.retry')).scrollIntoViewIfNeeded();
  await captureState('ask-error');

  await phone.updateDevice({ isOnline: false });
  await phone.findText(t('ask:offline.list')).waitFor();
  await captureState('ask-list-offline');
});

test('question that is not sent', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn();
  await findComposer(phone, t).fill(`${QUESTIONS[language].driving} `.repeat(200));
  await captureState('ask-too-long');

  const failRequest = await holdRequests(page, '**/api/chat');
  await sendQuestion(phone, t, QUESTIONS[language].emergency);
  await phone.findButton(t('ask:emergency.entry')).waitFor();
  await captureState('ask-no-response');

  failRequest();
  await phone.findButton(t('actions.retry')).waitFor();
  await captureState('ask-unsent');

  await phone.pressButton(t('actions.back'));
  await captureState('ask-unsent-listed');
});

test('answer and sources', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn({ movement: 'conservative' });
  await askQuestion(phone, t, QUESTIONS[language].driving);
  await captureState('ask-answer');

  await phone.pressButton(t('ask:menu.title'));
  await captureState('ask-answer-menu');
  await phone.pressButton(t('ask:menu.report'));
  await page.getByRole('radio').first().click();
  await captureState('ask-report');
  await phone.pressButton(t('actions.cancel'));

  const failRequest = await holdRequests(page, SOURCE_ROUTE);
  await page.getByRole('link').first().click();
  await captureState('ask-source-loading');
  failRequest();
  await phone.findButton(t('actions.retry')).waitFor();
  await captureState('ask-source-error');
  await page.unroute(SOURCE_ROUTE);
  await phone.pressButton(t('actions.retry'));
  await phone.findText(t('ask:source.ruling')).waitFor();
  await captureState('ask-source-ruling');

  await phone.pressButton(t('actions.back'));
  await page.getByRole('link').nth(1).click();
  await phone.findText(t('ask:source.guide')).waitFor();
  await captureState('ask-source-guide');
  await phone.findText(t('ask:source.references')).evaluate(heading => heading.scrollIntoView());
  await captureState('ask-source-guide-references');

  await phone.pressButton(t('actions.back'));
  await phone.updateDevice({ isOnline: false });
  await captureState('ask-thread-offline');
});

test('stored thread', async ({ phone, page, t, language, captureState }) => {
  const questions = QUESTIONS[language];
  const chat = new FakeChat();
  chat.addExchange('other-direction', QUESTIONS[language === 'he' ? 'en' : 'he'].times);
  chat.answer.text = UNVERIFIED_ANSWERS[language];
  chat.answer.sources = [VERSE];
  chat.answer.notices = ['unverified_reference', 'consult_rabbi'];
  chat.addExchange('short', questions.driving);
  for (let count = 0; count < 4; count++) {
    chat.addExchange('long', questions.followUp);
  }
  // Only the URL of the newest page starts with `limit`, so older pages still fail.
  const serveNewestPage = (id: string, nextCursor: string | null) => {
    const items = chat.messages.filter(({ conversationId }) => conversationId === id);
    return page.route(`**/api/conversations/${id}/messages?limit=*`, route =>
      route.fulfill({ json: { items, nextCursor } }),
    );
  };
  await page.route('**/api/conversations?*', route =>
    route.fulfill({ json: { items: chat.conversations, nextCursor: null } }),
  );
  const failRequest = await holdRequests(page, '**/api/conversations/*/messages?*');
  await phone.launchSignedIn();
  await phone.findButton(questions.driving).waitFor();
  await captureState('ask-mixed-directions');

  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(questions.driving);
  await phone.findText(t('ask:offline.thread')).waitFor();
  await captureState('ask-thread-not-stored');

  await phone.updateDevice({ isOnline: true });
  await captureState('ask-thread-loading');

  failRequest();
  await phone.findButton(t('actions.retry')).waitFor();
  await captureState('ask-thread-error');

  await serveNewestPage('short', null);
  await phone.pressButton(t('actions.retry'));
  await phone.findText(t('ask:answer.unverifiedTitle')).waitFor();
  await captureState('ask-unverified-reference');

  await phone.pressButton(t('actions.back'));
  await serveNewestPage('long', 'older');
  await phone.pressButton(questions.followUp);
  await phone.findButton(t('actions.retry')).waitFor();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -5000);
  await phone.findButton(t('actions.retry')).scrollIntoViewIfNeeded();
  await captureState('ask-older-error');
});

test('passage', async ({ phone, page, t, language, captureState }) => {
  await phone.launchSignedIn();
  await askQuestion(phone, t, QUESTIONS[language].driving);
  // The test stack has no imported library.
  await page.route(SOURCE_ROUTE, route => route.fulfill({ json: VERSE_DETAIL }));
  await page.getByRole('link').first().click();
  await phone.findText(VERSE_DETAIL.credit).waitFor();
  await captureState('ask-source-passage');

  await phone.pressButton(t('actions.back'));
  await phone.updateDevice({ isOnline: false });
  await page.getByRole('link').nth(1).click();
  await captureState('ask-source-offline');
});

test('answer in progress', async ({ phone, page, t, language, captureState }) => {
  const match = QUESTIONS[language].driving;
  await phone.launchSignedIn({ movement: 'conservative' });
  await controlNextReply({ match, firstTokenDelayMs: 12_000, fault: 'busy' });
  await sendQuestion(phone, t, match);
  await phone.findText(t('ask:answer.consulting')).waitFor();
  await captureState('ask-consulting');

  await phone.findButton(t('actions.retry')).waitFor();
  await captureState('ask-failed');

  await controlNextReply({ match, fault: 'stall' });
  await phone.pressButton(t('actions.retry'));
  await page.getByRole('link').first().waitFor();
  await captureState('ask-streaming');

  await phone.pressButton(t('ask:composer.stop'));
  await captureState('ask-stopped');
});

test('actions and notices', async ({ phone, t, language, captureState }) => {
  await phone.launchSignedIn();
  for (const kind of ['times', 'product', 'recipe', 'emergency', 'fact'] as const) {
    await askQuestion(phone, t, QUESTIONS[language][kind]);
    if (kind === 'fact') {
      await phone.findButton(t('ask:answer.remembered', { facts: '' })).waitFor();
    }
    await captureState(`ask-${kind}`);
    await phone.pressButton(t('actions.back'));
  }
});
