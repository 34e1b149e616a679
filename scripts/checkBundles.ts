// Fails if an exported phone bundle exceeds its size limit or contains development code.
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|scripts)\/|node_modules\/(react-native-web|sql\.js)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(
  readJson<ExportMetadata>('dist/metadata.json').fileMetadata,
)) {
  const byteCount = statSync(`dist/${bundle}`).size;
  const { sources } = readJson<{ sources: string[] }>(`dist/${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  if (!sources.includes('/src/App.tsx'))
    throw new Error(`the ${platform} source map does not list /src/App.tsx`);
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, no development code`,
  );
}
