import { Text, type TextProps } from 'react-native';

import { colors, tones, typography, type ColorName, type TextVariant, type Tone } from '../theme';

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
  ...textProps
}: ThemedTextProps) {
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
