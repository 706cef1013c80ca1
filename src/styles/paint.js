import { StyleSheet } from 'react-native';
import { colors } from './colors';

const forEachColor = (property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [name, { [property]: value }]),
    ),
  );

// Made once, since a style object built during a render is processed again at every render.
export const inks = forEachColor('color');
export const fills = forEachColor('backgroundColor');
export const edges = forEachColor('borderColor');
