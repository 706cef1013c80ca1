import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText, Hint } from './AppText';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Tag } from './Tag';

/** A row that opens another screen. It starts with `picture`, or else with `icon` on a disc. */
export function LinkCard({ icon, picture, title, detail, count, ...props }) {
  return (
    <Card style={[layout.row, styles.link]} {...props}>
      {picture ?? <IconDisc icon={icon} />}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail && <Hint>{detail}</Hint>}
      </View>
      {count > 0 && <Tag look="bold" text={count} />}
      <ChevronRight size={20} color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { padding: 12 },
});
