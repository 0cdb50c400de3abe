import type { PoseCode } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describePose, PosePicture } from '../../components/members/pose';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { radius, themedStyles } from '../../core/theme';

interface Props {
  pose: PoseCode;
  hint: string;
  /** The live picture or the photo. */
  children: ReactNode;
}

/** The pose, above a frame that shows how the member is doing. */
export function PoseFrame({ pose, hint, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={rowStyles.row}>
        <PosePicture code={pose} style={styles.pose} />
        <View style={rowStyles.words}>
          <Text variant="strong">{describePose(pose)}</Text>
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        </View>
      </View>
      <View style={styles.frame}>{children}</View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pose: { width: 88, height: 88, borderRadius: radius.control },
  frame: {
    flexGrow: 1,
    minHeight: 280,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
