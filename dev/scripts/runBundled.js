// Usage: node dev/scripts/runBundled.js ENTRY [ARGUMENTS...]
// Runs a TypeScript entry as one cached bundle. Under tsx, loading the app's modules takes over a
// second, and each use of an import calls a getter.
const fs = require('node:fs');
const path = require('node:path');

// As deep as `dev/fakes`, whose modules find their assets from `__dirname`.
const OUTPUT_DIRECTORY = path.resolve('build/bundles');

function getChangeTimeMs(filePath) {
  return fs.statSync(filePath, { throwIfNoEntry: false })?.ctimeMs;
}

function isBundleCurrent(bundlePath) {
  if (!fs.existsSync(bundlePath) || !fs.existsSync(`${bundlePath}.json`)) return false;
  const changeTimes = JSON.parse(fs.readFileSync(`${bundlePath}.json`, 'utf8'));
  return changeTimes.every(([inputPath, timeMs]) => getChangeTimeMs(inputPath) === timeMs);
}

/** Another run may be reading `filePath`. */
function replaceFile(filePath, content) {
  fs.writeFileSync(`${filePath}.${process.pid}`, content);
  fs.renameSync(`${filePath}.${process.pid}`, filePath);
}

async function writeBundle(entryPath, bundlePath) {
  const { outputFiles, metafile } = await require('esbuild').build({
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', '@playwright/test'],
    metafile: true,
    write: false,
  });
  const changeTimes = Object.keys(metafile.inputs).map((input) => [input, getChangeTimeMs(input)]);
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  replaceFile(bundlePath, outputFiles[0].contents);
  replaceFile(`${bundlePath}.json`, JSON.stringify(changeTimes));
}

async function runEntry() {
  const [entryPath] = process.argv.splice(2, 1);
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${entryPath.replace(/\W+/g, '-')}.js`);
  if (!isBundleCurrent(bundlePath)) await writeBundle(entryPath, bundlePath);
  require(bundlePath);
}

void runEntry();
