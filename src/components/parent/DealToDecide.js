import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { movesFor } from '../../domain/deals';
import { layout } from '../../styles/layout';
import { AppText, Hint } from '../AppText';
import { Button } from '../Button';
import { DealCard } from '../DealCard';
import { Avatar } from '../IconDisc';

const MOVE_LOOKS = {
  approved: 'filled',
  rewarded: 'filled',
  declined: 'outlined',
  cancelled: 'plainDanger',
};

export function DealToDecide({ deal, busy, onMove, children }) {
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
      {children}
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
