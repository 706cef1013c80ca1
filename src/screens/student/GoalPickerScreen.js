import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { OptionGroup } from '../../components/OptionGroup';
import { Page } from '../../components/Page';
import { GoalBar } from '../../components/student/GoalBar';
import { WithProgress } from '../../components/student/WithProgress';
import { skillName } from '../../content/bank';
import { checkGoal, isSound, typedNumber } from '../../domain/forms';
import { GOAL_TYPES, suggestedGoalTarget, withGoalProgress } from '../../domain/goals';
import { useChooseGoal } from '../../hooks/useRewards';

function GoalForm({ title, progress, onDone }) {
  const { t } = useTranslation();
  const { profile, totals, skills, goal: chosen } = progress;
  const [type, setType] = useState(chosen?.type ?? GOAL_TYPES[0]);
  const [skillId, setSkillId] = useState(chosen?.skillId ?? skills[0].id);
  const [typedByType, setTyped] = useState(
    chosen && !chosen.completedAt ? { [type]: String(chosen.target) } : {},
  );
  const saving = useChooseGoal(onDone);

  const typed = typedByType[type] ?? String(suggestedGoalTarget({ type, skillId }, totals));
  const goal = { type, skillId, target: typedNumber(typed) };
  const checked = checkGoal(goal, totals);
  const submit = () => isSound(checked) && saving.run(profile.id, goal);

  return (
    <Page
      title={title}
      footer={<Button label={t('common.save')} busy={saving.busy} onPress={submit} />}
    >
      <FailureNotice error={saving.error} retry={submit} />
      <OptionGroup
        label={t('goal.type')}
        options={GOAL_TYPES}
        nameOf={(option) => t(`goal.types.${option}`)}
        value={type}
        onChange={setType}
      />
      <TextField
        label={t(`goal.targets.${type}`)}
        inputMode="numeric"
        value={typed}
        onChangeText={(text) => setTyped({ ...typedByType, [type]: text })}
        problem={checked.problems.target}
      />
      {goal.target > 0 && (
        <Card>
          <GoalBar goal={withGoalProgress(goal, totals)} />
        </Card>
      )}
      {type === 'skillMastery' && (
        <OptionGroup
          label={t('goal.skill')}
          options={skills.map(({ id }) => id)}
          nameOf={skillName}
          value={skillId}
          onChange={setSkillId}
        />
      )}
    </Page>
  );
}

export function GoalPickerScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <WithProgress title={t('goal.title')} form={GoalForm} onDone={() => navigation.goBack()} />
  );
}
