import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AccountSection } from '#app/features/account/index.ts';
import { ReminderSettings } from '#app/features/injections/index.ts';
import { SubscriptionSection } from '#app/features/paywall/index.ts';
import { WeekSettings } from '#app/features/week/index.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { profileAtom, useSaveProfile } from '#app/state/profile.ts';
import { Card } from '#app/ui/Card.tsx';
import { UnitsField } from '#app/ui/profile/UnitsField.tsx';
import { LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { copy } from './copy.ts';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const profile = useAtomValue(profileAtom);
  const saveProfile = useSaveProfile();

  return (
    <Screen title={copy.title}>
      <RowGroup>
        <LinkRow
          icon={Target}
          label={copy.goals}
          detail={copy.goalsDetail(profile)}
          onPress={() => navigation.navigate('EditGoals')}
        />
        <LinkRow
          icon={Dumbbell}
          label={copy.workouts}
          detail={copy.workoutsDetail(profile)}
          onPress={() => navigation.navigate('EditWorkouts')}
        />
        <LinkRow
          icon={HeartHandshake}
          label={copy.limits}
          detail={copy.limitsDetail(profile.limits)}
          onPress={() => navigation.navigate('EditLimits')}
        />
        <WeekSettings />
        <LinkRow
          icon={EyeOff}
          label={copy.hidden}
          detail={copy.hiddenDetail(profile.hiddenMoves.length)}
          onPress={() => navigation.navigate('HiddenMoves')}
        />
      </RowGroup>
      <Card>
        <UnitsField value={profile.weightUnit} onChange={saveProfile} />
      </Card>
      <ReminderSettings />
      <AccountSection />
      <SubscriptionSection />
      <RowGroup title={copy.data}>
        <LinkRow
          icon={Share}
          label={copy.export}
          detail={copy.exportDetail}
          onPress={() => navigation.navigate('Export')}
        />
        <LinkRow
          icon={Download}
          label={copy.import}
          detail={copy.importDetail}
          onPress={() => navigation.navigate('Import')}
        />
        <LinkRow
          icon={Info}
          label={copy.disclaimer}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <LinkRow
          icon={Trash}
          tone="danger"
          label={copy.delete}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </Screen>
  );
}
