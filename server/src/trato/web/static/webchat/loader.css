:host {
  all: initial !important;
  position: fixed !important;
  z-index: 2147483000 !important;
}

[hidden] {
  display: none !important;
}

button {
  position: fixed;
  right: 20px;
  bottom: calc(20px + env(safe-area-inset-bottom));
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: #007560;
  color: #ffffff;
  box-shadow: 0 6px 20px rgb(17 27 33 / 28%);
  cursor: pointer;
}

button:is(:hover, :active) {
  background: #00604f;
}

button:focus-visible {
  outline: 3px solid #00a884;
  outline-offset: 3px;
}

svg {
  width: 30px;
  height: 30px;
  fill: currentcolor;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.close-icon {
  fill: none;
  stroke-width: 2.5;
}

[aria-expanded="true"] .open-icon,
[aria-expanded="false"] .close-icon {
  display: none;
}

span {
  position: absolute;
  top: -6px;
  right: -6px;
  min-width: 12px;
  padding: 0 6px;
  border-radius: 12px;
  background: #b91c1c;
  font:
    700 13px/24px system-ui,
    sans-serif;
}

iframe {
  position: fixed;
  right: 20px;
  bottom: 92px;
  width: 380px;
  height: min(620px, calc(100% - 112px));
  border: 0;
  border-radius: 20px;
  box-shadow:
    0 0 0 1px rgb(148 163 184 / 25%),
    0 16px 48px rgb(17 27 33 / 24%);
}

@media (prefers-reduced-motion: no-preference) {
  iframe {
    animation: slide-in 160ms ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(12px);
  }
}

@media (max-width: 480px), (max-height: 520px) {
  iframe {
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  button[aria-expanded="true"] {
    display: none;
  }
}
