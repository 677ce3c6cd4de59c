// Turns the test runners' JSON reports into counts.

const NOTHING = { passed: 0, failed: 0, skipped: 0 };

/** Vitest writes Jest's format. A file that failed outside any test counts as one failure. */
export function countJestReport({ testResults, numPassedTests, numFailedTests, numTotalTests }) {
  const crashed = testResults.filter(
    (file) => file.status === 'failed' && !file.assertionResults.some((test) => test.status === 'failed'),
  );
  return {
    passed: numPassedTests,
    failed: numFailedTests + crashed.length,
    skipped: numTotalTests - numPassedTests - numFailedTests,
  };
}

export function countPlaywrightReport({ stats, errors }) {
  return {
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky + errors.length,
    skipped: stats.skipped,
  };
}

/** A runner that exited with an error, or passed no test, has failed whatever its report says. */
export function countRun(status, counts = NOTHING) {
  return status === 0 && counts.passed > 0 ? counts : { ...counts, failed: Math.max(counts.failed, 1) };
}

export function addCounts(runs) {
  const total = (outcome) => runs.reduce((sum, counts) => sum + counts[outcome], 0);
  return { passed: total('passed'), failed: total('failed'), skipped: total('skipped') };
}

export function describeCounts({ passed, failed, skipped }) {
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}
