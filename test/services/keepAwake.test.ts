import { deviceKeepAwake } from '@/services/keepAwake';

// Both native modules keep the display on while their set of tags is not empty.
const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

it('keeps the display on while acquired', () => {
  deviceKeepAwake.acquire();
  expect(mockActiveTags.size).toBe(1);
});

it('lets the display sleep after the release', () => {
  const release = deviceKeepAwake.acquire();
  release();
  expect(mockActiveTags.size).toBe(0);
});

it('keeps the display on when only one of two callers releases', () => {
  const releaseFirst = deviceKeepAwake.acquire();
  deviceKeepAwake.acquire();
  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
});
