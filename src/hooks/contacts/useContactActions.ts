import { useState } from 'react';
import {
  getLedgerContact,
  type LedgerContact,
} from '../../services/contacts/ledgerContact';
import { openDialler } from '../../services/contacts/phoneCall';
import {
  describeDocumentError,
  requireFound,
} from '../../services/documents/documentError';
import { composeReminder } from '../../services/outstanding/reminderMessage';
import {
  type ChatRecipient,
  openEmptyChat,
} from '../../services/sharing/sendToChat';
import { useAction } from '../useAction';
import { useCompany } from '../useCompany';

export const CONTACT_ACTIONS = ['call', 'message', 'remind'] as const;
export type ContactAction = (typeof CONTACT_ACTIONS)[number];

/** The sheet that an action in progress needs. */
type ContactStep =
  | { name: 'number'; action: ContactAction; contact: LedgerContact }
  | { name: 'reminder'; recipient: ChatRecipient; message: string }
  | { name: 'demo'; action: 'call' | 'message'; recipient: ChatRecipient };

export interface ContactActions {
  step: ContactStep | null;
  /** Without `mobileNumber`, asks for one unless the ledger has exactly one. */
  startAction(
    action: ContactAction,
    ledgerId: string,
    mobileNumber?: string,
  ): Promise<void>;
  closeStep(): void;
}

/** Call, Message and Remind for any ledger. Render `ContactActionSheets` with the result. */
export function useContactActions(): ContactActions {
  const company = useCompany();
  const { account } = company;
  const [step, setStep] = useState<ContactStep | null>(null);

  async function runAction(
    action: ContactAction,
    { ledgerId, name }: LedgerContact,
    mobileNumber: string,
  ): Promise<ContactStep | null> {
    const recipient = { name, mobileNumber };
    if (action === 'remind') {
      const message = await composeReminder(company, ledgerId);
      return { name: 'reminder', recipient, message };
    }
    const outcome =
      action === 'call'
        ? await openDialler(account, mobileNumber)
        : await openEmptyChat(account, recipient);
    return outcome === 'demo' ? { name: 'demo', action, recipient } : null;
  }

  async function startAction(
    action: ContactAction,
    ledgerId: string,
    mobileNumber?: string,
  ): Promise<void> {
    const contact = requireFound(
      account.runtime.i18n,
      await getLedgerContact(company, ledgerId),
    );
    const numbers = mobileNumber ? [mobileNumber] : contact.mobileNumbers;
    setStep(
      numbers.length === 1
        ? await runAction(action, contact, numbers[0])
        : { name: 'number', action, contact },
    );
  }

  return {
    step,
    startAction: useAction(startAction, describeDocumentError).run,
    closeStep: () => setStep(null),
  };
}
