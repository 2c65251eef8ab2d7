/** Lets a preview stand-in run outside a browser, where there is no `localStorage`. */
export function memorySetting(_name, initial) {
  let value = initial;
  return {
    get: () => value,
    set(next) {
      value = next;
    },
  };
}
