import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, colors, radii, spacing, tones, type Tone } from '../theme';
import { formatCount } from '../utils';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

/** A longer value is set smaller, so that the icon still fits beside it. */
const MAX_LARGE_VALUE_LENGTH = 2;
/** A longer value takes the icon's space too. */
const MAX_VALUE_LENGTH_WITH_ICON = 3;

type StatTileProps = {
  value: string | number;
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** `inset` is the smaller, grey tile for white surfaces such as sheets. */
  variant?: 'card' | 'inset';
  onPress?: () => void;
  isSelected?: boolean;
};

export function StatTile({
  value,
  label,
  tone,
  icon: Icon,
  variant = 'card',
  onPress,
  isSelected = false,
}: StatTileProps) {
  const { t } = useTranslation();
  const { foreground, background } = tones[tone ?? 'neutral'];
  const isCompact = useIsCompact();
  const text = typeof value === 'number' ? formatCount(value) : value;
  const isValueSmall = variant === 'inset' || (!!Icon && text.length > MAX_LARGE_VALUE_LENGTH);
  const containerProps = {
    accessible: true,
    'aria-label': t('fields.labelWithValue', { label, value: text }),
    style: [
      styles.tile,
      styles[variant],
      isCompact && styles.narrow,
      isSelected && { borderColor: foreground, backgroundColor: background },
    ],
  };
  const content = (
    <>
      <View style={styles.valueRow}>
        <ThemedText
          variant={isValueSmall ? 'heading' : 'title'}
          tone={tone}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.value}
        >
          {text}
        </ThemedText>
        {Icon && text.length <= MAX_VALUE_LENGTH_WITH_ICON && <Icon size={16} color={foreground} />}
      </View>
      <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {label}
      </ThemedText>
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} aria-selected={isSelected} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xxs,
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  narrow: { paddingLeft: 7, paddingRight: 4 },
  card: { flexBasis: 0, backgroundColor: colors.surface },
  // Inset tiles hold words, so each takes the width that it needs.
  inset: { backgroundColor: colors.field },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1 },
});
