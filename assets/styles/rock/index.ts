import classicRock from './classic-rock.json';
import fiveFourRock from './five-four-rock.json';
import halfTimeRock from './half-time-rock.json';
import hardRock from './hard-rock.json';
import indieRock from './indie-rock.json';
import metalGallop from './metal-gallop.json';
import punk from './punk.json';
import rockAndRoll from './rock-and-roll.json';

export const ROCK_STYLE_FILES: readonly unknown[] = [
  classicRock,
  hardRock,
  punk,
  indieRock,
  rockAndRoll,
  halfTimeRock,
  metalGallop,
  fiveFourRock,
];
