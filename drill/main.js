// `npm run drill -- [races] [faults] [input] [--seed N]`. With no part named, it runs them all.
import { randomInt } from 'node:crypto';
import { after, describe } from 'node:test';
import { parseArgs } from 'node:util';
import { defineBadInputTests } from './badInput/badInputSuite.js';
import { startCluster } from './cluster/cluster.js';
import { defineFaultTests } from './faults/faultSuite.js';
import { defineRaceTests } from './raceSuite.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: String(randomInt(1e6)) } },
});
const { seed } = values;

const PARTS = {
  races: cluster => defineRaceTests(cluster, { roundCount: 10 }),
  faults: cluster =>
    defineFaultTests(cluster, {
      seed,
      roundCount: 2,
      // Longer than the app's three attempts at a write.
      outageMs: 12000,
      pauseMs: 4000,
      waitsForCron: true,
    }),
  input: () =>
    defineBadInputTests({ seed, sampleFraction: 0.25, maxDurationMs: 2000 }),
};

const partNames = positionals.length > 0 ? positionals : Object.keys(PARTS);
if (!partNames.every(name => Object.hasOwn(PARTS, name))) {
  console.error(`The drill's parts are: ${Object.keys(PARTS).join(', ')}`);
  process.exit(1);
}

const cluster = await startCluster();
describe(`drill with --seed ${seed}`, () => {
  after(cluster.close);
  partNames.forEach(name => describe(name, () => PARTS[name](cluster)));
});
