import { emailSchema, type Me } from '@hereabouts/contract';
import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';
import { z } from 'zod';

const USAGE = 'Usage: npm run moderator -- add <email> | remove <email> | list';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['add', 'remove']), emailSchema]),
]);

async function listModerators(client: pg.Client): Promise<string> {
  const { rows } = await client.query<{ email: string }>(
    `select email from users join accounts on accounts.id = users.auth_id
     where role = 'moderator' order by email`,
  );
  return rows.map(({ email }) => email).join('\n') || 'There are no moderators.';
}

async function setRole(client: pg.Client, email: string, role: Me['role']): Promise<string> {
  const { rowCount } = await client.query(
    'update users set role = $1 from accounts where accounts.id = users.auth_id and email = $2',
    [role, email],
  );
  if (!rowCount) {
    throw new Error(`No member has the address ${email}. They must finish signing up first.`);
  }
  return `${email} is now a ${role}.`;
}

async function run(): Promise<string> {
  const given = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!given) throw new Error(USAGE);
  loadEnvFile({ quiet: true });
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set.');

  const client = new pg.Client(process.env.DATABASE_URL);
  await client.connect();
  try {
    const [command, email] = given;
    if (command === 'list') return await listModerators(client);
    return await setRole(client, email, command === 'add' ? 'moderator' : 'member');
  } finally {
    await client.end();
  }
}

run().then(console.log, (error: NodeJS.ErrnoException) => {
  // A refused connection can come with a code and no message.
  console.error(error.message || error.code);
  process.exitCode = 1;
});
