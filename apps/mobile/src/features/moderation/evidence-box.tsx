import type { ReportCase } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { radius, space, themedStyles } from '../../core/theme';
import { PhotoTiles } from './photo-tiles';

function describeOrigin({ targetType, evidence: { place } }: ReportCase): string {
  if (targetType === 'user') return 'Profile, when it was reported';
  if (targetType === 'event') return `Event at ${place}`;
  return place ? `Message in ${place}` : 'Direct message';
}

export function EvidenceBox({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const styles = useStyles();
  const { title, text, photoUrls } = reportCase.evidence;

  return (
    <View style={styles.box}>
      <View>
        <Text variant="small" tone="muted">
          {describeOrigin(reportCase)}
        </Text>
        {!!title && <Text variant="strong">{title}</Text>}
        {!!text && <Text selectable>{text}</Text>}
      </View>
      <PhotoTiles urls={photoUrls} label="Reported photo" />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
