const {randomUUID} = require('node:crypto');
const http = require('node:http');
const axios = require('axios');
const sharp = require('sharp');

const {encodeMultipartFrame} = require('./multipart');
const {getStack} = require('./stack');
const {waitUntil} = require('./waitUntil');

// Node would reuse a socket that the server closed while Jest was compiling.
// The app's own client inherits this default in screen tests.
axios.defaults.httpAgent = new http.Agent({keepAlive: false});

const PASSWORD = 'correct-horse-battery';

/** An axios instance for the test server whose calls resolve to the body. */
const createClient = token => {
  const client = axios.create({
    baseURL: getStack().apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  client.interceptors.response.use(
    response => response.data,
    ({config, response, message}) => {
      const cause = response ? JSON.stringify(response.data) : message;
      const error = new Error(`${config.method} ${config.url}: ${cause}`);
      throw Object.assign(error, {status: response?.status});
    },
  );
  return client;
};

/** Creates a JPEG of one `color`, optionally with sharp's `exif` directories. */
const createJpeg = ({
  color = '#D2452B',
  width = 600,
  height = 400,
  exif,
} = {}) =>
  sharp({create: {width, height, channels: 3, background: color}})
    .withExif(exif ?? {})
    .jpeg()
    .toBuffer();

const createAccountHelpers = api => {
  let uploadCount = 0;

  /** Sends the Buffer `data` as the multipart field `file`, beside `fields`. */
  const sendFile = (url, data, {method = 'post', ...fields} = {}) => {
    const boundary = randomUUID();
    const {head, tail} = encodeMultipartFrame(boundary, fields);
    return api.request({
      method,
      url,
      data: Buffer.concat([head, data, tail]),
      headers: {'Content-Type': `multipart/form-data; boundary=${boundary}`},
    });
  };

  const createEvent = fields =>
    api.post('/events', {
      name: 'Spring Gala',
      date: new Date().toISOString().slice(0, 10),
      timeZone: 'UTC',
      ...fields,
    });

  /** Uploads `data` (default: a plain JPEG) and resolves once it is graded. */
  const uploadPhoto = async (eventId, {data, ...fields} = {}) => {
    uploadCount += 1;
    const fileName = `DSC_${String(uploadCount).padStart(4, '0')}.JPG`;
    const {id} = await sendFile(
      `/events/${eventId}/photos`,
      data ?? (await createJpeg()),
      {fileName, ...fields},
    );
    return waitUntil(async () => {
      const photo = await api.get(`/photos/${id}`);
      return photo.status !== 'processing' && photo;
    });
  };

  return {createEvent, sendFile, uploadPhoto};
};

/** Registers a new user. `credits` is 0, 10 or 1000, from the seed's codes. */
const createAccount = async ({credits = 0, displayName = 'Studio'} = {}) => {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  };
  const {token, user} = await createClient().post('/auth/register', {
    ...credentials,
    displayName,
  });
  const api = createClient(token);
  if (credits > 0) {
    await api.post('/credits/redeem', {code: `DEV${credits}`});
  }
  return {
    ...credentials,
    token,
    user: {...user, creditBalance: credits},
    api,
    ...createAccountHelpers(api),
  };
};

module.exports = {createAccount, createClient, createJpeg};
