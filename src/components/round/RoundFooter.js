import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from '../Button';
import { Spinner } from '../Loaded';
import { FailureNotice } from '../Notice';

export function RoundFooter({ round, onFinish }) {
  const { t } = useTranslation();
  const { outcome, failure, isWaiting, isSettling, advance } = round;
  if (isWaiting) return <Spinner size="large" />;
  if (failure)
    return <FailureNotice error={failure.error} failure={failure.kind} retry={failure.retry} />;
  return (
    <View style={layout.wrap}>
      {outcome.metDailyGoal && (
        <Button
          label={t('round.finish')}
          look="outlined"
          disabled={isSettling}
          onPress={onFinish}
          style={layout.half}
        />
      )}
      <Button label={t('round.next')} disabled={isSettling} onPress={advance} style={layout.half} />
    </View>
  );
}
