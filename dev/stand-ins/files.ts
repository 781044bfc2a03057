import { randomUUID } from 'expo-crypto';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FilePickResult, Files, LocalFile } from '@/shared/device';

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size };
}

async function readFile({ uri, name, mimeType }: LocalFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}

export function chooseFile(accept: string): Promise<FilePickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    function finish(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { kind: 'picked', file: toLocalFile(file) } : { kind: 'cancelled' });
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

export function createBrowserFiles(): Files {
  const store = createStore('landside-files', 'files');
  return {
    async persist(accountId, file) {
      const storedName = randomUUID();
      await set(`${accountId}/${storedName}`, await readFile(file), store);
      return storedName;
    },
    async resolve(accountId, storedName) {
      const file = await get<File>(`${accountId}/${storedName}`, store);
      return file ? toLocalFile(file) : null;
    },
    createUploadPart: readFile,
    remove: (accountId, storedName) => del(`${accountId}/${storedName}`, store),
    async removeAll(accountId) {
      const accountKeys = (await keys<string>(store)).filter((key) => key.startsWith(`${accountId}/`));
      await delMany(accountKeys, store);
    },
  };
}
