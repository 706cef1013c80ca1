import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { NewPinSteps } from '../../components/pin/NewPinSteps';
import { useCreatePin } from '../../hooks/usePin';
import { useSession } from '../../hooks/useSession';

export function CreatePinScreen() {
  const { t } = useTranslation();
  const saving = useCreatePin(useSession().unlock);
  return (
    <Page halo title={t('pin.createTitle')}>
      <Notice text={t('pin.warning')} />
      <NewPinSteps prompt={t('pin.choose')} saving={saving} />
    </Page>
  );
}
