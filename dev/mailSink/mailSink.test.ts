/** @jest-environment node */
import { once } from 'node:events';
import { connect } from 'node:net';
import { startMailSink, type MailSink } from './mailSink';

let sink: MailSink;

beforeEach(async () => {
  sink = await startMailSink(0, 0);
});

afterEach(() => sink.close());

async function sendMail(recipient: string, content: string) {
  const socket = connect(sink.smtpPort, '127.0.0.1');
  await once(socket, 'data');
  for (const command of [
    'HELO client.example.com',
    'MAIL FROM:<sender@example.com>',
    `RCPT TO:<${recipient}>`,
    'DATA',
    `${content}\r\n.`,
    'QUIT',
  ]) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  socket.end();
}

function fetchMessages(origin: string) {
  return fetch(`http://127.0.0.1:${sink.httpPort}/messages`, { headers: { Origin: origin } });
}

test('lists a received message with its text decoded', async () => {
  await sendMail(
    'dina@example.com',
    'Subject: Code\r\nContent-Type: text/plain; charset=utf-8\r\n' +
      'Content-Transfer-Encoding: quoted-printable\r\n\r\n=D7=A7=D7=95=D7=93 123456',
  );

  const response = await fetchMessages('http://localhost:5173');

  expect(await response.json()).toEqual([
    {
      to: 'dina@example.com',
      subject: 'Code',
      text: 'קוד 123456\n',
      receivedAt: expect.any(String),
    },
  ]);
});

test.each([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['https://example.com', null],
])('answers origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetchMessages(origin);

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});
