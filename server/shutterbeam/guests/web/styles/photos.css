.toolbar {
  position: sticky;
  z-index: 2;
  top: 0;
  display: flex;
  align-items: center;
  padding: 0 calc(var(--gutter) - 12px) 0 var(--gutter);
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

.tabs {
  display: flex;
  flex: 1;
  margin-bottom: -1px;
}

.tabs button {
  min-height: var(--target);
  padding: 2px 4px 0;
  border-bottom: 2px solid transparent;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
  outline-offset: -3px;
  transition: color var(--motion);
}

.tabs button:not(:only-child) {
  flex: 1;
}

.tabs [aria-selected='true'] {
  border-color: currentColor;
  color: var(--text-primary);
}

.chips {
  display: flex;
  gap: 8px;
  padding: 4px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

/* The transparent border extends the touch target beyond the visible chip. */
.chip {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  min-height: var(--target);
  padding: 0 14px;
  border-block: 7px solid transparent;
  border-radius: 17px / 24px;
  background: var(--surface-raised) padding-box;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  outline-offset: -4px;
  white-space: nowrap;
}

.chip[aria-pressed='true'],
.chip.light {
  background-color: var(--text-primary);
  color: var(--background);
}

.chip .icon {
  width: 1rem;
  height: 1rem;
}

/* The minimum height keeps the footer off the first screen while the grid is laid out. */
[role='tabpanel'] {
  min-height: calc(100svh - var(--target));
}

[role='tabpanel']:has(.state:not([hidden])) {
  min-height: 0;
}

.new-photos {
  position: sticky;
  z-index: 1;
  top: var(--target);
  display: flex;
  align-items: start;
  justify-content: center;
  height: 0;
}

.new-photos .chip {
  margin-top: 12px;
  animation: drop-in var(--motion) ease-out;
  filter: drop-shadow(0 4px 10px rgb(0 0 0 / 50%));
}

/* PhotoGrid.js positions the tiles, and keeps the scroll position by itself. */
.photo-grid {
  position: relative;
  overflow-anchor: none;
}

.tile {
  position: absolute;
  top: 0;
  left: 0;
  overflow: hidden;
  background: var(--surface-raised);
  outline-offset: -3px;
  outline-width: 3px;
  scroll-margin-top: var(--target);
}

.tile img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
  opacity: 0;
  transition:
    opacity var(--motion),
    filter var(--motion);
}

.tile img.loaded {
  opacity: 1;
}

.tile:active img {
  filter: brightness(0.8);
}

.loading-row {
  display: grid;
  place-items: center;
  height: 96px;
}

.banner {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: var(--target);
  padding: 0 16px;
  border: 1px solid #5c4517;
  border-radius: var(--radius);
  background: #15160f;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.banner p {
  flex: 1;
  padding: 10px 0;
}

.banner :is(.icon, button) {
  color: var(--warning);
}

.banner button {
  flex: none;
  min-width: var(--target);
  min-height: var(--target);
  font-weight: 600;
}

.load-error {
  max-width: 30rem;
  margin: 16px max(var(--gutter), 50% - 15rem);
}

/* Notices float over the page, and over the viewer, without moving either. */
.notices {
  position: fixed;
  z-index: 100001;
  inset: auto 16px max(16px, env(safe-area-inset-bottom));
  display: grid;
  gap: 8px;
  justify-items: center;
  pointer-events: none;
}

.is-viewing .notices {
  bottom: calc(88px + env(safe-area-inset-bottom));
}

.notices > * {
  max-width: 30rem;
  box-shadow: var(--shadow);
}

.toast {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--text-primary);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 500;
}

.toast:empty {
  display: none;
}

@keyframes drop-in {
  from {
    opacity: 0;
    transform: translateY(-8px);
  }
}

@media (hover: hover) {
  .tile:hover img {
    filter: brightness(1.08);
  }
}

@media (min-width: 768px) {
  .tabs {
    gap: 24px;
  }

  .tabs button {
    font-size: 0.9375rem;
  }

  .tabs button:not(:only-child) {
    flex: none;
  }

  .photo-grid {
    margin: 12px var(--gutter) 0;
  }

  .chips {
    padding-block: 12px 0;
  }

  .tile {
    border-radius: 4px;
  }
}
