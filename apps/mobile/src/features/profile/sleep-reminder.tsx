import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/states/banner';
import { useSetting } from './use-setting';

export function SleepReminder({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const sleepMode = useSetting('sleepMode');
  if (!sleepMode.value) return null;

  return (
    <Banner
      icon="moon"
      message="Sleep mode is on. You’re hidden from People."
      action={{ label: 'Turn off', onPress: () => sleepMode.onChange(false) }}
      style={style}
    />
  );
}
