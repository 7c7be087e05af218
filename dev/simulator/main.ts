// Replays a scenario file and prints the resulting plan and log as JSON: `npm run -s simulate -- scenario.json`.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { simulate } from './simulate';

async function main([path, ...extraArguments]: string[]): Promise<void> {
  if (!path || extraArguments.length > 0) throw new Error('usage: npm run -s simulate -- <scenario.json>');
  // npm runs scripts in the repository root, and INIT_CWD is the directory that it was called from.
  const text = await readFile(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
  let scenario: unknown;
  try {
    scenario = JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`${path} is not valid JSON: ${(error as Error).message}`);
  }
  console.log(JSON.stringify(await simulate(scenario), null, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  // The message of a JSON syntax error quotes the file, line breaks included.
  console.error(`simulate: ${error.message.replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
});
