import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Heading, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Page } from '../../components/Page';
import { VERDICT_ICONS } from '../../components/round/Choice';
import { skillName } from '../../content/bank';
import lessons from '../../content/lessons.json';
import { spokenChoice } from '../../i18n/spoken';
import { layout } from '../../styles/layout';

function Example({ lesson, verdict }) {
  const { t } = useTranslation();
  const spoken = spokenChoice(
    { skill: lesson.skill, choices: [lesson.right, lesson.wrong] },
    lesson[verdict],
  );
  return (
    <Card
      accessible
      role="group"
      aria-label={t(`lesson.spoken.${verdict}`, { spoken })}
      color={`${verdict}Tint`}
    >
      <IconLabel icon={VERDICT_ICONS[verdict]} text={t(`lesson.${verdict}`)} color={verdict} />
      <AppText variant="choice">{lesson[verdict]}</AppText>
    </Card>
  );
}

export function LessonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const lesson = lessons.find(({ id }) => id === route.params.rule);
  return (
    <Page
      title={t('lesson.title')}
      footer={<Button label={t('lesson.back')} onPress={() => navigation.goBack()} />}
    >
      <View style={layout.stack}>
        <AppText variant="label" color="primary">
          {skillName(lesson.skill)}
        </AppText>
        <Heading variant="title">{lesson.title}</Heading>
      </View>
      <AppText>{lesson.text}</AppText>
      <Example lesson={lesson} verdict="right" />
      <Example lesson={lesson} verdict="wrong" />
      {lesson.standard && <Hint>{t('lesson.standard', { code: lesson.standard })}</Hint>}
    </Page>
  );
}
