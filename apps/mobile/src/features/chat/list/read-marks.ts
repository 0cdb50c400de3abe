import { Failure } from '../../../core/server/failure';
import { ask } from '../../../core/server/socket';
import { createSavedMemberStore } from '../../../core/session/member-stores';
import { listAsRead } from './conversations';

/** How far each chat has been read, until the server knows. So reading offline counts too. */
const useUnsentMarks = createSavedMemberStore<Record<string, number>>(
  {},
  { name: 'unsent-read-marks', version: 1 },
);

async function sendMark(conversationId: string, seq: number): Promise<void> {
  try {
    await ask('message:read', { conversationId, seq });
  } catch (error) {
    if (error instanceof Failure && error.isPassing) return;
  }
  const { [conversationId]: latest, ...others } = useUnsentMarks.getState();
  if (latest === seq) useUnsentMarks.setState(others, true);
}

export function markRead(conversationId: string, seq: number): void {
  if (seq <= (useUnsentMarks.getState()[conversationId] ?? 0)) return;
  listAsRead(conversationId, seq);
  useUnsentMarks.setState({ [conversationId]: seq });
  void sendMark(conversationId, seq);
}

export function sendReadMarks(): void {
  for (const [id, seq] of Object.entries(useUnsentMarks.getState())) void sendMark(id, seq);
}
