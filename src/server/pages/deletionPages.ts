import { CODE_MINUTES } from '#core/access/signIn.ts';
import type { Settings } from '#server/settings.ts';
import { html, type Html } from './html.ts';
import { APP_NAME, mailLink, page, PAGE_PATHS } from './layout.ts';

export const PROBLEMS = {
  email: 'Enter an email address, such as name@example.com.',
  code: 'That is not the code we sent. Check it and try again.',
  expired: 'That code can no longer be used. Please ask for a new one.',
  tooOften: 'There have been too many tries. Please come back in an hour.',
  other: 'Something went wrong on our side. Please try again in a few minutes.',
};

const BILLING_NOTE = html`<p>
  Deleting your account does not cancel a subscription. Cancel that in the App Store or Google Play.
</p>`;

function alert(problem?: string): Html | null {
  return problem ? html`<p role="alert">${problem}</p>` : null;
}

export function askForEmailPage(settings: Settings, email = '', problem?: string): Html {
  return page(
    'Delete your account',
    html`
      <p>
        This erases your ${APP_NAME} account for good: your profile, workouts, chat, injections,
        weights and every other log. Your phones erase their copies when they next connect.
      </p>
      <form method="post" action="${PAGE_PATHS.deletion}">
        <label for="email">The email address you signed in with</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          required
        />
        ${alert(problem)}
        <button>Email me a code</button>
      </form>
      ${BILLING_NOTE}

      <h2>If you never signed in</h2>
      <p>
        Open Settings in the app and choose Delete data. If you no longer have the app, nothing
        tells us which data is yours, and we remove it after a year without use.
      </p>

      <h2>What remains</h2>
      <p>
        Our backups lose their copy within ${settings.BACKUP_DAYS} days. We keep only a random id
        and hashes that say nothing about you. For help, write to ${settings.OPERATOR_NAME} at
        ${mailLink(settings.CONTACT_EMAIL)}.
      </p>
    `,
  );
}

export function askForCodePage(requestId: string, problem?: string): Html {
  return page(
    'Check your email',
    html`
      <p>
        Type the code that we sent you. It lasts for ${CODE_MINUTES} minutes. Deleting cannot be
        undone.
      </p>
      <form method="post" action="${PAGE_PATHS.deletionCode}">
        <input type="hidden" name="requestId" value="${requestId}" />
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        ${alert(problem)}
        <button class="danger">Delete my account</button>
      </form>
      <p><a href="${PAGE_PATHS.deletion}">Ask for a new code</a></p>
    `,
  );
}

export function deletedPage(): Html {
  return page(
    'Your account is deleted',
    html`<p>Your phones will erase their copies when they next connect.</p>
      ${BILLING_NOTE}`,
  );
}

export function noAccountPage(): Html {
  return page(
    'No account uses that address',
    html`
      <p>
        Nothing was deleted. If you signed in with Apple and chose Hide My Email, use the relay
        address that is shown in your Apple Account's settings.
      </p>
      <p><a href="${PAGE_PATHS.deletion}">Try another address</a></p>
    `,
  );
}

export function problemPage(problem: string): Html {
  return page('That did not work', html`${alert(problem)}`);
}
