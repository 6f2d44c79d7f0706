import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from '../Text';

/** A string that screen readers announce when it changes and, unless `skipsInitialText`, appears. */
export function Announcement({ children, role = 'status', skipsInitialText, ...props }) {
  const lastTextRef = useRef(skipsInitialText ? children : null);

  useEffect(() => {
    // On native platforms, Text does not support live regions.
    if (Platform.OS !== 'web' && children && children !== lastTextRef.current) {
      AccessibilityInfo.announceForAccessibility(children);
    }
    lastTextRef.current = children;
  }, [children]);

  return (
    <Text role={role} {...props}>
      {children}
    </Text>
  );
}
