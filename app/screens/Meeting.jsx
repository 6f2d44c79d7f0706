import { Fragment, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ActionItemsSection } from '../../components/meeting/ActionItemsSection';
import { AgendaSection } from '../../components/meeting/AgendaSection';
import { CancelledNotice } from '../../components/meeting/CancelledNotice';
import { MeetingHeader } from '../../components/meeting/MeetingHeader';
import { NoteSection } from '../../components/meeting/NoteSection';
import { QueryFallback } from '../../components/status/QueryFallback';
import { useDetail } from '../../hooks/useDetail';
import { useLayout } from '../../hooks/useLayout';

function MeetingSections({ detail }) {
  const { hasTwoColumns } = useLayout();
  // The first paint has only the top of the screen. The rest renders in the background.
  const isFirstPaint = useDeferredValue(false, true);
  const noteSection = <NoteSection occurrenceId={detail.id} serverNote={detail.note} />;
  return (
    <View className="flex-row gap-8">
      <View className="flex-[3]">
        <AgendaSection detail={detail} isFirstPaint={isFirstPaint} />
        {!hasTwoColumns && !isFirstPaint && noteSection}
        {!isFirstPaint && (
          <ActionItemsSection
            occurrenceId={detail.id}
            meeting={detail.meeting}
            actionItems={detail.actionItems}
            earlierActionItems={detail.earlierActionItems}
          />
        )}
      </View>
      {hasTwoColumns && <View className="flex-[2]">{noteSection}</View>}
    </View>
  );
}

export function Meeting({ navigation, route }) {
  const query = useDetail(route.params.occurrenceId);
  const detail = query.data;
  const title = detail?.title ?? 'Meeting';

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Screen isWide header={<MeetingHeader detail={detail} />}>
      {detail ? (
        <Fragment key={detail.id}>
          {detail.cancelled && <CancelledNotice detail={detail} />}
          <MeetingSections detail={detail} />
        </Fragment>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
