/** Jest applies this mock in every test. `listLogEntries` of the test server reads its calls. */
export const write = jest.fn();
