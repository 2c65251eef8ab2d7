import type { ReactNode } from 'react';
import type { ChartSpan } from '#core/charts/span.ts';
import { Segments } from '../choices.tsx';
import { copy } from './copy.ts';

interface Props<Span extends ChartSpan> {
  label: string;
  spans: readonly Span[];
  value: Span;
  onChange: (span: Span) => void;
}

export function SpanPicker<Span extends ChartSpan>({ spans, ...choice }: Props<Span>): ReactNode {
  const options = spans.map((span) => ({ value: span, label: copy.span(span) }));
  return <Segments {...choice} isLabelHidden options={options} />;
}
