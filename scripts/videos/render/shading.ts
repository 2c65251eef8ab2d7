import { Color } from 'three';
import { ramp, toward } from '../geometry/space.ts';
import type { Vertex } from '../geometry/surface.ts';
import type { Ball } from '../props/model.ts';
import { LOOK } from './look.ts';

/** Writes a vertex's colour, in linear light, into `out`. */
export type Shader = (vertex: Vertex, out: Color) => void;

const REFLECTANCE_AT_FULL_SHINE = 0.08;

/** Further than this from a highlight's centre, it is too faint to change a pixel. */
const HIGHLIGHT_EDGE = 0.6;

const radiance = (color: string, power: number) => new Color(color).multiplyScalar(power / Math.PI);

/**
 * Blinn-Phong under the studio's lamps. The lens is long, so one view direction serves every
 * vertex.
 */
export function underLamps(yaw: number, pitch: number, shine: number): Shader {
  const sky = radiance(LOOK.ambient.sky, LOOK.ambient.power);
  const ground = radiance(LOOK.ambient.ground, LOOK.ambient.power);
  const view = toward(yaw, pitch);
  const reflectance = shine * REFLECTANCE_AT_FULL_SHINE;
  const lamps = LOOK.lamps.map(({ color, power, azimuth, elevation }) => {
    const direction = toward(yaw + azimuth, elevation);
    const halfway = direction.clone().add(view).normalize();
    const fresnel = reflectance + (1 - reflectance) * (1 - view.dot(halfway)) ** 5;
    return {
      light: radiance(color, power),
      direction,
      halfway,
      gloss: (fresnel * (LOOK.shininess + 2)) / 8,
    };
  });

  return ({ normal, color }, out) => {
    out.lerpColors(ground, sky, (normal.y + 1) / 2).multiply(color);
    for (const { light, direction, halfway, gloss } of lamps) {
      const facing = normal.dot(direction);
      if (facing <= 0) continue;
      const mirroring = normal.dot(halfway);
      const highlight = mirroring > HIGHLIGHT_EDGE ? gloss * mirroring ** LOOK.shininess : 0;
      out.r += facing * light.r * (color.r + highlight);
      out.g += facing * light.g * (color.g + highlight);
      out.b += facing * light.b * (color.b + highlight);
    }
  };
}

/** Leaves a surface its own colour, darkened by how much of its sky the balls cover. */
export function inShadowOf(balls: Ball[]): Shader {
  const { depth, fadeFrom, fadeTo } = LOOK.shadow;

  return ({ position, normal, color }, out) => {
    let cover = 0;
    for (const { centre, radius } of balls) {
      const x = centre.x - position.x;
      const y = centre.y - position.y;
      const z = centre.z - position.z;
      const height = x * normal.x + y * normal.y + z * normal.z;
      if (height <= 0) continue;
      const distanceSquared = x * x + y * y + z * z;
      cover +=
        (height * radius * radius) /
        (Math.sqrt(distanceSquared) * Math.max(distanceSquared, radius * radius));
    }
    const shade =
      depth *
      (1 - Math.exp(-1.1 * cover)) *
      ramp(fadeTo, fadeFrom, Math.hypot(position.x, position.z));
    // A little less red is taken away, which keeps the shadow warm.
    out.setRGB(color.r * (1 - shade * 0.96), color.g * (1 - shade), color.b * (1 - shade));
  };
}
