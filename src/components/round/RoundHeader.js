import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText, Hint } from '../AppText';
import { Button } from '../Button';
import { FillBar } from '../FillBar';
import { IconLabel } from '../IconLabel';

function DayProgress({ status }) {
  const { t } = useTranslation();
  const { progress, dailyGoal, goalMet, answersLeft, fill, due } = status;
  return (
    <View style={styles.progress}>
      <View style={layout.spread}>
        {goalMet ? (
          <IconLabel icon={CircleCheck} text={t('common.goalMet')} color="right" variant="label" />
        ) : (
          <Hint>{t('round.toGo', { count: answersLeft })}</Hint>
        )}
        <AppText variant="label">
          {due > 0
            ? t('home.phases.review', { due })
            : t('common.fraction', { current: progress, target: dailyGoal })}
        </AppText>
      </View>
      <FillBar fill={fill} label={t('home.todayBar')} color={goalMet ? 'right' : 'primary'} />
    </View>
  );
}

export function RoundHeader({ status, onStop }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Button label={t('round.stop')} look="outlined" onPress={onStop} />
      {status && <DayProgress status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: 4 },
});
