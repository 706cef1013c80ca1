import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { AppText } from '../AppText';

const LIT = { color: colors.gold, fill: colors.gold };
const UNLIT = { color: colors.tint, strokeWidth: 1.25 };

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
            <Flame size={22} {...(goalMet ? LIT : UNLIT)} />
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
});
