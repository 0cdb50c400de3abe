import type { ReactNode } from 'react';
import { Banner } from '../../../components/states/banner';
import { goTo } from '../../../core/routing/navigate';
import { space } from '../../../core/theme';
import { counted } from '../../../core/words';
import { useOutbox } from '../outbox/outbox';

/** The way to messages that did not go, also when their chat has left the list. */
export function UnsentBanner(): ReactNode {
  const failed = useOutbox().messages.filter(({ problem }) => problem);
  const conversationId = failed[0]?.conversationId;
  if (!conversationId) return null;

  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={`${counted(failed.length, 'message wasn’t', 'messages weren’t')} sent`}
      action={{ label: 'Show', onPress: () => goTo('Chat', { conversationId }) }}
      style={{ marginHorizontal: space.gutter, marginTop: space.sm }}
    />
  );
}
