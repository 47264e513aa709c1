import { usePolledValue } from './usePolledValue';

interface Mail {
  to: string;
  text: string;
  receivedAt: string;
}

async function loadMessages(): Promise<Mail[]> {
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
