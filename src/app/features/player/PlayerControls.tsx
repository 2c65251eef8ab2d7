import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '#app/ui/Button.tsx';
import { type Glyph, Icon } from '#app/ui/Icon.tsx';
import { Fill, Row, Stack } from '#app/ui/layout.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useTheme } from '#app/ui/theme.tsx';
import { radius, size, space } from '#app/ui/tokens.ts';
import { Touchable } from '#app/ui/Touchable.tsx';
import { back, pause, restLonger, skip } from '#core/session/playback.ts';
import type { Scene } from '#core/session/scene.ts';
import { copy } from './copy.ts';
import type { Change } from './usePlayback.ts';

const words = copy.controls;

interface Control {
  label: string;
  icon: Glyph;
  onPress: () => void;
  isDisabled?: boolean;
}

function MinorControl({ label, icon, onPress, isDisabled }: Control): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.minor}>
      <Icon glyph={icon} color="inkSoft" size={space.lg} />
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
    </Touchable>
  );
}

function RoundControl({ label, icon, onPress, isMain }: Control & { isMain?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.round, { backgroundColor: isMain ? colors.brand : colors.brandTint }]}
    >
      <Icon glyph={icon} color={isMain ? 'onBrand' : 'brand'} size={space.xxl} />
    </Touchable>
  );
}

interface Props {
  scene: Scene;
  /** One row of symbols in place of two rows of words, which leaves room for the video. */
  isCompact: boolean;
  apply: (change: Change) => void;
  onResume: () => void;
  onSwap: () => void;
}

export function PlayerControls({ scene, isCompact, apply, onResume, onSwap }: Props): ReactNode {
  const controls = {
    toggle: scene.isPaused
      ? { label: words.resume, icon: Play, onPress: onResume }
      : { label: words.pause, icon: Pause, onPress: () => apply(pause) },
    skip: { label: words.skip, icon: SkipForward, onPress: () => apply(skip) },
    back: { label: words.back, icon: SkipBack, onPress: () => apply(back) },
    swap: { label: words.swap, icon: ArrowLeftRight, onPress: onSwap },
    rest: {
      label: words.moreRest,
      icon: ClockPlus,
      onPress: () => apply(restLonger),
      isDisabled: scene.segment.kind === 'work',
    },
  };

  if (isCompact) {
    return (
      <Row gap="none" justify="space-between">
        <IconButton {...controls.swap} />
        <IconButton {...controls.back} />
        <RoundControl {...controls.toggle} isMain />
        <RoundControl {...controls.skip} />
        <IconButton {...controls.rest} />
      </Row>
    );
  }
  return (
    <Stack gap="xxs">
      <Row>
        <Fill>
          <Button {...controls.toggle} isLarge />
        </Fill>
        <Fill>
          <Button {...controls.skip} variant="tinted" isLarge />
        </Fill>
      </Row>
      <Row gap="none" justify="space-around" wraps>
        <MinorControl {...controls.back} />
        <MinorControl {...controls.swap} />
        <MinorControl {...controls.rest} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  minor: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.playerControl,
    height: size.playerControl,
    borderRadius: radius.pill,
  },
});
