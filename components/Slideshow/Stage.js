import {computeFrames} from '../../tools/slideshow/appearance';
import Slide from './Slide';
import {usePlayer} from './usePlayer';

/** Plays `photos` in a parent of `size`. */
const Stage = ({photos, settings, size, unit, isPaused}) => {
  const {slides, outgoingSlide} = usePlayer(photos, {...settings, isPaused});

  const listTiles = tileSlides => {
    const frames = computeFrames(
      settings.template,
      tileSlides.map(slide => slide.photo),
      size,
    );
    return tileSlides.map((slide, index) => ({slide, frame: frames[index]}));
  };

  // The outgoing slide fades out in the frame that it had before the latest came.
  const latestKey = Math.max(...slides.map(slide => slide.key));
  const outgoingTiles = outgoingSlide
    ? listTiles(
        slides.map(slide => (slide.key === latestKey ? outgoingSlide : slide)),
      ).filter(({slide}) => slide === outgoingSlide)
    : [];

  // Key order keeps each view at its index, and draws the latest slide on top.
  return [...outgoingTiles, ...listTiles(slides)]
    .sort((first, second) => first.slide.key - second.slide.key)
    .map(({slide, frame}) => (
      <Slide
        key={slide.key}
        slide={slide}
        frame={frame}
        settings={settings}
        unit={unit}
        isOutgoing={slide === outgoingSlide}
        isPaused={isPaused}
      />
    ));
};

export default Stage;
