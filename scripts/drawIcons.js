/** Draws the logo, an aperture that sends two waves, into assets/. */
const path = require('node:path');
const sharp = require('sharp');

const CANVAS_SIZE = 1024;
const BLADE_COUNT = 6;
const RADIUS = 250;
const OPENING_RADIUS = 92;

const drawBladeCuts = () =>
  Array.from({length: BLADE_COUNT}, (_, index) => {
    const halfEdge = OPENING_RADIUS * Math.tan(Math.PI / BLADE_COUNT);
    const points = `0,0 ${-halfEdge},${-OPENING_RADIUS} ${RADIUS},${-OPENING_RADIUS} ${halfEdge},${-OPENING_RADIUS}`;
    return `<polygon points="${points}" transform="rotate(${(index * 360) / BLADE_COUNT})"/>`;
  }).join('');

const drawWave = (radius, opacity) =>
  `<path d="M0 ${-radius} A${radius} ${radius} 0 0 1 ${radius} 0" opacity="${opacity}"/>`;

const drawLogo = ({scale, hasBackground = false}) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" viewBox="-512 -512 1024 1024">
    <linearGradient id="background" x1="1" x2="0" y2="1">
      <stop stop-color="#03305C"/><stop offset="1" stop-color="#010914"/>
    </linearGradient>
    <mask id="blades">
      <circle r="${RADIUS}" fill="white"/>
      <g stroke="black" stroke-width="20" stroke-linejoin="round">${drawBladeCuts()}</g>
    </mask>
    ${hasBackground ? '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>' : ''}
    <g transform="scale(${scale}) translate(-84 84)">
      <circle r="${RADIUS}" fill="white" mask="url(#blades)"/>
      <g fill="none" stroke="#00A0E9" stroke-width="48" stroke-linecap="round">
        ${drawWave(RADIUS + 76, 1)}${drawWave(RADIUS + 170, 0.7)}
      </g>
    </g>
  </svg>`;

const IMAGES = {
  'icon.png': {scale: 0.98, hasBackground: true},
  // Android's launchers crop the outer third of an adaptive icon.
  'adaptive-icon.png': {scale: 0.68},
  'logo.png': {scale: 1.2},
};

for (const [fileName, options] of Object.entries(IMAGES)) {
  const image = sharp(Buffer.from(drawLogo(options)));
  // The App Store rejects an icon with an alpha channel.
  (options.hasBackground ? image.removeAlpha() : image).toFile(
    path.join(__dirname, '../assets', fileName),
  );
}
