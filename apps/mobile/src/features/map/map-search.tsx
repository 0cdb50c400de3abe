import type { Place, Point } from '@hereabouts/contract';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceResults } from '../../components/events/place-results';
import { Glass } from '../../components/glass';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { useTabBarReach } from '../../components/layout/screen';
import { Scroll } from '../../components/layout/scroll';
import { MAX_TEXT_SCALE, Text } from '../../components/text';
import { useAndroidBack } from '../../core/routing/use-android-back';
import { fonts, radius, size, space, themedStyles, typeScale, useTheme } from '../../core/theme';

const PROMPT = 'Search a city or place';

/** How far the search bar reaches down from the top of the screen. */
export function useSearchReach(): number {
  return useSafeAreaInsets().top + space.md + size.mainButton + space.xs;
}

interface Props {
  near: Point;
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
  onChoose: (place: Place) => void;
}

/** The bar over the map. While it is in use, a page of results covers the map. */
export function MapSearch({ near, isSearching, onSearchingChange, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + space.md;
  const paddingBottom = useTabBarReach() + space.gutter;
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');

  function close(): void {
    input.current?.blur();
    onSearchingChange(false);
    setText('');
  }
  useAndroidBack(isSearching, close);

  return (
    <View style={[styles.layer, isSearching && styles.page, { paddingTop }]}>
      <Glass style={styles.bar}>
        {isSearching ? (
          <IconButton icon="chevron-back" label="Close search" onPress={close} />
        ) : (
          <View style={styles.lens}>
            <Icon name="search" tone="muted" />
          </View>
        )}
        <TextInput
          ref={input}
          aria-label={PROMPT}
          placeholder={PROMPT}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          value={text}
          onChangeText={setText}
          onFocus={() => onSearchingChange(true)}
        />
        {text !== '' && <IconButton icon="close" label="Clear" onPress={() => setText('')} />}
      </Glass>
      {isSearching && (
        <Scroll contentContainerStyle={{ paddingBottom }}>
          {text === '' && (
            <Text tone="muted" centered>
              See what’s on in another city, a neighbourhood or around a landmark.
            </Text>
          )}
          <PlaceResults
            text={text}
            near={near}
            onChoose={(place) => {
              close();
              onChoose(place);
            }}
          />
        </Scroll>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  page: { backgroundColor: colors.page, pointerEvents: 'auto' },
  bar: {
    height: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
  lens: { width: size.touch, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
}));
