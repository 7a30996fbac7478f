// Builds the production iOS and Android bundles, and fails when one holds dev code or is too large.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_500_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|tests|server)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

execSync(`expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.includes('/client/App.tsx')) {
    throw new Error(
      `The ${platform} source map lacks /client/App.tsx, so its paths cannot be checked.`,
    );
  }
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${leakedSources.join(', ')}.`);
  }
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
}
