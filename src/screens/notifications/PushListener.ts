import { useEffect } from 'react';

import { useServices } from '../../services';
import { selectAccount, selectToken, useAppDispatch, useAppSelector } from '../../store';
import { openNotification } from './notificationThunks';

/** Shows pushes and opens pressed ones while signed in, and clears them when the session ends. */
export function PushListener(): null {
  const dispatch = useAppDispatch();
  const { pushService, localNotifications } = useServices();
  const token = useAppSelector(selectToken);
  const isPushEnabled = useAppSelector((state) => selectAccount(state)?.user.pushEnabled);

  useEffect(() => {
    if (isPushEnabled) {
      void pushService.register();
    }
  }, [isPushEnabled, pushService]);

  useEffect(() => {
    if (token === null) {
      return;
    }
    const stopShowing = pushService.onMessage((item) => void localNotifications.show(item));
    const stopOpening = localNotifications.onPress((item) => void dispatch(openNotification(item)));
    return () => {
      stopShowing();
      stopOpening();
      void localNotifications.dismissAll();
    };
  }, [token, dispatch, pushService, localNotifications]);

  return null;
}
