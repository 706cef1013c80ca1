import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { levelProgress } from '../../domain/xp';
import { colors } from '../../styles/colors';
import { layout, PILL_RADIUS } from '../../styles/layout';
import { AppText } from '../AppText';
import { FillBar } from '../FillBar';

/** The XP bar. With `showsEnds` it sits between this level's number and the next. */
export function LevelBar({ xp, showsEnds }) {
  const { t } = useTranslation();
  const { level, nextLevelXp, fill } = levelProgress(xp);
  const figure = t('common.xpOfNext', { xp, nextLevelXp });
  const end = (number) =>
    showsEnds && (
      <AppText aria-hidden variant="heading" color="deep">
        {number}
      </AppText>
    );
  return (
    <View style={styles.level}>
      <View style={layout.spread}>
        <AppText variant="label">{t('common.level', { level })}</AppText>
        <AppText variant="label" color="muted">
          {figure}
        </AppText>
      </View>
      <View style={layout.row}>
        {end(level)}
        <View style={styles.track}>
          <FillBar fill={fill} label={figure} color="gold" track="deep" height={10} />
        </View>
        {end(level + 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: 4 },
  track: { flex: 1, borderRadius: PILL_RADIUS, backgroundColor: colors.deep, padding: 3 },
});
