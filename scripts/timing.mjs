const times = [];

const line = (name, ms) => `${name.padEnd(24)}${(ms / 1000).toFixed(0).padStart(5)} s`;

/** Does `work`, and lists how long it took when the script ends, also if a later step fails. */
export async function timed(name, work) {
  const start = performance.now();
  const result = await work();
  times.push(line(name, performance.now() - start));
  return result;
}

process.once('exit', () =>
  console.error(['', ...times, line('In all', performance.now())].join('\n')),
);
