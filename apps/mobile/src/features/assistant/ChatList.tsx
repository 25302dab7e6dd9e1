import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ExchangeRow, type Exchange } from "./ExchangeRow";
import type { AssistantChat } from "./useAssistantChat";

const START_AT_BOTTOM = { startRenderingFromBottom: true };

export function ChatList({ chat }: { chat: AssistantChat }): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const exchanges = listExchanges(chat);
  const lastExchange = exchanges.at(-1);
  const lastStateKey =
    lastExchange?.answer?.id ?? lastExchange?.errorCode ?? lastExchange?.id;
  const scrolledStateKey = useRef(lastStateKey);

  // Scrolls to the question rather than to the end, so that a long answer shows its first line.
  useEffect(() => {
    if (scrolledStateKey.current === lastStateKey) return;
    scrolledStateKey.current = lastStateKey;
    void listRef.current?.scrollToIndex({
      index: exchanges.length - 1,
      animated: true
    });
  }, [lastStateKey, exchanges.length]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={exchange => exchange.id}
      renderItem={({ item }) => (
        <ExchangeRow exchange={item} onAsk={chat.askQuestion} />
      )}
      maintainVisibleContentPosition={START_AT_BOTTOM}
      onStartReached={chat.history.showMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** Pairs each question with the answer that follows it, oldest first. */
function listExchanges({
  history,
  pendingQuestion
}: AssistantChat): Exchange[] {
  const messages = [...history.items].reverse();
  const exchanges = messages.flatMap(({ id, role, text }, index) => {
    if (role !== "user" || id === pendingQuestion?.id) return [];
    const next = messages[index + 1];
    return next?.role === "assistant" ? [{ id, text, answer: next }] : [];
  });
  return pendingQuestion ? [...exchanges, pendingQuestion] : exchanges;
}

const styles = StyleSheet.create({ content: { paddingTop: 6 } });
