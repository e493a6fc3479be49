import { MAX_ERROR_COUNT } from '@lekhapal/workbook';
import { ExportError } from '../exportError';

/** Messages by subject, so that a missing master is reported once however many vouchers use it. */
type Messages = Map<string, string>;

function addMessage(
  messages: Messages,
  subject: string,
  message: string,
): void {
  messages.set(subject, messages.get(subject) ?? message);
}

function listMessages(messages: Messages): string[] {
  const lines = [...messages.values()].slice(0, MAX_ERROR_COUNT);
  return messages.size > lines.length
    ? [...lines, `…and ${messages.size - lines.length} more.`]
    : lines;
}

/** Collects a conversion's errors and warnings, so that one run shows them together. */
export class Diagnostics {
  private readonly errors: Messages = new Map();
  private readonly warnings: Messages = new Map();

  addError(location: string, message: string): void {
    addMessage(this.errors, location + message, `${location}: ${message}`);
  }

  addMissingMaster(location: string, kind: string, name: string): void {
    const message = `the ${kind} "${name}" is missing. Export All Masters from Tally and add that file.`;
    addMessage(this.errors, message, `${location}: ${message}`);
  }

  addWarning(message: string): void {
    addMessage(this.warnings, message, message);
  }

  listWarnings(): string[] {
    return listMessages(this.warnings);
  }

  throwErrors(): void {
    if (this.errors.size > 0) {
      throw new ExportError(
        'invalidData',
        listMessages(this.errors).join('\n'),
      );
    }
  }
}
