import { Linking, Platform } from 'react-native';
import { DeviceError } from '../api';
import { i18n } from '../i18n';

/** Inside `useAction`, its toast leads to the phone's settings. */
export function accessRefused(): DeviceError {
  const error = new DeviceError(i18n.t('platform.allowFiles'));
  if (Platform.OS !== 'web') {
    error.remedy = {
      label: i18n.t('platform.openSettings'),
      onPress: () => void Linking.openSettings(),
    };
  }
  return error;
}

export function pickerError(cause: unknown, otherwise: string): DeviceError {
  const { code, message } = Object(cause) as { code?: string; message?: string };
  return /permission/i.test(`${code} ${message}`) ? accessRefused() : new DeviceError(otherwise);
}
