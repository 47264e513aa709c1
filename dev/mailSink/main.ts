import { startMailSink } from './mailSink';

const portOffset = Number(process.env.PORT_OFFSET ?? 0);

void startMailSink(1025 + portOffset, 8025 + portOffset).then(({ smtpPort, httpPort }) => {
  console.log(`Mail sink: SMTP on port ${smtpPort}, http://127.0.0.1:${httpPort}/messages`);
});
