import { Linking } from 'react-native';

export interface DialerService {
  /** Hands `phoneNumber` to the phone app, which asks before calling. Rejects when there is
   * no phone app, and on iOS possibly when the user cancels.
   */
  openDialer(phoneNumber: string): Promise<void>;
}

export const deviceDialer: DialerService = {
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
};
