import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LabelledValue } from '../common/LabelledValue';

interface MasterCardProps {
  title: string;
  /** A field without a value is left out. */
  fields: [label: string, value: string | null][];
}

/** The read-only details of a ledger or an item. */
export function MasterCard({ title, fields }: MasterCardProps): ReactElement {
  const { t } = useTranslation('masters');
  return (
    <Card title={title}>
      {fields.map(([label, value]) =>
        value ? (
          <LabelledValue key={label} label={label} value={value} />
        ) : null,
      )}
      <Divider />
      <AppText variant="caption" color="secondaryText">
        {t('readOnlyNote')}
      </AppText>
    </Card>
  );
}
