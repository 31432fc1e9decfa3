import type { PreviewApp } from '../PreviewApp';
import type { StubServer } from '@/dev/stubs/stubServer';

interface ScenarioContext {
  app: PreviewApp;
  server: StubServer;
  /** Called when the screen shows the state named `stateName`. */
  captureState: (stateName: string) => Promise<void>;
}

/** A sequence of user actions from a fresh install. Screenshots and the layout test share the scenarios. */
export interface Scenario {
  name: string;
  route?: string;
  run: (context: ScenarioContext) => Promise<void>;
}
