import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { colors } from '../../styles/colors';
import { fonts } from '../../styles/fonts';

const HEIGHT = 170;

const THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.tint,
  axis: colors.tint,
  text: colors.ink,
  mutedText: colors.muted,
  series: [colors.primary],
  typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
};

export function AccuracyChart({ weeks }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const bars = weeks.map(({ monday, accuracy }) => ({
    week: t('common.shortDate', { date: new Date(monday) }),
    accuracy,
  }));
  const description = weeks
    .map(({ monday, accuracy }) =>
      t(accuracy === null ? 'dashboard.chartGap' : 'dashboard.chartWeek', {
        date: new Date(monday),
        accuracy,
      }),
    )
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <BarChart
          data={bars}
          testID="accuracy-chart"
          xKey="week"
          yKey="accuracy"
          yDomain={[0, 100]}
          width={width}
          height={HEIGHT}
          theme={THEME}
          barRadius={6}
          showValuesOnTopOfBars
          showYAxisLabels={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, marginHorizontal: -10 },
});
