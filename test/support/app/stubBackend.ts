import { ApiError } from "@/domain/api/ApiError";
import { isNetworkConnected } from "@/test/support/app/fakeNetwork";

export type Handlers = Record<string, (input) => unknown>;

/** Answers each request with `handlers[name]`, and fails it while the fake network is down. */
export function createStubBackend(handlers: Handlers) {
  const requests: { name: string; input: unknown }[] = [];

  async function sendRequest(name: string, input?: unknown) {
    if (!isNetworkConnected()) throw new ApiError("network", `${name} was requested offline`);
    if (!handlers[name]) throw new ApiError("not-found", `handlers has no entry for ${name}`);
    requests.push({ name, input });
    return handlers[name](input);
  }

  return {
    call: sendRequest,
    fetchSnapshot: sendRequest,
    /** Returns the input of each request that reached the function `name`. */
    listInputs: (name: string) =>
      requests.filter((request) => request.name === name).map(({ input }) => input),
  };
}
