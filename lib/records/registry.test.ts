import { readFileSync } from 'node:fs';

import { RECORD_TYPE_DEFINITIONS, RECORD_TYPES } from './registry';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;

it.each(RECORD_TYPES)('lists the same enum values for %s as the API', (type) => {
  const { properties } = Object.values(schemas).find((schema) => schema.properties?.type?.const === type);
  const enumEntries = Object.entries(properties).flatMap(([name, field]) =>
    field.enum ? [[name, field.enum]] : [],
  );

  expect(RECORD_TYPE_DEFINITIONS[type].enumValues ?? {}).toEqual(Object.fromEntries(enumEntries));
});
