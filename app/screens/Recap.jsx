import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/form/Chips';
import { DocumentPreview } from '../../components/meeting/DocumentPreview';
import { Sheet } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';
import { renderDocumentHtml } from '../../domain/document';
import { buildAgendaDocument, buildRecapDocument } from '../../domain/recap';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useFeedback } from '../../hooks/useStores';
import { printHtml } from '../../utils/print';

const DOCUMENT_OPTIONS = [
  { value: 'recap', label: 'Recap' },
  { value: 'agenda', label: 'Agenda' },
];

export function Recap({ detail }) {
  const feedback = useFeedback();
  const closeRoute = useCloseRoute();
  const [documentType, setDocumentType] = useState('recap');
  const isRecap = documentType === 'recap';
  const canSend = usePermission(detail.meeting, 'sendRecap') && isRecap;
  const document = isRecap ? buildRecapDocument(detail) : buildAgendaDocument(detail);

  const sending = useMutation(async (api) => {
    await api.sendRecap(detail.id);
    closeRoute();
    feedback.showToast('The recap is on its way');
  });

  const printDocument = () =>
    printHtml(renderDocumentHtml(document)).catch(() =>
      feedback.showError('This device could not start printing'),
    );

  const footer = (
    <>
      {canSend && (
        <Button
          label="Email recap"
          icon="mail-outline"
          isBusy={sending.isPending}
          onPress={sending.run}
        />
      )}
      <Button
        label="Print or save as PDF"
        icon="print-outline"
        variant={canSend ? 'secondary' : 'primary'}
        onPress={printDocument}
      />
    </>
  );

  return (
    <Sheet title="Recap and print" subtitle="Private notes are never included." footer={footer}>
      <Chips
        label="Document"
        options={DOCUMENT_OPTIONS}
        value={documentType}
        onChange={setDocumentType}
      />
      {canSend && (
        <Text variant="small" tone="muted">
          <Text variant="label">To: </Text>
          {detail.meeting.participants.map(({ email }) => email).join(', ')}
        </Text>
      )}
      <DocumentPreview document={document} />
    </Sheet>
  );
}
