import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout, PILL_RADIUS } from '../styles/layout';
import { edges, fills } from '../styles/paint';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const LOOKS = {
  filled: { fill: 'primary', edge: 'primary', text: 'surface' },
  outlined: { fill: 'clear', edge: 'primary', text: 'primary' },
  plain: { fill: 'clear', edge: 'clear', text: 'primary' },
  onPurple: { fill: 'surface', edge: 'surface', text: 'deep' },
  danger: { fill: 'wrong', edge: 'wrong', text: 'surface' },
  plainDanger: { fill: 'clear', edge: 'clear', text: 'wrong' },
};

export function Button({
  label,
  detail,
  icon: Icon,
  look = 'filled',
  busy,
  disabled,
  style,
  ...props
}) {
  const { fill, edge, text } = LOOKS[look];
  return (
    <Tappable
      disabled={disabled || busy}
      style={[styles.button, fills[fill], edges[edge], busy && layout.pressed, style]}
      {...props}
    >
      <View style={styles.label}>
        {Icon && <Icon size={20} color={colors[text]} />}
        <AppText variant="strong" color={text} centered>
          {label}
        </AppText>
      </View>
      {detail && (
        <AppText variant="small" color={text} centered>
          {detail}
        </AppText>
      )}
    </Tappable>
  );
}

export function IconButton({ label, icon: Icon, color = 'primary', style, ...props }) {
  return (
    <Tappable
      aria-label={label}
      style={[styles.icon, props.disabled && styles.off, style]}
      {...props}
    >
      <Icon size={24} color={colors[color]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 16, borderWidth: 2, paddingHorizontal: 16, paddingVertical: 10 },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  icon: { alignItems: 'center', borderRadius: PILL_RADIUS },
  off: { opacity: 0.35 },
});
