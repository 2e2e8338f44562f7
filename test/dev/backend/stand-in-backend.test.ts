import { TEST_LOGIN } from '@/dev/backend/test-login';
import { createTestCloud } from '@/test/support/sync-device';

test('the timeout fault rejects a call as unreachable after 30 seconds', async () => {
  jest.useFakeTimers();
  const { backend } = createTestCloud();
  const onFailure = jest.fn();
  backend.setFault('timeout');

  backend.searchPlaces('Delhi').catch(onFailure);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable' }));
});

test('the unauthorized fault rejects a valid token until it is cleared', async () => {
  const { backend } = createTestCloud();
  const { token, user } = await backend.signIn(TEST_LOGIN);

  backend.setFault('unauthorized');
  await expect(backend.getUser(token)).rejects.toMatchObject({ kind: 'unauthorized' });
  backend.setFault('none');
  expect(await backend.getUser(token)).toEqual(user);
});
