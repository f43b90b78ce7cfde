import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Profiler } from 'react';
import { AppRegistry, DeviceEventEmitter, View } from 'react-native';
import { installNativeModules } from '../../fakes/native/install-native-modules';
import { installPhoneGlobals } from './install-phone-globals';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's cleanup timers outlive the app's screens, and would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function requireMobileModule(path) {
  return jest.requireActual(`../../../mobile/${path}`);
}

export function loadProductionEntry(apiUrl) {
  // Responses and timers update the screen outside `act`, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installNativeModules(apiUrl);
  installPhoneGlobals();
  requireMobileModule('index');
}

/** A phone's renderer rejects a string outside `<Text>`, which the test renderer accepts. */
function assertNoBareText(node, parentType) {
  if (typeof node === 'string' && parentType !== 'Text')
    throw new Error(`"${node}" is a child of <${parentType}>, not of <Text>`);
  for (const child of node?.children ?? []) assertNoBareText(child, node.type);
}

export function mountApp() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  const checkUpdate = (_id, phase) => phase !== 'mount' && assertNoBareText(screen.toJSON());
  render(
    <Profiler id="app" onRender={checkUpdate}>
      <View>
        <Root />
      </View>
    </Profiler>,
  );
}

/** Repeats the entry's one statement, so that only files and secrets carry over. */
export function restartApp() {
  const { readApiUrl } = requireMobileModule('src/adapters/build-config');
  const { createPhoneServices } = requireMobileModule('src/adapters/create-phone-services');
  const { startApp } = requireMobileModule('src/shell/start-app');
  screen.unmount();
  startApp(createPhoneServices(readApiUrl()));
  mountApp();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressBackButton() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

export function tapPush(data) {
  const emitter = jest
    .requireMock('expo-modules-core')
    .requireNativeModule('ExpoNotificationsEmitter');
  emitter.emit('onDidReceiveNotificationResponse', {
    notification: { request: { content: { data } } },
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
