/* A centred icon, title, explanation and action. */
.state {
  display: flex;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  max-width: 25rem;
  margin: 0 auto;
  padding: 48px 24px;
  text-align: center;
}

.state :is(h1, h2) {
  font-size: 1.25rem;
  letter-spacing: -0.01em;
}

.state > p {
  color: var(--text-muted);
  text-wrap: pretty;
}

.state > :is(.button, form) {
  margin-top: 16px;
}

.state-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 12px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card-gradient);
  color: var(--accent-soft);
}

.state-icon .icon {
  width: 36px;
  height: 36px;
}

.centered-page {
  display: grid;
  align-items: center;
  padding-top: 48px;
  background: var(--glow) top / 100% 55% no-repeat;
}

.centered-page .state {
  width: 100%;
}

.centered-page .state h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}

.eyebrow {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.pin-input {
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.field .pin-input {
  font-size: 1.5rem;
  font-weight: 600;
}

.page-header {
  position: absolute;
  z-index: 3;
  top: max(8px, env(safe-area-inset-top));
  right: max(calc(var(--gutter) - 8px), env(safe-area-inset-right));
}

.language-switch summary {
  display: grid;
  align-items: center;
  height: var(--target);
  padding: 0 4px;
  border-radius: 24px;
  cursor: pointer;
  list-style: none;
}

.language-switch summary::-webkit-details-marker {
  display: none;
}

/* A tap anywhere else lands on the summary, and so closes the menu. */
.language-switch[open] summary::before {
  position: fixed;
  inset: 0;
  content: '';
  cursor: default;
}

.language-name {
  display: flex;
  gap: 6px;
  align-items: center;
  height: 2.125rem;
  padding: 0 12px 0 10px;
  border: 1px solid rgb(255 255 255 / 14%);
  border-radius: 2rem;
  background: var(--scrim);
  font-size: 0.8125rem;
  font-weight: 500;
}

.language-name .icon {
  width: 1rem;
  height: 1rem;
}

.language-switch .menu {
  position: absolute;
  right: 4px;
  width: 11rem;
  box-shadow: var(--shadow);
}

.language-switch .menu-item {
  justify-content: space-between;
}

.page-footer {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 32px var(--gutter) max(16px, env(safe-area-inset-bottom));
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.page-footer a {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  min-width: var(--target);
  min-height: var(--target);
  color: var(--text-secondary);
}

.page-footer .icon {
  width: 1rem;
  height: 1rem;
}

.footer-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  align-items: center;
  justify-content: center;
}

.wordmark {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  font-weight: 600;
}

.wordmark img {
  border-radius: 6px;
}

.article {
  width: 100%;
  max-width: 44rem;
  margin: 0 auto;
  padding: 80px var(--gutter) 16px;
}

.article h1 {
  font-size: clamp(1.75rem, 5vw, 2.5rem);
  letter-spacing: -0.02em;
}

.article h2 {
  margin-top: 40px;
  padding-top: 32px;
  border-top: 1px solid var(--border);
  font-size: 1.375rem;
}

.article h3 {
  margin-top: 24px;
  font-size: 1rem;
  font-weight: 600;
}

.article p {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 1rem;
  line-height: 1.7;
}

.article .callout {
  margin-top: 20px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card-gradient);
  color: var(--text-primary);
}

.article .button {
  margin-top: 24px;
}
