import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { DealToDecide } from '../../components/parent/DealToDecide';
import { byState } from '../../domain/deals';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMoveDeal, useOpenDeals } from '../../hooks/useRewards';

function DealsUnderReview({ openDeals }) {
  const { t } = useTranslation();
  // A decided deal keeps its place, so the next one never slides under the parent's finger.
  const [listed, setListed] = useState(() => [...openDeals].sort(byState));
  const [toCancel, setToCancel] = useState(null);
  const moving = useMoveDeal((moved) =>
    setListed(
      listed.map((deal) =>
        deal.id === moved.id ? { ...deal, ...moved, metByApproving: false } : deal,
      ),
    ),
  );
  useAnnouncement([
    moving.result?.reward,
    moving.result && t(`deals.states.${moving.result.state}`),
  ]);

  const move = (deal, state) =>
    state === 'cancelled' ? setToCancel(deal) : moving.run(deal, state);

  function cancel() {
    moving.run(toCancel, 'cancelled');
    setToCancel(null);
  }

  if (listed.length === 0) {
    return (
      <EmptyState icon={Handshake} title={t('review.emptyTitle')} body={t('review.emptyBody')} />
    );
  }
  return (
    <>
      {listed.map((deal) => (
        <DealToDecide
          key={deal.id}
          deal={openDeals.find(({ id }) => id === deal.id) ?? deal}
          busy={moving.busy}
          onMove={move}
        >
          {moving.args?.[0].id === deal.id && (
            <FailureNotice error={moving.error} retry={moving.retry} />
          )}
        </DealToDecide>
      ))}
      {toCancel && (
        <Dialog
          title={t('review.cancelTitle')}
          body={t('review.cancelBody', { reward: toCancel.reward })}
          confirmLabel={t('review.moves.cancelled')}
          cancelLabel={t('review.keep')}
          onConfirm={cancel}
          onCancel={() => setToCancel(null)}
        />
      )}
    </>
  );
}

export function DealReviewScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('review.title')}>
      <Loaded query={useOpenDeals()}>{(deals) => <DealsUnderReview openDeals={deals} />}</Loaded>
    </Page>
  );
}
