import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { NewPinSteps } from '../../components/pin/NewPinSteps';
import { PinGate } from '../../components/pin/PinGate';
import { useReplacePin } from '../../hooks/usePin';

export function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const [knowsOldPin, setKnowsOldPin] = useState(false);
  const saving = useReplacePin();
  return (
    <Page halo title={t('pin.changeTitle')}>
      {!knowsOldPin && (
        <PinGate prompt={t('pin.enterCurrent')} onPass={() => setKnowsOldPin(true)} />
      )}
      {knowsOldPin && !saving.isDone && <NewPinSteps prompt={t('pin.chooseNew')} saving={saving} />}
      {saving.isDone && (
        <EmptyState icon={KeyRound} title={t('pin.changed')} body={t('pin.changedBody')}>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Page>
  );
}
