import nativewind from 'nativewind/preset';
import { PALETTE } from './domain/palette.js';

const mapEntries = (object, mapper) => Object.fromEntries(Object.entries(object).map(mapper));
const toVariables = (colours) => mapEntries(colours, ([name, colour]) => [`--${name}`, colour]);

// Spacing is in pixels and text in rem, so that a larger text size is spent on the text alone.
const spacing = Object.fromEntries(
  Array.from({ length: 193 }, (_, halves) => [halves / 2, `${halves * 2}px`]),
);

export default {
  content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
  presets: [nativewind],
  // No class uses dark:, but with 'media' NativeWind throws in the web development build.
  darkMode: 'class',
  theme: {
    // Each colour is a variable that follows the system's theme, so no class needs a dark: variant.
    colors: {
      ...mapEntries(PALETTE.light, ([name]) => [name, `var(--${name})`]),
      transparent: 'transparent',
      scrim: '#00000099',
    },
    spacing: { ...spacing, px: '1px' },
    fontFamily: {
      space: 'SpaceGrotesk_400Regular',
      'space-medium': 'SpaceGrotesk_500Medium',
      'space-bold': 'SpaceGrotesk_700Bold',
    },
    borderRadius: { box: '8px', control: '16px', card: '18px', dialog: '28px', full: '9999px' },
    boxShadow: { floating: '0px 4px 10px rgba(15, 23, 42, 0.12)' },
    maxWidth: { full: '100%', dialog: '400px', sheet: '560px', page: '800px', wide: '1200px' },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(PALETTE.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(PALETTE.dark) },
      }),
  ],
};
