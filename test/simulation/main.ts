import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runSimulation } from './run-simulation';
import { startServer } from './server';

const countSchema = z.coerce.number().int().positive();

function parseOptions() {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '10' }, seed: { type: 'string', default: '1' } },
  });
  return z.object({ runs: countSchema, seed: countSchema }).parse(values);
}

async function main(): Promise<void> {
  const { runs: runCount, seed: firstSeed } = parseOptions();
  const server = await startServer();
  const faultCounts: Record<string, number> = {};
  const startedAt = Date.now();
  try {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
      await runSimulation(server.url, seed, faultCounts).catch((cause: unknown) => {
        throw new Error(`Seed ${seed} failed. Repeat it with --seed ${seed} --runs 1`, { cause });
      });
    }
  } finally {
    server.stop();
  }
  console.log(`${runCount} runs converged in ${Math.round((Date.now() - startedAt) / 1000)} s`, faultCounts);
}

void main();
