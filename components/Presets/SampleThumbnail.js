import {useMemo} from 'react';

import {useApi} from '../../tools/api/ApiProvider';
import {useSample} from '../../tools/api/presets';
import {RemoteImage} from '../common';

/** The server's rendering of the sample at `path`, cached per `version`. */
const SampleThumbnail = ({path, version = '', style}) => {
  const api = useApi();
  const {data: sample} = useSample();
  const source = useMemo(() => {
    if (!sample) {
      return null;
    }
    const cacheVersion = encodeURIComponent(`${sample.id}${version}`);
    const uri = api.getUrl(`${path}?v=${cacheVersion}`);
    return {uri, cacheKey: uri, headers: api.getHeaders()};
  }, [api, path, sample, version]);

  return <RemoteImage aria-hidden source={source} style={style} />;
};

export default SampleThumbnail;
