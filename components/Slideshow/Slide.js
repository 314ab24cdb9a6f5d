import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {colors, radii} from '../../constants/theme';
import {
  getKenBurnsMotion,
  getTextColor,
  NEW_BADGE_MS,
  TRANSITION_MS,
} from '../../tools/slideshow/appearance';
import {PhotoImage} from '../common';
import SlideText from './SlideText';

const BACKDROP_BLUR_RADIUS = 24;

const slideMotion = {
  animationName: {from: {opacity: 0}},
  animationDuration: TRANSITION_MS,
  animationTimingFunction: 'ease-in-out',
  transitionProperty: ['left', 'top', 'width', 'height', 'opacity'],
  transitionDuration: TRANSITION_MS,
  transitionTimingFunction: 'ease-in-out',
};

const badgeMotion = {
  animationName: {to: {opacity: 0}},
  animationDelay: NEW_BADGE_MS,
  animationDuration: TRANSITION_MS,
  animationFillMode: 'forwards',
};

const getZoomStyle = (slide, intervalSec, isPaused) => {
  const motion = getKenBurnsMotion(slide.key, intervalSec);
  return {
    transformOrigin: motion.origin,
    animationName: {
      from: {transform: [{scale: motion.startScale}]},
      to: {transform: [{scale: motion.endScale}]},
    },
    animationDuration: motion.durationMs,
    animationTimingFunction: 'linear',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationPlayState: isPaused ? 'paused' : 'running',
  };
};

const Slide = ({slide, frame, settings, unit, isOutgoing, isPaused}) => {
  const {t} = useTranslation('slideshow');
  const hasMotion = !useReducedMotion();
  const {template, intervalSec, accentColor} = settings;
  const isKenBurns = template === 'ken-burns';

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(slide.isNew ? 'newPhoto' : 'photo')}
      aria-hidden={isOutgoing}
      testID={`slide-${slide.photo.id}`}
      style={[
        styles.slide,
        frame,
        {borderRadius: isKenBurns ? 0 : unit, opacity: isOutgoing ? 0 : 1},
        hasMotion && slideMotion,
      ]}>
      {isKenBurns && (
        <PhotoImage
          photo={slide.photo}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[styles.image, styles.backdrop]}
        />
      )}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          isKenBurns && hasMotion && getZoomStyle(slide, intervalSec, isPaused),
        ]}>
        <PhotoImage
          photo={slide.photo}
          rendition="graded"
          contentFit={isKenBurns ? 'contain' : 'cover'}
          cachePolicy="disk"
          // A tile grows after it has loaded, and Ken Burns zooms into it.
          allowDownscaling={false}
          transition={0}
          style={styles.image}
        />
      </Animated.View>
      {slide.isNew && (
        <Animated.View
          style={[
            styles.badge,
            {
              margin: 2 * unit,
              paddingHorizontal: 2.4 * unit,
              paddingVertical: 0.6 * unit,
              backgroundColor: accentColor,
            },
            badgeMotion,
          ]}>
          <SlideText isBold size={3 * unit} color={getTextColor(accentColor)}>
            {t('new')}
          </SlideText>
        </Animated.View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  slide: {position: 'absolute', overflow: 'hidden'},
  image: {...StyleSheet.absoluteFill, backgroundColor: colors.transparent},
  backdrop: {opacity: 0.55, transform: [{scale: 1.2}]},
  badge: {alignSelf: 'flex-end', borderRadius: radii.pill},
});

export default Slide;
