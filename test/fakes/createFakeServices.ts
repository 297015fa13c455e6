import type { BackButtonService } from '@/services/backButton';
import type { CaptureService, ImageSize } from '@/services/capture';
import type { ClipboardService } from '@/services/clipboard';
import type { DialerService } from '@/services/dialer';
import type { HapticsService } from '@/services/haptics';
import type { ImageSharingService } from '@/services/imageSharing';
import type { KeepAwakeService } from '@/services/keepAwake';
import type { ScreenReaderService } from '@/services/screenReader';
import type { StorageService } from '@/services/storage';
import type { TextSharingService } from '@/services/textSharing';

function createFakeStorage(): StorageService & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    get: async (key) => files.get(key) ?? null,
    async set(key, json) {
      files.set(key, json);
    },
    async remove(key) {
      files.delete(key);
    },
  };
}

function createFakeClipboard() {
  const clipboard: ClipboardService & { text: string } = {
    text: '',
    readText: async () => clipboard.text,
    async writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeCapture(): CaptureService & { sizes: ImageSize[] } {
  const sizes: ImageSize[] = [];
  return {
    sizes,
    async captureImage(_view, size) {
      sizes.push(size);
      return `file:///cache/capture-${sizes.length}.png`;
    },
  };
}

function createFakeImageSharing(): ImageSharingService & { sharedUris: string[] } {
  const sharedUris: string[] = [];
  return {
    sharedUris,
    async shareImage(uri) {
      sharedUris.push(uri);
    },
  };
}

function createFakeTextSharing(): TextSharingService & { sharedTexts: string[] } {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

function createFakeDialer(): DialerService & { phoneNumbers: string[] } {
  const phoneNumbers: string[] = [];
  return {
    phoneNumbers,
    async openDialer(phoneNumber) {
      phoneNumbers.push(phoneNumber);
    },
  };
}

function createFakeHaptics() {
  const haptics: HapticsService & { tickCount: number } = {
    tickCount: 0,
    playTick() {
      haptics.tickCount += 1;
    },
  };
  return haptics;
}

function createFakeKeepAwake(): KeepAwakeService & { readonly activeCount: number } {
  const locks = new Set<symbol>();
  return {
    get activeCount() {
      return locks.size;
    },
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
  };
}

interface FakeScreenReader extends ScreenReaderService {
  announcements: string[];
  setEnabled(isEnabled: boolean): void;
}

function createFakeScreenReader(): FakeScreenReader {
  const announcements: string[] = [];
  const listeners = new Set<(isEnabled: boolean) => void>();
  let isCurrentlyEnabled = false;
  return {
    announcements,
    setEnabled(isEnabled) {
      isCurrentlyEnabled = isEnabled;
      listeners.forEach((listener) => listener(isEnabled));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyEnabled);
      return () => {
        listeners.delete(listener);
      };
    },
    announce(message) {
      announcements.push(message);
    },
  };
}

interface FakeBackButton extends BackButtonService {
  /** Calls the newest subscriber. Returns whether a subscriber consumed the press. */
  press(): boolean;
}

function createFakeBackButton(): FakeBackButton {
  const subscriptions = new Set<{ onPress: () => void }>();
  return {
    press() {
      const newestSubscription = [...subscriptions].at(-1);
      newestSubscription?.onPress();
      return newestSubscription !== undefined;
    },
    subscribe(onPress) {
      const subscription = { onPress };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}

/** Returns in-memory services, each with fields that a test can inspect or drive. */
export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    clipboard: createFakeClipboard(),
    capture: createFakeCapture(),
    imageSharing: createFakeImageSharing(),
    textSharing: createFakeTextSharing(),
    dialer: createFakeDialer(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    screenReader: createFakeScreenReader(),
    backButton: createFakeBackButton(),
    textSize: { getScale: () => 1, subscribe: () => () => {} },
  };
}
