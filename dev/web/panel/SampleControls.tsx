import type { ReactNode } from 'react';
import { restartWith } from '#dev/scenarios/seed.ts';

const SPANS = { 'Add 12 weeks': 84, 'Add ten years': 3650 };

export function SampleControls(): ReactNode {
  return (
    <section>
      <h2>Sample history</h2>
      {Object.entries(SPANS).map(([label, sampleDays]) => (
        <button key={label} onClick={() => restartWith({ sampleDays, changes: [] })}>
          {label}
        </button>
      ))}
    </section>
  );
}
