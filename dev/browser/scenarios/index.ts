import type { PreviewApp } from '../PreviewApp';
import type { PreviewOptions, PreviewSession } from '../previewSession';
import { CARE_SCENARIOS } from './careScenarios';
import { OTHER_SCENARIOS } from './otherScenarios';
import { URGENT_SCENARIOS } from './urgentScenarios';

const SCENARIOS = [...URGENT_SCENARIOS, ...CARE_SCENARIOS, ...OTHER_SCENARIOS];

/** Visits every screen and state, and calls `onState` at each with a name such as `care-results`. */
export async function visitAllStates(
  session: PreviewSession,
  options: PreviewOptions,
  onState: (app: PreviewApp, stateName: string) => Promise<void>,
): Promise<void> {
  for (const { name, route, run } of SCENARIOS) {
    const app = await session.launchApp({ ...options, route });
    await run({
      app,
      server: session.server,
      captureState: (stateName) => onState(app, `${name}-${stateName}`),
    });
    await session.closeApps();
  }
}
