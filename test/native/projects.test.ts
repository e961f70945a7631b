// The native projects are never compiled by the tests. These read what a phone would depend on.
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { IOS_BUNDLE_ID } from '@/phone/appleRevocation';
import { fromRoot } from '../../scripts/root';

const readText = (file: string): string => readFileSync(fromRoot(file), 'utf8');

describe('iOS', () => {
  const infoPlist = readText('ios/Fjordvei/Info.plist');
  const project = readText('ios/Fjordvei.xcodeproj/project.pbxproj');

  it('compiles the scene delegate that its manifest names', () => {
    const [, className] = /UISceneDelegateClassName<\/key>\s*<string>.*\.(\w+)</.exec(infoPlist)!;
    expect(readText(`ios/Fjordvei/${className}.swift`)).toContain('UIWindow(windowScene:');
    expect(project).toContain(`/* ${className}.swift in Sources */,`);
  });

  it.each(['location', 'audio'])('declares the background mode %s', mode => {
    const [modes] = /UIBackgroundModes<\/key>\s*<array>.*?<\/array>/s.exec(infoPlist)!;
    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it.each(['Info.plist', 'en.lproj/InfoPlist.strings', 'nb.lproj/InfoPlist.strings'])(
    'has both location usage descriptions in %s',
    file => {
      expect(
        readText(`ios/Fjordvei/${file}`)
          .match(/NSLocation\w+/g)
          ?.sort(),
      ).toEqual([
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
    },
  );

  it('bundles the offer sound', () => {
    expect(project).toContain('/* offer.wav in Resources */,');
  });

  it('has the bundle id that Apple revocation sends', () => {
    const ids = project.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g);
    expect(new Set(ids)).toEqual(new Set([IOS_BUNDLE_ID]));
  });
});

describe('Android', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  it.each(['locale', 'layoutDirection', 'density', 'fontScale', 'uiMode'])(
    'keeps its activity when %s changes',
    change => {
      const [, changes] = /android:configChanges="(.*?)"/.exec(manifest)!;
      expect(changes!.split('|')).toContain(change);
    },
  );
});
