import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Photo } from '../../../components/photo';
import { Text } from '../../../components/text';
import { outside } from '../../../core/outside';
import { radius, space, themedStyles, useTheme } from '../../../core/theme';
import { useUploadProgress } from '../outbox/outbox';
import { type AnyMessage, isSent } from '../outbox/outgoing';
import { usePhotoLoad } from '../viewer/use-photo-load';
import type { BubbleContent } from './content';
import { Stamp } from './stamp';

/** A taller or wider photo is cropped to these. The viewer shows all of it. */
const ASPECTS = { tallest: 0.75, widest: 2 };

function UploadProgress({ clientId }: { clientId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const share = useUploadProgress((progress) => progress[clientId]);
  if (share === undefined) return null;

  const percent = Math.round(share * 100);
  return (
    <View role="progressbar" aria-label="Uploading" aria-valuenow={percent} style={styles.progress}>
      <ActivityIndicator color={colors.onFill} />
      <Text variant="label" tone="onFill">{`${percent}%`}</Text>
    </View>
  );
}

interface Props {
  message: AnyMessage;
  content: BubbleContent;
  /** No name or quote stands above it. */
  isFirst: boolean;
  onPress?: () => void;
  onLongPress: () => void;
}

/** It has its size before it loads, so that loading moves nothing. */
export function BubblePhoto(props: Props): ReactNode {
  const { message, content, isFirst, onPress, onLongPress } = props;
  const styles = useStyles();
  const { hasFailed, onError, retry } = usePhotoLoad();
  const url = isSent(message) ? message.photoUrl : null;
  const unsent = isSent(message) ? null : message.photo;
  const aspect = (isSent(message) ? message.photoAspect : unsent?.aspect) ?? 1;
  const aspectRatio = Math.min(Math.max(aspect, ASPECTS.tallest), ASPECTS.widest);
  // Kept after the ack, so that the bubble is not blank while the server's copy loads over it.
  const [localUri] = useState(() => unsent && outside().keptPhotos.uriOf(unsent.name));

  return (
    <Pressable
      role="button"
      aria-label={hasFailed ? 'Load photo again' : 'Open photo'}
      onPress={hasFailed ? retry : onPress}
      onLongPress={onLongPress}
      style={[styles.frame, isFirst && styles.first, !content.text && styles.last]}
    >
      <View style={[styles.picture, { aspectRatio }]}>
        <Icon name={hasFailed ? 'refresh' : 'image-outline'} size={28} tone="muted" />
        {localUri && <Image source={localUri} style={StyleSheet.absoluteFill} />}
        {url && !hasFailed && <Photo url={url} onError={onError} style={StyleSheet.absoluteFill} />}
        {unsent && <UploadProgress clientId={message.clientId} />}
      </View>
      {!content.text && (
        <View style={styles.stamp}>
          <Stamp content={content} tone="onFill" />
        </View>
      )}
    </Pressable>
  );
}

const SHADE = '#000000A0';

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    marginHorizontal: -10,
    marginVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  first: { marginTop: -5 },
  last: { marginBottom: -5 },
  picture: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  progress: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: SHADE,
  },
  stamp: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: SHADE,
  },
}));
