// Runs the JavaScript steps of an iOS release build, none of which needs Xcode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/ios');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'main.jsbundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, 'main.hbc');
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|bench)\//;

function runReactNative(commandArguments: string[]): void {
  execFileSync('node_modules/.bin/react-native', commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function buildBundle(): void {
  runReactNative([
    'bundle',
    '--platform=ios',
    '--dev=false',
    // As in Xcode's bundling phase: hermesc makes minification redundant.
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function assertNoDevelopmentModules(): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(SOURCE_MAP_PATH, 'utf8'),
  );
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  if (!modulePaths.includes('index.ts')) {
    throw new Error(`${SOURCE_MAP_PATH} does not list index.ts`);
  }
  const developmentModules = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The release bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }
}

function compileBytecode(): void {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH],
    {stdio: 'inherit'},
  );
}

function generateNativeSpecs(): void {
  runReactNative([
    'codegen',
    '--platform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
generateNativeSpecs();
buildBundle();
assertNoDevelopmentModules();
compileBytecode();
console.log(`Compiled ${path.relative(PROJECT_DIRECTORY, BYTECODE_PATH)}`);
