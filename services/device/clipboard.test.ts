import { getStringAsync, setImageAsync, setStringAsync } from "expo-clipboard";

import { clipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  setImageAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

test("readText returns the clipboard's text", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("low tide");

  expect(await clipboard.readText()).toBe("low tide");
});

test("writeText sets the clipboard's text", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboard.writeText("low tide");

  expect(setStringAsync).toHaveBeenLastCalledWith("low tide");
});

test("writeText rejects when the clipboard refuses the text", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(clipboard.writeText("low tide")).rejects.toThrow("refused");
});

test("writeImage passes base64 without a data URI prefix", async () => {
  await clipboard.writeImage("iVBORw0KGgo=");

  expect(setImageAsync).toHaveBeenCalledWith("iVBORw0KGgo=");
});
