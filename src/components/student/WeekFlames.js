import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { AppText } from '../AppText';

/** Monday to Sunday, lit where the goal was met. Drawn for a purple card. */
export function WeekFlames({ week }) {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      {week.map(({ date, goalMet, isToday }, index) => {
        const day = t(`week.days.${index}`);
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(goalMet ? 'week.met' : 'week.notMet', { day })}
            style={[styles.day, isToday && styles.today]}
          >
            {goalMet ? (
              <Flame size={22} color={colors.gold} fill={colors.gold} />
            ) : (
              <View style={styles.unlit} />
            )}
            <AppText variant="label" color="surface">
              {day[0]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2, borderRadius: 12, paddingVertical: 6 },
  today: { backgroundColor: colors.deep },
  unlit: {
    width: 12,
    height: 12,
    margin: 5,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.tint,
  },
});
