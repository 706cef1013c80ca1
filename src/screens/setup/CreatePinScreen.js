import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { NewPinSteps } from '../../components/pin/NewPinSteps';
import { useCreatePin } from '../../hooks/usePin';
import { useSession } from '../../hooks/useSession';
import { PinEntryScreen } from '../parent/PinEntryScreen';

export function CreatePinScreen() {
  const { t } = useTranslation();
  const { pinSet, unlock } = useSession();
  const saving = useCreatePin(unlock);
  // The PIN was saved while the app was away, so now it has to be entered.
  if (pinSet) return <PinEntryScreen />;
  return (
    <Page halo title={t('pin.createTitle')}>
      <Notice text={t('pin.warning')} />
      <NewPinSteps prompt={t('pin.choose')} saving={saving} />
    </Page>
  );
}
