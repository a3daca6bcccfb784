export * from './Button';
export * from './Card';
export * from './ThemedText';
export * from './ToastHost';
export * from './toasts';
export * from './Touchable';
