import { View } from 'react-native';
import { SectionHeader } from './SectionHeader';

export function Section({ title, trailing, children }) {
  return (
    <View role="region" aria-label={title}>
      <SectionHeader title={title} trailing={trailing} />
      {children}
    </View>
  );
}
