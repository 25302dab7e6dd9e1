import { subMinutes } from "date-fns/subMinutes";
import { getWindowStatus } from "./serviceWindow";

const NOW = new Date("2027-01-08T12:00:00Z");

it.each([
  [-1, { state: "open", hoursLeft: 23 }],
  [0, { state: "open", hoursLeft: 23 }],
  [1, { state: "open", hoursLeft: 23 }],
  [22 * 60, { state: "open", hoursLeft: 2 }],
  [22 * 60 + 1, { state: "expiring", hoursLeft: 1 }],
  [24 * 60 - 1, { state: "expiring", hoursLeft: 0 }],
  [24 * 60, { state: "closed" }]
])(
  "%i minutes after the last inbound message the window is %j",
  (minutes, expected) => {
    expect(
      getWindowStatus(subMinutes(NOW, minutes).toISOString(), NOW)
    ).toEqual(expected);
  }
);

it("is closed without an inbound message", () => {
  expect(getWindowStatus(null, NOW)).toEqual({ state: "closed" });
});
