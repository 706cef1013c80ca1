import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../Notice';
import { PinPad } from './PinPad';

/** Takes a new PIN twice, then runs the action `saving` with it. */
export function NewPinSteps({ prompt, saving }) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState(null);
  const [didMismatch, setMismatch] = useState(false);

  function submit(pin) {
    if (pin === firstEntry) return saving.run(pin);
    setMismatch(firstEntry !== null);
    return setFirstEntry(firstEntry === null ? pin : null);
  }

  if (saving.error) return <FailureNotice error={saving.error} retry={saving.retry} />;
  return (
    <PinPad
      prompt={firstEntry ? t('pin.confirm') : prompt}
      problem={didMismatch && t('pin.mismatch')}
      busy={saving.busy}
      onSubmit={submit}
    />
  );
}
