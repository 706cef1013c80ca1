import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from '../hooks/doubleTap';
import { layout } from '../styles/layout';

// Names each screen in the view tree, so the offline tour can tell which routes it has reached.
function NamedRoute({ route, style, children }) {
  return (
    <View testID={`route-${route.name}`} style={[layout.fill, style]}>
      {children}
    </View>
  );
}

// Going back uncovers a screen under the finger, so that screen waits out a double tap.
function GuardedRoute(props) {
  const [isSettled, setSettled] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setSettled(false);
      };
    }, []),
  );
  return <NamedRoute {...props} style={isSettled ? undefined : layout.untouchable} />;
}

export const tabLayout = (props) => <NamedRoute {...props} />;

export const stackLayout = (props) => <GuardedRoute {...props} />;
