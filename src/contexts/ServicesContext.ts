import type { BackButtonService } from '@/services/backButton';
import type { CaptureService } from '@/services/capture';
import type { ClipboardService } from '@/services/clipboard';
import type { DialerService } from '@/services/dialer';
import type { HapticsService } from '@/services/haptics';
import type { ImageSharingService } from '@/services/imageSharing';
import type { KeepAwakeService } from '@/services/keepAwake';
import type { ScreenReaderService } from '@/services/screenReader';
import type { StorageService } from '@/services/storage';
import type { TextSharingService } from '@/services/textSharing';
import type { TextSizeService } from '@/services/textSize';

import { createRequiredContext } from './createRequiredContext';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Services {
  backButton: BackButtonService;
  capture: CaptureService;
  clipboard: ClipboardService;
  dialer: DialerService;
  haptics: HapticsService;
  imageSharing: ImageSharingService;
  keepAwake: KeepAwakeService;
  screenReader: ScreenReaderService;
  storage: StorageService;
  textSharing: TextSharingService;
  textSize: TextSizeService;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
