import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UNCOUNTED_REVIEWS } from '../../domain/dailyGoal';
import { layout } from '../../styles/layout';
import { AppText, Heading, Hint } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FillBar } from '../FillBar';
import { IconLabel } from '../IconLabel';
import { WeekFlames } from './WeekFlames';

export function TodayCard({ status, week, onStart }) {
  const { t } = useTranslation();
  const { progress, dailyGoal, goalMet, fill, answersLeft, reviewsDone, unseen, due, phase } =
    status;
  return (
    <Card color="primary">
      <View style={layout.spread}>
        <Heading color="surface">{t('home.today')}</Heading>
        <AppText variant="hero" color="surface">
          {t('common.fraction', { current: progress, target: dailyGoal })}
        </AppText>
      </View>
      <FillBar fill={fill} label={t('home.todayBar')} color="gold" track="deep" height={16} />
      <View style={layout.spread}>
        {goalMet ? (
          <IconLabel icon={CircleCheck} text={t('common.goalMet')} color="gold" />
        ) : (
          <AppText color="surface">{t('home.toGo', { count: answersLeft })}</AppText>
        )}
        {reviewsDone > 0 && (
          <Hint color="surface">{t('home.reviewsDone', { count: reviewsDone })}</Hint>
        )}
      </View>
      <WeekFlames week={week} />
      <Button
        label={t('home.start')}
        detail={t(`home.phases.${phase}`, { due })}
        look="onPurple"
        onPress={onStart}
      />
      {!goalMet && due > 0 && unseen > 0 && (
        <Hint color="surface" centered>
          {t(due + reviewsDone > UNCOUNTED_REVIEWS ? 'home.reviewsCount' : 'home.reviewsFirst', {
            dailyGoal,
            uncounted: UNCOUNTED_REVIEWS,
          })}
        </Hint>
      )}
      {unseen === 0 && (
        <Hint color="surface" centered>
          {t('home.allSeen')}
        </Hint>
      )}
    </Card>
  );
}
