import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/icon';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { outside } from '../../core/outside';
import { showError } from '../../core/toast';
import type { InlinePickerProps } from '../../device/date-picker';

interface Props extends InlinePickerProps {
  icon: IconName;
  title: string;
  caption?: string | null;
  /** The value in words. */
  shown: string;
  /** Whether an inline picker is unfolded beneath the row. */
  isOpen: boolean;
  onToggle: () => void;
}

/** A date or a time, which a tap lets the member choose in the platform's own picker. */
export function TimeRow(props: Props): ReactNode {
  const { icon, title, caption, shown, isOpen, onToggle, onChange, ...request } = props;
  const { datePicker } = outside();

  function choose(): void {
    Keyboard.dismiss();
    if (datePicker.kind === 'inline') return onToggle();
    datePicker.ask(request).then((picked) => picked && onChange(picked), showError);
  }

  const value = (
    <Text variant="strong" tone="accent">
      {shown}
    </Text>
  );
  return (
    <>
      <Row icon={icon} title={title} caption={caption} trailing={value} onPress={choose} />
      {isOpen && datePicker.kind === 'inline' && (
        <View style={styles.picker}>
          <datePicker.Picker {...request} onChange={onChange} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
