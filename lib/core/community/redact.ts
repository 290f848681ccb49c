const LETTER = String.raw`a-z\u00C0-\u1FFF\u3040-\uD7FF`;
const LOCAL_PART = String.raw`[${LETTER}\d_][${LETTER}\d_.%+'-]{0,63}`;
const DOMAIN_LABEL = String.raw`[${LETTER}\d-]{1,63}`;
const AT_SIGN = String.raw`(?:@| ?[([{]at[)\]}] ?)`;
const SPELLED_DOT = String.raw`(?: ?[([{]dot[)\]}] ?| dot )`;
const DOT = String.raw`(?:\.|${SPELLED_DOT})`;
const COMMON_SUFFIX = String.raw`(?:com|net|org|edu|co${DOT}uk)\b`;

/** 'at' and a spaced '@' are ordinary words too, so those forms need a common domain suffix. */
const EMAIL_PATTERN = new RegExp(
  [
    `(?:mailto:)?${LOCAL_PART}${AT_SIGN}(?:${DOMAIN_LABEL}${DOT})+[${LETTER}]{2,}`,
    `${LOCAL_PART} ?@ ?(?:${DOMAIN_LABEL}${DOT})+${COMMON_SUFFIX}`,
    `${LOCAL_PART} at ${DOMAIN_LABEL}${SPELLED_DOT}${COMMON_SUFFIX}`,
  ].join('|'),
  'gi',
);

/** Dates, decimals, thousands, times and pairs such as 120/80, which cannot be part of a phone number. */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?<!\d|\d[./])(?:${[
    String.raw`(?<!\d-)(?:19|20)\d\d([-./])[01]?\d\1[0-3]?\d(?!-\d)`,
    String.raw`(?<!\d-)[0-3]?\d([-./])[0-3]?\d\2(?:19|20)\d\d(?!-\d)`,
    String.raw`\d{1,3}/\d{1,3}(?:/\d\d)?`,
    String.raw`\d{1,3}(?:,\d{3})+`,
    String.raw`\d{1,3}[.,:]\d\d?`,
  ].join('|')})(?!\d|[./]\d)`,
  'g',
);

const DIGIT_RUN_PATTERN = /(?:\(?\+ ?|\((?=\d+\)))?\d+(?:(?:\)? ?[-./]? ?\(?)\d+)*/g;
const PHONE_SHAPE_PATTERN = /^[+(0]|\d{10}|(?:^|\D)\d{3}\D{1,3}\d{3}\D{1,3}\d{4}$/;
const UNIT_PATTERN =
  /^ ?(?:%|(?:lbs?|pounds|kgs?|kilos|mg|g|ml|cm|inches|k?cals?|calories|steps|days|weeks|min|minutes)\b)/i;
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_WEIGHT = 500;
const MAX_WEIGHT_STEP_RATIO = 1.3;

type TextRange = { start: number; end: number };

/** Maps full-width forms, dashes and spaces to ASCII, keeping each character's index. */
function normalizeText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - 0xfee0),
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00A0\u2000-\u200B\u202F]/g, ' ');
}

/** True for a range of years or round numbers, and for a series of weights, doses or ratings. */
function isNumberSeries(values: number[]): boolean {
  const ratios = values.slice(1).map((value, index) => value / (values[index] ?? value));
  const isYear = (value: number) => value >= 1950 && value < 2050;
  if (values.length === 2) {
    const [first = 0, second = 0] = values;
    const isRoundRange = first % 50 === 0 && second % 50 === 0 && second <= 3 * first;
    return (isYear(first) && (isYear(second) || second <= MAX_WEIGHT)) || isRoundRange;
  }
  if (values.length === 1 || values.some((value) => value > MAX_WEIGHT)) return false;
  return (
    ratios.every((ratio) => Math.max(ratio, 1 / ratio) <= MAX_WEIGHT_STEP_RATIO) ||
    ratios.every((ratio) => ratio < 1) ||
    values.every((value) => value % 5 === 0) ||
    (values.length < 10 && values.every((value) => value <= 10))
  );
}

function isPhoneLike(digitRun: string, followingText: string): boolean {
  const groups = digitRun.match(/\d+/g) ?? [];
  if (groups.join('').length < MIN_PHONE_DIGIT_COUNT) return false;
  if (PHONE_SHAPE_PATTERN.test(digitRun)) return true;
  return !UNIT_PATTERN.test(followingText) && !isNumberSeries(groups.map(Number));
}

function findContactInfo(text: string): TextRange[] {
  const normalizedText = normalizeText(text);
  let matches = [...normalizedText.matchAll(EMAIL_PATTERN)];
  if (matches.length === 0) {
    const maskedText = normalizedText.replace(QUANTITY_PATTERN, (match) =>
      '#'.repeat(match.length),
    );
    matches = [...maskedText.matchAll(DIGIT_RUN_PATTERN)].filter(({ 0: digitRun, index }) =>
      isPhoneLike(digitRun, maskedText.slice(index + digitRun.length)),
    );
  }
  return matches.map(({ 0: match, index }) => ({ start: index, end: index + match.length }));
}

/** Also removes the brackets and the space that the range would leave behind. */
function removeRange(text: string, { start, end }: TextRange): string {
  const isBracketed = /^(?:\(\)|<>|\[\])$/.test(text.charAt(start - 1) + text.charAt(end));
  const margin = isBracketed ? 1 : 0;
  const before = text.slice(0, start - margin);
  const after = text.slice(end + margin);
  return /^[\s.,;:!?]/.test(after) ? before.replace(/ $/, '') + after : before + after;
}

/** Removes e-mail addresses and phone-like strings. Text without any is returned unchanged. */
export function redactContactInfo(text: string): string {
  const ranges = findContactInfo(text);
  if (ranges.length === 0) return text;
  // A removal can join its neighbours into a new match.
  return redactContactInfo(ranges.reduceRight(removeRange, text).trim());
}
