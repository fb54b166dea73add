// What Apple and Google require of a sign-in button. These belong to them, and follow no theme.

export const PROVIDER_COLORS = {
  apple: {
    light: { backgroundColor: '#000000', borderColor: '#000000', ink: '#FFFFFF' },
    dark: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', ink: '#000000' },
  },
  google: {
    light: { backgroundColor: '#FFFFFF', borderColor: '#747775', ink: '#1F1F1F' },
    dark: { backgroundColor: '#131314', borderColor: '#8E918F', ink: '#E3E3E3' },
  },
};

/** The four-colour G, in a square of 48. */
export const GOOGLE_MARK = [
  { fill: '#EA4335', d: 'M2.6 13.2A24 24 0 0 1 40.1 6.2l-6.9 6.9a14.3 14.3 0 0 0-22.7 6.3z' },
  { fill: '#FBBC05', d: 'M2.6 34.8a24 24 0 0 1 0-21.6l7.9 6.2a14.3 14.3 0 0 0 0 9.2z' },
  { fill: '#34A853', d: 'M39.9 42.2A24 24 0 0 1 2.6 34.8l7.9-6.2a14.3 14.3 0 0 0 21.7 7.6z' },
  { fill: '#4285F4', d: 'M24 20h22.6c1.4 8-.7 16.7-6.7 22.2l-7.7-6a11 11 0 0 0 4.7-7.2H24z' },
];
