import type { Pose } from '../rig/pose.ts';
import type { Skeleton } from '../rig/skeleton.ts';

export interface Frame {
  seconds: number;
  pose: Pose;
  skeleton: Skeleton;
}

/** The most that each measure may reach. These are engineering choices, not clinical ones. */
const LIMITS = {
  reach: { most: 0.002, unit: 'm' },
  slide: { most: 0.002, unit: 'm' },
  hover: { most: 0.005, unit: 'm' },
  firmSink: { most: 0.005, unit: 'm' },
  softSink: { most: 0.03, unit: 'm' },
  throughBody: { most: 0.015, unit: 'm' },
  balance: { most: 0.01, unit: 'm' },
  kneeCave: { most: 0.01, unit: 'm' },
  speed: { most: 2.5, unit: 'm/s' },
  acceleration: { most: 15, unit: 'm/s²' },
  jointRange: { most: 0, unit: 'degrees' },
  cue: { most: 0, unit: 'degrees' },
};

export interface Reading {
  check: keyof typeof LIMITS;
  value: number;
  subject: string;
  seconds: number;
}

/** The worst reading of each check, where it is past the limit or not a number. */
export function faultsAmong(readings: Iterable<Reading>): Reading[] {
  const worst = new Map<Reading['check'], Reading>();
  for (const reading of readings) {
    const toBeat = worst.get(reading.check)?.value ?? LIMITS[reading.check].most;
    if (reading.value > toBeat || Number.isNaN(reading.value)) worst.set(reading.check, reading);
  }
  return [...worst.values()];
}

export function describeFault({ check, value, subject, seconds }: Reading): string {
  return `${check}: ${subject}, ${value.toPrecision(2)} ${LIMITS[check].unit} at ${seconds.toFixed(2)} s`;
}
