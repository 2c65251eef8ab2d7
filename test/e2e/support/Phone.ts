import { expect, type Page } from '@playwright/test';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { instantAt } from '#core/time/day.ts';

/** One browser context with the app in it, driven as a member and the preview's panel would. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly appUrl: string,
  ) {}

  async open(path = '/') {
    await this.page.goto(this.appUrl + path);
    await this.page.waitForFunction(() => window.phone);
  }

  async reload() {
    await this.page.reload();
    await this.page.waitForFunction(() => window.phone);
  }

  /** Opens the app for someone who has finished onboarding, with these records already stored. */
  async openAsMember({ profile = {}, changes = [], sampleDays = 0, at = null, path = '/' } = {}) {
    const now = at ? Date.parse(at) : Date.now();
    if (at) {
      await this.page.request.put(`${this.appUrl}/dev/clock`, {
        data: { offsetMs: now - Date.now() },
      });
    }

    const joined = { disclaimerAcceptedAt: instantAt(now), createdAt: instantAt(now) };
    const member = { kind: 'profile', id: ONLY_ID, values: { ...joined, ...profile } };
    await this.page.addInitScript(
      (seed) => (localStorage['preview.seed'] ??= seed),
      JSON.stringify({ sampleDays, changes: [member, ...changes] }),
    );
    await this.open(path);
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Text on the screen in front: tabs behind it stay in the page, hidden from screen readers. */
  text(text: string | RegExp) {
    const inFront = 'xpath=self::*[not(ancestor::*[@aria-hidden="true"])]';
    return this.page.getByText(text).locator(inFront).filter({ visible: true });
  }

  field(label: string | RegExp) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async tap(name: string | RegExp) {
    await this.button(name).click();
  }

  async choose(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: 'Today' | 'Coach' | 'Progress' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  async sees(text: string | RegExp) {
    await expect(this.text(text).first()).toBeVisible();
  }

  /** Moves the server's clock too. */
  async moveClockTo(instant: string) {
    await this.page.evaluate((ms) => window.phone.clock.moveTo(ms), Date.parse(instant));
  }

  async advanceClock(ms: number) {
    await this.page.evaluate((ms) => window.phone.clock.moveTo(window.phone.clock.now() + ms), ms);
  }

  async travelTo(zone: string) {
    await this.page.evaluate((zone) => window.phone.clock.travelTo(zone), zone);
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.evaluate((isOn) => window.phone.airplaneMode.set(isOn), isOn);
  }

  async setTextScale(scale: number) {
    await this.page.evaluate((scale) => window.phone.textScale.set(scale), scale);
  }

  async openLink(url: string) {
    await this.page.evaluate((url) => window.phone.links.open(url), url);
  }

  /** The values of one kind as they stand in the phone's database, oldest first. */
  stored(kind: string) {
    return this.page.evaluate(async (kind) => {
      const sql = await window.phone.openSql();
      const rows = await sql.execute(
        'SELECT id, fields FROM records WHERE kind = ? AND NOT deleted ORDER BY day, day_order',
        [kind],
      );
      return rows.map(({ id, fields }) => ({
        id,
        ...Object.fromEntries(
          Object.entries(JSON.parse(fields)).map(([name, [value]]) => [name, value]),
        ),
      }));
    }, kind);
  }
}
