import type { TabRoutes } from '../core/routing/routes';
import { useUnreadChatCount } from '../features/chat/use-unread-chat-count';
import { useFriendRequestCount } from '../features/friends/use-friend-request-count';
import { useWaitingRequestCount } from '../features/joining/use-waiting-request-count';
import { ChatsScreen } from '../screens/chats-screen';
import { MapScreen } from '../screens/map-screen';
import { PeopleScreen } from '../screens/people-screen';
import { PlansScreen } from '../screens/plans-screen';
import { ProfileScreen } from '../screens/profile-screen';

/** `icon` is from Ionicons, for the capsule. `symbol` is from SF Symbols, for iOS. */
export const TABS = [
  { name: 'Map', component: MapScreen, icon: 'map', symbol: 'map.fill' },
  { name: 'Plans', component: PlansScreen, icon: 'calendar', symbol: 'calendar' },
  { name: 'Chats', component: ChatsScreen, icon: 'chatbubble', symbol: 'message.fill' },
  { name: 'People', component: PeopleScreen, icon: 'people', symbol: 'person.2.fill' },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'person-circle',
    symbol: 'person.circle.fill',
  },
] as const;

export function useTabBadges(): Record<keyof TabRoutes, number> {
  return {
    Map: 0,
    Plans: useWaitingRequestCount(),
    Chats: useUnreadChatCount(),
    People: 0,
    Profile: useFriendRequestCount(),
  };
}
