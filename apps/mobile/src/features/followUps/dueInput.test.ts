import { parseDateInput, parseTimeInput } from "./dueInput";
import { listDuePresets } from "./duePresets";

const NOW = new Date(2027, 0, 8, 10, 12);

describe("parseDateInput", () => {
  it.each([
    "25/03/2027",
    "25/3/27",
    "25/03",
    " 25-3 ",
    "25.03.2027",
    "25 03 27",
    "2503",
    "250327",
    "25032027",
    "2027-03-25"
  ])("accepts %j", text => {
    expect(parseDateInput(text, "dd/MM/yyyy", NOW)).toEqual(
      new Date(2027, 2, 25)
    );
  });

  it.each([
    "",
    "25",
    "31/04/2027",
    "29/02/2027",
    "25/13",
    "25/03/027",
    "25/03/9999",
    "março"
  ])("rejects %j", text => {
    expect(parseDateInput(text, "dd/MM/yyyy", NOW)).toBeNull();
  });

  it("reads the month first when the pattern does", () => {
    expect(parseDateInput("03/04", "MM/dd/yyyy", NOW)).toEqual(
      new Date(2027, 2, 4)
    );
  });

  it("reads a January date typed in December as next year", () => {
    expect(
      parseDateInput("05/01", "dd/MM/yyyy", new Date(2027, 11, 20))
    ).toEqual(new Date(2028, 0, 5));
  });

  it("keeps a recent date without a year in the past", () => {
    expect(parseDateInput("07/01", "dd/MM/yyyy", NOW)).toEqual(
      new Date(2027, 0, 7)
    );
  });
});

describe("parseTimeInput", () => {
  it.each([
    ["9", 9, 0],
    ["9h", 9, 0],
    ["14hs", 14, 0],
    ["9H30", 9, 30],
    ["14h30min", 14, 30],
    ["14:30", 14, 30],
    ["14.30 h", 14, 30],
    ["930", 9, 30],
    ["1430", 14, 30],
    ["2:30 pm", 14, 30],
    ["12 am", 0, 0]
  ])("accepts %j", (text, hours, minutes) => {
    expect(parseTimeInput(text)).toEqual({ hours, minutes });
  });

  it.each(["", "24:00", "9:60", "9:5", "14 pm", "tarde"])(
    "rejects %j",
    text => {
      expect(parseTimeInput(text)).toBeNull();
    }
  );
});

describe("listDuePresets", () => {
  it("returns local times", () => {
    expect(listDuePresets(NOW)).toEqual([
      { name: "inOneHour", dueAt: new Date(2027, 0, 8, 11, 10) },
      { name: "tomorrow", dueAt: new Date(2027, 0, 9, 9) },
      { name: "monday", dueAt: new Date(2027, 0, 11, 9) },
      { name: "inOneWeek", dueAt: new Date(2027, 0, 15, 9) }
    ]);
  });

  it("omits Monday on a Sunday", () => {
    const presets = listDuePresets(new Date(2027, 0, 10, 12));

    expect(presets.map(preset => preset.name)).toEqual([
      "inOneHour",
      "tomorrow",
      "inOneWeek"
    ]);
  });
});
