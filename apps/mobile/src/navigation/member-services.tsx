import { usePositionUpdates } from '../core/place/position';
import { useServerLink } from '../core/server/use-server-link';
import { useChatSync } from '../features/chat/use-chat-sync';
import { useFriendSync } from '../features/friends/use-friend-sync';
import { usePlanSync } from '../features/joining/use-plan-sync';
import { useNotices } from '../features/notices/use-notices';
import { useEntitlementSync } from '../features/premium/use-entitlement-sync';

/** What runs for as long as a member is signed in, whichever screen is open. */
export function MemberServices(): null {
  useServerLink();
  usePositionUpdates();
  usePlanSync();
  useChatSync();
  useFriendSync();
  useEntitlementSync();
  useNotices();
  return null;
}
