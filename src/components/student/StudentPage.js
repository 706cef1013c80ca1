import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProgress } from '../../hooks/useProgress';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Avatar } from '../IconDisc';
import { Loaded } from '../Loaded';
import { Page } from '../Page';
import { StreakCount } from '../StreakCount';
import { Tappable } from '../Tappable';
import { LevelBar } from './LevelBar';

function StatusStrip({ profile, totals }) {
  const { t } = useTranslation();
  const { openProfile } = useSession();
  return (
    <View style={layout.spread}>
      <LevelBar xp={totals.xp} style={styles.level} />
      <StreakCount streak={totals.streak} compact />
      <Tappable onPress={() => openProfile(null)} style={styles.switch}>
        <Avatar profile={profile} size={36} />
        <AppText variant="label" color="primary">
          {t('home.switchProfile')}
        </AppText>
      </Tappable>
    </View>
  );
}

/** The frame of the four tabs. Hands the student's progress to `children`. */
export function StudentPage({ children }) {
  return (
    <Page aboveTabs>
      <Loaded query={useProgress()}>
        {(progress) => (
          <>
            <StatusStrip profile={progress.profile} totals={progress.totals} />
            {children(progress)}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, flexBasis: '38%' },
  switch: { alignItems: 'center' },
});
