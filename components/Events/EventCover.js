import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {gradients, sizes} from '../../constants/theme';
import {Icon, PhotoImage} from '../common';

// Faces are usually above the center, where a centered crop would cut them off.
const COVER_POSITION = {top: '25%', left: '50%'};

/** The event's cover photo, or a calendar tile until it has one. */
const EventCover = ({event, rendition, iconSize = sizes.iconLarge, style}) =>
  event.cover ? (
    <PhotoImage
      photo={event.cover}
      rendition={rendition}
      contentPosition={COVER_POSITION}
      style={style}
    />
  ) : (
    <LinearGradient
      colors={gradients.placeholder}
      style={[styles.placeholder, style]}>
      <Icon name="calendar-outline" size={iconSize} color="accentSoft" />
    </LinearGradient>
  );

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});

export default EventCover;
