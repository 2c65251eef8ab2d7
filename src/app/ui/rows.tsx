import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon, IconBadge } from './Icon.tsx';
import { Divider, Fill, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { radius, size, space, type Tone } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface RowProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
}

function RowContent({ label, detail, icon, tone }: RowProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <>
      {icon && !isStacked && <IconBadge glyph={icon} tone={tone} />}
      <Fill>
        <Text variant="button" color={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        )}
      </Fill>
    </>
  );
}

/** A fact, with room at its end for a small control. */
export function InfoRow({ children, ...content }: RowProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...content }: RowProps & { onPress: () => void }): ReactNode {
  const label = [content.label, content.detail].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon glyph={ChevronRight} color="outline" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={content.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.brand : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.card }]}>
          {isOn && <Icon glyph={Check} color="brand" size={space.md} />}
        </View>
      </View>
    </Touchable>
  );
}

/** Rows on one card, with a line between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const { colors, gutter } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.sunken };
  return (
    <Stack gap="xs">
      {title !== undefined && (
        <View style={styles.groupTitle}>
          <Text variant="cardTitle">{title}</Text>
        </View>
      )}
      <View style={[styles.group, surface, { paddingHorizontal: gutter }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.playerControl,
    paddingVertical: space.sm,
  },
  groupTitle: { paddingTop: space.xs },
  group: {
    paddingVertical: space.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  track: { width: size.button, padding: space.xxs, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
  },
});
