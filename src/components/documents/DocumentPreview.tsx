import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentPreview } from '../../hooks/documents/useDocumentPreview';
import type { DocumentRequest } from '../../services/documents/documentRequest';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { HtmlPreview } from './HtmlPreview';

export function DocumentPreview({
  request,
}: {
  request: DocumentRequest;
}): ReactElement {
  const { t } = useTranslation('documents');
  const query = useDocumentPreview(request);
  return (
    <QueryView query={query}>
      {preview =>
        'html' in preview ? (
          <HtmlPreview html={preview.html} />
        ) : (
          <EmptyState
            icon={FileX}
            tone="warning"
            title={t('preview.unavailable')}
            hint={preview.refusalMessage}
          />
        )
      }
    </QueryView>
  );
}
