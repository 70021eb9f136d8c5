// Builds the Android and iOS release bundles, compiles them to Hermes bytecode,
// and fails if one is over budget or contains development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../dev/settings');

const MAX_BYTECODE_BYTES = 4_500_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_PATHS = [
  'dev/',
  'e2e/',
  'scripts/',
  'node_modules/react-native-web/',
];
const HERMES_DIRECTORY = path.dirname(
  require.resolve('hermes-compiler/package.json'),
);
const HERMESC_PATH = path.join(
  HERMES_DIRECTORY,
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = (platform, bundlePath) =>
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--assets-dest=${bundlePath}.assets`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

/** Uses the flags of React Native's release builds and returns the size in bytes. */
const compileBundle = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return fs.statSync(bytecodePath).size;
};

const findDevelopmentModules = bundlePath =>
  JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'))
    .sources.map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_PATHS.some(prefix => source.startsWith(prefix)),
    );

const reportFailure = message => {
  console.error(message);
  process.exitCode = 1;
};

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const byteCount = compileBundle(bundlePath);
  console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode`);

  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(
      `${platform}: over the budget of ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
  for (const source of findDevelopmentModules(bundlePath)) {
    reportFailure(`${platform}: the bundle contains ${source}`);
  }
}
