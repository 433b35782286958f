const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');

function bundleScript(entryName, define) {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, entryName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16'],
    loader: { '.wasm': 'binary' },
    // OpenJPEG's loader requires these two only when it runs under Node.
    external: ['fs', 'path'],
    define,
  });
  return outputFiles[0].text;
}

/**
 * Bundles the tiler, its worker and OpenJPEG into one HTML document, which a web view loads with no
 * file or network access.
 */
function bundleTilerPage() {
  const workerScript = bundleScript('decoderWorker.ts');
  const script = bundleScript('pageEntry.ts', {
    DECODER_WORKER_SCRIPT: JSON.stringify(workerScript),
  });
  return `<!doctype html><meta charset="utf-8"><script>${script}</script>`;
}

/** The Metro configuration calls it, so that every bundle holds the current page. */
function writeTilerPage() {
  const html = bundleTilerPage();
  writeFileSync(
    join(__dirname, 'tilerPage.generated.js'),
    `exports.TILER_PAGE_HTML = ${JSON.stringify(html)};\n`,
  );
}

module.exports = { bundleTilerPage, writeTilerPage };
