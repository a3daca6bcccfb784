import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services';

/** Rechecks on each return to the foreground, since permission changes in the system settings. */
export function useNotificationPermission(): { isRefused: boolean } {
  const { localNotifications } = useServices();
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      void localNotifications.hasPermission().then((isGranted) => setIsRefused(!isGranted));
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [localNotifications]);

  return { isRefused };
}
