import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText } from './AppText';

export function FillBar({ fill, label, color = 'primary', track = 'outline', height = 12, style }) {
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fill * 100)}
      progress={fill}
      animated={false}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={height / 2}
      color={colors[color]}
      unfilledColor={colors[track]}
      style={style}
    />
  );
}

/** A bar under its name and its count. */
export function TargetBar({
  label,
  current,
  target,
  fill = current / target,
  color,
  figure = 'common.fraction',
}) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <View style={layout.spread}>
        <AppText>{label}</AppText>
        <AppText variant="strong">{t(figure, { current, target })}</AppText>
      </View>
      <FillBar fill={fill} label={label} color={color} />
    </View>
  );
}
