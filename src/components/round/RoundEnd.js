import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function RoundEnd({ isSkillPractice, answered, onDailyRound, onFinish }) {
  const { t } = useTranslation();
  const skillEnding = answered > 0 ? 'skill' : 'unseen';
  const ending = isSkillPractice ? skillEnding : 'day';
  return (
    <EmptyState
      icon={isSkillPractice ? Sparkles : Moon}
      title={t(`round.end.${ending}Title`)}
      body={t(`round.end.${ending}Body`)}
    >
      {isSkillPractice && <Button label={t('round.end.dailyRound')} onPress={onDailyRound} />}
      {answered > 0 && <Button label={t('round.end.summary')} look="outlined" onPress={onFinish} />}
    </EmptyState>
  );
}
