import { CHAT_LIMITS, countCharacters } from '@hereabouts/contract';
import { type ReactNode, useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldProblem } from '../../../components/forms/text-field';
import { IconButton } from '../../../components/icon-button';
import { MAX_TEXT_SCALE } from '../../../components/text';
import { fonts, radius, space, themedStyles, typeScale, useTheme } from '../../../core/theme';
import { counted } from '../../../core/words';
import { directionOf } from '../words';
import { attachPhoto } from './attach-photo';
import { PhotoBar, ReplyBar } from './draft-bars';
import { changeDraft, hasContent, sendDraft, useDraft } from './drafts';

/** Only this reads the draft, so typing draws no bubble again. */
export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useDraft(conversationId);
  const { text, quote, photo } = draft;
  const excess = countCharacters(text.trim()) - CHAT_LIMITS.text.max;

  const input = useRef<TextInput>(null);
  const quoteAtOpening = useRef(quote);
  useEffect(() => {
    if (!quote?.original || quote === quoteAtOpening.current) return;
    // Android's back button hides the keyboard but leaves the field focused, so `focus` does nothing.
    if (input.current?.isFocused()) KeyboardController.setFocusTo('current');
    else input.current?.focus();
  }, [quote]);

  return (
    <>
      {quote && <ReplyBar conversationId={conversationId} quote={quote} />}
      {photo && <PhotoBar conversationId={conversationId} photo={photo} />}
      <FieldProblem problem={excess > 0 ? `${counted(excess, 'character')} too long` : undefined} />
      <View style={styles.line}>
        <IconButton
          kind="raised"
          icon="image-outline"
          label="Add a photo"
          style={styles.button}
          onPress={() => attachPhoto(conversationId)}
        />
        <TextInput
          ref={input}
          multiline
          aria-label="Message"
          placeholder={photo ? 'Add a caption' : 'Message'}
          value={text}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[styles.input, directionOf(text)]}
          onChangeText={(typed) => changeDraft(conversationId, { text: typed })}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Send"
          disabled={!hasContent(draft) || excess > 0}
          style={styles.button}
          onPress={() => sendDraft(conversationId)}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  button: { marginBottom: 2 },
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
}));
