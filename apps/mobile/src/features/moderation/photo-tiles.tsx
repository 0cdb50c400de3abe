import type { PhotoSize } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photo';
import { Tappable } from '../../components/tappable';
import { goTo } from '../../core/routing/navigate';
import { radius, space, themedStyles } from '../../core/theme';

const THUMBNAIL_SIDE = 84;

interface TileProps {
  url: string;
  label: string;
  width: DimensionValue;
  size?: PhotoSize;
}

/** A square of a photo, which opens the whole of it. */
export function PhotoTile({ url, label, width, size }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.tile, { width }]}
      onPress={() => goTo('PhotoViewer', { url })}
    >
      <Photo url={url} size={size} style={StyleSheet.absoluteFill} />
    </Tappable>
  );
}

export function PhotoTiles({ urls, label }: { urls: string[]; label: string }): ReactNode {
  const styles = useStyles();
  if (urls.length === 0) return null;

  return (
    <View style={styles.tiles}>
      {urls.map((url, index) => (
        <PhotoTile
          key={url}
          url={url}
          label={`${label} ${index + 1}`}
          width={THUMBNAIL_SIDE}
          size="thumbnail"
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.outline,
  },
}));
