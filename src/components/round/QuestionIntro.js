import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { skillName } from '../../content/bank';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';

const PHASE_ICONS = { review: RotateCcw, new: Sparkles, bonus: Star };

export function PhaseBanner({ phase }) {
  const { t } = useTranslation();
  const Icon = PHASE_ICONS[phase];
  return (
    <View testID="phase-banner" role="status" style={[layout.row, styles.banner]}>
      <Icon size={18} color={colors.gold} />
      <AppText variant="label" color="surface" style={layout.fill}>
        {t(`round.banners.${phase}`)}
      </AppText>
    </View>
  );
}

export function SkillLine({ skillId, phase }) {
  const { t } = useTranslation();
  return (
    <View style={layout.spread}>
      <AppText variant="label" color="primary">
        {skillName(skillId)}
      </AppText>
      <AppText testID="phase" variant="label" color="muted">
        {t(`round.phases.${phase}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.deep,
    borderRadius: 14,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
