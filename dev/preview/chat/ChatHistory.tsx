import { type ReactElement, type ReactNode, useState } from 'react';
import type { AccountContext } from '../../../src/services/accountContext';
import { buildQueuedDocument } from '../../../src/services/shareQueue/queuedDocument';
import { type QueuedShare } from '../../../src/services/shareQueue/shareQueue';
import type { ChatLine } from './simulatedChat';

interface ChatHistoryProps {
  account: AccountContext;
  lines: ChatLine[];
  queuedShares: QueuedShare[];
}

function renderBoldSpans(text: string): ReactNode {
  return text
    .split(/\*([^*\n]+)\*/)
    .map((part, index) => (index % 2 === 0 ? part : <b key={index}>{part}</b>));
}

/** Downloads the PDF, and leaves it in the queue. */
function QueuedPdf({
  account,
  share,
}: {
  account: AccountContext;
  share: QueuedShare;
}): ReactElement {
  const [status, setStatus] = useState('Queued');

  async function downloadPdf(): Promise<void> {
    const { pdfRenderer, shareSheet } = account.runtime.dependencies;
    const document = await buildQueuedDocument(account, share);
    if (!document) {
      throw new Error('Withheld');
    }
    await shareSheet.shareFile(
      await pdfRenderer.renderPdf(
        document.fileName,
        await document.renderHtml('original'),
      ),
    );
  }

  return (
    <button
      className="reply"
      onClick={() =>
        downloadPdf().catch((error: Error) => setStatus(error.message))
      }
    >
      {status}: <u>{share.fileName}</u>
    </button>
  );
}

export function ChatHistory({
  account,
  lines,
  queuedShares,
}: ChatHistoryProps): ReactElement {
  return (
    <div className="chat-history" role="log">
      <div>
        {lines.map(({ kind, text }, index) => (
          <p key={index} className={kind}>
            {renderBoldSpans(text)}
          </p>
        ))}
        {queuedShares.map(share => (
          <QueuedPdf key={share.entryId} account={account} share={share} />
        ))}
      </div>
    </div>
  );
}
