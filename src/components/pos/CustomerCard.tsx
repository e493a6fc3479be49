import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillDetails, BillParty } from '../../accounting/pos/billDetails';
import type { CompanyContext } from '../../services/companyContext';
import { copyBillParty } from '../../services/pos/billForm';
import { spacing } from '../../theme';
import { formatCaption } from '../common/formatCaption';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MenuRowContent } from '../common/MenuRowContent';
import { PartyPickerSheet } from '../contacts/PartyPickerSheet';

function WalkInFields(): ReactElement {
  const { t } = useTranslation('pos');
  const { control, setFocus } = useFormContext<BillDetails>();
  const isNameOptional =
    useWatch({ control, name: 'paymentMode' }) !== 'credit';
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="walkInName"
        label={t('form.name')}
        placeholder={isNameOptional ? t('form.optional') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('walkInMobileNumber')}
        style={styles.field}
      />
      <FormTextField
        control={control}
        name="walkInMobileNumber"
        inputMode="tel"
        label={t('form.mobile')}
        placeholder={t('form.optional')}
        style={styles.field}
      />
    </View>
  );
}

/** Shows the bill's party or, if it has none, the fields of a walk-in customer. */
export function CustomerCard({
  posCompany,
}: {
  posCompany: CompanyContext;
}): ReactElement {
  const { t } = useTranslation('pos');
  const { control, setValue, clearErrors } = useFormContext<BillDetails>();
  const party = useWatch({ control, name: 'party' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setParty(selectedParty: BillParty | null): void {
    setIsSheetOpen(false);
    setValue('party', selectedParty, { shouldDirty: true });
    setValue('walkInName', '');
    setValue('walkInMobileNumber', '');
    clearErrors(['walkInName', 'walkInMobileNumber']);
  }

  if (party) {
    return (
      <MenuGroup title={t('form.customer')}>
        <MenuRowContent
          icon={Users}
          label={party.name}
          description={formatCaption([party.gstin, party.state])}
        >
          <IconButton
            icon={X}
            color="secondaryText"
            label={t('form.removeParty')}
            onPress={() => setParty(null)}
          />
        </MenuRowContent>
      </MenuGroup>
    );
  }
  return (
    <>
      <MenuGroup title={t('form.customer')}>
        <WalkInFields />
        <MenuLink
          icon={Users}
          label={t('form.chooseParty')}
          onPress={() => setIsSheetOpen(true)}
        />
      </MenuGroup>
      {isSheetOpen && (
        <PartyPickerSheet
          autoFocusSearch
          company={posCompany}
          onSelect={ledger => setParty(copyBillParty(ledger))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  field: { flex: 1 },
});
