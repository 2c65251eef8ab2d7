// A depth-buffered triangle filler. Without a GPU it is many times cheaper than WebGL in a browser.

/** X and Y run from 0 to 1 across the picture, and the colour's channels from 0 to 255. */
export interface ScreenVertex {
  x: number;
  y: number;
  /** One over the distance from the camera, which varies linearly across the screen. */
  nearness: number;
  red: number;
  green: number;
  blue: number;
}

export interface Canvas {
  clear(hex: number): void;
  /** Triangles that face away from the camera are skipped. */
  fill(a: ScreenVertex, b: ScreenVertex, c: ScreenVertex): void;
  /** Three bytes a pixel, row by row. The next call overwrites them. */
  toRgb(): Buffer;
}

/** Samples along each side of a pixel. */
const SUPERSAMPLING = 3;
const SAMPLES_PER_PIXEL = SUPERSAMPLING * SUPERSAMPLING;
const RED_AND_BLUE = 0xff00ff;
const GREEN = 0x00ff00;

/** Where an edge that runs down the screen crosses a row, or `otherwise` if it runs up. */
function crossing(top: ScreenVertex, bottom: ScreenVertex, y: number, otherwise: number): number {
  if (bottom.y <= top.y) return otherwise;
  return top.x + ((y - top.y) * (bottom.x - top.x)) / (bottom.y - top.y);
}

function average(samples: Int32Array, pixels: number, rgb: Buffer): Buffer {
  const side = pixels * SUPERSAMPLING;
  for (let top = 0, out = 0; top < side; top += SUPERSAMPLING) {
    for (let left = 0; left < side; left += SUPERSAMPLING) {
      // Red and blue lie far enough apart to be summed in one integer.
      let redAndBlue = 0;
      let green = 0;
      for (let row = top; row < top + SUPERSAMPLING; row++) {
        for (let column = left; column < left + SUPERSAMPLING; column++) {
          const sample = samples[row * side + column] ?? 0;
          redAndBlue += sample & RED_AND_BLUE;
          green += sample & GREEN;
        }
      }
      rgb[out++] = (redAndBlue >> 16) / SAMPLES_PER_PIXEL + 0.5;
      rgb[out++] = (green >> 8) / SAMPLES_PER_PIXEL + 0.5;
      rgb[out++] = (redAndBlue & 0xffff) / SAMPLES_PER_PIXEL + 0.5;
    }
  }
  return rgb;
}

export function frameBytes(pixels: number): number {
  return pixels * pixels * 3;
}

export function createCanvas(pixels: number): Canvas {
  const side = pixels * SUPERSAMPLING;
  const colors = new Int32Array(side * side);
  const nearest = new Float32Array(side * side);
  const rgb = Buffer.alloc(frameBytes(pixels));
  const sampleFrom = (position: number) =>
    Math.min(side, Math.max(0, Math.ceil(position * side - 0.5))) | 0;

  function fill(a: ScreenVertex, b: ScreenVertex, c: ScreenVertex): void {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    if (area >= 0) return;
    const stepB = (c.y - a.y) / area / side;
    const stepC = (a.y - b.y) / area / side;
    const lastRow = sampleFrom(Math.max(a.y, b.y, c.y));

    for (let row = sampleFrom(Math.min(a.y, b.y, c.y)); row < lastRow; row++) {
      const y = (row + 0.5) / side;
      const first = sampleFrom(
        Math.max(crossing(a, b, y, 0), crossing(b, c, y, 0), crossing(c, a, y, 0)),
      );
      const last = sampleFrom(
        Math.min(crossing(b, a, y, 1), crossing(c, b, y, 1), crossing(a, c, y, 1)),
      );
      const x = (first + 0.5) / side;
      let shareB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      let shareC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;

      for (let i = row * side + first; i < row * side + last; i++) {
        const shareA = 1 - shareB - shareC;
        const nearness = a.nearness * shareA + b.nearness * shareB + c.nearness * shareC;
        if (nearness > (nearest[i] ?? 0)) {
          const red = a.red * shareA + b.red * shareB + c.red * shareC + 0.5;
          const green = a.green * shareA + b.green * shareB + c.green * shareC + 0.5;
          const blue = a.blue * shareA + b.blue * shareB + c.blue * shareC + 0.5;
          nearest[i] = nearness;
          colors[i] = (red << 16) | (green << 8) | blue;
        }
        shareB += stepB;
        shareC += stepC;
      }
    }
  }

  function clear(hex: number): void {
    colors.fill(hex);
    nearest.fill(0);
  }

  return { clear, fill, toRgb: () => average(colors, pixels, rgb) };
}
