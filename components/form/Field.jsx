import { View } from 'react-native';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';

export const getInputClasses = (error) =>
  `min-h-12 rounded-control border bg-card px-4 py-3 ${error ? 'border-overdue' : 'border-edge'}`;

/** Lays out a form control with its visible label, hint and error. */
export function Field({ label, hint, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
