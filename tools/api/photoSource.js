/**
 * Returns the expo-image source of a photo's rendition. The cache key omits the
 * token, so a renewal does not invalidate cached images.
 *
 * @param {'thumbnail' | 'graded' | 'original_preview'} rendition
 */
export const getPhotoSource = (api, {id, version}, rendition) => {
  const uri = api.getUrl(`/photos/${id}/${rendition}?v=${version}`);
  return {uri, cacheKey: uri, headers: api.getHeaders()};
};
