const sharp = require('sharp');

/** Noise does not compress, so the queue sends a proxy of this photo first. */
const createLargeJpeg = async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 40};
  const create = {width: 2400, height: 1600, channels: 3, noise};
  return new Uint8Array(await sharp({create}).jpeg({quality: 95}).toBuffer());
};

module.exports = {createLargeJpeg};
