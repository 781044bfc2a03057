export interface LocalFile {
  /** Displayable and playable until the app exits. Never store it: use `Files.persist`. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Files {
  /** Copies `file` into the account's directory and returns the name to store. */
  persist(accountId: string, file: LocalFile): Promise<string>;
  /** Returns `null` if the file does not exist. */
  resolve(accountId: string, storedName: string): Promise<LocalFile | null>;
  /** A value for `FormData.append`, to be sent with axios's XHR adapter. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  remove(accountId: string, storedName: string): Promise<void>;
  removeAll(accountId: string): Promise<void>;
}
