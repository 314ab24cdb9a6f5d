@import 'photoswipe/style.css';

.pswp {
  --pswp-bg: var(--background);
  --pswp-placeholder-bg: var(--surface-raised);
  --pswp-error-text-color: var(--text-secondary);
}

.pswp__top-bar {
  top: env(safe-area-inset-top);
}

.pswp__top-bar::before {
  position: absolute;
  z-index: -1;
  inset: 0;
  background: linear-gradient(var(--scrim), transparent);
  content: '';
}

.pswp__caption {
  align-self: center;
  margin-left: 20px;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.pswp__button {
  color: var(--text-primary);
}

.pswp__button .icon {
  display: block;
  width: 24px;
  height: 24px;
  margin: auto;
  pointer-events: none;
}

.pswp__button--close .icon {
  width: 30px;
  height: 30px;
}

.pswp__button--arrow .icon {
  width: 36px;
  height: 36px;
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
