import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motionMs, space, themedStyles } from '../../core/theme';
import { hideToast, useToast } from '../../core/toast';
import { Card } from '../card';
import { Icon } from '../icon';
import { rowStyles } from '../row';
import { Text } from '../text';

const LOOKS = {
  done: { name: 'checkmark-circle', tone: 'going', shownMs: 2500 },
  problem: { name: 'alert-circle', tone: 'danger', shownMs: 6000 },
  notice: { name: 'notifications', tone: 'accent', shownMs: 5000 },
} as const;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.body].filter(Boolean).join('. '),
    );
    const timer = setTimeout(hideToast, LOOKS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { name, tone } = LOOKS[toast.kind];

  return (
    <Animated.View
      entering={FadeInUp.duration(motionMs.normal)}
      exiting={FadeOut.duration(motionMs.quick)}
      style={[styles.place, { top: top + space.sm }]}
    >
      <Card
        tight
        role="alert"
        style={[rowStyles.row, styles.toast]}
        onPress={() => {
          hideToast();
          toast.onPress?.();
        }}
      >
        <Icon name={name} tone={tone} size={22} />
        <View style={rowStyles.words}>
          <Text variant="label">{toast.title}</Text>
          {!!toast.body && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {toast.body}
            </Text>
          )}
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  place: { position: 'absolute', left: space.md, right: space.md },
  toast: { backgroundColor: colors.raised, boxShadow: shadow },
}));
