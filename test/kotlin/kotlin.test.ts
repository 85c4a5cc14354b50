import { runKotlinTests } from './support/runKotlinTests';

for (const { className, name, failure } of runKotlinTests()) {
  test(`${className}: ${name}`, () => {
    expect(failure).toBe('');
  });
}
