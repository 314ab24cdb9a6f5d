const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const axios = require('axios');

const {encodeMultipartFrame} = require('./multipart');
const {getStack} = require('./stack');
const {waitUntil} = require('./waitUntil');

const PORTRAIT_PATH = path.join(__dirname, '../photos/portrait_astronaut.jpg');
const PORTRAIT = fs.readFileSync(PORTRAIT_PATH);

const http = axios.create({
  maxRedirects: 0,
  validateStatus: status => status < 400,
});

const createUserId = name =>
  `U${createHash('sha256').update(name).digest('hex').slice(0, 32)}`;

const getUserUrl = name =>
  `${getStack().standInsUrl}/line/users/${createUserId(name)}`;

const getCookie = (response, name) =>
  response.headers['set-cookie']
    .find(cookie => cookie.startsWith(`${name}=`))
    .split(';')[0];

/** Resolves to what the LINE stand-in holds for the user with this display name. */
const getLineUser = async name => (await http.get(getUserUrl(name))).data;

/** Creates an event with LINE switched on and one photo of PORTRAIT's person. */
const createLineEvent = async (account, fields) => {
  const event = await account.createEvent({
    faceSearchEnabled: true,
    lineEnabled: true,
    ...fields,
  });
  await account.uploadPhoto(event.id, {data: PORTRAIT});
  return event;
};

/** Searches with PORTRAIT and links LINE over HTTP. The first push ends in any `failure`. */
const linkGuest = async (event, {name, failure, isFriend = true}) => {
  if (failure) {
    await http.post(`${getUserUrl(name)}/failures`, `failure=${failure}`);
  }
  const boundary = 'selfie-boundary';
  const {head, tail} = encodeMultipartFrame(
    boundary,
    {consent: 'true'},
    'selfie',
  );
  const search = await http.post(
    `${event.shareUrl}/face-search`,
    Buffer.concat([head, PORTRAIT, tail]),
    {headers: {'Content-Type': `multipart/form-data; boundary=${boundary}`}},
  );
  const start = await http.get(`${event.shareUrl}/line`, {
    headers: {Cookie: getCookie(search, 'guest_face')},
  });
  const consent = await http.post(
    start.headers.location,
    `name=${encodeURIComponent(name)}&is_friend=${isFriend}`,
  );
  await http.get(consent.headers.location, {
    headers: {Cookie: getCookie(start, 'line_state')},
  });
};

/** Waits until the event has `count` sends that are sent or failed. */
const waitForSends = (account, event, count) =>
  waitUntil(async () => {
    const {items} = await account.api.get(`/line/events/${event.id}/sends`);
    return items.filter(send => send.status !== 'pending').length >= count;
  });

/** Takes a guest's `page` on the gallery through the selfie search. */
const searchWithSelfie = async page => {
  await page.locator('[data-action=find]').click();
  await page.getByRole('checkbox').check();
  await page.locator('#library-input').setInputFiles(PORTRAIT_PATH);
  await page.locator('#line-card').waitFor();
};

/** Answers the stand-in's consent screen in `page`. */
const allowLineLogin = async (page, {name, isFriend = true}) => {
  await page.getByLabel('Display name').fill(name);
  await page.getByLabel('Add as a friend').setChecked(isFriend);
  await page.getByRole('button', {name: 'Allow'}).click();
};

module.exports = {
  PORTRAIT,
  allowLineLogin,
  createLineEvent,
  getLineUser,
  linkGuest,
  searchWithSelfie,
  waitForSends,
};
