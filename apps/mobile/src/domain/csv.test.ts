import { createCsv, toTextCell } from "./csv";

describe("toTextCell", () => {
  it.each(["=1+1", "+12025550143", "-1", "@home", "\t=1", "0800", "1-2", "TRUE", "May 4"])(
    "keeps a spreadsheet from converting %j",
    (text) => {
      expect(toTextCell(text)).toBe(`'${text}`);
    },
  );

  it("leaves an ordinary name unchanged", () => {
    expect(toTextCell("Zoë O'Neil")).toBe("Zoë O'Neil");
  });
});

describe("createCsv", () => {
  it("quotes commas, quotation marks and line breaks", () => {
    expect(createCsv([['a,"b"', "c\nd"]])).toBe('\uFEFF"a,""b""","c\nd"');
  });
});
