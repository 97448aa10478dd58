import { hash, verify } from '@node-rs/argon2';

/** OWASP's settings for Argon2id, which is the library's default algorithm. */
const SETTINGS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
const normalise = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalise(password), SETTINGS);

/** Takes as long with no account as with one, so that timing tells nobody which emails have one. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalise(password));
  await hashPassword(password);
  return false;
}
