@import './page.css';
@import '../styles/cover.css';
@import '../styles/photos.css';
@import '../styles/myPhotos.css';
@import '../styles/line.css';
@import '../styles/dialogs.css';
@import '../styles/viewer.css';
