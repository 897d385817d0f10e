import { hash, verify } from '@node-rs/argon2';
import type { Database } from '@/api/db/database';

/** The user with this email and password, if there is one. */
export async function findByPassword(
  database: Database,
  email: string,
  password: string,
): Promise<{ id: string; active: number } | undefined> {
  const user = await database.read((db) =>
    db
      .selectFrom('staff')
      .select(['id', 'passwordHash', 'active'])
      .where('email', '=', email)
      .executeTakeFirst(),
  );
  // An unknown address costs a hash too, so that timing does not tell who works here.
  const matches = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
  return matches ? user : undefined;
}
