import { api } from '@hereabouts/contract';
import { outside } from '../outside';
import { hasCode } from '../server/failure';
import { callAs } from '../server/http';
import { useConnection } from '../server/online';

async function readUnrevoked(): Promise<string[]> {
  return (await outside().unrevokedTokenStore.read())?.split(' ') ?? [];
}

function writeUnrevoked(tokens: string[]): Promise<void> {
  const store = outside().unrevokedTokenStore;
  return tokens.length > 0 ? store.write(tokens.join(' ')) : store.clear();
}

async function tryToRevoke(token: string): Promise<void> {
  try {
    await callAs(token, api.signOut);
  } catch (error) {
    if (!hasCode(error, 'signed_out')) return;
  }
  await writeUnrevoked((await readUnrevoked()).filter((other) => other !== token));
}

async function tryToRevokeAll(): Promise<void> {
  for (const token of await readUnrevoked()) await tryToRevoke(token);
}

/** Ends a session on the server. Its token is kept, for this alone, until the server has heard. */
export async function revoke(token: string): Promise<void> {
  await writeUnrevoked([...(await readUnrevoked()), token]);
  await tryToRevoke(token);
}

/** Tries now and at each change of the connection, until the returned function is called. */
export function keepRevoking(): () => void {
  void tryToRevokeAll();
  return useConnection.subscribe(tryToRevokeAll);
}
