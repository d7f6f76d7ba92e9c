import mapValues from 'lodash/mapValues';

import fixture from '@/test/fixtures/storage-format-1.json';

// The records of format 1 without `inputFiles`, whose migration would add writes to every launch.

function serializeWithoutInputFiles(value) {
  return JSON.stringify(value, (name, field) => (name === 'inputFiles' ? undefined : field));
}

export const entries = mapValues(fixture.entries, (json) =>
  serializeWithoutInputFiles(JSON.parse(json)),
);

export const expectedData = JSON.parse(serializeWithoutInputFiles(fixture.expectedData));
