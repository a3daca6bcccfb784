import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, colors, radii, shadows, sizes, spacing } from '../theme';
import type { Option } from './option';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const MAX_COUNT = 99;
const TRACK_INSET = 3;

type Segment<Value> = Option<Value> & { count?: number };

type SegmentedSwitchProps<Value> = {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedSwitch<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedSwitchProps<Value>) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value: segmentValue, label, count = 0 }) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="tab"
            aria-label={count > 0 ? t('fields.labelWithValue', { label, value: count }) : label}
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </ThemedText>
              {count > 0 && (
                <View style={styles.count}>
                  <ThemedText variant="badge" color="textInverse" allowFontScaling={false}>
                    {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
                  </ThemedText>
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_INSET,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_INSET,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_INSET,
  },
  selected: { backgroundColor: colors.surface, ...shadows.raised },
  label: { flexShrink: 1, fontSize: 14 },
  count: {
    minWidth: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
