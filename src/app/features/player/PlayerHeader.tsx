import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Voice } from '#app/state/workout/useVoice.ts';
import { IconButton } from '#app/ui/Button.tsx';
import { Fill, Row } from '#app/ui/layout.tsx';
import { ProgressBar } from '#app/ui/ProgressBar.tsx';
import { Text } from '#app/ui/Text.tsx';
import { useGutter, useTheme } from '#app/ui/theme.tsx';
import { space } from '#app/ui/tokens.ts';
import { copy } from './copy.ts';

interface Props {
  part: string;
  progress: number;
  voice: Voice;
  onQuit: () => void;
}

export function PlayerHeader({ part, progress, voice, onQuit }: Props): ReactNode {
  const { isStacked } = useTheme();
  const gutter = useGutter();
  const { quit, mute, unmute } = copy.controls;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Row gap="none">
          <IconButton label={quit} icon={X} onPress={onQuit} />
          <Fill>
            <Text variant={isStacked ? 'caption' : 'cardTitle'} align="center">
              {part}
            </Text>
          </Fill>
          <IconButton
            label={voice.isMuted ? unmute : mute}
            icon={voice.isMuted ? VolumeX : Volume2}
            onPress={voice.toggle}
          />
        </Row>
      </View>
      <View style={gutter}>
        <ProgressBar label={copy.progress} share={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  bar: { padding: space.xxs },
});
