import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import { ENERGIES, type Energy } from '#core/plan/wishes.ts';
import { copy } from './copy.ts';

interface Props {
  value: Energy | null;
  onChange: (energy: Energy) => void;
}

/** Five words, each under a disc that fills with the energy it stands for. */
export function EnergyChoice({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={copy.energy} style={styles.choices}>
      {ENERGIES.map((energy) => {
        const isSelected = energy === value;
        const ink = isSelected ? colors.onBrand : colors.brand;
        return (
          <Touchable
            key={energy}
            role="radio"
            label={copy.energies[energy]}
            aria-checked={isSelected}
            onPress={() => onChange(energy)}
            style={[styles.choice, isSelected && { backgroundColor: colors.brand }]}
          >
            <View style={[styles.disc, { borderColor: ink }]}>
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
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  disc: {
    width: space.xxl,
    height: space.xxl,
    borderRadius: radius.pill,
    borderWidth: 2,
    overflow: 'hidden',
  },
});
