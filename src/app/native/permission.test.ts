import type { PermissionResponse } from 'expo';

import { createPermission } from './permission';

function createDeniedPermission({ canAskAgain }: { canAskAgain: boolean }) {
  const getResponse = async () => ({ status: 'denied', canAskAgain }) as PermissionResponse;
  return createPermission(getResponse, getResponse);
}

it('is undetermined after a one-time grant has expired', async () => {
  expect(await createDeniedPermission({ canAskAgain: true }).getPermission()).toBe('undetermined');
});

it('is denied after a refused prompt', async () => {
  const permission = createDeniedPermission({ canAskAgain: true });
  await permission.requestPermission();
  expect(await permission.getPermission()).toBe('denied');
});

it('is denied when the system allows no further prompt', async () => {
  expect(await createDeniedPermission({ canAskAgain: false }).getPermission()).toBe('denied');
});
