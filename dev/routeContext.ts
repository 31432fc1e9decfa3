const CRASH_ROUTE_ID = './crash.tsx';

const appContext = require.context('../app');

function CrashRoute(): never {
  throw new Error('The /crash development route throws to show the error boundary');
}

function loadRoute(routeId: string): unknown {
  return routeId === CRASH_ROUTE_ID ? { default: CrashRoute } : appContext(routeId);
}

/** The app's routes, plus `/crash`. */
export const routeContext = Object.assign(loadRoute, {
  id: appContext.id,
  keys: () => [...appContext.keys(), CRASH_ROUTE_ID],
  resolve: (routeId: string) => appContext.resolve(routeId),
}) as typeof appContext;
