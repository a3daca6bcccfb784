import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, opacities, sizes, spacing } from '../theme';
import { Avatar } from './Avatar';
import { SummaryRow, type SummaryRowProps } from './SummaryRow';
import { Touchable } from './Touchable';

type ListRowProps = Omit<SummaryRowProps, 'titleVariant'> &
  Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
    /** Shows this person's initials in an avatar. */
    avatarName?: string;
    icon?: LucideIcon;
    /** Makes the row one button. It ends in a chevron unless `trailing` is given; null shows nothing. */
    onPress?: () => void;
    disabled?: boolean;
  };

export function ListRow({
  avatarName,
  icon,
  leading,
  trailing,
  onPress,
  disabled = false,
  role = 'button',
  'aria-label': accessibleName,
  'aria-checked': isChecked,
  ...summaryProps
}: ListRowProps) {
  const hasAvatar = avatarName !== undefined || icon !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined;
  const summary = (
    <SummaryRow
      {...summaryProps}
      titleVariant="bodyStrong"
      leading={hasAvatar ? <Avatar name={avatarName} icon={icon} /> : leading}
      trailing={hasChevron ? <ChevronRight size={sizes.icon} color={colors.textMuted} /> : trailing}
    />
  );
  if (!onPress) {
    return <View style={styles.row}>{summary}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: sizes.button, paddingVertical: spacing.md },
  disabled: { opacity: opacities.disabled },
});
