import {useMemo} from 'react';

import {useApi} from '../../tools/api/ApiProvider';
import {getPhotoSource} from '../../tools/api/photoSource';
import RemoteImage from './RemoteImage';

/**
 * A cached rendition of a server photo; `photo` needs `id` and `version`. Other
 * props go to expo-image.
 */
const PhotoImage = ({photo, rendition = 'thumbnail', ...props}) => {
  const api = useApi();
  const {id, version} = photo;
  const source = useMemo(
    () => getPhotoSource(api, {id, version}, rendition),
    [api, id, version, rendition],
  );

  return <RemoteImage source={source} recyclingKey={id} {...props} />;
};

export default PhotoImage;
