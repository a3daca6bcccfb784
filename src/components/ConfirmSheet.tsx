import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

export type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open: close it once the action succeeds. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  isDismissible?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  isDismissible = true,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} subtitle={message} isDismissible={isDismissible && !isLoading}>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructiveFilled' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.goBack')}
          variant="secondary"
          disabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
