import { Color, PlaneGeometry, type Vector3 } from 'three';
import { animate } from '../animation/animate.ts';
import type { Move } from '../animation/move.ts';
import type { Figure } from '../figure/buildFigure.ts';
import { paintGeometry, type Surface } from '../geometry/surface.ts';
import { rodsOf, rodSurface } from '../props/equipment.ts';
import { sceneryOf } from '../props/furniture.ts';
import { MAT_THICKNESS } from '../props/mat.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { solve } from '../rig/solve.ts';
import { bodyShadow } from './bodyShadow.ts';
import { fitCamera } from './camera.ts';
import type { Canvas } from './canvas.ts';
import { LOOK } from './look.ts';
import { paint } from './painter.ts';
import { inShadowOf, underLamps } from './shading.ts';

const FLOOR_CELLS = 84;
const OUTLINE_STRIDE = 20;

/**
 * The floor has the backdrop's colour, so only its shadow shows. Its grid is finest in the middle.
 */
function floorUnder({ stance }: Move): Surface {
  const height = stance.furniture.some(({ kind }) => kind === 'mat') ? -MAT_THICKNESS : 0;
  const spread = (u: number) => 0.7 * u + 1.3 * u ** 5;
  const grid = new PlaneGeometry(2, 2, FLOOR_CELLS, FLOOR_CELLS).rotateX(-Math.PI / 2);
  const floor = paintGeometry(grid, LOOK.backdrop);
  for (const { position } of floor.vertices) {
    position.set(spread(position.x), height, spread(position.z));
  }
  return floor;
}

/** A scatter of the points that her body and her equipment reach during the loop. */
function outlineOf(figure: Figure, move: Move): Vector3[] {
  const poseAt = animate(move);
  const distinct = move.keys.filter(
    (key, i) =>
      i ===
      move.keys.findIndex(
        ({ change, isMirrored }) => change === key.change && isMirrored === key.isMirrored,
      ),
  );
  return distinct.flatMap(({ phase }) => {
    const skeleton = solve(poseAt(phase));
    const body = figure.flatMap(({ skin }) => {
      skin.pose(skeleton);
      return skin.surface.vertices
        .filter((_, i) => i % OUTLINE_STRIDE === 0)
        .map(({ position }) => position.clone());
    });
    return [...body, ...rodsOf(move.equipment, skeleton).flatMap(({ from, to }) => [from, to])];
  });
}

/** Sets the room and the camera for a move, and returns what draws one frame of it. */
export function stage(canvas: Canvas, figure: Figure, move: Move): (skeleton: Skeleton) => Buffer {
  const { yaw, pitch = LOOK.lens.pitch } = move.camera;
  const scenery = move.stance.furniture.map(sceneryOf);
  const camera = fitCamera(
    [...outlineOf(figure, move), ...scenery.flatMap(({ framed }) => framed)],
    yaw,
    pitch,
  );
  const furniture = scenery.flatMap(({ lit }) => lit);
  const shadowCatchers = [...scenery.flatMap(({ shaded }) => shaded), floorUnder(move)];
  const fixedShadows = scenery.flatMap(({ shadows }) => shadows);
  const matt = underLamps(yaw, pitch, 0);

  return (skeleton) => {
    canvas.clear(new Color(LOOK.backdrop).getHex());
    for (const { piece, skin } of figure) {
      skin.pose(skeleton);
      paint(canvas, camera, skin.surface, underLamps(yaw, pitch, piece.shine));
    }
    const equipment = rodsOf(move.equipment, skeleton).map(rodSurface);
    for (const surface of [...furniture, ...equipment]) paint(canvas, camera, surface, matt);
    const shadow = inShadowOf([...bodyShadow(skeleton), ...fixedShadows]);
    for (const surface of shadowCatchers) paint(canvas, camera, surface, shadow);
    return canvas.toRgb();
  };
}
