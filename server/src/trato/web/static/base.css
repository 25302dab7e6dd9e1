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
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --border: rgb(148 163 184 / 35%);
  --control-height: 52px;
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
    --warning: #fbbf24;
    --warning-tint: rgb(251 191 36 / 20%);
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
  overflow-wrap: anywhere;
  accent-color: var(--accent);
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

[hidden] {
  display: none !important;
}

label,
legend,
.label {
  display: block;
  margin: 16px 0 6px;
  padding: 0;
  font-size: 14px;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: max(48px, var(--control-height));
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--muted);
  color: inherit;
  font: inherit;
}

select {
  padding-right: 44px;
  background: var(--muted) url("select-arrow.svg") right 14px center no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  display: block;
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  text-overflow: ellipsis;
  background: none;
  color: var(--text-secondary);
}

[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field {
  min-width: 0;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

.field > :first-child {
  margin-top: 0;
}

.hint,
.field-error {
  margin: 6px 0 0;
  color: var(--text-secondary);
  font-size: 13px;
}

.field-error {
  color: var(--danger);
  font-weight: 600;
}

.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  margin: 8px 0 0;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  font-size: 15px;
  cursor: pointer;
}

legend + .choice {
  margin-top: 0;
}

.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.choice input {
  flex: none;
  width: 20px;
  min-height: 20px;
  margin: 0;
}

.choice small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

button,
.button {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: calc(var(--control-height) * 0.38);
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

:is(button, .button):is(.outline, .danger) {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
}

:is(button, .button).danger {
  color: var(--danger);
}

:is(button, .button):is(:hover, :active) {
  opacity: 0.88;
}

:is(button, .button):disabled,
form[aria-busy] :is(button, .button) {
  opacity: 0.4;
  cursor: default;
}

.centered-page {
  max-width: 420px;
  margin: 0 auto;
  padding: 10vh 24px 32px;
}

.centered-page :is(button, .button) {
  width: 100%;
  margin-top: 24px;
}

.text-link {
  display: block;
  margin-top: 12px;
  padding: 12px;
  font-size: 15px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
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

.alert.success {
  background: var(--accent-tint);
  color: var(--accent);
}

.alert.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
