import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwakeService {
  /** Returns the release function. The display stays on until every caller has released. */
  acquire(): () => void;
}

let nextLockId = 0;

export const deviceKeepAwake: KeepAwakeService = {
  acquire() {
    const tag = `lock-${nextLockId++}`;
    // Both calls reject on Android when the activity is destroyed, which also ends the lock.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      deactivateKeepAwake(tag).catch(() => {});
    };
  },
};
