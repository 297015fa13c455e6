import type { AppDriver } from '../support/AppDriver';

/** One screen in one state, and the way to it from a launch. */
export interface Scenario {
  name: string;
  /** Stored before the launch, by storage key. */
  records?: Record<string, unknown>;
  open(app: AppDriver): Promise<unknown>;
}
