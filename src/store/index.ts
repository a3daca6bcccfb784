import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from './createAppStore';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export { selectAccount } from './accountSlice';
export { selectIsOnline, selectServerClockOffsetMs } from './connectionSlice';
export { type AppDispatch, type AppStore, type AppThunk, createAppStore } from './createAppStore';
export { startDeviceListeners } from './deviceListeners';
export { startLiveUpdates } from './liveUpdates';
export { selectSessionEndReason, selectToken } from './sessionSlice';
export { signOut, startSession } from './sessionThunks';
