/* The venue page. Sizes are in vmin, so a 4K screen has the layout of a phone. */
.slideshow {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--slideshow-background);
  color: var(--slideshow-text);
}

.stage {
  position: relative;
  flex: 1;
  overflow: hidden;
}

.waiting {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 1.5vmin;
  align-items: center;
  justify-content: center;
  padding: 6vmin;
  font-size: max(0.875rem, 2.8vmin);
  text-align: center;
  text-wrap: balance;
}

.waiting .icon {
  width: 4.5em;
  height: 4.5em;
  margin-bottom: 0.75em;
  color: var(--slideshow-accent);
}

.waiting h2 {
  font-size: 1.8em;
}

/* Without the QR code, the panel is one line below the stage. */
.panel {
  display: grid;
  justify-content: center;
  padding: 1.6vmin 4vmin;
  font-size: max(0.75rem, 2.6vmin);
}

.panel-title {
  display: flex;
  gap: 0.7em;
  align-items: center;
  min-width: 0;
}

.panel-title::before {
  flex: none;
  width: 1.8em;
  height: 0.2em;
  border-radius: 1em;
  background: var(--slideshow-accent);
  content: '';
}

.panel h1 {
  font-size: 1em;
  letter-spacing: -0.01em;
}

.slideshow:not(.has-qr) :is(.qr-code, .qr-caption) {
  display: none;
}

.has-qr .panel-title {
  flex-direction: column;
}

.has-qr .panel h1 {
  font-size: 1.75em;
}

.has-qr.has-long-name .panel h1 {
  font-size: max(0.6875rem, 3vmin);
}

.qr-code {
  width: 30vmin;
  aspect-ratio: 1;
  border: 0.6vmin solid var(--slideshow-accent);
  border-radius: 2vmin;
}

.qr-caption {
  font-weight: 500;
  text-wrap: balance;
}

@media (orientation: landscape) {
  .slideshow.has-qr {
    flex-direction: row;
  }

  .has-qr .panel {
    grid-template-columns: 100%;
    gap: 3vmin;
    place-content: center;
    justify-items: center;
    width: 40vmin;
    padding: 3vmin;
    text-align: center;
  }

  /* The stage's own margin is already on this side. */
  .has-qr:not([data-template='ken-burns']) .panel {
    padding-inline: 1.25vmin 4.75vmin;
  }
}

@media (orientation: portrait) {
  .has-qr .panel {
    grid-template-columns: auto minmax(0, 1fr);
    gap: 1.5vmin 5vmin;
    padding: 5vmin;
    font-size: max(0.8125rem, 3vmin);
  }

  .has-qr .panel-title {
    grid-area: 1 / 2;
    align-items: start;
    align-self: end;
  }

  .qr-code {
    grid-area: 1 / 1 / span 2;
    align-self: center;
    width: max(30vmin, 120px);
  }
}

.controls {
  position: absolute;
  top: 12px;
  left: 12px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  transition: opacity var(--motion);
}

.controls :is(.icon-button, .connection) {
  border: 1px solid rgb(255 255 255 / 18%);
  background: var(--scrim);
  color: var(--text-primary);
}

.controls [role='status'] {
  order: 1;
}

#qr-button[aria-pressed='true'] {
  background: var(--text-primary);
  color: var(--background);
}

.connection {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: var(--target);
  padding: 0 16px;
  border-radius: var(--target);
}

.idle {
  cursor: none;
}

.idle .controls {
  opacity: 0;
  pointer-events: none;
}

.icon-pause {
  mask-image: url('icons/pause.svg');
}
[aria-pressed='true'] .icon-pause {
  mask-image: url('icons/play.svg');
}
.icon-qr-code {
  mask-image: url('icons/qr-code-outline.svg');
}
.icon-fullscreen {
  mask-image: url('icons/expand-outline.svg');
}
[aria-pressed='true'] .icon-fullscreen {
  mask-image: url('icons/contract-outline.svg');
}
