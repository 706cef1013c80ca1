import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkCard } from '../../components/LinkCard';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ProfileList } from '../../components/parent/ProfileList';
import { useOpenDeals } from '../../hooks/useRewards';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';

export function ParentHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { lock } = useSession();
  const { data: deals = [] } = useOpenDeals();
  const countIn = (state) => deals.filter((deal) => deal.state === state).length;
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Page
      heading={t('parent.title')}
      footer={<Button label={t('parent.exit')} icon={Lock} look="outlined" onPress={lock} />}
    >
      <View style={layout.stack}>
        <LinkCard icon={ChartColumn} title={t('dashboard.title')} onPress={open('Dashboard')} />
        <LinkCard
          icon={Handshake}
          title={t('review.title')}
          detail={countIn('met') > 0 && t('review.toReward', { count: countIn('met') })}
          count={countIn('proposed')}
          onPress={open('DealReview')}
        />
        <LinkCard icon={Archive} title={t('backup.title')} onPress={open('Backup')} />
        <LinkCard icon={KeyRound} title={t('pin.changeTitle')} onPress={open('ChangePin')} />
      </View>
      <Heading>{t('parent.profiles')}</Heading>
      <Loaded query={useRoster()}>
        {(profiles) => (
          <ProfileList
            profiles={profiles}
            onEdit={(profile) => navigation.navigate('ProfileEditor', { profile })}
          />
        )}
      </Loaded>
    </Page>
  );
}
