import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoAccountCard } from '../../components/auth/DemoAccountCard';
import { LicenceCard } from '../../components/auth/LicenceCard';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { UserCard } from '../../components/auth/UserCard';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useLicenceStatus } from '../../hooks/auth/useLicenceStatus';
import { useSignedInUser } from '../../hooks/auth/useSignedInUser';

/** Needs no active company. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const userQuery = useSignedInUser();
  const licenceQuery = useLicenceStatus();
  return (
    <Screen title={t('account')}>
      <ScrollContent>
        <QueryView query={userQuery}>
          {user =>
            user === null ? (
              <DemoAccountCard />
            ) : (
              <>
                <UserCard user={user} />
                <QueryView query={licenceQuery}>
                  {status =>
                    status && <LicenceCard status={status} email={user.email} />
                  }
                </QueryView>
                <SignOutButton />
              </>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
