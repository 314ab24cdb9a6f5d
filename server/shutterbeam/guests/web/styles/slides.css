/* slideshow/Stage.js sets each slide's frame, the durations and the zoom. */
.slide {
  position: absolute;
  overflow: hidden;
  border-radius: 1vmin;
  animation: slide-fade-in var(--transition) ease-in-out;
  transition: var(--transition) ease-in-out;
  transition-property: left, top, width, height, opacity;
}

.slide.outgoing {
  opacity: 0;
}

.slide :is(.photo, .backdrop) {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.slide .backdrop {
  display: none;
}

[data-template='ken-burns'] .slide {
  border-radius: 0;
}

[data-template='ken-burns'] .backdrop {
  display: block;
  opacity: 0.55;
  transform: scale(1.2);
}

[data-template='ken-burns'] .slide .photo {
  object-fit: contain;
  transform-origin: var(--zoom-origin);
  animation: slide-zoom var(--zoom-duration) linear infinite alternate;
}

.slideshow.paused .slide .photo {
  animation-play-state: paused;
}

.new-badge {
  position: absolute;
  top: 2vmin;
  right: 2vmin;
  padding: 0.25em 0.9em;
  border-radius: 2em;
  background: var(--slideshow-accent);
  color: var(--slideshow-on-accent);
  font-size: max(0.6875rem, 2.2vmin);
  font-weight: 700;
  animation: slide-fade-in var(--transition) var(--badge-duration) reverse both;
}

@keyframes slide-fade-in {
  from {
    opacity: 0;
  }
}

@keyframes slide-zoom {
  from {
    transform: scale(var(--zoom-start));
  }
  to {
    transform: scale(var(--zoom-end));
  }
}

@media (prefers-reduced-motion: reduce) {
  .slide,
  [data-template='ken-burns'] .slide .photo {
    animation: none;
    transition: none;
  }
}
