/* The height does not depend on the photo, so a cover that arrives later moves nothing. */
.cover {
  position: relative;
  display: grid;
  align-items: end;
  min-height: clamp(15rem, 42svh, 26rem);
  padding: 72px var(--gutter) 12px;
  overflow: hidden;
  background: var(--glow);
  isolation: isolate;
  text-align: center;
}

.cover.compact {
  min-height: 12rem;
}

.cover img {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 30%;
}

/* The scrim follows the text's height, so that a long name is legible on a white photo. */
.has-photo .cover-text::before {
  position: absolute;
  z-index: -1;
  inset: -7rem -50vw -21px;
  background: linear-gradient(
    rgb(1 9 20 / 0%),
    rgb(1 9 20 / 8%) 1.75rem,
    rgb(1 9 20 / 30%) 4.5rem,
    rgb(1 9 20 / 58%) 7.5rem,
    var(--background) calc(100% - 9px)
  );
  content: '';
}

.cover-text {
  position: relative;
  display: grid;
  gap: 4px;
  justify-items: center;
  max-width: 64rem;
  margin: 0 auto;
}

.cover .eyebrow {
  color: var(--text-primary);
}

.cover h1 {
  font-size: clamp(2rem, 1.1rem + 3.6vw, 4.5rem);
  letter-spacing: -0.025em;
  line-height: 1.25;
}

.cover h1.long {
  font-size: clamp(1.375rem, 0.9rem + 2.2vw, 3rem);
}

.cover-details {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.cover-details > * + ::before {
  margin: 0 6px;
  color: var(--text-muted);
  content: '·';
}

.live-badge {
  color: var(--success);
  font-weight: 500;
}

.live-dot {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 5px;
  border-radius: 50%;
  background: currentColor;
}

.cover-action {
  display: grid;
  padding: 4px var(--gutter) 8px;
}

@media (min-width: 768px) {
  .cover {
    min-height: clamp(15rem, 62svh, 80rem);
    padding-bottom: 20px;
  }

  .cover.compact {
    min-height: 18rem;
  }

  .cover-text {
    gap: 8px;
  }

  .cover-details {
    font-size: 1rem;
  }

  .cover-action {
    grid-template-columns: 18rem;
    justify-content: center;
    padding-bottom: 16px;
  }
}
