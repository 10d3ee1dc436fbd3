import { THEME_COLORS } from '@holdwell/core';
import { expect, test } from 'vitest';
import { hex as contrast } from 'wcag-contrast';
import { createTheme } from './theme';

const GROUNDS = {
  text: ['background', 'card', 'soft'],
  secondary: ['background', 'card', 'soft'],
  strong: ['background', 'card', 'soft'],
  onStrong: ['strong', 'danger'],
  danger: ['background', 'card', 'dangerSoft'],
  caution: ['card', 'cautionSoft'],
};

test.each(
  THEME_COLORS.flatMap((color) => [
    [color, 'light'],
    [color, 'dark'],
  ]),
)('all text reaches 4.5 in %s, %s', (color, scheme) => {
  const theme = createTheme(color, scheme);
  for (const [tone, grounds] of Object.entries(GROUNDS)) {
    for (const ground of grounds)
      expect(contrast(theme[tone], theme[ground]), `${tone} on ${ground}`).toBeGreaterThanOrEqual(
        4.5,
      );
  }
  expect(contrast(theme.accent, theme.soft)).toBeGreaterThanOrEqual(3);
  expect(contrast(theme.control, theme.card)).toBeGreaterThanOrEqual(3);
});
