import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogAdapter {
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export const nativeDialogs: DialogAdapter = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
