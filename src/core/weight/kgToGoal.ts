/** Zero once the goal is reached or passed, from whichever side the first weight lay. */
export function kgToGoal(firstKg: number, latestKg: number, goalKg: number): number {
  return Math.max(0, firstKg >= goalKg ? latestKg - goalKg : goalKg - latestKg);
}
