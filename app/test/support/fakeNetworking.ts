import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * React Native's own XMLHttpRequest and FormData, over a stand-in for the native side. Import it
 * before axios. `replies` are by method and path, with ID for an id; `sent` is what the native side was handed.
 */
export const networking = { replies: {}, sent: [] };

let lastId = 0;

function answer(id, { method, url, headers, data }) {
  const call = `${method} ${new URL(url).pathname.replace(/[\da-f-]{36}/, 'ID')}`;
  networking.sent.push({ call, headers, data });
  setTimeout(() => {
    const reply = networking.replies[call];
    if (!reply) throw new Error(`Unexpected request: ${call}`);
    const body = JSON.stringify(reply(data.string && JSON.parse(data.string)));
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, {}, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null, false]);
  });
}

const sendRequest = {
  ios(request, tellId) {
    tellId(++lastId);
    answer(lastId, request);
  },
  android: (method, url, id, headers, data) =>
    answer(id, { method, url, headers: Object.fromEntries(headers), data }),
};

NativeModules.Networking = { ...NativeModules.Networking, sendRequest: sendRequest[Platform.OS] };

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
});
