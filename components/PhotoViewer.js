const PhotoViewer = () => null;

export default PhotoViewer;
