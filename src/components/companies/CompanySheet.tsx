import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFirms } from '../../hooks/companies/useFirms';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import type { CompanyReference } from '../../services/companyContext';
import { openCompany } from '../../store/slices/companySlice';
import { spacing } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { QueryView } from '../common/QueryView';
import { FirmRows } from './FirmRows';

export function CompanySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const firmsQuery = useFirms();

  function switchCompany(company: CompanyReference): void {
    onClose();
    dispatch(openCompany(account, company));
  }

  function openCompanyPicker(): void {
    onClose();
    navigation.navigate('CompanyPicker');
  }

  return (
    <BottomSheet
      title={t('companies.switch')}
      onClose={onClose}
      isScrollable={false}
    >
      <ScrollView>
        <QueryView query={firmsQuery}>
          {firms =>
            firms.map(firm => (
              <Fragment key={firm.companyId}>
                <FirmRows firm={firm} onSelect={switchCompany} />
                <Divider />
              </Fragment>
            ))
          }
        </QueryView>
      </ScrollView>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('companies.add')}
        disabledReason={account.isDemo ? t('companies.addInDemo') : undefined}
        onPress={openCompanyPicker}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.large, marginBottom: spacing.small },
});
