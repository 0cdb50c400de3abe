import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/icon-button';
import { Photo } from '../../../components/photo';
import { EmptyState } from '../../../components/states/empty-state';
import { goBack } from '../../../core/routing/navigate';
import { space, ThemeContext, themes } from '../../../core/theme';
import { usePhotoLoad } from './use-photo-load';
import { Zoomable } from './zoomable';

/** One photo on black, in either theme. */
export function PhotoViewer({ url }: { url: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { hasFailed, onError, retry } = usePhotoLoad();
  const [aspect, setAspect] = useState<number | null>(null);

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <View style={styles.page}>
        {!hasFailed && !aspect && (
          <ActivityIndicator accessibilityLabel="Loading" color={themes.dark.colors.muted} />
        )}
        {hasFailed ? (
          <EmptyState
            icon="image"
            title="This photo didn’t load"
            body="Check your connection. It may also have been deleted."
            action={{ label: 'Retry', onPress: retry }}
          />
        ) : (
          <Zoomable aspect={aspect ?? 1} onDismiss={goBack}>
            <Photo
              accessible
              accessibilityLabel="Photo, full screen"
              url={url}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
              onLoad={({ source }) => setAspect(source.width / source.height)}
              onError={onError}
            />
          </Zoomable>
        )}
        <IconButton
          kind="floating"
          icon="close"
          label="Close"
          style={[styles.close, { top: top + space.sm }]}
          onPress={goBack}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  close: { position: 'absolute', left: space.gutter },
});
