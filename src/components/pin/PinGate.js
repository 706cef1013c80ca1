import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePinCheck } from '../../hooks/usePin';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { PinPad } from './PinPad';

/** Asks for the PIN, under the lockout, and calls `onPass` for the right one. */
export function PinGate({ prompt, onPass }) {
  const { t } = useTranslation();
  const { lock, busy, wasWrong, submit } = usePinCheck(onPass);
  useAnnouncement([lock.data?.secondsLocked > 0 && t('pin.locked')]);
  return (
    <Loaded query={lock}>
      {({ secondsLocked, triesLeft }) =>
        secondsLocked > 0 ? (
          <EmptyState
            icon={Lock}
            title={t('pin.locked')}
            body={t('pin.countdown', { count: secondsLocked })}
          />
        ) : (
          <PinPad
            prompt={prompt}
            problem={wasWrong && t('pin.wrong', { count: triesLeft })}
            busy={busy}
            onSubmit={submit}
          />
        )
      }
    </Loaded>
  );
}
