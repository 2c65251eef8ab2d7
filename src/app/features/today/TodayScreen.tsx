import { useAtomValue } from 'jotai';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { PlanRequestStatus } from '#app/features/chat/index.ts';
import { InjectionCard, isInjectionDayAtom } from '#app/features/injections/index.ts';
import { TrialNotice } from '#app/features/paywall/index.ts';
import { PlanCard } from '#app/features/plan/index.ts';
import { StepsCard } from '#app/features/steps/index.ts';
import { ChairStandPrompt } from '#app/features/strength/index.ts';
import { WaterCard } from '#app/features/water/index.ts';
import { WeekCard } from '#app/features/week/index.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { todayAtom } from '#app/state/time.ts';
import { LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { CATALOG } from '#core/catalog/catalog.ts';
import { formatLongDate } from '#core/time/format.ts';
import { CheckInCard } from './CheckInCard.tsx';
import { copy } from './copy.ts';
import { DayPills } from './DayPills.tsx';

export function TodayScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const isInjectionDay = useAtomValue(isInjectionDayAtom);

  return (
    <Screen title={copy.title} subtitle={formatLongDate(today)}>
      <DayPills />
      <CheckInCard key={today} />
      {isInjectionDay && <InjectionCard />}
      <PlanRequestStatus />
      <PlanCard />

      <TrialNotice />
      <StepsCard />
      {!isInjectionDay && <InjectionCard />}
      <WaterCard />
      <WeekCard />
      <ChairStandPrompt />
      <RowGroup>
        <LinkRow
          icon={PersonStanding}
          label={copy.moves}
          detail={copy.movesDetail(CATALOG.length)}
          onPress={() => navigation.navigate('Moves')}
        />
      </RowGroup>
    </Screen>
  );
}
