// Every colour of the app. A tone has a strong colour and a tint, each with the ink that reads on it.

const tone = (color, onColor, tint, onTint = color) => ({ color, onColor, tint, onTint });

export const PALETTES = {
  light: {
    colors: {
      background: '#FFFFFF',
      card: '#F5F5F5',
      raised: '#FFFFFF',
      text: '#000000',
      muted: '#666666',
      border: '#E0E0E0',
      fieldBorder: '#8A8A8A',
      hero: '#696A8F',
      onHero: '#FFFFFF',
      scrim: 'rgba(0, 0, 0, 0.45)',
      shadow: 'rgba(0, 0, 0, 0.14)',
    },
    tones: {
      neutral: tone('#666666', '#FFFFFF', '#EAEAEA', '#444444'),
      primary: tone('#696A8F', '#FFFFFF', '#E8E8F0', '#4A4A6A'),
      good: tone('#2E7D32', '#FFFFFF', '#E8F5E9'),
      info: tone('#1565C0', '#FFFFFF', '#E3F2FD'),
      amber: tone('#B45309', '#FFFFFF', '#FFF3E0'),
      red: tone('#C62828', '#FFFFFF', '#FFEBEE'),
    },
  },
  dark: {
    colors: {
      background: '#121212',
      card: '#1E1E1E',
      raised: '#1E1E1E',
      text: '#FFFFFF',
      muted: '#B0B0B0',
      border: '#333333',
      fieldBorder: '#777777',
      hero: '#2A2A3F',
      onHero: '#FFFFFF',
      scrim: 'rgba(0, 0, 0, 0.7)',
      shadow: 'rgba(0, 0, 0, 0.5)',
    },
    tones: {
      neutral: tone('#B0B0B0', '#121212', '#2E2E2E', '#D0D0D0'),
      primary: tone('#A9AAD0', '#121212', '#2A2A3F'),
      good: tone('#81C784', '#121212', '#1B2E1D'),
      info: tone('#90CAF9', '#121212', '#15283A'),
      amber: tone('#FFB74D', '#121212', '#36270F'),
      red: tone('#EF9A9A', '#121212', '#3A1D1D'),
    },
  },
};
