import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose the same Hangul.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFC'));

export const passwordMatches = async (
  passwordHash: string | null | undefined,
  typed: string,
): Promise<boolean> => (passwordHash ? verify(passwordHash, typed.normalize('NFC')) : false);
