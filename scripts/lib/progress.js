const { stderr } = process;
const TICK_MS = stderr.isTTY ? 1000 : 15_000;

/** Shows how long some quiet work has taken. It uses stderr, since `npm pack` prints its result on stdout. */
export async function step(label, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  const show = (state) => stderr.write(stderr.isTTY ? `\r\x1b[K${label}… ${state}` : `${label}… ${state}\n`);

  show('');
  const ticker = setInterval(() => show(elapsed()), TICK_MS);
  try {
    const result = await work();
    show(`done in ${elapsed()}`);
    return result;
  } finally {
    clearInterval(ticker);
    if (stderr.isTTY) stderr.write('\n');
  }
}
