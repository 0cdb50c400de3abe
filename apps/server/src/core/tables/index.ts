import type { AccountTables } from './accounts';
import type { ChatTables } from './chat';
import type { EventTables } from './events';
import type { MemberTables } from './members';
import type { PeopleTables } from './people';
import type { SafetyTables } from './safety';

export type Tables = AccountTables &
  MemberTables &
  PeopleTables &
  EventTables &
  ChatTables &
  SafetyTables;
