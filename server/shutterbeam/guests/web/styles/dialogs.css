/* A bottom sheet on phones, and a centred card on larger screens. */
.sheet {
  width: 100%;
  max-width: none;
  max-height: 94dvh;
  margin: auto 0 0;
  padding: 0;
  overscroll-behavior: contain;
  border: 1px solid var(--border);
  border-width: 1px 0 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);
  color: inherit;
}

.sheet[open] {
  animation: slide-up var(--motion) ease-out;
}

.sheet::backdrop {
  background: rgb(0 4 10 / 76%);
}

html:has(.sheet[open]),
html.is-viewing {
  overflow: hidden;
  /* Without this, hiding the scrollbar would lay the grid out again. */
  scrollbar-gutter: stable;
}

.sheet-header {
  position: sticky;
  z-index: 2;
  top: 0;
  display: flex;
  align-items: center;
  padding: 8px 8px 4px 20px;
  background: var(--surface);
}

.sheet-header h2 {
  flex: 1;
  font-size: 1.0625rem;
  font-weight: 600;
}

.sheet-body {
  padding: 4px 20px max(20px, env(safe-area-inset-bottom));
}

.sheet-text {
  color: var(--text-secondary);
  text-wrap: pretty;
}

.sheet .centered {
  text-align: center;
}

.hour-list {
  display: grid;
  gap: 8px;
}

.hour-list h3:not(:lang(en)) {
  letter-spacing: 0;
}

.hour-list h3:not(:first-child) {
  margin-top: 12px;
}

.hour {
  display: grid;
  grid-template-columns: 4.75rem 1fr 6rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.hour .note {
  text-align: end;
}

.hour-bar {
  min-width: 6px;
  height: 6px;
  border-radius: 3px;
  background: linear-gradient(90deg, #1a4a7c, #3a8fc7);
}

.save-preview {
  justify-self: center;
  max-width: 100%;
  max-height: min(40dvh, 20rem);
  border-radius: 8px;
  object-fit: contain;
}

@keyframes slide-up {
  from {
    opacity: 0;
    transform: translateY(24px);
  }
}

@media (min-width: 600px) {
  .sheet {
    width: 27rem;
    max-height: min(90dvh, 46rem);
    margin: auto;
    border-width: 1px;
    border-radius: 20px;
  }
}
