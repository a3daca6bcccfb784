import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 3000, error: 6000, withAction: 10_000 };

export type ToastAction = { label: string; onPress: () => void };

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_MS[action ? 'withAction' : type],
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  showToast('error', message, action);
}

export function hideToast(): void {
  Toast.hide();
}
