.chat {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.chat-header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 12px;
  align-items: center;
  padding: 12px 8px 12px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.chat-header h1 {
  overflow: hidden;
  font-size: 17px;
  letter-spacing: -0.2px;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.chat-header p {
  margin: 0;
  color: var(--text-secondary);
  font-size: 13px;
}

.avatar {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 19px;
  font-weight: 800;
}

.icon-button {
  flex: none;
  width: 48px;
  min-height: 48px;
  padding: 0;
  border-radius: 16px;
}

.icon-button svg {
  width: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.2;
}

.chat-header .icon-button {
  background: none;
  color: var(--text-secondary);
}

.notice {
  margin: 0;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}

.notice:not(:empty) {
  padding: 8px 16px;
}

/* column-reverse puts the scroll origin at the bottom, so the newest message stays in view. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}

.thread {
  flex: 1 0 auto;
  padding: 10px 16px;
}

.day {
  margin: 14px 0 10px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}

.bubble {
  position: relative;
  width: fit-content;
  max-width: 85%;
  margin: 6px 0;
  padding: 8px 12px;
  border-radius: 18px 18px 18px 6px;
  background: var(--muted);
  font-size: 15px;
}

.bubble.own {
  margin-left: auto;
  border-radius: 18px 18px 6px;
  background: var(--accent);
  color: var(--on-accent);
}

.bubble.failed {
  background: var(--danger-tint);
  color: var(--text);
}

.bubble p {
  margin: 0;
  white-space: pre-wrap;
}

.bubble a {
  outline-color: currentcolor;
  color: inherit;
}

.bubble small {
  display: block;
  font-size: 12px;
  font-weight: 400;
}

.bubble > small {
  text-align: right;
}

.bubble:not(.own) small {
  color: var(--text-secondary);
}

.bubble :is(img, video, audio) {
  display: block;
  max-width: 100%;
  margin: 4px 0;
  border-radius: 10px;
}

.bubble :is(img, video) {
  width: 260px;
  height: auto;
  max-height: 320px;
  object-fit: contain;
}

.bubble .file {
  display: block;
  margin: 4px 0;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--background);
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.bubble button {
  min-height: 44px;
  margin: 6px 0 4px;
}

.composer {
  padding: 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer label {
  margin: 0 4px 6px;
}

.composer label span,
.composer ::placeholder {
  font-weight: 400;
}

.composer input {
  min-height: 48px;
  margin-bottom: 8px;
}

.composer-row {
  display: flex;
  gap: 8px;
  align-items: end;
}

.composer textarea {
  min-width: 0;
  min-height: 48px;
  max-height: 136px;
  field-sizing: content;
  resize: none;
}

.composer :is(input, textarea) {
  outline-offset: -1px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
