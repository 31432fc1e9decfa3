import { StyleSheet } from 'react-native';

/** Returns the `direction` style that `element` inherits, or null when no ancestor sets one. */
export function getLayoutDirection(element) {
  if (element === null) return null;
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}
