import { createServer } from 'node:http';
import { AppState, DeviceEventEmitter } from 'react-native';
import { parseRates } from '../../src/core';
import { replaces } from '../../src/core/convert/rateSet';
import { rateRepository } from '../../src/repositories/rates';
import { localBilling } from '../../src/services/localBilling';
import { createRateSource } from '../../src/services/rateSource';
import { watchRates } from '../../src/store/converter/rateSchedule';
import { openStore } from '../../src/store/openStore';
import { buy, restorePurchases } from '../../src/store/purchases/actions';
import { ecbFeed } from '../fixtures/ecbFeed';
import { phone, record, resetPhone, stored } from './support/phone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

function rateSet(date) {
  const { referenceDate, rates } = parseRates(ecbFeed({ date }));
  return {
    base: 'EUR',
    referenceDate,
    rates,
    fetchedAt: new Date().toISOString(),
  };
}

let store, stop;

async function start(source, records) {
  resetPhone(records);
  ({ store } = await openStore(localBilling));
  stop = watchRates(store, source);
}

const owner = { 'entitlements/current': record(['converter']) };

afterEach(() => {
  stop();
  localBilling.outcome = 'succeed';
  jest.useRealTimers();
});

describe('the real source, against a server on loopback', () => {
  const saved = rateSet('2027-01-04');
  let server;

  async function fetchFrom(answer, elapse) {
    server = createServer((_, response) => answer(response));
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    const asked = new Promise(resolve => server.once('request', resolve));
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'],
    });
    const source = createRateSource(
      `http://127.0.0.1:${server.address().port}/`,
    );
    await start(source, { ...owner, 'rates/current': record(saved) });
    const ended = new Promise(resolve =>
      store.subscribe(
        () => store.getState().rates.status !== 'loading' && resolve(),
      ),
    );
    await asked;
    await elapse?.();
    await ended;
    await new Promise(setImmediate);
    return [store.getState().rates.status, stored('rates/')[0]];
  }

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  async function tenSeconds() {
    await jest.advanceTimersByTimeAsync(9_999);
    expect(store.getState().rates.status).toBe('loading');
    jest.advanceTimersByTime(1);
  }

  function trickle(response) {
    const timer = setInterval(() => response.write(' '), 1);
    response.on('close', () => clearInterval(timer));
  }

  test.each([
    ['hangs', () => {}, tenSeconds],
    ['trickles', trickle, tenSeconds],
    [
      'answers 500',
      response => response.writeHead(500).end(ecbFeed()),
      undefined,
    ],
    [
      'answers 200 with HTML',
      response => response.end('<html><body>Hotel Wi-Fi</body></html>'),
      undefined,
    ],
    [
      'cuts the XML short',
      response => response.end(ecbFeed().slice(0, -40)),
      undefined,
    ],
    [
      'sends too much',
      response => response.end(ecbFeed() + ' '.repeat(300_000)),
      undefined,
    ],
    [
      'serves a date years ahead',
      response => response.end(ecbFeed({ date: '2972-01-05' })),
      undefined,
    ],
    [
      'serves an older date',
      response => response.end(ecbFeed({ date: '2026-12-31' })),
      undefined,
    ],
  ])('the saved rates survive one that %s', async (_, answer, elapse) => {
    expect(await fetchFrom(answer, elapse)).toEqual(['failed', saved]);
  });

  test('a saved set from the future gives way to a real one, and a stored rate of 0 is unreadable', () => {
    const [real, ahead] = [rateSet('2027-01-05'), rateSet('2072-01-05')];
    const now = Date.parse('2027-01-06');
    expect([
      replaces(real, ahead, now),
      replaces(rateSet('2027-01-08'), real, now),
      replaces(rateSet('2027-01-09'), real, now),
    ]).toEqual([true, true, false]);
    expect(
      rateRepository.decode(
        rateRepository.encode({
          ...real,
          rates: { ...real.rates, USD: '0.00' },
        }),
      ),
    ).toBeUndefined();
  });

  test('a good answer replaces them', async () => {
    expect(await fetchFrom(response => response.end(ecbFeed()))).toMatchObject([
      'live',
      { referenceDate: '2027-01-05', rates: { EUR: '1', USD: '1.1415' } },
    ]);
  });
});

describe('the schedule', () => {
  const source = { fetchRates: jest.fn() };
  const requestsAfter = async ms => {
    await jest.advanceTimersByTimeAsync(ms);
    return source.fetchRates.mock.calls.length;
  };
  const connect = isConnected => {
    phone.connection = { type: isConnected ? 'wifi' : 'none', isConnected };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', phone.connection);
  };
  const moveTo = state => {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  };

  beforeEach(() => {
    jest.useFakeTimers();
    global.fetch = jest.fn();
    AppState.currentState = 'active';
    connect(true);
    source.fetchRates
      .mockReset()
      .mockImplementation(async () => rateSet('2027-01-05'));
  });

  // NetInfo's iOS path, which is the one loaded here, would ask with fetch.
  afterEach(() => expect(global.fetch).not.toHaveBeenCalled());

  test('one request at start, none at 3 h 59 min, one just after 4 h', async () => {
    await start(source, owner);
    expect([
      await requestsAfter(0),
      await requestsAfter(4 * HOUR - MINUTE),
      await requestsAfter(MINUTE + 1),
    ]).toEqual([1, 1, 2]);
  });

  test('none in the background, and one on resume', async () => {
    await start(source, owner);
    await requestsAfter(0);
    moveTo('background');
    expect(await requestsAfter(9 * HOUR)).toBe(1);
    moveTo('active');
    expect(await requestsAfter(0)).toBe(2);
  });

  test('none offline, and one on reconnect', async () => {
    await start(source, owner);
    await requestsAfter(0);
    connect(false);
    expect(await requestsAfter(5 * HOUR)).toBe(1);
    connect(true);
    expect(await requestsAfter(0)).toBe(2);
  });

  test('a set fetched in the future is stale', async () => {
    await start(source, owner);
    await requestsAfter(0);
    jest.setSystemTime(Date.now() - HOUR);
    moveTo('active');
    expect(await requestsAfter(0)).toBe(2);
  });

  test('one in flight at most', async () => {
    source.fetchRates.mockImplementation(() => new Promise(() => {}));
    await start(source, owner);
    await requestsAfter(0);
    [false, true].forEach(connect);
    moveTo('active');
    expect(await requestsAfter(5 * HOUR)).toBe(1);
  });

  test('failures back off', async () => {
    source.fetchRates.mockRejectedValue(new Error('Refused'));
    await start(source, owner);
    expect([
      await requestsAfter(29_999),
      await requestsAfter(1),
      await requestsAfter(59_999),
      await requestsAfter(1),
    ]).toEqual([1, 2, 2, 3]);
  });

  test('none before a purchase, one at it, and none once the converter is lost', async () => {
    await start(source, {});
    for (const outcome of ['fail', 'cancel']) {
      localBilling.outcome = outcome;
      await store.dispatch(buy('converter'));
    }
    expect(await requestsAfter(9 * HOUR)).toBe(0);

    localBilling.outcome = 'succeed';
    const doubleTap = await Promise.all([
      store.dispatch(buy('converter')),
      store.dispatch(buy('converter')),
    ]);
    expect([doubleTap, await requestsAfter(0)]).toEqual([[true, false], 1]);

    await localBilling.refundAll();
    localBilling.outcome = 'fail';
    await store.dispatch(restorePurchases());
    expect(store.getState().purchases.owned).toEqual(['converter']);
    localBilling.outcome = 'succeed';
    await store.dispatch(restorePurchases());
    expect([
      store.getState().purchases.owned,
      await requestsAfter(9 * HOUR),
    ]).toEqual([[], 1]);
  });
});
