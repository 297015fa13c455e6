import { shareAsync } from 'expo-sharing';

export interface ImageSharingService {
  /**
   * Opens the share sheet with the PNG at `uri`. Resolves alike on success and on cancel. Rejects
   * when the sheet is unavailable, and on Android while another sheet is open.
   */
  shareImage(uri: string): Promise<void>;
}

export const deviceImageSharing: ImageSharingService = {
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
