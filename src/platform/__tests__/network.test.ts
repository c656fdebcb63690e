import {watchNetwork} from '../network'

test.each([
  [{type: 'WIFI', isConnected: true, isInternetReachable: false}, true],
  [{type: 'UNKNOWN', isConnected: false, isInternetReachable: true}, true],
  [{type: 'NONE', isConnected: false, isInternetReachable: false}, false],
  [{}, true],
])('%j is online: %s', async (state, online) => {
  jest
    .spyOn(jest.requireMock('expo-network'), 'getNetworkStateAsync')
    .mockResolvedValue(state)
  expect(await new Promise(resolve => watchNetwork(resolve))).toBe(online)
})
