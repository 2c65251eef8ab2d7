import { Box3, PerspectiveCamera, Vector3 } from 'three';
import { degToRad, toward } from '../geometry/space.ts';
import { LOOK } from './look.ts';

const FITTING_PASSES = 8;
const FIRST_DISTANCE = 5;

/** Half the picture's width, one metre from the camera. */
export const HALF_VIEW = Math.tan(degToRad(LOOK.lens.degrees / 2));

/** A fixed long lens, moved until the points are centred and fill the picture. */
export function fitCamera(points: Vector3[], yaw: number, pitch: number): PerspectiveCamera {
  const camera = new PerspectiveCamera(LOOK.lens.degrees);
  const target = new Box3().setFromPoints(points).getCenter(new Vector3());
  let distance = FIRST_DISTANCE;

  for (let pass = 0; pass < FITTING_PASSES; pass++) {
    camera.position.copy(target).addScaledVector(toward(yaw, pitch), distance);
    camera.lookAt(target);
    camera.updateMatrixWorld();
    const seen = new Box3().setFromPoints(points.map((point) => point.clone().project(camera)));
    const offCentre = seen.getCenter(new Vector3()).setZ(0);
    const size = seen.getSize(new Vector3());
    target.add(offCentre.multiplyScalar(distance * HALF_VIEW).applyQuaternion(camera.quaternion));
    distance *= Math.max(size.x, size.y) / 2 / LOOK.lens.fill;
  }
  return camera;
}
