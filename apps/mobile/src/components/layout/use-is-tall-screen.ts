import { useWindowDimensions } from 'react-native';

/** Whether a screen has height to spare for pictures, without pushing the rest out of sight. */
export function useIsTallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= 800;
}
