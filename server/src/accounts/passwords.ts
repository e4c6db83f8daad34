import {hash, verify} from '@node-rs/argon2';

export type Passwords = {
  hash: (password: string) => Promise<string>;
  /** `stored` is undefined when there is no such account. */
  verify: (stored: string | undefined, password: string) => Promise<boolean>;
};

// Keyboards compose the same accented letter in different ways.
const normalised = (password: string) => password.normalize('NFKC');

export const argon2Passwords: Passwords = {
  hash: password => hash(normalised(password)),
  async verify(stored, password) {
    if (stored === undefined) {
      // Takes as long as a real check, so timing tells nobody which emails exist.
      await hash(password);
      return false;
    }
    return verify(stored, normalised(password));
  },
};
