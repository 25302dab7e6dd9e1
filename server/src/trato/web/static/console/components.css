:root {
  --control-height: 44px;
}

h2 {
  margin: 0;
  font-size: 18px;
  font-weight: 700;
}

.section-title {
  margin: 28px 4px 8px;
  color: var(--text-secondary);
  font-size: 13px;
}

.card,
.list {
  margin: 0 0 14px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

.card {
  padding: clamp(16px, 4vw, 24px);
}

.card > .field:not(:not([type="hidden"]) ~ *) {
  margin-top: 0;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-button {
  flex: none;
  width: 44px;
  padding: 0;
  border-radius: 14px;
  background: none;
  color: var(--text-secondary);
}

.icon-button:hover {
  background: var(--muted);
}

.tile,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
}

.tile {
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
}

.avatar {
  border-radius: 50%;
  background: #0e7490;
  color: #ffffff;
  font-size: 18px;
  font-weight: 600;
}

.avatar.color-1 {
  background: #d92d20;
}

.avatar.color-2 {
  background: #b45309;
}

.avatar.color-3 {
  background: #15803d;
}

.avatar.color-4 {
  background: #5856d6;
}

.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 700;
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.badge,
.tile.neutral {
  background: var(--muted);
  color: var(--text-secondary);
}

.badge.success {
  background: var(--accent-tint);
  color: var(--accent);
}

:is(.badge, .tile).warning {
  background: var(--warning-tint);
  color: var(--warning);
}

:is(.badge, .tile).danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 20px;
}

.action-card {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
}

.action-card .row-text {
  flex-basis: 240px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.chips .chip {
  flex: none;
  padding: 0 14px;
  border-color: var(--border);
  border-radius: 22px;
  background: var(--muted);
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 700;
}

.chips .chip[aria-current] {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}

@media (max-width: 599px) {
  .chips.scrolling {
    flex-wrap: nowrap;
    margin-inline: -16px;
    padding: 4px 16px;
    overflow-x: auto;
    scrollbar-width: none;
  }
}

.masked {
  -webkit-text-security: disc;
}

::file-selector-button {
  margin-right: 12px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.empty-state {
  padding: 44px 24px;
  text-align: center;
}

.empty-state h2 {
  margin-top: 12px;
}

.empty-state p {
  max-width: 420px;
  margin: 4px auto 0;
}

.empty-state .button {
  margin-top: 16px;
}

.copy-field {
  display: flex;
  gap: 8px 12px;
  align-items: center;
  padding: 8px 8px 8px 14px;
  border-radius: 14px;
  background: var(--muted);
}

.copy-field code {
  flex: 1;
  font-size: 13px;
  word-break: break-all;
  user-select: all;
}

@media (max-width: 599px) {
  .copy-field {
    flex-direction: column;
    align-items: stretch;
    padding: 12px;
  }

  .actions > * {
    flex: 1 1 auto;
  }

  .actions form button {
    width: 100%;
  }
}
