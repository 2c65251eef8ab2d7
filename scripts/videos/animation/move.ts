// How a move is declared.
import type { Equipment } from '../props/equipment.ts';
import type { Furniture } from '../props/furniture.ts';
import type { GirdleAndGrip, Pivot, Trunk, Ways } from '../rig/pose.ts';

export type JointAngle = 'knee' | 'hip' | 'ankle' | 'shoulder' | 'elbow' | 'wrist' | 'neck';
export type Range = readonly [low: number, high: number];

export type HalfChange = Partial<GirdleAndGrip> & { [Way in keyof Ways]?: Partial<Ways[Way]> };

/** A pose, given as its differences from another. */
export interface Change extends Partial<Trunk> {
  both?: HalfChange;
  left?: HalfChange;
  right?: HalfChange;
  /** The coaching cue as joint angles of her left side. The checks hold the pose to it. */
  expect?: Partial<Record<JointAngle, Range>>;
}

export interface Key {
  /** The share of the loop that has passed, from 0 up to but not including 1. */
  phase: number;
  /** Its differences from the move's starting pose. */
  change: Change;
  /** Swaps left and right in the whole pose. */
  isMirrored?: boolean;
}

export interface Stance {
  pivot: Pivot;
  furniture: Furniture[];
  pose: Change;
}

export interface Move {
  stance: Stance;
  /** The starting pose, as its differences from the stance. */
  start?: Change;
  /** In order. The last key flows back into the first. */
  keys: Key[];
  equipment?: Equipment;
  /** Degrees round to her left from straight ahead, and above level. */
  camera: { yaw: number; pitch?: number };
}

/** Moves by their id in the exercise catalog. */
export type Moves = Readonly<Record<string, Move>>;

/** A move at the pace that the catalog gives it. */
export interface Clip extends Move {
  id: string;
  seconds: number;
  /** It shows her left side, and a flipped copy shows her right. */
  isOneSided: boolean;
}
