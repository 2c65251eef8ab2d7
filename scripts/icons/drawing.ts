/** As much of SVG as an Android vector drawable can also say. */
export interface Drawing {
  /** The side of the square that the paths are drawn in. */
  grid: number;
  shapes: Shape[];
}

export interface Shape {
  path: string;
  color: string;
  /** Makes the shape a round-ended line instead of a filled area. */
  width?: number;
}

export function circle(x: number, y: number, radius: number): string {
  const half = (direction: number) => `a${radius} ${radius} 0 1 0 ${direction * 2 * radius} 0`;
  return `M${x - radius} ${y}${half(1)}${half(-1)}Z`;
}

/** `crop` is cut from each edge. */
export function toSvg({ grid, shapes }: Drawing, size: number, crop = 0): string {
  const side = grid - 2 * crop;
  const paths = shapes.map(({ path, color, width }) =>
    width
      ? `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
      : `<path d="${path}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${crop} ${crop} ${side} ${side}">
  ${paths.join('\n  ')}
</svg>
`;
}

/** `margin` is added at each edge. */
export function toVectorDrawable({ grid, shapes }: Drawing, sizeDp: number, margin = 0): string {
  const side = grid + 2 * margin;
  const paths = shapes.map(({ path, color, width }) =>
    width
      ? `<path android:pathData="${path}" android:strokeColor="${color}" android:strokeWidth="${width}" android:strokeLineCap="round" android:strokeLineJoin="round" />`
      : `<path android:pathData="${path}" android:fillColor="${color}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    ${paths.join('\n    ')}
  </group>
</vector>
`;
}
