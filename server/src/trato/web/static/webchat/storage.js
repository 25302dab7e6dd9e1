// State of this browser tab, which survives reloads and navigation. A browser that blocks
// third-party storage throws on any access; the state then lasts until the page closes.

export function loadState(name) {
  try {
    return JSON.parse(sessionStorage.getItem(`${location.pathname}:${name}`));
  } catch {
    return null;
  }
}

export function saveState(name, value) {
  try {
    sessionStorage.setItem(
      `${location.pathname}:${name}`,
      JSON.stringify(value)
    );
  } catch {
    // Storage is blocked or full.
  }
}
