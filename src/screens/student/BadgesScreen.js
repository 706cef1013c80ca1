import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Hint } from '../../components/AppText';
import { BadgeGrid } from '../../components/student/BadgeGrid';
import { StudentPage } from '../../components/student/StudentPage';
import { by } from '../../domain/ordering';
import { layout } from '../../styles/layout';

export function BadgesScreen() {
  const { t } = useTranslation();
  return (
    <StudentPage>
      {({ badges }) => (
        <>
          <View style={layout.spread}>
            <Heading level={1}>{t('tabs.Badges')}</Heading>
            <Hint>
              {t('badges.count', {
                earned: badges.filter(({ earnedAt }) => earnedAt).length,
                total: badges.length,
              })}
            </Hint>
          </View>
          <BadgeGrid badges={[...badges].sort(by(({ earnedAt }) => !earnedAt))} />
        </>
      )}
    </StudentPage>
  );
}
