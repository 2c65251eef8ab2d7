import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { type Addition, countAdded } from '#app/data/transfer/planImport.ts';
import { profileAtom } from '#app/state/profile.ts';
import type { Glyph } from '#app/ui/Icon.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import type { Tone } from '#app/ui/tokens.ts';
import type { Kind } from '#core/records/kinds.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import { formatDayRange } from '#core/time/format.ts';
import { formatAmount } from '#core/units/formatAmount.ts';
import { LENGTH_UNIT_OF } from '#core/units/units.ts';
import { counted } from '#core/words.ts';
import { copy, KIND_NAMES } from './copy.ts';

const LOOKS: Partial<Record<Kind, { icon: Glyph; tone?: Tone }>> = {
  weight: { icon: ChartLine },
  measurement: { icon: Ruler },
  injection: { icon: CalendarCheck, tone: 'injection' },
  plan: { icon: Dumbbell },
  stepDay: { icon: Footprints, tone: 'steps' },
  waterGlass: { icon: Droplet, tone: 'water' },
  chatMessage: { icon: MessageCircle },
};

/** The dates and one amount, by which the member can see that the file was read rightly. */
function describe({ days, newest }: Addition, { units, weightUnit }: Profile): string {
  const lines = [formatDayRange(days)];
  if (newest.kind === 'weight') {
    lines.push(copy.import.latest(formatAmount(newest.value.kg, weightUnit)));
  } else if (newest.kind === 'measurement') {
    const { kind, cm } = newest.value;
    lines.push(copy.import.latest(`${kind} ${formatAmount(cm, LENGTH_UNIT_OF[units])}`));
  }
  return lines.join('\n');
}

export function Additions({ additions }: { additions: readonly Addition[] }): ReactNode {
  const profile = useAtomValue(profileAtom);
  const otherCount = countAdded(additions.filter(({ kind }) => !KIND_NAMES[kind]));

  return (
    <RowGroup title={copy.import.toAdd}>
      {Object.entries(KIND_NAMES).map(([kind, names]) => {
        const addition = additions.find((candidate) => candidate.kind === kind);
        return (
          addition && (
            <InfoRow
              key={kind}
              {...LOOKS[addition.kind]}
              label={counted(addition.changes.length, ...names)}
              detail={describe(addition, profile)}
            />
          )
        );
      })}
      {otherCount > 0 && <InfoRow icon={Ellipsis} label={copy.import.others(otherCount)} />}
    </RowGroup>
  );
}
