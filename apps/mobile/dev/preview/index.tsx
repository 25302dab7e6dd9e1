import type { ReactElement } from "react";
import {
  Animated,
  Appearance,
  AppRegistry,
  BackHandler,
  TextInput
} from "react-native";
import { App } from "../../src/app/App";
import { createPreviewAdapters } from "./previewAdapters";

const INPUT_CLASSES = [HTMLInputElement, HTMLTextAreaElement];

// The bottom sheet calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () =>
    document.querySelector("input:focus, textarea:focus")
});

// react-native-web's findNodeHandle throws, so the bottom sheet gets an input's node from this method.
for (const { prototype } of INPUT_CLASSES) {
  Object.assign(prototype, {
    getNativeScrollRef(this: HTMLElement): HTMLElement {
      return this;
    }
  });
}

// Paper requests the native animation driver, which a browser lacks.
const createTimingAnimation = Animated.timing;
Object.assign(Animated, {
  timing: (value: Animated.Value, config: Animated.TimingAnimationConfig) =>
    createTimingAnimation(value, { ...config, useNativeDriver: false })
});

// react-native-web lacks it, and the preview has no system views to recolor.
Appearance.setColorScheme = () => undefined;
// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// A sheet's field takes the focus before the sheet has its height. Unlike a phone, a browser then
// scrolls the field into view, and the title out of it.
for (const { prototype } of INPUT_CLASSES) {
  prototype.focus = function focusWithoutScroll(): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}

// A browser also scrolls a view whose overflow is hidden, to reveal the caret.
addEventListener(
  "scroll",
  ({ target }) => {
    if (
      target instanceof HTMLDivElement &&
      // An assignment to scrollTop cancels a horizontal smooth scroll.
      target.scrollTop > 0 &&
      getComputedStyle(target).overflowY === "hidden"
    )
      target.scrollTop = 0;
  },
  { capture: true }
);

void createPreviewAdapters().then(platformAdapters => {
  // For the browser's console: pushService.emitNotification({ url: "trato://settings" }).
  Object.assign(window, { pushService: platformAdapters.push });

  function Root(): ReactElement {
    return <App platformAdapters={platformAdapters} />;
  }
  AppRegistry.registerComponent("Trato", () => Root);
  AppRegistry.runApplication("Trato", {
    rootTag: document.getElementById("root")
  });
});
