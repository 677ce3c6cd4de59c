import { documentTitle, nextStatuses, type StatusStep } from '@sales-dashboard/contract/documents';
import type { DocumentDetail } from '@sales-dashboard/contract/routes/documents';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/useWrite';
import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useFile } from '@/features/files';
import { LOCALE } from '@/format/useFormats';
import { DOCUMENT_IDS } from '@/testIds/documents';

interface ActionProps {
  document: DocumentDetail;
}

function MarkButton({ document, status }: ActionProps & { status: StatusStep }): ReactElement {
  const [asking, setAsking] = useState(false);
  const mark = useWrite('PUT /documents/:id/status');
  const label = `Mark as ${status}`;
  return (
    <>
      <ActionButton
        kind={status === 'cancelled' ? 'danger' : 'other'}
        needsServer
        busy={mark.running}
        onPress={() => setAsking(true)}
        testID={DOCUMENT_IDS.mark(status)}
      >
        {label}
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        title={`Mark ${documentTitle(document)} as ${status}?`}
        message={status === 'sent' ? 'It can then no longer be edited or deleted.' : 'This cannot be undone.'}
        confirmLabel={label}
        cancelLabel="Not now"
        confirmTestID={DOCUMENT_IDS.markConfirm}
        onConfirm={() => mark.run({ params: { id: document.id }, body: { status } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function DraftButtons({ document }: ActionProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const params = { id: document.id };
  const remove = useWrite('DELETE /documents/:id', {
    onDone() {
      showToast(`${documentTitle(document)} deleted`);
      goBack();
    },
  });
  return (
    <>
      <ActionButton
        kind="other"
        needsServer
        onPress={() => router.navigate({ pathname: '/document-form', params })}
        testID={DOCUMENT_IDS.edit}
      >
        Edit
      </ActionButton>
      <ActionButton
        kind="danger"
        needsServer
        busy={remove.running}
        onPress={() => setAsking(true)}
        testID={DOCUMENT_IDS.delete}
      >
        Delete
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        title={`Delete ${documentTitle(document)}?`}
        message="This cannot be undone."
        confirmLabel="Delete"
        confirmTestID={DOCUMENT_IDS.deleteConfirm}
        onConfirm={() => remove.run({ params })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function DocumentActions({ document }: ActionProps): ReactElement {
  const share = useFile('GET /documents/:id/pdf', 'share');
  return (
    <>
      <ActionButton
        icon="share-outline"
        needsServer
        busy={share.running}
        onPress={() => share.run({ params: { id: document.id }, query: { locale: LOCALE } })}
        testID={DOCUMENT_IDS.share}
      >
        Share PDF
      </ActionButton>
      {nextStatuses(document).map((status) => (
        <MarkButton key={status} document={document} status={status} />
      ))}
      {document.status === 'draft' ? <DraftButtons document={document} /> : null}
    </>
  );
}
