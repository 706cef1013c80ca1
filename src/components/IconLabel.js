import { View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText } from './AppText';

/** A few words behind a small icon, so that color is never the only signal. */
export function IconLabel({ icon: Icon, text, color, variant = 'strong', ...props }) {
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon size={variant === 'label' ? 16 : 22} color={colors[color]} />
      <AppText variant={variant} color={color} {...props}>
        {text}
      </AppText>
    </View>
  );
}
