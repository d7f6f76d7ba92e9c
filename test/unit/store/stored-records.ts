import mapValues from 'lodash/mapValues';

import fixture from '@/test/fixtures/storage-format-1.json';

// The records of format 1, changed so that a launch has nothing to write: they have no `inputFiles`
// to migrate, and `stats` has its `achievementEvents`.

const STATS_KEY = 'snakelet:v1:stats:current:0';
const ACHIEVEMENT_EVENTS = [
  {
    id: 'achievement:lessons-1',
    amount: 10,
    source: 'achievement',
    at: '2026-12-31T18:00:00.000Z',
  },
];

function serializeWithoutInputFiles(value) {
  return JSON.stringify(value, (name, field) => (name === 'inputFiles' ? undefined : field));
}

export const entries = {
  ...mapValues(fixture.entries, (json) => serializeWithoutInputFiles(JSON.parse(json))),
  [STATS_KEY]: JSON.stringify({
    ...JSON.parse(fixture.entries[STATS_KEY]),
    achievementEvents: ACHIEVEMENT_EVENTS,
  }),
};

export const expectedData = JSON.parse(serializeWithoutInputFiles(fixture.expectedData));
