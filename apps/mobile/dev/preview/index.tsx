import type { ReactElement } from "react";
import { Appearance, AppRegistry, BackHandler, TextInput } from "react-native";
import { App } from "../../src/app/App";
import { createPreviewAdapters } from "./previewAdapters";

// The bottom sheet calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement
});

// react-native-web lacks it, and the preview has no system views to recolor.
Appearance.setColorScheme = () => undefined;
// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// A sheet's field takes the focus before the sheet has its height. Unlike a phone, a browser then
// scrolls the field into view, and the title out of it.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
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
