export const MAX_PRESET_NAME_LENGTH = 80;

export const ADJUSTMENT_GROUPS = {
  light: ['exposure', 'contrast', 'highlights', 'shadows', 'whites', 'blacks'],
  color: ['temperature', 'tint', 'vibrance', 'saturation'],
  effects: ['clarity', 'sharpness', 'vignette', 'grain'],
};

export const FILTERS = [
  'none',
  'warm',
  'cool',
  'mono',
  'fade',
  'vivid',
  'film',
  'matte',
  'sepia',
  'noir',
];

export const NEUTRAL_GRADE = {
  adjustments: Object.fromEntries(
    Object.values(ADJUSTMENT_GROUPS)
      .flat()
      .map(name => [name, 0]),
  ),
  filter: 'none',
  filterStrength: 100,
};

/** Track colours of the sliders that shift a hue. */
export const TRACK_GRADIENTS = {
  temperature: ['#3D8BFF', '#9FB1C7', '#F5C542'],
  tint: ['#4CC46A', '#9FB1C7', '#E35BD8'],
};
