import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { zoneAtom } from '#app/state/time.ts';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen, ScreenTitle } from '#app/ui/Screen.tsx';
import { Loading } from '#app/ui/states.tsx';
import { Text } from '#app/ui/Text.tsx';
import type { Access } from '#core/access/access.ts';
import type { ProPlan } from '#core/access/products.ts';
import { copy } from './copy.ts';
import { describeAccess } from './describeAccess.ts';
import { OfferCards } from './OfferCards.tsx';
import { OverdueNotice } from './OverdueNotice.tsx';
import { Pitch } from './Pitch.tsx';
import { SetbackNotice } from './SetbackNotice.tsx';
import { Terms } from './Terms.tsx';
import { useOffers } from './useOffers.ts';
import { useStoreErrands } from './useStoreErrands.ts';

export interface PaywallProps {
  onClose: () => void;
  /** Called when a purchase or a restore made here has turned Pro on. */
  onActive: () => void;
  /** Stands under the plans. */
  children?: ReactNode;
}

export function Plans({
  access,
  onClose,
  onActive,
  children,
}: PaywallProps & { access: Access }): ReactNode {
  const { label } = describeAccess(access, useAtomValue(zoneAtom));
  const { offers, retry } = useOffers();
  const store = useStoreErrands(onActive);
  const [plan, setPlan] = useState<ProPlan>('yearly');

  const offer = offers?.find((candidate) => candidate.plan === plan) ?? offers?.[0];
  const setback = store.setback ?? (access.payment === 'pending' ? 'pending' : null);
  const isOverdue = access.payment === 'overdue';
  const hasNotice = isOverdue || setback !== null;

  return (
    <Screen
      // A new key scrolls to the top, where the notice is.
      key={setback}
      exit="close"
      onExit={onClose}
      topBar={
        <View style={styles.end}>
          <Button
            label={copy.restoreBriefly}
            spokenLabel={copy.restore}
            variant="plain"
            isBusy={store.running === 'restore'}
            onPress={() => store.run('restore')}
          />
        </View>
      }
      footer={
        offer && (
          <Button
            label={copy.subscribe(offer)}
            isBusy={store.running === offer.plan}
            onPress={() => store.run(offer.plan)}
          />
        )
      }
    >
      {hasNotice ? <ScreenTitle title={copy.title} subtitle={label} /> : <Pitch standing={label} />}
      {isOverdue && <OverdueNotice />}
      {setback && <SetbackNotice setback={setback} />}
      {offers === undefined && <Loading />}
      {offers?.length === 0 && (
        <Notice {...copy.noPrices}>
          <Button label={copy.tryAgain} variant="outlined" onPress={retry} />
        </Notice>
      )}
      {offers && offer && <OfferCards offers={offers} chosen={offer.plan} onChoose={setPlan} />}
      {offer && <Text>{copy.terms(offer)}</Text>}
      {children}
      <Terms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1, alignItems: 'flex-end' },
});
