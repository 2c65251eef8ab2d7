import { createRoot } from 'react-dom/client';
import { createApp } from '#app/createApp.tsx';
import { plantPendingSeed } from '#dev/scenarios/seed.ts';
import { Panel } from './panel/Panel.tsx';
import { ReminderBanner } from './panel/ReminderBanner.tsx';
import { previewPhone } from './previewPhone.ts';

const DATABASE_LOCK = 'preview-database';

function rootAt(id: string) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return createRoot(element);
}

const screen = rootAt('app');

async function start(): Promise<never> {
  const phone = await previewPhone();
  await plantPendingSeed(phone);
  const App = createApp(phone);
  screen.render(<App />);
  rootAt('notification').render(<ReminderBanner phone={phone} />);
  rootAt('panel').render(<Panel phone={phone} />);
  Object.assign(window, { phone });
  // Never settling holds the lock until the tab closes.
  return new Promise(() => undefined);
}

// react-native-video's web build drops the promise of play(), which a pause or a skip then rejects.
addEventListener('unhandledrejection', (event) => {
  const reason: unknown = event.reason;
  const isInterrupted = reason instanceof DOMException && reason.name === 'AbortError';
  if (isInterrupted && reason.message.includes('play()')) event.preventDefault();
});

// A browser lets only one tab open the database.
const { held = [] } = await navigator.locks.query();
if (held.some(({ name }) => name === DATABASE_LOCK)) {
  screen.render(
    <p style={{ margin: 'auto', padding: 32, fontSize: 18, lineHeight: 1.5 }}>
      The preview is open in another tab. Close that tab to carry on here, or use a private window
      as a second phone.
    </p>,
  );
}
void navigator.locks.request(DATABASE_LOCK, start);
