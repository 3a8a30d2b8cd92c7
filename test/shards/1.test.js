import { runShard } from './runShard.js';

await runShard(import.meta.url);
