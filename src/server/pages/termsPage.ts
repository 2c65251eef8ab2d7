import { TRIAL_DAYS } from '#core/access/entitlement.ts';
import type { Settings } from '#server/settings.ts';
import { html, type Html } from './html.ts';
import { APP_NAME, mailLink, page, PAGE_PATHS } from './layout.ts';

export function termsPage({ OPERATOR_NAME, CONTACT_EMAIL }: Settings): Html {
  return page(
    'Terms of use',
    html`
      <p>${OPERATOR_NAME} provides ${APP_NAME} for your personal use, on these terms.</p>

      <h2>Not medical advice</h2>
      <p>
        The app is for adults under a clinician's care. It is not a medical device, and gives no
        medical advice, diagnosis or treatment. Ask your health professional about your medication,
        and about which exercise is right for you.
      </p>
      <p>
        It is not for emergencies, and nobody watches your chat or your logs. If you feel unwell,
        stop, and contact a health professional or emergency services.
      </p>
      <p>We are independent of the medication brands and their makers.</p>

      <h2>Exercise</h2>
      <p>
        Exercise carries a risk of injury. The coach follows fixed rules and can misread what you
        write, so look over each plan before you approve it, and leave out any move that hurts.
      </p>

      <h2>The trial and Pro</h2>
      <ul>
        <li>
          Coaching is free for your first ${TRIAL_DAYS} days. The trial ends by itself, with no
          charge.
        </li>
        <li>
          After that, chat, new plans and changes to plans need Pro. Logging, charts, reminders and
          past plans stay free.
        </li>
        <li>
          Pro is a monthly or yearly subscription, billed by the App Store or Google Play at the
          price shown before you buy.
        </li>
        <li>
          It renews automatically unless you cancel at least 24 hours before the period ends. Cancel
          in the store's subscription settings. Pro then lasts until the end of the period you paid
          for.
        </li>
        <li>
          The store handles refunds. Deleting the app or your account does not cancel a
          subscription.
        </li>
      </ul>

      <h2>Your data</h2>
      <p>
        What you log stays yours, and you can export or delete it at any time. The
        <a href="${PAGE_PATHS.privacy}">privacy page</a> says what we store.
      </p>

      <h2>The service</h2>
      <p>
        We cannot promise that the service is always available, or that your phone delivers every
        reminder. Do not disrupt the service or try to reach anyone else's data. Nothing here limits
        the rights that the law gives you as a consumer.
      </p>
      <p>Questions go to ${mailLink(CONTACT_EMAIL)}.</p>
    `,
  );
}
