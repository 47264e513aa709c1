import type { ReceivedMessage } from '../../mailSink/mailSink';
import { usePolledValue } from './usePolledValue';

async function loadMessages(): Promise<ReceivedMessage[]> {
  const response = await fetch('/mail/messages');
  return response.json();
}

export function MailSection() {
  const messages = usePolledValue(loadMessages) ?? [];
  const newestFirst = messages.toSorted((a, b) => b.receivedAt.localeCompare(a.receivedAt));
  return (
    <section>
      <h2>Sent mail ({messages.length})</h2>
      <ul>
        {newestFirst.map(message => (
          <li key={message.receivedAt}>
            <b>{message.to}</b> {message.text}
          </li>
        ))}
      </ul>
    </section>
  );
}
