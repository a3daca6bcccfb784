import { Children } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  colors,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../theme';

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (AM|PM|min|h|km|m)\b/g;

/** Prevents a line break between a number and its unit, as in "45 min". */
function joinUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0$2');
}

type ThemedTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** A status colour; overrides `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
};

export function ThemedText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  children,
  ...textProps
}: ThemedTextProps) {
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      // Display text is large already, and would break inside a word.
      maxFontSizeMultiplier={variant === 'display' ? CHROME_MAX_FONT_SCALE : undefined}
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? joinUnits(child) : child))}
    </Text>
  );
}
