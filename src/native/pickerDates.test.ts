import { describe, expect, test } from 'vitest';
import { dayAt } from '#core/time/day.ts';
import { pickerDates } from './pickerDates.ts';

describe.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'Europe/London', 'America/Santiago'])(
  'in %s',
  (zone) => {
    test.each([
      ['date', '2026-03-29'],
      ['date', '2026-09-06'],
      ['time', '00:00'],
      ['time', '01:30'],
      ['time', '23:59'],
    ])('the %s %s comes back unchanged', (mode, value) => {
      const picked = [];
      const picker = pickerDates({ mode, value, onChange: (text) => picked.push(text) }, zone);
      picker.onValueChange(null, picker.value);
      expect(picked).toEqual([value]);
    });

    test('the latest day can be picked, and the next cannot', () => {
      const { maximumDate } = pickerDates(
        { mode: 'date', value: '2026-06-01', max: '2026-06-01' },
        zone,
      );
      expect([dayAt(+maximumDate, zone), dayAt(+maximumDate + 1, zone)]).toEqual([
        '2026-06-01',
        '2026-06-02',
      ]);
    });
  },
);
