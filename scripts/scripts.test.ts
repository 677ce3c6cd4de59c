import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { fingerprint } from './lib/fingerprint.js';
import { localAddress } from './lib/localAddress.js';
import { matchesLockfile } from './lib/lockfile.js';
import { findChromium, findPostgres } from './lib/programs.js';
import { addCounts, countJestReport, countPlaywrightReport, countRun, describeCounts } from './lib/tally.js';

let root: string;
beforeEach(() => void (root = mkdtempSync(join(tmpdir(), 'sales-scripts-'))));
afterEach(() => rmSync(root, { recursive: true }));

function write(file: string, content: unknown = '') {
  mkdirSync(dirname(join(root, file)), { recursive: true });
  writeFileSync(join(root, file), JSON.stringify(content));
}

describe('deciding what to build', () => {
  const hash = (settings = {}) => fingerprint(root, ['src', 'missing'], settings);
  beforeEach(() => write('src/deep/a.ts', 'one'));

  it('ignores file times, tests and other folders', () => {
    const before = hash();
    utimesSync(join(root, 'src/deep/a.ts'), 0, 0);
    write('src/a.test.ts');
    write('docs/a.md');
    expect(hash()).toBe(before);
  });

  it('notices an edit, a rename, a new file and a setting', () => {
    const seen = [hash()];
    write('src/deep/a.ts', 'two');
    seen.push(hash());
    renameSync(join(root, 'src/deep/a.ts'), join(root, 'src/deep/b.ts'));
    seen.push(hash());
    write('src/c.ts');
    seen.push(hash(), hash({ EXPO_PUBLIC_API_URL: 'https://example.com' }));
    expect(new Set(seen).size).toBe(5);
  });
});

describe('deciding whether to install', () => {
  const lock = (packages = {}) =>
    write('package-lock.json', { packages: { '': {}, 'node_modules/a': { version: '1.0.0' }, ...packages } });
  beforeEach(() => {
    write('node_modules/a/package.json', { version: '1.0.0' });
    write('node_modules/.package-lock.json');
  });

  it("accepts a finished install, without another system's optional packages", () => {
    lock({ 'node_modules/for-another-system': { version: '1.0.0', optional: true } });
    expect(matchesLockfile(root)).toBe(true);
  });

  it.each(['node_modules/a', 'node_modules/b'])('notices a new version of %s', (folder) => {
    lock({ [folder]: { version: '2.0.0' } });
    expect(matchesLockfile(root)).toBe(false);
  });

  it('notices an install that was cut short', () => {
    lock();
    rmSync(join(root, 'node_modules/.package-lock.json'));
    expect(matchesLockfile(root)).toBe(false);
  });
});

describe('finding programs', () => {
  it('takes the setting first, then the PATH, passing over client tools', () => {
    for (const file of ['client/psql', 'server/initdb', 'server/postgres', 'server/chromium', 'own/browser'])
      write(file);
    const PATH = [join(root, 'client'), join(root, 'server')].join(delimiter);
    expect(findPostgres({ PATH })).toMatch(/sales-scripts-\w+.server$/);
    expect(findChromium({ PATH })).toBe(join(root, 'server/chromium'));
    expect(findChromium({ PATH, CHROMIUM: join(root, 'own/browser') })).toBe(join(root, 'own/browser'));
  });

  it('refuses a setting that points at nothing', () => {
    expect(() => findChromium({ CHROMIUM: join(root, 'none') })).toThrow('CHROMIUM is set to');
    expect(() => findPostgres({ POSTGRES_BIN: root })).toThrow('does not hold initdb');
  });
});

describe('the closing count', () => {
  it('counts a file that crashed, once, beside the tests that failed', () => {
    const testResults = [
      { status: 'failed', assertionResults: [{ status: 'failed' }, { status: 'passed' }] },
      { status: 'failed', assertionResults: [] },
      { status: 'passed', assertionResults: [{ status: 'passed' }, { status: 'pending' }] },
    ];
    const report = { testResults, numPassedTests: 2, numFailedTests: 1, numTotalTests: 4 };
    expect(countJestReport(report)).toEqual({ passed: 2, failed: 2, skipped: 1 });
  });

  it('counts a flaky browser test and a load error as failures', () => {
    const report = { stats: { expected: 5, unexpected: 1, flaky: 1, skipped: 0 }, errors: [{}] };
    expect(countPlaywrightReport(report)).toEqual({ passed: 5, failed: 3, skipped: 0 });
  });

  it('fails a runner that left no report, ran nothing or exited with an error', () => {
    const clean = { passed: 3, failed: 0, skipped: 0 };
    expect(describeCounts(countRun(0, clean))).toBe('3 passed, 0 failed');
    const runs = [countRun(1), countRun(0, { passed: 0, failed: 0, skipped: 2 }), countRun(1, clean)];
    expect(describeCounts(addCounts(runs))).toBe('3 passed, 3 failed, 2 skipped');
  });
});

describe("choosing the phone's server address", () => {
  const at = (...addresses: string[]) => addresses.map((address) => ({ address }));

  it('prefers Wi-Fi to containers and tunnels', () => {
    const interfaces = { docker0: at('172.17.0.1'), utun3: at('10.8.0.2'), en0: at('fe80::1', '172.20.1.5') };
    expect(localAddress(interfaces)).toBe('172.20.1.5');
  });

  it('never picks loopback or a public address', () => {
    expect(localAddress({ lo: at('127.0.0.1'), eth0: at('203.0.113.7') })).toBeUndefined();
  });
});
