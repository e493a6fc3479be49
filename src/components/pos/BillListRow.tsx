import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PosBill } from '../../database/account/posBillQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { BillMenu } from './BillMenu';
import { BillSummary } from './BillSummary';

export function BillListRow({ bill }: { bill: PosBill }): ReactElement {
  const navigation = useAppNavigation();
  const isDraft = bill.status === 'draft';
  return (
    <Card hasPadding={false} style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate(isDraft ? 'PosBillForm' : 'PosBill', {
            billId: bill.billId,
          })
        }
        style={styles.summary}
      >
        <BillSummary bill={bill} />
      </Touchable>
      {!isDraft && <BillMenu bill={bill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
