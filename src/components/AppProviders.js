import { AppContext } from '../hooks/useApp';
import { MotionContext, useMotionSetting } from '../hooks/useMotion';
import { SessionContext, useHousehold, useSessionState } from '../hooks/useSession';
import { Pending } from './Loaded';
import { Page } from './Page';

// Until the data has opened, nothing else shows: a failure must never look like a first run.
function Opening({ query }) {
  return (
    <Page centered>
      <Pending query={query} failure="open" />
    </Page>
  );
}

function SessionProvider({ household, children }) {
  return <SessionContext value={useSessionState(household)}>{children}</SessionContext>;
}

function HouseholdGate({ children }) {
  const household = useHousehold();
  if (!household.data) return <Opening query={household} />;
  return <SessionProvider household={household.data}>{children}</SessionProvider>;
}

export function AppProviders({ startup, children }) {
  const isMotionAllowed = useMotionSetting();
  if (!startup.data) return <Opening query={startup} />;
  return (
    <AppContext value={startup.data}>
      <MotionContext value={isMotionAllowed}>
        <HouseholdGate>{children}</HouseholdGate>
      </MotionContext>
    </AppContext>
  );
}
