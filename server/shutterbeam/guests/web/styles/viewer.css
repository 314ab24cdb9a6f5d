@import 'photoswipe/style.css';

.pswp {
  --pswp-bg: var(--background);
  --pswp-placeholder-bg: var(--surface-raised);
  --pswp-icon-color-secondary: var(--background);
  --pswp-error-text-color: var(--text-secondary);
}

.pswp__top-bar {
  top: env(safe-area-inset-top);
}

.pswp__counter {
  margin-top: 16px;
  font-variant-numeric: tabular-nums;
  opacity: 1;
}

.viewer-actions {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  justify-content: center;
  padding: 16px 8px max(8px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--scrim) 40%);
}

.viewer-actions button {
  display: flex;
  flex: 0 1 6.5rem;
  flex-direction: column;
  gap: 4px;
  align-items: center;
  min-height: 56px;
  padding: 8px 2px;
  border-radius: var(--radius);
  font-size: 0.75rem;
  font-weight: 500;
}

.viewer-actions button:active {
  background: var(--surface-pressed);
}

.viewer-actions .icon {
  width: 1.5rem;
  height: 1.5rem;
}

@media (hover: hover) {
  .viewer-actions button:hover {
    background: var(--surface-raised);
  }
}
