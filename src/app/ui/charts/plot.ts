import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFont } from '../theme.tsx';
import { space } from '../tokens.ts';

export const CHART_HEIGHT = 184;

/** SVG text cannot be measured before it is drawn. This is a digit's width in Inter, in ems. */
const CHARACTER_WIDTH = 0.62;

/** The chart's width, and the edges of the area that its marks are drawn in. */
export interface Plot {
  width: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Leaves room on the left for the widest of `valueLabels`, and below for the days. */
export function usePlot(valueLabels: readonly string[]): Plot {
  const { fontSize, lineHeight } = useFont('small');
  const [width, setWidth] = useState(0);
  const longest = Math.max(...valueLabels.map((label) => label.length));

  return {
    width,
    left: Math.ceil(longest * fontSize * CHARACTER_WIDTH) + space.xs,
    right: width,
    top: space.md,
    bottom: CHART_HEIGHT - lineHeight - space.xs,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is hidden behind another can measure zero, and keeps its drawing.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
