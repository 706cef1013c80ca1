import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isActive } from '../domain/deals';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { TargetBar } from './FillBar';
import { Tag } from './Tag';

export function DealCard({ deal, header, children }) {
  const { t } = useTranslation();
  const condition = t(`deals.conditions.${deal.conditionType}`, { count: deal.target });
  const isWon = deal.state === 'met' || deal.state === 'rewarded';
  return (
    <Card testID="deal">
      {header}
      <View style={layout.spread}>
        <AppText variant="strong">{deal.reward}</AppText>
        {deal.state && (
          <Tag text={t(`deals.states.${deal.state}`)} look={isWon ? 'success' : 'quiet'} />
        )}
      </View>
      {isActive(deal) ? (
        <TargetBar
          label={condition}
          current={deal.progress}
          target={deal.target}
          color={isWon ? 'right' : 'primary'}
        />
      ) : (
        <AppText>{condition}</AppText>
      )}
      {children}
    </Card>
  );
}
