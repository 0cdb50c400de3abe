import { api, type Member } from '@hereabouts/contract';
import { confirm } from '../../components/overlays/prompts';
import { call } from '../../core/server/http';
import { showDone, showError } from '../../core/toast';

export const WHAT_A_BLOCK_DOES =
  'You won’t see each other’s profile, events or messages. Any friendship ends, and you each ' +
  'leave the other’s events. They aren’t told.';

/** The server answers with `visibility:update`, which clears the member from every screen. */
export async function block(member: Member): Promise<void> {
  await call(api.blockMember, { body: { userId: member.id } });
  showDone(`${member.displayName} is blocked`);
}

/** Asks first, and resolves with whether the member is now blocked. */
export async function confirmBlock(member: Member): Promise<boolean> {
  const isSure = await confirm({
    title: `Block ${member.displayName}?`,
    body: WHAT_A_BLOCK_DOES,
    confirmLabel: 'Block',
  });
  if (!isSure) return false;

  try {
    await block(member);
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
