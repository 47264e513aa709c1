import { getPorts } from '../stack/ports';
import { startMailSink } from './mailSink';

const ports = getPorts();

void startMailSink(ports.smtp, ports.mailHttp).then(({ smtpPort, httpPort }) => {
  console.log(`Mail sink: SMTP on port ${smtpPort}, http://127.0.0.1:${httpPort}/messages`);
});
