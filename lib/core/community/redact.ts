const LETTER = String.raw`a-z\u00C0-\u1FFF\u3040-\uD7FF`;
const LOCAL_PART = String.raw`[${LETTER}\d_][${LETTER}\d_.%+'-]{0,63}`;
const DOMAIN_LABEL = String.raw`[${LETTER}\d-]{1,63}`;
const AT_SIGN = String.raw`(?:@| ?[([{]at[)\]}] ?)`;
const SPELLED_DOT = String.raw`(?: ?[([{]dot[)\]}] ?| dot )`;
const DOT = String.raw`(?:\.|${SPELLED_DOT})`;
const COMMON_SUFFIX = String.raw`(?:com|net|org|edu|co${DOT}uk)\b`;
const MAIL_PROVIDER = String.raw`(?:gmail|googlemail|hotmail|outlook|yahoo|icloud|proton(?:mail)?|aol|gmx)\b`;
const MISTYPED_SUFFIX = String.raw`(?:[.,] ?${COMMON_SUFFIX}|(?:\.[a-z]{2,3}\b)+)`;

/** 'at' and a spaced '@' are ordinary words too, so those forms need a common suffix or provider. */
const EMAIL_PATTERN = new RegExp(
  [
    `(?:mailto:)?${LOCAL_PART}${AT_SIGN}(?:${DOMAIN_LABEL}${DOT})+[${LETTER}]{2,}`,
    `${LOCAL_PART} ?@ ?(?:${DOMAIN_LABEL}${DOT})+${COMMON_SUFFIX}`,
    `${LOCAL_PART} at ${DOMAIN_LABEL}${SPELLED_DOT}${COMMON_SUFFIX}`,
    `${LOCAL_PART} ?@ ?${MAIL_PROVIDER}${MISTYPED_SUFFIX}?`,
    `${LOCAL_PART}(?: at |_at_)${MAIL_PROVIDER}${MISTYPED_SUFFIX}`,
  ].join('|'),
  'gi',
);

const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const DAY = String.raw`[0-3]?\d`;
const MONTH_NAME = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*`;
const DATE = `(?:${[
  `${YEAR}[-./]${MONTH}[-./]${DAY}`,
  String.raw`${DAY}[-./]${DAY}[-./](?:${YEAR}|2\d)`,
  String.raw`${MONTH}[./]20[23]\d`,
  String.raw`20[23]\d-${MONTH}`,
].join('|')})`;
const HALF_HOUR = String.raw`(?:[01]\d|2[0-3])[03]0`;
const WEIGHT_OR_DOSE = String.raw`[1-4]?\d?\d(?:[.,]\d\d?)?`;

/** Numbers whose notation shows that they are not part of a phone number. */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?<!\d|\d[./])(?:${[
    String.raw`(?<!\d-)${DATE}(?:-${DATE})?(?!-\d)`,
    `${MONTH_NAME} (?:${DAY} )?${YEAR}`,
    // 0700-1500
    String.raw`(?<!\d[- ])${HALF_HOUR}-${HALF_HOUR}(?![- ]\d)`,
    // 120/80 and 102.5/78.3/75, but not the area code in 212/555-0123
    String.raw`(?!0\d)${WEIGHT_OR_DOSE}(?:/${WEIGHT_OR_DOSE})+(?![- ]\d{4}\b)`,
    `${DAY}/${DAY}`,
    // 12,500
    String.raw`\d{1,3}(?:,\d{3})+`,
    // 78.3, 7:30 and 5'6
    String.raw`\d{1,3}[.,:'’]\d\d?`,
  ].join('|')})(?!\d|[./]\d)`,
  'gi',
);

const DIGIT_RUN_PATTERN = /(?:\(?\+ ?|\((?=\d+\)))?\d+(?:(?:\)? ?[-./]? ?\(?)\d+)*/g;
const PHONE_SHAPE_PATTERN = /^[+(0]|\d{10}|(?:^|\D)\d{3}\D{1,3}\d{3}\D{1,3}\d{4}(?!\d)/;
const UNIT_PATTERN =
  /^ ?(?:%|(?:lbs?|pounds|kgs?|kilos|mg|g|ml|cm|inches|k?cals?|calories|steps|days|weeks|min|minutes)\b)/i;
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_WEIGHT = 500;
const MAX_WEIGHT_STEP_RATIO = 1.3;
const MAX_STEP_COUNT = 30_000;
/** The code points of zero in Arabic-Indic, Persian and Devanagari digits. */
const NATIVE_ZEROS = [0x660, 0x6f0, 0x966];

type TextRange = { start: number; end: number };

/** Maps full-width forms, digits, dashes and spaces to ASCII, keeping each character's index. */
function normalizeText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - 0xfee0),
    )
    .replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g, (digit) => {
      const offsets = NATIVE_ZEROS.map((zero) => digit.charCodeAt(0) - zero);
      return String(offsets.find((offset) => offset < 10));
    })
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00A0\u2000-\u200B\u202F]/g, ' ');
}

/** True for a range of years or round numbers, and for a year followed by a weight. */
function isNumberRange([first = 0, second = 0]: number[]): boolean {
  const isYear = (value: number) => value >= 1950 && value < 2050;
  const isRound = (step: number) => first % step === 0 && second % step === 0;
  return (
    (isYear(first) && (isYear(second) || second <= MAX_WEIGHT)) ||
    (isRound(50) && second <= 4 * first) ||
    (isRound(10) && first < second && second <= 1.5 * first)
  );
}

/** True for a range, and for a series of weights, doses, ratings, calories or step counts. */
function isNumberSeries(values: number[]): boolean {
  if (values.length < 3) return values.length === 2 && isNumberRange(values);
  const isWithin = (min: number, max: number) =>
    values.every((value) => value >= min && value <= max);
  if (!isWithin(0, MAX_WEIGHT)) return isWithin(1000, MAX_STEP_COUNT);
  const ratios = values.slice(1).map((value, index) => value / (values[index] ?? value));
  return (
    isWithin(100, 400) ||
    ratios.every((ratio) => Math.max(ratio, 1 / ratio) <= MAX_WEIGHT_STEP_RATIO) ||
    ratios.every((ratio) => ratio < 1) ||
    values.every((value) => value % 5 === 0) ||
    (values.length < 10 && isWithin(0, 10))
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

function removeRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduceRight(removeRange, text).trim();
}

/** Removes e-mail addresses and phone-like strings. Text without any is returned unchanged. */
export function redactContactInfo(text: string): string {
  const ranges = findContactInfo(text);
  // A removal can join its neighbours into a new match.
  return ranges.length === 0 ? text : redactContactInfo(removeRanges(text, ranges));
}

/** Returns the strings that `redactContactInfo` removes from `text`. */
export function listContactInfo(text: string): string[] {
  const ranges = findContactInfo(text);
  if (ranges.length === 0) return [];
  const matches = ranges.map(({ start, end }) => text.slice(start, end));
  return [...matches, ...listContactInfo(removeRanges(text, ranges))];
}
