import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textPresets, useColors, type ColorName, type TextPreset } from '../theme';

/** The font scale limit for text in a control or graphic whose size cannot grow with it. */
export const COMPACT_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center';
  /** Takes the remaining space of a row and wraps within it. */
  fill?: boolean;
}

export function Text({ preset = 'body', color = 'text', align, fill, style, ...props }: TextProps) {
  const colors = useColors();
  const presetStyle = textPresets[preset];
  const isLargePreset = presetStyle.fontSize >= textPresets.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLargePreset ? COMPACT_FONT_SCALE : 2}
      style={[presetStyle, { color: colors[color], textAlign: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
