import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateOfStamp } from '../../domain/dates';
import { useTileStyle } from '../../hooks/useTileStyle';
import { layout } from '../../styles/layout';
import { AppText, Hint } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';

const ICONS = {
  answers: PenLine,
  bestStreak: Flame,
  missesReviewed: RotateCcw,
  bestRing: Target,
  lowestRing: Trophy,
};

function BadgeTile({ badge }) {
  const { t } = useTranslation();
  const { id, measure, target, current, earnedAt } = badge;
  return (
    <Card accessible testID="badge" style={[useTileStyle(), styles.tile]}>
      {earnedAt ? (
        <IconDisc icon={ICONS[measure]} size={52} color="gold" fill="deep" />
      ) : (
        <IconDisc icon={Lock} size={52} color="muted" />
      )}
      <AppText variant="strong" centered>
        {t(`badges.names.${id}`)}
      </AppText>
      <Hint centered>{t(`badges.conditions.${measure}`, { count: target })}</Hint>
      <AppText
        variant="label"
        color={earnedAt ? 'right' : 'muted'}
        centered
        style={styles.standing}
      >
        {earnedAt
          ? t('badges.earned', { date: new Date(dateOfStamp(earnedAt)) })
          : t('badges.locked', { current, target })}
      </AppText>
    </Card>
  );
}

export function BadgeGrid({ badges }) {
  return (
    <View style={layout.wrap}>
      {badges.map((badge) => (
        <BadgeTile key={badge.id} badge={badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4 },
  standing: { marginTop: 'auto' },
});
