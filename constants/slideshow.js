export const TEMPLATES = ['grid', 'single', 'ken-burns'];

export const INTERVAL_SECONDS = {min: 3, max: 30, default: 6};

/** The colours that setup offers for each setting. Their names are locale keys. */
export const PALETTES = {
  bgColor: {
    navy: '#010914',
    forest: '#10291F',
    wine: '#3A0F1F',
    ivory: '#F6F0E4',
    white: '#FFFFFF',
  },
  accentColor: {
    blue: '#00A0E9',
    gold: '#D4A94A',
    rose: '#F0789A',
    green: '#3DBE8B',
    violet: '#9B87F5',
  },
};
