import { IANAZone } from 'luxon';

/** The system's zone, by a name that Hermes accepts. With any other, no date can be worked out. */
export function engineZone(systemZone: () => string): () => string {
  const accepted = new Map<string, string>();

  return () => {
    const name = systemZone();
    const zone = accepted.get(name) ?? acceptedNameFor(name);
    accepted.set(name, zone);
    return zone;
  };
}

function acceptedNameFor(name: string): string {
  // Asked first: on iOS this adds the phone's zone to a list that lacks some, such as US/Pacific.
  const { timeZone: enginesOwn } = new Intl.DateTimeFormat().resolvedOptions();
  return IANAZone.isValidZone(name) ? name : enginesOwn;
}
