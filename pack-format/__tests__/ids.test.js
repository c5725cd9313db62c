import * as v from 'valibot';

import { IdSchema } from '../index.js';

it.each([
  ['seal', true],
  ['name', true],
  ['prototype', false],
  ['toString', false],
  ['__proto__', false],
])('id=%s gives isValid=%s', (id, expectedIsValid) => {
  expect(v.is(IdSchema, id)).toBe(expectedIsValid);
});
