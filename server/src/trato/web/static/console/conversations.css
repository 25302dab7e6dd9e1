:root {
  --wallpaper: #e5ddd5;
  --outgoing-bubble: #d9fdd3;
  --outgoing-text-secondary: #54656f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --wallpaper: #0b141a;
    --outgoing-bubble: #005c4b;
    --outgoing-text-secondary: #b8cfca;
  }
}

.chips.filters {
  margin-block: 0 12px;
}

.conversation-summary {
  grid-template-columns: minmax(0, 1fr) auto;
  column-gap: 8px;
  align-items: baseline;
}

.list .conversation-summary > :is(strong, small) {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.conversation-summary small {
  grid-column: 1 / -1;
}

.conversation-summary :is(time, .assignment) {
  color: var(--text-secondary);
  font-size: 12px;
}

.assignment .icon {
  width: 14px;
  height: 14px;
  margin-top: 4px;
  vertical-align: -3px;
}

.chips.thread-state {
  margin: -10px 0 14px;
}

.wallpaper {
  padding: 14px;
  background: var(--wallpaper);
}

/* With column-reverse, the scroll position starts at the newest message and stays there. */
#thread {
  display: flex;
  flex-direction: column-reverse;
  height: max(320px, 100dvh - 280px);
  margin: 0;
  overflow-y: auto;
}

#messages {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.bubble {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  width: fit-content;
  max-width: min(88%, 520px);
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--surface);
  box-shadow: 0 1px 1px rgb(0 0 0 / 10%);
  font-size: 15px;
}

.bubble.out {
  --text-secondary: var(--outgoing-text-secondary);
  --danger-tint: var(--surface);

  margin-left: auto;
  background: var(--outgoing-bubble);
}

.bubble.note {
  margin-left: auto;
  background: var(--warning-tint);
}

.bubble p {
  margin: 0;
  white-space: pre-wrap;
}

.bubble :is(small, footer, blockquote) {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
}

.bubble .sender {
  font-weight: 700;
}

.bubble footer {
  font-size: 11px;
  text-align: right;
}

.bubble blockquote {
  margin: 2px 0;
  padding: 2px 8px;
  border-left: 3px solid var(--accent);
}

.bubble :is(img, video, audio) {
  display: block;
  max-width: 100%;
  max-height: 240px;
  margin: 4px 0 2px;
  border-radius: 6px;
}

.attachment {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 4px 0;
  color: inherit;
  font-size: 14px;
  text-decoration: none;
}

.template-button {
  margin-top: 4px;
  padding: 8px 0 2px;
  border-top: 1px solid var(--border);
  font-weight: 600;
  text-align: center;
}
