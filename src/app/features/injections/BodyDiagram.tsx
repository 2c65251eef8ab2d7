import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Row } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, size, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import { checksPath, dotsPath } from '#core/charts/paths.ts';
import { BodyFigure, covers, FIGURE, SPOTS } from './BodyFigure.tsx';
import { copy } from './copy.ts';
import { describePlace, type Place } from './describe.ts';

const SPOT_RADIUS = 11;
const CHOSEN_RADIUS = 14;
const LAST_RADIUS = 18;

interface Props {
  value: Place;
  last: Place | null | undefined;
  onChange: (place: Place) => void;
}

/** One tap chooses both the site and its side. A dashed ring marks the last one logged. */
export function BodyDiagram({ value, last, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const chosen = SPOTS.filter((spot) => covers(value, spot));
  const lastUsed = SPOTS.filter((spot) => covers(last, spot));

  return (
    <View style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.sunken }]}>
      <View aria-hidden style={styles.sides}>
        <Text variant="caption" color="inkSoft">
          {copy.diagram.left}
        </Text>
        <Text variant="caption" color="inkSoft">
          {copy.diagram.right}
        </Text>
      </View>
      <View role="radiogroup" aria-label={copy.diagram.label}>
        <BodyFigure>
          <Path
            d={dotsPath(lastUsed, LAST_RADIUS)}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2}
            strokeDasharray="4.5 3.58"
          />
          <Path
            d={dotsPath(SPOTS, SPOT_RADIUS)}
            fill={colors.card}
            stroke={colors.injection}
            strokeWidth={2}
          />
          <Path d={dotsPath(chosen, CHOSEN_RADIUS)} fill={colors.injection} />
          {value.side && (
            <Path
              d={checksPath(chosen, space.sm)}
              fill="none"
              stroke={colors.card}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </BodyFigure>
        {SPOTS.map(({ x, y, ...place }) => {
          const name = describePlace(place);
          return (
            <Touchable
              key={name}
              role="radio"
              label={covers(last, place) ? copy.diagram.spokenLast(name) : name}
              aria-checked={value.site === place.site && value.side === place.side}
              onPress={() => onChange(place)}
              style={[styles.spot, { transform: [{ translateX: x }, { translateY: y }] }]}
            />
          );
        })}
      </View>
      {lastUsed.length > 0 && (
        <Row gap="xs">
          <View style={[styles.lastKey, { borderColor: colors.ink }]} />
          <Text variant="caption" color="inkSoft">
            {copy.diagram.last}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  sides: {
    position: 'absolute',
    top: space.sm,
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  spot: {
    position: 'absolute',
    top: -size.target / 2,
    left: (FIGURE.width - size.target) / 2,
    borderRadius: radius.pill,
  },
  lastKey: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
