import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 3000, error: 6000 };

function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}
