import { Pressable, StyleSheet } from 'react-native';
import { layout, TOUCH_SIZE } from '../styles/layout';

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tappable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && layout.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
