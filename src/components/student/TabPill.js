import Award from 'lucide-react-native/icons/award';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, PILL_RADIUS } from '../../styles/layout';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

const ICONS = { Home: House, Skills: ChartPie, Badges: Award, Deals: Handshake };

// VoiceOver has no trait for a tab, and wouldn't present one as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// The pill takes its own room below the screen, so it never covers content.
export function TabPill({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.dock, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => {
          const isOpen = index === state.index;
          const color = isOpen ? 'deep' : 'surface';
          const Icon = ICONS[name];
          return (
            <Tappable
              key={key}
              role={TAB_ROLE}
              aria-selected={isOpen}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isOpen && styles.open]}
            >
              <Icon size={20} color={colors[color]} />
              <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: 6 },
  pill: {
    flexDirection: 'row',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.deep,
    padding: 5,
  },
  tab: { flex: 1, alignItems: 'center', borderRadius: PILL_RADIUS, paddingVertical: 6 },
  open: { backgroundColor: colors.tint },
});
