import type { ReactNode } from 'react';
import { type Option, Segments } from '#app/ui/choices.tsx';
import { INJECTION_SIDES, INJECTION_SITES } from '#core/records/kinds/injection.ts';
import { capitalised } from '#core/words.ts';
import { BodyDiagram } from './BodyDiagram.tsx';
import { copy } from './copy.ts';
import type { Place } from './describe.ts';

const SITES = INJECTION_SITES.map((site) => ({ value: site, label: capitalised(site) }));
const SIDES: Option<NonNullable<Place['side']> | 'none'>[] = [
  ...INJECTION_SIDES.map((side) => ({ value: side, label: capitalised(side) })),
  { value: 'none', label: copy.form.noSide },
];

interface Props {
  value: Place;
  last: Place | null | undefined;
  error?: string;
  onChange: (place: Place) => void;
}

/** The site and its side, in words and on the diagram. Each follows the other. */
export function PlaceField({ value, last, error, onChange }: Props): ReactNode {
  return (
    <>
      <Segments
        label={copy.form.site}
        options={SITES}
        value={value.site}
        error={error}
        onChange={(site) => onChange({ ...value, site })}
      />
      <BodyDiagram value={value} last={last} onChange={onChange} />
      <Segments
        label={copy.form.side}
        options={SIDES}
        value={value.side ?? 'none'}
        onChange={(side) => onChange({ ...value, side: side === 'none' ? null : side })}
      />
    </>
  );
}
