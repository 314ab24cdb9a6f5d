import {screen} from '@testing-library/react-native';
import axios from 'axios';
import {Image} from 'expo-image';

/** Replaces expo-image's native loader with real requests and a cache. */
export const fakeImageLoader = () => {
  const cachedKeys = new Set();
  jest.spyOn(Image, 'loadAsync').mockImplementation(async source => {
    if (!cachedKeys.has(source.cacheKey)) {
      await axios.get(source.uri, {headers: source.headers});
      cachedKeys.add(source.cacheKey);
    }
    return {release: () => {}};
  });
};

export const findSlide = photo => screen.findByTestId(`slide-${photo.id}`);

/** Also finds a slide that is fading out. */
export const querySlide = photo =>
  screen.queryByTestId(`slide-${photo.id}`, {includeHiddenElements: true});
