import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PosBill } from '../../database/account/posBillQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { buildBillDocument } from '../../services/pos/billDocument';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { DocumentPreview } from '../documents/DocumentPreview';
import { PrintAndShareButtons } from '../sharing/PrintAndShareButtons';
import { BillMenu } from './BillMenu';
import { BillStatusBanner } from './BillStatusBanner';
import { BillSummary } from './BillSummary';
import { SendBillButton } from './SendBillButton';

export function BillView({ bill }: { bill: PosBill }): ReactElement {
  const { t } = useTranslation('pos');
  const company = useCompany();
  const navigation = useAppNavigation();
  const { billId } = bill;
  return (
    <Screen
      title={t('bill.title')}
      actions={
        <>
          <IconButton
            icon={Plus}
            label={t('newBill')}
            onPress={() => navigation.replace('PosBillForm', {})}
          />
          {bill.status === 'saved' && (
            <IconButton
              icon={Pencil}
              label={t('bill.edit')}
              onPress={() => navigation.navigate('PosBillForm', { billId })}
            />
          )}
          <BillMenu bill={bill} onDeleted={navigation.goBack} />
        </>
      }
      footer={
        <PrintAndShareButtons
          getDocument={() => buildBillDocument(company, billId)}
          sendButton={<SendBillButton bill={bill} />}
        />
      }
    >
      <View style={styles.summary}>
        <Card hasPadding={false}>
          <BillSummary bill={bill} />
        </Card>
        <BillStatusBanner bill={bill} />
      </View>
      <DocumentPreview request={{ kind: 'posBill', billId }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small, padding: spacing.small },
});
