import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer } from '#app/ports/Entitlements.ts';
import { Icon } from '#app/ui/Icon.tsx';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import type { ProPlan } from '#core/access/products.ts';
import { copy } from './copy.ts';
import { yearlySaving } from './yearlySaving.ts';

/** A longer price, such as "Rp 1.290.000", does not fit half of a small phone. */
const SHORT_PRICE_LENGTH = 7;

interface CardProps {
  offer: Offer;
  note: string | undefined;
  isChosen: boolean;
  isHalf: boolean;
  onPress: () => void;
}

function OfferCard({ offer, note, isChosen, isHalf, onPress }: CardProps): ReactNode {
  const { colors } = useTheme();
  const name = copy.planNames[offer.plan];
  const surface = isChosen
    ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.sunken };

  return (
    <Touchable
      role="radio"
      label={[name, copy.perPeriod(offer), note].filter(Boolean).join(', ')}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isHalf && styles.half, surface]}
    >
      <Row justify="space-between" gap="xxs">
        <Text variant="button">{name}</Text>
        <Icon glyph={isChosen ? CircleCheck : Circle} color={isChosen ? 'brand' : 'outline'} />
      </Row>
      <Text variant="heading">{offer.price}</Text>
      <Text variant="caption" color="inkSoft">
        {copy.period(offer.plan)}
        {note !== undefined && ', '}
        {note !== undefined && (
          <Text variant="caption" color="brand">
            {note}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

interface Props {
  offers: readonly Offer[];
  chosen: ProPlan;
  onChoose: (plan: ProPlan) => void;
}

export function OfferCards({ offers, chosen, onChoose }: Props): ReactNode {
  const { isStacked } = useTheme();
  const isSideBySide =
    !isStacked && offers.every(({ price }) => price.length <= SHORT_PRICE_LENGTH);
  const saving = yearlySaving(offers);

  return (
    <View
      role="radiogroup"
      aria-label={copy.choosePlan}
      style={[styles.cards, isSideBySide && styles.sideBySide]}
    >
      {offers.map((offer) => (
        <OfferCard
          key={offer.plan}
          offer={offer}
          note={offer.plan === 'yearly' && saving !== null ? copy.saving(saving) : undefined}
          isChosen={offer.plan === chosen}
          isHalf={isSideBySide}
          onPress={() => onChoose(offer.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  card: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  half: { flex: 1 },
});
