// The Android and iOS projects that Expo generates are text, and need neither SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { EXPO, inProject } from '../lib/project.js';

fs.mkdirSync(inProject('.cache'), { recursive: true });
const copy = fs.mkdtempSync(inProject('.cache', 'native-projects-'));
const read = (file) => fs.readFileSync(path.join(copy, 'mobile', file), 'utf8');

before(() => {
  const sources = ['app.json', 'app.config.js', 'package.json', 'assets'].map((f) => `mobile/${f}`);
  for (const source of [...sources, 'domain/appLinks.js', 'package.json']) {
    fs.cpSync(inProject(source), path.join(copy, source), { recursive: true });
  }
  const template = inProject('node_modules/expo/template.tgz');
  const env = { ...EXPO.options.env, CI: '1', EXPO_PUBLIC_SERVER_URL: 'https://freight.example' };
  execFileSync(process.execPath, [EXPO.cli, 'prebuild', '--no-install', '--template', template], {
    cwd: path.join(copy, 'mobile'),
    env: { ...process.env, ...env },
  });
});
after(() => fs.rmSync(copy, { recursive: true, force: true }));

test("Android opens the server's links, but not a driver's, and asks for no more than it uses", () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const [filter] = manifest.match(/<intent-filter android:autoVerify="true".*?<\/intent-filter>/s);
  const paths = [...filter.matchAll(/host="freight\.example" android:pathPrefix="(.*?)"/g)];
  assert.deepEqual(
    paths.map(([, prefix]) => prefix),
    ['/join/', '/requests/', '/jobs'],
  );
  assert.match(manifest, /android:scheme="freightbidding"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /ACCESS_BACKGROUND_LOCATION|ACTIVITY_RECOGNITION|RECORD_AUDIO"\/>/);
});

test("an Android release is signed with the operator's key", () => {
  const gradle = read('android/app/build.gradle');
  const last = gradle.slice(gradle.lastIndexOf('signingConfig '));
  assert.match(last, /^signingConfig = android.signingConfigs.create\('release'\).*KEYSTORE/s);
});

test('iOS has scenes, the background task and each purpose string', () => {
  const plist = read('ios/FreightBidding/Info.plist');
  for (const purpose of ['Camera', 'PhotoLibrary', 'LocationWhenInUse', 'Motion']) {
    assert.match(plist, new RegExp(`NS${purpose}UsageDescription</key>\\s*<string>(?!Allow)`));
  }
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.match(plist, /<string>processing<\/string>/);
  assert.match(plist, /com\.expo\.modules\.backgroundtask\.processing/);
  assert.doesNotMatch(plist, /remote-notification/);
});

test("iOS is entitled to the server's links, and not to push", () => {
  const entitlements = read('ios/FreightBidding/FreightBidding.entitlements');
  assert.match(entitlements, /applinks:freight\.example/);
  assert.doesNotMatch(entitlements, /aps-environment/);
});
