import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText } from './AppText';

export function StreakCount({ streak, compact }) {
  const { t } = useTranslation();
  const label = t('common.streak', { count: streak });
  return (
    <View accessible role="img" aria-label={label} style={layout.tightRow}>
      <Flame size={20} color={colors.streak} fill={streak > 0 ? colors.streak : 'none'} />
      <AppText variant={compact ? 'strong' : 'label'} color="streak">
        {compact ? streak : label}
      </AppText>
    </View>
  );
}
