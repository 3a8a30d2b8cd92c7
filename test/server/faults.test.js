// The quick version of the races and faults of `npm run drill`.
import { after, describe } from 'node:test';
import { startCluster } from '../../drill/cluster/cluster.js';
import { defineFaultTests } from '../../drill/faults/faultSuite.js';
import { defineRaceTests } from '../../drill/raceSuite.js';

const cluster = await startCluster();
after(cluster.close);

describe('races across two servers', () =>
  defineRaceTests(cluster, { roundCount: 1 }));

describe('after a killed server, a database outage and a mail outage', () =>
  defineFaultTests(cluster, {
    seed: 1,
    roundCount: 1,
    outageMs: 500,
    pauseMs: 1200,
    waitsForCron: false,
  }));
