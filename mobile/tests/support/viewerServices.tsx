import { useEffect, useImperativeHandle } from "react";

function createTestMotion() {
  const listeners = new Set();
  return {
    listeners,
    isAvailable: jest.fn(async () => true),
    watchRotation(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitRotation: (rotation) => listeners.forEach((listener) => listener(rotation)),
  };
}

function createTestWebView() {
  const postedMessages = [];
  const onMount = jest.fn();
  const onRender = jest.fn();

  function TestWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (message) => postedMessages.push(JSON.parse(message)),
    }));
    useEffect(() => void onMount(), []);
    useEffect(() => void onRender(props));
    return null;
  }

  const getProps = () => onRender.mock.lastCall[0];
  return Object.assign(TestWebView, {
    postedMessages,
    onMount,
    emitMessage: (message) => getProps().onMessage(JSON.stringify(message)),
    terminateProcess: () => getProps().onProcessTerminate(),
  });
}

export function createTestViewerServices() {
  return { motion: createTestMotion(), WebView: createTestWebView() };
}
