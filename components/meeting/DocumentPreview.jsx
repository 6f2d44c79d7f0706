import { View } from 'react-native';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionHeader } from '../layout/SectionHeader';
import { Text } from '../Text';

function PreviewLine({ text, detail, ticked }) {
  return (
    <View className="flex-row gap-2.5 py-1">
      <View className="pt-0.5">
        <Icon name={ticked ? 'checkmark' : 'remove'} tone={ticked ? 'done' : 'muted'} />
      </View>
      <View className="flex-1">
        <Text variant="medium">{text}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Shows a `document` of domain/document.js, the same data that is mailed and printed. */
export function DocumentPreview({ document: { title, paragraphs, sections } }) {
  return (
    <Card className="p-4">
      <Text variant="heading">{title}</Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small" tone="muted" className="pt-1">
          {paragraph}
        </Text>
      ))}
      {sections.map(({ heading, lines }) => (
        <View key={heading}>
          <SectionHeader title={heading} />
          {lines.map((line, index) => (
            <PreviewLine key={index} {...line} />
          ))}
        </View>
      ))}
    </Card>
  );
}
