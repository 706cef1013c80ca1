import { StyleSheet } from 'react-native';
import { fonts } from './fonts';

export const type = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fonts.display, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.display, fontSize: 16, lineHeight: 23 },
  prompt: { fontFamily: fonts.regular, fontSize: 21, lineHeight: 31 },
  choice: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
});
