import { saveProfile } from '#app/data/profile.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { starterWorkout } from '#core/plan/starter.ts';
import { PLAN_STATUSES } from '#core/records/kinds/plan.ts';
import { addDays } from '#core/time/day.ts';
import { ALL_DAYS, weightOf } from '#test/support/testPhone.ts';

const MOMENT = { date: '2026-06-01', createdAt: '2026-06-01T09:00:00.000Z' };
const PLAN = {
  ...MOMENT,
  source: 'chat',
  status: 'proposed',
  workout: starterWorkout(DEFAULT_PREFERENCES),
  wishes: {},
  reason: '',
  completion: null,
};

/** What a member does on a phone. No value is used twice, so the ledger can tell whose edit stands. */
export function memberEdits({ dice, ledger }) {
  let count = 0;
  const newKg = () => 40 + ++count / 100;
  const newDate = () => addDays(MOMENT.date, -++count);
  const anyOf = async (phone, kind) => dice.pick(await phone.records.between(kind, ALL_DAYS));

  async function add(phone, kind, values) {
    ledger.saved({ kind, id: await phone.records.add(kind, values) }, values);
  }

  async function change(phone, kind, changesTo) {
    const seen = await anyOf(phone, kind);
    const values = seen && changesTo(seen);
    if (!values) return;
    await phone.records.put(kind, seen.id, values);
    ledger.saved({ kind, id: seen.id }, values, seen);
  }

  function laterStatus({ status }) {
    const later = dice.pick(PLAN_STATUSES.slice(PLAN_STATUSES.indexOf(status) + 1));
    return later && { status: later };
  }

  const edits = {
    addWeight: (phone) => add(phone, 'weight', weightOf(newKg())),
    addGlass: (phone) => add(phone, 'waterGlass', MOMENT),
    addPlan: (phone) => add(phone, 'plan', PLAN),
    editWeight: (phone) =>
      change(phone, 'weight', () => dice.pick([{ kg: newKg() }, { date: newDate() }])),
    advancePlan: (phone) => change(phone, 'plan', laterStatus),
    editProfile: (phone) =>
      saveProfile(phone.records, { goalWeightKg: dice.pick([newKg(), null]) }),
    async remove(phone) {
      const kind = dice.pick(['weight', 'waterGlass']);
      const entry = await anyOf(phone, kind);
      if (!entry) return;
      await phone.records.remove(kind, entry.id);
      ledger.deleted({ kind, id: entry.id });
    },
  };

  const odds = {
    addWeight: 2,
    addGlass: 2,
    addPlan: 1,
    editWeight: 6,
    advancePlan: 2,
    editProfile: 2,
    remove: 2,
  };
  return (phone) => edits[dice.weighted(odds)](phone);
}
