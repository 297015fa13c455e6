import type { Services } from '@/contexts/ServicesContext';
import type { CaptureService } from '@/services/capture';
import { deviceDialer } from '@/services/dialer';

import { cancelClickAfterDrag } from './cancelClickAfterDrag';

const DEFAULT_FONT_SIZE = 16;

cancelClickAfterDrag();

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** In a browser view-shot depends on html2canvas, which no phone bundle holds: load it on demand. */
const lazyCapture: CaptureService = {
  async captureImage(view, size) {
    const { createViewCapture } = await import('@/services/capture');
    return createViewCapture().captureImage(view, size);
  },
};

const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Stand-ins for the browser preview. Sharing downloads a file, and Escape is Android's back. */
export const browserServices: Services = {
  backButton: {
    subscribe(onPress) {
      const handleKey = (event: KeyboardEvent) => event.key === 'Escape' && onPress();
      document.addEventListener('keyup', handleKey);
      return () => document.removeEventListener('keyup', handleKey);
    },
  },
  capture: lazyCapture,
  clipboard: {
    readText: () => navigator.clipboard.readText().catch(() => ''),
    writeText: (text) => navigator.clipboard.writeText(text),
  },
  dialer: deviceDialer,
  haptics: { playTick() {} },
  imageSharing: { shareImage: async (uri) => downloadFile(uri, 'ruxi.png') },
  keepAwake: { acquire: () => () => {} },
  screenReader: { subscribe: () => () => {}, announce() {} },
  storage: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, json) => localStorage.setItem(key, json),
    remove: async (key) => localStorage.removeItem(key),
  },
  textSharing: {
    shareText: async (text) =>
      downloadFile(`data:text/plain,${encodeURIComponent(text)}`, 'ruxi-backup.txt'),
  },
  textSize: { getScale: () => textScale, subscribe: () => () => {} },
};
