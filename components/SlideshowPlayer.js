const SlideshowPlayer = () => null;

export default SlideshowPlayer;
