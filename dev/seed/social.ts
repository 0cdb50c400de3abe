import { inTransaction } from '@hereabouts/server/src/core/context';
import { openDirectChat } from '@hereabouts/server/src/features/chat/direct-chat';
import { sendRequest } from '@hereabouts/server/src/features/friends/send-request';
import { recordVisit } from '@hereabouts/server/src/features/people/visits';
import { updatePosition } from '@hereabouts/server/src/features/profile/position';
import { holdChat } from './chats';
import { DIRECT_CHATS, PEOPLE } from './script';
import { DAY_MINUTES, isTestLogin, minutesAgo, type Stage } from './stage';

const WAITING_FRIEND_REQUESTS = [
  { from: 'Ines', to: 'Sam' },
  { from: 'Kenji', to: 'Sam' },
  { from: 'Sam', to: 'Noor' },
  { from: 'Diego', to: 'Maya' },
  { from: 'Maya', to: 'Hana' },
  { from: 'Ruth', to: 'Morgan' },
];

const VISITORS = ['Ines', 'Kenji', 'Amara', 'Diego', 'Tessa', 'Omar', 'Lucia'];

async function askToBeFriends(stage: Stage, from: string, to: string): Promise<void> {
  await inTransaction(stage, (tx) => sendRequest(tx, stage.member(from), stage.member(to).id));
}

export async function makeFriends(stage: Stage): Promise<void> {
  // Long enough ago to leave this week's ten free requests unspent.
  const lastMonth = minutesAgo(stage, 30 * DAY_MINUTES);
  for (const { name, friends } of PEOPLE) {
    for (const friend of friends) {
      await askToBeFriends(lastMonth, name, friend);
      await askToBeFriends(lastMonth, friend, name);
    }
  }
  for (const [index, { from, to }] of WAITING_FRIEND_REQUESTS.entries()) {
    await askToBeFriends(minutesAgo(stage, 40 + index * 150), from, to);
  }
}

export async function holdDirectChats(stage: Stage): Promise<void> {
  for (const [index, { between, chat }] of DIRECT_CHATS.entries()) {
    const [one, other] = between;
    const conversationId = await openDirectChat(
      stage,
      stage.member(one).id,
      stage.member(other).id,
    );
    await holdChat(minutesAgo(stage, 15 + index * 400), {
      conversationId,
      readers: between.filter((name) => !isTestLogin(name)),
      lines: chat,
    });
  }
}

/** People lists only those active in the last day, and visits fade too. */
export async function refreshActivity(stage: Stage): Promise<void> {
  for (const [index, { name, position }] of PEOPLE.entries()) {
    await updatePosition(minutesAgo(stage, index * 3), stage.member(name).id, position);
  }
  for (const { name } of PEOPLE.filter((person) => isTestLogin(person.name))) {
    for (const [index, visitor] of VISITORS.entries()) {
      await recordVisit(
        minutesAgo(stage, 25 + index * 500),
        stage.member(visitor),
        stage.member(name).id,
      );
    }
  }
}
