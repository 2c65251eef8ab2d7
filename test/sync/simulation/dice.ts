import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof seededDice>;

export function seededDice(seed: number) {
  let throws = 0;
  const hex = () => createHash('sha256').update(`${seed} ${throws++}`).digest('hex');
  const below = (limit: number) => parseInt(hex().slice(0, 12), 16) % limit;

  return {
    hex,
    below,
    pick: <T>(choices: readonly T[]): T | undefined => choices[below(choices.length || 1)],
    /** A key of `weights`, as likely as its value. */
    weighted(weights: Record<string, number>): string {
      const tickets = Object.entries(weights).flatMap(([name, count]) => Array(count).fill(name));
      return tickets[below(tickets.length)];
    },
  };
}
