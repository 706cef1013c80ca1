import { Text } from 'react-native';
import { layout } from '../styles/layout';
import { inks } from '../styles/paint';
import { type } from '../styles/type';

export function AppText({ variant = 'body', color = 'ink', centered, style, ...props }) {
  return (
    <Text
      style={[type[variant], layout.shrink, inks[color], centered && layout.centeredText, style]}
      {...props}
    />
  );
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
