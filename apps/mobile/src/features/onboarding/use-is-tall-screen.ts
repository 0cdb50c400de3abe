import { useWindowDimensions } from 'react-native';

/** Whether a step has height to spare for pictures, without pushing its fields out of sight. */
export function useIsTallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= 800;
}
