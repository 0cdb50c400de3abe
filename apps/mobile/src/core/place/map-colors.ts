/** The ground under the pins. Apart from the theme, so that scripts can draw with it in Node. */
export const mapColors = {
  dark: {
    land: '#191B1E',
    park: '#17271D',
    water: '#0F1A2B',
    street: '#2A2D33',
    avenue: '#393D45',
    highway: '#4A4F5A',
    label: '#8E9096',
  },
  light: {
    land: '#ECECEE',
    park: '#D2E7CF',
    water: '#BFD9F0',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    highway: '#D9D9E0',
    label: '#5B5D63',
  },
};

export type MapColors = typeof mapColors.dark;
