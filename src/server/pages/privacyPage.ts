import type { Settings } from '#server/settings.ts';
import { html, type Html } from './html.ts';
import { APP_NAME, mailLink, page, PAGE_PATHS } from './layout.ts';

/** Each statement here is one that the code keeps. docs/privacy.md says where. */
export function privacyPage({ OPERATOR_NAME, CONTACT_EMAIL, BACKUP_DAYS }: Settings): Html {
  return page(
    'Privacy',
    html`
      <p>
        ${OPERATOR_NAME} runs ${APP_NAME}. We use your data only to run the app for you. We do not
        sell it, show advertising or track you across other apps.
      </p>

      <h2>What we store</h2>
      <p>
        Nothing leaves your phone until you accept the notice on the app's first screen. From then
        on, with or without signing in, our server keeps a copy of:
      </p>
      <ul>
        <li>
          Your profile: goals, height, equipment, preferences and the limitations you describe.
        </li>
        <li>Your injection schedule, and the injections you log with their site, dose and note.</li>
        <li>Your weights, body measurements, glasses of water and chair-stand results.</li>
        <li>
          Daily step totals that you type or, with your permission, that the app reads from Apple
          Health or Health Connect. It reads nothing else there, and writes nothing.
        </li>
        <li>Your check-ins, plans, workouts, ratings and notes.</li>
        <li>Your chat with the coach, and the days on which the app showed its safety notice.</li>
        <li>
          A random account id, when your trial began, and a hash of each phone's sign-in token.
        </li>
        <li>
          If you sign in: your email address, and the id and token that Apple or Google gives us.
        </li>
        <li>
          If you subscribe: the store's purchase id, the plan and its dates. We never see your card.
        </li>
      </ul>

      <h2>The coach</h2>
      <p>
        The coach is a set of rules that runs on our own server. Your messages are not sent to an
        outside AI service, and are not used to train one.
      </p>

      <h2>Who else handles data</h2>
      <ul>
        <li>The company that hosts our server and its database.</li>
        <li>Our mail provider gets your address when you ask for a code by email.</li>
        <li>
          Apple or Google, when you sign in or subscribe through them. They get no health data.
        </li>
        <li>
          Bugsnag gets crash reports: the phone's model, the app's version, the names of the screens
          you opened and where the error arose. They carry a stand-in for your account id and no
          health values.
        </li>
      </ul>

      <h2>How it is protected</h2>
      <p>
        Data is encrypted between your phone and our server. The server's logs hold no health
        values, email addresses or network addresses. To limit abuse we count requests against a
        keyed hash of a network or email address, and drop each count soon after its limit ends.
      </p>

      <h2>How long we keep it</h2>
      <ul>
        <li>We keep your data until you delete it.</li>
        <li>
          If you never signed in and have no Pro, we remove our copy after a year without use. Your
          phone keeps its own.
        </li>
        <li>
          Deleting an entry erases its values. Its id remains, so that your other phones delete it
          too.
        </li>
        <li>
          Deleting your account erases it at once, and from our backups within ${BACKUP_DAYS} days.
          We keep the bare account id and the token hashes, so that neither a restored backup nor an
          offline phone brings it back. If you signed in with Apple, we ask Apple to revoke its
          token, and keep that token for no more than 30 days while we do.
        </li>
      </ul>

      <h2>Your choices</h2>
      <p>
        In the app you can correct your entries, export everything, and delete everything, which
        also withdraws your consent. You can
        <a href="${PAGE_PATHS.deletion}">delete your account without the app</a>, and turn off
        access to steps in your phone's settings.
      </p>
      <p>
        The app is for adults. For any question or complaint, write to ${mailLink(CONTACT_EMAIL)}.
        You can also complain to the data protection authority where you live.
      </p>
    `,
  );
}
