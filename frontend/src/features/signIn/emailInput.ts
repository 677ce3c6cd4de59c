/** The email of an account, marked so that a password manager pairs it with the password below. */
export const EMAIL_INPUT = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
} as const;
