import Toast from 'react-native-toast-message';

const ERROR_DURATION_MS = 6000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

export function showErrorToast(message: string): void {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_DURATION_MS,
  });
}
