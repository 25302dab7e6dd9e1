:root {
  --background: #ffffff;
  --surface: #ffffff;
  --muted: #f0f2f5;
  --text: #111b21;
  --text-secondary: #54656f;
  --accent: #007560;
  --on-accent: #ffffff;
  --accent-tint: rgb(0 168 132 / 10%);
  --danger: #b91c1c;
  --danger-tint: rgb(239 68 68 / 15%);
  --border: rgb(148 163 184 / 35%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111b21;
    --surface: #202c33;
    --muted: #2a3942;
    --text: #e9edef;
    --text-secondary: #aebac1;
    --accent: #06cf9c;
    --on-accent: #111b21;
    --accent-tint: rgb(0 168 132 / 16%);
    --danger: #f87171;
    --danger-tint: rgb(239 68 68 / 20%);
    --border: rgb(255 255 255 / 12%);
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 -apple-system,
    Roboto,
    "Segoe UI",
    system-ui,
    sans-serif;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  margin: 0;
  font-size: 29px;
  font-weight: 800;
  letter-spacing: -0.8px;
  line-height: 1.15;
}

a {
  color: var(--accent);
}

label {
  display: block;
  margin: 16px 0 6px;
  font-size: 14px;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--muted);
  color: inherit;
  font: inherit;
}

button {
  min-height: 52px;
  padding: 0 24px;
  border: 0;
  border-radius: 20px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}

button:active {
  opacity: 0.88;
}

.centered-page {
  max-width: 420px;
  margin: 0 auto;
  padding: 10vh 24px 32px;
}

.centered-page button {
  width: 100%;
  margin-top: 24px;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  margin: 0 0 32px;
  font-size: 22px;
  font-weight: 800;
}

.secondary {
  margin: 8px 0;
  color: var(--text-secondary);
}

.alert {
  margin: 16px 0;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 14px;
  font-weight: 600;
}
