import { FakeBookSearch } from "./FakeBookSearch";

afterEach(() => jest.useRealTimers());

test("search matches part of a title, ignoring case", async () => {
  const hits = await new FakeBookSearch().search("PRIDE AND");

  expect(hits).toMatchObject([{ title: "Pride and Prejudice", authors: ["Jane Austen"] }]);
});

test("search matches a hyphenated ISBN", async () => {
  const hits = await new FakeBookSearch().search("978-4-10-101013-7");

  expect(hits).toMatchObject([{ title: "こころ" }]);
});

test.each([
  ["networkError", "offline"],
  ["errorStatus", "unavailable"],
] as const)("mode=%s rejects with reason=%s", async (mode, reason) => {
  await expect(new FakeBookSearch(mode).search("Pride")).rejects.toMatchObject({ reason });
});

test("mode=timeout rejects only after 10 seconds", async () => {
  jest.useFakeTimers();
  const onRejected = jest.fn();
  new FakeBookSearch("timeout").search("Pride").catch(onRejected);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: "unavailable" }));
});
