import type { Conversation, MessagePage } from '@hereabouts/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../../core/session/session-state';
import type { ReportMessage, Surroundings } from '../bubble/actions';
import { MessageRow } from '../bubble/message-row';
import { type Room, updateRoom } from '../history/rooms';
import { useOnQueued } from '../outbox/outbox';
import type { Outgoing } from '../outbox/outgoing';
import { DayPill, UnreadDivider } from './dividers';
import { DownButton } from './down-button';
import { HistoryEdge, useHistoryEdge } from './history-edge';
import { buildRows, indexOfSeq, type Row, seqOf } from './rows';
import { useFollowing } from './use-following';
import { useJumps } from './use-jumps';
import { useReadMarkers } from './use-read-markers';
import { useReading } from './use-reading';
import { useTravel } from './use-travel';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const SPACE_ABOVE_ANCHOR = { viewOffset: -120 };
const COUNTS_AS_SEEN = { minimumViewTime: 100 };

/** Lifts the messages with the keyboard. */
function ChatScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardChatScrollView offset={useSafeAreaInsets().bottom} {...props} />;
}

interface Props extends Omit<Room, 'error'> {
  conversation: Conversation;
  page: MessagePage;
  outgoing: Outgoing[];
  onReport: ReportMessage;
}

export function MessageList(props: Props): ReactNode {
  const { conversation, page, outgoing, onReport } = props;
  const { anchorSeq, firstUnreadSeq, formerTopSeqs, isFollowing } = props;
  const { id, type, readOnlyReason, unreadCount } = conversation;
  const myId = useMe().id;
  const readMarkers = useReadMarkers(id);
  const rows = useMemo(
    () => buildRows({ page, outgoing, myId, firstUnreadSeq, formerTopSeqs, readMarkers }),
    [page, outgoing, myId, firstUnreadSeq, formerTopSeqs, readMarkers],
  );

  const list = useRef<FlashListRef<Row>>(null);
  const older = useHistoryEdge(id, 'older', page.hasOlder);
  const newer = useHistoryEdge(id, 'newer', page.hasNewer);
  const { hasSettled, reachedSeq, onViewableItemsChanged } = useReading(id, rows, isFollowing);
  const { destination, isFetching, toOriginal, toNewest, down } = useJumps(id, reachedSeq);
  const { isUnderWay, highlightedSeq, stop } = useTravel(list, rows, destination);
  const following = useFollowing(id, list, isUnderWay);
  useOnQueued(id, () => {
    updateRoom(id, { firstUnreadSeq: null });
    toNewest();
  });

  const surroundings = useMemo<Surroundings>(
    () => ({ isGroup: type === 'event', canReply: !readOnlyReason, toOriginal, onReport }),
    [type, readOnlyReason, toOriginal, onReport],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.kind === 'day') return <DayPill time={row.time} />;
    if (row.kind === 'unread') return <UnreadDivider />;
    const { kind, key, ...bubble } = row;
    const isHighlighted = highlightedSeq !== null && seqOf(row) === highlightedSeq;
    return <MessageRow {...bubble} isHighlighted={isHighlighted} surroundings={surroundings} />;
  }

  return (
    <>
      <FlashList
        // A page from elsewhere in the history gets a list of its own, which starts at the anchor.
        key={anchorSeq}
        ref={list}
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        initialScrollIndex={anchorSeq === null ? undefined : indexOfSeq(rows, anchorSeq)}
        initialScrollIndexParams={anchorSeq === null ? undefined : SPACE_ABOVE_ANCHOR}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        {...following}
        onScrollBeginDrag={stop}
        // Rows that are added during a jump would make it land elsewhere.
        onStartReached={isUnderWay ? undefined : older.load}
        onStartReachedThreshold={0.75}
        onEndReached={newer.load}
        viewabilityConfig={COUNTS_AS_SEEN}
        onViewableItemsChanged={onViewableItemsChanged}
        renderScrollComponent={ChatScrollView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryEdge edge={older} />}
        ListFooterComponent={page.hasNewer ? <HistoryEdge edge={newer} /> : null}
      />
      {((!isFollowing && hasSettled) || isFetching) && (
        <DownButton newCount={unreadCount} isBusy={isFetching} onPress={down} />
      )}
    </>
  );
}
