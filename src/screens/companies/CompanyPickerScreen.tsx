import CircleUser from 'lucide-react-native/icons/circle-user';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { DownloadedCompanies } from '../../components/companies/DownloadedCompanies';
import { DriveCompanies } from '../../components/companies/DriveCompanies';
import { useDriveWorkbooks } from '../../hooks/companies/useDriveWorkbooks';
import { useFirms } from '../../hooks/companies/useFirms';
import type { ScreenProps } from '../../navigation/routes';

export function CompanyPickerScreen({
  navigation,
}: ScreenProps<'CompanyPicker'>): ReactElement {
  const { t } = useTranslation('sync');
  const firmsQuery = useFirms();
  const driveWorkbooks = useDriveWorkbooks();
  return (
    <Screen
      title={t('companies.title')}
      actions={
        <>
          <IconButton
            icon={RefreshCw}
            label={t('companies.searchAgain')}
            onPress={driveWorkbooks.reloadFiles}
          />
          <IconButton
            icon={CircleUser}
            label={t('companies.account')}
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
    >
      <QueryView query={firmsQuery}>
        {firms => (
          <ScrollContent>
            {firms.length > 0 && <DownloadedCompanies firms={firms} />}
            <DriveCompanies {...driveWorkbooks} downloadedFirms={firms} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
