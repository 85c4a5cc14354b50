/** Fails each test of the calling file that logs an error or a warning. */
export function requireCleanConsole(): void {
  let spies;

  beforeEach(() => {
    spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  });

  afterEach(() => {
    const loggedMessages = spies.flatMap((spy) => spy.mock.calls);
    spies.forEach((spy) => spy.mockRestore());
    expect(loggedMessages).toEqual([]);
  });
}
