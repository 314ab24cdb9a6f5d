.line-card {
  --line-green: #06c755;

  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  row-gap: 12px;
  align-items: center;
  max-width: 32rem;
  margin: 0 var(--gutter) 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card-gradient);
}

.line-card h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}

.line-card .note {
  overflow-wrap: anywhere;
}

.line-card-icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  margin-inline-end: 12px;
  border-radius: 50%;
  background: var(--surface-raised);
  color: var(--line-green);
}

[data-link='not_friend'] .line-card-icon {
  color: var(--warning);
}

[data-link='paused'] .line-card-icon {
  color: var(--text-muted);
}

.button.line-start {
  grid-column: 1 / -1;
  border-color: transparent;
  background: var(--line-green);
  color: var(--background);
}

.line-unlink {
  min-height: var(--target);
  padding: 0 4px 0 12px;
  color: var(--accent-soft);
  font-size: 0.875rem;
  font-weight: 600;
}
