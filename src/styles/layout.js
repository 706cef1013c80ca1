import { StyleSheet } from 'react-native';

export const TOUCH_SIZE = 48;
export const CARD_RADIUS = 20;
export const PILL_RADIUS = 999;
export const GUTTER = 16;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  column: { width: '100%', maxWidth: 600, alignSelf: 'center', paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Rows that wrap, so large text moves down a line instead of off the screen.
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centeredText: { textAlign: 'center' },
  half: { flexGrow: 1, minWidth: '45%' },
  stack: { gap: 8 },
  untouchable: { pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
});
