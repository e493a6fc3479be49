import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { MenuGroup } from '../../src/components/common/MenuGroup';
import { MenuLink } from '../../src/components/common/MenuLink';
import { MenuSwitch } from '../../src/components/common/MenuSwitch';
import { GOOGLE_SCOPES } from '../../src/platform/signIn';
import { createStyleHook, spacing } from '../../src/theme';
import type { AccountChoice } from './devSignIn';
import { TEST_LOGINS } from './testLogins';

export interface AccountChooserProps {
  /** Null cancels the sign-in. */
  onChoose(choice: AccountChoice | null): void;
}

/** Stands in for Google's account and consent dialogs. */
export function AccountChooser({
  onChoose,
}: AccountChooserProps): ReactElement {
  const styles = useStyles();
  const [isConsentGiven, setIsConsentGiven] = useState(true);
  const grantedScopes = isConsentGiven ? GOOGLE_SCOPES : [];
  return (
    <Modal transparent onRequestClose={() => onChoose(null)}>
      <View style={styles.scrim}>
        <Card title="Choose a test login">
          <MenuGroup>
            {TEST_LOGINS.map(({ user, description }) => (
              <MenuLink
                key={user.id}
                label={user.email}
                description={description}
                onPress={() => onChoose({ user, grantedScopes })}
              />
            ))}
            <MenuSwitch
              label="Allow Drive and Sheets"
              value={isConsentGiven}
              onChange={setIsConsentGiven}
            />
          </MenuGroup>
          <Button
            variant="text"
            label="Cancel"
            onPress={() => onChoose(null)}
          />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.large,
    backgroundColor: colors.scrim,
  },
}));
