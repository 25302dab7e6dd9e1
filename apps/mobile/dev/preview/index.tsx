import type { ReactElement } from "react";
import { AppRegistry, TextInput } from "react-native";
import { App } from "../../src/app/App";
import { createPreviewAdapters } from "./previewAdapters";

// The bottom sheet calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement
});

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
