import type { PushMessage } from '@vos/server/ports/push-sender';
import type { ReactNode } from 'react';
import { PUSH_TAP_CHANNEL } from '../../stand-ins/push-tap-channel';
import { usePolledList } from './use-polled-list';

const SHOWN_MESSAGE_COUNT = 3;

interface Sms {
  to: string;
  text: string;
}

interface Mail extends Sms {
  subject: string;
  attachments: { filename: string; path: string }[];
}

function MessageList({ title, children }: { title: string; children: ReactNode[] }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children.length > 0 ? children.slice(0, SHOWN_MESSAGE_COUNT) : <p>Nothing sent yet</p>}
    </section>
  );
}

export function Outbox() {
  const texts = usePolledList<Sms>('/sms');
  const pushes = usePolledList<PushMessage>('/pushes');
  const mails = usePolledList<Mail>('/mail');

  return (
    <>
      <MessageList title="SMS">
        {texts.map(({ to, text }, index) => (
          <article key={texts.length - index}>
            <h3>{text}</h3>
            <small>To {to}</small>
          </article>
        ))}
      </MessageList>
      <MessageList title="Pushes">
        {pushes.map(({ title, body, data }, index) => (
          <article key={pushes.length - index}>
            <h3>{title}</h3>
            <p>{body}</p>
            <button onClick={() => new BroadcastChannel(PUSH_TAP_CHANNEL).postMessage(data)}>
              Tap on the phone
            </button>
          </article>
        ))}
      </MessageList>
      <MessageList title="Mail">
        {mails.map(({ to, subject, text, attachments }, index) => (
          <article key={mails.length - index}>
            <h3>{subject}</h3>
            <small>To {to}</small>
            <p>{text}</p>
            {attachments.map(({ filename, path }) => (
              <a key={path} href={path} download={filename}>
                {filename}
              </a>
            ))}
          </article>
        ))}
      </MessageList>
    </>
  );
}
