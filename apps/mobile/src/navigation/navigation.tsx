import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { dismissPrompt, PromptHost } from '../components/overlays/prompts';
import { SheetHost } from '../components/overlays/sheet-host';
import { TapShield } from '../components/overlays/tap-shield';
import { ToastHost } from '../components/overlays/toast-host';
import { useFollowLinks } from '../core/routing/links';
import { navigationRef } from '../core/routing/navigate';
import { useTheme } from '../core/theme';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { EmailAddressScreen } from '../screens/email-address-screen';
import { EmailCodeScreen } from '../screens/email-code-screen';
import { OnboardingScreen } from '../screens/onboarding-screen';
import { SuspendedScreen } from '../screens/suspended-screen';
import { WelcomeScreen } from '../screens/welcome-screen';
import { MemberStack } from './member-stack';
import { Stack } from './stack';

const STACKS = {
  guest: (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  ),
  onboarding: (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  ),
  suspended: (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  ),
  member: <MemberStack />,
};

export function Navigation({ stage }: { stage: keyof typeof STACKS }): ReactNode {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useFollowLinks(isReady && stage === 'member');

  // What was being asked of one account must not be left on screen for the next.
  useEffect(() => dismissPrompt, []);

  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.fill,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        setIsReady(true);
        hideSplash();
      }}
    >
      <SheetHost>
        {STACKS[stage]}
        <PromptHost />
      </SheetHost>
      <ToastHost />
      <TapShield />
    </NavigationContainer>
  );
}
