import {Image} from 'expo-image';
import {useEffect, useState} from 'react';

import {useApi} from '../../tools/api/ApiProvider';
import {getPhotoSource} from '../../tools/api/photoSource';
import {INITIAL_STATE, Player} from '../../tools/slideshow/Player';

/** Leaves the photo in expo-image's disk cache, where its slide then finds it. */
const preloadPhoto = async (api, photo) => {
  const image = await Image.loadAsync(getPhotoSource(api, photo, 'graded'));
  image.release();
};

/** Plays `photos`, and returns the Player's state. */
export const usePlayer = (photos, {template, intervalSec, isPaused}) => {
  const api = useApi();
  const [state, setState] = useState(INITIAL_STATE);
  const [player] = useState(
    () =>
      new Player({
        loadImage: photo => preloadPhoto(api, photo),
        onChange: setState,
      }),
  );

  useEffect(() => {
    player.setPhotos(photos);
  }, [player, photos]);

  useEffect(() => {
    player.play({template, intervalSec, isPaused});
    return () => player.stop();
  }, [player, template, intervalSec, isPaused]);

  return state;
};
