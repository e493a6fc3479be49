import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 50;

interface ExpandableRowsProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
}

/** The first rows of a list in a card, with a button for more. */
export function ExpandableRows<Row>({
  rows,
  renderRow,
}: ExpandableRowsProps<Row>): ReactElement {
  const { t } = useTranslation('sync');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {rows.slice(0, visibleCount).map((row, index) => (
        <Fragment key={index}>
          <Divider />
          {renderRow(row)}
        </Fragment>
      ))}
      {rows.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('log.showMore')}
          onPress={() => setVisibleCount(visibleCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
