import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo
} from "@shopify/flash-list";
import type { Records } from "@trato/shared/api";
import { isSameDay } from "date-fns/isSameDay";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent
} from "react-native";
import type { SyncedList } from "../../hooks/useSyncedList";
import { formatDay } from "../../i18n/dates";
import { MessageBubble } from "./bubble/MessageBubble";
import { JumpToLatestButton } from "./JumpToLatestButton";
import { OlderMessagesStatus } from "./OlderMessagesStatus";
import { ThreadHeading } from "./ThreadHeading";
import { useScrollAnchor } from "./useScrollAnchor";
import { getLastSequence } from "./useThread";
import type { UnreadRange } from "./useUnreadRange";

const JUMP_BUTTON_DISTANCE = 300;
const ANCHOR_POSITION = { viewOffset: -120 };
const CHAT_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2
};

type Message = Records["message"];

interface Props {
  thread: SyncedList<Message>;
  /** The message to scroll to and highlight. */
  targetId: string | undefined;
  unreadRange: UnreadRange;
  now: Date;
}

export function MessageList({
  thread,
  targetId,
  unreadRange,
  now
}: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Message>>(null);
  const listHeight = useRef(0);
  const anchor = useScrollAnchor(targetId, unreadRange.firstMessageId);
  // The thread's last sequence when the user scrolled away from its end; null at the end.
  const [seenSequence, setSeenSequence] = useState<number | null>(null);
  const messages = useMemo(() => [...thread.items].reverse(), [thread.items]);
  const anchorIndex = messages.findIndex(({ id }) => id === anchor.messageId);
  const [newestMessage] = thread.items;
  const unsentId = newestMessage?.sequence === 0 ? newestMessage.id : null;

  useEffect(() => {
    if (unsentId) void listRef.current?.scrollToEnd({ animated: true });
  }, [unsentId]);

  function trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = event.nativeEvent;
    const distance =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distance < JUMP_BUTTON_DISTANCE) setSeenSequence(null);
    else if (seenSequence === null) setSeenSequence(getLastSequence(messages));
  }

  /** A list that mounts at one of its first messages has offset 0, and emits no scroll event. */
  function trackInitialPosition(): void {
    const endIndex = listRef.current?.computeVisibleIndices().endIndex;
    if (anchorIndex >= 0 && endIndex !== messages.length - 1)
      setSeenSequence(getLastSequence(messages));
  }

  function scrollToLatest(): void {
    void listRef.current?.scrollToEnd({ animated: false });
  }

  /** Keeps the last message visible when the keyboard or the composer shrinks the list. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < listHeight.current && seenSequence === null)
      scrollToLatest();
    listHeight.current = layout.height;
  }

  function renderMessage({
    item,
    index
  }: ListRenderItemInfo<Message>): ReactElement {
    const previous = messages[index - 1];
    const startsDay =
      !previous || !isSameDay(previous.created_at, item.created_at);
    const startsGroup =
      startsDay ||
      previous.direction !== item.direction ||
      previous.sender_user_id !== item.sender_user_id;
    return (
      <>
        {startsDay && (
          <ThreadHeading
            color="textSecondary"
            text={formatDay(t, item.created_at, now)}
          />
        )}
        {previous && item.id === unreadRange.firstMessageId && (
          <ThreadHeading
            color="accent"
            text={t("conversation.newMessages", {
              count: unreadRange.messageCount
            })}
          />
        )}
        <MessageBubble
          message={item}
          startsGroup={startsGroup}
          isHighlighted={item.id === targetId}
        />
      </>
    );
  }

  return (
    <>
      <FlashList
        // Each anchor remounts the list: scrollToIndex loses to the autoscroll that follows a load.
        key={anchor.changeCount}
        initialScrollIndex={anchorIndex < 0 ? undefined : anchorIndex}
        initialScrollIndexParams={anchorIndex < 0 ? undefined : ANCHOR_POSITION}
        ref={listRef}
        aria-label={t("conversation.title")}
        data={messages}
        keyExtractor={message => message.id}
        getItemType={message => message.kind}
        renderItem={renderMessage}
        ListHeaderComponent={<OlderMessagesStatus thread={thread} />}
        maintainVisibleContentPosition={CHAT_ANCHORING}
        onLayout={handleLayout}
        onLoad={trackInitialPosition}
        onScroll={trackScroll}
        onScrollBeginDrag={anchor.ignoreUnreadMessages}
        onStartReached={targetId ? undefined : thread.showMore}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {seenSequence !== null && (
        <JumpToLatestButton
          newMessageCount={
            messages.filter(
              message =>
                message.direction === "in" && message.sequence > seenSequence
            ).length
          }
          onPress={scrollToLatest}
        />
      )}
    </>
  );
}
