import { PROFILE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { UploadProblem } from '../../components/forms/upload-problem';
import { usePhotoUpload } from '../../components/forms/use-photo-upload';
import { Icon } from '../../components/icon';
import { showMenu } from '../../components/overlays/prompts';
import { Photo } from '../../components/photo';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { radius, space, themedStyles, useTheme } from '../../core/theme';

interface Props {
  /** The first is the main photo. */
  value: string[];
  onChange: (urls: string[]) => void;
}

function PhotoTile({ url, value, onChange }: Props & { url: string }): ReactNode {
  const styles = useStyles();
  const place = value.indexOf(url) + 1;
  const isMain = place === 1;
  const others = value.filter((other) => other !== url);

  return (
    <Tappable
      aria-label={isMain ? 'Main photo' : `Photo ${place}`}
      style={styles.tile}
      onPress={() =>
        showMenu([
          !isMain && {
            icon: 'star',
            title: 'Make main photo',
            run: () => onChange([url, ...others]),
          },
          { icon: 'trash', title: 'Remove photo', danger: true, run: () => onChange(others) },
        ])
      }
    >
      <Photo url={url} size="thumbnail" style={StyleSheet.absoluteFill} />
      <View style={styles.more}>
        <Icon name="ellipsis-horizontal" size={16} />
      </View>
      {isMain && (
        <View style={styles.main}>
          <Text variant="label" tone="onFill">
            Main
          </Text>
        </View>
      )}
    </Tappable>
  );
}

export function PhotoGrid({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const upload = usePhotoUpload('profile', (url) => onChange([...value, url]));
  const freePlaces = PROFILE_LIMITS.photos - value.length;

  return (
    <>
      {/* A menu opened during an upload would act on a list without the new photo. */}
      <View style={[styles.grid, upload.isUploading && styles.untouchable]}>
        {value.map((url) => (
          <PhotoTile key={url} url={url} value={value} onChange={onChange} />
        ))}
        {Array.from({ length: freePlaces }, (_, index) => (
          <Tappable
            key={index}
            aria-label="Add a photo"
            aria-hidden={index > 0}
            style={[styles.tile, styles.free, index === 0 && styles.next]}
            onPress={upload.pick}
          >
            {index === 0 && upload.isUploading ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name="add" size={28} tone={index === 0 ? 'accent' : 'muted'} />
            )}
          </Tappable>
        ))}
      </View>
      <UploadProblem upload={upload} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  untouchable: { pointerEvents: 'none' },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  free: { borderStyle: 'dashed' },
  next: { borderColor: colors.accent, backgroundColor: colors.tint },
  more: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  main: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
