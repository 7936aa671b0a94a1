import { adviceFor } from './push-advice';

const iPhone = (version, rest) =>
  `Mozilla/5.0 (iPhone; CPU iPhone OS ${version} like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) ${rest}`;
const android = (kind) =>
  `Mozilla/5.0 (Linux; Android 9; SM-J260G${kind}) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/120.0.0.0 Mobile Safari/537.36`;
const iPad = (version) =>
  `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/${version} Safari/605.1.15`;

test.each([
  [iPhone('16_4', 'Version/16.4 Mobile/15E148 Safari/604.1'), 'pushAddToHomeScreen'],
  [iPhone('17_1', 'CriOS/120.0.6099.119 Mobile/15E148 Safari/604.1'), 'pushAddToHomeScreen'],
  [iPad('17.1'), 'pushAddToHomeScreen'],
  [iPad('15.6'), 'pushUnavailable'],
  [iPhone('16_3', 'Version/16.3 Mobile/15E148 Safari/604.1'), 'pushUnavailable'],
  [iPhone('15_8', 'Mobile/15E148 [FBAN/FBIOS;FBAV/440.0]'), 'pushUnavailable'],
  [iPhone('17_1', 'Mobile/15E148 Safari/604.1 [FBAN/FBIOS;FBAV/440.0]'), 'pushOpenInSafari'],
  [iPhone('17_1', 'Mobile/15E148'), 'pushOpenInSafari'],
  [android('; wv'), 'pushOpenInChrome'],
  [android(''), 'pushUnavailable'],
])('%s', (userAgent, advice) => {
  expect(adviceFor({ userAgent, hasTouch: true, isInstalled: false })).toBe(advice);
  expect(adviceFor({ userAgent, hasTouch: true, isInstalled: true })).toBe('pushUnavailable');
});
