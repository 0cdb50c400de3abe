import { describeApi } from '@hereabouts/dev/scripts/openapi';
import { expect, test } from 'vitest';
import committed from '../../docs/openapi.json';

test('docs/openapi.json describes the contract as it is', () => {
  expect(committed, 'Run `npm run openapi`').toEqual(describeApi());
});
