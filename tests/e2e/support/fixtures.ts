import { test as baseTest, expect } from "@playwright/test";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];
/** Metro reloads the page over these sockets when a file changes. */
const METRO_SOCKET_PATHS = ["/hot", "/message"];

function isExternalUrl(url: URL): boolean {
  // blob: and data: URLs have no hostname.
  return url.hostname !== "" && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Playwright's `test`, which also fails on a request that leaves loopback or an uncaught error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const externalUrls: string[] = [];
    const uncaughtErrors: Error[] = [];

    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await context.routeWebSocket(
      (url) => METRO_SOCKET_PATHS.includes(url.pathname),
      () => undefined,
    );
    await context.routeWebSocket(isExternalUrl, (socket) => externalUrls.push(socket.url()));
    await context.route(isExternalUrl, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });

    await runTest(context);

    expect(externalUrls, "Requests to hosts other than loopback").toEqual([]);
    expect(uncaughtErrors, "Uncaught page errors").toEqual([]);
  },
});

export { expect };
