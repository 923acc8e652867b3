/** Runs every step of a release build that needs neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies, version} from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BINARIES: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|bench|node_modules\/react-native-web)\//;

interface LinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

function runNodeScript(...args: string[]): string {
  return execFileSync(process.execPath, args, {encoding: 'utf8'});
}

function hasNativeCode(packageName: string): boolean {
  return (
    packageName !== 'react-native' &&
    readdirSync(path.join('node_modules', packageName)).some(name =>
      name.endsWith('.podspec'),
    )
  );
}

function checkAutolinking(): void {
  const config: LinkingConfig = JSON.parse(
    runNodeScript(REACT_NATIVE_CLI, 'config'),
  );
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(
      unlinked,
      [],
      `Not autolinked on ${platform}: ${unlinked}`,
    );
  }
  console.log(
    `Autolinking: ${nativePackages.length} native libraries on both platforms`,
  );
}

function checkIosVersion(): void {
  const project = readFileSync(
    'ios/Framecall.xcodeproj/project.pbxproj',
    'utf8',
  );
  for (const [, marketingVersion] of project.matchAll(
    /MARKETING_VERSION = (.+);/g,
  )) {
    assert.equal(
      marketingVersion,
      version,
      `MARKETING_VERSION must equal package.json's version, ${version}.`,
    );
  }
}

function checkCodegen(outputDirectory: string): void {
  runNodeScript(
    CODEGEN_SCRIPT,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  );
  console.log('Codegen: succeeded for both platforms');
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runNodeScript(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentSources = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources}`,
  );

  const hermesc = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BINARIES[process.platform],
  );
  execFileSync(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `Release bundle (${platform}): ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), 'framecall-native-'),
);
try {
  checkAutolinking();
  checkIosVersion();
  checkCodegen(temporaryDirectory);
  PLATFORMS.forEach(platform =>
    checkReleaseBundle(platform, temporaryDirectory),
  );
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
