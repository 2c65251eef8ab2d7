import { CODE_MINUTES } from '#core/access/signIn.ts';
import { html, type Html } from './html.ts';
import { APP_NAME, page } from './layout.ts';

/**
 * Shown when a sign-in link opens in a browser rather than the app. The link's secret is in its
 * fragment, which never reaches the server, so a mail scanner that comes here uses up nothing.
 */
export function signInPage(): Html {
  return page(
    'Finish signing in on your phone',
    html`
      <p>This link works only on the phone where you asked for it.</p>
      <p>
        Open the email on that phone and tap the link, or open ${APP_NAME} there and type the code
        from the same email.
      </p>
      <p>
        The link and the code last for ${CODE_MINUTES} minutes. Opening this page has not used them
        up.
      </p>
    `,
  );
}
