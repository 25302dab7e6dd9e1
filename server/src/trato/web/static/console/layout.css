.sidebar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

.organization,
.account {
  display: flex;
  gap: 12px;
  align-items: center;
  min-width: 0;
  min-height: 44px;
  color: inherit;
  text-decoration: none;
}

.sidebar .organization strong {
  font-size: 18px;
  font-weight: 800;
  line-height: 1.2;
}

.sidebar .row-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#menu {
  flex-direction: column;
  gap: 2px;
  width: min(300px, 86vw);
  height: 100dvh;
  margin: 0 0 0 auto;
  padding: 16px 12px;
  border: 0;
  background: var(--surface);
  color: inherit;
}

#menu:popover-open {
  display: flex;
}

#menu::backdrop {
  background: rgb(0 0 0 / 40%);
}

/* A popover's backdrop lets the tap that dismisses it reach the page. */
body:has(#menu:popover-open) :is(main, .organization) {
  pointer-events: none;
}

#menu > a {
  display: flex;
  flex: none;
  gap: 12px;
  align-items: center;
  min-height: 46px;
  padding: 0 12px;
  border-radius: 14px;
  color: var(--text-secondary);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
  outline-offset: -2px;
}

#menu > a:hover {
  background: var(--muted);
}

#menu > a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}

.account {
  flex: none;
  margin-top: auto;
  padding: 16px 0 0 4px;
}

.page {
  max-width: 824px;
  margin: 0 auto;
  padding: 20px 16px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: start;
  margin-bottom: 20px;
}

.page-header > :first-child {
  flex: 1 1 320px;
  min-width: 0;
}

.page-header .secondary {
  margin-bottom: 0;
}

.back-link {
  display: inline-flex;
  gap: 2px;
  align-items: center;
  min-height: 44px;
  margin: -12px 0 0 -6px;
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
}

@media (min-width: 900px) {
  body {
    padding-left: 272px;
  }

  .sidebar {
    position: fixed;
    inset: 0 auto 0 0;
    flex-direction: column;
    align-items: stretch;
    width: 272px;
    padding: 24px 0 0;
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }

  .organization {
    margin: 0 20px;
  }

  .sidebar .menu-button {
    display: none;
  }

  #menu:not(:popover-open) {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
    height: auto;
    margin: 0;
    background: none;
  }

  .page {
    padding: 40px 32px 64px;
  }
}
