/* The tokens repeat the app's theme. */
:root {
  --background: #010914;
  --surface: #010e1e;
  --surface-raised: #111d2e;
  --surface-pressed: #1b2b42;
  --border: #1a2d45;
  --border-strong: #5d7491;
  --card-gradient: linear-gradient(#011a35, #010e1e);
  --glow: radial-gradient(90% 90% at 50% 0, #0a3563, transparent);
  --scrim: rgb(1 9 20 / 72%);
  --text-primary: #fff;
  --text-secondary: #c5d0dc;
  --text-muted: #9fb1c7;
  --accent: #00a0e9;
  --accent-soft: #7fb6ff;
  --success: #7bc47f;
  --warning: #f5a623;
  --danger: #ff6b6b;
  --gutter: 16px;
  --radius: 12px;
  --target: 3rem;
  --motion: 200ms;
  --shadow: 0 8px 28px rgb(0 0 0 / 45%);
  color-scheme: dark;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2')
    format('woff2');
}

*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  background: var(--background);
  color: var(--text-primary);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  text-size-adjust: 100%;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html:lang(th) {
  line-height: 1.7;
}

html:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  margin: 0;
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2,
h3,
p,
ul {
  margin: 0;
}

h1,
h2,
h3 {
  line-height: 1.4;
  text-wrap: balance;
}

a {
  color: var(--accent-soft);
  text-underline-offset: 3px;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 2px solid var(--accent-soft);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (min-width: 768px) {
  :root {
    --gutter: 32px;
  }
}

@media (min-width: 2200px) {
  html {
    font-size: 125%;
  }
}

@media (min-width: 3200px) {
  html {
    font-size: 175%;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --motion: 0s;
  }
}
