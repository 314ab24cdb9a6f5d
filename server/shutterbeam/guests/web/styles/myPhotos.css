/* PhotoGrid.js compensates for this section's growth, so the browser must not. */
#mine-panel {
  overflow-anchor: none;
}

.my-photos-header {
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 12px calc(var(--gutter) - 12px) 12px var(--gutter);
}

.my-photos-header > div {
  flex: 1;
}

.my-photos-header h2,
.candidates h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

.my-photos-actions {
  display: grid;
  gap: 8px;
  padding: 0 var(--gutter) 16px;
}

.candidates {
  margin: 0 var(--gutter) 16px;
  padding-top: 12px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card-gradient);
}

.candidates > :is(h2, p) {
  padding: 0 16px;
}

.candidates ul {
  display: flex;
  gap: 12px;
  padding: 12px 16px 16px;
  overflow-x: auto;
  list-style: none;
  scrollbar-width: thin;
}

.candidate {
  display: grid;
  flex: none;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 13rem;
}

.candidate-photo {
  grid-column: 1 / -1;
  height: 8.75rem;
  overflow: hidden;
  border-radius: 8px;
  background: var(--background);
}

.candidate img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.candidate .button {
  padding: 4px;
  font-size: 0.875rem;
}

.selfie-frame {
  position: relative;
  display: grid;
  place-items: center;
  justify-self: center;
  width: 104px;
  height: 104px;
  color: var(--accent-soft);
}

.selfie-frame > * {
  grid-area: 1 / 1;
}

.selfie-frame .icon-scan {
  width: 100%;
  height: 100%;
  color: var(--accent);
}

.selfie-frame .icon-person {
  width: 40px;
  height: 40px;
}

.selfie-frame img {
  z-index: 1;
  width: 88px;
  height: 88px;
  border-radius: 50%;
  object-fit: cover;
}

.selfie-frame .spinner {
  width: 100%;
  height: 100%;
  border-width: 3px;
}

.searching {
  padding: 32px 0 48px;
  text-align: center;
}

.consent {
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface-raised);
  color: var(--text-secondary);
  font-size: 0.875rem;
  cursor: pointer;
}

.consent input {
  display: grid;
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  border: 2px solid var(--text-muted);
  border-radius: 6px;
  appearance: none;
  cursor: pointer;
}

.consent input:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.consent input:checked::before {
  background: var(--background);
  content: '';
  mask-image: url('icons/checkmark-outline.svg');
  mask-size: contain;
}

.privacy-note a {
  display: block;
  width: fit-content;
  margin: 0 auto -12px;
  padding: 8px 12px 12px;
}

@media (max-height: 700px) {
  [data-state='form'] .selfie-frame {
    display: none;
  }
}

@media (min-width: 768px) {
  .my-photos-actions {
    display: flex;
  }
}
