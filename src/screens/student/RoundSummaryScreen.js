import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Highlight } from '../../components/Highlight';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { BadgeGrid } from '../../components/student/BadgeGrid';
import { Confetti } from '../../components/student/Confetti';
import { LevelBar } from '../../components/student/LevelBar';
import { WeekFlames } from '../../components/student/WeekFlames';
import { accuracyPercent } from '../../domain/arithmetic';
import { levelAt } from '../../domain/xp';
import { useProgress } from '../../hooks/useProgress';
import { percentText } from '../../i18n/percentText';
import { layout } from '../../styles/layout';

function Highlights({ tally, totals, status }) {
  const { t } = useTranslation();
  const misses = tally.answered - tally.correct;
  return (
    <Card>
      {status.goalMet ? (
        <Highlight icon={Check} text={t('summary.dailyGoalMet')} />
      ) : (
        <Highlight icon={CalendarCheck} text={t('summary.toGo', { count: status.answersLeft })} />
      )}
      {totals.level > levelAt(tally.xpBefore) && (
        <Highlight icon={Star} text={t('summary.levelUp', { level: totals.level })} />
      )}
      {tally.goals.length > 0 && <Highlight icon={Flag} text={t('summary.goalComplete')} />}
      {tally.deals.map(({ id, reward }) => (
        <Highlight key={id} icon={Handshake} text={t('summary.dealMet', { reward })} />
      ))}
      {misses > 0 && (
        <Highlight icon={RotateCcw} text={t('summary.missesReturn', { count: misses })} />
      )}
    </Card>
  );
}

function Results({ tally, progress }) {
  const { t } = useTranslation();
  const { totals, status, week, badges } = progress;
  const newBadges = badges.filter(({ id }) => tally.badges.some(({ badgeId }) => badgeId === id));
  const figures = [
    { label: t('summary.answered'), value: tally.answered },
    { label: t('summary.accuracy'), value: percentText(accuracyPercent(tally)) },
    { label: t('summary.xpGained'), value: totals.xp - tally.xpBefore },
  ];
  return (
    <>
      <Card>
        <Figures figures={figures} />
      </Card>
      <Highlights tally={tally} totals={totals} status={status} />
      {newBadges.length > 0 && (
        <>
          <Heading>{t('summary.newBadges', { count: newBadges.length })}</Heading>
          <BadgeGrid badges={newBadges} />
        </>
      )}
      <LevelBar xp={totals.xp} detailed />
      <Card color="primary">
        <Heading color="surface" centered>
          {t('common.streak', { count: totals.streak })}
        </Heading>
        <WeekFlames week={week} />
      </Card>
    </>
  );
}

export function RoundSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tally } = route.params;
  const footer = (
    <View style={layout.wrap}>
      <Button
        label={t('summary.keepGoing')}
        look="outlined"
        onPress={() => navigation.replace('Round')}
        style={layout.half}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} style={layout.half} />
    </View>
  );
  return (
    <>
      <Page heading={t('summary.title')} footer={footer}>
        <Loaded query={useProgress()}>
          {(progress) => <Results tally={tally} progress={progress} />}
        </Loaded>
      </Page>
      {tally.metDailyGoal && <Confetti />}
    </>
  );
}
