import { useTranslation } from 'react-i18next';
import { Heading, Hint } from '../../components/AppText';
import { LinkCard } from '../../components/LinkCard';
import { MasteryRing } from '../../components/student/MasteryRing';
import { StudentPage } from '../../components/student/StudentPage';

export function SkillsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <StudentPage>
      {({ skills }) => (
        <>
          <Heading level={1}>{t('tabs.Skills')}</Heading>
          <Hint>{t('skills.meaning')}</Hint>
          {skills.map(({ id, name, percent, seen, total, due, mastered }) => (
            <LinkCard
              key={id}
              testID="skill"
              picture={<MasteryRing percent={percent} />}
              title={name}
              detail={t('skills.counts', { seen, total, due, mastered })}
              onPress={() => navigation.navigate('Round', { skillId: id })}
            />
          ))}
        </>
      )}
    </StudentPage>
  );
}
