import { AppContext } from '../hooks/useApp';
import { MotionContext, useMotionSetting } from '../hooks/useMotion';
import { SessionContext, useSessionState } from '../hooks/useSession';
import { FailureNotice } from './Notice';
import { Page } from './Page';

function SessionProvider({ children }) {
  return <SessionContext value={useSessionState()}>{children}</SessionContext>;
}

export function AppProviders({ startup, children }) {
  const isMotionAllowed = useMotionSetting();

  // Until the data has opened, nothing else shows: a failure must never look like a first run.
  if (startup.error) {
    return (
      <Page centered>
        <FailureNotice error={startup.error} retry={startup.retry} failure="open" />
      </Page>
    );
  }
  return (
    <AppContext value={startup.data}>
      <MotionContext value={isMotionAllowed}>
        <SessionProvider>{children}</SessionProvider>
      </MotionContext>
    </AppContext>
  );
}
