import type { WorkbookIssue } from '@lekhapal/workbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeWorkbookIssue } from '../../services/sync/describeWorkbookIssue';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ExpandableRows } from './ExpandableRows';

interface IssueCardProps {
  title: string;
  issues: WorkbookIssue[];
}

export function IssueCard({ title, issues }: IssueCardProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Card title={title}>
      <ExpandableRows
        rows={issues}
        renderRow={issue => (
          <AppText selectable>{describeWorkbookIssue(i18n, issue)}</AppText>
        )}
      />
    </Card>
  );
}
