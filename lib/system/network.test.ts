import { createNetworkConverter, getNetworkType } from './network';

const createInterface = (name: string, rxBytes: number) => ({
  name,
  isVpn: name.startsWith('tun'),
  rxBytes,
  txBytes: 0,
});

test.each([
  [{ transports: [1] }, 'wifi'],
  [{ transports: [1, 4] }, 'vpn'],
  [{ transports: [] }, 'other'],
  [{ hasActiveNetwork: false }, 'none'],
  [{}, null],
])('%j has network type %s', (traffic, expected) => {
  expect(getNetworkType(traffic)).toBe(expected);
});

test('unsupported counters are null', () => {
  expect(createNetworkConverter()({ rxBytes: -1, txBytes: -1 }, null, 0)).toMatchObject({
    rxTotalBytes: null,
    txTotalBytes: null,
  });
});

test('tunnel traffic is counted once', () => {
  const convertTraffic = createNetworkConverter();
  convertTraffic({ rxBytes: 0 }, [createInterface('wlan0', 0), createInterface('tun1', 0)], 0);
  const interfaces = [createInterface('wlan0', 2000), createInterface('tun1', 1900)];
  expect(convertTraffic({ rxBytes: 3900 }, interfaces, 2000).rxBps).toBe(1000);
});

test('an interface that two networks share is counted once', () => {
  const convertTraffic = createNetworkConverter();
  convertTraffic({}, [createInterface('rmnet0', 0)], 0);
  expect(
    convertTraffic({}, [createInterface('rmnet0', 2000), createInterface('rmnet0', 2000)], 2000).rxBps,
  ).toBe(1000);
});

test('the change from interface counters to totals gives no spike', () => {
  const convertTraffic = createNetworkConverter();
  convertTraffic({ rxBytes: 9e9 }, [createInterface('wlan0', 100)], 0);
  expect(convertTraffic({ rxBytes: 9e9 }, null, 2000).rxBps).toBeNull();
});

it('gives no rate under a VPN without per-interface counters, because the totals count it twice', () => {
  const convertTraffic = createNetworkConverter();
  convertTraffic({ rxBytes: 0, txBytes: 0, transports: [1, 4] }, null, 0);
  expect(convertTraffic({ rxBytes: 4000, txBytes: 400, transports: [1, 4] }, null, 2000)).toMatchObject({
    rxBps: null,
    txBps: null,
  });
});
