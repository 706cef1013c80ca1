import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { layout, PILL_RADIUS } from '../styles/layout';
import { Heading } from './AppText';
import { IconButton } from './Button';

function BackBar({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.backBar}>
      <IconButton label={t('common.back')} icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <Heading level={1} variant="heading">
        {title}
      </Heading>
    </View>
  );
}

/**
 * Every screen's frame: a centered, scrolling column inside the safe area.
 * A `title` stays on top beside Back. A `heading` is for screens with nowhere to go back to.
 */
export function Page({
  title,
  heading,
  header,
  footer,
  footerColor = 'clear',
  centered,
  halo,
  aboveTabs,
  scrollProps,
  contentStyle,
  children,
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const foot = { backgroundColor: colors[footerColor], paddingBottom: aboveTabs ? 0 : bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {halo && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <View style={styles.halo} />
        </View>
      )}
      {(title || header) && (
        <View style={[layout.column, styles.header]}>{header ?? <BackBar title={title} />}</View>
      )}
      <ScrollView
        {...scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.column,
          styles.content,
          centered && styles.centered,
          contentStyle,
        ]}
      >
        {heading && (
          <Heading level={1} style={styles.heading}>
            {heading}
          </Heading>
        )}
        {children}
      </ScrollView>
      <View style={[layout.column, foot]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: { overflow: 'hidden', opacity: 0.55 },
  halo: {
    position: 'absolute',
    top: -170,
    left: -190,
    width: 560,
    height: 560,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.tint,
  },
  header: { paddingTop: 8, paddingBottom: 4 },
  heading: { paddingTop: 10 },
  backBar: { flexDirection: 'row', alignItems: 'center', marginLeft: -12 },
  content: { flexGrow: 1, gap: 14, paddingTop: 8, paddingBottom: 16 },
  centered: { justifyContent: 'center' },
  footer: { gap: 8, paddingTop: 8, paddingBottom: 12 },
});
