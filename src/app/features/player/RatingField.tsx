import Feather from 'lucide-react-native/icons/feather';
import Mountain from 'lucide-react-native/icons/mountain';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '#app/ui/Field.tsx';
import { type Glyph, Icon } from '#app/ui/Icon.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import { RATING_NAMES } from '#app/ui/workout/copy.ts';
import { type Rating, RATINGS } from '#core/records/kinds/feedback.ts';
import { copy } from './copy.ts';

const ICONS: Record<Rating, Glyph> = { easy: Feather, right: ThumbsUp, hard: Mountain };

interface Props {
  value: Rating | undefined;
  error: string | undefined;
  onChange: (rating: Rating) => void;
}

export function RatingField({ value, error, onChange }: Props): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <Field label={copy.feedback.question} error={error}>
      <View
        role="radiogroup"
        aria-label={copy.feedback.question}
        style={[styles.tiles, !isStacked && styles.row]}
      >
        {RATINGS.map((rating) => {
          const isSelected = rating === value;
          const surface = isSelected
            ? { backgroundColor: colors.brand, borderColor: colors.brand }
            : { backgroundColor: colors.card, borderColor: colors.outline };
          return (
            <Touchable
              key={rating}
              role="radio"
              label={RATING_NAMES[rating]}
              aria-checked={isSelected}
              onPress={() => onChange(rating)}
              style={[styles.tile, isStacked ? styles.row : styles.third, surface]}
            >
              <Icon
                glyph={ICONS[rating]}
                color={isSelected ? 'onBrand' : 'brand'}
                size={space.xxl}
              />
              <Text variant="caption" color={isSelected ? 'onBrand' : 'ink'} align="center">
                {RATING_NAMES[rating]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.xs },
  row: { flexDirection: 'row' },
  third: { flex: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
