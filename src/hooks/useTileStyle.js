import { useWindowDimensions } from 'react-native';

/** Two tiles to a row, or one when large text would break their words. */
export function useTileStyle() {
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    flexBasis: fontScale > 1.4 ? '100%' : '45%',
    alignItems: 'center',
    paddingHorizontal: 10,
  };
}
