@import './page.css';
@import '../styles/slideshow.css';
@import '../styles/slides.css';
