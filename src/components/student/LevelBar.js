import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { levelProgress } from '../../domain/xp';
import { layout } from '../../styles/layout';
import { AppText, Hint } from '../AppText';
import { Card } from '../Card';
import { FillBar } from '../FillBar';

/** The level and its XP bar. The `detailed` form sets the bar between this level and the next. */
export function LevelBar({ xp, detailed, style }) {
  const { t } = useTranslation();
  const { level, nextLevelXp, fill } = levelProgress(xp);
  const toGo = t('common.xpToLevel', { xp: nextLevelXp - xp, level: level + 1 });
  const end = (number) =>
    detailed && (
      <AppText aria-hidden variant="heading" color="surface">
        {number}
      </AppText>
    );
  return (
    <Card color="deep" style={[!detailed && styles.compact, style]}>
      <View style={layout.spread}>
        <AppText variant="label" color="surface">
          {t('common.level', { level })}
        </AppText>
        <AppText variant="label" color="gold">
          {t('common.xp', { xp })}
        </AppText>
      </View>
      <View style={layout.row}>
        {end(level)}
        <FillBar fill={fill} label={toGo} color="gold" track="primary" style={layout.fill} />
        {end(level + 1)}
      </View>
      {detailed && (
        <Hint color="surface" centered>
          {toGo}
        </Hint>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { borderRadius: 16, gap: 4, paddingHorizontal: 11, paddingTop: 7, paddingBottom: 10 },
});
