import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactActions } from '../../hooks/contacts/useContactActions';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { OptionSheet } from '../common/OptionSheet';
import { DemoContactSheet } from './DemoContactSheet';
import { MobileNumberSheet } from './MobileNumberSheet';
import { ReminderSheet } from './ReminderSheet';

/** Shows the sheet for the current step of `useContactActions`. */
export function ContactActionSheets({
  actions: { step, startAction, closeStep },
}: {
  actions: ContactActions;
}): ReactElement | null {
  const { t } = useTranslation('masters');
  if (step === null) {
    return null;
  }
  if (step.name === 'demo') {
    return (
      <DemoContactSheet
        {...step.recipient}
        kind={step.action}
        onClose={closeStep}
      />
    );
  }
  if (step.name === 'reminder') {
    return (
      <ReminderSheet
        recipient={step.recipient}
        message={step.message}
        onClose={closeStep}
      />
    );
  }

  const { action, contact } = step;
  const selectNumber = (mobileNumber: string): Promise<void> =>
    startAction(action, contact.ledgerId, mobileNumber);
  return contact.mobileNumbers.length === 0 ? (
    <MobileNumberSheet
      contact={contact}
      onSaved={selectNumber}
      onClose={closeStep}
    />
  ) : (
    <OptionSheet
      title={t('mobile.choose')}
      options={contact.mobileNumbers.map(value => ({
        value,
        label: formatMobileNumber(value),
      }))}
      onSelect={selectNumber}
      onClose={closeStep}
    />
  );
}
