import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAndroidBack } from '../../core/routing/use-android-back';
import { useIsOnline } from '../../core/server/online';
import { radius, space, themedStyles } from '../../core/theme';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { Screen } from '../layout/screen';
import { Text } from '../text';
import type { FormSteps } from './use-form-steps';
import { useIsUploadingPhoto } from './use-photo-upload';

interface Props extends FormSteps {
  title: string;
  /** The last step's button. */
  finishLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a form that is filled in over several steps. */
export function Steps(props: Props): ReactNode {
  const { title, finishLabel, step, stepCount, isSaving, onNext, onBack, onClose, children } =
    props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isUploading = useIsUploadingPhoto();
  const isLast = step === stepCount - 1;
  useAndroidBack(step > 0, onBack);

  const header = (
    <>
      <View style={styles.titleLine}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Text variant="strong" style={styles.wide}>
          {title}
        </Text>
        <Text variant="small" tone="muted" aria-live="polite">
          Step {step + 1} of {stepCount}
        </Text>
      </View>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= step && styles.reached]} />
        ))}
      </View>
    </>
  );
  const footer = (
    <View style={styles.buttons}>
      {step > 0 && <Button kind="secondary" label="Back" style={styles.back} onPress={onBack} />}
      <Button
        label={isLast ? finishLabel : 'Next'}
        busy={isSaving || (isLast && isUploading)}
        disabled={isLast && !isOnline}
        style={styles.wide}
        onPress={onNext}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.gutter,
  },
  wide: { flex: 1 },
  segments: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.accent },
  buttons: { flexDirection: 'row', gap: space.md },
  back: { minWidth: 104 },
}));
