.list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.list > li + li {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 66px;
  padding: 10px 16px;
  color: inherit;
  text-decoration: none;
  outline-offset: -4px;
  transition: background 150ms;
}

a.row:is(:hover, :active) {
  background: var(--muted);
}

.row > .icon {
  margin: 0 -4px;
  color: var(--text-secondary);
}

.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.row-text strong {
  font-weight: 600;
}

.row-text small {
  color: var(--text-secondary);
  font-size: 14px;
}

.list a .row-text small {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row .badge {
  max-width: 40%;
}

.steps {
  margin: 12px 0 0;
  padding: 0;
  list-style: none;
}

.steps .row {
  min-height: 0;
  padding: 6px 0;
}

.stage,
.stage form {
  display: flex;
  align-items: center;
}

.stage form {
  padding: 0 4px;
  border-left: 1px solid var(--border);
}

.stage .row {
  flex: 1;
  min-width: 0;
}

.stage .row::before {
  flex: none;
  width: 4px;
  height: 36px;
  border-radius: 2px;
  background: var(--border);
  content: "";
}

.stage.won .row::before {
  background: var(--accent);
}

.stage.lost .row::before {
  background: var(--danger);
}

.button.next-page {
  display: flex;
  flex: none;
  width: fit-content;
  margin: 0 auto 14px;
}
