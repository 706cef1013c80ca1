import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Heading, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DealCard } from '../../components/DealCard';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { StudentPage } from '../../components/student/StudentPage';
import { byState, hasRoomForDeal, MOST_OPEN_DEALS } from '../../domain/deals';

function DealList({ deals, onPropose }) {
  const { t, i18n } = useTranslation();
  const propose = <Button label={t('deals.propose')} icon={Plus} onPress={onPropose} />;
  if (deals.length === 0) {
    return (
      <EmptyState icon={Handshake} title={t('deals.emptyTitle')} body={t('deals.emptyBody')}>
        {propose}
      </EmptyState>
    );
  }
  return (
    <>
      {hasRoomForDeal(deals) ? (
        propose
      ) : (
        <Notice text={t('deals.full', { limit: MOST_OPEN_DEALS })} />
      )}
      {[...deals].sort(byState).map((deal) => (
        <DealCard key={deal.id} deal={deal}>
          {i18n.exists(`deals.hints.${deal.state}`) && (
            <Hint>{t(`deals.hints.${deal.state}`)}</Hint>
          )}
        </DealCard>
      ))}
    </>
  );
}

export function DealsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <StudentPage>
      {({ deals }) => (
        <>
          <Heading level={1}>{t('tabs.Deals')}</Heading>
          <DealList deals={deals} onPropose={() => navigation.navigate('ProposeDeal')} />
        </>
      )}
    </StudentPage>
  );
}
