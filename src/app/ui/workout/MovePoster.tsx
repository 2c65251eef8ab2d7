import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { posters } from '#assets/posters/index.ts';
import { radius, VIDEO_BACKDROP } from '../tokens.ts';

export const THUMBNAIL_SIZE = 64;

interface Props {
  exerciseId: string;
  /** With no size it is as wide as its parent. */
  size?: number;
}

/** A still of the move's clip, bundled with the app. The move's name always stands beside it. */
export function MovePoster({ exerciseId, size }: Props): ReactNode {
  const source = posters[exerciseId];
  return (
    <View aria-hidden style={[styles.frame, { width: size ?? '100%' }]}>
      {source !== undefined && <Image source={source} style={styles.image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderRadius: radius.field,
    backgroundColor: VIDEO_BACKDROP,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
