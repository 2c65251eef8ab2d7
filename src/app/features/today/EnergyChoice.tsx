import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, size, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import { ENERGIES, type Energy } from '#core/plan/wishes.ts';
import { copy } from './copy.ts';

const DISC_SIZE = 40;

interface Props {
  value: Energy | null;
  onChange: (energy: Energy) => void;
}

/** Five words, each with a disc that fills with the energy it stands for. */
export function EnergyChoice({ value, onChange }: Props): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <View role="radiogroup" aria-label={copy.energy} style={!isStacked && styles.sideBySide}>
      {ENERGIES.map((energy) => {
        const isSelected = energy === value;
        const ink = isSelected ? colors.onBrand : colors.brand;
        const ground = isSelected ? colors.brand : colors.brandTint;
        return (
          <Touchable
            key={energy}
            role="radio"
            label={copy.energies[energy]}
            aria-checked={isSelected}
            onPress={() => onChange(energy)}
            style={[
              styles.choice,
              isStacked ? styles.wide : styles.upright,
              isSelected && { backgroundColor: colors.brand },
            ]}
          >
            <View style={[styles.disc, { borderColor: ink, backgroundColor: ground }]}>
              <View style={{ flex: ENERGIES.length - energy }} />
              <View style={{ flex: energy, backgroundColor: ink }} />
            </View>
            <Text variant="caption" color={isSelected ? 'onBrand' : 'ink'}>
              {copy.energies[energy]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  choice: { alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.field },
  upright: { flexGrow: 1, gap: space.xxs, minWidth: size.button },
  wide: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    overflow: 'hidden',
  },
});
