import { memorySql } from '#test/support/memorySql.ts';
import { memorySecrets, testPhone } from '#test/support/testPhone.ts';
import type { Dice } from './dice.ts';

export class PowerCut extends Error {}

/** A phone that can die between any two of its steps: a statement, a Keychain write or a request. */
export async function crashablePhone(serverUrl: string, dice: Dice) {
  const sql = memorySql();
  const secrets = memorySecrets();
  let stepsLeft = Infinity;

  const whilePowered =
    (step) =>
    async (...args) => {
      if (stepsLeft-- <= 0) throw new PowerCut();
      return step(...args);
    };

  const phone = await testPhone(serverUrl, {
    sql: { execute: whilePowered(sql.execute) },
    secrets: { ...secrets, set: whilePowered(secrets.set) },
    transport: whilePowered(fetch),
    ids: { uuid: () => dice.hex().slice(0, 12), secret: dice.hex },
  });

  return Object.assign(phone, {
    dieAfter: (steps: number) => (stepsLeft = steps),
    async reboot() {
      stepsLeft = Infinity;
      // SQLite does this itself on opening a file with half a transaction in it.
      await sql.execute('SAVEPOINT so_that_one_is_open');
      await sql.execute('ROLLBACK');
      await phone.restart();
    },
  });
}
