import { useState } from "react";
import type { ScrollViewProps } from "react-native";

// The scroll offset at which the first line of the name in ProfileHeader is out of view.
const NAME_BOTTOM_OFFSET = 120;
const SCROLL_THROTTLE_MS = 16;

/** Tracks whether a profile's name has scrolled away, so that the screen's title can show it. */
export function useNameVisibility(): {
  isNameHidden: boolean;
  scrollProps: ScrollViewProps;
} {
  const [isNameHidden, setIsNameHidden] = useState(false);
  return {
    isNameHidden,
    scrollProps: {
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll: ({ nativeEvent }) =>
        setIsNameHidden(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)
    }
  };
}
