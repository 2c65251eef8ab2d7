export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs each piece of work after the one before it has ended, however that one ended. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
