import { dequal } from 'dequal';
import { expect, test } from 'vitest';
import { MODEL } from '#server/coach/caution/model.ts';
import { fit, readCorpus } from './fit.ts';

test('the committed weights are the ones that the cases and the vocabulary give', () => {
  expect(dequal(fit(readCorpus()), MODEL), 'Stale weights: run `npm run coach:fit`').toBe(true);
});
