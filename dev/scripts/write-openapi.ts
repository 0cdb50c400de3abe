// Writes docs/openapi.json from the contract: npm run openapi
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { describeApi } from './openapi';

const filepath = 'docs/openapi.json';

const style = await resolveConfig(filepath);
await writeFile(filepath, await format(JSON.stringify(describeApi()), { ...style, filepath }));
