import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Brand } from '../../components/Brand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Avatar } from '../../components/IconDisc';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { StreakCount } from '../../components/StreakCount';
import { sumOf } from '../../domain/arithmetic';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { useTileStyle } from '../../hooks/useTileStyle';
import { layout } from '../../styles/layout';

function ProfileTile({ profile }) {
  const { openProfile } = useSession();
  return (
    <Card testID="profile" onPress={() => openProfile(profile.id)} style={useTileStyle()}>
      <Avatar profile={profile} size={72} />
      <AppText variant="strong" centered>
        {profile.name}
      </AppText>
      <StreakCount streak={profile.streak} />
    </Card>
  );
}

export function ProfilePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const waiting = sumOf(roster.data ?? [], 'dealsForParent');
  const footer = (
    <Button
      label={t('picker.parent')}
      detail={waiting > 0 && t('picker.dealsWaiting', { count: waiting })}
      icon={Lock}
      look="outlined"
      onPress={() => navigation.navigate('PinEntry')}
    />
  );
  return (
    <Page halo centered footer={footer}>
      <View style={styles.title}>
        <Brand size={72} />
        <Heading level={1} centered>
          {t('picker.title')}
        </Heading>
      </View>
      <Loaded query={roster}>
        {(profiles) => (
          <View style={layout.wrap}>
            {profiles.map((profile) => (
              <ProfileTile key={profile.id} profile={profile} />
            ))}
          </View>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', gap: 8, paddingBottom: 10 },
});
