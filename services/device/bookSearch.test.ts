import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import axios from "axios";

import { createBookSearch } from "./bookSearch";

// In Node, axios would send even loopback requests through a proxy named in the environment.
axios.defaults.proxy = false;

let server: Server;
let lastRequest: IncomingMessage;

function createResponder(statusCode: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(body);
}

const sendEmptyList = createResponder(200, '{"numFound":0,"docs":[]}');

async function startSearch(
  listener: RequestListener,
  { isOnline = true, timeoutMs = 30_000 } = {},
) {
  server = createServer(listener).on("request", (request) => (lastRequest = request));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return createBookSearch({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    timeoutMs,
    connectivityMonitor: { isOnline: async () => isOnline },
  });
}

function getRequestParameters() {
  return Object.fromEntries(new URL(lastRequest.url ?? "", "http://127.0.0.1").searchParams);
}

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), "close");
});

test("search returns the hits of the response", async () => {
  const body = JSON.stringify({ docs: [{ key: "/works/OL1W", title: "潮見表" }] });
  const bookSearch = await startSearch(createResponder(200, body));

  expect(await bookSearch.search("潮見")).toEqual([
    { externalId: "/works/OL1W", title: "潮見表", authors: [] },
  ]);
});

test("search returns no hits for an empty list", async () => {
  const bookSearch = await startSearch(sendEmptyList);

  expect(await bookSearch.search("tide")).toEqual([]);
});

test("search requests /search.json with the trimmed title", async () => {
  const bookSearch = await startSearch(sendEmptyList);

  await bookSearch.search(" tide ");

  expect(lastRequest.url).toBe(
    "/search.json?title=tide&limit=20&fields=key,title,author_name,cover_i,publisher,editions",
  );
});

test("search names the app in the User-Agent header", async () => {
  const bookSearch = await startSearch(sendEmptyList);

  await bookSearch.search("tide");

  expect(lastRequest.headers["user-agent"]).toBe("Keepline");
});

test("URL syntax in the query stays text", async () => {
  const query = "C++ &limit=1 #2 100% 潮?";
  const bookSearch = await startSearch(sendEmptyList);

  await bookSearch.search(query);

  expect(getRequestParameters()).toMatchObject({ title: query, limit: "20" });
});

test("an ISBN is sent as isbn instead of title", async () => {
  const bookSearch = await startSearch(sendEmptyList);

  await bookSearch.search("ISBN 978-0-306-40615-7");

  expect(getRequestParameters().isbn).toBe("9780306406157");
  expect(getRequestParameters().title).toBeUndefined();
});

test.each<[string, RequestListener]>([
  ["status 429", createResponder(429, '{"docs":[]}')],
  ["status 500", createResponder(500, "Internal Server Error")],
  ["malformed JSON", createResponder(200, '{"docs":[')],
  ["JSON without docs", createResponder(200, '{"error":"maintenance"}')],
  ["a dropped connection", (request) => request.socket.destroy()],
])("%s is reported as unavailable", async (_description, listener) => {
  const bookSearch = await startSearch(listener);

  await expect(bookSearch.search("tide")).rejects.toMatchObject({ reason: "unavailable" });
});

test("a timeout is reported as unavailable", async () => {
  const bookSearch = await startSearch(() => undefined, { timeoutMs: 20 });

  await expect(bookSearch.search("tide")).rejects.toMatchObject({ reason: "unavailable" });
});

test("a failure without a network connection is reported as offline", async () => {
  const bookSearch = await startSearch((request) => request.socket.destroy(), { isOnline: false });

  await expect(bookSearch.search("tide")).rejects.toMatchObject({ reason: "offline" });
});
