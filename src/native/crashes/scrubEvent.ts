import type { Event } from '@bugsnag/react-native';

/**
 * No pattern can tell a member's note from the rest of a message. So a message is replaced whole,
 * by the first of these phrases that it holds; the stack says the rest.
 */
const KNOWN_PHRASES = [
  'Cannot read property',
  'Cannot set property',
  'Cannot convert',
  'is not a function',
  'is not callable',
  "doesn't exist",
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Text strings must be rendered',
  'Invalid time value',
  'JSON Parse error',
  'Network request failed',
  'constraint failed',
  'database is locked',
  'database or disk is full',
  'database disk image is malformed',
  'file is not a database',
  'no such table',
  'no such column',
  'could not be found',
  'keychain',
  'SQLCipher',
];
const UNKNOWN_MESSAGE = 'Message removed';

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const CODE_FILE = /\.(bundle|jsbundle|js|tsx?)\b/;
/** Bugsnag puts a thrown value that is not an Error into a section of its own. */
const SYSTEM_SECTIONS = ['app', 'device'];

/** Leaves where and on what a fault happened, and removes all that could hold a member's data. */
export function scrubEvent(event: Event): void {
  for (const error of event.errors) {
    const { errorClass, errorMessage, stacktrace } = error;
    error.errorClass = ERROR_CLASS.test(errorClass) ? errorClass : 'Error';
    error.errorMessage =
      KNOWN_PHRASES.find((phrase) => errorMessage.includes(phrase)) ?? UNKNOWN_MESSAGE;
    // A stack starts with its message, and a line of that such as "at 7:30" is read as a frame.
    error.stacktrace = stacktrace.filter(({ file }) => CODE_FILE.test(file));
  }

  for (const section of sectionsOf(event)) {
    if (!SYSTEM_SECTIONS.includes(section)) event.clearMetadata(section);
  }
}

/** Only the event's JSON form lists its sections. */
function sectionsOf(event: Event): string[] {
  return Object.keys((event as Event & { toJSON(): { metaData: object } }).toJSON().metaData);
}
