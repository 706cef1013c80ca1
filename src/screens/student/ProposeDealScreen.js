import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DealCard } from '../../components/DealCard';
import { Dialog } from '../../components/Dialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { TextField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { OptionGroup } from '../../components/OptionGroup';
import { Page } from '../../components/Page';
import { WithProgress } from '../../components/student/WithProgress';
import { DEAL_CONDITIONS } from '../../domain/deals';
import { checkDeal, isSound, LONGEST_REWARD, typedNumber } from '../../domain/forms';
import { useProposeDeal } from '../../hooks/useRewards';

function DealForm({ title, progress, onDone }) {
  const { t } = useTranslation();
  const [conditionType, setConditionType] = useState('goalDays');
  const [typedTarget, setTypedTarget] = useState('');
  const [reward, setReward] = useState('');
  const [showsProblems, setShowsProblems] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const saving = useProposeDeal(onDone);

  const checked = checkDeal(
    { conditionType, target: typedNumber(typedTarget), reward },
    progress.totals,
  );
  const problems = showsProblems ? checked.problems : {};

  function review() {
    setShowsProblems(true);
    setConfirming(isSound(checked));
  }

  return (
    <Page title={title} footer={<Button label={t('deals.propose')} onPress={review} />}>
      <OptionGroup
        label={t('deals.form.condition')}
        options={DEAL_CONDITIONS}
        nameOf={(option) => t(`deals.form.types.${option}`)}
        value={conditionType}
        onChange={setConditionType}
      />
      <TextField
        label={t(`deals.form.targets.${conditionType}`)}
        hint={t(`deals.form.hints.${conditionType}`)}
        inputMode="numeric"
        value={typedTarget}
        onChangeText={setTypedTarget}
        problem={problems.target}
      />
      <TextField
        label={t('deals.form.reward')}
        hint={t('deals.form.rewardHint', { limit: LONGEST_REWARD })}
        value={reward}
        onChangeText={setReward}
        problem={problems.reward}
      />
      {isConfirming && (
        <Dialog
          title={t('deals.form.confirmTitle')}
          body={t('deals.form.confirmBody')}
          confirmLabel={t('deals.form.send')}
          cancelLabel={t('deals.form.edit')}
          look="filled"
          busy={saving.busy || saving.isDone}
          onConfirm={() => saving.run(progress.profile.id, checked.values)}
          onCancel={() => setConfirming(false)}
        >
          <DealCard deal={checked.values} />
          <FailureNotice error={saving.error} retry={saving.retry} />
        </Dialog>
      )}
      <DiscardGuard hasChanges={typedTarget + reward !== '' && !saving.busy} />
    </Page>
  );
}

export function ProposeDealScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <WithProgress
      title={t('deals.form.title')}
      form={DealForm}
      onDone={() => navigation.goBack()}
    />
  );
}
