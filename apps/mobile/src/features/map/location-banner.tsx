import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/states/banner';
import { outside } from '../../core/outside';
import { usePosition } from '../../core/place/position';
import { space } from '../../core/theme';

export function LocationBanner({ onTurnOn }: { onTurnOn: () => void }): ReactNode {
  const status = usePosition((position) => position.status);
  if (status === 'locating' || status === 'found') return null;

  return (
    <Banner
      icon="location"
      message="Turn on location to see the events that are near you."
      action={{
        label: status === 'unasked' || status === 'switched_off' ? 'Turn on' : 'Settings',
        onPress: status === 'no_fix' ? () => outside().system.openSettings() : onTurnOn,
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginTop: space.sm },
});
