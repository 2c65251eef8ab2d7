export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Gives a queue that runs each piece of work once the one before it has settled. */
export function createQueue(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
