// Checks the source maps of `expo export`: no phone bundle may hold development or test code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|e2e|tools|src\/testing)\/|\.test\.tsx?$/;
const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no Hermes source map`);

  const mapPath = join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode, ${ownSources.length} app modules, none from dev/`);
}
