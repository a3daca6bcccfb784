import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

type ScreenHeaderProps = {
  title: string;
  onBack?: () => void;
  /** One IconButton on the right. */
  action?: ReactNode;
};

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />}
        </View>
        <ThemedText
          role="heading"
          variant="subtitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <View style={styles.side}>{action}</View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.xxs,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
