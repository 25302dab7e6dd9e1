import { act, render, screen } from "@testing-library/react-native";
import { NativeAudioPlayer } from "./NativeAudioPlayer";

const mockSeek = jest.fn();

jest.mock("react-native-video", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return <View testID="video" {...props} />;
  };
});

let props;

beforeEach(() => {
  mockSeek.mockClear();
  props = {
    uri: "file:///a.m4a",
    isPlaying: true,
    rate: 1,
    seekRequest: { positionSeconds: 12 },
    onLoad: jest.fn(),
    onInterruption: jest.fn()
  };
  render(<NativeAudioPlayer {...props} />);
});

function emitEvent(name, event) {
  act(() => screen.getByTestId("video").props[name](event));
}

it("delays a seek until the file has loaded", () => {
  expect(mockSeek).not.toHaveBeenCalled();

  emitEvent("onLoad", { duration: 30 });

  expect(mockSeek.mock.calls).toEqual([[12]]);
});

it("seeks only when the request is replaced", () => {
  emitEvent("onLoad", { duration: 30 });

  screen.rerender(<NativeAudioPlayer {...props} rate={2} />);
  screen.rerender(
    <NativeAudioPlayer {...props} seekRequest={{ positionSeconds: 3 }} />
  );

  expect(mockSeek.mock.calls).toEqual([[12], [3]]);
});

it.each([
  ["onAudioBecomingNoisy", undefined, 1],
  ["onAudioFocusChanged", { hasAudioFocus: false }, 1],
  ["onAudioFocusChanged", { hasAudioFocus: true }, 0]
])("maps %s with %j to %i interruptions", (name, event, expectedCount) => {
  emitEvent(name, event);

  expect(props.onInterruption).toHaveBeenCalledTimes(expectedCount);
});

it("defers a rate change until playback resumes", () => {
  screen.rerender(<NativeAudioPlayer {...props} isPlaying={false} rate={2} />);
  expect(screen.getByTestId("video")).toHaveProp("rate", 1);

  screen.rerender(<NativeAudioPlayer {...props} rate={2} />);

  expect(screen.getByTestId("video")).toHaveProp("rate", 2);
});
