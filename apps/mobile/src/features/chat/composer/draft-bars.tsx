import { Image } from 'expo-image';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { Photo } from '../../../components/photo';
import { rowStyles } from '../../../components/row';
import { Text } from '../../../components/text';
import { outside } from '../../../core/outside';
import { useMe } from '../../../core/session/session-state';
import { radius, space } from '../../../core/theme';
import { useMemberColor } from '../member-color';
import type { UnsentPhoto } from '../outbox/outgoing';
import type { Quote } from '../quote';
import { directionOf, excerptOf, UNAVAILABLE } from '../words';
import { changeDraft } from './drafts';

export function ReplyBar(props: { conversationId: string; quote: Quote }): ReactNode {
  const { conversationId, quote } = props;
  const { original } = quote;
  const color = useMemberColor(original?.sender.id);
  const name = original?.sender.id === useMe().id ? 'yourself' : original?.sender.displayName;
  const excerpt = original ? excerptOf(original.text) : UNAVAILABLE;

  return (
    <View aria-live="polite" style={rowStyles.row}>
      <Icon name="arrow-undo" tone="accent" />
      <View style={[rowStyles.words, styles.quoted, { borderColor: color }]}>
        <Text variant="label" numberOfLines={1} style={{ color }}>
          {name ? `Replying to ${name}` : 'Replying'}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1} style={directionOf(excerpt)}>
          {excerpt}
        </Text>
      </View>
      {original?.photoUrl && (
        <Photo url={original.photoUrl} size="thumbnail" style={styles.thumbnail} />
      )}
      <IconButton
        icon="close"
        label="Cancel reply"
        onPress={() => changeDraft(conversationId, { quote: null })}
      />
    </View>
  );
}

export function PhotoBar(props: { conversationId: string; photo: UnsentPhoto }): ReactNode {
  const { conversationId, photo } = props;
  return (
    <View style={rowStyles.row}>
      <Image source={outside().keptPhotos.uriOf(photo.name)} style={styles.photo} />
      <Text variant="label" style={rowStyles.words}>
        Photo ready to send
      </Text>
      <IconButton
        icon="close"
        label="Remove photo"
        onPress={() => changeDraft(conversationId, { photo: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quoted: { paddingLeft: 10, borderLeftWidth: 3 },
  thumbnail: { width: 36, height: 36, borderRadius: space.sm },
  photo: { width: 64, height: 64, borderRadius: radius.sm },
});
