import { runProcess } from '../../src/narration/runProcess.js';

it('passes input to the program', () => {
  const script = 'process.stdin.pipe(process.stdout)';

  const { stdout } = runProcess(process.execPath, ['-e', script], { input: 'Cobá' });

  expect(stdout.toString()).toBe('Cobá');
});

it('reports the stderr of a failed program', () => {
  const script = 'console.error("invalid voice"); process.exit(3)';

  expect(() => runProcess(process.execPath, ['-e', script])).toThrow('status=3: invalid voice');
});

it('names a program that is not installed', () => {
  expect(() => runProcess('missing-engine', [])).toThrow('missing-engine is not installed');
});
