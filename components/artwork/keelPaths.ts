/** The boat of the app icon, in a 100 × 100 box. */
export const KEEL_PATHS = {
  mainsail: 'M52 8C68 23 78 41 80 59H52Z',
  jib: 'M47 20V59H21C27 44 36 31 47 20Z',
  hull: 'M14 64H86C82 74 74 79 64 79H57L54 93H46L43 79H36C26 79 18 74 14 64Z',
};
