import type { GoogleUser } from '../../src/platform/signIn';
import type { FileStore } from './fileStore';
import type { QuotaMeter } from './quota';
import type { TokenIssuer } from './tokenIssuer';

/** What the routes of one fake Google server share. */
export interface GoogleState {
  users: GoogleUser[];
  issuer: TokenIssuer;
  files: FileStore;
  quotaMeter: QuotaMeter;
  maxCellCount: number;
}
