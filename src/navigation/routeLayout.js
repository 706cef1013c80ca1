import { View } from 'react-native';
import { layout } from '../styles/layout';

// Names each screen in the view tree, so the offline tour can tell which routes it has reached.
export const routeLayout = ({ route, children }) => (
  <View testID={`route-${route.name}`} style={layout.fill}>
    {children}
  </View>
);
