import { PortalProvider } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create(() => ({ count: 0 }));

/** For as long as the caller is mounted, screen readers skip the screens behind the sheets. */
export function useCoverScreens(): void {
  useEffect(() => {
    useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}

/** Draws every `Sheet` above the screens that it wraps. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOpenSheets(({ count }) => count > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </PortalProvider>
  );
}
