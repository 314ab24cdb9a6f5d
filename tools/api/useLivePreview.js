import {hashKey, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useApi} from './ApiProvider';
import {useSample} from './presets';
import {memoryOnly} from './queryCache';

/**
 * Has the server render the sample photo with `fields`. One request runs at a
 * time and the next takes the latest `fields`, so a drag builds no backlog and
 * responses cannot arrive out of order. `preview` is the last response, which
 * stays through later requests and errors.
 */
export const useLivePreview = (path, fields) => {
  const api = useApi();
  const latestKey = ['previews', path, fields, useSample().data?.id ?? null];
  const [queryKey, setQueryKey] = useState(latestKey);
  const [preview, setPreview] = useState();

  const {data, error, isFetching, refetch} = useQuery({
    ...memoryOnly,
    queryKey,
    queryFn: ({signal}) => api.post(path, queryKey[2], {signal}),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (data && data !== preview) {
    setPreview(data);
  }
  if (!isFetching && hashKey(queryKey) !== hashKey(latestKey)) {
    setQueryKey(latestKey);
  }
  return {preview, error, retry: refetch};
};
