import { useIsFocused } from '@react-navigation/native';

/** Renders `children` only on the focused screen, so that app-wide messages appear once. */
export const WhenFocused = ({ children }) => (useIsFocused() ? children : null);
