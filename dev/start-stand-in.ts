import { parseIfValid } from '@/lib/contract/parse-input';
import { runCommand } from '@/server/run-command';

import { faultSchema } from './backend/stand-in-backend';
import { TEST_LOGIN } from './backend/test-login';
import { findFreePort } from './find-free-port';
import { PREFERRED_METRO_PORT, runExpo } from './run-expo';

runCommand(async () => {
  const fault = parseIfValid(faultSchema, process.env.STAND_IN_FAULT);
  if (!fault) throw new Error('STAND_IN_FAULT must be none, timeout or unauthorized');

  console.log(`Sign in: ${TEST_LOGIN.email} with the password "${TEST_LOGIN.password}"`);
  console.log('         Sign-up and reset codes appear in the JavaScript console.');
  console.log("Faults:  call standInBackend.setFault('timeout' | 'unauthorized' | 'none') there.");

  const status = await runExpo(await findFreePort(PREFERRED_METRO_PORT), {
    EXPO_PUBLIC_STAND_IN: '1',
    EXPO_PUBLIC_STAND_IN_FAULT: fault,
  });
  process.exit(status);
});
