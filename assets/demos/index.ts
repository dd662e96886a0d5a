import cedarCreekWaltz from './cedar-creek-waltz.json';
import gravelAndChrome from './gravel-and-chrome.json';
import kiteWeather from './kite-weather.json';
import lastBusBlues from './last-bus-blues.json';
import mirrorFloor from './mirror-floor.json';
import pocketChange from './pocket-change.json';
import saltOnTheWindow from './salt-on-the-window.json';
import secondCup from './second-cup.json';
import slowFerry from './slow-ferry.json';
import snowOnTheHarbour from './snow-on-the-harbour.json';

/** Song JSON by name, one song for each genre, in the catalogue's genre order. */
export const DEMO_FILES: Record<string, unknown> = {
  'kite-weather': kiteWeather,
  'gravel-and-chrome': gravelAndChrome,
  'snow-on-the-harbour': snowOnTheHarbour,
  'second-cup': secondCup,
  'last-bus-blues': lastBusBlues,
  'pocket-change': pocketChange,
  'cedar-creek-waltz': cedarCreekWaltz,
  'salt-on-the-window': saltOnTheWindow,
  'slow-ferry': slowFerry,
  'mirror-floor': mirrorFloor,
};
