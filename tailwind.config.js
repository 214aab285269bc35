const path = require('node:path');

const colors = require('./src/shared/styles/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: { control: '12px', card: '16px', hero: '24px' },
      fontSize: { '3xl': ['32px', '38px'] },
    },
  },
};
