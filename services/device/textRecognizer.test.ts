import TextRecognition from "@react-native-ml-kit/text-recognition";

import { readImageSize } from "./imageProcessor";
import { textRecognizer } from "./textRecognizer";

jest.mock("@react-native-ml-kit/text-recognition", () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
  TextRecognitionScript: { JAPANESE: "Japanese" },
}));
jest.mock("./imageProcessor", () => ({ readImageSize: jest.fn() }));

const PAGE_URI = "file:///images/page.jpg";
const recognize = jest.mocked(TextRecognition.recognize);

beforeEach(() => {
  recognize.mockReset().mockResolvedValue({ text: "", blocks: [] });
  jest.mocked(readImageSize).mockResolvedValue({ width: 1500, height: 2000 });
});

test("recognizeText uses the Japanese model", async () => {
  await textRecognizer.recognizeText(PAGE_URI);

  expect(recognize).toHaveBeenCalledWith(PAGE_URI, "Japanese");
});

test.each([
  ["with geometry", { text: "Low tide", frame: { left: 1, top: 2, width: 30, height: 4 } }],
  ["without geometry", { text: "Low tide" }],
])("recognizeText returns the image size and a line %s", async (_description, line) => {
  const lines = [{ ...line, elements: [{ text: "Low" }], recognizedLanguages: [] }];
  recognize.mockResolvedValue({ text: "", blocks: [{ text: "", lines, recognizedLanguages: [] }] });

  expect(await textRecognizer.recognizeText(PAGE_URI)).toEqual({
    imageWidth: 1500,
    imageHeight: 2000,
    blocks: [{ lines: [line] }],
  });
});

test("recognizeText never passes an unreadable file to ML Kit", async () => {
  jest.mocked(readImageSize).mockRejectedValue(new Error("Could not load the image"));

  await expect(textRecognizer.recognizeText(PAGE_URI)).rejects.toThrow("Could not load");

  expect(recognize).not.toHaveBeenCalled();
});

test("recognizeText rejects when the unlinked module throws synchronously", async () => {
  recognize.mockImplementation(() => {
    throw new Error("not linked");
  });

  await expect(textRecognizer.recognizeText(PAGE_URI)).rejects.toThrow("not linked");
});
