import { useTranslation } from 'react-i18next';
import { skillName } from '../../content/bank';
import { TargetBar } from '../FillBar';

export function GoalBar({ goal }) {
  const { t } = useTranslation();
  const { type, target, skillId, current, fill, completedAt } = goal;
  const label = t(`goal.names.${type}`, { count: target, skill: skillId && skillName(skillId) });
  return (
    <TargetBar
      label={label}
      current={current}
      target={target}
      fill={fill}
      figure={`goal.figures.${type}`}
      color={completedAt ? 'right' : 'primary'}
    />
  );
}
