import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/AppText';
import { Page } from '../../components/Page';
import { PinGate } from '../../components/pin/PinGate';
import { useSession } from '../../hooks/useSession';

export function PinEntryScreen() {
  const { t } = useTranslation();
  return (
    <Page halo title={t('pin.entryTitle')}>
      <PinGate prompt={t('pin.enter')} onPass={useSession().unlock} />
      <Hint centered>{t('pin.forgot')}</Hint>
    </Page>
  );
}
