import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DealCard } from '../../components/DealCard';
import { LinkCard } from '../../components/LinkCard';
import { GoalBar } from '../../components/student/GoalBar';
import { StudentPage } from '../../components/student/StudentPage';
import { TodayCard } from '../../components/student/TodayCard';
import { isActive } from '../../domain/deals';

function ChosenGoal({ goal, onPress }) {
  const { t } = useTranslation();
  if (!goal)
    return (
      <LinkCard
        icon={Flag}
        title={t('goal.title')}
        detail={t('home.pickGoalBody')}
        onPress={onPress}
      />
    );
  return (
    <Card onPress={onPress}>
      <GoalBar goal={goal} />
      <AppText variant="label" color={goal.completedAt ? 'right' : 'primary'}>
        {t(goal.completedAt ? 'home.goalComplete' : 'home.changeGoal')}
      </AppText>
    </Card>
  );
}

export function StudentHomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <StudentPage>
      {({ profile, status, week, goal, deals }) => (
        <>
          <Heading level={1}>{t('home.greeting', { name: profile.name })}</Heading>
          <TodayCard status={status} week={week} onStart={() => navigation.navigate('Round')} />
          <Heading>{t('home.goal')}</Heading>
          <ChosenGoal goal={goal} onPress={() => navigation.navigate('GoalPicker')} />
          {deals.some(isActive) && <Heading>{t('home.deals')}</Heading>}
          {deals.filter(isActive).map((deal) => (
            <DealCard key={deal.id} deal={deal} />
          ))}
        </>
      )}
    </StudentPage>
  );
}
