import Share from 'react-native-share';

export interface TextSharingService {
  /** Opens the share sheet with `text`. Resolves alike on success and on cancel. */
  shareText(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharingService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
