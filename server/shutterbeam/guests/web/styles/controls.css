.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: var(--target);
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface-raised);
  color: var(--text-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--background);
}

.button.danger {
  color: var(--danger);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;
  color: var(--text-secondary);
}

.icon-button .icon {
  width: 1.375rem;
  height: 1.375rem;
}

.menu-item {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  color: var(--text-primary);
  text-align: start;
  text-decoration: none;
}

.menu-item.danger {
  color: var(--danger);
}

.menu {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface-raised);
}

.menu > * + * {
  border-top: 1px solid var(--border);
}

.menu :focus-visible {
  outline-offset: -3px;
}

:is(.button, .icon-button, .menu-item, .chip) {
  transition:
    filter var(--motion),
    opacity var(--motion),
    background-color var(--motion);
}

:is(.button, .icon-button, .menu-item, .chip):active,
button:disabled {
  opacity: 0.65;
}

@media (hover: hover) {
  :is(.button, .chip):hover {
    filter: brightness(1.15);
  }

  :is(.icon-button, .menu-item):hover {
    background-color: var(--surface-pressed);
  }
}

.stack {
  display: grid;
  gap: 12px;
  width: 100%;
}

.field {
  display: grid;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  text-align: start;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: var(--target);
  padding: 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text-primary);
  /* iOS zooms the page when a focused field's text is below 16 px. */
  font-size: 1rem;
  font-weight: 400;
  outline-offset: -1px;
  resize: none;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error-text {
  color: var(--danger);
  font-size: 0.875rem;
  text-align: start;
  text-wrap: pretty;
}

.error-text:empty {
  display: none;
}

.note {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.spinner {
  display: inline-block;
  flex: none;
  width: 24px;
  height: 24px;
  border: 2px solid var(--border);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
