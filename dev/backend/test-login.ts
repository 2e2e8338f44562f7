/** Exists only in the stand-in backend. The uid is fixed, so its records outlive a reload. */
export const TEST_LOGIN = {
  uid: 'stand-in-user',
  email: 'tester@example.test',
  password: 'stand-in password',
};
