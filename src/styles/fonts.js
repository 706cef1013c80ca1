import { KronaOne_400Regular } from '@expo-google-fonts/krona-one/400Regular';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';

export const fontFiles = { KronaOne_400Regular, OpenSans_400Regular, OpenSans_700Bold };

export const fonts = {
  display: 'KronaOne_400Regular',
  regular: 'OpenSans_400Regular',
  bold: 'OpenSans_700Bold',
};
