import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

/** Text that screen readers announce when it appears or changes. `children` must be a string. */
export function Announcement({ children, role = 'status', ...props }) {
  useEffect(() => {
    // On native platforms, Text does not support live regions.
    if (Platform.OS !== 'web' && children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role={role} {...props}>
      {children}
    </Text>
  );
}

export function ErrorText({ children, ...props }) {
  if (!children) return null;
  return (
    <Announcement role="alert" variant="label" tone="overdue" {...props}>
      {children}
    </Announcement>
  );
}
