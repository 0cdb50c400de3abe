import type { Point } from '@hereabouts/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PremiumBenefit = 'people' | 'visitors' | 'receipts' | 'requests' | 'boost';

export type TabRoutes = {
  Map: undefined;
  Plans: undefined;
  Chats: undefined;
  People: undefined;
  Profile: undefined;
};

/** Every screen, and what it is opened with. */
export type StackRoutes = {
  Welcome: undefined;
  EmailAddress: undefined;
  EmailCode: { email: string };
  Onboarding: undefined;
  Suspended: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Event: { eventId: string };
  Requests: { eventId: string };
  Guests: { eventId: string };
  CreateEvent: { near?: Point } | undefined;
  EditEvent: { eventId: string };
  Chat: { conversationId: string };
  PhotoViewer: { url: string };
  Member: { userId: string };
  EditProfile: undefined;
  Privacy: undefined;
  Settings: undefined;
  Credits: undefined;
  Friends: undefined;
  Visitors: undefined;
  Boost: undefined;
  Paywall: { benefit?: PremiumBenefit } | undefined;
  Blocked: undefined;
  Verification: undefined;
  Moderation: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
