import { EventEmitter } from 'node:events';
import { setImmediate as settled } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { appLink, readLink } from '#core/links.ts';
import { openableLinks } from '#dev/stand-ins/openableLinks.ts';
import { mergeLinks } from '#native/links/mergeLinks.ts';
import { openedUrls } from '#native/links/openedUrls.ts';
import { reminderTaps } from '#native/links/reminderTaps.ts';
import { shortcutLinks } from '#native/links/shortcutLinks.ts';
import { notificationFor } from '#native/reminderNotification.ts';
import { fakeNotifee } from '#test/native/libraries/fakeNotifee.ts';

const LINK = appLink('logInjection');
const notification = (at = 1) =>
  notificationFor({ id: 'weekly', at, title: '', body: '', link: LINK });

function startPhone({ url = null, shortcut = null, reminder = null } = {}) {
  const system = new EventEmitter();
  const notifee = fakeNotifee('android', Date);
  notifee.phone.startedBy = reminder;
  const chosen = [shortcut];
  const shortcuts = [];

  const links = mergeLinks([
    openedUrls({
      getInitialURL: async () => url,
      addEventListener: (name, listener) => system.on(name, listener),
    }),
    shortcutLinks({
      setShortcuts: (all) => shortcuts.push(...all),
      takeLink: async () => chosen.pop() ?? null,
      onChosen: (listener) => system.on('chosen', listener),
    }),
    reminderTaps(notifee.library),
  ]);

  return {
    ...links,
    shortcuts,
    tap: notifee.phone.tap,
    open: (opened) => system.emit('url', { url: opened }),
    choose(link) {
      chosen.push(link);
      system.emit('chosen');
    },
  };
}

function listenTo(links) {
  const heard = [];
  return { heard, stop: links.subscribe((url) => heard.push(url)) };
}

describe.each([
  ['the stand-in', (link) => openableLinks(link), (phone) => phone.open(LINK)],
  ['an opened URL', (url) => startPhone({ url }), (phone) => phone.open(LINK)],
  ['a shortcut', (shortcut) => startPhone({ shortcut }), (phone) => phone.choose(LINK)],
  [
    'a reminder',
    (link) => startPhone({ reminder: link && notification() }),
    (phone, week) => phone.tap('foreground', notification(week)),
  ],
])('%s', (_, startWith, arrive) => {
  test('gives the link that started the app, if one did', async () => {
    expect(await startWith(LINK).initial()).toBe(LINK);
    expect(await startWith(null).initial()).toBeNull();
  });

  test('gives each later link to whoever still listens', async () => {
    const phone = startWith(null);
    const [staying, leaving] = [listenTo(phone), listenTo(phone)];
    for (const week of [1, 2]) {
      arrive(phone, week);
      await settled();
      leaving.stop();
    }
    expect(staying.heard).toEqual([LINK, LINK]);
    expect(leaving.heard).toEqual([LINK]);
  });
});

test('the three shortcuts lead to their screens', () => {
  expect(startPhone().shortcuts.map(({ title, link }) => [title, readLink(link)?.name])).toEqual([
    ['Log injection', 'logInjection'],
    ["Start today's workout", 'startWorkout'],
    ['Add weight', 'addWeight'],
  ]);
});

test.each([{ url: LINK }, { shortcut: LINK }, { reminder: notification() }])(
  'a second mount does not follow the starting link again (%#)',
  async (start) => {
    const phone = startPhone(start);
    expect([await phone.initial(), await phone.initial()]).toEqual([LINK, null]);
  },
);

test('a tap that arrives in all three ways, before the app listens, is followed once', async () => {
  const phone = startPhone({ reminder: notification() });
  await phone.tap('background', notification());

  const { heard } = listenTo(phone);
  expect(await phone.initial()).toBeNull();
  phone.tap('foreground', notification());
  expect(heard).toEqual([LINK]);
  expect(listenTo(phone).heard).toEqual([]);
});
