import { Text } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { type } from '../styles/type';

export function AppText({ variant = 'body', color = 'ink', centered, style, ...props }) {
  const look = { color: colors[color], textAlign: centered ? 'center' : undefined };
  return <Text style={[type[variant], layout.shrink, look, style]} {...props} />;
}

export function Heading({ level = 2, ...props }) {
  return (
    <AppText
      variant={level === 1 ? 'title' : 'heading'}
      role="heading"
      aria-level={level}
      {...props}
    />
  );
}

export function Hint(props) {
  return <AppText variant="small" color="muted" {...props} />;
}
