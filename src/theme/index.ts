export { shadows, type ColorName, type Tone } from './colors';
export { durations, radii, sizes, spacing } from './metrics';
export { fontAssets, fonts, textPresets, type TextPreset } from './typography';
export { createStyleHook, useColors, useIsDark } from './useTheme';
