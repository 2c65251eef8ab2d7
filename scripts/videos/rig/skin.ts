import { Matrix4, Quaternion, Vector3, Vector4 } from 'three';
import { ramp } from '../geometry/space.ts';
import { mapSurface, type Surface, type Vertex } from '../geometry/surface.ts';
import {
  BIND,
  type Bone,
  BONES,
  bySide,
  carried,
  mapBones,
  onSide,
  type Side,
  SIDES,
  type Skeleton,
} from './skeleton.ts';

export interface Influence {
  side: Side;
  bone: Bone;
  weight: number;
}

export interface BoundVertex extends Vertex {
  /** The strongest comes first. */
  influences: Influence[];
}

export interface Skin {
  /** `pose` moves this surface's vertices in place. */
  surface: Surface<BoundVertex>;
  pose(skeleton: Skeleton): void;
}

/** One bone's movement from the bind pose, as a matrix and as a dual quaternion. */
interface Motion {
  matrix: Matrix4;
  real: Vector4;
  dual: Vector4;
}

interface SkinVertex extends BoundVertex {
  bind: Vertex;
  pulls: { motion: Motion; weight: number }[];
  linearShare: number;
}

// Reused for every vertex of every frame.
const real = new Vector4();
const dual = new Vector4();
const linear = new Vector3();
const moved = new Vector3();
const turn = new Quaternion();
const shift = new Quaternion();

function moveVertex({ bind, pulls, linearShare, position, normal }: SkinVertex): void {
  real.setScalar(0);
  dual.setScalar(0);
  linear.setScalar(0);
  for (const { motion, weight } of pulls) {
    const signed = motion.real.dot(real) < 0 ? -weight : weight;
    real.addScaledVector(motion.real, signed);
    dual.addScaledVector(motion.dual, signed);
    linear.addScaledVector(moved.copy(bind.position).applyMatrix4(motion.matrix), weight);
  }
  dual.divideScalar(real.length());
  real.normalize();
  turn.set(real.x, real.y, real.z, real.w);
  normal.copy(bind.normal).applyQuaternion(turn);
  position.copy(bind.position).applyQuaternion(turn);
  shift.set(dual.x, dual.y, dual.z, dual.w).multiply(turn.conjugate());
  position.add(moved.set(shift.x, shift.y, shift.z)).lerp(linear, linearShare);
}

/** Skins on the CPU, so that the checks measure the same body that is drawn. */
export function createSkin(bound: Surface<BoundVertex>): Skin {
  const motions = bySide(() =>
    mapBones(BIND, (): Motion => ({
      matrix: new Matrix4(),
      real: new Vector4(),
      dual: new Vector4(),
    })),
  );
  const surface = mapSurface(bound, (bind): SkinVertex => ({
    position: new Vector3(),
    normal: new Vector3(),
    color: bind.color,
    influences: bind.influences,
    bind,
    pulls: bind.influences.map(({ side, bone, weight }) => ({
      motion: motions[side][bone],
      weight,
    })),
    // Linear blending pinches shoulders and dual quaternions inflate hips, so the mix changes
    // with height.
    linearShare: 0.5 - 0.25 * ramp(1.05, 1.25, bind.position.y),
  }));

  function pose(skeleton: Skeleton): void {
    for (const side of SIDES) {
      for (const bone of BONES) {
        const joint = skeleton[side][bone];
        const { x, y, z } = carried(joint, onSide(side, BIND[bone]).negate());
        const motion = motions[side][bone];
        motion.matrix.makeRotationFromQuaternion(joint.rotation).setPosition(x, y, z);
        motion.real.copy(joint.rotation);
        motion.dual.copy(new Quaternion(x, y, z, 0).multiply(joint.rotation));
      }
    }
    surface.vertices.forEach(moveVertex);
  }

  return { surface, pose };
}
