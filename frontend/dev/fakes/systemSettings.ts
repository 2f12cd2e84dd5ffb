import type { SystemSettingsService } from '../../src/services/systemSettings';

export type FakeSystemSettings = SystemSettingsService & { getOpenCount: () => number };

export function createFakeSystemSettings(): FakeSystemSettings {
  let openCount = 0;
  return {
    async open() {
      openCount += 1;
    },
    getOpenCount: () => openCount,
  };
}
