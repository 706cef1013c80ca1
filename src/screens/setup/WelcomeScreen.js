import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading, Hint } from '../../components/AppText';
import { Brand } from '../../components/Brand';
import { Button } from '../../components/Button';
import { Highlight } from '../../components/Highlight';
import { Page } from '../../components/Page';
import { useSession } from '../../hooks/useSession';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { pinSet } = useSession();
  const footer = (
    <>
      <Hint centered>{t('welcome.parentFirst')}</Hint>
      <Button
        label={t('welcome.start')}
        onPress={() => navigation.navigate(pinSet ? 'PinEntry' : 'CreatePin')}
      />
    </>
  );
  return (
    <Page halo centered footer={footer}>
      <View style={styles.brand}>
        <Brand size={112} />
        <Heading level={1} variant="hero" color="deep" centered maxFontSizeMultiplier={1.25}>
          {t('common.appName')}
        </Heading>
        <AppText variant="choice" centered>
          {t('welcome.tagline')}
        </AppText>
      </View>
      <Highlight icon={CalendarCheck} text={t('welcome.round')} />
      <Highlight icon={RotateCcw} text={t('welcome.explained')} />
      <Highlight icon={ShieldCheck} text={t('welcome.promise')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 0.15, alignItems: 'center', gap: 2 },
});
