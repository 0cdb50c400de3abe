import type { EventView } from '@hereabouts/contract';
import { useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { standingOf } from './standing';
import { useOnChange } from './use-on-change';
import { speakSeats } from './words';

/** Lets the member feel a seat or request come through, and a screen reader hear every change. */
export function useChangeFeedback(event: EventView): void {
  // The map's card stays mounted under the detail, and only one of them should speak.
  const isFocused = useIsFocused();
  const summary = [standingOf(event)?.label, speakSeats(event)].filter(Boolean).join('. ');

  useOnChange(summary, () => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(summary);
  });
  useOnChange(event.participation, () => {
    const cameThrough = event.participation === 'joined' || event.participation === 'requested';
    if (isFocused && cameThrough) void notificationAsync(NotificationFeedbackType.Success);
  });
}
