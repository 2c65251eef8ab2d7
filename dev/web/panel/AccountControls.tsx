import { type ReactNode, useEffect, useState } from 'react';
import { SECOND_MS } from '#core/time/day.ts';
import { TEST_SIGN_INS } from '#dev/stand-ins/localAccountPorts.ts';
import { TEST_CHECKOUTS } from '#dev/stand-ins/localStorefront.ts';
import { readSignInMail } from '#dev/stand-ins/readSignInMail.ts';
import { SALE_EVENTS, type SaleEvent } from '#dev/stand-ins/saleEvents.ts';
import type { Mail } from '#server/ports/Mailer.ts';
import type { PreviewPhone } from '../previewPhone.ts';

const MAILS_SHOWN = 3;

const EVENT_LABELS: Record<SaleEvent, string> = {
  pay: 'Complete payment',
  cancel: 'Stop renewing',
  decline: 'Decline renewal',
  expire: 'Expire',
  refund: 'Refund',
};

function useMails(): Mail[] {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    async function fetchMails() {
      const response = await fetch('/dev/mail');
      if (response.ok) setMails((await response.json()) as Mail[]);
    }
    // While the dev server restarts, the last list stays.
    const timer = setInterval(() => void fetchMails().catch(() => undefined), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return mails.slice(0, MAILS_SHOWN);
}

function Mailbox({ phone }: { phone: PreviewPhone }): ReactNode {
  const mails = useMails();
  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Mail to any address arrives here.</p>}
      {mails.map((mail) => {
        const { link, code } = readSignInMail(mail);
        return (
          <p key={link}>
            To {mail.to}, code <b>{code}</b>{' '}
            <button onClick={() => phone.links.open(link)}>Open the link</button>
          </p>
        );
      })}
    </section>
  );
}

interface EndingProps<T> {
  label: string;
  endings: readonly T[];
  onChange: (ending: T) => void;
}

function Ending<T extends string>({ label, endings, onChange }: EndingProps<T>): ReactNode {
  return (
    <label>
      {label}
      <select onChange={({ target }) => onChange(target.value as T)}>
        {endings.map((ending) => (
          <option key={ending}>{ending}</option>
        ))}
      </select>
    </label>
  );
}

export function AccountControls({ phone }: { phone: PreviewPhone }): ReactNode {
  return (
    <>
      <Mailbox phone={phone} />
      <section>
        <h2>Apple and Google</h2>
        <Ending label="Next sign-in is" endings={TEST_SIGN_INS} onChange={phone.endSignInsAs} />
      </section>
      <section>
        <h2>Test store</h2>
        <p>
          <Ending
            label="Next purchase is"
            endings={TEST_CHECKOUTS}
            onChange={(ending) => phone.testStore.endCheckoutsAs(ending)}
          />
        </p>
        {SALE_EVENTS.map((event) => (
          <button key={event} onClick={() => void phone.testStore.befall(event)}>
            {EVENT_LABELS[event]}
          </button>
        ))}
      </section>
    </>
  );
}
