import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  /** ISO 8601 instant. */
  receivedAt: string;
}

export interface MailSink {
  smtpPort: number;
  httpPort: number;
  close(): Promise<void>;
}

function createSmtpServer(messages: ReceivedMessage[]) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = new Date().toISOString();
        for (const recipient of session.envelope.rcptTo) {
          messages.push({ to: recipient.address, subject, text, receivedAt });
        }
        callback();
      }, callback);
    },
  });
}

function createHttpServer(messages: ReceivedMessage[]) {
  return createServer((request, response) => {
    if (request.method !== 'GET' || request.url !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    // The messages hold sign-in codes, so only pages served from this machine may read them.
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
    response.end(JSON.stringify(messages));
  });
}

/** Accepts mail over SMTP, delivers none, and lists it, oldest first, at `GET /messages`. */
export async function startMailSink(smtpPort: number, httpPort: number): Promise<MailSink> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = createSmtpServer(messages);
  const httpServer = createHttpServer(messages);
  smtpServer.on('error', error => console.error(`Mail sink: ${error.message}`));
  await once(smtpServer.listen(smtpPort, LOOPBACK_ADDRESS), 'listening');
  await once(httpServer.listen(httpPort, LOOPBACK_ADDRESS), 'listening');

  return {
    smtpPort: (smtpServer.server.address() as AddressInfo).port,
    httpPort: (httpServer.address() as AddressInfo).port,
    async close() {
      await promisify(httpServer.close.bind(httpServer))();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
