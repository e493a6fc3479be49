import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../accounting/money';
import { useContactActions } from '../../hooks/contacts/useContactActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OutstandingParty } from '../../services/outstanding/partyWiseReport';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MenuRowContent } from '../common/MenuRowContent';
import { Touchable } from '../common/Touchable';
import { ContactActionSheets } from '../contacts/ContactActionSheets';
import { ContactButtons } from '../contacts/ContactButtons';

export function OverdueParties({
  parties,
}: {
  parties: OutstandingParty[];
}): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const contactActions = useContactActions();
  return (
    <>
      <MenuGroup title={t('overdue.title')}>
        {parties.map(({ ledgerId, name, amount }) => (
          <View key={ledgerId} style={styles.row}>
            <Touchable
              onPress={() => navigation.push('PartyOutstanding', { ledgerId })}
              style={styles.party}
            >
              <AppText variant="strong" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="amount" color="danger">
                {formatRupees(amount)}
              </AppText>
            </Touchable>
            <ContactButtons
              ledgerId={ledgerId}
              name={name}
              actions={['call', 'remind']}
              onAction={contactActions.startAction}
            />
          </View>
        ))}
        {parties.length > 0 ? (
          <MenuLink
            label={t('overdue.seeAll')}
            onPress={() =>
              navigation.push('Outstanding', {
                side: 'receivable',
                overdueOnly: true,
              })
            }
          />
        ) : (
          <MenuRowContent
            icon={CircleCheck}
            tone="success"
            label={t('overdue.empty')}
          />
        )}
      </MenuGroup>
      <ContactActionSheets actions={contactActions} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
  },
  party: {
    flex: 1,
    paddingLeft: spacing.large,
    paddingVertical: spacing.medium,
  },
});
