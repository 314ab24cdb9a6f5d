/* The styles that every guest page shares. */
@import '../styles/base.css';
@import '../styles/icons.css';
@import '../styles/controls.css';
@import '../styles/layout.css';
