import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/useRuntime';

export function HtmlPreview({ html }: { html: string }): ReactElement {
  const { t } = useTranslation('documents');
  const { HtmlView } = useDependencies().views;
  return <HtmlView html={html} accessibilityLabel={t('preview.label')} />;
}
