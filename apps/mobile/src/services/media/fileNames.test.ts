import { sanitizeFileName } from "./fileNames";

it.each([
  ["Orçamento (2).pdf", "Orçamento (2).pdf"],
  ["../../cache.sqlite", "_._.._cache.sqlite"],
  ["50% #1?.pdf", "50_ _1_.pdf"],
  ["..", "_."],
  [".partial", "_.partial"],
  ["", "_"]
])("sanitizes %j to %j", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it("shortens a name to fit the file system, and keeps its extension", () => {
  const fileName = sanitizeFileName(`${"𠮷".repeat(140)}.xlsx`);

  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  expect(fileName).toMatch(/^(𠮷)+\.xlsx$/);
});
