import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { posters } from '#assets/posters/index.ts';
import { radius, space, VIDEO_BACKDROP } from '../tokens.ts';

const ARCH_HEIGHT = 132;
const ARCH_RADIUS = 56;

/** Stills of the coach in a row of arches. Their sides are cropped, so choose upright moves. */
export function PosterArches({ exerciseIds }: { exerciseIds: readonly string[] }): ReactNode {
  return (
    <View aria-hidden style={styles.arches}>
      {exerciseIds.map((id) => (
        <View key={id} style={styles.arch}>
          <Image source={posters[id]} style={styles.still} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arches: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.sm,
  },
  arch: {
    flex: 1,
    maxWidth: 2 * ARCH_RADIUS,
    height: ARCH_HEIGHT,
    paddingTop: space.xxs,
    borderRadius: radius.field,
    borderTopLeftRadius: ARCH_RADIUS,
    borderTopRightRadius: ARCH_RADIUS,
    backgroundColor: VIDEO_BACKDROP,
    overflow: 'hidden',
  },
  still: { width: '100%', height: '100%' },
});
