const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

interface Queue<Item> {
  /** Oldest first. */
  waiting: () => Item[];
  /** Resolves once all that is waiting would survive a restart. */
  save: () => Promise<void>;
  /** Takes an item one step on. It rejects when that step has to be tried again. */
  advance: (item: Item) => Promise<void>;
}

interface Courier {
  /** Sends what is waiting, without sitting out the pause after a failure. */
  wake: () => void;
  stop: () => void;
}

/** Sends each chat's messages one at a time, so none overtakes another. Chats don't wait for each other. */
export function createCourier<Item extends { conversationId: string }>(
  queue: Queue<Item>,
): Courier {
  const busyChats = new Set<string>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let pauseMs = FIRST_PAUSE_MS;
  let isStopped = false;

  function nextIn(chat: string): Item | undefined {
    return isStopped ? undefined : queue.waiting().find((item) => item.conversationId === chat);
  }

  function wakeLater(): void {
    clearTimeout(retry);
    if (!isStopped) retry = setTimeout(wake, pauseMs);
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
  }

  async function empty(chat: string): Promise<void> {
    busyChats.add(chat);
    try {
      for (let item = nextIn(chat); item; item = nextIn(chat)) {
        await queue.save();
        // The member may have deleted it, or signed out, while it was being saved.
        if (item === nextIn(chat)) await queue.advance(item);
        pauseMs = FIRST_PAUSE_MS;
      }
    } catch {
      wakeLater();
    }
    busyChats.delete(chat);
  }

  function wake(): void {
    for (const { conversationId } of queue.waiting()) {
      if (!busyChats.has(conversationId)) void empty(conversationId);
    }
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retry);
  }

  return { wake, stop };
}
