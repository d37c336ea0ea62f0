import { createRateCalculator } from './counterRate';
import type { RawInterface, RawTraffic } from './deviceModule';
import { filterRange } from './rawValues';
import type { Network } from './snapshot';

/** The platform caches its counters, so a shorter window alternates between zero and a peak. */
export const TRAFFIC_WINDOW_MS = 2000;

/** NetworkCapabilities.TRANSPORT_* values. VPN is first because it also reports its underlying transport. */
const TRANSPORT_TYPES = [
  [4, 'vpn'],
  [1, 'wifi'],
  [3, 'ethernet'],
  [0, 'cellular'],
  [2, 'bluetooth'],
] as const;

const NO_COUNTERS = { key: 'none', rxBytes: null, txBytes: null };

export function getNetworkType(traffic: RawTraffic | null): Network['type'] {
  if (traffic?.hasActiveNetwork === false) return 'none';
  const transports = traffic?.transports;
  if (!transports) return null;
  return TRANSPORT_TYPES.find(([transport]) => transports.includes(transport))?.[1] ?? 'other';
}

/** Sums each physical interface once. `key` names the set, because sums of different sets are not comparable. */
function sumPhysicalInterfaces(interfaces: readonly RawInterface[]) {
  const physical = interfaces.filter(({ isVpn, rxBytes, txBytes }) => !isVpn && rxBytes >= 0 && txBytes >= 0);
  const unique = [...new Map(physical.map((item) => [item.name, item])).values()];
  if (unique.length === 0) return null;
  return {
    key: unique
      .map(({ name }) => name)
      .sort()
      .join(),
    rxBytes: unique.reduce((sum, { rxBytes }) => sum + rxBytes, 0),
    txBytes: unique.reduce((sum, { txBytes }) => sum + txBytes, 0),
  };
}

/** Returns a converter of successive traffic readings. Pass `interfaces` while a VPN is active. */
export function createNetworkConverter() {
  const createRates = (key: string) => ({
    key,
    computeRxRate: createRateCalculator(TRAFFIC_WINDOW_MS),
    computeTxRate: createRateCalculator(TRAFFIC_WINDOW_MS),
  });
  let rates = createRates('');
  return function convertTraffic(
    traffic: RawTraffic | null,
    interfaces: RawInterface[] | null,
    timeMs: number,
  ): Network {
    const totals = {
      key: '',
      rxBytes: filterRange(traffic?.rxBytes, 0),
      txBytes: filterRange(traffic?.txBytes, 0),
    };
    // The totals count VPN traffic on both the tunnel and the physical interface.
    const type = getNetworkType(traffic);
    const counters = sumPhysicalInterfaces(interfaces ?? []) ?? (type === 'vpn' ? NO_COUNTERS : totals);
    if (counters.key !== rates.key) rates = createRates(counters.key);
    return {
      rxBps: rates.computeRxRate(counters.rxBytes, timeMs),
      txBps: rates.computeTxRate(counters.txBytes, timeMs),
      type,
      rxTotalBytes: totals.rxBytes,
      txTotalBytes: totals.txBytes,
    };
  };
}
