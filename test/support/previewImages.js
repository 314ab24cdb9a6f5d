import sharp from 'sharp';

/** Resolves to the RGB value at the centre of an expo-image's data URI. */
export const readCenterColor = async imageElement => {
  const [{uri}] = imageElement.props.source;
  const image = sharp(Buffer.from(uri.split(',')[1], 'base64'));
  const {width, height} = await image.metadata();
  const left = Math.floor(width / 2);
  const top = Math.floor(height / 2);
  const pixel = await image
    .extract({left, top, width: 1, height: 1})
    .raw()
    .toBuffer();
  return [...pixel];
};

/** Matches an RGB value within JPEG's rounding. */
export const closeToColor = channels =>
  channels.map(channel => expect.closeTo(channel, -1));
