import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skillName } from '../../content/bank';
import { percentText } from '../../i18n/percentText';
import { layout } from '../../styles/layout';
import { AppText, Heading, Hint } from '../AppText';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { FillBar } from '../FillBar';
import { FinishedSentence } from '../FinishedSentence';
import { AccuracyChart } from './AccuracyChart';

export function Habits({ report }) {
  const { t } = useTranslation();
  const { streak, bestStreak, weeks } = report;
  const weekOnWeek = (valueOf) => [
    { label: t('dashboard.thisWeek'), value: valueOf(weeks.at(-1)) },
    { label: t('dashboard.lastWeek'), value: valueOf(weeks.at(-2)) },
  ];
  const streaks = [
    { label: t('dashboard.current'), value: streak },
    { label: t('dashboard.best'), value: bestStreak },
  ];
  return (
    <>
      <Card>
        <Heading>{t('dashboard.streaks')}</Heading>
        <Figures figures={streaks} />
      </Card>
      <Card>
        <Heading>{t('dashboard.minutes')}</Heading>
        <Figures figures={weekOnWeek((week) => week.minutes)} />
      </Card>
      <Card>
        <Heading>{t('dashboard.accuracy')}</Heading>
        <Figures figures={weekOnWeek((week) => percentText(week.accuracy))} />
        <AccuracyChart weeks={weeks} />
        <Hint>{t('dashboard.chartCaption')}</Hint>
      </Card>
    </>
  );
}

export function WeakestSkills({ skills }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading>{t('dashboard.weakest')}</Heading>
      {skills.map(({ id, name, accuracy, correct, answered }) => (
        <View key={id} testID="weak-skill">
          <View style={layout.spread}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="strong">{percentText(accuracy)}</AppText>
          </View>
          <FillBar fill={correct / answered} label={name} height={8} />
          <Hint>{t('dashboard.recent', { correct, count: answered })}</Hint>
        </View>
      ))}
    </Card>
  );
}

export function MostMissed({ misses }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('dashboard.mostMissed')}</Heading>
      {misses.length === 0 && <AppText color="muted">{t('dashboard.noMisses')}</AppText>}
      {misses.map(({ question, timesMissed }) => (
        <Card key={question.id} testID="missed-question">
          <AppText variant="label" color="muted">
            {t('dashboard.missed', { count: timesMissed, skill: skillName(question.skill) })}
          </AppText>
          <AppText variant="choice">
            <FinishedSentence question={question} />
          </AppText>
          <Hint>{question.explanation}</Hint>
        </Card>
      ))}
    </>
  );
}
