import { Text, type TextProps } from 'react-native';

import { colors, tones, typography, type ColorName, type TextVariant, type Tone } from '../theme';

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
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </Text>
  );
}
