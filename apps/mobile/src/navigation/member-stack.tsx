import type { ReactNode } from 'react';
import { ReportSheet } from '../features/safety/report-sheet';
import { BlockedScreen } from '../screens/blocked-screen';
import { BoostScreen } from '../screens/boost-screen';
import { ChatScreen } from '../screens/chat-screen';
import { CreateEventScreen } from '../screens/create-event-screen';
import { CreditsScreen } from '../screens/credits-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { EditEventScreen } from '../screens/edit-event-screen';
import { EditProfileScreen } from '../screens/edit-profile-screen';
import { EventScreen } from '../screens/event-screen';
import { FriendsScreen } from '../screens/friends-screen';
import { GuestsScreen } from '../screens/guests-screen';
import { MemberScreen } from '../screens/member-screen';
import { ModerationScreen } from '../screens/moderation-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { PhotoViewerScreen } from '../screens/photo-viewer-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { RequestsScreen } from '../screens/requests-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { VerificationScreen } from '../screens/verification-screen';
import { VisitorsScreen } from '../screens/visitors-screen';
import { MemberServices } from './member-services';
import { Stack } from './stack';
import { Tabs } from './tabs';

export function MemberStack(): ReactNode {
  return (
    <>
      <MemberServices />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="Guests" component={GuestsScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="Visitors" component={VisitorsScreen} />
        <Stack.Screen name="Boost" component={BoostScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        {/* From iOS 26 a drag to the right goes back from anywhere. Here it moves a map or a photo. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="EditEvent" component={EditEventScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
        </Stack.Group>
        {/* These only look like modals: iOS would draw a real one over our sheets and toasts. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="CreateEvent" component={CreateEventScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <ReportSheet />
    </>
  );
}
