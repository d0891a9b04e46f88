import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import nativeModule from "react-native-webview/lib/NativeRNCWebViewModule";
import { Commands } from "react-native-webview/lib/RNCWebViewNativeComponent";

import { NativeWebView } from "@/native/NativeWebView";

jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock("react-native-webview/lib/RNCWebViewNativeComponent", () => {
  const { Component } = jest.requireActual("react");
  class RNCWebView extends Component {
    render = () => <rnc-web-view {...this.props} />;
  }
  return { __esModule: true, default: RNCWebView, Commands: { postMessage: jest.fn() } };
});

function renderWebView() {
  const props = {
    ref: createRef(),
    html: "<p>Page</p>",
    onMessage: jest.fn(),
    onProcessTerminate: jest.fn(),
  };
  render(<NativeWebView {...props} />);
  return props;
}

function getNativeProps() {
  return screen.UNSAFE_getByType("rnc-web-view").props;
}

function emitNativeEvent(handlerName, nativeEvent) {
  act(() => getNativeProps()[handlerName]({ nativeEvent }));
}

it("loads the page inline, at an origin that cannot resolve", () => {
  renderWebView();

  expect(getNativeProps().newSource).toEqual({
    html: "<p>Page</p>",
    baseUrl: "https://viewer.invalid/",
  });
});

it("posts a message to the page", () => {
  renderWebView().ref.current.postMessage("command");

  expect(Commands.postMessage.mock.lastCall[1]).toBe("command");
});

it("passes on the page's messages", () => {
  const { onMessage } = renderWebView();

  emitNativeEvent("onMessage", { data: "event" });

  expect(onMessage).toHaveBeenCalledWith("event");
});

it("reports the termination of the page's process", () => {
  const { onProcessTerminate } = renderWebView();

  emitNativeEvent(
    Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone",
    {},
  );

  expect(onProcessTerminate).toHaveBeenCalledTimes(1);
});

it.each([
  ["https://viewer.invalid/", true],
  ["https://other.invalid/", false],
])("answers a navigation to %s with %s", (url, isAllowed) => {
  renderWebView();

  emitNativeEvent("onShouldStartLoadWithRequest", { url, lockIdentifier: 7 });

  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
});
