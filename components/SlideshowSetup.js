const SlideshowSetup = () => null;

export default SlideshowSetup;
