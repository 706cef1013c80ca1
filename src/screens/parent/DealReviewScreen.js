import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DealCard } from '../../components/DealCard';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Avatar } from '../../components/IconDisc';
import { Loaded } from '../../components/Loaded';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { byState, movesFor } from '../../domain/deals';
import { useMoveDeal, useOpenDeals } from '../../hooks/useRewards';
import { layout } from '../../styles/layout';

const MOVE_LOOKS = {
  approved: 'filled',
  rewarded: 'filled',
  declined: 'outlined',
  cancelled: 'plainDanger',
};

function DealToDecide({ deal, busy, onMove }) {
  const { t } = useTranslation();
  const owner = (
    <View style={layout.row}>
      <Avatar profile={deal.profile} size={36} />
      <AppText>{deal.profile.name}</AppText>
    </View>
  );
  return (
    <DealCard deal={deal} header={owner}>
      {deal.metByApproving && <Hint color="streak">{t('review.metByApproving')}</Hint>}
      <View style={layout.wrap}>
        {movesFor(deal).map((state) => (
          <Button
            key={state}
            label={t(`review.moves.${state}`)}
            look={MOVE_LOOKS[state]}
            busy={busy}
            onPress={() => onMove(deal, state)}
            style={layout.half}
          />
        ))}
      </View>
    </DealCard>
  );
}

export function DealReviewScreen() {
  const { t } = useTranslation();
  const moving = useMoveDeal();
  const [toCancel, setToCancel] = useState(null);
  const move = (deal, state) =>
    state === 'cancelled' ? setToCancel(deal) : moving.run(deal, state);

  function cancel() {
    moving.run(toCancel, 'cancelled');
    setToCancel(null);
  }

  const { result: moved, error, retry } = moving;
  const footer = moved ? (
    <Notice tone="success" text={t(`review.moved.${moved.state}`, { reward: moved.reward })} />
  ) : (
    error && <FailureNotice error={error} retry={retry} />
  );
  return (
    <Page title={t('review.title')} footer={footer}>
      <Loaded query={useOpenDeals()}>
        {(deals) =>
          deals.length === 0 ? (
            <EmptyState
              icon={Handshake}
              title={t('review.emptyTitle')}
              body={t('review.emptyBody')}
            />
          ) : (
            [...deals]
              .sort(byState)
              .map((deal) => (
                <DealToDecide key={deal.id} deal={deal} busy={moving.busy} onMove={move} />
              ))
          )
        }
      </Loaded>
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
    </Page>
  );
}
