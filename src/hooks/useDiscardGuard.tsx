import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../components';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowExit: () => void;
}

/** Asks before Back, the back gesture or Android's back button closes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
