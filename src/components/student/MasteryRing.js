import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';
import { percentText } from '../../i18n/percentText';
import { colors } from '../../styles/colors';
import { AppText } from '../AppText';

// The still ring: the animated default export passes props that a browser logs as errors.
export function MasteryRing({ percent }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('skills.ring', { percent })}>
      <ProgressCircle
        size={56}
        thickness={6}
        progress={percent / 100}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.tint}
      />
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <AppText variant="label" color="deep" allowFontScaling={false}>
          {percentText(percent)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
