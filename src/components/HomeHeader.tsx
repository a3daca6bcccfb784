import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, spacing } from '../theme';
import { Avatar } from './Avatar';
import { HeaderBar } from './HeaderBar';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type HomeHeaderProps = {
  organisationName: string;
  title: string;
  userName: string;
  onOpenSettings: () => void;
  bell?: ReactNode;
  /** The SegmentedSwitch between the role's lists. */
  children?: ReactNode;
};

export function HomeHeader({
  organisationName,
  title,
  userName,
  onOpenSettings,
  bell,
  children,
}: HomeHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={styles.row}>
        <View style={styles.titles}>
          <ThemedText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {organisationName}
          </ThemedText>
          <ThemedText role="heading" variant="title" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
            {title}
          </ThemedText>
        </View>
        {bell}
        <Touchable
          aria-label={t('actions.settings')}
          onPress={() => onOpenSettings()}
          style={styles.avatarTarget}
        >
          <Avatar name={userName} variant="filled" />
        </Touchable>
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1 },
  avatarTarget: { padding: spacing.xxs, marginRight: -spacing.xxs },
});
