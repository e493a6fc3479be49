const SCOPE_PREFIX = 'https://www.googleapis.com/auth/';

export const SCOPES = {
  driveFile: `${SCOPE_PREFIX}drive.file`,
  driveMetadataReadonly: `${SCOPE_PREFIX}drive.metadata.readonly`,
  spreadsheetsReadonly: `${SCOPE_PREFIX}spreadsheets.readonly`,
};
