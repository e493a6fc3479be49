import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BubbleAction,
  type BubbleRecipient,
  buildBubbleDocument,
  sendBubbleDocument,
} from '../../services/bubble/bubbleDocument';
import type { CompanyContext } from '../../services/companyContext';
import type { PreparedDocument } from '../../services/documents/preparedDocument';
import { useSharingAction } from '../sharing/useSharingAction';
import { showInfoToast } from '../toasts';
import { useDependencies } from '../useRuntime';

export interface BubbleSending {
  runningAction: BubbleAction | null;
  disabledReason: string | undefined;
  /** What would have been sent outside the demo. */
  demoDocument: PreparedDocument | null;
  sendAction(action: BubbleAction): void;
  closeDemoDocument(): void;
}

/** Closes the bubble's screen once WhatsApp has the PDF. */
export function useBubbleSend(
  company: CompanyContext,
  recipient: BubbleRecipient,
): BubbleSending {
  const { t } = useTranslation('bot');
  const { bubble } = useDependencies();
  const [latestAction, setLatestAction] = useState<BubbleAction | null>(null);
  const [demoDocument, setDemoDocument] = useState<PreparedDocument | null>(
    null,
  );
  const send = useSharingAction(async (action: BubbleAction) => {
    setLatestAction(action);
    const document = await buildBubbleDocument(
      company,
      recipient.ledgerId,
      action,
    );
    if (document.isEmpty) {
      showInfoToast(t(`bubble.empty.${action}`));
    } else if (
      (await sendBubbleDocument(company, document, recipient)) === 'demo'
    ) {
      setDemoDocument(document);
    } else {
      bubble.closeScreen();
    }
  });
  return {
    runningAction: send.isRunning ? latestAction : null,
    disabledReason: send.disabledReason,
    demoDocument,
    sendAction: send.run,
    closeDemoDocument: () => setDemoDocument(null),
  };
}
