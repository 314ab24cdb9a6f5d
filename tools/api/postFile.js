import {parseJson} from '../parseJson';

/**
 * Posts a file to `route` with the native uploader, and resolves to the response body. The
 * request bypasses the transport of `client`, but shares its token, 401 handling and errors.
 *
 * @param {object} client From `createApiClient`.
 * @param {import('../uploads/types').UploadFile} uploadFile
 */
export const postFile = async (client, uploadFile, {route, ...request}) => {
  const headers = client.getHeaders();
  const url = client.getUrl(route);
  const response = await uploadFile({...request, url, headers});
  const body = parseJson(response.body);
  return client.handleResponse({...response, body}, headers);
};
