import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { LocationSection } from './location-section';
import { MailboxSection } from './mailbox-section';
import { PushSection } from './push-section';
import { SignInSection } from './sign-in-section';
import { StoreSection } from './store-section';

/** The stand-ins' controls, drawn over the app behind a tab at its edge. */
export function DevPanel({ children }: { children?: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isOpen && (
        <ScrollView
          style={[StyleSheet.absoluteFill, styles.panel]}
          contentContainerStyle={styles.content}
        >
          <SignInSection onDone={() => setIsOpen(false)} />
          <MailboxSection />
          <LocationSection />
          {children}
          <StoreSection />
          <PushSection />
        </ScrollView>
      )}
      <Pressable role="button" hitSlop={12} style={styles.tab} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.tabLabel}>{isOpen ? 'app' : 'dev'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#0F172A' },
  content: { paddingHorizontal: 32, paddingVertical: 64 },
  tab: {
    position: 'absolute',
    top: '42%',
    left: -14,
    width: 44,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#FDE68A',
    transform: [{ rotate: '-90deg' }],
  },
  tabLabel: { fontSize: 11, lineHeight: 16, fontWeight: '700', textAlign: 'center' },
});
