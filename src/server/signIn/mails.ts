import { CODE_DIGITS, CODE_MINUTES } from '#core/access/signIn.ts';
import type { Mail } from '#server/ports/Mailer.ts';

const HALF_CODE = CODE_DIGITS / 2;

const STYLES = {
  body: 'margin:0;padding:32px 20px;background:#FAF6F0;color:#1F2A28;font:18px/26px system-ui,sans-serif',
  title: 'font-size:24px;line-height:30px',
  button:
    'display:inline-block;padding:15px 40px;border-radius:32px;background:#0B5F55;color:#FFFFFF;font-weight:600;text-decoration:none',
  code: 'margin:0;font-size:40px;line-height:46px;font-weight:600',
};

/** Every part is the server's own wording, link or code, so nothing needs escaping. */
type Part = Pick<Mail, 'text' | 'html'>;

const paragraph = (text: string): Part => ({ text, html: `<p>${text}</p>` });

function button(label: string, link: string): Part {
  return { text: link, html: `<p><a href="${link}" style="${STYLES.button}">${label}</a></p>` };
}

function largeCode(code: string): Part {
  const text = `${code.slice(0, HALF_CODE)} ${code.slice(HALF_CODE)}`;
  return { text, html: `<p style="${STYLES.code}">${text}</p>` };
}

function compose(to: string, subject: string, parts: Part[]): Mail {
  const content = `<h1 style="${STYLES.title}">${subject}</h1>${parts.map(({ html }) => html).join('')}`;
  return {
    to,
    subject,
    text: parts.map(({ text }) => text).join('\n\n'),
    html: `<!doctype html><html lang="en"><body style="${STYLES.body}">${content}</body></html>`,
  };
}

export function signInMail(to: string, link: string, code: string): Mail {
  return compose(to, 'Sign in to GLP-1 Workout Coach', [
    paragraph('Open this link on the phone where you asked to sign in:'),
    button('Sign in', link),
    paragraph('Or type this code into the app:'),
    largeCode(code),
    paragraph(`The link and the code work once, for ${CODE_MINUTES} minutes. Do not share them.`),
    paragraph('If you did not ask to sign in, you can ignore this email.'),
  ]);
}

export function deletionMail(to: string, code: string): Mail {
  return compose(to, 'Delete your GLP-1 Workout Coach account', [
    paragraph(
      'To delete the account with this address, and all of its data, type this code on the deletion page:',
    ),
    largeCode(code),
    paragraph(`The code works once, for ${CODE_MINUTES} minutes. Deleting cannot be undone.`),
    paragraph('If you did not ask for this, ignore this email and nothing is deleted.'),
  ]);
}
